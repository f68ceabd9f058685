import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useHardwareBack } from '../../components/ui';

/**
 * While `isEnabled`, Android's back button calls `onBack` and the iOS swipe cannot remove the
 * screen. Returns the header's `onBack` prop.
 */
export function useBackOverride(isEnabled: boolean, onBack: () => void): (() => void) | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useHardwareBack(isEnabled && isFocused, onBack);
  useEffect(() => {
    if (!isEnabled) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isEnabled, navigation]);
  return isEnabled ? onBack : undefined;
}
