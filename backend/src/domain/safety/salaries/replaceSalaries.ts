import type { Salary } from './findSalaries.ts';

const PLACEHOLDER = '[no data]';
const PLACEHOLDER_RANGE_PATTERN = /\[no data\] ?[-–—] ?\[no data\]/g;

/** Returns `text` from `startIndex`, with a placeholder for each unsupported one of `salaries`. */
export function replaceSalaries(
  text: string,
  startIndex: number,
  salaries: Salary[],
  isSupported: (salary: Salary) => boolean,
): string {
  let output = '';
  let index = startIndex;
  for (const [salaryIndex, salary] of salaries.entries()) {
    const amountText = text.slice(Math.max(index, salary.start), salary.end);
    const nextSalary = salaries[salaryIndex + 1];
    // "$66" in "$66–250K" would change its meaning if only "250K" were replaced.
    const losesScale =
      salary.scale > 1 && /\d$/.test(amountText) && nextSalary && !isSupported(nextSalary);
    if (isSupported(salary) && !losesScale) continue;

    output += text.slice(index, salary.start) + createPlaceholder(amountText);
    index = salary.end;
  }
  return (output + text.slice(index)).replace(PLACEHOLDER_RANGE_PATTERN, PLACEHOLDER);
}

/** Keeps the emphasis markers inside "**250,000** dollars", so that the Markdown stays balanced. */
function createPlaceholder(amountText: string): string {
  const numberIndex = Math.max(0, amountText.search(/\d/));
  const extractMarkers = (part: string): string => part.replace(/[^*_]/g, '');
  return (
    extractMarkers(amountText.slice(0, numberIndex)) +
    PLACEHOLDER +
    extractMarkers(amountText.slice(numberIndex))
  );
}
