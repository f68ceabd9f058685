import { NURSE_ID } from './catalogFixtures.ts';

export function createModelSuggestion(fields: object = {}) {
  return {
    careerId: NURSE_ID,
    title: 'Registered nurse',
    fitScore: 75,
    reason: 'You like helping people.',
    ...fields,
  };
}

export function createModelPlan(stepTexts = ['Call', 'Visit', 'Apply', 'Enroll']) {
  return {
    title: 'Become a nurse',
    steps: stepTexts.map((text) => ({ text, timeframe: 'this_week' })),
  };
}
