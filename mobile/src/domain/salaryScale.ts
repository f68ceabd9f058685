import type { SalaryRange } from '../generated/api';

/** The part of a bar's width that stays empty at each end. */
const MARGIN_PERCENT = 10;

/** Distances from the left end of a bar, as percentages of its width. */
interface RangePosition {
  low: number;
  median: number;
  high: number;
}

/** The elements of `ranges` that can share a scale with `range`: those of the same period. */
export function listComparableRanges(range: SalaryRange, ranges: SalaryRange[]): SalaryRange[] {
  return ranges.filter(({ salaryPeriod }) => salaryPeriod === range.salaryPeriod);
}

/** Positions `range` on the linear scale that spans `scaleRanges`, which must include it. */
export function getRangePosition(range: SalaryRange, scaleRanges: SalaryRange[]): RangePosition {
  const min = Math.min(...scaleRanges.map(({ salaryLow }) => salaryLow));
  const max = Math.max(...scaleRanges.map(({ salaryHigh }) => salaryHigh));

  function getPercent(amount: number): number {
    // `min` equals `max` when every figure is top-coded.
    const fraction = max === min ? 1 : (amount - min) / (max - min);
    return MARGIN_PERCENT + fraction * (100 - 2 * MARGIN_PERCENT);
  }

  return {
    low: getPercent(range.salaryLow),
    median: getPercent(range.salaryMedian),
    // A top-coded figure has no upper bound, so the range continues to the end of the bar.
    high: range.topCodedFigures.includes('high') ? 100 : getPercent(range.salaryHigh),
  };
}
