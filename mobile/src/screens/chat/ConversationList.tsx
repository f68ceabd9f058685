import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { listConversationActions } from '../../components/chat/conversationActions';
import { ConversationRow } from '../../components/chat/ConversationRow';
import {
  ListGroupItem,
  NextPageStatus,
  QueryStatus,
  ScreenList,
  SectionHeader,
} from '../../components/ui';
import type { ConversationListItem } from '../../domain/conversationList';
import type { Conversation } from '../../generated/api';
import type { ConversationListState } from '../../hooks/useConversationList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCounselors } from '../../queries/counselors';
import { loadNextPage } from '../../queries/pagination';
import { ConversationMenu } from './ConversationMenu';
import { ConversationSheets } from './ConversationSheets';
import { useConversationActions } from './useConversationActions';

interface ConversationListProps extends ConversationListState {
  header?: ReactNode;
  emptyState: ReactElement;
  /** Runs on pull to refresh and on Retry. */
  onRefresh: () => Promise<unknown>;
}

export function ConversationList({
  items,
  query,
  header,
  emptyState,
  onRefresh,
}: ConversationListProps): ReactElement {
  const isOnline = useIsOnline();
  const counselors = useCounselors().data;
  const { runAction, getSheetProps } = useConversationActions();
  const [selectedConversation, setSelectedConversation] = useState<Conversation>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [swipedId, setSwipedId] = useState<string>();
  const listRef = useRef<FlashListRef<ConversationListItem>>(null);
  useScrollToTop(listRef);

  function handleSwipeChange(id: string, isSwiped: boolean): void {
    if (isSwiped) setSwipedId(id);
    // A row that finishes closing must not close the one that was swiped after it.
    else setSwipedId((currentId) => (currentId === id ? undefined : currentId));
  }

  function renderRow({ conversation, timeLabel }: ConversationListItem): ReactElement {
    return (
      <ConversationRow
        conversation={conversation}
        counselor={counselors?.find(({ id }) => id === conversation.counselorId)}
        timeLabel={timeLabel}
        actions={isOnline ? listConversationActions(conversation.status) : []}
        isSwiped={conversation.id === swipedId}
        onSwipeChange={(isSwiped) => handleSwipeChange(conversation.id, isSwiped)}
        onAction={(name) => {
          setSelectedConversation(conversation);
          runAction(name, conversation);
        }}
        onPress={() => {
          setSwipedId(undefined);
          router.navigate(`/conversation/${conversation.id}`);
        }}
        onLongPress={() => {
          setSelectedConversation(conversation);
          setIsMenuOpen(true);
        }}
      />
    );
  }

  return (
    <>
      <ScreenList
        ref={listRef}
        data={items}
        keyExtractor={({ conversation }) => conversation.id}
        onRefresh={onRefresh}
        onEndReached={() => loadNextPage(query)}
        onScrollBeginDrag={() => setSwipedId(undefined)}
        ListHeaderComponent={
          <>
            {header}
            {!query.isFetchNextPageError && (
              <QueryStatus query={{ ...query, refetch: onRefresh }} subject="your chats" />
            )}
          </>
        }
        ListEmptyComponent={query.data && emptyState}
        ListFooterComponent={<NextPageStatus query={query} />}
        renderItem={({ item, index }) => (
          <>
            {item.index === 0 && (
              <SectionHeader variant="label" title={item.groupTitle} isFirst={index === 0} />
            )}
            <ListGroupItem index={item.index} count={item.groupSize}>
              {renderRow(item)}
            </ListGroupItem>
          </>
        )}
      />
      {selectedConversation && (
        <>
          <ConversationMenu
            conversation={selectedConversation}
            isOpen={isMenuOpen}
            onClose={() => setIsMenuOpen(false)}
          />
          <ConversationSheets conversation={selectedConversation} getSheetProps={getSheetProps} />
        </>
      )}
    </>
  );
}
