import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { isUnknownCareerError } from '../domain/careerProfiles';
import { parseComparedIds } from '../domain/comparison';
import type { CareerSummary } from '../generated/api';
import { findCachedCareer } from '../queries/cachedCareers';
import { useCareerProfiles } from '../queries/careers';
import { useSession } from '../stores/sessionContext';

export interface Comparison {
  /** The ids of the `ids` parameter, without those that the server does not know. */
  careerIds: string[];
  setCareerIds: (careerIds: string[]) => void;
  /** The profile of each id, else its cached summary. An id with neither is omitted. */
  careers: CareerSummary[];
  /** Set when one specialist covers every career. */
  sharedSpecialistId: string | undefined;
  /** The profile requests as one query, whose `data` is set once all have data. */
  profilesQuery: Pick<UseQueryResult, 'data' | 'error' | 'isFetching' | 'isPaused'> & {
    refetch: () => Promise<unknown>;
  };
}

export function useComparison(): Comparison {
  const { queryClient } = useSession();
  const requestedIds = parseComparedIds(String(useLocalSearchParams().ids ?? ''));
  const allQueries = useCareerProfiles(requestedIds);
  const careerIds = requestedIds.filter(
    (_, index) => !isUnknownCareerError(allQueries[index]?.error),
  );
  const queries = allQueries.filter(({ error }) => !isUnknownCareerError(error));
  const careers = careerIds.flatMap(
    (id, index) => queries[index]?.data ?? findCachedCareer(queryClient, id) ?? [],
  );
  const specialistIds = [...new Set(queries.map(({ data }) => data?.counselorId))];

  return {
    careerIds,
    setCareerIds: (ids) => router.setParams({ ids: ids.join(',') }),
    careers,
    sharedSpecialistId: specialistIds.length === 1 ? specialistIds[0] : undefined,
    profilesQuery: {
      data: queries.every(({ data }) => data) ? careers : undefined,
      error: queries.find(({ error }) => error)?.error ?? null,
      isFetching: queries.some(({ isFetching }) => isFetching),
      isPaused: queries.some(({ isPaused }) => isPaused),
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    },
  };
}
