import { createSalaryRedactor } from './createSalaryRedactor.ts';
import type { SupportedSalaries } from './supportedSalaries.ts';

/** Replaces each salary in `text` that `supported` does not account for with "[no data]". */
export function redactUnsupportedSalaries(text: string, supported: SupportedSalaries): string {
  const redactor = createSalaryRedactor(supported);
  return redactor.push(text) + redactor.flush();
}
