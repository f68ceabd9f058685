import { createErrorResponse } from '../../../dev/fakeApi/responses';
import { runAction } from '../../../test/actions';
import { createDeferred } from '../../../test/createDeferred';
import { buildCareerSummary } from '../../../test/fixtures';
import { renderAppHook } from '../../../test/renderApp';
import { useIsCareerSaved, useSetCareerSaved } from '../savedCareers';

const career = buildCareerSummary();

async function startSave() {
  const app = await renderAppHook(() => ({
    isSaved: useIsCareerSaved(career.id),
    setSaved: useSetCareerSaved().mutate,
  }));
  const saveResponse = createDeferred();
  app.api.setRoutes({
    'PUT /saved-careers/{careerId}': () => saveResponse.promise,
    'DELETE /saved-careers/{careerId}': () => undefined,
    'GET /saved-careers': () => createDeferred().promise,
  });
  await runAction(() => app.result.current.setSaved({ career, isSaved: true }));
  return { ...app, saveResponse };
}

test('marks a career as saved before the server responds', async () => {
  const { result } = await startSave();

  expect(result.current.isSaved).toBe(true);
});

test('reverts a save that fails', async () => {
  const { result, saveResponse } = await startSave();

  await runAction(() => saveResponse.resolve(createErrorResponse(500, 'internal_error')));

  expect(result.current.isSaved).toBe(false);
});

test('stays unsaved when a save and the following removal both fail', async () => {
  const { api, result, saveResponse } = await startSave();
  api.setRoutes({
    'DELETE /saved-careers/{careerId}': () => createErrorResponse(500, 'internal_error'),
  });
  await runAction(() => result.current.setSaved({ career, isSaved: false }));

  await runAction(() => saveResponse.resolve(createErrorResponse(500, 'internal_error')));

  expect(result.current.isSaved).toBe(false);
});

test('does not restore an unconfirmed save after a restart', async () => {
  const { result, restartApp } = await startSave();

  await restartApp();

  expect(result.current.isSaved).toBe(false);
});

test('sends a removal only after the pending save', async () => {
  const { api, result, saveResponse } = await startSave();
  await runAction(() => result.current.setSaved({ career, isSaved: false }));
  expect(api.getRequests('DELETE /saved-careers/{careerId}')).toHaveLength(0);

  await runAction(saveResponse.resolve);

  expect(api.getRequests('DELETE /saved-careers/{careerId}')).toHaveLength(1);
});
