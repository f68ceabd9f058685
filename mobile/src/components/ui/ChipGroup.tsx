import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipGroupProps {
  /** The accessible name of the group. */
  label: string;
  /** `scroll` is one line that extends through the page gutter to the screen's edges. */
  layout?: 'wrap' | 'scroll';
  /** The scroll view of the `scroll` layout. */
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ChipGroup({
  label,
  layout = 'wrap',
  scrollRef,
  children,
}: ChipGroupProps): ReactElement {
  if (layout === 'wrap') {
    return (
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2 gap-y-1">
        {children}
      </View>
    );
  }
  return (
    <View role="group" aria-label={label} className="-mx-gutter">
      <ScrollView
        ref={scrollRef}
        horizontal
        // Lets a hardware keyboard scroll the line while all its chips are disabled.
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}
