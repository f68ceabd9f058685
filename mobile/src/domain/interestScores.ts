import type { InterestScores, MemoryFact } from '../generated/api';
import { limits } from '../generated/limits';

export type InterestType = keyof InterestScores;

/** Ratings run from 0 ("No way") to this value ("Love it"). */
const MAX_RATING = 4;
export const MAX_INTEREST_SCORE = limits.InterestScores.realistic.maximum;
const TOP_TYPE_COUNT = 2;

/** In the order of Holland's hexagon, where adjacent types are the most alike. */
export const INTEREST_TYPES: InterestType[] = [
  'realistic',
  'investigative',
  'artistic',
  'social',
  'enterprising',
  'conventional',
];

export const INTEREST_TYPE_LABELS: Record<InterestType, string> = {
  realistic: 'Hands-on',
  investigative: 'Analytical',
  artistic: 'Creative',
  social: 'Helping',
  enterprising: 'Leading',
  conventional: 'Organizing',
};

/** `ratings[index]` rates `activities[index]`. A score is its type's mean rating, scaled to 0–100. */
export function computeInterestScores(
  activities: { type: InterestType }[],
  ratings: number[],
): InterestScores {
  function computeScore(type: InterestType): number {
    const typeRatings = ratings.filter((_, index) => activities[index]?.type === type);
    const total = typeRatings.reduce((sum, rating) => sum + rating, 0);
    return Math.round((MAX_INTEREST_SCORE * total) / (MAX_RATING * typeRatings.length));
  }
  return {
    realistic: computeScore('realistic'),
    investigative: computeScore('investigative'),
    artistic: computeScore('artistic'),
    social: computeScore('social'),
    enterprising: computeScore('enterprising'),
    conventional: computeScore('conventional'),
  };
}

/** The two highest types, except those that tie with the lowest. */
export function listTopTypes(scores: InterestScores): InterestType[] {
  const minScore = Math.min(...Object.values(scores));
  return INTEREST_TYPES.filter((type) => scores[type] > minScore)
    .sort((first, second) => scores[second] - scores[first])
    .slice(0, TOP_TYPE_COUNT);
}

/** "Creative and Helping". */
export function formatTopTypes(scores: InterestScores): string {
  const labels = listTopTypes(scores).map((type) => INTEREST_TYPE_LABELS[type]);
  return labels.join(' and ') || 'No clear favorite';
}

/** "Hands-on 60, Analytical 45, …". */
export function formatInterestScores(scores: InterestScores): string {
  return INTEREST_TYPES.map((type) => `${INTEREST_TYPE_LABELS[type]} ${scores[type]}`).join(', ');
}

export function getInterestScores(fact: MemoryFact | undefined): InterestScores | undefined {
  return fact?.value && typeof fact.value === 'object' ? fact.value : undefined;
}
