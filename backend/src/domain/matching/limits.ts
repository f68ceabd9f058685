import type { CareerRecord } from '../../schemas/catalog.ts';
import type { LimitName } from '../../schemas/fit.ts';
import { formatSalary, getAnnualMedian } from '../careers/salary.ts';
import type { TypedValues } from '../memory/typedFacts.ts';
import { formatDuration } from '../text/text.ts';

export function listBrokenLimitNames(
  { minSalary, maxTrainingMonths, region }: TypedValues,
  career: CareerRecord,
  trainingMonths: number,
): LimitName[] {
  const names: LimitName[] = [];
  if (minSalary !== null && (getAnnualMedian(career, region) ?? 0) < minSalary)
    names.push('minSalary');
  if (maxTrainingMonths !== null && trainingMonths > maxTrainingMonths)
    names.push('maxTrainingMonths');
  return names;
}

export function describeSalaryLimit(
  { minSalary, region }: TypedValues,
  career: CareerRecord,
): string {
  const median = getAnnualMedian(career, region);
  const minimum = `your minimum of ${formatSalary(minSalary ?? 0, 'year')}`;
  return median === null
    ? `The work is hourly and rarely full-time, so it may not reach ${minimum}.`
    : `The median of ${formatSalary(median, 'year')} is below ${minimum}.`;
}

export function describeTrainingLimit(
  { maxTrainingMonths }: TypedValues,
  trainingMonths: number,
): string {
  const training = `Training can take ${formatDuration(trainingMonths)}`;
  return maxTrainingMonths
    ? `${training}, more than your limit of ${formatDuration(maxTrainingMonths)}.`
    : `${training}, and you have no time for more training.`;
}
