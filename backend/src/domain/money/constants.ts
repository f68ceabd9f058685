/** 2,080 is 40 hours a week for 52 weeks, the basis of BLS annual salaries. */
export const PERIODS_PER_YEAR = { year: 1, month: 12, week: 52, day: 260, hour: 2080 };
export type Period = keyof typeof PERIODS_PER_YEAR;

/** The smallest amount that is read as an annual salary when no period is written. */
export const MIN_IMPLICIT_ANNUAL_SALARY = 10_000;
