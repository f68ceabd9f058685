import {
  useInfiniteQuery,
  useMutation,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '../domain/errors';
import type { Message, ReportReason } from '../generated/api';
import { readData } from '../services/apiClient';
import { useSession } from '../stores/sessionContext';
import { invalidateMemory, invalidateQueries } from './invalidation';
import type { Mutation } from './mutation';
import { CURSOR_PAGINATION, flattenPages, mapPages, type PagedData } from './pagination';
import { queryKeys } from './queryKeys';

const PAGE_SIZE = 50;
const POLL_INTERVAL_MS = 2_000;

export const EMPTY_MESSAGE_PAGES: PagedData<Message> = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [undefined],
};

/** Newest first. Polls while the server generates a reply that no stream delivers to this device. */
export function useMessages(id: string, hasOpenStream: boolean): UseInfiniteQueryResult<Message[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.messages(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/conversations/{id}/messages', {
          params: { path: { id }, query: { cursor, limit: PAGE_SIZE } },
          signal,
        }),
      ),
    ...CURSOR_PAGINATION,
    select: flattenPages,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval({ state }) {
      const isGenerating = flattenPages(state.data).some(({ status }) => status === 'streaming');
      return isGenerating && !hasOpenStream ? POLL_INTERVAL_MS : false;
    },
  });
}

export function getCachedMessages(queryClient: QueryClient, conversationId: string): Message[] {
  return flattenPages(
    queryClient.getQueryData<PagedData<Message>>(queryKeys.messages(conversationId)),
  );
}

/** The request starts synchronously if the conversation is on screen. It never rejects. */
export function reloadMessages(queryClient: QueryClient, conversationId: string): Promise<void> {
  const queryKey = queryKeys.messages(conversationId);
  void queryClient.cancelQueries({ queryKey });
  return queryClient.invalidateQueries({ queryKey });
}

/** Call after messages change. They determine the title, snippet and position in the list. */
export function invalidateConversation(queryClient: QueryClient, conversationId: string): void {
  invalidateQueries(queryClient, [
    queryKeys.allConversationLists,
    queryKeys.conversation(conversationId),
  ]);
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

/** Also deletes the facts that came from the message, and its reply if that is incomplete. */
export function useDeleteMessage(conversationId: string): Mutation<{ id: string }> {
  const { api, queryClient, stores } = useSession();
  return useMutation({
    mutationFn: ({ id }) =>
      api.DELETE('/messages/{id}', { params: { path: { id } } }).catch((error: unknown) => {
        // An unsent message is unknown to the server, unless only the response was lost.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }),
    onSuccess(_, { id }) {
      const stream = stores.replyStreamStore.getState().openStreams[conversationId];
      if (stream?.messageId === id) stream.abortController.abort();
      stores.outboxStore.getState().removeEntry(id);
      const isDeleted = (message: Message): boolean =>
        message.id === id || (message.replyToMessageId === id && message.status !== 'complete');
      updateCachedPages(queryClient, conversationId, (data) =>
        mapPages(data, (messages) => messages.filter((message) => !isDeleted(message))),
      );
      invalidateConversation(queryClient, conversationId);
      invalidateMemory(queryClient);
    },
  });
}

export function useReportMessage(): Mutation<{ id: string; reason: ReportReason }> {
  const { api } = useSession();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      api.POST('/messages/{id}/report', { params: { path: { id } }, body }),
  });
}
