import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ignoreNotFound } from '../domain/errors';
import type {
  Conversation,
  ConversationStatus,
  CreateConversationRequest,
  UpdateConversationRequest,
} from '../generated/api';
import { readData } from '../services/apiClient';
import { removeLocalConversations, updateLocalConversation } from '../stores/localConversations';
import { useSession } from '../stores/sessionContext';
import { EMPTY_MESSAGE_PAGES } from './cachedMessages';
import { invalidateMemory, invalidateQueries } from './invalidation';
import { usePendingVariables, type Mutation } from './mutation';
import {
  CURSOR_PAGINATION,
  flattenPages,
  listCachedItems,
  mapPages,
  type PagedData,
} from './pagination';
import { queryKeys } from './queryKeys';

const UPDATE_MUTATION_KEY = ['updateConversation'];

type ConversationUpdate = { id: string } & UpdateConversationRequest;

/** Ordered by last activity. */
export function useConversations(
  status: ConversationStatus,
): UseInfiniteQueryResult<Conversation[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.conversationList(status),
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET('/conversations', { params: { query: { status, cursor } }, signal })),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

/** Starts from the conversation's row in a cached list, so it works offline. */
export function useConversation(id: string): UseQueryResult<Conversation> {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: queryKeys.conversation(id),
    queryFn: ({ signal }) =>
      readData(api.GET('/conversations/{id}', { params: { path: { id } }, signal })),
    initialData: () =>
      listCachedItems<Conversation>(queryClient, queryKeys.allConversationLists).find(
        (conversation) => conversation.id === id,
      ),
    initialDataUpdatedAt: 0,
  });
}

function updateCachedLists(
  queryClient: QueryClient,
  update: (conversations: Conversation[]) => Conversation[],
): void {
  queryClient.setQueriesData<PagedData<Conversation>>(
    { queryKey: queryKeys.allConversationLists },
    (list) => mapPages(list, update),
  );
  invalidateQueries(queryClient, [queryKeys.allConversationLists]);
}

/** Deleting a conversation also deletes its messages and the facts that came from them. */
function removeDeletedData(queryClient: QueryClient, keys: QueryKey[]): void {
  keys.forEach((queryKey) => queryClient.removeQueries({ queryKey }));
  invalidateMemory(queryClient);
}

/** The conversation appears in the list after its first message. */
export function useCreateConversation(): Mutation<CreateConversationRequest, Conversation> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body) => readData(api.POST('/conversations', { body })),
    onSuccess(conversation) {
      queryClient.setQueryData(queryKeys.conversation(conversation.id), conversation);
      queryClient.setQueryData(queryKeys.messages(conversation.id), EMPTY_MESSAGE_PAGES);
    },
  });
}

/** Renames, archives or unarchives. */
export function useUpdateConversation(): Mutation<ConversationUpdate, Conversation> {
  const { api, queryClient, stores } = useSession();
  return useMutation({
    mutationKey: UPDATE_MUTATION_KEY,
    mutationFn: ({ id, ...body }) =>
      readData(api.PATCH('/conversations/{id}', { params: { path: { id } }, body })),
    onSuccess(updated) {
      queryClient.setQueryData(queryKeys.conversation(updated.id), updated);
      updateLocalConversation(stores, updated);
      updateCachedLists(queryClient, (conversations) =>
        conversations
          .filter(({ id, status }) => id !== updated.id || status === updated.status)
          .map((conversation) => (conversation.id === updated.id ? updated : conversation)),
      );
    },
  });
}

export function usePendingConversationUpdates(): ConversationUpdate[] {
  return usePendingVariables(UPDATE_MUTATION_KEY);
}

/** Also succeeds when the server no longer has the conversation, so its local copy is removed. */
export function useDeleteConversation(): Mutation<{ id: string }> {
  const { api, queryClient, stores } = useSession();
  return useMutation({
    mutationFn: ({ id }) =>
      api.DELETE('/conversations/{id}', { params: { path: { id } } }).catch(ignoreNotFound),
    onSuccess(_, { id }) {
      removeLocalConversations(stores, (conversationId) => conversationId === id);
      updateCachedLists(queryClient, (conversations) =>
        conversations.filter((conversation) => conversation.id !== id),
      );
      removeDeletedData(queryClient, [queryKeys.conversation(id), queryKeys.messages(id)]);
    },
  });
}

export function useDeleteAllConversations(): Mutation {
  const { api, queryClient, stores } = useSession();
  return useMutation({
    mutationFn: () => api.DELETE('/conversations'),
    onSuccess() {
      removeLocalConversations(stores, () => true);
      updateCachedLists(queryClient, () => []);
      removeDeletedData(queryClient, [queryKeys.allConversations, queryKeys.allMessages]);
    },
  });
}
