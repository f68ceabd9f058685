import { anyOf } from '../text/anyOf.ts';

const UNITS = 'one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const NUMBER_WORDS = [...UNITS, ...TEENS, ...TENS];

const WORD_VALUES = new Map([
  ['a', 1],
  ...[...UNITS, ...TEENS].map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);

export const SPELLED_BELOW_HUNDRED = anyOf(
  `${anyOf(...TENS)}(?:[- ]${anyOf(...UNITS)})?`,
  ...TEENS,
  ...UNITS,
);
const SPELLED_BELOW_THOUSAND = anyOf(
  `${anyOf('a', ...UNITS)} hundred(?: (?:and )?${SPELLED_BELOW_HUNDRED})?`,
  SPELLED_BELOW_HUNDRED,
);

/** Pattern source for "fifteen" or "two hundred and fifty", without a final scale word. */
export const SPELLED_NUMBER = `${anyOf(
  `${SPELLED_BELOW_THOUSAND}(?: thousand ${SPELLED_BELOW_THOUSAND})?`,
  'a(?= thousand| million)',
)}\\b`;

/** Pattern source for a number in digits, with optional thousands separators and decimals. */
export const NUMERAL = `${anyOf(
  String.raw`\d{1,3}(?:,\d{2})?(?:,\d{3})+(?!\d)`, // 250,000 and 2,50,000
  String.raw`\d{1,3}(?:[ \u00a0\u202f]\d{3}){1,2}(?!,?\d)`, // 250 000
  String.raw`\d+`,
)}(?:\\.\\d+)?`;

const DOT_SEPARATED_THOUSANDS = /^\d{2,3}\.\d{3}$/;

/** Returns the value of `text`, which must match NUMERAL or SPELLED_NUMBER. */
export function parseNumber(text: string): number {
  if (DOT_SEPARATED_THOUSANDS.test(text)) return Number(text.replace('.', ''));
  if (/^\d/.test(text)) return Number(text.replace(/[,\s]/g, ''));

  let thousands = 0;
  let remainder = 0;
  for (const word of text.toLowerCase().split(/[- ]/)) {
    if (word === 'thousand') [thousands, remainder] = [remainder, 0];
    else if (word === 'hundred') remainder *= 100;
    else remainder += WORD_VALUES.get(word) ?? 0;
  }
  return thousands * 1000 + remainder;
}
