import { QueryClient } from '@tanstack/react-query';
import { startOfflineCache } from '../queries/cache/offlineCache';
import {
  createApiClient,
  createStreamClient,
  type ApiClient,
  type ApiConnection,
} from '../services/apiClient';
import { createUserStorage } from '../services/userStorage';
import { createUserStores, type UserStores } from './userStores';

const STALE_TIME_MS = 30_000;

/** Everything that belongs to one signed-in user. The next user gets a new instance. */
export interface Session {
  api: ApiClient;
  streamApi: ApiClient;
  queryClient: QueryClient;
  stores: UserStores;
  /** Aborts when the session closes, and with it every request of `api` and `streamApi`. */
  signal: AbortSignal;
  close: () => void;
  /** Revokes the token on the server. It works after `close`. */
  revokeToken: () => Promise<unknown>;
}

interface SessionOptions {
  connection: ApiConnection;
  userId: string;
  token: string;
  onUnauthorized: () => void;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Garbage collection would remove restored data that no screen has opened yet.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
      // A write fails at once while offline instead of waiting for a connection.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Resolves once the user's offline cache is in memory. It makes no request. */
export async function openSession({
  connection,
  userId,
  token,
  onUnauthorized,
}: SessionOptions): Promise<Session> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const authorization = { token, signal, onUnauthorized };
  const storage = createUserStorage(userId, signal);
  const stores = createUserStores(storage);
  const queryClient = createQueryClient();
  await startOfflineCache(queryClient, storage);
  queryClient.mount();

  return {
    api: createApiClient(connection, authorization),
    streamApi: createStreamClient(connection, authorization),
    queryClient,
    stores,
    signal,
    close() {
      abortController.abort();
      queryClient.unmount();
      queryClient.clear();
    },
    revokeToken: () =>
      createApiClient(connection).POST('/auth/signout', {
        headers: { Authorization: `Bearer ${token}` },
      }),
  };
}
