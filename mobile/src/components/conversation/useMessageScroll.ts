import type { FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { isCrisisReply, type MessageRow } from '../../domain/messageRows';

const FOLLOW_TOLERANCE = 24;
const JUMP_BUTTON_MIN_DISTANCE = 56;
/** The part of the viewport that a long question keeps above its reply. */
const MAX_QUESTION_RATIO = 0.3;

/**
 * `turn` follows a growing reply until its question reaches the top, `end` follows it all the way,
 * and `none` holds the position that the user scrolled up to.
 */
type FollowMode = 'turn' | 'end' | 'none';

interface MessageScroll {
  scrollProps: Pick<
    ScrollViewProps,
    'onContentSizeChange' | 'onLayout' | 'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag'
  >;
  isJumpButtonVisible: boolean;
  jumpToLatest: () => void;
}

export function useMessageScroll(
  listRef: RefObject<FlashListRef<MessageRow> | null>,
  rows: MessageRow[],
  onNearStart: () => void,
): MessageScroll {
  const isAnimated = !useReducedMotion();
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });
  const modeRef = useRef<FollowMode>('turn');
  const isDraggingRef = useRef(false);
  const [isJumpButtonVisible, setIsJumpButtonVisible] = useState(false);
  const lastRow = rows.at(-1);
  const isReplyPending = lastRow?.type === 'pendingReply';

  function getMaxOffset(): number {
    return Math.max(metricsRef.current.contentHeight - metricsRef.current.viewportHeight, 0);
  }

  function getTargetOffset(): number {
    if (modeRef.current === 'end') return getMaxOffset();
    const questionTop = listRef.current?.getLayout(rows.length - 2)?.y ?? 0;
    const replyTop = listRef.current?.getLayout(rows.length - 1)?.y ?? 0;
    // The help line of a crisis reply needs the whole viewport on a small phone.
    const questionRatio = isCrisisReply(lastRow) ? 0 : MAX_QUESTION_RATIO;
    const maxQuestionHeight = metricsRef.current.viewportHeight * questionRatio;
    return Math.min(Math.max(questionTop, replyTop - maxQuestionHeight), getMaxOffset());
  }

  function updateJumpButton(): void {
    const { offset, viewportHeight } = metricsRef.current;
    const finalOffset = modeRef.current === 'none' ? offset : Math.max(offset, getTargetOffset());
    const distance = getMaxOffset() - finalOffset;
    setIsJumpButtonVisible(viewportHeight > 0 && distance > JUMP_BUTTON_MIN_DISTANCE);
  }

  function followContent(animated: boolean): void {
    const offset = getTargetOffset();
    const isFollowing = modeRef.current !== 'none' && !isDraggingRef.current;
    if (isFollowing && offset > metricsRef.current.offset) {
      listRef.current?.scrollToOffset({ offset, animated });
    }
    updateJumpButton();
  }

  const followSentMessage = useEffectEvent(() => {
    if (!isReplyPending || modeRef.current !== 'none') return;
    modeRef.current = 'turn';
    void listRef.current?.scrollToIndex({ index: rows.length - 2 });
  });
  useLayoutEffect(() => followSentMessage(), [lastRow?.key]);
  // The cards of a completed reply must not push its text out of view.
  useLayoutEffect(() => {
    if (modeRef.current === 'end') modeRef.current = 'turn';
  }, [lastRow?.type]);

  return {
    isJumpButtonVisible,
    jumpToLatest() {
      const { offset, viewportHeight } = metricsRef.current;
      const isNearEnd = getMaxOffset() - offset < 2 * viewportHeight;
      modeRef.current = 'end';
      followContent(isAnimated && isNearEnd);
    },
    scrollProps: {
      onContentSizeChange(_, contentHeight) {
        metricsRef.current.contentHeight = contentHeight;
        // An animation for each streamed line would compete with the user's own scrolling.
        const animated = isAnimated && modeRef.current === 'turn' && !isReplyPending;
        // Android runs a scroll command before pending layout, and would clamp it to the old height.
        requestAnimationFrame(() => followContent(animated));
      },
      onLayout({ nativeEvent: { layout } }) {
        const { offset, viewportHeight } = metricsRef.current;
        const wasAtEnd = offset >= getMaxOffset() - FOLLOW_TOLERANCE;
        // The keyboard or a taller composer must not cover the end of the last message.
        if (layout.height < viewportHeight && wasAtEnd && !isReplyPending) modeRef.current = 'end';
        metricsRef.current.viewportHeight = layout.height;
        followContent(false);
      },
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const offset = contentOffset.y;
        const isScrollingUp = offset < metricsRef.current.offset;
        const viewportHeight = layoutMeasurement.height;
        metricsRef.current = { offset, contentHeight: contentSize.height, viewportHeight };
        const isAboveTarget = offset < getTargetOffset() - FOLLOW_TOLERANCE;
        if (isAboveTarget && isScrollingUp) modeRef.current = 'none';
        if (!isAboveTarget && modeRef.current === 'none') modeRef.current = 'turn';
        if (offset < viewportHeight) onNearStart();
        updateJumpButton();
      },
      onScrollBeginDrag() {
        isDraggingRef.current = true;
      },
      onScrollEndDrag() {
        isDraggingRef.current = false;
      },
    },
  };
}
