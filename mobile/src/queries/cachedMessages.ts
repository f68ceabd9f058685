import type { QueryClient } from '@tanstack/react-query';
import type { Message } from '../generated/api';
import { flattenPages, listCachedItems, mapPages, type PagedData } from './pagination';
import { queryKeys } from './queryKeys';

export const EMPTY_MESSAGE_PAGES: PagedData<Message> = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [undefined],
};

export function getCachedMessages(queryClient: QueryClient, conversationId: string): Message[] {
  return flattenPages(
    queryClient.getQueryData<PagedData<Message>>(queryKeys.messages(conversationId)),
  );
}

export function findCachedMessage(
  queryClient: QueryClient,
  messageId: string,
): Message | undefined {
  return listCachedItems<Message>(queryClient, queryKeys.allMessages).find(
    ({ id }) => id === messageId,
  );
}

/** The request starts synchronously if the conversation is on screen. It never rejects. */
export function reloadMessages(queryClient: QueryClient, conversationId: string): Promise<void> {
  const queryKey = queryKeys.messages(conversationId);
  void queryClient.cancelQueries({ queryKey });
  return queryClient.invalidateQueries({ queryKey });
}

function updateCachedPages(
  queryClient: QueryClient,
  conversationId: string,
  update: (data: PagedData<Message>) => PagedData<Message> | undefined,
): void {
  const queryKey = queryKeys.messages(conversationId);
  const state = queryClient.getQueryState<PagedData<Message>>(queryKey);
  // A response that is in flight predates this change and would overwrite it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, update(state?.data ?? EMPTY_MESSAGE_PAGES));
  const wasCurrent = state?.data && state.fetchStatus === 'idle' && !state.isInvalidated;
  if (!wasCurrent) void reloadMessages(queryClient, conversationId);
}

/** Replaces cached messages by id, and adds the others as the newest. `messages` is newest first. */
export function upsertCachedMessages(
  queryClient: QueryClient,
  conversationId: string,
  messages: Message[],
): void {
  updateCachedPages(queryClient, conversationId, (data) => {
    const cachedIds = new Set(flattenPages(data).map(({ id }) => id));
    const addedMessages = messages.filter(({ id }) => !cachedIds.has(id));
    const pages = data.pages.map((page, index) => {
      const items = page.items.map((item) => messages.find(({ id }) => id === item.id) ?? item);
      return { ...page, items: index === 0 ? [...addedMessages, ...items] : items };
    });
    return { ...data, pages };
  });
}

/** Also removes its reply if that is incomplete, as the server does. */
export function removeCachedMessage(
  queryClient: QueryClient,
  conversationId: string,
  messageId: string,
): void {
  const isDeleted = ({ id, replyToMessageId, status }: Message): boolean =>
    id === messageId || (replyToMessageId === messageId && status !== 'complete');
  updateCachedPages(queryClient, conversationId, (data) =>
    mapPages(data, (messages) => messages.filter((message) => !isDeleted(message))),
  );
}
