import type {
  ConfirmPasswordResetRequest,
  PasswordResetRequest,
  SignInRequest,
  SignUpRequest,
} from '../generated/api';
import { readData } from '../services/apiClient';
import { useSessionStore } from '../stores/sessionContext';

interface AuthActions {
  signUp: (body: SignUpRequest) => Promise<void>;
  signIn: (body: SignInRequest) => Promise<void>;
  /** Takes effect at once, also offline. */
  signOut: () => Promise<void>;
  requestPasswordReset: (body: PasswordResetRequest) => Promise<unknown>;
  /** Also signs the user in. */
  confirmPasswordReset: (body: ConfirmPasswordResetRequest) => Promise<void>;
}

/** Plain functions rather than mutations, because there is no QueryClient before sign-in. */
export function useAuth(): AuthActions {
  const api = useSessionStore((state) => state.publicApi);
  const signIn = useSessionStore((state) => state.signIn);
  const signOut = useSessionStore((state) => state.signOut);
  return {
    signUp: (body) => readData(api.POST('/auth/signup', { body })).then(signIn),
    signIn: (body) => readData(api.POST('/auth/signin', { body })).then(signIn),
    signOut: () => signOut('requested'),
    requestPasswordReset: (body) => api.POST('/auth/password-reset', { body }),
    confirmPasswordReset: (body) =>
      readData(api.POST('/auth/password-reset/confirm', { body })).then(signIn),
  };
}
