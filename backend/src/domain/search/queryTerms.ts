import type { SearchOptions, SearchResult } from 'minisearch';
import { splitWords } from '../text/terms.ts';
import { isOnetSource } from './careerPhrases.ts';
import { findPhrase, type SearchIndex } from './searchIndex.ts';
import { findCorrections, splitCompoundWord } from './spelling.ts';
import { getSynonyms } from './synonyms.ts';
import { getWordRoot, isKeyword, normalizeWord } from './words.ts';

const MAX_WORD_COUNT = 8;
const MIN_WORD_LENGTH = 2;
const MAX_SHORT_PREFIX_LENGTH = 4;

const TYPO_SIMILARITY = 0.85;
const SYNONYM_SIMILARITY = 0.8;
const SAME_ROOT_SIMILARITY = 0.75;
/** "Carpenter" for "car". The completion of a partial word counts as much as the word itself. */
const WHOLE_WORD_COMPLETION_SIMILARITY = 0.5;

/** One word of a query. */
export interface QueryTerm {
  /** The indexed keywords that the word may stand for, each with a similarity up to 1. */
  similarities: Map<string, number>;
  /** The BM25 score of those keywords, by document id. */
  documentScores: Map<number, number>;
}

/** False for a word that is probably still being typed: "nu", or "tea" despite "Tea blender". */
function isWholeWord(index: SearchIndex, word: string): boolean {
  const phrases = index.phrasesByKeyword.get(word);
  if (!phrases || word.length <= MIN_WORD_LENGTH) return false;
  return (
    word.length > MAX_SHORT_PREFIX_LENGTH ||
    phrases.some(({ meanings }) => !isOnetSource(meanings[0].source))
  );
}

/** True when the whole query is the first few letters of a word. */
export function isPrefixQuery(index: SearchIndex, query: string): boolean {
  const [word = '', ...otherWords] = splitWords(query);
  return (
    otherWords.length === 0 &&
    word.length <= MAX_SHORT_PREFIX_LENGTH &&
    !isWholeWord(index, normalizeWord(word))
  );
}

function buildTerm(results: SearchResult[], getSimilarity: (keyword: string) => number): QueryTerm {
  const term: QueryTerm = { similarities: new Map(), documentScores: new Map() };
  for (const { id, score, terms: keywords } of results) {
    term.documentScores.set(id, (term.documentScores.get(id) ?? 0) + score);
    for (const keyword of keywords) {
      if (!term.similarities.has(keyword)) term.similarities.set(keyword, getSimilarity(keyword));
    }
  }
  return term;
}

function matchWord(index: SearchIndex, typedWord: string, isLastWord: boolean): QueryTerm {
  const word = normalizeWord(typedWord);
  const root = getWordRoot(word);
  const synonyms = getSynonyms(word);
  const isPartialWord = synonyms.length === 0 && !isWholeWord(index, word);

  function getSimilarity(keyword: string): number {
    if (keyword === word || (isPartialWord && keyword.startsWith(typedWord))) return 1;
    if (synonyms.includes(keyword)) return SYNONYM_SIMILARITY;
    if (getWordRoot(keyword) === root) return SAME_ROOT_SIMILARITY;
    return keyword.startsWith(typedWord) ? WHOLE_WORD_COMPLETION_SIMILARITY : 0;
  }

  const options: SearchOptions = { boostDocument: (_id, keyword) => getSimilarity(keyword) };
  // Two letters start hundreds of keywords, so they are completed only while they are being typed.
  const rootOptions: SearchOptions =
    typedWord.length > MIN_WORD_LENGTH
      ? { prefix: true }
      : { prefix: isLastWord, fields: ['phrases'] };
  const rootResults = index.documents.search(root, { ...options, ...rootOptions });
  const synonymResults = synonyms
    .filter((synonym) => !synonym.startsWith(root))
    .flatMap((synonym) => index.documents.search(synonym, options));
  return buildTerm([...rootResults, ...synonymResults], getSimilarity);
}

function parseWord(index: SearchIndex, typedWord: string, isLastWord: boolean): QueryTerm[] {
  const term = matchWord(index, typedWord, isLastWord);
  if (term.similarities.size > 0) return [term];

  const corrections = findCorrections(index, normalizeWord(typedWord));
  const parts = corrections.length > 0 ? [] : splitCompoundWord(index, typedWord);
  if (parts.length > 0) return parts.map((part) => matchWord(index, part, isLastWord));
  const results = corrections.flatMap((correction) => index.documents.search(correction));
  return [buildTerm(results, () => TYPO_SIMILARITY)];
}

function getQueryWords(index: SearchIndex, query: string): string[] {
  const words = splitWords(query);
  // A stop word on its own may be the start of a keyword: "the" of "therapist".
  if (words.length <= 1) return words;
  // A known phrase supplies its own word breaks: "hair dresser" becomes "hairdresser".
  return findPhrase(index, query)?.keywords ?? words.filter(isKeyword);
}

export function parseQuery(index: SearchIndex, query: string): QueryTerm[] {
  const words = [...new Set(getQueryWords(index, query))]
    .filter((word) => word.length >= MIN_WORD_LENGTH)
    .slice(0, MAX_WORD_COUNT);
  return words.flatMap((word) => parseWord(index, word, word === words.at(-1)));
}
