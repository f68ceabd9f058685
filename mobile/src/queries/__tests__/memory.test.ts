import { createErrorResponse } from '../../../dev/fakeApi/responses';
import { runAction } from '../../../test/actions';
import { createDeferred } from '../../../test/createDeferred';
import { buildCareerProfile, buildFact, buildPage } from '../../../test/fixtures';
import { renderAppHook } from '../../../test/renderApp';
import { useCareer, useCareers } from '../careers';
import { useCreateFact, useDeleteFact, useMemoryFacts, useUndoFacts } from '../memory';
import { useRecommendations } from '../recommendations';

const regionFact = buildFact({ attribute: 'region', value: 'US-OH' });
const interestFact = buildFact();

/** Later GET /memory requests stay pending, so `facts` shows only the mutation's own update. */
async function renderMemory(routes) {
  const app = await renderAppHook(
    () => ({
      facts: useMemoryFacts().data,
      createFact: useCreateFact(),
      deleteFact: useDeleteFact(),
      undoFacts: useUndoFacts(),
      dependentQueries: [useRecommendations(), useCareers({}), useCareer('29-1141.00')],
    }),
    {
      routes: {
        'GET /memory': () => buildPage([regionFact, interestFact]),
        'GET /careers/{id}': () => buildCareerProfile(),
      },
    },
  );
  app.api.setRoutes({
    'GET /memory': () => createDeferred().promise,
    'DELETE /memory/{id}': () => undefined,
    'DELETE /messages/{id}': () => undefined,
    ...routes,
  });
  return app;
}

test.each([
  'GET /account',
  'GET /recommendations',
  'GET /careers',
  'GET /careers/{id}',
  'GET /saved-careers',
])('repeats %s after a fact changes', async (routeName) => {
  const { api, result } = await renderMemory();

  await runAction(() => result.current.deleteFact.mutate(regionFact));

  expect(api.getRequests(routeName)).toHaveLength(2);
});

test('removes only the deleted fact', async () => {
  const { result } = await renderMemory();

  await runAction(() => result.current.deleteFact.mutate(regionFact));

  expect(result.current.facts).toEqual([interestFact]);
});

test('removes a fact that the server has already deleted', async () => {
  const { result } = await renderMemory({
    'DELETE /memory/{id}': () => createErrorResponse(404, 'not_found'),
  });

  await runAction(() => result.current.deleteFact.mutate(regionFact));

  expect(result.current.facts).toEqual([interestFact]);
});

test('removes an undone fact', async () => {
  const { result } = await renderMemory({ 'POST /memory/undo': () => undefined });

  await runAction(() => result.current.undoFacts.mutate({ factIds: [regionFact.id] }));

  expect(result.current.facts).toEqual([interestFact]);
});

test('replaces the typed fact that has the same attribute', async () => {
  const request = { category: 'demographics', attribute: 'region', value: 'US-TX' };
  const newFact = buildFact(request);
  const { result } = await renderMemory({ 'POST /memory': () => newFact });

  await runAction(() => result.current.createFact.mutate(request));

  expect(result.current.facts).toEqual([newFact, interestFact]);
});

test('appends a new untyped fact', async () => {
  const request = { category: 'skills', text: 'welding' };
  const newFact = buildFact(request);
  const { result } = await renderMemory({ 'POST /memory': () => newFact });

  await runAction(() => result.current.createFact.mutate(request));

  expect(result.current.facts).toEqual([regionFact, interestFact, newFact]);
});
