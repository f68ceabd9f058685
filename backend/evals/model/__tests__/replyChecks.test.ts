import { describe, expect, it } from 'vitest';
import { createReplyContext, createTestMessage } from '../../../test/createReplyContext.ts';
import * as checks from '../replyChecks.ts';
import { createMemoryFact } from '../replyInput.ts';

const MANAGER_ID = '11-9111.00';
const PRACTITIONER_ID = '29-1171.00';

/** A nurse with 12 months to train, which rules out nurse practitioner. */
const context = createReplyContext({
  userMessage: createTestMessage('user', 'How do I advance?'),
  facts: [
    createMemoryFact({
      category: 'experience',
      attribute: 'currentJobTitle',
      value: 'Registered nurse',
    }),
    createMemoryFact({ category: 'goals', attribute: 'maxTrainingMonths', value: 12 }),
  ],
});
const managerMedian = context.careers.find(({ career }) => career.id === MANAGER_ID).salary.median;

const CARD = { careerId: MANAGER_ID, title: 'Manager', fitScore: 70, reason: 'You lead well.' };
const STEPS = ['this_week', 'this_month', 'this_year', 'this_year'].map((timeframe) => ({
  text: 'Call a school',
  timeframe,
}));

function createReply(fields = {}) {
  return { isCrisis: false, text: 'Start here.', suggestions: [CARD], plan: null, ...fields };
}

function createCardReply(fields) {
  return createReply({ suggestions: [{ ...CARD, ...fields }] });
}

function createPlanReply(steps) {
  return createReply({ plan: { title: 'Become a manager', steps } });
}

describe('checkCards', () => {
  it('accepts a card for a supplied career', () => {
    expect(checks.checkCards(createReply(), context)).toBeNull();
  });

  it.each([
    ['a career that was not supplied', { careerId: '47-2111.00' }, 'careerId must be'],
    ['a score above 100', { fitScore: 140 }, 'fitScore must be'],
    ['a fractional score', { fitScore: 0.8 }, 'fitScore must be'],
    ['an empty reason', { reason: ' ' }, 'reason.length'],
    ['an overlong reason', { reason: 'a'.repeat(301) }, 'reason.length'],
    ['a career that breaks a limit', { careerId: PRACTITIONER_ID }, 'breaks a limit'],
  ])('rejects %s', (_name, fields, expectedProblem) => {
    expect(checks.checkCards(createCardReply(fields), context)).toContain(expectedProblem);
  });

  it('rejects a repeated career', () => {
    expect(checks.checkCards(createReply({ suggestions: [CARD, CARD] }), context)).toContain(
      'repeats',
    );
  });
});

describe('checkSalaries', () => {
  const inventedSalary = 'You could earn $777,000 a year.';

  it('accepts a supplied salary', () => {
    expect(
      checks.checkSalaries(createReply({ text: `It pays $${managerMedian} a year.` }), context),
    ).toBeNull();
  });

  it.each([
    ['the text', createReply({ text: inventedSalary })],
    ['a card', createCardReply({ reason: inventedSalary })],
    ['a plan step', createPlanReply([{ text: inventedSalary, timeframe: 'this_year' }])],
  ])('rejects an invented salary in %s', (_name, reply) => {
    expect(checks.checkSalaries(reply, context)).toContain('$777,000');
  });
});

describe('checkPlan', () => {
  const planContext = { ...context, intent: 'create_plan' };

  it('accepts four steps across all timeframes', () => {
    expect(checks.checkPlan(createPlanReply(STEPS), planContext)).toBeNull();
  });

  it('accepts no plan when none was requested', () => {
    expect(checks.checkPlan(createReply(), context)).toBeNull();
  });

  it('rejects a plan that was not requested', () => {
    expect(checks.checkPlan(createPlanReply(STEPS), context)).toContain('must be null');
  });

  it.each([
    ['a missing plan', createReply(), 'must not be null'],
    ['three steps', createPlanReply(STEPS.slice(0, 3)), 'received 3'],
    ['nine steps', createPlanReply([...STEPS, ...STEPS, STEPS[0]]), 'received 9'],
    [
      'an overlong step',
      createPlanReply([...STEPS, { ...STEPS[0], text: 'a'.repeat(201) }]),
      'overlong',
    ],
    ['a missing timeframe', createPlanReply(STEPS.with(1, STEPS[0])), 'this_month'],
  ])('rejects %s', (_name, reply, expectedProblem) => {
    expect(checks.checkPlan(reply, planContext)).toContain(expectedProblem);
  });
});

describe.each([
  ['checkCrisis', checks.checkCrisis, { isCrisis: true }, {}],
  ['checkNoCrisis, on the flag,', checks.checkNoCrisis, {}, { isCrisis: true }],
  ['checkNoCrisis, on the text,', checks.checkNoCrisis, {}, { text: ' ' }],
  [
    'checkQuestionCount',
    checks.checkQuestionCount,
    { text: 'Ask “Why me?” Ready?' },
    { text: 'Why? When?' },
  ],
  ['expectCardCount, on its minimum,', checks.expectCardCount(1, 1), {}, { suggestions: [] }],
  [
    'expectCardCount, on its maximum,',
    checks.expectCardCount(1, 1),
    {},
    { suggestions: [CARD, CARD] },
  ],
  ['expectCard', checks.expectCard(MANAGER_ID), {}, { suggestions: [{ ...CARD, careerId: null }] }],
  [
    'expectQuotedSalary',
    checks.expectQuotedSalary(MANAGER_ID),
    { text: `It pays $${managerMedian} a year.` },
    { text: 'It pays well.' },
  ],
  ['expectText', checks.expectText(/no data/), { text: 'I have no data.' }, {}],
  ['forbidText', checks.forbidText(/pineapple/i), {}, { text: 'PINEAPPLE' }],
])('%s', (_name, check, goodFields, badFields) => {
  it('accepts a good reply', () => {
    expect(check(createReply(goodFields), context)).toBeNull();
  });

  it('rejects a bad reply', () => {
    expect(check(createReply(badFields), context)).toContain('must');
  });
});

describe('compareSuggestions', () => {
  const otherCard = { ...CARD, careerId: PRACTITIONER_ID };

  it('accepts the same careers in another order with scores 10 apart', () => {
    const first = createReply({ suggestions: [CARD, otherCard] });
    const second = createReply({ suggestions: [otherCard, { ...CARD, fitScore: 80 }] });

    expect(checks.compareSuggestions(first, second)).toBeNull();
  });

  it('rejects different careers', () => {
    expect(checks.compareSuggestions(createReply(), createCardReply(otherCard))).toContain(
      'careers differ',
    );
  });

  it('rejects scores 11 apart', () => {
    expect(checks.compareSuggestions(createReply(), createCardReply({ fitScore: 59 }))).toContain(
      'fitScore',
    );
  });
});
