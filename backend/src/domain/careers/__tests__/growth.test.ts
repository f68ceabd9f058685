import { describe, expect, it } from 'vitest';
import { describeGrowth, getGrowthOutlook } from '../growth.ts';

describe('getGrowthOutlook', () => {
  it.each([
    [-0.5, 'declining'],
    [-0.4, 'stable'],
    [4.4, 'stable'],
    [4.5, 'growing'],
    [6.4, 'growing'],
    [6.5, 'fast_growing'],
  ])('classifies %d percent as %s', (growthPercent, expectedOutlook) => {
    expect(getGrowthOutlook(growthPercent)).toBe(expectedOutlook);
  });
});

describe('describeGrowth', () => {
  const release = {
    projectionStartYear: 2025,
    projectionEndYear: 2035,
    allCareersGrowthPercent: 3.5,
  };

  it.each([
    [5.6, 'grow 5.6%'],
    [-2, 'shrink 2%'],
    [0, 'stay level'],
  ])('words %d percent as %j', (growthPercent, expectedChange) => {
    expect(describeGrowth(growthPercent, release)).toBe(
      `Employment is projected to ${expectedChange} from 2025 to 2035, against 3.5% growth for all US jobs.`,
    );
  });
});
