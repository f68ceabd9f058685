import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { pressButton, runAction, typeText } from '../../../test/actions';
import { createDeferred } from '../../../test/createDeferred';
import { readStorage, readStoredText } from '../../../test/device';
import { buildAccount, buildFact, buildPage } from '../../../test/fixtures';
import { renderAppHook, TEST_PASSWORD } from '../../../test/renderApp';
import { useDeleteAccount } from '../../queries/account';
import { useAuth } from '../../queries/auth';
import { useClearMemory, useMemoryFacts } from '../../queries/memory';
import { queryKeys } from '../../queries/queryKeys';
import { showToast } from '../../services/toast';
import { useSession } from '../sessionContext';

const fact = buildFact({ text: 'loves hiking' });

function renderSession() {
  return renderAppHook(
    () => ({
      auth: useAuth(),
      session: useSession(),
      facts: useMemoryFacts().data,
      clearMemory: useClearMemory(),
      deleteAccount: useDeleteAccount(),
    }),
    { routes: { 'GET /memory': () => buildPage([fact]) } },
  );
}

test('opens signed in with cached data on an offline cold start', async () => {
  const { result, setOnline, restartApp, getPathname } = await renderSession();
  await setOnline(false);

  await restartApp();

  expect(getPathname()).toBe('/');
  expect(result.current.facts).toEqual([fact]);
});

test('shows cached data before any request returns', async () => {
  const { api, result, restartApp } = await renderSession();
  const { promise } = createDeferred();
  api.setRoutes({ 'GET /account': () => promise, 'GET /memory': () => promise });

  await restartApp();

  expect(screen.getByLabelText('Chat')).toBeOnTheScreen();
  expect(result.current.facts).toEqual([fact]);
});

describe.each([
  ['sign-out', ({ result }) => result.current.auth.signOut()],
  ['account deletion', ({ result }) => result.current.deleteAccount.mutate()],
  [
    'a 401',
    ({ api, result }) => {
      api.revokeAllTokens();
      result.current.clearMemory.mutate();
    },
  ],
])('after %s', (_, endSession) => {
  test('returns to Sign-in', async () => {
    const app = await renderSession();

    await runAction(() => endSession(app));

    expect(app.getPathname()).toBe('/sign-in');
  });

  test('leaves no token or data on the device', async () => {
    const app = await renderSession();
    expect(await readStoredText()).toContain(fact.text);

    await runAction(() => endSession(app));

    expect(await readStorage()).toEqual({});
    expect(await app.tokenStore.getToken()).toBeNull();
  });
});

test('revokes the token on sign-out', async () => {
  const { api, result, tokenStore } = await renderSession();
  const token = await tokenStore.getToken();

  await runAction(result.current.auth.signOut);

  expect(api.getRequests('POST /auth/signout')).toMatchObject([{ token }]);
});

test('signs out while offline', async () => {
  const { result, setOnline, getPathname } = await renderSession();
  await setOnline(false);

  await runAction(result.current.auth.signOut);

  expect(getPathname()).toBe('/sign-in');
});

test('aborts a running request on sign-out', async () => {
  const { api, result } = await renderSession();
  api.setRoutes({ 'DELETE /memory': () => createDeferred().promise });
  await runAction(result.current.clearMemory.mutate);

  await runAction(result.current.auth.signOut);

  expect(api.getRequests('DELETE /memory')[0].signal.aborted).toBe(true);
});

test('stores nothing that a closed session writes to its cache', async () => {
  const { result } = await renderSession();
  const { queryClient } = result.current.session;
  await runAction(result.current.auth.signOut);

  await runAction(() => queryClient.setQueryData(queryKeys.memory, [fact]));

  expect(await readStorage()).toEqual({});
});

test('hides the toast on sign-out', async () => {
  const { result } = await renderSession();
  await runAction(() => showToast({ message: fact.text }));
  expect(screen.getByText(fact.text)).toBeOnTheScreen();

  await runAction(result.current.auth.signOut);

  expect(screen.queryByText(fact.text)).toBeNull();
});

test('gives the next account none of the previous account’s data', async () => {
  const { api, result, getPathname } = await renderSession();
  api.addAccount(buildAccount({ email: 'next@example.com' }), TEST_PASSWORD);
  api.setRoutes({ 'GET /memory': () => createDeferred().promise });
  await runAction(result.current.auth.signOut);

  await typeText('Email', 'next@example.com');
  await typeText('Password', TEST_PASSWORD);
  await pressButton('Sign in');

  expect(getPathname()).toBe('/');
  expect(result.current.facts).toBeUndefined();
});

test('ignores a sign-in response that arrives after another one', async () => {
  const { api, result } = await renderSession();
  const { auth, session } = result.current;
  api.addAccount(buildAccount({ email: 'next@example.com' }), TEST_PASSWORD);

  await runAction(() => auth.signIn({ email: 'next@example.com', password: TEST_PASSWORD }));

  expect(result.current.session).toBe(session);
});

test('shows Sign-in when the token cannot be read', async () => {
  const { restartApp, getPathname, tokenStore } = await renderSession();
  jest.spyOn(tokenStore, 'getToken').mockRejectedValue(new Error('Could not decrypt the value'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await restartApp();

  expect(getPathname()).toBe('/sign-in');
});

test('discards a token that survived a reinstall', async () => {
  const { restartApp, getPathname, tokenStore } = await renderSession();
  await AsyncStorage.clear();

  await restartApp();

  expect(getPathname()).toBe('/sign-in');
  expect(await tokenStore.getToken()).toBeNull();
});
