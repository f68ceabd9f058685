import { interestScoresSchema, type InterestScores } from '../../schemas/careerEnums.ts';
import type { Rating } from './readRatings.ts';

const MIN_INTEREST = 1;
const MAX_INTEREST = 7;
const HIGH_INTEREST = 4;
const MODERATE_INTEREST = 2.5;
const MIN_WORK_STYLE_IMPACT = 0;
const MIN_SKILL_IMPORTANCE = 2.5;
const MIN_KNOWLEDGE_IMPORTANCE = 3;

const LEADING_INTEREST_AREA_COUNT = 3;
const MAX_INTEREST_AREA_COUNT = 5;
const MAX_WORK_STYLE_COUNT = 5;
const MAX_SKILL_COUNT = 5;
const MAX_KNOWLEDGE_AREA_COUNT = 4;

/**
 * The share of an element's mean that is subtracted to rank it. At 0, nearly every career
 * leads with Dependability and Active Listening; at 1, a rare minor element outranks a central one.
 */
const MEAN_VALUE_WEIGHT = 0.75;

function selectDistinctiveNames(ratings: Rating[], maxCount: number): string[] {
  const getScore = (rating: Rating): number => rating.value - MEAN_VALUE_WEIGHT * rating.meanValue;
  return ratings
    .toSorted((left, right) => getScore(right) - getScore(left))
    .slice(0, maxCount)
    .map((rating) => rating.name);
}

/** Scales the six interest types to whole numbers from 0 to 100. Null unless all six are rated. */
export function computeInterestScores(ratings: Rating[]): InterestScores | null {
  const entries = ratings.map(({ name, value }) => [
    name.toLowerCase(),
    Math.round((100 * (value - MIN_INTEREST)) / (MAX_INTEREST - MIN_INTEREST)),
  ]);
  return interestScoresSchema.safeParse(Object.fromEntries(entries)).data ?? null;
}

/** Selects high areas, and moderate ones only while they are among the career's leading few. */
export function selectInterestAreas(ratings: Rating[]): string[] {
  return ratings
    .toSorted((left, right) => right.value - left.value)
    .slice(0, MAX_INTEREST_AREA_COUNT)
    .filter(
      ({ value }, index) =>
        value >= (index < LEADING_INTEREST_AREA_COUNT ? MODERATE_INTEREST : HIGH_INTEREST),
    )
    .map((rating) => rating.name);
}

export function selectWorkStyles(ratings: Rating[]): string[] {
  const beneficialRatings = ratings.filter(({ value }) => value > MIN_WORK_STYLE_IMPACT);
  return selectDistinctiveNames(beneficialRatings, MAX_WORK_STYLE_COUNT);
}

export function selectSkills(ratings: Rating[]): string[] {
  const importantRatings = ratings.filter(({ value }) => value >= MIN_SKILL_IMPORTANCE);
  return selectDistinctiveNames(importantRatings, MAX_SKILL_COUNT);
}

export function selectKnowledgeAreas(ratings: Rating[]): string[] {
  const importantRatings = ratings.filter(
    ({ value, meanValue }) => value >= MIN_KNOWLEDGE_IMPORTANCE && value > meanValue,
  );
  return selectDistinctiveNames(importantRatings, MAX_KNOWLEDGE_AREA_COUNT);
}
