import { describe, expect, it } from 'vitest';
import { listMessages } from '../../../../test/messageFixtures.ts';
import { createModelPlan } from '../../../../test/modelOutputFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

async function requestPlan(plan: object) {
  const user = await server.createUser();
  server.model.setReply({ plan });
  return { user, ...(await user.sendInNewConversation('Make a plan', { intent: 'create_plan' })) };
}

describe('a plan draft', () => {
  it('is stored with its reply and not as a saved plan', async () => {
    const { user, conversationId } = await requestPlan(createModelPlan());

    expect((await listMessages(user, conversationId))[0].plan).toEqual(createModelPlan());
    expect(await user.listItems('/plans')).toEqual([]);
  });

  it('has its steps in timeframe order', async () => {
    const timeframes = ['this_year', 'this_week', 'this_month', 'this_week'];
    const steps = timeframes.map((timeframe, index) => ({ text: `Step ${index}`, timeframe }));

    const { reply } = await requestPlan({ title: 'Plan', steps });

    expect(reply.plan.steps).toEqual([steps[1], steps[3], steps[2], steps[0]]);
  });

  it('has at most eight steps', async () => {
    const { reply } = await requestPlan(createModelPlan([...'abcdefghij']));

    expect(reply.plan.steps).toHaveLength(8);
  });

  it('is dropped from a complete reply when it has fewer than four steps', async () => {
    const { reply } = await requestPlan(createModelPlan(['Call', 'Visit', 'Apply']));

    expect(reply).toMatchObject({ status: 'complete', plan: null });
  });

  it.each([
    ['blank text', { text: ' ', timeframe: 'this_week' }],
    ['an unknown timeframe', { text: 'Retire', timeframe: 'someday' }],
  ])('loses only the step with %s', async (_description, invalidStep) => {
    const plan = createModelPlan();

    const { reply } = await requestPlan({ ...plan, steps: [invalidStep, ...plan.steps] });

    expect(reply.plan).toEqual(plan);
  });

  it('can be saved unchanged when the model exceeded the length limits', async () => {
    const longText = 'Call a school 🥾 '.repeat(30);
    const plan = { ...createModelPlan(Array(4).fill(longText)), title: longText };
    const { user, reply } = await requestPlan(plan);

    const { body } = await user.post('/plans', reply.plan);

    expect(body).toMatchObject(reply.plan);
  });
});
