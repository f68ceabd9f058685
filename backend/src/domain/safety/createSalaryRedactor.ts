import type { MoneyAmount } from '../money/findMoneyAmounts.ts';
import { createAmountTracker } from './salaries/createAmountTracker.ts';
import { CONTEXT_LENGTH, findSalaries, type Salary } from './salaries/findSalaries.ts';
import { replaceSalaries } from './salaries/replaceSalaries.ts';
import {
  findMatchingFigures,
  findUserAmounts,
  isInNegotiationRange,
  repeatsUserAmount,
  type SupportedSalaries,
} from './supportedSalaries.ts';

interface SalaryRedactor {
  /** Returns the text that is safe to show now, which may be empty. */
  push(chunk: string): string;
  /** Returns the text that is still buffered. Call it once, after the last chunk. */
  flush(): string;
}

/** Emitted characters that are parsed again, since they can begin an amount: "a hundred". */
const OVERLAP_LENGTH = 16;

/**
 * Redacts unsupported salaries from streamed text. Segment boundaries depend only on the
 * characters, so the concatenated output is the same however the text is split into chunks.
 */
export function createSalaryRedactor({
  careerFigures,
  userTexts,
}: SupportedSalaries): SalaryRedactor {
  const isAmountPending = createAmountTracker();
  let userAmounts: MoneyAmount[] | undefined;
  let precedingText = '';
  let buffer = '';

  function isSupported(salary: Salary): boolean {
    if (findMatchingFigures(salary, careerFigures).length > 0) return true;
    // Parsed on first use, since most replies quote only career figures.
    userAmounts ??= findUserAmounts(userTexts);
    return userAmounts.some(
      (amount) => repeatsUserAmount(salary, amount) || isInNegotiationRange(salary, amount),
    );
  }

  function flush(): string {
    const context = precedingText.slice(-CONTEXT_LENGTH - OVERLAP_LENGTH, -OVERLAP_LENGTH);
    const overlap = precedingText.slice(-OVERLAP_LENGTH);
    const segment = overlap + buffer;
    precedingText = context + segment;
    buffer = '';

    const salaries = findSalaries(segment, context).filter(({ end }) => end > overlap.length);
    return replaceSalaries(segment, overlap.length, salaries, isSupported);
  }

  function push(chunk: string): string {
    let output = '';
    for (const character of chunk.split('')) {
      if (isAmountPending(character)) {
        buffer += character;
      } else if (buffer) {
        buffer += character;
        output += flush();
      } else {
        precedingText += character;
        output += character;
      }
    }
    return output;
  }

  return { push, flush };
}
