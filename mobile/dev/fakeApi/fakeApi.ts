import type { ApiConnection } from '../../src/services/apiClient';
import { createFakeAccounts, type FakeAccounts } from './accounts';
import { createErrorResponse, createResponse } from './responses';
import { matchRoute, type FakeRequest, type FakeRoutes, type RouteName } from './routes';

interface FakeApi extends Pick<FakeAccounts, 'addAccount' | 'revokeAllTokens'> {
  fetch: ApiConnection['fetch'];
  /** Adds routes, or replaces those with the same name. */
  setRoutes: (routes: FakeRoutes) => void;
  /** The requests received so far for a route, oldest first. */
  getRequests: (routeName: RouteName) => FakeRequest[];
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** An in-memory API with the account and auth routes. The caller supplies all others. */
export function createFakeApi(initialRoutes: FakeRoutes): FakeApi {
  const accounts = createFakeAccounts();
  const routes = { ...accounts.routes, ...initialRoutes };
  const requestLog: { requestLine: string; request: Omit<FakeRequest, 'params'> }[] = [];

  async function fetch(
    httpRequest: Request,
    { signal }: { signal: AbortSignal },
  ): Promise<Response> {
    const bodyText = await httpRequest.text();
    if (signal.aborted) throw new Error('The request was aborted');
    const url = new URL(httpRequest.url);
    const requestLine = `${httpRequest.method} ${url.pathname}`;
    const request = {
      query: Object.fromEntries(url.searchParams),
      // Each route declares the type of its own body.
      body: (bodyText ? JSON.parse(bodyText) : undefined) as never,
      token: httpRequest.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
      signal,
    };
    requestLog.push({ requestLine, request });

    if (!url.pathname.startsWith('/auth/') && !accounts.isTokenValid(request.token)) {
      return createErrorResponse(401, 'unauthorized');
    }
    for (const [routeName, handleRequest] of Object.entries(routes)) {
      const params = matchRoute(routeName, requestLine);
      if (!params) continue;
      return createResponse(
        await Promise.race([handleRequest({ ...request, params }), rejectOnAbort(signal)]),
      );
    }
    return createErrorResponse(404, 'not_found');
  }

  return {
    fetch,
    addAccount: accounts.addAccount,
    revokeAllTokens: accounts.revokeAllTokens,
    setRoutes: (newRoutes) => Object.assign(routes, newRoutes),
    getRequests: (routeName) =>
      requestLog.flatMap(({ requestLine, request }) => {
        const params = matchRoute(routeName, requestLine);
        return params ? [{ ...request, params }] : [];
      }),
  };
}
