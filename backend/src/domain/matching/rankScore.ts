import { isNextRole } from './carryOver.ts';
import { scoreReadiness } from './factors/education.ts';
import { combineFactors, scoreFactors } from './factorScores.ts';
import { scoreGrowth } from './market.ts';
import type { CareerEntry } from './matchingIndex.ts';
import { lacksRequiredExperience } from './requiredExperience.ts';
import { getSalaryCut } from './salaryCut.ts';
import { NEUTRAL_SCORE, scaleBetween } from './scores.ts';
import { EDUCATION_MONTHS, type Training } from './training.ts';
import type { UserProfile } from './userProfile.ts';

/**
 * The less the facts single out careers, the more the job market and variety decide. Six quiz
 * scores cannot tell apart the dozens of careers that share a profile.
 */
export const RANKING_WEIGHTS: Record<
  UserProfile['basis'],
  { market: number; growth: number; variety: number }
> = {
  statements: { market: 0.3, growth: 0, variety: 0.6 },
  quiz: { market: 0.5, growth: 0, variety: 1 },
  none: { market: 0.45, growth: 0.12, variety: 2.5 },
};

const NAMED_CAREER_BONUS = 0.5;
/** Fills a list with relatives of the matching careers once those run out. */
const NEARBY_INTEREST_BONUS = 0.2;
/** Bundled careers are the better known ones and have the fuller profiles. */
const BUNDLED_BONUS = 0.025;
const STEP_DOWN_PENALTY = 0.19;
/** For a role that leads to a job the user has had, as practical nurse does to registered nurse. */
const PREVIOUS_ROLE_PENALTY = 0.15;
const MISSING_EXPERIENCE_PENALTY = 0.03;
const GRADUATE_SCHOOL_PENALTY = 0.06;
const TRAINING_PENALTY = 0.02;
/** Going back to school costs more for somebody who has a job to give up. */
const RETRAINING_PENALTY = 0.1;

/** At this fit the market counts for nothing: good prospects do not make a career relevant. */
const UNRELATED_FIT = 0.15;
/** The salary cut at which `STEP_DOWN_PENALTY` counts in full. */
const FULL_PENALTY_SALARY_CUT = 0.4;

/** A graduate degree is no more a surplus than a bachelor's, since both lead to the same jobs. */
function getOverqualification(profile: UserProfile, { career }: CareerEntry): number {
  const heldMonths = Math.min(
    EDUCATION_MONTHS[profile.assumedEducationLevel],
    EDUCATION_MONTHS.bachelor,
  );
  return scaleBetween(
    heldMonths - EDUCATION_MONTHS[career.figures.educationLevel],
    0,
    EDUCATION_MONTHS.bachelor,
  );
}

function isPreviousRole({ jobs }: UserProfile, entry: CareerEntry): boolean {
  return jobs.some((job) => isNextRole(entry, job.entry) && !isNextRole(job.entry, entry));
}

function needsGraduateSchool({ career }: CareerEntry, { studyMonths }: Training): boolean {
  return (
    studyMonths > 0 && EDUCATION_MONTHS[career.figures.educationLevel] > EDUCATION_MONTHS.bachelor
  );
}

function getNearbyInterest(
  { interestMatch: { strengths } }: UserProfile,
  entry: CareerEntry,
): number {
  return entry.relatedIndexes.reduce(
    (maxStrength, careerIndex) => Math.max(maxStrength, strengths[careerIndex] ?? 0),
    strengths[entry.careerIndex] ?? 0,
  );
}

/** The fit, adjusted for what makes a career a practical suggestion. Only its order has meaning. */
export function computeRankScore(
  profile: UserProfile,
  entry: CareerEntry,
  training: Training,
): number {
  const weights = RANKING_WEIGHTS[profile.basis];
  const trainingPenalty = profile.currentCareer ? RETRAINING_PENALTY : TRAINING_PENALTY;
  const fit = combineFactors(scoreFactors(profile, entry, training));
  const salaryCut = scaleBetween(getSalaryCut(profile, entry.career), 0, FULL_PENALTY_SALARY_CUT);
  return (
    fit +
    weights.market * entry.marketScore * scaleBetween(fit, UNRELATED_FIT, NEUTRAL_SCORE) +
    weights.growth * scoreGrowth(entry.career) +
    NEARBY_INTEREST_BONUS * getNearbyInterest(profile, entry) +
    (profile.namedEntries.includes(entry) ? NAMED_CAREER_BONUS : 0) +
    (entry.career.isBundled ? BUNDLED_BONUS : 0) -
    STEP_DOWN_PENALTY * Math.max(getOverqualification(profile, entry), salaryCut) -
    trainingPenalty * (1 - scoreReadiness(profile, entry, training)) -
    (isPreviousRole(profile, entry) ? PREVIOUS_ROLE_PENALTY : 0) -
    (needsGraduateSchool(entry, training) ? GRADUATE_SCHOOL_PENALTY : 0) -
    (lacksRequiredExperience(profile, entry) ? MISSING_EXPERIENCE_PENALTY : 0)
  );
}
