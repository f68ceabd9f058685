import {
  keepPreviousData,
  useInfiniteQuery,
  useQueries,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CareerProfile, CareerSummary, Region } from '../generated/api';
import { readData } from '../services/apiClient';
import type { Session } from '../stores/session';
import { useSession } from '../stores/sessionContext';
import { getCacheGroup } from './cache/cachePolicy';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { queryKeys, type CareerFilters } from './queryKeys';

const SEARCH_GC_TIME_MS = 60_000;

/** Each set of filters has its own key, so a slow response never replaces a newer one. */
export function useCareers(
  filters: CareerFilters,
  { isEnabled = true } = {},
): UseInfiniteQueryResult<CareerSummary[]> {
  const { api, queryClient } = useSession();
  const queryKey = queryKeys.careerList(filters);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET('/careers', { params: { query: { ...filters, cursor } }, signal })),
    ...CURSOR_PAGINATION,
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: getCacheGroup(queryClient, queryKey) ? Infinity : SEARCH_GC_TIME_MS,
    enabled: isEnabled,
  });
}

export function getCareerOptions(
  { api }: Session,
  id: string,
  region?: Region,
): UseQueryOptions<CareerProfile> {
  return {
    queryKey: queryKeys.career(id, region),
    queryFn: ({ signal }) =>
      readData(api.GET('/careers/{id}', { params: { path: { id }, query: { region } }, signal })),
  };
}

/** Omit `region` for the user's own, which is the variant that saved careers keep offline. */
export function useCareer(careerId: string, region?: Region): UseQueryResult<CareerProfile> {
  return useQuery({
    ...getCareerOptions(useSession(), careerId, region),
    placeholderData: (previous) => (previous?.id === careerId ? previous : undefined),
  });
}

export function useCareerProfiles(careerIds: string[]): UseQueryResult<CareerProfile>[] {
  const session = useSession();
  return useQueries({ queries: careerIds.map((careerId) => getCareerOptions(session, careerId)) });
}
