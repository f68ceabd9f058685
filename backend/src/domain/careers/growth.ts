import type { GrowthOutlook } from '../../schemas/careerEnums.ts';
import type { CatalogRelease } from '../../schemas/catalog.ts';

export function getGrowthOutlook(growthPercent: number): GrowthOutlook {
  // Halves round away from zero, so -0.5 is a decline.
  const wholePercent = Math.sign(growthPercent) * Math.round(Math.abs(growthPercent));
  if (wholePercent < 0) return 'declining';
  if (wholePercent <= 4) return 'stable';
  if (wholePercent <= 6) return 'growing';
  return 'fast_growing';
}

function describeChange(growthPercent: number): string {
  if (growthPercent === 0) return 'stay level';
  return `${growthPercent < 0 ? 'shrink' : 'grow'} ${Math.abs(growthPercent)}%`;
}

export function describeGrowth(growthPercent: number, release: CatalogRelease): string {
  const change = describeChange(growthPercent);
  return (
    `Employment is projected to ${change} from ${release.projectionStartYear} to ` +
    `${release.projectionEndYear}, against ${release.allCareersGrowthPercent}% growth for all US jobs.`
  );
}
