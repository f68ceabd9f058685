import type { CareerRecord } from '../../schemas/catalog.ts';
import { getAnnualMedian } from '../careers/salary.ts';
import { toWholePercent } from './scores.ts';
import type { UserProfile } from './userProfile.ts';

const MIN_LARGE_CUT = 0.15;

/**
 * The share of the current career's median that a move gives up, from 0 to 1. It is 0 once the user
 * states `minSalary`, which replaces that median as the measure of enough.
 */
export function getSalaryCut(
  { currentCareer, minSalary, region }: UserProfile,
  career: CareerRecord,
): number {
  const currentMedian = currentCareer && getAnnualMedian(currentCareer, region);
  if (currentMedian === null || minSalary !== null) return 0;
  return Math.max(0, 1 - (getAnnualMedian(career, region) ?? 0) / currentMedian);
}

/** Null for a small cut, and for an hourly-only career, which has no yearly median to compare. */
export function describeSalaryCut(profile: UserProfile, career: CareerRecord): string | null {
  const cut = getSalaryCut(profile, career);
  return cut >= MIN_LARGE_CUT && getAnnualMedian(career, profile.region) !== null
    ? `Its median pay is ${toWholePercent(cut)}% lower than in your current line of work.`
    : null;
}
