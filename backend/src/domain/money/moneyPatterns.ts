import { anyOf } from '../text/anyOf.ts';
import type { Period } from './constants.ts';
import { NUMERAL, SPELLED_NUMBER } from './numbers.ts';

export const SCALES: Record<string, number> = {
  k: 1e3,
  grand: 1e3,
  thousand: 1e3,
  m: 1e6,
  mil: 1e6,
  million: 1e6,
  b: 1e9,
  bn: 1e9,
  billion: 1e9,
};

export const CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD', 'INR', 'JPY', 'CHF'];

/** Spaces and Markdown emphasis between the parts of an amount; never a line break. */
const GAP = String.raw`[ \u00a0\u202f*_]{0,5}`;
const WORD_START = String.raw`(?<![a-z\d]|\d[.,])`;
const WORD_END = '(?![a-z])';
/** The "s" of "the mid-$150Ks". */
const PLURAL_K = '(?:(?<=k)s)?';

const CURRENCY_CODE = anyOf(...CURRENCY_CODES);
export const CURRENCY_SIGNS = [...'$£€¥₹₩₱₦₽'];
const CURRENCY_SIGN = `[${CURRENCY_SIGNS.join('')}]`;
const CURRENCY_PREFIX = anyOf(
  `${WORD_START}${CURRENCY_CODE}(?: ?\\$)?`,
  `${WORD_START}(?:US|CA?|AU?|NZ)\\$`,
  CURRENCY_SIGN,
);
const CURRENCY_SUFFIX = anyOf(
  '(?:(?:US|U\\.S\\.|Canadian|Australian) )?dollars?',
  'bucks|euros?|rupees|yen',
  '(?<=(?:\\d{3}|k|thousand) )pounds', // "50 pounds" is a weight
  `${anyOf(CURRENCY_CODE, CURRENCY_SIGN)}(?! ?\\$?\\d)`, // unless it starts the next amount
);

/** Groups: prefix, number, scale, suffix. */
export const AMOUNT_PATTERN = new RegExp(
  anyOf(`(?<prefix>${CURRENCY_PREFIX})${GAP}`, WORD_START) +
    `(?<number>${NUMERAL}|${SPELLED_NUMBER})` +
    `(?:${GAP}(?<scale>${anyOf(...Object.keys(SCALES))})${PLURAL_K}${WORD_END}(?!-12\\b|\\.[a-z]\\.))?` + // not K-12, M.D.
    `(?:${GAP}(?<suffix>${CURRENCY_SUFFIX})${WORD_END})?`,
  'gi',
);

/** "$60k+ a year", "$5 more an hour" */
const PERIOD_START = `^\\+?${GAP}(?:(?:or )?(?:more|less|extra) )?`;
const PER = anyOf('/ ?', '-?(?:an?|per|each|every)[- ]');

function createPeriodPattern(units: string, adverbs: string): RegExp {
  return new RegExp(PERIOD_START + anyOf(PER + anyOf(units), adverbs) + WORD_END, 'i');
}

/** Each pattern is matched against the text that follows an amount. */
export const PERIOD_PATTERNS: [Period, RegExp][] = [
  ['year', createPeriodPattern('year|yr|y|annum', 'annually|annual|yearly|p\\.?a')],
  ['month', createPeriodPattern('month|mth|mo', 'monthly')],
  ['week', createPeriodPattern('week|wk', 'weekly')],
  ['day', createPeriodPattern('day', 'daily')],
  ['hour', createPeriodPattern('hour|hr|h', 'hourly|p/?h')],
];

export const RANGE_SEPARATOR_PATTERN = new RegExp(`^${GAP}(?:[-‑–—−]|to)${GAP}$`, 'i');
export const AND_PATTERN = new RegExp(`^${GAP}and${GAP}$`, 'i');
export const BETWEEN_PATTERN = new RegExp(`between(?: about| roughly| around)?${GAP}$`, 'i');
export const US_CURRENCY_PATTERN = /^(?:usd|us|u\.s\.)? ?(?:\$|dollars?|bucks)?$/i;
export const RETIREMENT_PLAN_PATTERN = /^(?:401 ?ks?|403 ?b|457 ?b)$/i;
