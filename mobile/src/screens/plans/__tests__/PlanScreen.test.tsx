import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, pressControl, typeText } from '../../../../test/actions';
import { buildPlan, buildPlanStep } from '../../../../test/fixtures';
import { renderPlan } from './renderPlan';

const plan = buildPlan({
  title: 'Retrain',
  counselorId: 'healthcare',
  steps: [buildPlanStep({ text: 'Read', isDone: true }), buildPlanStep({ text: 'Apply' })],
});

test('shows the progress of the plan', async () => {
  await renderPlan(plan);

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Plan progress' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('shows the finished state once the last step is done', async () => {
  await renderPlan(plan);
  expect(screen.queryByText('You finished every step')).toBeNull();

  await pressControl('checkbox', 'Apply');

  expect(screen.getByText('You finished every step')).toBeOnTheScreen();
});

test('renames the plan', async () => {
  await renderPlan(plan);
  await pressButton('Plan options');
  await pressButton('Rename');

  await typeText('Title', 'Go back to school');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Go back to school' })).toBeOnTheScreen();
});

test('shares the plan as text while offline', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { setOnline } = await renderPlan(plan);
  await setOnline(false);

  await pressButton('Plan options');
  await pressButton('Share as text');

  expect(share.mock.lastCall[0].message).toBe('Retrain\n\nThis week\n✓ Read\n○ Apply');
});

test('leaves the screen after the plan is deleted', async () => {
  const { api, getPathname } = await renderPlan(plan);
  await pressButton('Plan options');
  await pressButton('Delete');

  await pressButton('Delete plan');

  expect(api.getRequests('DELETE /plans/{id}')).toMatchObject([{ params: { id: plan.id } }]);
  expect(getPathname()).toBe('/');
});

test('stays on the screen and shows the error when deletion fails', async () => {
  const { api, getPathname } = await renderPlan(plan);
  api.setRoutes({ 'DELETE /plans/{id}': () => createErrorResponse(500, 'internal_error') });
  await pressButton('Plan options');
  await pressButton('Delete');

  await pressButton('Delete plan');

  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(getPathname()).toBe(`/plan/${plan.id}`);
});

test('checks in through a conversation that holds the plan', async () => {
  const { api } = await renderPlan(plan);

  await pressButton('Check in with Flo');

  expect(api.getRequests('POST /conversations')[0].body).toEqual({
    counselorId: 'healthcare',
    planId: plan.id,
  });
  expect(api.getRequests('POST /conversations/{id}/messages')[0].body.text).toBe(
    'Let’s check in on my plan.',
  );
});

test('names the General counselor when the counselor of the plan is inactive', async () => {
  await renderPlan({ ...plan, counselorId: 'technology' });

  expect(screen.getByRole('button', { name: 'Check in with General counselor' })).toBeEnabled();
});

test('shows a read-only plan after a cold start offline', async () => {
  const { setOnline, restartApp } = await renderPlan(plan);
  await setOnline(false);

  await restartApp();

  expect(screen.getByRole('checkbox', { name: 'Read', checked: true })).toBeDisabled();
  for (const name of ['Edit step: Read', 'Add a step', 'Check in with Flo']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('shows the not-found screen for an unknown id', async () => {
  await renderPlan(plan, '/plan/unknown');

  expect(screen.getByRole('heading', { name: 'We can’t find that page' })).toBeOnTheScreen();
});
