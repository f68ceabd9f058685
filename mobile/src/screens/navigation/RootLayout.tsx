import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SheetProvider, ToastHost } from '../../components/ui';
import { getErrorCodeMessage } from '../../domain/errorMessages';
import { hideToast, showToast } from '../../services/toast';
import { useSessionStore } from '../../stores/sessionContext';
import { useThemeColors } from '../../theme/useThemeColors';
import { RootStack } from './RootStack';

/** Every case replaces the current toast, which can hold the previous user's data. */
function useSignOutToast(): void {
  const reason = useSessionStore((state) => state.signOutReason);
  useEffect(() => {
    if (reason === 'unauthorized') showToast({ message: getErrorCodeMessage('unauthorized') });
    else if (reason === 'accountDeleted') showToast({ message: 'Your account has been deleted.' });
    else hideToast();
  }, [reason]);
}

export function RootLayout(): ReactElement | null {
  const status = useSessionStore((state) => state.status);
  const { page } = useThemeColors();
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
  });
  const isReady = status !== 'restoring' && (areFontsLoaded || fontError !== null);
  useSignOutToast();

  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <SheetProvider>
          <RootStack status={status} />
        </SheetProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
