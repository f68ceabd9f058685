import type { SalaryPeriod, SalaryRange } from '../generated/api';

export const SALARY_PERIOD_LABELS: Record<SalaryPeriod, string> = {
  year: 'a year',
  hour: 'an hour',
};

const FIGURE_FIELDS = { low: 'salaryLow', median: 'salaryMedian', high: 'salaryHigh' } as const;

/** "$82,510" for a yearly amount and "$23.50" for an hourly one. `amount` is not negative. */
export function formatDollars(amount: number, period: SalaryPeriod = 'year'): string {
  const digitCount = period === 'hour' ? 2 : 0;
  return `$${amount.toLocaleString('en-US', { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount })}`;
}

/** "$98K". */
export function formatThousands(amount: number): string {
  return `${formatDollars(Math.round(amount / 1000))}K`;
}

interface SalaryFormat {
  figure?: keyof typeof FIGURE_FIELDS;
  /** Rounds a yearly salary to thousands. */
  isCompact?: boolean;
}

/** "$82,510", "$98K", "$23.50 an hour" or "$239,200 or more". */
export function formatSalary(
  range: SalaryRange,
  { figure = 'median', isCompact = false }: SalaryFormat = {},
): string {
  const amount = range[FIGURE_FIELDS[figure]];
  const suffix = range.topCodedFigures.includes(figure) ? ' or more' : '';
  if (range.salaryPeriod === 'hour') {
    return `${formatDollars(amount, 'hour')} ${SALARY_PERIOD_LABELS.hour}${suffix}`;
  }
  return `${isCompact ? formatThousands(amount) : formatDollars(amount)}${suffix}`;
}
