import {
  useMutation,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { CareerSummary, SavedCareer } from '../generated/api';
import { readData } from '../services/apiClient';
import type { Session } from '../stores/session';
import { useSession } from '../stores/sessionContext';
import { MAX_OFFLINE_SAVED_CAREER_COUNT } from './cache/cachePolicy';
import { getCareerOptions } from './careers';
import { getSerialOptions, usePendingVariables, type Mutation } from './mutation';
import { queryKeys } from './queryKeys';

const SET_SAVED_MUTATION_KEY = ['setCareerSaved'];

interface SavedChange {
  career: CareerSummary;
  isSaved: boolean;
}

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

function applySavedChange(
  savedCareers: SavedCareer[],
  { career, isSaved }: SavedChange,
): SavedCareer[] {
  const otherCareers = savedCareers.filter(({ careerId }) => careerId !== career.id);
  return isSaved
    ? [{ careerId: career.id, career, savedAt: new Date().toISOString() }, ...otherCareers]
    : otherCareers;
}

/** Newest first, with pending changes applied. */
export function useSavedCareers(): UseQueryResult<SavedCareer[]> {
  const changes = usePendingVariables<SavedChange>(SET_SAVED_MUTATION_KEY);
  return useQuery({
    ...getSavedCareersOptions(useSession()),
    select: useCallback(
      (savedCareers: SavedCareer[]) => changes.reduce(applySavedChange, savedCareers),
      [changes],
    ),
  });
}

export function useIsCareerSaved(careerId: string): boolean {
  return useSavedCareers().data?.some((savedCareer) => savedCareer.careerId === careerId) ?? false;
}

export function useSetCareerSaved(): Mutation<SavedChange> {
  const { api, queryClient } = useSession();
  return useMutation({
    ...getSerialOptions(queryClient, queryKeys.savedCareers),
    mutationKey: SET_SAVED_MUTATION_KEY,
    mutationFn({ career, isSaved }) {
      const options = { params: { path: { careerId: career.id } } };
      return isSaved
        ? api.PUT('/saved-careers/{careerId}', options)
        : api.DELETE('/saved-careers/{careerId}', options);
    },
    onSuccess: (_, change) =>
      queryClient.setQueryData<SavedCareer[]>(queryKeys.savedCareers, (savedCareers = []) =>
        applySavedChange(savedCareers, change),
      ),
  });
}
