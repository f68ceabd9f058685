import { describe, expect, it } from 'vitest';
import { CASHIER_ID, NURSE_ID } from '../../../../test/catalogFixtures.ts';
import { listMessages } from '../../../../test/messageFixtures.ts';
import { createModelSuggestion } from '../../../../test/modelOutputFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

const CASHIER = { careerId: CASHIER_ID, title: 'Cashier' };
const NURSE = { careerId: NURSE_ID };
const SALARY_LIMIT = { category: 'goals', attribute: 'minSalary', value: 60_000 };
const CASHIER_DISLIKE = {
  category: 'interests',
  text: 'Cashier',
  isDislike: true,
  careerId: CASHIER_ID,
};

async function requestCards(
  suggestions: object[],
  {
    facts = [],
    text = 'Suggest careers for me',
    ...fields
  }: { facts?: object[]; text?: string; intent?: string; careerIds?: string[] } = {},
) {
  const user = await server.createUser();
  for (const fact of facts) await user.post('/memory', fact);
  server.model.setReply({ suggestions: suggestions.map(createModelSuggestion) });
  const { conversationId, reply } = await user.sendInNewConversation(text, fields);
  return { user, conversationId, cards: reply.suggestions };
}

describe('a suggestion card', () => {
  it('takes its title and figures from the catalog', async () => {
    const { user, cards } = await requestCards([
      { title: 'Chief Healing Officer', salaryMedian: 1 },
    ]);

    const { title, salaryMedian, growthOutlook } = (await user.get(`/careers/${NURSE_ID}`)).body;
    expect(cards).toMatchObject([{ title, career: { title, salaryMedian, growthOutlook } }]);
  });

  it('is stored as it was streamed', async () => {
    const { user, conversationId, cards } = await requestCards([NURSE, CASHIER]);

    expect((await listMessages(user, conversationId))[0].suggestions).toEqual(cards);
  });

  it.each([
    [-5, 0, 'Low'],
    [39.5, 40, 'Moderate'],
    [1e9, 100, 'Strong'],
  ])('shows the estimate %d as %i, %s', async (estimate, fitScore, fitLabel) => {
    const { cards } = await requestCards([{ fitScore: estimate }]);

    expect(cards).toMatchObject([{ fitScore, fitLabel }]);
  });

  it('resolves an unknown id by its title', async () => {
    const { cards } = await requestCards([{ careerId: 'rn-1', title: 'registered NURSES' }]);

    expect(cards).toMatchObject([{ careerId: NURSE_ID, title: 'Registered nurse' }]);
  });

  it('has no id or figures when neither its id nor its title is known', async () => {
    const { cards } = await requestCards([{ careerId: '99-9999.99', title: 'Dragon whisperer' }]);

    expect(cards).toMatchObject([{ careerId: null, title: 'Dragon whisperer', career: null }]);
  });

  it('has a reason of at most 300 characters, without a split emoji', async () => {
    const { cards } = await requestCards([{ reason: '🥾'.repeat(301) }]);

    expect(cards[0].reason).toBe(`${'🥾'.repeat(299)}…`);
  });

  it('is one of at most five', async () => {
    const { careers } = server.dependencies.getCatalog();

    const { cards } = await requestCards(careers.slice(0, 7).map(({ id }) => ({ careerId: id })));

    expect(cards).toHaveLength(5);
  });

  it.each([
    ['its score is not a number', { ...CASHIER, fitScore: 'high' }],
    ['it has neither an id nor a title', { careerId: null, title: ' ' }],
    ['it repeats a career', { careerId: null, title: 'Registered nurse' }],
  ])('is dropped alone when %s', async (_condition, suggestion) => {
    const { cards } = await requestCards([NURSE, suggestion]);

    expect(cards).toMatchObject([NURSE]);
  });
});

describe('limits and dislikes', () => {
  it.each([
    ['a stored minSalary', { facts: [SALARY_LIMIT] }],
    [
      'a minSalary in the same message',
      { text: 'I need at least $60,000. Suggest careers for me' },
    ],
    ['a dislike', { facts: [CASHIER_DISLIKE] }],
  ])('drop a card that conflicts with %s', async (_description, options) => {
    const { cards } = await requestCards([CASHIER, NURSE], options);

    expect(cards).toMatchObject([NURSE]);
  });

  it('drop a card that needs more training than maxTrainingMonths', async () => {
    const facts = [
      { category: 'demographics', attribute: 'educationLevel', value: 'high_school' },
      { category: 'goals', attribute: 'maxTrainingMonths', value: 12 },
    ];

    const { cards } = await requestCards([CASHIER, NURSE], { facts });

    expect(cards).toMatchObject([CASHIER]);
  });

  it('drop a card that the user rejected after the previous reply', async () => {
    const { user, conversationId } = await requestCards([CASHIER, NURSE]);
    await user.post('/memory', CASHIER_DISLIKE);

    const { reply } = await user.sendMessage(conversationId, 'Thanks, go on');

    expect(reply.suggestions).toMatchObject([NURSE]);
  });

  it('keep the card of a career that the user asked about, naming the broken limit', async () => {
    const { cards } = await requestCards([CASHIER], {
      facts: [SALARY_LIMIT],
      text: 'Check my fit',
      intent: 'assess_fit',
      careerIds: [CASHIER_ID],
    });

    expect(cards).toMatchObject([{ ...CASHIER, brokenLimits: [{ name: 'minSalary' }] }]);
  });

  it('keep that card in a follow-up fit check that does not name the career', async () => {
    const { user, conversationId } = await requestCards([CASHIER], {
      facts: [SALARY_LIMIT],
      text: 'Tell me more',
      careerIds: [CASHIER_ID],
    });

    const { reply } = await user.sendMessage(conversationId, 'Check my fit', {
      intent: 'assess_fit',
    });

    expect(reply.suggestions).toMatchObject([CASHIER]);
  });
});
