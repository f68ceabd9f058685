import type { LucideIcon } from 'lucide-react-native';

export interface ToastOptions {
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** For a toast that can appear while a screen reader is reading something else. */
  isAnnouncementQueued?: boolean;
}
