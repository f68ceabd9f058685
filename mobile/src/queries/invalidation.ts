import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';

/** Refetches in the background, so a mutation does not wait for it. */
export function invalidateQueries(queryClient: QueryClient, keys: QueryKey[]): void {
  for (const queryKey of keys) {
    // invalidateQueries alone reuses a query's first request, which may predate the change.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

/** Call after facts change. They determine the region of salaries, the current role, ranks and fit. */
export function invalidateMemory(queryClient: QueryClient): void {
  invalidateQueries(queryClient, [
    queryKeys.memory,
    queryKeys.account,
    queryKeys.recommendations,
    queryKeys.savedCareers,
    queryKeys.allCareerLists,
    queryKeys.allCareers,
  ]);
}

/** Call after messages change. They determine the title, snippet and position in the list. */
export function invalidateConversation(queryClient: QueryClient, conversationId: string): void {
  invalidateQueries(queryClient, [
    queryKeys.allConversationLists,
    queryKeys.conversation(conversationId),
  ]);
}

/** Call after a reply ends. It also changes the remaining message count and the stored fit. */
export function invalidateAfterReply(queryClient: QueryClient, conversationId: string): void {
  invalidateConversation(queryClient, conversationId);
  invalidateQueries(queryClient, [queryKeys.account, queryKeys.allCareers]);
}
