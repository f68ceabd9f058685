import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Footer } from './Footer';
import { Screen } from './Screen';
import { StackHeader, type StackHeaderProps } from './StackHeader';
import { useBottomInset } from './useBottomInset';

interface StackScreenProps extends StackHeaderProps {
  footer?: ReactNode;
  isOffline?: boolean;
  /** Usually a `ScreenScrollView` or `ScreenList`. */
  children?: ReactNode;
}

/** A pushed page. Use `FormScreen` when it has text fields. */
export function StackScreen({
  footer,
  isOffline,
  children,
  ...headerProps
}: StackScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <Screen
      header={<StackHeader {...headerProps} />}
      isOffline={isOffline}
      bottomClearance={footer ? 0 : bottomInset}
    >
      <View className="flex-1">{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}
