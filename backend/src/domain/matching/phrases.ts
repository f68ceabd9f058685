import { stemmer } from 'stemmer';
import { createWordSet, isStopWord, splitWords } from '../text/terms.ts';

const MAX_PHRASE_TERM_COUNT = 4;

/** Words that share a stem with an unrelated topic: "animation" with "animals". */
const UNSTEMMED_WORDS = createWordSet(`
  accountability accountable activism activities activity animation animator anime busy
  communicating communication communications communicator doctorate engine engines experience
  experienced experiences hospitality market markets news officer organic patients personality
  physics plant polite secure trains
`);

/** Like `extractTerms`, but keeps `UNSTEMMED_WORDS` whole. */
export function extractTopicTerms(text: string): string[] {
  return splitWords(text.replace(/\bIT\b/g, 'information technology'))
    .filter((word) => !isStopWord(word))
    .map((word) => (UNSTEMMED_WORDS.has(word) ? `=${word}` : stemmer(word)));
}

export function getTopicKey(phrase: string): string {
  return extractTopicTerms(phrase).join(' ');
}

/** The entries of the longest phrases in `terms` that do not overlap, from left to right. */
export function findPhrases<Entry>(entriesByKey: Map<string, Entry>, terms: string[]): Entry[] {
  const entries: Entry[] = [];
  let start = 0;
  while (start < terms.length) {
    let longest: { entry: Entry; termCount: number } | null = null;
    let key = '';
    for (const [offset, term] of terms.slice(start, start + MAX_PHRASE_TERM_COUNT).entries()) {
      key = offset === 0 ? term : `${key} ${term}`;
      const entry = entriesByKey.get(key);
      if (entry !== undefined) longest = { entry, termCount: offset + 1 };
    }
    if (longest) entries.push(longest.entry);
    start += longest?.termCount ?? 1;
  }
  return entries;
}
