import {
  hashKey,
  useMutationState,
  type MutationKey,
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
  scope: { id: string };
  onSettled: () => void;
}

/** Makes the mutations of one query reach the server in order, and refetches it after each. */
export function getSerialOptions(queryClient: QueryClient, queryKey: QueryKey): SerialOptions {
  return {
    scope: { id: hashKey(queryKey) },
    onSettled: () => invalidateQueries(queryClient, [queryKey]),
  };
}

/**
 * The variables of the mutations that the server has not answered, oldest first. An optimistic
 * update applies them over the cached data, so the cache holds only what the server has confirmed.
 */
export function usePendingVariables<Variables>(mutationKey: MutationKey): Variables[] {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Variables,
  });
}
