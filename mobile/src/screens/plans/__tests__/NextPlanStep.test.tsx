import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/actions';
import { advanceTime } from '../../../../test/device';
import { buildPlan, buildPlanStep } from '../../../../test/fixtures';
import { renderPlan } from './renderPlan';

const plan = buildPlan({
  title: 'Retrain',
  steps: ['Read', 'Apply'].map((text) => buildPlanStep({ text })),
});

test('opens the plan of the next step', async () => {
  const { getPathname } = await renderPlan(plan, '/');

  await pressButton('Open plan: Retrain');

  expect(getPathname()).toBe(`/plan/${plan.id}`);
});

test('shows a completed step as checked before it advances to the next', async () => {
  await renderPlan(plan, '/');

  await pressControl('checkbox', 'Read');
  expect(screen.getByRole('checkbox', { name: 'Read' })).toBeChecked();

  await advanceTime(1_000);
  expect(screen.getByRole('checkbox', { name: 'Apply' })).not.toBeChecked();
});

test('reopens the completed step on Undo', async () => {
  await renderPlan(plan, '/');
  await pressControl('checkbox', 'Read');
  await advanceTime(1_000);

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Read' })).not.toBeChecked();
});

test('replaces the card with a confirmation after the last step', async () => {
  await renderPlan({ ...plan, steps: [plan.steps[0]] }, '/');

  await pressControl('checkbox', 'Read');
  await advanceTime(1_000);

  expect(screen.getByRole('alert')).toHaveTextContent('Plan complete');
  expect(screen.queryByRole('checkbox')).toBeNull();
});
