import { describe, expect, it } from 'vitest';
import { PLAN_DRAFT } from '../../../../test/createPopulatedUser.ts';
import { getLastReplyPrompt } from '../../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

async function savePlan(user, fields = {}) {
  return (await user.post('/plans', { ...PLAN_DRAFT, ...fields })).body;
}

async function requestPlanProposal(user) {
  server.model.setReply({ plan: PLAN_DRAFT });
  return (await user.sendInNewConversation('Make a plan', { intent: 'create_plan' })).reply;
}

async function startCheckIn(user, planId) {
  return (await user.post('/conversations', { counselorId: 'general', planId })).body.id;
}

describe('a proposed plan', () => {
  it('is stored once when it is saved twice at the same time', async () => {
    const user = await server.createUser();
    const source = { sourceMessageId: (await requestPlanProposal(user)).id };

    const [first, second] = await Promise.all([savePlan(user, source), savePlan(user, source)]);

    expect(second).toEqual(first);
    expect(await user.listItems('/plans')).toEqual([first]);
  });

  it('outlives its conversation once it is saved', async () => {
    const user = await server.createUser();
    const plan = await savePlan(user, { sourceMessageId: (await requestPlanProposal(user)).id });

    await user.delete('/conversations');

    expect(await user.listItems('/plans')).toEqual([plan]);
  });
});

describe('POST /plans', () => {
  it('orders open steps by timeframe', async () => {
    const [weekStep, monthStep, yearStep] = PLAN_DRAFT.steps;

    const plan = await savePlan(await server.createUser(), {
      steps: [yearStep, weekStep, monthStep],
    });

    expect(plan.steps).toMatchObject(
      [weekStep, monthStep, yearStep].map((step) => ({ ...step, isDone: false })),
    );
  });

  it('stores 10 of 12 concurrent plans of the largest size', async () => {
    const user = await server.createUser();
    const steps = Array(30).fill({ text: '🥾'.repeat(200), timeframe: 'this_week' });

    const bodies = await Promise.all(
      Array.from({ length: 12 }, () => savePlan(user, { title: '🥾'.repeat(80), steps })),
    );

    expect(bodies.flatMap(({ error }) => error ?? [])).toEqual(
      Array(2).fill({ code: 'plan_limit_reached', message: 'A user can have at most 10 plans' }),
    );
    expect(await user.listItems('/plans')).toHaveLength(10);
  });

  it.each([
    [{ steps: 'A plan can have at most 30 steps.' }, Array(31).fill(PLAN_DRAFT.steps[0])],
    [
      { 'steps.0.text': 'Use at most 200 characters.' },
      [{ text: 'x'.repeat(201), timeframe: 'this_week' }],
    ],
  ])('answers %j beyond a limit', async (expectedErrors, steps) => {
    const { error } = await savePlan(await server.createUser(), { steps });

    expect(error.fieldErrors).toEqual(expectedErrors);
  });

  it('returns not_found for an unknown counselor', async () => {
    const { error } = await savePlan(await server.createUser(), { counselorId: 'unknown' });

    expect(error.code).toBe('not_found');
  });
});

describe('a saved plan', () => {
  it('can be renamed', async () => {
    const user = await server.createUser();
    const plan = await savePlan(user);

    await user.patch(`/plans/${plan.id}`, { title: 'Nursing' });

    expect((await user.get(`/plans/${plan.id}`)).body).toEqual({ ...plan, title: 'Nursing' });
  });

  it('leaves the other plans, newest first, when it is deleted', async () => {
    const user = await server.createUser();
    const plans = [await savePlan(user), await savePlan(user), await savePlan(user)];

    await user.delete(`/plans/${plans[1].id}`);

    expect(await user.listItems('/plans')).toEqual([plans[2], plans[0]]);
  });

  it('is in the model request of a check-in, with its progress', async () => {
    const user = await server.createUser();
    const plan = await savePlan(user);
    await user.patch(`/plans/${plan.id}/steps/${plan.steps[0].id}`, { isDone: true });

    await user.sendMessage(await startCheckIn(user, plan.id), 'How am I doing?');

    expect(getLastReplyPrompt(server)).toContain(
      JSON.stringify({ ...PLAN_DRAFT.steps[0], isDone: true }),
    );
  });

  it('leaves its check-in conversation usable when it is deleted', async () => {
    const user = await server.createUser();
    const plan = await savePlan(user);
    const conversationId = await startCheckIn(user, plan.id);

    await user.delete(`/plans/${plan.id}`);
    const { reply } = await user.sendMessage(conversationId, 'How am I doing?');

    expect(reply.status).toBe('complete');
    expect(getLastReplyPrompt(server)).not.toContain(PLAN_DRAFT.title);
  });
});
