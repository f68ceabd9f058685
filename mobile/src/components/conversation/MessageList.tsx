import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MessageRow } from '../../domain/messageRows';
import { sizes } from '../../theme/layout';
import { IconButton, ScreenList } from '../ui';
import { useMessageScroll } from './useMessageScroll';

/** Rows carry the top padding, so a row that is scrolled to the top clears the header's fade. */
const CONTENT_STYLE = { paddingHorizontal: sizes.gutter, paddingBottom: sizes.fade };

interface MessageListProps {
  /** Oldest first, and not empty. */
  rows: MessageRow[];
  renderRow: (row: MessageRow) => ReactElement;
  /** Called repeatedly while the oldest rows are near the viewport. */
  onNearStart: () => void;
  /** Floats over the top of the list. A header would move the rows when its height changes. */
  topOverlay: ReactNode;
  footer: ReactElement | null;
}

export function MessageList({
  rows,
  renderRow,
  onNearStart,
  topOverlay,
  footer,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const [lastQuestionIndex] = useState(Math.max(rows.length - 2, 0));
  const { scrollProps, isJumpButtonVisible, jumpToLatest } = useMessageScroll(
    listRef,
    rows,
    onNearStart,
  );

  return (
    <>
      <ScreenList
        {...scrollProps}
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.type === 'userMessage' ? 'user' : 'assistant')}
        renderItem={({ item }) => <View className="pt-5">{renderRow(item)}</View>}
        initialScrollIndex={lastQuestionIndex}
        maintainVisibleContentPosition={{ disabled: false }}
        contentContainerStyle={CONTENT_STYLE}
        ListFooterComponent={footer}
      />
      {topOverlay && <View className="absolute top-6 self-center">{topOverlay}</View>}
      {isJumpButtonVisible && (
        <View className="absolute bottom-4 self-center">
          <IconButton icon={ArrowDown} label="Jump to latest" onPress={jumpToLatest} />
        </View>
      )}
    </>
  );
}
