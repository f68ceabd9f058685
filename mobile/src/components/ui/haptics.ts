import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// These Android effects exist on every API level and need no VIBRATE permission.
const EFFECTS = {
  selection: {
    android: Haptics.AndroidHaptics.Clock_Tick,
    play: () => Haptics.selectionAsync(),
  },
  send: {
    android: Haptics.AndroidHaptics.Virtual_Key,
    play: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  },
  destructive: {
    android: Haptics.AndroidHaptics.Long_Press,
    play: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  },
};

export function playHaptic(name: keyof typeof EFFECTS): void {
  const { android, play } = EFFECTS[name];
  void (Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(android) : play());
}
