import { MIN_IMPLICIT_ANNUAL_SALARY, PERIODS_PER_YEAR } from './constants.ts';
import { findMoneyAmounts, type MoneyAmount } from './findMoneyAmounts.ts';

/** Annual values outside these bounds are typing errors, such as "60 a year" or "60k an hour". */
const MIN_ANNUAL_SALARY = 1_000;
const MAX_ANNUAL_SALARY = 1_000_000;

const ALLOWED_PREFIX = /^(?:at least|min(?:imum)?|about|around|over|~)?$/i;
const ALLOWED_SUFFIX = /^(?:\+|or more|min(?:imum)?|usd)?\.?$/i;

/** Returns `amount` in whole USD a year, or null if its currency or period rules that out. */
export function convertToAnnualSalary({ value, currency, period }: MoneyAmount): number | null {
  if (currency === 'other') return null;
  const annualSalary = Math.round(value * PERIODS_PER_YEAR[period ?? 'year']);
  const minimum = period ? MIN_ANNUAL_SALARY : MIN_IMPLICIT_ANNUAL_SALARY;
  return annualSalary >= minimum && annualSalary <= MAX_ANNUAL_SALARY ? annualSalary : null;
}

/** Parses a typed salary ("60k", "$25/hr") as USD a year. Ambiguous or non-USD input gives null. */
export function parseAnnualSalary(input: string): number | null {
  const text = input.normalize('NFKC').replace(/\s+/g, ' ');
  const [amount, ...otherAmounts] = findMoneyAmounts(text);
  if (!amount || otherAmounts.length > 0) return null;

  const isWholeInput =
    ALLOWED_PREFIX.test(text.slice(0, amount.phraseStart).trim()) &&
    ALLOWED_SUFFIX.test(text.slice(amount.phraseEnd).trim());
  return isWholeInput ? convertToAnnualSalary(amount) : null;
}
