import type { Recommendation } from '../generated/api';
import { useRecommendations } from '../queries/recommendations';
import { useRejectCareer } from './useRejectCareer';

interface VisibleRecommendations {
  /** Omits a rejected career at once, before the server has ranked again. */
  recommendations: Recommendation[];
  recommendationsQuery: ReturnType<typeof useRecommendations>;
  rejectCareer: ReturnType<typeof useRejectCareer>['rejectCareer'];
}

export function useVisibleRecommendations(): VisibleRecommendations {
  const recommendationsQuery = useRecommendations();
  const { rejectCareer, rejectedCareerIds } = useRejectCareer();
  const recommendations = (recommendationsQuery.data?.items ?? []).filter(
    ({ career }) => !rejectedCareerIds.has(career.id),
  );
  return { recommendations, recommendationsQuery, rejectCareer };
}
