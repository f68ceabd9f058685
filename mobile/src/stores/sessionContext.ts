import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Session } from './session';
import type { SessionState } from './sessionStore';

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionStore<Selection>(select: (state: SessionState) => Selection): Selection {
  const store = use(SessionStoreContext);
  if (!store) throw new Error('useSessionStore must be called inside AppProvider');
  return useStore(store, select);
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called on a route that requires sign-in');
  return session;
}
