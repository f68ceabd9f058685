import { screen, within } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/fakeApi/responses';
import { pressButton, pressControl, typeText } from '../../../../test/actions';
import { createDeferred } from '../../../../test/createDeferred';
import { buildPlan, buildPlanStep } from '../../../../test/fixtures';
import { renderPlan } from './renderPlan';

const STEP_ROUTE = 'PATCH /plans/{id}/steps/{stepId}';
const plan = buildPlan({ steps: ['Read', 'Apply'].map((text) => buildPlanStep({ text })) });

test('checks a step before the server responds', async () => {
  const { api } = await renderPlan(plan);
  api.setRoutes({ [STEP_ROUTE]: () => createDeferred().promise });

  await pressControl('checkbox', 'Apply');

  expect(screen.getByRole('checkbox', { name: 'Apply' })).toBeChecked();
});

test('unchecks a step and shows the error when saving fails', async () => {
  const { api } = await renderPlan(plan);
  api.setRoutes({ [STEP_ROUTE]: () => createErrorResponse(500, 'internal_error') });

  await pressControl('checkbox', 'Apply');

  expect(screen.getByRole('checkbox', { name: 'Apply' })).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
});

test('edits the text and timeframe of a step', async () => {
  await renderPlan(plan);
  await pressButton('Edit step: Apply');

  await typeText('Step', 'Apply for fall');
  await pressControl('radio', 'This year');
  await pressButton('Save');

  expect(within(screen.getByLabelText('This year')).getByRole('checkbox')).toHaveAccessibleName(
    'Apply for fall',
  );
});

test('asks before it discards a changed timeframe', async () => {
  await renderPlan(plan);
  await pressButton('Edit step: Apply');
  await pressControl('radio', 'This year');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletes only the selected step', async () => {
  await renderPlan(plan);
  await pressButton('Edit step: Apply');

  await pressButton('Delete');
  await pressButton('Delete step');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Read');
});

test('adds a step to the selected timeframe', async () => {
  await renderPlan(plan);
  await pressButton('Add a step');

  await typeText('Step', 'Visit a campus');
  await pressControl('radio', 'This month');
  await pressButton('Save');

  expect(within(screen.getByLabelText('This month')).getByRole('checkbox')).toHaveAccessibleName(
    'Visit a campus',
  );
});

test('keeps the text of a step that the server refuses', async () => {
  const { api } = await renderPlan(plan);
  api.setRoutes({
    'POST /plans/{id}/steps': () => createErrorResponse(409, 'plan_step_limit_reached'),
  });
  await pressButton('Add a step');

  await typeText('Step', 'Visit a campus');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 30 steps/);
  expect(screen.getByLabelText('Step')).toHaveDisplayValue('Visit a campus');
});

test('refuses a step of 201 characters', async () => {
  await renderPlan(plan);
  await pressButton('Add a step');

  await typeText('Step', 'a'.repeat(201));

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 200 characters. This has 201.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('refuses a 31st step before the user types it', async () => {
  await renderPlan(buildPlan({ steps: Array.from({ length: 30 }, () => buildPlanStep()) }));

  await pressButton('Add a step');

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 30 steps/);
  expect(screen.queryByLabelText('Step')).toBeNull();
});
