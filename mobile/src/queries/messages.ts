import { useInfiniteQuery, useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { ignoreNotFound } from '../domain/errors';
import type { Message, ReportReason } from '../generated/api';
import { readData } from '../services/apiClient';
import { removeLocalMessage } from '../stores/localConversations';
import { useSession } from '../stores/sessionContext';
import { findCachedMessage, removeCachedMessage } from './cachedMessages';
import { invalidateQueries } from './invalidation';
import { removeCachedFacts } from './memory';
import type { Mutation } from './mutation';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { queryKeys } from './queryKeys';

const PAGE_SIZE = 50;
const POLL_INTERVAL_MS = 2_000;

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

/**
 * Also deletes the facts that came from the message. Omit `conversationId` for the source message
 * of a fact, which does not name its conversation.
 */
export function useDeleteMessage(conversationId?: string): Mutation<{ id: string }> {
  const { api, queryClient, stores } = useSession();
  return useMutation({
    // An unsent message is unknown to the server, unless only the response was lost.
    mutationFn: ({ id }) =>
      api.DELETE('/messages/{id}', { params: { path: { id } } }).catch(ignoreNotFound),
    onSuccess(_, { id }) {
      const parentId = conversationId ?? findCachedMessage(queryClient, id)?.conversationId;
      removeLocalMessage(stores, id);
      if (parentId) removeCachedMessage(queryClient, parentId, id);
      removeCachedFacts(queryClient, ({ sourceMessageId }) => sourceMessageId === id);
      invalidateQueries(queryClient, [queryKeys.allConversations, queryKeys.allConversationLists]);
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
