import type { CareerRecord } from '../../schemas/catalog.ts';
import type { SearchIndex } from './searchIndex.ts';
import { getPhraseKey } from './words.ts';

/** Returns the career of a user's own job title, or null when no career clearly matches. */
export function resolveJobTitle(index: SearchIndex, title: string): CareerRecord | null {
  return index.phrasesByKey.get(getPhraseKey(title))?.[0]?.career ?? null;
}
