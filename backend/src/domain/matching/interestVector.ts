import { interestTypeSchema, type InterestScores } from '../../schemas/careerEnums.ts';
import type { CareerRecord } from '../../schemas/catalog.ts';

/**
 * The share of the catalog's mean that is subtracted from a career's scores. Nearly every career
 * is fairly conventional and few are artistic, so raw scores understate what sets one apart.
 */
const CATALOG_MEAN_WEIGHT = 0.5;

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The `baseline` for the interest vectors of `careers`. */
export function computeInterestBaseline(careers: CareerRecord[]): number[] {
  return interestTypeSchema.options.map(
    (type) =>
      CATALOG_MEAN_WEIGHT * getMean(careers.map(({ figures }) => figures.interestScores[type])),
  );
}

/** The six scores minus `baseline`, centered and scaled to length 1. Null when all are equal. */
export function createInterestVector(
  scores: InterestScores,
  baseline: number[] = [],
): number[] | null {
  const values = interestTypeSchema.options.map(
    (type, index) => scores[type] - (baseline[index] ?? 0),
  );
  if (new Set(values).size === 1) return null;
  const mean = getMean(values);
  const deviations = values.map((value) => value - mean);
  const length = Math.hypot(...deviations);
  return deviations.map((deviation) => deviation / length);
}

/** The Pearson correlation of the scores behind two interest vectors. */
export function correlateInterests(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
}
