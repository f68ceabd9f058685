import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RecommendationList } from '../generated/api';
import { readData } from '../services/apiClient';
import { useSession } from '../stores/sessionContext';
import { queryKeys } from './queryKeys';

export function useRecommendations(): UseQueryResult<Omit<RecommendationList, 'nextCursor'>> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.recommendations,
    queryFn: ({ signal }) => readData(api.GET('/recommendations', { signal })),
  });
}
