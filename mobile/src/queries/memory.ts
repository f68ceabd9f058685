import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ignoreNotFound } from '../domain/errors';
import { buildTypedFactRequest } from '../domain/factAttributes';
import type {
  Account,
  CreateFactRequest,
  InterestScores,
  MemoryFact,
  OnboardingRequest,
  UndoFactsRequest,
  UpdateFactRequest,
} from '../generated/api';
import { readData } from '../services/apiClient';
import type { Session } from '../stores/session';
import { useSession } from '../stores/sessionContext';
import { invalidateMemory } from './invalidation';
import type { Mutation } from './mutation';
import { queryKeys } from './queryKeys';

export function getMemoryOptions({ api }: Session): UseQueryOptions<MemoryFact[]> {
  return {
    queryKey: queryKeys.memory,
    queryFn: async ({ signal }) => (await readData(api.GET('/memory', { signal }))).items,
  };
}

/** Every fact, oldest first. */
export function useMemoryFacts(): UseQueryResult<MemoryFact[]> {
  return useQuery(getMemoryOptions(useSession()));
}

/** Shows a confirmed change at once, then refetches everything that depends on facts. */
function updateCachedFacts(
  queryClient: QueryClient,
  update: (facts: MemoryFact[]) => MemoryFact[],
): void {
  queryClient.setQueryData<MemoryFact[]>(queryKeys.memory, (facts) => facts && update(facts));
  invalidateMemory(queryClient);
}

export function removeCachedFacts(
  queryClient: QueryClient,
  isDeleted: (fact: MemoryFact) => boolean,
): void {
  updateCachedFacts(queryClient, (facts) => facts.filter((fact) => !isDeleted(fact)));
}

function upsertFact(facts: MemoryFact[], savedFact: MemoryFact): MemoryFact[] {
  const replacedFact = facts.find(
    ({ id, attribute }) => id === savedFact.id || (attribute && attribute === savedFact.attribute),
  );
  return replacedFact
    ? facts.map((fact) => (fact === replacedFact ? savedFact : fact))
    : [...facts, savedFact];
}

export function useCreateFact(): Mutation<CreateFactRequest, MemoryFact> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body) => readData(api.POST('/memory', { body })),
    onSuccess: (fact) => updateCachedFacts(queryClient, (facts) => upsertFact(facts, fact)),
  });
}

/** Also ends the attempt in the quiz store, even when the quiz screen has closed meanwhile. */
export function useSaveQuizScores(): Mutation<InterestScores, MemoryFact> {
  const { quizStore } = useSession().stores;
  const createFact = useCreateFact();
  return useMutation({
    mutationFn: (value) => createFact.mutateAsync(buildTypedFactRequest('interestScores', value)),
    onSuccess: () => quizStore.getState().resetAttempt(),
  });
}

export function useUpdateFact(): Mutation<{ id: string } & UpdateFactRequest, MemoryFact> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      readData(api.PATCH('/memory/{id}', { params: { path: { id } }, body })),
    onSuccess: (fact) => updateCachedFacts(queryClient, (facts) => upsertFact(facts, fact)),
  });
}

export function useDeleteFact(): Mutation<{ id: string }> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: ({ id }) =>
      api.DELETE('/memory/{id}', { params: { path: { id } } }).catch(ignoreNotFound),
    onSuccess: (_, { id }) => removeCachedFacts(queryClient, (fact) => fact.id === id),
  });
}

/** Also discards unsaved quiz answers, which would otherwise become a fact later. */
export function useClearMemory(): Mutation {
  const { api, queryClient, stores } = useSession();
  return useMutation({
    mutationFn: () => api.DELETE('/memory'),
    onSuccess() {
      updateCachedFacts(queryClient, () => []);
      stores.quizStore.getState().resetAttempt();
    },
  });
}

/** Deletes new facts and restores the facts that they replaced. */
export function useUndoFacts(): Mutation<UndoFactsRequest> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body) => api.POST('/memory/undo', { body }),
    onSuccess: (_, { factIds }) => removeCachedFacts(queryClient, ({ id }) => factIds.includes(id)),
  });
}

/** An empty request skips onboarding. On success the route guards leave /onboarding. */
export function useCompleteOnboarding(): Mutation<OnboardingRequest, Account> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body) => readData(api.POST('/onboarding', { body })),
    onSuccess(account) {
      queryClient.setQueryData(queryKeys.account, account);
      invalidateMemory(queryClient);
    },
  });
}
