import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { createFakeApi } from '../dev/fakeApi/fakeApi';
import type { FakeRoutes } from '../dev/fakeApi/routes';
import type { Account } from '../src/generated/api';
import { AppProvider } from '../src/screens/navigation/AppProvider';
import { setCurrentUserId } from '../src/services/userStorage';
import { assertNoRawText } from './assertNoRawText';
import { createBackButton, createMemoryTokenStore, createNetwork, flushUpdates } from './device';
import { buildAccount, buildCounselor, buildPage, buildRecommendationList } from './fixtures';

export const TEST_PASSWORD = 'correct-password';

const DEFAULT_ROUTES: FakeRoutes = {
  'GET /careers': () => buildPage([]),
  'GET /conversations': () => buildPage([]),
  'GET /counselors': () => buildPage([buildCounselor()]),
  'GET /memory': () => buildPage([]),
  'GET /plans': () => buildPage([]),
  'GET /recommendations': () => buildRecommendationList({ items: [], isPersonalized: false }),
  'GET /saved-careers': () => buildPage([]),
};

interface RenderOptions {
  url?: string;
  isSignedIn?: boolean;
  isOnline?: boolean;
  /** The account exists on the fake API, with TEST_PASSWORD, whether or not it is signed in. */
  account?: Partial<Account>;
  routes?: FakeRoutes;
  /** Replaces the Chat tab, to test a component inside the app's providers. */
  element?: ReactElement;
}

/** Renders the whole app against an in-memory API, with fake timers. */
export async function renderApp({
  url = '/',
  isSignedIn = true,
  isOnline = true,
  account: accountFields,
  routes,
  element,
}: RenderOptions = {}) {
  const api = createFakeApi({ ...DEFAULT_ROUTES, ...routes });
  const account = buildAccount(accountFields);
  const { token } = api.addAccount(account, TEST_PASSWORD);
  const tokenStore = createMemoryTokenStore();
  if (isSignedIn) await Promise.all([tokenStore.setToken(token), setCurrentUserId(account.id)]);

  const network = createNetwork(isOnline);
  const pressBackButton = createBackButton();
  const dependencies = {
    apiUrl: 'https://api.test',
    tokenStore,
    fetch: (request, init) =>
      network.isOnline()
        ? api.fetch(request, init)
        : Promise.reject(new TypeError('Network request failed')),
  };

  async function launchApp(initialUrl: string) {
    const overrides = element ? { '(tabs)/index': () => element } : {};
    const result = renderRouter(
      { appDir: './app', overrides },
      {
        initialUrl,
        wrapper: ({ children }) => (
          <AppProvider dependencies={dependencies}>{children}</AppProvider>
        ),
      },
    );
    // The first step restores the session; the second completes the first screen's requests.
    await flushUpdates();
    await flushUpdates();
    assertNoRawText(result.toJSON());
    return result;
  }

  let view = await launchApp(url);
  return {
    api,
    account,
    tokenStore,
    setOnline: network.setOnline,
    pressBackButton,
    getPathname: () => view.getPathname(),
    getSearchParams: () => view.getSearchParams(),
    /** A cold start: only the device's storage and the API's state remain. */
    async restartApp(restartUrl = url) {
      view.unmount();
      view = await launchApp(restartUrl);
    },
  };
}

/** Renders a hook inside the signed-in app. `result.current` is its latest return value. */
export async function renderAppHook<Result>(useHook: () => Result, options?: RenderOptions) {
  const onRender = jest.fn();
  function HookHost() {
    onRender(useHook());
    return null;
  }
  const app = await renderApp({ ...options, element: <HookHost /> });
  const result = {
    get current(): Result {
      return onRender.mock.lastCall[0];
    },
  };
  return { ...app, result };
}
