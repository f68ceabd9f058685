import { isTitleSource } from './careerPhrases.ts';
import type { SearchIndex } from './searchIndex.ts';
import { normalizeWord } from './words.ts';

const MIN_CORRECTED_LENGTH = 4;
const MIN_LONG_WORD_LENGTH = 7;
const MAX_CORRECTED_LENGTH = 30;
const MIN_COMPOUND_PART_LENGTH = 3;

function findKeywordsNear(index: SearchIndex, word: string, editDistance: number): string[] {
  if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) return [];
  const results = index.documents.search(word, { fuzzy: editDistance, fields: ['phrases'] });
  return [...new Set(results.flatMap((result) => result.terms))];
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** One wrong letter or two swapped ones. Only a long word may have a wrong first letter. */
function findSingleTypoCorrections(index: SearchIndex, word: string): string[] {
  const transpositions = findKeywordsNear(index, word, 2).filter(
    (keyword) => sortLetters(keyword) === sortLetters(word),
  );
  return [...new Set([...findKeywordsNear(index, word, 1), ...transpositions])].filter(
    (keyword) =>
      word.length >= MIN_LONG_WORD_LENGTH ||
      (keyword[0] === word[0] && keyword.length >= MIN_CORRECTED_LENGTH),
  );
}

/** Returns the keywords that a misspelled word may stand for. A long word may have two typos. */
export function findCorrections(index: SearchIndex, word: string): string[] {
  const corrections = findSingleTypoCorrections(index, word);
  if (corrections.length > 0 || word.length < MIN_LONG_WORD_LENGTH) return corrections;
  return findKeywordsNear(index, word, 2).filter((keyword) => keyword[0] === word[0]);
}

/** A short word that the index lacks is more often an ordinary word than a typo. */
export function isLikelyTypo(index: SearchIndex, word: string): boolean {
  return word.length >= MIN_LONG_WORD_LENGTH && !index.phrasesByKeyword.has(word);
}

/** Corrects a single typo, preferring a job title and then a common keyword. */
export function correctTypo(index: SearchIndex, word: string): string {
  function countPhrases(keyword: string): number {
    return index.phrasesByKeyword.get(keyword)?.length ?? 0;
  }
  function isTitle(keyword: string): boolean {
    const phrase = index.phrasesByKey.get(keyword);
    return phrase !== undefined && isTitleSource(phrase.meanings[0].source);
  }
  const corrections = findSingleTypoCorrections(index, word).sort(
    (first, second) => countPhrases(second) - countPhrases(first),
  );
  return corrections.find(isTitle) ?? corrections[0] ?? word;
}

/** Splits "truckdriver" into two keywords. Returns no words when there is no such split. */
export function splitCompoundWord(index: SearchIndex, word: string): string[] {
  if (word.length > MAX_CORRECTED_LENGTH) return [];
  const lastSplitIndex = word.length - MIN_COMPOUND_PART_LENGTH;
  for (let splitIndex = MIN_COMPOUND_PART_LENGTH; splitIndex <= lastSplitIndex; splitIndex += 1) {
    const parts = [word.slice(0, splitIndex), word.slice(splitIndex)];
    if (parts.every((part) => index.phrasesByKeyword.has(normalizeWord(part)))) return parts;
  }
  return [];
}
