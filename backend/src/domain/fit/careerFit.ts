import type { CareerFit } from '../../schemas/careers.ts';
import type { CareerRecord } from '../../schemas/catalog.ts';
import { compareEducationLevels } from '../careers/education.ts';
import { assessFit } from '../matching/assessFit.ts';
import { requireEntry, type MatchingIndex } from '../matching/matchingIndex.ts';
import { estimateTraining } from '../matching/training.ts';
import type { UserProfile } from '../matching/userProfile.ts';
import { describeFitScore, findCurrentFitScore, type StoredFitScore } from './fitScore.ts';

export function describeCareerFit(
  index: MatchingIndex,
  profile: UserProfile,
  career: CareerRecord,
  storedScore: StoredFitScore,
): CareerFit {
  const { factors } = assessFit(index, profile, career);
  return {
    ...describeFitScore(storedScore),
    isOutdated: !findCurrentFitScore([storedScore], career.id, factors),
  };
}

/**
 * Null when the user's education is unknown. The level alone is not enough, because a degree in
 * another field does not count toward a licensed career's own program.
 */
export function isEducationMet(
  index: MatchingIndex,
  profile: UserProfile,
  career: CareerRecord,
): boolean | null {
  if (!profile.educationLevel) return null;
  return (
    compareEducationLevels(profile.educationLevel, career.figures.educationLevel) >= 0 &&
    estimateTraining(index, profile, requireEntry(index, career)).studyMonths === 0
  );
}
