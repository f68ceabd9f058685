import pluralize from 'pluralize';
import { isStopWord, splitWords } from '../text/terms.ts';

/** Spellings that neither a prefix match nor a typo match connects to the usual word. */
const STANDARD_SPELLINGS = new Map(
  Object.entries({
    '1st': 'first',
    '2nd': 'second',
    '3rd': 'third',
    '4th': 'fourth',
    '5th': 'fifth',
    '6th': 'sixth',
    '7th': 'seventh',
    '8th': 'eighth',
    acct: 'account',
    adviser: 'advisor',
    asst: 'assistant',
    dept: 'department',
    engr: 'engineer',
    jr: 'junior',
    mfg: 'manufacturing',
    mgmt: 'management',
    mgr: 'manager',
    mktg: 'marketing',
    mngr: 'manager',
    rep: 'representative',
    sr: 'senior',
    supt: 'superintendent',
    supv: 'supervisor',
    svc: 'service',
    working: 'work',
  }),
);

const PLURAL_ENDING_PATTERN = /..(?:s|men)$/;
const SUFFIX_PATTERN = /(?:ing|ment|ion|ist|ian|ical|ic|ant|ance|ive|ure|er|or|y|e)$/;
const MIN_ROOT_LENGTH = 4;
const QUALIFIER_PATTERN =
  /\b(?:senior|junior|sr|jr|i{1,3}|iv|\d|(?:part|full) time|entry level|dept|department|work|working|jobs?|careers)\b/g;

/** Returns the singular, standard spelling of a lower-case word. */
export function normalizeWord(word: string): string {
  const singularWord = PLURAL_ENDING_PATTERN.test(word) ? pluralize.singular(word) : word;
  return STANDARD_SPELLINGS.get(singularWord) ?? singularWord;
}

/** In a title or a query, "it" is information technology. */
export function isKeyword(word: string): boolean {
  return word === 'it' || !isStopWord(word);
}

export function extractKeywords(text: string): string[] {
  return splitWords(text).filter(isKeyword).map(normalizeWord);
}

/** Removes words that tell no careers apart: "Sr. welder II" and "welder jobs" give "welder". */
export function removeQualifiers(text: string): string {
  return splitWords(text).join(' ').replace(QUALIFIER_PATTERN, '').trim() || text;
}

/** The key has no spaces, so "hair dresser", "hair-dresser" and "Hairdressers" share one. */
export function getPhraseKey(text: string): string {
  return splitWords(text).map(normalizeWord).join('');
}

/**
 * Returns the prefix that a worker and the work share: "weld" for "welder" and "welding".
 * The Porter stemmer separates those two, and merges "animal" with "animator".
 */
export function getWordRoot(word: string): string {
  const root = word.replace(SUFFIX_PATTERN, '');
  return root === word || root.length < MIN_ROOT_LENGTH ? word : getWordRoot(root);
}
