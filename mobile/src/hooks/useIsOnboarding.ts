import { useSessionStore } from '../stores/sessionContext';

/** True until a new user finishes or skips onboarding. The tabs and their routes are closed until then. */
export function useIsOnboarding(): boolean {
  return useSessionStore(({ status }) => status === 'onboarding');
}
