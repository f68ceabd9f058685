import { describe, expect, it } from 'vitest';
import { createMemoryFact } from '../../../../evals/model/replyInput.ts';
import {
  createImportedCatalog,
  ELECTRICIAN_ID,
  OHIO_NURSE_SALARY,
} from '../../../../test/catalogFixtures.ts';
import { createReplyContext, createTestMessage } from '../../../../test/createReplyContext.ts';
import { createCatalog } from '../../careers/catalog.ts';
import { getGrowthOutlook } from '../../careers/growth.ts';

const NURSE_FACTS = [
  createMemoryFact({
    category: 'experience',
    attribute: 'currentJobTitle',
    value: 'Registered nurse',
  }),
];

function buildContext(text, overrides = {}) {
  return createReplyContext({ userMessage: createTestMessage('user', text), ...overrides });
}

function createEarlierMessages(...careerIds) {
  return [createTestMessage('assistant', 'Have a look.', { careerIds })];
}

function listCareers({ careers }) {
  return careers.map(({ career, relation }) => `${relation}: ${career.title}`);
}

function listDistinctValues({ careers }, getValue) {
  return [...new Set(careers.map(getValue))];
}

describe('buildReplyContext', () => {
  it('applies a limit from the message over the stored one', () => {
    const facts = [createMemoryFact({ category: 'goals', attribute: 'minSalary', value: 40_000 })];

    expect(buildContext('I need at least $90k. Suggest careers', { facts }).profile.minSalary).toBe(
      90_000,
    );
  });

  it('supplies the salary of the state that a question names', async () => {
    const catalog = createCatalog(await createImportedCatalog(), []);

    const { careers } = buildContext('what do nurses earn in ohio?', { catalog });

    expect(careers[0].salary).toMatchObject({ region: 'US-OH', ...OHIO_NURSE_SALARY });
  });

  it('does not apply a fact that the user asks to forget', () => {
    expect(buildContext('forget that I like cooking').profile.interests).toEqual([]);
  });

  it('supplies the salary difference of a comparison', () => {
    const { careers, salaryDifferences } = buildContext('Compare electrician and lawyer');

    expect(salaryDifferences).toMatchObject([
      { fromCareerId: ELECTRICIAN_ID, amount: careers[1].salary.median - careers[0].salary.median },
    ]);
  });

  it('supplies no difference between an hourly and a yearly salary', () => {
    expect(buildContext('Compare actor and lawyer')).toMatchObject({
      careers: { length: 2 },
      salaryDifferences: [],
    });
  });

  it('supplies a stored score only while its factors are unchanged', () => {
    const fitScores = [
      { careerId: ELECTRICIAN_ID, fitScore: 61, factorScores: [null, null, null, null] },
    ];

    const scores = [[], NURSE_FACTS].map(
      (facts) =>
        buildContext('How well do I fit electrician?', { fitScores, facts }).careers[0]
          .currentFitScore,
    );

    expect(scores).toEqual([61, null]);
  });
});

describe('careers for suggestions', () => {
  it.each([
    ['Suggest careers in nursing', ({ career }) => career.category === 'healthcare'],
    ['Which careers take one year or less?', ({ assessment }) => assessment.trainingMonths <= 12],
    [
      'jobs without a degree',
      ({ career }) => /none|high_school|certificate/.test(career.figures.educationLevel),
    ],
    ['I love animals. What jobs pay well?', ({ salary }) => salary.median >= 70_000],
  ])('meets the criteria of "%s"', (text, meetsCriteria) => {
    expect(listDistinctValues(buildContext(text), meetsCriteria)).toEqual([true]);
  });

  it('orders every eligible career by salary when asked for the highest', () => {
    const context = buildContext(
      'I love drawing. What is the highest paying job without a degree?',
    );

    expect(listCareers(context).slice(0, 2)).toEqual([
      'recommended: Commercial pilot',
      'recommended: Elevator mechanic',
    ]);
  });

  it('measures "pays more" against the current career', () => {
    const context = buildContext('something that pays more', { facts: NURSE_FACTS });

    const currentMedian = context.profile.currentCareer.figures.salary.median;
    expect(listDistinctValues(context, ({ salary }) => salary.median > currentMedian)).toEqual([
      true,
    ]);
  });

  it.each([
    ['I like animals', { salaryPreference: 'high' }],
    ['anything else?', { salaryPreference: 'high', topic: 'healthcare' }],
    ['Suggest careers for me', {}],
  ])('after a request with criteria, applies to "%s" the criteria %j', (text, expectedCriteria) => {
    const earlierMessages = [
      createTestMessage('user', 'Which healthcare jobs pay well?'),
      createTestMessage('assistant', 'Have a look.', { intent: 'suggest_careers' }),
    ];

    expect(buildContext(text, { earlierMessages }).criteria).toEqual(expectedCriteria);
  });

  it('leaves the field of a specialist when no career in it meets the criteria', () => {
    const counselor = { ...buildContext('Hello').counselor, categories: ['technology'] };

    expect(buildContext('what jobs are safe from AI', { counselor }).careers).toHaveLength(5);
  });

  it('keeps to fast-growing careers on request', () => {
    const context = buildContext('I love cooking. what are the fastest growing jobs?');

    expect(
      listDistinctValues(context, ({ career }) => getGrowthOutlook(career.figures.growthPercent)),
    ).toEqual(['fast_growing']);
  });

  it('keeps to the field of a specialist', () => {
    const counselor = { ...buildContext('Hello').counselor, categories: ['skilled_trades'] };

    const context = buildContext('Suggest careers for me', { counselor });

    expect(listDistinctValues(context, ({ career }) => career.category)).toEqual([
      'skilled_trades',
    ]);
  });

  it('leaves out earlier careers when asked for others', () => {
    const shownIds = buildContext('Suggest careers for me').careers.map(({ career }) => career.id);

    const context = buildContext('Any other options?', {
      earlierMessages: createEarlierMessages(...shownIds),
    });

    expect(listDistinctValues(context, ({ career }) => shownIds.includes(career.id))).toEqual([
      false,
    ]);
  });

  it('names the limit that leaves no career', () => {
    expect(buildContext('I need at least $900k. Suggest careers')).toMatchObject({
      careers: [],
      blockingLimits: ['minSalary'],
    });
  });
});

describe('careers for advancement', () => {
  it.each([
    [
      'How do I advance?',
      NURSE_FACTS,
      ['current_role: Registered nurse', 'next_role: Nurse practitioner'],
    ],
    [
      'How do I move up as a welder?',
      NURSE_FACTS,
      ['current_role: Welder', expect.stringContaining('next_role')],
    ],
    [
      'How do I move up to nurse midwife?',
      NURSE_FACTS,
      ['current_role: Registered nurse', 'requested: Nurse midwife'],
    ],
    ['How do I move up to art director?', [], ['requested: Art director']],
    ['How can I advance?', [], []],
  ])('starts from the right role for "%s"', (text, facts, expectedCareers) => {
    expect(listCareers(buildContext(text, { facts })).slice(0, 2)).toEqual(expectedCareers);
  });
});

describe('careers from the conversation', () => {
  const earlierMessages = createEarlierMessages(ELECTRICIAN_ID);

  it.each([
    ['What does it pay?', ['discussed: Electrician']],
    ['How much should I be making?', ['requested: Registered nurse']],
    ['Make a plan to move up', ['requested: Registered nurse']],
    ['Compare it with lawyer', ['requested: Lawyer', 'discussed: Electrician']],
    ['Compare lawyer with my job', ['requested: Lawyer', 'current_role: Registered nurse']],
  ])('selects the careers of "%s"', (text, expectedCareers) => {
    expect(listCareers(buildContext(text, { earlierMessages, facts: NURSE_FACTS }))).toEqual(
      expectedCareers,
    );
  });

  it('advances from the discussed career when asked where it leads', () => {
    expect(
      listCareers(buildContext('Where can it lead?', { earlierMessages, facts: NURSE_FACTS }))[0],
    ).toBe('current_role: Electrician');
  });

  it('adds recommendations when the user states a new interest', () => {
    const context = buildContext('I love animals', { earlierMessages });

    expect(listDistinctValues(context, ({ relation }) => relation)).toEqual([
      'recommended',
      'discussed',
    ]);
  });

  it('takes the career of a check-in from the plan’s title', () => {
    const plan = { title: 'Become an electrician', steps: [] };

    expect(listCareers(buildContext('Let’s check in on my plan.', { plan }))).toEqual([
      'discussed: Electrician',
    ]);
  });
});
