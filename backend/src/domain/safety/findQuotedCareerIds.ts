import { findSalaries } from './salaries/findSalaries.ts';
import {
  findMatchingFigures,
  findUserAmounts,
  repeatsUserAmount,
  type SupportedSalaries,
} from './supportedSalaries.ts';

/** Returns the careers whose salary figures `text` quotes, in order of first quotation. */
export function findQuotedCareerIds(text: string, supported: SupportedSalaries): string[] {
  const userAmounts = findUserAmounts(supported.userTexts);
  const figures = findSalaries(text).flatMap((salary) => {
    const matches = findMatchingFigures(salary, supported.careerFigures);
    // "Your $60k minimum" does not quote a career whose figure is 60,400.
    const isUserAmount = userAmounts.some((amount) => repeatsUserAmount(salary, amount));
    return isUserAmount ? matches.filter(({ amount }) => amount === salary.value) : matches;
  });
  return [...new Set(figures.flatMap(({ careerId }) => careerId ?? []))];
}
