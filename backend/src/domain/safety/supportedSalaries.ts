import { MIN_IMPLICIT_ANNUAL_SALARY, type Period, PERIODS_PER_YEAR } from '../money/constants.ts';
import { findMoneyAmounts, type MoneyAmount } from '../money/findMoneyAmounts.ts';
import { findSalaries, type Salary } from './salaries/findSalaries.ts';

interface CareerFigure {
  /** Null for a supplied difference between careers. */
  careerId: string | null;
  amount: number;
  period: 'year' | 'hour';
}

/** The sources of the salaries that a reply may state. */
export interface SupportedSalaries {
  careerFigures: CareerFigure[];
  /** The user's messages and facts. */
  userTexts: string[];
}

/** The largest relative error of an approximate salary: "nearly $100,000" for 97,550. */
const MAX_ROUNDING_RATIO = 0.03;
/** Rounding to the nearest of these units is allowed for small figures too: "$4K" for 4,400. */
const ROUNDING_UNITS: Record<Period, number> = {
  year: 1000,
  month: 100,
  week: 10,
  day: 10,
  hour: 1,
};
/** Negotiation advice may name a salary up to this multiple of the user's own amount. */
const MAX_NEGOTIATION_RATIO = 1.25;

/** Returns the figures nearest to `salary` among those that it states within rounding. */
export function findMatchingFigures(salary: Salary, figures: CareerFigure[]): CareerFigure[] {
  if (salary.currency === 'other') return [];
  const matches = figures.flatMap((figure) => {
    const expected = convertPeriod(figure.amount, figure.period, salary.period);
    return isRoundedFrom(salary, expected)
      ? [{ figure, error: Math.abs(salary.value - expected) }]
      : [];
  });
  const minError = Math.min(...matches.map(({ error }) => error));
  return matches.filter(({ error }) => error === minError).map(({ figure }) => figure);
}

/** Returns the money in `userTexts`. Ages, durations and years are left out. */
export function findUserAmounts(userTexts: string[]): MoneyAmount[] {
  const isMoney = ({ value, scale, currency, period }: MoneyAmount): boolean =>
    currency !== null || period !== null || scale > 1 || value >= MIN_IMPLICIT_ANNUAL_SALARY;
  // findSalaries adds the inferred period of "I make $25".
  return userTexts.flatMap((text) => [
    ...findMoneyAmounts(text).filter(isMoney),
    ...findSalaries(text),
  ]);
}

/** True if `salary` repeats `userAmount`, within rounding and in any period. */
export function repeatsUserAmount(salary: Salary, userAmount: MoneyAmount): boolean {
  return listUserValues(userAmount, salary.period).some((value) => isRoundedFrom(salary, value));
}

export function isInNegotiationRange(salary: Salary, userAmount: MoneyAmount): boolean {
  return listUserValues(userAmount, salary.period).some(
    (value) => salary.value >= value && salary.value <= value * MAX_NEGOTIATION_RATIO,
  );
}

/** An amount without a period is read both as annual and as already being in `targetPeriod`. */
function listUserValues({ value, period }: MoneyAmount, targetPeriod: Period): number[] {
  const sourcePeriods: Period[] = period ? [period] : ['year', targetPeriod];
  return sourcePeriods.map((sourcePeriod) => convertPeriod(value, sourcePeriod, targetPeriod));
}

function convertPeriod(value: number, sourcePeriod: Period, targetPeriod: Period): number {
  return (value * PERIODS_PER_YEAR[sourcePeriod]) / PERIODS_PER_YEAR[targetPeriod];
}

function isRoundedFrom({ value, period, isApproximate }: Salary, expected: number): boolean {
  const error = Math.abs(value - expected);
  const maxError = Math.max(expected * MAX_ROUNDING_RATIO, ROUNDING_UNITS[period] / 2);
  // Without a hedge, "$100,000" claims to be right to the thousand.
  const precision = Math.min(
    getPrecision(value),
    isApproximate ? Infinity : ROUNDING_UNITS[period],
  );
  return error < precision && error <= maxError;
}

/** Returns the unit of the last non-zero digit: 1,000 for 98,000 and 0.1 for 46.90. */
function getPrecision(value: number): number {
  const cents = String(Math.round(value * 100));
  const trailingZeroCount = cents.length - cents.replace(/0+$/, '').length;
  return 10 ** trailingZeroCount / 100;
}
