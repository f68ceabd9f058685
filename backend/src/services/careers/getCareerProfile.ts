import { requireCareer } from '../../domain/careers/catalog.ts';
import { buildCareerProfile } from '../../domain/careers/profile.ts';
import { describeCareerFit, isEducationMet } from '../../domain/fit/careerFit.ts';
import { buildUserProfile } from '../../domain/matching/userProfile.ts';
import { selectFitScores } from '../../repositories/fitScores.ts';
import { selectFacts } from '../../repositories/memoryFacts.ts';
import type { CareerProfile } from '../../schemas/careers.ts';
import type { FactCategory } from '../../schemas/memory.ts';
import type { Dependencies } from '../dependencies.ts';

/** The categories that decide the region and `isEducationMet`. */
const BACKGROUND_CATEGORIES: FactCategory[] = ['demographics', 'experience', 'skills'];

export async function getCareerProfile(
  { pool, getCatalog }: Dependencies,
  userId: string,
  careerId: string,
  requestedRegion?: string,
): Promise<CareerProfile> {
  const catalog = getCatalog();
  const { matchingIndex } = catalog;
  const career = requireCareer(catalog, careerId);
  const [facts, [storedScore]] = await Promise.all([
    selectFacts(pool, userId),
    selectFitScores(pool, userId, careerId),
  ]);
  // Matching facts to careers is the slow part of this request, and only a fit needs them all.
  const profile = buildUserProfile(
    matchingIndex,
    storedScore ? facts : facts.filter(({ category }) => BACKGROUND_CATEGORIES.includes(category)),
  );
  return {
    ...buildCareerProfile(catalog, career, requestedRegion ?? profile.region),
    fit: storedScore ? describeCareerFit(matchingIndex, profile, career, storedScore) : null,
    isEducationMet: isEducationMet(matchingIndex, profile, career),
  };
}
