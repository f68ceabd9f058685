import { z } from 'zod';
import { parseAnnualSalary } from '../domain/money/parseAnnualSalary.ts';

const SALARY_MESSAGE = 'Enter a yearly amount in US dollars, such as 60,000 or 60k.';

const salaryInputSchema = z.union([z.number(), z.string().max(40, SALARY_MESSAGE)], SALARY_MESSAGE);

/** The user's own minimum. An implausible amount, such as "60", is a typing error. */
export const minSalarySchema = salaryInputSchema
  .transform((input) => (typeof input === 'string' ? parseAnnualSalary(input) : Math.round(input)))
  .pipe(z.number(SALARY_MESSAGE).min(1_000, SALARY_MESSAGE).max(10_000_000, SALARY_MESSAGE));

/** A list filter, for which every whole number is valid. */
export const salaryFilterSchema = salaryInputSchema
  .transform(String)
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : parseAnnualSalary(text)))
  .pipe(z.number(SALARY_MESSAGE));
