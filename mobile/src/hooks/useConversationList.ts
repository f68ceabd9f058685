import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { buildConversationListItems, type ConversationListItem } from '../domain/conversationList';
import type { Conversation, ConversationStatus } from '../generated/api';
import { useConversations, usePendingConversationUpdates } from '../queries/conversations';
import { useDateContext } from './useDateContext';
import { useUnsentConversations } from './useUnsentConversations';

export interface ConversationListState {
  items: ConversationListItem[];
  query: UseInfiniteQueryResult<Conversation[]>;
}

/** The listed and unsent conversations with `status`, less those whose status is changing. */
export function useConversationList(status: ConversationStatus): ConversationListState {
  const query = useConversations(status);
  const unsentConversations = useUnsentConversations();
  const dateContext = useDateContext();
  const hiddenIds = usePendingConversationUpdates()
    .filter((update) => update.status !== undefined && update.status !== status)
    .map(({ id }) => id);

  const conversations = [...unsentConversations, ...(query.data ?? [])].filter(
    (conversation) => conversation.status === status && !hiddenIds.includes(conversation.id),
  );
  return { items: buildConversationListItems(conversations, dateContext), query };
}
