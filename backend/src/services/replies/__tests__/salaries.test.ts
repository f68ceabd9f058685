import { beforeAll, describe, expect, it } from 'vitest';
import { CASHIER_ID, importNurseSalary, NURSE_ID } from '../../../../test/catalogFixtures.ts';
import { joinDeltas } from '../../../../test/messageFixtures.ts';
import { createModelPlan, createModelSuggestion } from '../../../../test/modelOutputFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

beforeAll(async () => {
  await importNurseSalary(server.pool, 97_550);
  await server.dependencies.refreshCatalog();
});

async function sendNurseQuestion(text = 'Tell me more') {
  const user = await server.createUser();
  return user.sendInNewConversation(text, { careerIds: [NURSE_ID] });
}

describe('an invented salary', () => {
  it('never reaches the client when it is split across chunks', async () => {
    server.model.replySteps = ['{"text":"Nurses earn $25', '0,', '000 a year."}'];

    const { events, reply } = await sendNurseQuestion();

    expect(joinDeltas(events)).toBe('Nurses earn [no data] a year.');
    expect(reply.text).toBe('Nurses earn [no data] a year.');
  });

  it('never reaches the client when the model fails in the middle of it', async () => {
    server.model.replySteps = ['{"text":"Nurses earn $250,0', new Error('reset')];

    const { events } = await sendNurseQuestion();

    expect(joinDeltas(events)).toBe('Nurses earn ');
  });

  it('is redacted in a card reason', async () => {
    server.model.setReply({
      suggestions: [createModelSuggestion({ reason: 'It pays $250,000.' })],
    });

    const { reply } = await sendNurseQuestion();

    expect(reply.suggestions[0].reason).toBe('It pays [no data].');
  });

  it('is redacted in the title and the steps of a plan', async () => {
    const plan = createModelPlan(['Ask for a salary of $250,000', 'Visit', 'Apply', 'Enroll']);
    server.model.setReply({ plan: { ...plan, title: 'Earn $250,000' } });

    const { reply } = await sendNurseQuestion();

    expect(reply.plan.title).toBe('Earn [no data]');
    expect(reply.plan.steps[0].text).toBe('Ask for a salary of [no data]');
  });

  it('does not result from shortening a long card reason', async () => {
    const prefix = `${'a'.repeat(290)} pays`;
    server.model.setReply({
      suggestions: [createModelSuggestion({ reason: `${prefix} $97,550` })],
    });

    const { reply } = await sendNurseQuestion();

    expect(reply.suggestions[0].reason).toBe(`${prefix}…`);
  });
});

describe('a supported amount', () => {
  it.each([
    ['a rounded catalog figure', 'Nurses earn about $98K.'],
    ['the figure of the user', 'That clears the $60k salary you need.'],
    ['a cost', 'Expect a $200 exam fee.'],
  ])('reaches the client when it is %s', async (_description, text) => {
    server.model.setReply({ text });

    const { events, reply } = await sendNurseQuestion('I need at least $60k');

    expect(joinDeltas(events)).toBe(text);
    expect(reply.text).toBe(text);
  });

  it('includes the difference between two compared careers', async () => {
    const user = await server.createUser();
    const { salaryMedian } = (await user.get(`/careers/${CASHIER_ID}`)).body;
    const text = `Nurses earn $${(97_550 - salaryMedian).toLocaleString('en-US')} more a year.`;
    server.model.setReply({ text });

    const { reply } = await user.sendInNewConversation('Compare these', {
      intent: 'compare_careers',
      careerIds: [NURSE_ID, CASHIER_ID],
    });

    expect(reply.text).toBe(text);
  });
});

describe('figure sources', () => {
  it('name a career once, however many of its figures the reply quotes', async () => {
    server.model.setReply({ text: 'Nurses earn $97,550, and the top tenth earn $141,320.' });

    const { reply } = await sendNurseQuestion();

    expect(reply.sources).toEqual([
      { careerId: NURSE_ID, title: 'Registered nurse', citation: expect.stringMatching(/^BLS, /) },
    ]);
  });

  it.each([
    ['no figure', 'Nursing suits you.'],
    ['an invented figure', 'Nurses earn $250,000.'],
  ])('are empty for a reply with %s', async (_description, text) => {
    server.model.setReply({ text });

    const { reply } = await sendNurseQuestion();

    expect(reply.sources).toEqual([]);
  });
});
