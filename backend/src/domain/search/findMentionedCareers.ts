import type { CareerRecord } from '../../schemas/catalog.ts';
import { isStopWord, splitWords } from '../text/terms.ts';
import type { SearchIndex } from './searchIndex.ts';
import { normalizeWord } from './words.ts';

const MAX_CAREER_COUNT = 5;
const MAX_PHRASE_WORD_COUNT = 8;

function findMentions(index: SearchIndex, text: string): CareerRecord[][] {
  const words = splitWords(text).map(normalizeWord);
  const mentions: CareerRecord[][] = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT); end > start; end -= 1) {
      const key = words.slice(start, end).join('');
      const entries = index.phrasesByKey.get(key);
      if (!entries || isStopWord(key)) continue;
      mentions.push(entries.map(({ career }) => career));
      start = end - 1;
      break;
    }
  }
  return mentions;
}

/** Returns the best career of each mention in a chat message. */
export function findNamedCareers(index: SearchIndex, text: string): CareerRecord[] {
  const careers = findMentions(index, text).flatMap((mention) => mention.slice(0, 1));
  return [...new Set(careers)].slice(0, MAX_CAREER_COUNT);
}

/** Returns the best career of each mention in a chat message, then further candidates. */
export function findMentionedCareers(index: SearchIndex, text: string): CareerRecord[] {
  const careers = [...findNamedCareers(index, text), ...findMentions(index, text).flat()];
  return [...new Set(careers)].slice(0, MAX_CAREER_COUNT);
}
