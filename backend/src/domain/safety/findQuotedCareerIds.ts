import type { MoneyAmount } from '../money/findMoneyAmounts.ts';
import { findSalaries } from './salaries/findSalaries.ts';
import {
  findMatchingFigures,
  findUserAmounts,
  repeatsUserAmount,
  type SupportedSalaries,
} from './supportedSalaries.ts';

/** Returns the careers whose salary figures `text` quotes, in order of first quotation. */
export function findQuotedCareerIds(text: string, supported: SupportedSalaries): string[] {
  let userAmounts: MoneyAmount[] | undefined;
  const figures = findSalaries(text).flatMap((salary) => {
    const matches = findMatchingFigures(salary, supported.careerFigures);
    const exactMatches = matches.filter(({ amount }) => amount === salary.value);
    if (exactMatches.length === matches.length) return matches;
    // "Your $60k minimum" does not quote a career whose figure is 60,400.
    userAmounts ??= findUserAmounts(supported.userTexts);
    return userAmounts.some((amount) => repeatsUserAmount(salary, amount)) ? exactMatches : matches;
  });
  return [...new Set(figures.flatMap(({ careerId }) => careerId ?? []))];
}
