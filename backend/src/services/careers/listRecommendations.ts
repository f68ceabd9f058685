import { buildCareerSummary } from '../../domain/careers/summary.ts';
import { recommendCareers } from '../../domain/matching/recommendCareers.ts';
import { buildUserProfile } from '../../domain/matching/userProfile.ts';
import { selectFacts } from '../../repositories/memoryFacts.ts';
import type { RecommendationList } from '../../schemas/careers.ts';
import type { Dependencies } from '../dependencies.ts';

export async function listRecommendations(
  { pool, getCatalog }: Dependencies,
  userId: string,
  limit: number,
): Promise<RecommendationList> {
  const { matchingIndex } = getCatalog();
  const profile = buildUserProfile(matchingIndex, await selectFacts(pool, userId));
  const { recommendations, isPersonalized, blockingLimits } = recommendCareers(
    matchingIndex,
    profile,
    { limit },
  );
  return {
    items: recommendations.map(({ career, assessment }) => ({
      career: buildCareerSummary(career, profile.region),
      reasons: assessment.reasons,
    })),
    nextCursor: null,
    isPersonalized,
    blockingLimits,
  };
}
