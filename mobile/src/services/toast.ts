import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../domain/errorMessages';
import { NetworkError } from '../domain/errors';
import type { ToastOptions } from '../domain/toastOptions';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

/** Replaces the toast that is showing, if any. */
export function showToast(options: ToastOptions): void {
  Toast.show({
    type: 'capsule',
    props: options,
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

/** Shows nothing for a request that sign-out aborted. */
export function showErrorToast(error: unknown): void {
  if (error instanceof NetworkError && error.reason === 'aborted') return;
  showToast({ message: getErrorMessage(error), icon: CircleAlert });
}

export function hideToast(): void {
  Toast.hide();
}
