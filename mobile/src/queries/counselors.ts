import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Counselor } from '../generated/api';
import { readData } from '../services/apiClient';
import type { Session } from '../stores/session';
import { useSession } from '../stores/sessionContext';
import { queryKeys } from './queryKeys';

export function getCounselorsOptions({ api }: Session): UseQueryOptions<Counselor[]> {
  return {
    queryKey: queryKeys.counselors,
    queryFn: async ({ signal }) => (await readData(api.GET('/counselors', { signal }))).items,
  };
}

/** Every counselor, inactive ones included. The General counselor is first. */
export function useCounselors(): UseQueryResult<Counselor[]> {
  return useQuery(getCounselorsOptions(useSession()));
}

/** Selects from the list, so it works offline. `data` is null for an unknown id. */
export function useCounselor(counselorId: string | undefined): UseQueryResult<Counselor | null> {
  return useQuery({
    ...getCounselorsOptions(useSession()),
    select: (counselors) => counselors.find(({ id }) => id === counselorId) ?? null,
  });
}
