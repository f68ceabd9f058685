import { buildCareerProfile, buildPage, buildSavedCareer } from '../../../../test/fixtures';
import { renderAppHook } from '../../../../test/renderApp';
import { useSession } from '../../../stores/sessionContext';
import { queryKeys } from '../../queryKeys';

const profile = buildCareerProfile();
const routes = {
  'GET /saved-careers': () => buildPage([buildSavedCareer()]),
  'GET /careers/{id}': () => profile,
};

test.each([
  ['counselors', queryKeys.counselors],
  ['memory', queryKeys.memory],
  ['plans', queryKeys.plans],
  ['saved careers', queryKeys.savedCareers],
  ['the details of a saved career', queryKeys.career(profile.id)],
])('makes %s readable offline without opening a screen', async (_, queryKey) => {
  const { result, setOnline, restartApp } = await renderAppHook(useSession, { routes });
  await setOnline(false);

  await restartApp();

  expect(result.current.queryClient.getQueryData(queryKey)).toBeDefined();
});

test('loads the data on reconnect after an offline start', async () => {
  const { result, setOnline } = await renderAppHook(useSession, { routes, isOnline: false });

  await setOnline(true);

  expect(result.current.queryClient.getQueryData(queryKeys.savedCareers)).toHaveLength(1);
});
