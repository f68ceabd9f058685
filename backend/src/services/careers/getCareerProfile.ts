import { requireCareer } from '../../domain/careers/catalog.ts';
import { compareEducationLevels } from '../../domain/careers/education.ts';
import { buildCareerProfile } from '../../domain/careers/profile.ts';
import { describeFitScore, findCurrentFitScore } from '../../domain/fit/fitScore.ts';
import { assessFit } from '../../domain/matching/assessFit.ts';
import { buildUserProfile } from '../../domain/matching/userProfile.ts';
import { getTypedValues } from '../../domain/memory/typedFacts.ts';
import { selectFitScores } from '../../repositories/fitScores.ts';
import { selectFacts, selectTypedFacts } from '../../repositories/memoryFacts.ts';
import type { CareerFit, CareerProfile } from '../../schemas/careers.ts';
import type { CareerRecord } from '../../schemas/catalog.ts';
import type { Dependencies } from '../dependencies.ts';

async function loadCareerFit(
  { pool, getCatalog }: Dependencies,
  userId: string,
  career: CareerRecord,
): Promise<CareerFit | null> {
  const { matchingIndex } = getCatalog();
  const [storedScore] = await selectFitScores(pool, userId, career.id);
  if (!storedScore) return null;
  const profile = buildUserProfile(matchingIndex, await selectFacts(pool, userId));
  const { factors } = assessFit(matchingIndex, profile, career);
  return {
    ...describeFitScore(storedScore),
    isOutdated: !findCurrentFitScore([storedScore], career.id, factors),
  };
}

export async function getCareerProfile(
  dependencies: Dependencies,
  userId: string,
  careerId: string,
  requestedRegion?: string,
): Promise<CareerProfile> {
  const catalog = dependencies.getCatalog();
  const career = requireCareer(catalog, careerId);
  const [typedFacts, fit] = await Promise.all([
    selectTypedFacts(dependencies.pool, userId),
    loadCareerFit(dependencies, userId, career),
  ]);
  const { region, educationLevel } = getTypedValues(typedFacts);
  return {
    ...buildCareerProfile(catalog, career, requestedRegion ?? region),
    fit,
    isEducationMet:
      educationLevel && compareEducationLevels(educationLevel, career.figures.educationLevel) >= 0,
  };
}
