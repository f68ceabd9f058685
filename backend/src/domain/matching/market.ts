import type { CareerRecord } from '../../schemas/catalog.ts';
import { getGrowthOutlook } from '../careers/growth.ts';
import { getAnnualMedian } from '../careers/salary.ts';
import { scaleBetween } from './scores.ts';

const OPENINGS_WEIGHT = 0.5;
const SALARY_WEIGHT = 0.4;
const GROWTH_WEIGHT = 0.1;

const FEW_OPENINGS = 500;
const MANY_OPENINGS = 80_000;
const LOW_SALARY = 32_000;
const HIGH_SALARY = 85_000;
const LOW_GROWTH_PERCENT = -7;
const HIGH_GROWTH_PERCENT = 7;
const MIN_NOTABLE_OPENINGS = 20_000;

/** The assumed share of a BLS row's openings that belongs to one of its O*NET specialties. */
const BUNDLED_SPECIALTY_SHARE = 0.25;
const IMPORTED_SPECIALTY_SHARE = 0.03;

function estimateOpenings({ id, isBundled, figures }: CareerRecord): number {
  if (!figures.blsGroupTitle || (isBundled && id.endsWith('.00'))) return figures.annualOpenings;
  return figures.annualOpenings * (isBundled ? BUNDLED_SPECIALTY_SHARE : IMPORTED_SPECIALTY_SHARE);
}

function scaleLogarithmically(value: number, zeroAt: number, oneAt: number): number {
  return scaleBetween(Math.log(value), Math.log(zeroAt), Math.log(oneAt));
}

export function scoreGrowth(career: CareerRecord): number {
  return scaleBetween(career.figures.growthPercent, LOW_GROWTH_PERCENT, HIGH_GROWTH_PERCENT);
}

/** How good a prospect the career is for anybody, from 0 to 1. */
export function scoreMarket(career: CareerRecord): number {
  return (
    OPENINGS_WEIGHT * scaleLogarithmically(estimateOpenings(career), FEW_OPENINGS, MANY_OPENINGS) +
    SALARY_WEIGHT *
      scaleLogarithmically(getAnnualMedian(career, null) ?? 0, LOW_SALARY, HIGH_SALARY) +
    GROWTH_WEIGHT * scoreGrowth(career)
  );
}

/** At least one reason that depends on no fact. */
export function listMarketReasons(career: CareerRecord, region: string | null): string[] {
  const outlook = getGrowthOutlook(career.figures.growthPercent);
  const reasons = [
    outlook === 'fast_growing' && 'Fast growing',
    outlook === 'growing' && 'Growing',
    estimateOpenings(career) >= MIN_NOTABLE_OPENINGS && 'Many openings',
    (getAnnualMedian(career, region) ?? 0) >= HIGH_SALARY && 'Pays well',
  ].filter((reason) => reason !== false);
  return reasons.length > 0 ? reasons : ['Something different to explore'];
}
