import { findMatches } from '../text/findMatches.ts';
import type { Period } from './constants.ts';
import {
  AMOUNT_PATTERN,
  AND_PATTERN,
  BETWEEN_PATTERN,
  PERIOD_PATTERNS,
  RANGE_SEPARATOR_PATTERN,
  RETIREMENT_PLAN_PATTERN,
  SCALES,
  US_CURRENCY_PATTERN,
} from './moneyPatterns.ts';
import { parseNumber } from './numbers.ts';

export interface MoneyAmount {
  /** Span of the number with its currency and scale: "$98K". */
  start: number;
  end: number;
  /** Span that also covers the period and the other bound of a range: "$80–98K a year". */
  phraseStart: number;
  phraseEnd: number;
  /** 98,000 for "$98K". */
  value: number;
  /** 1,000 for "$98K"; 1 when no scale is written. */
  scale: number;
  currency: 'USD' | 'other' | null;
  period: Period | null;
}

/** Characters beside an amount that are searched for its period or for "between". */
const CONTEXT_LENGTH = 30;

/**
 * Returns every number in `text` that could be money, in order. Bare numbers such as "2035" are
 * included with a null currency, since only the caller's context can tell what they are.
 */
export function findMoneyAmounts(text: string): MoneyAmount[] {
  const amounts: MoneyAmount[] = [];
  for (const match of findMatches(text, AMOUNT_PATTERN)) {
    if (RETIREMENT_PLAN_PATTERN.test(match[0])) continue;
    const amount = parseAmount(text, match);
    const previousAmount = amounts.at(-1);
    if (previousAmount && isRange(text, previousAmount, amount)) {
      amounts.splice(-1, 1, ...shareRangeUnits(previousAmount, amount));
    } else {
      amounts.push(amount);
    }
  }
  return amounts;
}

function parseAmount(text: string, match: RegExpExecArray): MoneyAmount {
  const { prefix = '', number = '', scale: scaleWord = '', suffix = '' } = match.groups ?? {};
  const scale = SCALES[scaleWord.toLowerCase()] ?? 1;
  const end = match.index + match[0].length;
  const { period, length } = parsePeriod(text.slice(end, end + CONTEXT_LENGTH));
  return {
    start: match.index,
    end,
    phraseStart: match.index,
    phraseEnd: end + length,
    value: applyScale(parseNumber(number), scale),
    scale,
    currency: parseCurrency(prefix, suffix),
    period,
  };
}

/** Rounds to cents, since 64.1 * 1000 is not exact in floating point. */
function applyScale(value: number, scale: number): number {
  return Math.round(value * scale * 100) / 100;
}

function parseCurrency(prefix: string, suffix: string): MoneyAmount['currency'] {
  if (!prefix && !suffix) return null;
  return US_CURRENCY_PATTERN.test(prefix) && US_CURRENCY_PATTERN.test(suffix) ? 'USD' : 'other';
}

function parsePeriod(followingText: string): { period: Period | null; length: number } {
  for (const [period, pattern] of PERIOD_PATTERNS) {
    const match = pattern.exec(followingText);
    if (match) return { period, length: match[0].length };
  }
  return { period: null, length: 0 };
}

function isRange(text: string, low: MoneyAmount, high: MoneyAmount): boolean {
  // In "Step 2 - $60K" the currency sign starts a separate amount.
  const startsCurrency = low.currency === null && /\W/.test(text.charAt(high.start));
  if (startsCurrency || low.value >= high.value) return false;

  const separator = text.slice(low.phraseEnd, high.start);
  if (RANGE_SEPARATOR_PATTERN.test(separator)) return true;
  const precedingText = text.slice(Math.max(0, low.start - CONTEXT_LENGTH), low.start);
  return AND_PATTERN.test(separator) && BETWEEN_PATTERN.test(precedingText);
}

/** Gives both bounds of "$80–120K a year" the currency, scale and period that are written once. */
function shareRangeUnits(low: MoneyAmount, high: MoneyAmount): MoneyAmount[] {
  const sharesScale = low.scale === 1 && low.value * high.scale < high.value;
  return [
    {
      ...low,
      ...(sharesScale && { value: applyScale(low.value, high.scale), scale: high.scale }),
      phraseEnd: high.phraseEnd,
      currency: low.currency ?? high.currency,
      period: low.period ?? high.period,
    },
    {
      ...high,
      phraseStart: low.phraseStart,
      currency: high.currency ?? low.currency,
      period: high.period ?? low.period,
    },
  ];
}
