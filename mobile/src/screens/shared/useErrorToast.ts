import { showErrorToast } from '../../components/ui';
import { useSession } from '../../stores/sessionContext';

/** `showErrorToast` for a request that can outlive the session. After sign-out it shows nothing. */
export function useErrorToast(): (error: unknown) => void {
  const { signal } = useSession();
  return (error) => {
    if (!signal.aborted) showErrorToast(error);
  };
}
