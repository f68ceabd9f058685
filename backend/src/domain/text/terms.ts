import { stemmer } from 'stemmer';

export const WORD_PATTERN = /\b[cf](?:\+\+|#)|[\p{L}\p{N}]+/gu;

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

const STOP_WORDS = createWordSet(`
  a about after again all also am an and any are arent as at be because been before being between
  both but by can cant could couldnt did didnt do does doesnt doing dont during each for from had
  has hasnt have havent having he her here hers him his how i id if im in into is isnt it its ive
  just me more most much my myself no nor not now of on only or other our ours really she should
  shouldnt so some such than that thats the their theirs them then there these they theyre this
  those through to too until very was wasnt we were werent what whats when where which while who
  whom why will with wont would wouldnt you youre your yours
`);

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Removes accents and apostrophes, so "maître d’" equals "maitre d". Letter case is kept. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '');
}

/** Splits text into lower-case words. "c++", "c#" and "f#" stay whole. */
export function splitWords(text: string): string[] {
  return normalizeCharacters(text).toLowerCase().match(WORD_PATTERN) ?? [];
}

/** Returns the stem of each word that is not a stop word, in order and with repeats. */
export function extractTerms(text: string): string[] {
  return splitWords(text)
    .filter((word) => !isStopWord(word))
    .map((word) => stemmer(word));
}
