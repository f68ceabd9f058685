import { CURRENCY_CODES, CURRENCY_SIGNS } from '../../money/moneyPatterns.ts';
import { NUMBER_WORDS } from '../../money/numbers.ts';

/** Enough words to classify "$40,000 a year in student loans". */
const AMOUNT_LOOKAHEAD_WORD_COUNT = 5;
/** Enough words to tell "ninety an hour" from "one of the". */
const NUMBER_WORD_LOOKAHEAD_WORD_COUNT = 2;

const AMOUNT_TOKENS = [
  ...'0123456789',
  ...CURRENCY_SIGNS,
  ...CURRENCY_CODES,
  'hundred',
  'thousand',
  'million',
  'dollars',
];
const CAPITALIZED_NUMBER_WORDS = NUMBER_WORDS.map(
  (word) => word.charAt(0).toUpperCase() + word.slice(1),
);

const LOOKAHEAD_BY_TOKEN = new Map<string, number>([
  ...AMOUNT_TOKENS.map((token) => [token, AMOUNT_LOOKAHEAD_WORD_COUNT] as const),
  ...[...NUMBER_WORDS, ...CAPITALIZED_NUMBER_WORDS].map(
    (word) => [word, NUMBER_WORD_LOOKAHEAD_WORD_COUNT] as const,
  ),
]);
const TOKEN_PREFIXES = new Set(
  [...LOOKAHEAD_BY_TOKEN.keys()].flatMap((token) =>
    [...token].map((_, index) => token.slice(0, index + 1)),
  ),
);
const MAX_TOKEN_LENGTH = Math.max(...[...TOKEN_PREFIXES].map(({ length }) => length));

const LETTER_PATTERN = /[a-z]/i;
const WHITESPACE_PATTERN = /\s/;
const CLAUSE_END_PATTERN = /(?<!U\.S)[.,;:!?][*_)"”]{0,3}$/;

/**
 * Returns a function that takes a text's characters in order and tells, after each, whether a
 * possible amount is pending: it is incomplete, or the words that classify it have not all arrived.
 */
export function createAmountTracker(): (character: string) => boolean {
  let word = '';
  let letters = '';
  let isFirstWord = true;
  /** Words that must still end before nothing is pending, including the current one. */
  let pendingWordCount = 0;

  function readToken(token: string): void {
    const lookahead = LOOKAHEAD_BY_TOKEN.get(token);
    if (lookahead) pendingWordCount = Math.max(pendingWordCount, lookahead + 1);
  }

  function endWord(): void {
    if (pendingWordCount > 0)
      pendingWordCount = CLAUSE_END_PATTERN.test(word) ? 0 : pendingWordCount - 1;
    word = '';
    isFirstWord = false;
  }

  return (character) => {
    if (LETTER_PATTERN.test(character)) {
      word += character;
      // "For" could begin "Forty", but the first word of a reply must not wait.
      if (!isFirstWord && letters.length <= MAX_TOKEN_LENGTH) letters += character;
      return pendingWordCount > 0 || TOKEN_PREFIXES.has(letters);
    }

    readToken(letters);
    readToken(character);
    letters = '';
    if (!WHITESPACE_PATTERN.test(character)) word += character;
    else if (word) endWord();
    if (character === '\n') pendingWordCount = 0;
    return pendingWordCount > 0;
  };
}
