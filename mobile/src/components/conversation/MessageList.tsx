import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { isCrisisReply, type MessageRow } from '../../domain/messageRows';
import { shadows, sizes } from '../../theme/layout';
import { Icon, ScreenList, Touchable } from '../ui';
import { useMessageScroll } from './useMessageScroll';

/** Rows carry the top padding, so a row that is scrolled to the top clears the header's fade. */
const CONTENT_STYLE = { paddingHorizontal: sizes.gutter, paddingBottom: sizes.fade };

const SCROLL_EVENT_INTERVAL_MS = 16;
const MAX_SHORT_QUESTION_LENGTH = 200;

/** The list opens at the last question, unless that would hide its reply or a help line. */
function getInitialIndex(rows: MessageRow[]): number {
  const row = rows.at(-2);
  const isShortQuestion =
    row?.type === 'userMessage' && row.text.length <= MAX_SHORT_QUESTION_LENGTH;
  return rows.length - (isShortQuestion && !isCrisisReply(rows.at(-1)) ? 2 : 1);
}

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
  const [initialIndex] = useState(() => getInitialIndex(rows));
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
        keyboardDismissMode="interactive"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={{ disabled: false }}
        contentContainerStyle={CONTENT_STYLE}
        ListFooterComponent={footer}
      />
      {topOverlay && <View className="absolute top-6 self-center">{topOverlay}</View>}
      {isJumpButtonVisible && (
        <Touchable
          aria-label="Jump to latest"
          onPress={jumpToLatest}
          className="absolute bottom-3 right-2 size-touch items-center justify-center"
        >
          <View
            className="size-9 items-center justify-center rounded-full bg-primary"
            style={shadows.floating}
          >
            <Icon icon={ArrowDown} size="button" color="page" />
          </View>
        </Touchable>
      )}
    </>
  );
}
