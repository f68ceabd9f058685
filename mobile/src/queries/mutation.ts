import {
  hashKey,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { invalidateQueries } from './invalidation';

export type Mutation<Variables = void, Result = unknown> = UseMutationResult<
  Result,
  Error,
  Variables
>;

interface SerialOptions {
  mutationKey: QueryKey;
  scope: { id: string };
  onSettled: () => void;
}

/**
 * Options for the mutations of a query with optimistic updates. They reach the server in order, and
 * the query refetches only after the last one, so a response cannot undo a pending update.
 */
export function getSerialOptions(queryClient: QueryClient, queryKey: QueryKey): SerialOptions {
  return {
    mutationKey: queryKey,
    scope: { id: hashKey(queryKey) },
    onSettled() {
      const isLastMutation = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastMutation) invalidateQueries(queryClient, [queryKey]);
    },
  };
}
