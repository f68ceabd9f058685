import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../Button';
import { Footer } from '../layout/Footer';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { DiscardGuardContext, type DiscardGuard } from './discardGuard';
import { SheetTitle } from './SheetTitle';

const DISCARD_QUESTION = 'Discard your changes?';

function DiscardPrompt({ guard }: { guard: DiscardGuard }): ReactElement {
  useAnnouncement(DISCARD_QUESTION);
  return (
    <>
      <Text role="alert" weight="medium" className="text-center">
        {DISCARD_QUESTION}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Keep editing"
          variant="secondary"
          className="grow"
          onPress={guard.keepEditing}
        />
        <Button label="Discard" variant="danger" className="grow" onPress={guard.discardChanges} />
      </View>
    </>
  );
}

interface SheetContentProps {
  title: string;
  description?: string;
  /** Stays at the bottom, above the keyboard, while the content scrolls. */
  footer?: ReactNode;
  /** Makes a dismissal ask before it discards what the user entered. */
  hasUnsavedChanges?: boolean;
  children?: ReactNode;
}

/** The scrolling body of a `Sheet`, which takes its height from this content. */
export function SheetContent({
  title,
  description,
  footer,
  hasUnsavedChanges = false,
  children,
}: SheetContentProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const guard = use(DiscardGuardContext);
  const setHasUnsavedChanges = guard?.setHasUnsavedChanges;
  useEffect(
    () => setHasUnsavedChanges?.(hasUnsavedChanges),
    [hasUnsavedChanges, setHasUnsavedChanges],
  );

  return (
    <View role="dialog" aria-label={title} className="flex-1">
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        // The system scrolls a focused field into this frame, so it must end above the footer.
        style={{ marginBottom: isKeyboardVisible ? footerHeight : 0 }}
      >
        <View className="px-gutter pb-3 pt-1.5">
          <View className="gap-1 pb-3.5">
            <SheetTitle title={title} />
            {description ? <Text color="secondary">{description}</Text> : null}
          </View>
          {children}
        </View>
        {/* The sheet measures only the scroll content, so this reserves the footer's height. */}
        <View style={{ height: footerHeight }} />
      </BottomSheetScrollView>
      <Footer
        className="absolute inset-x-0 bottom-0"
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {guard?.isPromptVisible ? <DiscardPrompt guard={guard} /> : footer}
      </Footer>
    </View>
  );
}
