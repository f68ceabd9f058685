import { QueryClientContext } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { monitorConnectivity } from '../../services/connectivity';
import { SessionContext, SessionStoreContext } from '../../stores/sessionContext';
import { createSessionStore, type AppDependencies } from '../../stores/sessionStore';

interface AppProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Owns the session. It is above the router, so a render error does not end the session. */
export function AppProvider({ dependencies, children }: AppProviderProps): ReactElement {
  const [store] = useState(() => createSessionStore(dependencies));

  useEffect(() => monitorConnectivity(dependencies.apiUrl), [dependencies.apiUrl]);
  useEffect(() => {
    void store.getState().restoreSession();
    return () => store.getState().session?.close();
  }, [store]);

  // Screens and sheets still render while they animate out after sign-out. They keep the closed
  // session, whose cache is empty and whose requests fail, until the next sign-in.
  const session = useStore(store, (state) => state.session);
  const [latestSession, setLatestSession] = useState(session);
  if (session && session !== latestSession) setLatestSession(session);

  return (
    <SessionStoreContext value={store}>
      <SessionContext value={latestSession}>
        <QueryClientContext value={latestSession?.queryClient}>{children}</QueryClientContext>
      </SessionContext>
    </SessionStoreContext>
  );
}
