import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { sizes } from '../../../theme/layout';
import { Footer } from './Footer';
import { Screen } from './Screen';
import { StackHeader, type StackHeaderProps } from './StackHeader';
import { useBottomInset } from './useBottomInset';
import { useScrollProps } from './useScrollProps';

const KEYBOARD_GAP = 12;

interface FormScreenProps extends StackHeaderProps {
  /** The main button. It stays above the keyboard. */
  footer: ReactNode;
  isOffline?: boolean;
  /** A new value remounts the fields, scrolled to the top, for example on each step of a form. */
  contentKey?: number;
  /** The fields. The screen scrolls them and keeps the focused one visible. */
  children: ReactNode;
}

export function FormScreen({
  footer,
  isOffline,
  contentKey,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollProps = useScrollProps();
  // The keyboard covers the bottom inset, so the footer's padding slides behind it.
  const coveredHeight = useBottomInset() - KEYBOARD_GAP;
  return (
    <Screen header={<StackHeader {...headerProps} />} isOffline={isOffline}>
      <KeyboardAwareScrollView
        key={contentKey}
        {...scrollProps}
        keyboardDismissMode="interactive"
        bottomOffset={footerHeight - coveredHeight + sizes.control}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: coveredHeight }}>
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}
