import type { SearchResult } from 'minisearch';
import { splitWords } from '../text/terms.ts';
import { isOnetSource } from './careerPhrases.ts';
import { findPhrase, type SearchIndex } from './searchIndex.ts';
import { findCorrections, splitCompoundWord } from './spelling.ts';
import { getSynonyms } from './synonyms.ts';
import { getWordRoot, isKeyword, normalizeWord } from './words.ts';

const MAX_WORD_COUNT = 8;
const MIN_WORD_LENGTH = 2;
const MIN_UNAMBIGUOUS_WORD_LENGTH = 5;

const COMPLETION_SIMILARITY = 1;
const TYPO_SIMILARITY = 0.85;
const SYNONYM_SIMILARITY = 0.8;
const SAME_ROOT_SIMILARITY = 0.75;
const WHOLE_WORD_COMPLETION_SIMILARITY = 0.5;

/** One word of a query. */
export interface QueryTerm {
  /** The indexed keywords that the word may stand for, each with a similarity up to 1. */
  similarities: Map<string, number>;
  /** The BM25 score of those keywords, by document id. */
  documentScores: Map<number, number>;
}

type SimilarityFunction = (keyword: string) => number;

/** False for a word that is probably still being typed: "nu", or "tea" despite "Tea blender". */
function isWholeWord(index: SearchIndex, word: string): boolean {
  if (word.length <= MIN_WORD_LENGTH) return false;
  const phrases = index.phrasesByKeyword.get(word) ?? [];
  return phrases.some(
    ({ meanings }) =>
      word.length >= MIN_UNAMBIGUOUS_WORD_LENGTH || !isOnetSource(meanings[0].source),
  );
}

/** True while the first word of a query is still being typed. */
export function isPrefixQuery(index: SearchIndex, query: string): boolean {
  const [word = '', ...otherWords] = splitWords(query);
  return (
    otherWords.length === 0 &&
    word.length < MIN_UNAMBIGUOUS_WORD_LENGTH &&
    !isWholeWord(index, normalizeWord(word))
  );
}

function searchDocuments(
  index: SearchIndex,
  text: string,
  isPrefix: boolean,
  getSimilarity: SimilarityFunction,
): SearchResult[] {
  return index.documents.search(text, {
    prefix: isPrefix,
    boostDocument: (_id, keyword) => getSimilarity(keyword),
  });
}

function buildTerm(results: SearchResult[], getSimilarity: SimilarityFunction): QueryTerm {
  const keywords = new Set(results.flatMap((result) => result.terms));
  const documentScores = new Map<number, number>();
  for (const { id, score } of results) {
    documentScores.set(id, (documentScores.get(id) ?? 0) + score);
  }
  return {
    similarities: new Map([...keywords].map((keyword) => [keyword, getSimilarity(keyword)])),
    documentScores,
  };
}

function matchWord(index: SearchIndex, typedWord: string): QueryTerm {
  const word = normalizeWord(typedWord);
  const root = getWordRoot(word);
  const synonyms = getSynonyms(word);
  const isPartialWord = synonyms.length === 0 && !isWholeWord(index, word);

  function getSimilarity(keyword: string): number {
    if (keyword === word) return 1;
    if (isPartialWord && keyword.startsWith(typedWord)) return COMPLETION_SIMILARITY;
    if (synonyms.includes(keyword)) return SYNONYM_SIMILARITY;
    if (getWordRoot(keyword) === root) return SAME_ROOT_SIMILARITY;
    return keyword.startsWith(typedWord) ? WHOLE_WORD_COMPLETION_SIMILARITY : 0;
  }

  const synonymResults = synonyms
    .filter((synonym) => !synonym.startsWith(root))
    .flatMap((synonym) => searchDocuments(index, synonym, false, getSimilarity));
  const rootResults = searchDocuments(index, root, true, getSimilarity);
  return buildTerm([...rootResults, ...synonymResults], getSimilarity);
}

function parseWord(index: SearchIndex, typedWord: string): QueryTerm[] {
  const term = matchWord(index, typedWord);
  if (term.similarities.size > 0) return [term];

  const corrections = findCorrections(index, normalizeWord(typedWord));
  const parts = corrections.length > 0 ? [] : splitCompoundWord(index, typedWord);
  if (parts.length > 0) return parts.map((part) => matchWord(index, part));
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
  const words = getQueryWords(index, query).filter((word) => word.length >= MIN_WORD_LENGTH);
  return [...new Set(words)].slice(0, MAX_WORD_COUNT).flatMap((word) => parseWord(index, word));
}
