import { isStopWord, normalizeCharacters, WORD_PATTERN } from '../text/terms.ts';
import { hasTitleCue, type MentionContext } from './mentionContext.ts';
import type { Phrase } from './phraseIndex.ts';
import type { SearchIndex } from './searchIndex.ts';
import { correctTypo, isLikelyTypo } from './spelling.ts';
import { isKeyword, normalizeWord } from './words.ts';

/** A word or a punctuation mark. The dot inside "R.N" is neither. */
const TOKEN_PATTERN = new RegExp(`${WORD_PATTERN.source}|[,;:!?\\n]|\\.(?!\\S)`, 'giu');
const SENTENCE_END_PATTERN = /[.;:!?\n]/;
const MAX_PHRASE_TOKEN_COUNT = 9;
const CONTEXT_TOKEN_COUNT = 6;
/** Each correction is two fuzzy searches, so a long message cannot afford many. */
const MAX_CORRECTION_COUNT = 2;

interface Token {
  typedText: string;
  lowerCaseText: string;
  keyword: string;
}

interface PhraseSpan {
  phrase: Phrase;
  key: string;
  /** Token indexes; endIndex is exclusive. */
  startIndex: number;
  endIndex: number;
}

export interface PhraseOccurrence extends PhraseSpan {
  /** The phrase's words in the user's letter case. */
  typedWords: string[];
  context: MentionContext;
  isWholeMessage: boolean;
}

function getContext(tokens: Token[], startIndex: number, endIndex: number): MentionContext {
  const [before = [], after = []] = [
    tokens.slice(Math.max(0, startIndex - CONTEXT_TOKEN_COUNT), startIndex),
    tokens.slice(endIndex, endIndex + CONTEXT_TOKEN_COUNT),
  ].map((side) =>
    side
      .map((token) => token.lowerCaseText)
      .join(' ')
      .split(SENTENCE_END_PATTERN),
  );
  return { before: before.at(-1)?.trim() ?? '', after: after.at(0)?.trim() ?? '' };
}

function splitTokens(message: string): Token[] {
  return (normalizeCharacters(message).match(TOKEN_PATTERN) ?? []).map((typedText) => {
    const lowerCaseText = typedText.toLowerCase();
    return { typedText, lowerCaseText, keyword: normalizeWord(lowerCaseText) };
  });
}

/** Corrects a typo only where a title is expected, as in "become an electrican". */
function correctTitles(index: SearchIndex, tokens: Token[]): Token[] {
  const misspelledTokens = tokens
    .filter(
      ({ keyword }, tokenIndex) =>
        isLikelyTypo(index, keyword) && hasTitleCue(getContext(tokens, tokenIndex, tokenIndex + 1)),
    )
    .slice(0, MAX_CORRECTION_COUNT);
  return tokens.map((token) =>
    misspelledTokens.includes(token)
      ? { ...token, keyword: correctTypo(index, token.keyword) }
      : token,
  );
}

function findLongestSpan(
  index: SearchIndex,
  tokens: Token[],
  startIndex: number,
): PhraseSpan | null {
  const candidateTokens = tokens.slice(startIndex, startIndex + MAX_PHRASE_TOKEN_COUNT);
  let longestSpan: PhraseSpan | null = null;
  let key = '';
  let hasComma = false;
  for (const [offset, { lowerCaseText, keyword }] of candidateTokens.entries()) {
    if (keyword === ',') {
      hasComma = true;
      continue;
    }
    key += keyword;
    const phrase = index.phrasesByKey.get(key);
    // Keys have no spaces, so a final stop word would make "contract or" into "contractor".
    if (!phrase || (offset > 0 && isStopWord(lowerCaseText))) continue;
    // "Nurse, midwife" is two careers, but an imported career's own title can contain commas.
    if (hasComma && !phrase.meanings[0].career.title.includes(',')) continue;
    longestSpan = { phrase, key, startIndex, endIndex: startIndex + offset + 1 };
  }
  return longestSpan;
}

/** Returns the indexed phrases in a message, from left to right, the longest at each position. */
export function findPhraseOccurrences(index: SearchIndex, message: string): PhraseOccurrence[] {
  const tokens = correctTitles(index, splitTokens(message));
  const spans: PhraseSpan[] = [];
  for (const [tokenIndex, { lowerCaseText }] of tokens.entries()) {
    const isInsideSpan = tokenIndex < (spans.at(-1)?.endIndex ?? 0);
    if (isInsideSpan || lowerCaseText === ',' || !isKeyword(lowerCaseText)) continue;
    const span = findLongestSpan(index, tokens, tokenIndex);
    if (span) spans.push(span);
  }

  const wordCount = tokens.filter(({ keyword }) => !SENTENCE_END_PATTERN.test(keyword)).length;
  return spans.map((span) => ({
    typedWords: tokens.slice(span.startIndex, span.endIndex).map((token) => token.typedText),
    context: getContext(tokens, span.startIndex, span.endIndex),
    isWholeMessage: span.endIndex - span.startIndex === wordCount,
    ...span,
  }));
}
