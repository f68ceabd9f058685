import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { HomeHrefContext } from '../../components/ui';
import { useThemeColors } from '../../theme/useThemeColors';

const HOME_HREFS = { signedOut: '/sign-in', onboarding: '/onboarding', signedIn: '/' } as const;

/**
 * List every route here: an unlisted one is reachable without signing in. When a guard closes the
 * current route, the router opens the first route that is still allowed.
 */
export function RootStack({ status }: { status: keyof typeof HOME_HREFS }): ReactElement {
  const { page } = useThemeColors();
  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <HomeHrefContext value={HOME_HREFS[status]}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={status === 'signedOut'}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="sign-up" />
            <Stack.Screen name="reset-password" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'onboarding'}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedIn'}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="conversation/[id]" />
            <Stack.Screen name="archived" />
            <Stack.Screen name="career/[id]" />
            <Stack.Screen name="for-you" />
            <Stack.Screen name="compare" />
            <Stack.Screen name="counselor/[id]" />
            <Stack.Screen name="plan/[id]" />
            <Stack.Screen name="about-you" />
            <Stack.Screen name="account" />
            <Stack.Screen name="change-password" />
          </Stack.Protected>
          <Stack.Protected guard={status !== 'signedOut'}>
            <Stack.Screen name="quiz" />
          </Stack.Protected>
          <Stack.Screen name="privacy" />
        </Stack>
      </HomeHrefContext>
    </ThemeProvider>
  );
}
