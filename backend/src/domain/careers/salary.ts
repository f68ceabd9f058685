import type { CareerRecord, Salary } from '../../schemas/catalog.ts';
import type { SalaryPeriod } from '../../schemas/careerEnums.ts';

export const NATIONAL_REGION = 'US';

export interface RegionalSalary extends Salary {
  region: string;
}

const AMOUNT_FORMATS: Record<SalaryPeriod, Intl.NumberFormat> = {
  year: new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: 'USD',
    maximumFractionDigits: 0,
  }),
  hour: new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' }),
};

/** The state's figures where it has them, else the national ones. */
export function getRegionalSalary(career: CareerRecord, region: string | null): RegionalSalary {
  const stateSalary = region && career.stateSalaries[region];
  return stateSalary
    ? { ...stateSalary, region }
    : { ...career.figures.salary, region: NATIONAL_REGION };
}

/**
 * Null for an hourly-only career. BLS publishes no yearly figure for these because the work is
 * rarely full-time, so they cannot be said to meet a yearly floor.
 */
export function getAnnualMedian(career: CareerRecord, region: string | null): number | null {
  const salary = (region && career.stateSalaries[region]) || career.figures.salary;
  return salary.period === 'year' ? salary.median : null;
}

/** The change in median from one salary to another; null when their periods differ. */
export function getMedianDifference(from: Salary, to: Salary): number | null {
  return from.period === to.period ? Math.round((to.median - from.median) * 100) / 100 : null;
}

export function formatSalary(amount: number, period: SalaryPeriod): string {
  return `${AMOUNT_FORMATS[period].format(amount)} ${period === 'year' ? 'a year' : 'an hour'}`;
}
