import type { FitFactor } from '../../schemas/fit.ts';
import { scoreEducation } from './factors/education.ts';
import { scoreExperience } from './factors/experience.ts';
import { scoreInterests } from './factors/interests.ts';
import { scorePersonality } from './factors/personality.ts';
import type { CareerEntry } from './matchingIndex.ts';
import { NEUTRAL_SCORE } from './scores.ts';
import type { Training } from './training.ts';
import type { UserProfile } from './userProfile.ts';

/** Each from 0 to 1, or null when no fact bears on the factor. */
type FactorScores = Record<FitFactor['name'], number | null>;

const INTERESTS_WEIGHT = 6;
const EXPERIENCE_WEIGHT = 3;
const PERSONALITY_WEIGHT = 1.5;
/** The weight of `NEUTRAL_SCORE`, which keeps a fit from little evidence away from the extremes. */
const PRIOR_WEIGHT = 0.5;
/** Being qualified says little about suiting a career, so education only adjusts the fit. */
const EDUCATION_ADJUSTMENT = 0.1;

export function scoreFactors(
  profile: UserProfile,
  entry: CareerEntry,
  training: Training,
): FactorScores {
  return {
    interests: scoreInterests(profile, entry),
    personality: scorePersonality(profile, entry),
    experience: scoreExperience(profile, entry),
    education: scoreEducation(profile, entry, training),
  };
}

/**
 * The weighted root mean square of the known factors. It lies above the plain mean because a match
 * says more than a missing one: a nurse who has only mentioned music still fits nursing.
 */
export function combineFactors({
  interests,
  personality,
  experience,
  education,
}: FactorScores): number {
  const weightedSquares =
    PRIOR_WEIGHT * NEUTRAL_SCORE ** 2 +
    INTERESTS_WEIGHT * (interests ?? 0) ** 2 +
    EXPERIENCE_WEIGHT * (experience ?? 0) ** 2 +
    PERSONALITY_WEIGHT * (personality ?? 0) ** 2;
  const totalWeight =
    PRIOR_WEIGHT +
    (interests === null ? 0 : INTERESTS_WEIGHT) +
    (experience === null ? 0 : EXPERIENCE_WEIGHT) +
    (personality === null ? 0 : PERSONALITY_WEIGHT);
  const educationDeviation = (education ?? NEUTRAL_SCORE) - NEUTRAL_SCORE;
  return Math.sqrt(weightedSquares / totalWeight) + EDUCATION_ADJUSTMENT * educationDeviation;
}
