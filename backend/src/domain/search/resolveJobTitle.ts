import type { CareerRecord } from '../../schemas/catalog.ts';
import { memoizePerIndex } from '../memoizePerIndex.ts';
import { createWordSet, splitWords } from '../text/terms.ts';
import { isGenericTitle } from './ambiguousPhrases.ts';
import { isOnetSource, isTitleSource } from './careerPhrases.ts';
import type { PhraseMeaning } from './phraseIndex.ts';
import { rankCareers } from './rankCareers.ts';
import { findPhrase, type SearchIndex } from './searchIndex.ts';
import { correctTypo, isLikelyTypo } from './spelling.ts';
import { normalizeWord, removeQualifiers } from './words.ts';

/** Longer text is a sentence. It gets only the look-ups by key, which cost microseconds. */
const MAX_TITLE_WORD_COUNT = 5;
/** O*NET lists "Owner" under Urologist, but a word of this many titles identifies no career. */
const MIN_GENERIC_WORD_PHRASE_COUNT = 25;
const MIN_PHRASE_SCORE = 0.7;
const CACHED_TITLE_COUNT = 10_000;
const EMPLOYER_SEPARATOR_PATTERN = /\s(?:at|for|in|with|[-–@])\s|[,(/]/i;
const NON_JOB_WORDS = createWordSet(`
  dad father homemaker housewife mom mother mum parent retired student unemployed volunteer
`);

/** "Retail" identifies a job; "nursing" and "law" do not say that the user holds the license. */
function isJobMeaning({ career, source, listIndex }: PhraseMeaning): boolean {
  const isMainField = source === 'fieldTerm' && listIndex === 0;
  const isEntryLevel =
    career.isLicenseRequired === false && career.figures.experienceLevel === 'none';
  return isTitleSource(source) || (isMainField && isEntryLevel);
}

function findExactCareer(index: SearchIndex, title: string): CareerRecord | undefined {
  const phrase = findPhrase(index, title);
  const meaning = phrase?.meanings.find(isJobMeaning);
  if (!phrase || !meaning) return undefined;
  const phraseCount = index.phrasesByKeyword.get(phrase.keywords.join(' '))?.length ?? 0;
  const isGeneric = isOnetSource(meaning.source) && phraseCount >= MIN_GENERIC_WORD_PHRASE_COUNT;
  return isGeneric ? undefined : meaning.career;
}

/** True when one of the career's titles ends in the word: "teacher", but not "school". */
function isJobNoun(index: SearchIndex, word: string, career: CareerRecord): boolean {
  return (index.phrasesByKeyword.get(word) ?? []).some(
    ({ keywords, meanings }) =>
      keywords.at(-1) === word &&
      meanings.some((meaning) => meaning.career === career && isTitleSource(meaning.source)),
  );
}

function searchSimilarCareer(index: SearchIndex, title: string): CareerRecord | undefined {
  const words = title
    .split(' ')
    .map((word) => (isLikelyTypo(index, word) ? correctTypo(index, word) : word));
  const correctedCareer = findExactCareer(index, words.join(' '));
  // A single word that is no title, such as "assistant", is part of too many.
  if (correctedCareer || words.length === 1) return correctedCareer;

  const [best] = rankCareers(index, words.join(' '));
  if (!best || best.phraseScore < MIN_PHRASE_SCORE) return undefined;
  return words.some((word) => isJobNoun(index, word, best.career)) ? best.career : undefined;
}

/** Each search takes about a millisecond, and a user's titles recur in every request of theirs. */
const findSimilarCareer = memoizePerIndex(CACHED_TITLE_COUNT, searchSimilarCareer);

/** The last words of a title name the job: "night shift nurse" is a nurse. */
function findCareerByEnding(index: SearchIndex, words: string[]): CareerRecord | undefined {
  const maxWordCount = Math.min(words.length - 1, MAX_TITLE_WORD_COUNT);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const key = words.slice(-wordCount).join('');
    const meaning = index.phrasesByKey.get(key)?.meanings[0];
    if (!meaning || !isTitleSource(meaning.source)) continue;
    const isVague = wordCount === 1 && (isOnetSource(meaning.source) || isGenericTitle(key));
    if (!isVague) return meaning.career;
  }
  return undefined;
}

/** Returns the career of a user's own job title, or null when no career clearly matches. */
export function resolveJobTitle(index: SearchIndex, title: string): CareerRecord | null {
  const [titleWithoutEmployer = ''] = title.split(EMPLOYER_SEPARATOR_PATTERN, 1);
  const words = splitWords(removeQualifiers(titleWithoutEmployer)).map(normalizeWord);
  if (NON_JOB_WORDS.has(words.at(-1) ?? '')) return null;
  return (
    findExactCareer(index, title) ??
    findExactCareer(index, removeQualifiers(title)) ??
    findExactCareer(index, words.join(' ')) ??
    (words.length <= MAX_TITLE_WORD_COUNT ? findSimilarCareer(index, words.join(' ')) : null) ??
    findCareerByEnding(index, words) ??
    null
  );
}
