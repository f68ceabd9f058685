import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { Button, EmptyState, ScreenScrollView, StackScreen } from '../../components/ui';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <StackScreen hasBackButton={false}>
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          tint="orange"
          title="Something went wrong"
          message="This screen couldn’t be shown. Your chats and plans are safe."
          action={<Button label="Try again" onPress={retry} />}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
