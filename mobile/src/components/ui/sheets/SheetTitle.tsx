import { use, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, type Text as NativeText } from 'react-native';
import { Text } from '../Text';
import { HasSheetOpenedContext } from './SheetModal';

/** Takes the screen reader's focus, which would otherwise stay on the hidden page. */
export function SheetTitle({ title }: { title: string }): ReactElement {
  const titleRef = useRef<NativeText>(null);
  const hasSheetOpened = use(HasSheetOpenedContext);
  useEffect(() => {
    // react-native-web has no `sendAccessibilityEvent`.
    if (!hasSheetOpened || !titleRef.current || Platform.OS === 'web') return;
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }, [hasSheetOpened]);

  return (
    <Text ref={titleRef} role="heading" variant="title">
      {title}
    </Text>
  );
}
