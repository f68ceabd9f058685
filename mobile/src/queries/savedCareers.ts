import {
  useMutation,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CareerSummary, SavedCareer } from '../generated/api';
import { readData } from '../services/apiClient';
import type { Session } from '../stores/session';
import { useSession } from '../stores/sessionContext';
import { MAX_OFFLINE_SAVED_CAREER_COUNT } from './cache/cachePolicy';
import { getCareerOptions } from './careers';
import { getSerialOptions, type Mutation } from './mutation';
import { queryKeys } from './queryKeys';

/** Fetches the missing or invalidated details one at a time, so screens' requests are not delayed. */
async function prefetchCareerProfiles(
  session: Session,
  savedCareers: SavedCareer[],
): Promise<void> {
  for (const { careerId } of savedCareers.slice(0, MAX_OFFLINE_SAVED_CAREER_COUNT)) {
    await session.queryClient.prefetchQuery({
      ...getCareerOptions(session, careerId),
      staleTime: Infinity,
    });
  }
}

export function getSavedCareersOptions(session: Session): UseQueryOptions<SavedCareer[]> {
  return {
    queryKey: queryKeys.savedCareers,
    async queryFn({ signal }) {
      const { items } = await readData(session.api.GET('/saved-careers', { signal }));
      void prefetchCareerProfiles(session, items);
      return items;
    },
  };
}

/** Newest first. */
export function useSavedCareers(): UseQueryResult<SavedCareer[]> {
  return useQuery(getSavedCareersOptions(useSession()));
}

export function useIsCareerSaved(careerId: string): boolean {
  return useSavedCareers().data?.some((savedCareer) => savedCareer.careerId === careerId) ?? false;
}

/** Optimistic. A failure reverts only its own career. */
export function useSetCareerSaved(): Mutation<{ career: CareerSummary; isSaved: boolean }> {
  const { api, queryClient } = useSession();

  function setCachedState(career: CareerSummary, isSaved: boolean): void {
    queryClient.setQueryData<SavedCareer[]>(queryKeys.savedCareers, (savedCareers = []) => {
      const others = savedCareers.filter(({ careerId }) => careerId !== career.id);
      return isSaved
        ? [{ careerId: career.id, career, savedAt: new Date().toISOString() }, ...others]
        : others;
    });
  }

  return useMutation({
    ...getSerialOptions(queryClient, queryKeys.savedCareers),
    mutationFn({ career, isSaved }) {
      const options = { params: { path: { careerId: career.id } } };
      return isSaved
        ? api.PUT('/saved-careers/{careerId}', options)
        : api.DELETE('/saved-careers/{careerId}', options);
    },
    async onMutate({ career, isSaved }) {
      await queryClient.cancelQueries({ queryKey: queryKeys.savedCareers });
      setCachedState(career, isSaved);
    },
    onError: (_, { career, isSaved }) => setCachedState(career, !isSaved),
  });
}
