import type { Region } from '../generated/api';
import { regionNames } from '../generated/regionNames';
import { matchesQuery } from './search';

const STATE_PREFIX = 'US-';

const SEARCH_ALIASES: Partial<Record<Region, string>> = {
  US: 'USA United States of America',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  AE: 'UAE',
  CZ: 'Czech Republic',
  TR: 'Turkey',
};

export function getRegionName(region: Region): string {
  return regionNames[region];
}

export function isUsState(region: Region): boolean {
  return region.startsWith(STATE_PREFIX);
}

/** "OH" for a state and "GB" for a country. */
function getRegionCode(region: Region): string {
  return region.replace(STATE_PREFIX, '');
}

/** Filters by name, postal code or common alias, and sorts by name. */
export function searchRegions(regions: readonly Region[], query: string): Region[] {
  return regions
    .filter((region) => {
      const terms = [getRegionName(region), getRegionCode(region), SEARCH_ALIASES[region]];
      return matchesQuery(terms.join(' '), query);
    })
    .sort((first, second) =>
      getRegionName(first).toLowerCase() < getRegionName(second).toLowerCase() ? -1 : 1,
    );
}

/** " (OH)" for a state's figure, and nothing for a national one. */
export function formatRegionSuffix(region: Region): string {
  return isUsState(region) ? ` (${getRegionCode(region)})` : '';
}
