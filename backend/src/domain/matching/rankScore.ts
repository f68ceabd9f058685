import { getAnnualMedian } from '../careers/salary.ts';
import { combineFactors, scoreFactors } from './factorScores.ts';
import type { CareerEntry } from './matchingIndex.ts';
import { lacksRequiredExperience } from './requiredExperience.ts';
import { scaleBetween } from './scores.ts';
import { EDUCATION_MONTHS, getTotalMonths, type Training } from './training.ts';
import type { UserProfile } from './userProfile.ts';

const MARKET_WEIGHT = 0.25;
const BUNDLED_BONUS = 0.02;
const OVERQUALIFICATION_PENALTY = 0.2;
const SALARY_CUT_PENALTY = 0.25;
const LONG_TRAINING_PENALTY = 0.1;
const MISSING_EXPERIENCE_PENALTY = 0.1;

/** The values at which each penalty applies in full. */
const MAX_SURPLUS_EDUCATION_MONTHS = 48;
const MIN_SALARY_RATIO = 0.5;
const MAX_TRAINING_MONTHS = 120;

function getOverqualification(profile: UserProfile, { career }: CareerEntry): number {
  const surplusMonths =
    EDUCATION_MONTHS[profile.assumedEducationLevel] -
    EDUCATION_MONTHS[career.figures.educationLevel];
  return scaleBetween(surplusMonths, 0, MAX_SURPLUS_EDUCATION_MONTHS);
}

/** A stated `minSalary` replaces the current job's median as the measure of enough. */
function getSalaryCut(
  { currentCareer, minSalary, region }: UserProfile,
  { career }: CareerEntry,
): number {
  const currentMedian = currentCareer && getAnnualMedian(currentCareer, region);
  if (currentMedian === null || minSalary !== null) return 0;
  return scaleBetween((getAnnualMedian(career, region) ?? 0) / currentMedian, 1, MIN_SALARY_RATIO);
}

/** The fit, adjusted for what makes a career a practical suggestion. Only its order has meaning. */
export function computeRankScore(
  profile: UserProfile,
  entry: CareerEntry,
  training: Training,
): number {
  return (
    combineFactors(scoreFactors(profile, entry, training)) +
    MARKET_WEIGHT * entry.marketScore +
    (entry.career.isBundled ? BUNDLED_BONUS : 0) -
    OVERQUALIFICATION_PENALTY * getOverqualification(profile, entry) -
    SALARY_CUT_PENALTY * getSalaryCut(profile, entry) -
    LONG_TRAINING_PENALTY * scaleBetween(getTotalMonths(training), 0, MAX_TRAINING_MONTHS) -
    (lacksRequiredExperience(profile, entry) ? MISSING_EXPERIENCE_PENALTY : 0)
  );
}
