import type { CareerRecord } from '../../schemas/catalog.ts';
import type { SearchIndex } from './searchIndex.ts';
import { getPhraseKey } from './words.ts';

/** Returns the careers that are relevant to the text of the search field, best first. */
export function searchCareers(index: SearchIndex, query: string): CareerRecord[] {
  const exactMatches = index.phrasesByKey.get(getPhraseKey(query)) ?? [];
  const results = index.fullText.search(query, {
    prefix: true,
    fuzzy: 0.15,
    combineWith: 'AND',
    boost: { title: 5 },
    boostDocument: (id) => (index.careers[id]?.figures.employmentCount ?? 1) ** 0.3,
  });
  return [
    ...new Set([
      ...exactMatches.map(({ career }) => career),
      ...results.flatMap(({ id }) => index.careers[id] ?? []),
    ]),
  ];
}
