import { interestTypeSchema, type InterestScores } from '../../schemas/careerEnums.ts';

/** The six scores, centered and scaled to length 1. Null when they are all equal. */
export function createInterestVector(scores: InterestScores): number[] | null {
  const values = interestTypeSchema.options.map((type) => scores[type]);
  if (new Set(values).size === 1) return null;
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const deviations = values.map((value) => value - mean);
  const length = Math.hypot(...deviations);
  return deviations.map((deviation) => deviation / length);
}

/** The Pearson correlation of the scores behind two interest vectors. */
export function correlateInterests(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
}
