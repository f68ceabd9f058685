import { isStopWord, normalizeCharacters } from '../text/terms.ts';
import { hasTitleCue, type MentionContext } from './mentionContext.ts';
import type { Phrase } from './phraseIndex.ts';
import type { SearchIndex } from './searchIndex.ts';
import { correctSpelling } from './spelling.ts';
import { isKeyword, normalizeWord } from './words.ts';

/** A word, or a punctuation mark that no phrase may span. The dot of "R.N" is neither. */
const TOKEN_PATTERN = /\b[cf](?:\+\+|#)|[\p{L}\p{N}]+|[,;:!?\n]|\.(?!\S)/giu;
const SENTENCE_END_PATTERN = /[.;:!?\n]/;
const MAX_PHRASE_TOKEN_COUNT = 9;
const CONTEXT_TOKEN_COUNT = 6;
const MIN_CORRECTED_TITLE_LENGTH = 7;
/** Each correction is two fuzzy searches, so a long message cannot afford many. */
const MAX_CORRECTION_COUNT = 2;

interface Token {
  typedText: string;
  text: string;
  keyword: string;
}

export interface PhraseOccurrence {
  phrase: Phrase;
  key: string;
  /** The phrase's words in the user's letter case. */
  typedWords: string[];
  context: MentionContext;
  startIndex: number;
  endIndex: number;
}

function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.text).join(' ');
}

function getContext(tokens: Token[], startIndex: number, endIndex: number): MentionContext {
  const before = joinTokens(
    tokens.slice(Math.max(0, startIndex - CONTEXT_TOKEN_COUNT), startIndex),
  );
  const after = joinTokens(tokens.slice(endIndex, endIndex + CONTEXT_TOKEN_COUNT));
  return {
    before: before.split(SENTENCE_END_PATTERN).at(-1)?.trim() ?? '',
    after: after.split(SENTENCE_END_PATTERN).at(0)?.trim() ?? '',
  };
}

function splitTokens(index: SearchIndex, message: string): Token[] {
  const tokens = (normalizeCharacters(message).match(TOKEN_PATTERN) ?? []).map((typedText) => {
    const text = typedText.toLowerCase();
    return { typedText, text, keyword: normalizeWord(text) };
  });
  const misspelledTitles = tokens.filter(
    ({ keyword }, tokenIndex) =>
      keyword.length >= MIN_CORRECTED_TITLE_LENGTH &&
      !index.phrasesByKeyword.has(keyword) &&
      hasTitleCue(getContext(tokens, tokenIndex, tokenIndex + 1)),
  );
  for (const token of misspelledTitles.slice(0, MAX_CORRECTION_COUNT)) {
    token.keyword = correctSpelling(index, token.keyword);
  }
  return tokens;
}

function findLongestPhrase(
  index: SearchIndex,
  tokens: Token[],
  startIndex: number,
): PhraseOccurrence | null {
  let longest: PhraseOccurrence | null = null;
  let key = '';
  let hasComma = false;
  for (const [offset, token] of tokens
    .slice(startIndex, startIndex + MAX_PHRASE_TOKEN_COUNT)
    .entries()) {
    if (offset === 0 && (token.text === ',' || !isKeyword(token.text))) return null;
    if (token.text === ',') {
      hasComma = true;
      continue;
    }
    key += token.keyword;
    const phrase = index.phrasesByKey.get(key);
    // Keys have no spaces, so without this check "contract or" would be "contractor".
    if (!phrase || (offset > 0 && isStopWord(token.text))) continue;
    if (hasComma && phrase.meanings[0].source !== 'title') continue;
    const endIndex = startIndex + offset + 1;
    const typedWords = tokens.slice(startIndex, endIndex).map(({ typedText }) => typedText);
    longest = {
      phrase,
      key,
      typedWords,
      context: getContext(tokens, startIndex, endIndex),
      startIndex,
      endIndex,
    };
  }
  return longest;
}

/** Returns the indexed phrases in a message, from left to right, the longest at each position. */
export function findPhraseOccurrences(index: SearchIndex, message: string): PhraseOccurrence[] {
  const tokens = splitTokens(index, message);
  const occurrences: PhraseOccurrence[] = [];
  let tokenIndex = 0;
  while (tokenIndex < tokens.length) {
    const occurrence = findLongestPhrase(index, tokens, tokenIndex);
    if (occurrence) occurrences.push(occurrence);
    tokenIndex = occurrence?.endIndex ?? tokenIndex + 1;
  }
  return occurrences;
}
