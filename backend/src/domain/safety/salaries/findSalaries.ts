import { anyOf } from '../../text/anyOf.ts';
import {
  MIN_IMPLICIT_ANNUAL_SALARY,
  type Period,
  PERIODS_PER_YEAR,
} from '../../money/constants.ts';
import { findMoneyAmounts, type MoneyAmount } from '../../money/findMoneyAmounts.ts';
import { COST_NOUN, FOLLOWING_CUES, PRECEDING_CUES } from './salaryCues.ts';

/** A money amount that states a salary. `period` is inferred when none is written. */
export interface Salary extends MoneyAmount {
  period: Period;
  /** True for "nearly $100,000". */
  isApproximate: boolean;
}

/** Characters on each side of an amount that can affect its classification. */
export const CONTEXT_LENGTH = 120;

/** Larger amounts are market sizes and budgets. */
const MAX_SALARY = 100_000_000;
/** The largest salary that is read as hourly when no period is written. */
const MAX_IMPLICIT_HOURLY_SALARY = 300;

/** In "costs $5,000 here and up to $20,000 there", the cue also covers the second amount. */
const CONTINUATION = '(?:up to|as much as|from|ranging|typically|usually|often)\\b';
const CLAUSE_BOUNDARY_PATTERN = new RegExp(
  anyOf(
    '\\n|(?<!u\\.s)[.!?;][*_)"”]{0,3}\\s',
    `(?:,\\s|\\band |—)(?!${CONTINUATION})`,
    '\\b(?:but|yet|while|whereas|then|so|because|since|once|when|though|although)\\b',
    // A cost word that labels an earlier amount is no cue for a later one: "a $200 exam fee".
    `\\$[\\d,.]{1,12}k?\\*{0,2} (?:in )?(?:\\w+ )?${COST_NOUN}\\b`,
  ),
  'i',
);

const PERIOD_ADJECTIVES: [Period, RegExp][] = [
  ['month', /\bmonthly\b\D*$/],
  ['week', /\bweekly\b\D*$/],
];

/** Returns the salaries in `text`. `precedingText` is the text before it, read only for cues. */
export function findSalaries(text: string, precedingText = ''): Salary[] {
  const fullText = precedingText + text;
  return findMoneyAmounts(text)
    .filter(isPossibleSalary)
    .flatMap((amount) => {
      const precedingWords = readPrecedingWords(
        fullText,
        precedingText.length + amount.phraseStart,
      );
      const followingWords = readFollowingWords(text, amount.phraseEnd);
      return isSalary(amount, precedingWords, followingWords)
        ? [
            {
              ...amount,
              period: inferPeriod(amount, precedingWords),
              isApproximate: PRECEDING_CUES.hedge.test(precedingWords),
            },
          ]
        : [];
    });
}

function isPossibleSalary({ value, currency, period }: MoneyAmount): boolean {
  const annualValue = value * PERIODS_PER_YEAR[period ?? 'year'];
  return (
    value > 0 &&
    value < MAX_SALARY &&
    (currency !== null || annualValue >= MIN_IMPLICIT_ANNUAL_SALARY)
  );
}

/** Cues are tried from the most to the least specific. Without one, a large amount is a salary. */
function isSalary(amount: MoneyAmount, precedingWords: string, followingWords: string): boolean {
  const { value, scale, currency, period } = amount;
  if (PRECEDING_CUES.earnVerb.test(precedingWords)) return true;
  if (FOLLOWING_CUES.cost.test(followingWords)) return false;
  if (FOLLOWING_CUES.salary.test(followingWords)) return true;
  if (currency === null && isCount(amount, precedingWords, followingWords)) return false;
  if (currency === 'other' && PRECEDING_CUES.weight.test(precedingWords)) return false;
  if (PRECEDING_CUES.adjacentCost.test(precedingWords)) return false;
  if (PRECEDING_CUES.salary.test(precedingWords)) return true;
  if (PRECEDING_CUES.cost.test(precedingWords) || PRECEDING_CUES.purchase.test(precedingWords))
    return false;

  // Without a currency, only a period or the "250k" notation marks a number as money.
  if (currency === null) return period ? period !== 'day' : scale === 1000;
  return (
    period === 'hour' ||
    period === 'year' ||
    value * PERIODS_PER_YEAR[period ?? 'year'] >= MIN_IMPLICIT_ANNUAL_SALARY
  );
}

function isCount({ period }: MoneyAmount, precedingWords: string, followingWords: string): boolean {
  const followingCue = period ? FOLLOWING_CUES.jobCount : FOLLOWING_CUES.count;
  return PRECEDING_CUES.count.test(precedingWords) || followingCue.test(followingWords);
}

function inferPeriod({ value, period }: MoneyAmount, precedingWords: string): Period {
  const adjectivePeriod = PERIOD_ADJECTIVES.find(([, pattern]) =>
    pattern.test(precedingWords),
  )?.[0];
  return period ?? adjectivePeriod ?? (value <= MAX_IMPLICIT_HOURLY_SALARY ? 'hour' : 'year');
}

/** Returns the words from `index` to the next punctuation mark. */
function readFollowingWords(text: string, index: number): string {
  const [clause = ''] = text.slice(index, index + CONTEXT_LENGTH).split(/[\n.,;:!?()|—–]| - /, 1);
  return normalizeWords(clause);
}

/** Returns the words from the start of the clause to `index`. */
function readPrecedingWords(text: string, index: number): string {
  const context = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  return normalizeWords(context.split(CLAUSE_BOUNDARY_PATTERN).at(-1) ?? '');
}

function normalizeWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/[~≈]/g, ' about ')
    .replace(/['’,.]/g, '')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}
