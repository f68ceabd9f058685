import type { QueryClient } from '@tanstack/react-query';
import { listLinkedCareers, removeDuplicateCareers } from '../domain/careerProfiles';
import type {
  Account,
  CareerProfile,
  CareerSummary,
  Message,
  RecommendationList,
  SavedCareer,
} from '../generated/api';
import { listCachedItems } from './pagination';
import { queryKeys } from './queryKeys';

function listSuggestedCareers(queryClient: QueryClient): CareerSummary[] {
  return listCachedItems<Message>(queryClient, queryKeys.allMessages)
    .flatMap(({ suggestions }) => suggestions ?? [])
    .flatMap(({ career }) => career ?? []);
}

/** Every career that any cached query holds, once each. */
export function listCachedCareers(queryClient: QueryClient): CareerSummary[] {
  const currentCareer = queryClient.getQueryData<Account>(queryKeys.account)?.currentCareer;
  const savedCareers = queryClient.getQueryData<SavedCareer[]>(queryKeys.savedCareers) ?? [];
  const recommendations = queryClient.getQueryData<RecommendationList>(queryKeys.recommendations);
  const profiles = queryClient
    .getQueriesData<CareerProfile>({ queryKey: queryKeys.allCareers })
    .flatMap(([[, , region], profile]) => (profile && region === null ? [profile] : []));
  // The last occurrence of an id is kept, so the sources that refetch most often come last.
  return removeDuplicateCareers([
    ...listSuggestedCareers(queryClient),
    ...profiles.flatMap(listLinkedCareers),
    ...profiles,
    ...listCachedItems<CareerSummary>(queryClient, queryKeys.allCareerLists),
    ...[...(recommendations?.items ?? []), ...savedCareers].map(({ career }) => career),
    ...(currentCareer ? [currentCareer] : []),
  ]);
}

/** The summary that a list or card already loaded, to show until the profile arrives. */
export function findCachedCareer(
  queryClient: QueryClient,
  careerId: string,
): CareerSummary | undefined {
  return listCachedCareers(queryClient).find(({ id }) => id === careerId);
}
