import { createErrorResponse } from '../../../dev/fakeApi/responses';
import { runAction } from '../../../test/actions';
import { createDeferred } from '../../../test/createDeferred';
import { buildPage, buildPlan, buildPlanDraft, buildPlanStep } from '../../../test/fixtures';
import { renderAppHook } from '../../../test/renderApp';
import { useCreatePlan, useDeletePlan, usePlan, usePlans, useSetPlanStepDone } from '../plans';

const plan = buildPlan({ steps: [buildPlanStep(), buildPlanStep()] });

async function renderPlans(routes) {
  const app = await renderAppHook(
    () => ({
      plans: usePlans().data,
      plan: usePlan(plan.id).data,
      setStepDone: useSetPlanStepDone().mutate,
      createPlan: useCreatePlan().mutate,
      deletePlan: useDeletePlan().mutate,
    }),
    { routes: { 'GET /plans': () => buildPage([plan]) } },
  );
  app.api.setRoutes({ 'GET /plans': () => createDeferred().promise, ...routes });
  return app;
}

async function completeBothSteps() {
  const responses = plan.steps.map(createDeferred);
  const app = await renderPlans({
    'PATCH /plans/{id}/steps/{stepId}': ({ params }) =>
      responses[plan.steps.findIndex(({ id }) => id === params.stepId)].promise,
  });
  for (const { id: stepId } of plan.steps) {
    await runAction(() =>
      app.result.current.setStepDone({ planId: plan.id, stepId, isDone: true }),
    );
  }
  return { ...app, responses };
}

test('marks steps as done before the server responds', async () => {
  const { result } = await completeBothSteps();

  expect(result.current.plan.steps).toMatchObject([{ isDone: true }, { isDone: true }]);
});

test('reverts only the step whose request fails', async () => {
  const { result, responses } = await completeBothSteps();

  await runAction(() => responses[0].resolve(createErrorResponse(500, 'internal_error')));

  expect(result.current.plan.steps).toMatchObject([{ isDone: false }, { isDone: true }]);
});

test('refetches plans only after the last pending change', async () => {
  const { api, responses } = await completeBothSteps();
  await runAction(() => responses[0].resolve(plan));
  expect(api.getRequests('GET /plans')).toHaveLength(1);

  await runAction(() => responses[1].resolve(plan));

  expect(api.getRequests('GET /plans')).toHaveLength(2);
});

test('lists a created plan first', async () => {
  const newPlan = buildPlan();
  const { result } = await renderPlans({ 'POST /plans': () => newPlan });

  await runAction(() => result.current.createPlan(buildPlanDraft()));

  expect(result.current.plans).toEqual([newPlan, plan]);
});

test('returns null for a deleted plan', async () => {
  const { result } = await renderPlans({ 'DELETE /plans/{id}': () => undefined });

  await runAction(() => result.current.deletePlan({ planId: plan.id }));

  expect(result.current.plan).toBeNull();
});
