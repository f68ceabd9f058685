import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../../../domain/errorMessages';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

export interface ToastOptions {
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** For a toast that can appear while a screen reader is reading something else. */
  isAnnouncementQueued?: boolean;
}

/** Replaces the toast that is showing, if any. */
export function showToast(options: ToastOptions): void {
  Toast.show({
    type: 'capsule',
    props: options,
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), icon: CircleAlert });
}

export function hideToast(): void {
  Toast.hide();
}
