import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type {
  CareerProfile,
  CareerSummary,
  Region,
  SalaryPeriod,
  SalaryRange,
} from '../generated/api';
import { EDUCATION_LABELS } from './careerLabels';
import { formatRegionSuffix, getRegionName, isUsState } from './regions';
import { formatDollars, formatSalary, formatThousands, SALARY_PERIOD_LABELS } from './salary';

const MAX_DATA_AGE_MONTHS = 12;

/** True from the day after `dataAsOf`, an ISO date, is 12 months old. */
export function isDataStale(dataAsOf: string, now: Date): boolean {
  return startOfDay(now) > addMonths(parseISO(dataAsOf), MAX_DATA_AGE_MONTHS);
}

/** "$83K (OH) · Bachelor’s". */
export function formatCareerSubtitle(career: CareerSummary): string {
  const salary = formatSalary(career, { isCompact: true }) + formatRegionSuffix(career.region);
  return `${salary} · ${EDUCATION_LABELS[career.educationLevel].short}`;
}

/** "median (OH)". A national figure says "(US)" when the user has another region. */
export function formatMedianLabel(salaryRegion: Region, userRegion: Region | null): string {
  const isNationalFallback = salaryRegion === 'US' && (userRegion ?? 'US') !== 'US';
  return `median${isNationalFallback ? ' (US)' : formatRegionSuffix(salaryRegion)}`;
}

/** "$67K–$105K", "$14.20–$98.00" or, with a top-coded figure, "$90K–$239K+". */
export function formatSalaryRange(range: SalaryRange): string {
  const amounts = [...new Set([range.salaryLow, range.salaryHigh])].map((amount) =>
    range.salaryPeriod === 'hour' ? formatDollars(amount, 'hour') : formatThousands(amount),
  );
  return amounts.join('–') + (range.topCodedFigures.includes('high') ? '+' : '');
}

function formatSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

export function formatGrowth(growthPercent: number): string {
  return `${formatSign(growthPercent)}${Math.abs(growthPercent).toFixed(1)}%`;
}

/** BLS rounds openings to the nearest hundred, so 0 means fewer than 50. */
export function formatOpenings(annualOpenings: number): string {
  return annualOpenings === 0 ? 'Under 50' : annualOpenings.toLocaleString('en-US');
}

/** "+$34,750" or "−$2.50 an hour". */
export function formatSalaryDifference(difference: number, period: SalaryPeriod): string {
  const amount = `${formatSign(difference)}${formatDollars(Math.abs(difference), period)}`;
  return period === 'hour' ? `${amount} ${SALARY_PERIOD_LABELS.hour}` : amount;
}

/** The national median (beside a state's figures), currency, release date and survey period. */
export function formatSalaryCitation(profile: CareerProfile): string {
  const { region, nationalSalary, currency, dataAsOf, salarySurveyPeriod } = profile;
  const release = `As of ${format(parseISO(dataAsOf), 'MMM d, yyyy')} (${salarySurveyPeriod} survey)`;
  return isUsState(region)
    ? `US median ${formatSalary(nationalSalary)} · ${currency}\n${release}`
    : `${currency} · ${release}`;
}

function describeRegionFallback({ region, requestedRegion }: CareerProfile): string | null {
  if (region === requestedRegion) return null;
  return isUsState(requestedRegion)
    ? `There are no ${getRegionName(requestedRegion)} figures for this career, so these are for the whole US.`
    : 'These figures are for the US. Salaries where you live may differ.';
}

/** The ways in which the salary figures differ from what a reader would assume. */
export function listSalaryNotes(profile: CareerProfile): string[] {
  const { salaryPeriod, blsGroupTitle } = profile;
  return [
    describeRegionFallback(profile),
    salaryPeriod === 'hour'
      ? 'Pay is hourly, because this work is rarely full-time all year.'
      : null,
    blsGroupTitle &&
      `Salary, growth, openings and education are for the wider group “${blsGroupTitle}”.`,
  ].filter((note) => note !== null);
}
