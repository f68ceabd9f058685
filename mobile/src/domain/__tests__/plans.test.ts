import { buildPlan, buildPlanStep } from '../../../test/fixtures';
import { findNextStep, formatPlanProgress, formatPlanText } from '../plans';

function buildPlanWithStates(doneStates: boolean[]) {
  return buildPlan({ steps: doneStates.map((isDone) => buildPlanStep({ isDone })) });
}

test('finds the first open step of the newest unfinished plan', () => {
  const plans = [[], [true], [true, false, false], [false]].map(buildPlanWithStates);

  expect(findNextStep(plans)).toEqual({ plan: plans[2], step: plans[2].steps[1] });
});

test('finds no next step when every plan is finished', () => {
  expect(findNextStep([buildPlanWithStates([true])])).toBeUndefined();
});

test.each([
  [[], 'No steps yet'],
  [[false], '0 of 1 step done'],
  [[true, false], '1 of 2 steps done'],
  [[true, true], 'Plan complete'],
])('formats the progress of %j as "%s"', (doneStates, expectedText) => {
  expect(formatPlanProgress(buildPlanWithStates(doneStates))).toBe(expectedText);
});

test('formats a plan as text without its empty timeframes', () => {
  const plan = buildPlan({
    title: 'Retrain',
    steps: [
      buildPlanStep({ text: 'Read', isDone: true }),
      buildPlanStep({ text: 'Apply', timeframe: 'this_year' }),
    ],
  });

  expect(formatPlanText(plan)).toBe('Retrain\n\nThis week\n✓ Read\n\nThis year\n○ Apply');
});
