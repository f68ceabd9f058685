import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { SavedCareer } from '../../generated/api';
import { queryKeys } from '../queryKeys';

export const MAX_OFFLINE_SAVED_CAREER_COUNT = 100;

/**
 * Each group evicts only its own least recently updated entries. Lengths count UTF-16 code units;
 * Android limits all of AsyncStorage to 6 MB.
 */
export const GROUP_LIMITS = {
  messages: { maxEntryCount: 50, maxTotalLength: 1_500_000 },
  careers: { maxEntryCount: 50, maxTotalLength: 500_000 },
};

/** `pinned` entries are never evicted. Their number is fixed by the policy below. */
type CacheGroup = 'pinned' | keyof typeof GROUP_LIMITS;

function isSavedCareerKey(queryClient: QueryClient, [, careerId, region]: QueryKey): boolean {
  const savedCareers = queryClient.getQueryData<SavedCareer[]>(queryKeys.savedCareers) ?? [];
  return (
    region === null &&
    savedCareers
      .slice(0, MAX_OFFLINE_SAVED_CAREER_COUNT)
      .some((savedCareer) => savedCareer.careerId === careerId)
  );
}

/** Returns null for a query that is not stored on the device. */
export function getCacheGroup(queryClient: QueryClient, queryKey: QueryKey): CacheGroup | null {
  switch (queryKey[0]) {
    case 'account':
    case 'memory':
    case 'counselors':
    case 'plans':
    case 'savedCareers':
    case 'recommendations':
    case 'conversationList':
      return 'pinned';
    case 'messages':
      return 'messages';
    case 'career':
      return isSavedCareerKey(queryClient, queryKey) ? 'pinned' : 'careers';
    case 'careerList':
      return hashKey(queryKey) === hashKey(queryKeys.careerList({})) ? 'pinned' : null;
    default:
      return null;
  }
}
