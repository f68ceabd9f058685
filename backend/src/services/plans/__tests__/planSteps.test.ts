import { describe, expect, it } from 'vitest';
import { PLAN_DRAFT } from '../../../../test/createPopulatedUser.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

const NEW_STEP = { text: 'Ask about tuition', timeframe: 'this_week' };

async function createUserWithPlan(draft = PLAN_DRAFT) {
  const user = await server.createUser();
  const { body: plan } = await user.post('/plans', draft);
  const listSteps = async () => (await user.get(`/plans/${plan.id}`)).body.steps;
  return { user, steps: plan.steps, stepsPath: `/plans/${plan.id}/steps`, listSteps };
}

describe('plan steps', () => {
  it('are added at the end of their timeframe', async () => {
    const { user, steps, stepsPath, listSteps } = await createUserWithPlan();

    await user.post(stepsPath, NEW_STEP);

    expect(await listSteps()).toMatchObject(steps.toSpliced(1, 0, NEW_STEP));
  });

  it('keep the fields that an edit omits', async () => {
    const { user, steps, stepsPath, listSteps } = await createUserWithPlan();
    await user.patch(`${stepsPath}/${steps[0].id}`, { isDone: true });

    await user.patch(`${stepsPath}/${steps[0].id}`, { text: 'Call two' });

    expect(await listSteps()).toEqual(
      steps.with(0, { ...steps[0], text: 'Call two', isDone: true }),
    );
  });

  it('move when their timeframe changes', async () => {
    const { user, steps, stepsPath } = await createUserWithPlan();

    const { body } = await user.patch(`${stepsPath}/${steps[3].id}`, { timeframe: 'this_week' });

    expect(body.steps[1]).toEqual({ ...steps[3], timeframe: 'this_week' });
  });

  it('keep every one of concurrent edits', async () => {
    const { user, steps, stepsPath, listSteps } = await createUserWithPlan();

    await Promise.all(steps.map(({ id }) => user.patch(`${stepsPath}/${id}`, { isDone: true })));

    expect((await listSteps()).map(({ isDone }) => isDone)).toEqual([true, true, true, true]);
  });

  it('are deleted one at a time', async () => {
    const { user, steps, stepsPath, listSteps } = await createUserWithPlan();

    await user.delete(`${stepsPath}/${steps[1].id}`);

    expect(await listSteps()).toEqual(steps.toSpliced(1, 1));
  });

  it.each(['PATCH', 'DELETE'])('return 404 for a %s under another plan', async (method) => {
    const { user, stepsPath } = await createUserWithPlan();
    const { body: otherPlan } = await user.post('/plans', PLAN_DRAFT);

    const { status } = await user.request(method, `${stepsPath}/${otherPlan.steps[0].id}`, {});

    expect(status).toBe(404);
  });

  it('stop at 30 under concurrent additions', async () => {
    const draft = { ...PLAN_DRAFT, steps: Array(29).fill(NEW_STEP) };
    const { user, stepsPath, listSteps } = await createUserWithPlan(draft);

    const responses = await Promise.all([1, 2].map(() => user.post(stepsPath, NEW_STEP)));

    expect(responses.flatMap(({ body }) => body.error ?? [])).toEqual([
      { code: 'plan_step_limit_reached', message: 'A plan can have at most 30 steps' },
    ]);
    expect(await listSteps()).toHaveLength(30);
  });
});
