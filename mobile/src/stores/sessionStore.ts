import { createStore, type StoreApi } from 'zustand';
import type { Account, AuthResponse } from '../generated/api';
import { syncOfflineData } from '../queries/cache/syncOfflineData';
import { queryKeys } from '../queries/queryKeys';
import { createApiClient, type ApiClient, type ApiConnection } from '../services/apiClient';
import type { TokenStore } from '../services/tokenStore';
import { clearUserStorage, getCurrentUserId, setCurrentUserId } from '../services/userStorage';
import { openSession, type Session } from './session';

export interface AppDependencies extends ApiConnection {
  tokenStore: TokenStore;
}

export type SessionStatus = 'restoring' | 'signedOut' | 'onboarding' | 'signedIn';
export type SignOutReason = 'requested' | 'unauthorized' | 'accountDeleted';

export interface SessionState {
  status: SessionStatus;
  session: Session | null;
  signOutReason: SignOutReason | null;
  /** The client for the routes that need no token. */
  publicApi: ApiClient;
  /** Opens the stored session, if there is one, without waiting for the network. */
  restoreSession: () => Promise<void>;
  signIn: (response: AuthResponse) => Promise<void>;
  /** Aborts the user's requests and clears their data from the device. It never rejects. */
  signOut: (reason: SignOutReason) => Promise<void>;
}

export function createSessionStore({
  tokenStore,
  ...connection
}: AppDependencies): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => {
    async function startSession(token: string, userId: string, account?: Account): Promise<void> {
      const session: Session = await openSession({
        connection,
        userId,
        token,
        onUnauthorized() {
          if (get().session === session) void get().signOut('unauthorized');
        },
      });
      if (account) session.queryClient.setQueryData(queryKeys.account, account);
      syncOfflineData(session, (currentAccount) => {
        const status = currentAccount?.onboardingDone === false ? 'onboarding' : 'signedIn';
        set({ status, session, signOutReason: null });
      });
    }

    async function clearDevice(): Promise<void> {
      await Promise.all([tokenStore.deleteToken(), clearUserStorage()]);
    }

    return {
      status: 'restoring',
      session: null,
      signOutReason: null,
      publicApi: createApiClient(connection),

      async restoreSession() {
        try {
          const [token, userId] = await Promise.all([tokenStore.getToken(), getCurrentUserId()]);
          if (token && userId) return await startSession(token, userId);
          // iOS keeps the token after an uninstall, and an interrupted sign-out can leave data.
          await clearDevice();
        } catch (error) {
          console.warn('Failed to restore the session', error);
        }
        set({ status: 'signedOut' });
      },

      async signIn({ token, user }) {
        // A slow request can return after another form has signed in.
        if (get().session) return;
        // The user id is written last, so an interruption cannot pair it with another user's token.
        await clearUserStorage();
        await tokenStore.setToken(token);
        await setCurrentUserId(user.id);
        await startSession(token, user.id, user);
      },

      async signOut(reason) {
        const { session } = get();
        if (!session) return;
        session.close();
        set({ status: 'signedOut', session: null, signOutReason: reason });
        // Both can fail safely: restoreSession repeats the cleanup, and an unused token expires.
        await Promise.allSettled([clearDevice(), reason === 'requested' && session.revokeToken()]);
      },
    };
  });
}
