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
      refetchPlans: usePlans().refetch,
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

test('keeps pending changes when a refetch returns the earlier state', async () => {
  const { api, result } = await completeBothSteps();
  api.setRoutes({ 'GET /plans': () => buildPage([plan]) });

  await runAction(result.current.refetchPlans);

  expect(result.current.plan.steps).toMatchObject([{ isDone: true }, { isDone: true }]);
});

test('keeps a confirmed change until the refetch returns', async () => {
  const steps = [{ ...plan.steps[0], isDone: true }, plan.steps[1]];
  const { result } = await renderPlans({
    'PATCH /plans/{id}/steps/{stepId}': () => ({ ...plan, steps }),
  });

  await runAction(() =>
    result.current.setStepDone({ planId: plan.id, stepId: steps[0].id, isDone: true }),
  );

  expect(result.current.plan.steps).toEqual(steps);
});

test('lists a created plan first', async () => {
  const newPlan = buildPlan();
  const { result } = await renderPlans({ 'POST /plans': () => newPlan });

  await runAction(() => result.current.createPlan(buildPlanDraft()));

  expect(result.current.plans).toEqual([newPlan, plan]);
});

test.each([
  ['deletes it', () => undefined],
  ['has already deleted it', () => createErrorResponse(404, 'not_found')],
])('removes a plan when the server %s', async (_, deletePlan) => {
  const { result } = await renderPlans({ 'DELETE /plans/{id}': deletePlan });

  await runAction(() => result.current.deletePlan({ planId: plan.id }));

  expect(result.current.plan).toBeNull();
});
