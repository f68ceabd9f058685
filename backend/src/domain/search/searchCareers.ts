import type { CareerRecord } from '../../schemas/catalog.ts';
import { rankCareers } from './rankCareers.ts';
import type { SearchIndex } from './searchIndex.ts';

/** The share of the best relevance that a result needs. The first results need a smaller one. */
const MIN_LEADING_RELEVANCE_SHARE = 0.4;
const MIN_TRAILING_RELEVANCE_SHARE = 0.62;
const LEADING_RESULT_COUNT = 8;

/** Returns the careers that are relevant to the text of the search field, best first. */
export function searchCareers(index: SearchIndex, query: string): CareerRecord[] {
  const rankedCareers = rankCareers(index, query);
  const maxRelevance = Math.max(...rankedCareers.map(({ relevance }) => relevance));
  return rankedCareers
    .filter(({ relevance, isExactMatch }, rank) => {
      const minShare =
        rank < LEADING_RESULT_COUNT ? MIN_LEADING_RELEVANCE_SHARE : MIN_TRAILING_RELEVANCE_SHARE;
      return isExactMatch || relevance >= minShare * maxRelevance;
    })
    .map(({ career }) => career);
}
