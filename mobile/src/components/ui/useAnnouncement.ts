import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes. With `isQueued`, VoiceOver
 * finishes its current speech first.
 */
export function useAnnouncement(message: string | undefined, { isQueued = false } = {}): void {
  useEffect(() => {
    if (!message) return;
    if (isQueued && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isQueued, message]);
}
