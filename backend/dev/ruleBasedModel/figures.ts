import { describeEntryEducation } from '../../src/domain/careers/education.ts';
import {
  formatSalary,
  NATIONAL_REGION,
  type RegionalSalary,
} from '../../src/domain/careers/salary.ts';
import { getRegionName } from '../../src/domain/regions/regions.ts';
import type { ContextCareer } from '../../src/domain/replies/replyContext.ts';
import type { OptionalText } from './replyDraft.ts';
import { findUnusedSentence, type Turn } from './turn.ts';

/** "US" or "Ohio", to precede "median". */
export function formatRegion(region: string): string {
  return region === NATIONAL_REGION ? region : getRegionName(region);
}

/** "**$63,190** a year". The low and high follow the median, so they omit "a year". */
export function formatFigure(salary: RegionalSalary, figure: 'low' | 'median' | 'high'): string {
  const fullAmount = formatSalary(salary[figure], salary.period).replace(/^\S+/, '**$&**');
  const amount = figure === 'median' ? fullAmount : fullAmount.replace(' a year', '');
  return salary.topCodedFigures?.includes(figure) ? `${amount} or more` : amount;
}

/** "US median **$63,190** a year" */
export function formatMedian({ salary }: ContextCareer): string {
  return `${formatRegion(salary.region)} median ${formatFigure(salary, 'median')}`;
}

/** "jobs up 9.2% by 2035" */
export function formatGrowth({ career }: ContextCareer, { release }: Turn): string {
  const { growthPercent } = career.figures;
  if (growthPercent === 0) return `jobs level through ${release.projectionEndYear}`;
  return `jobs ${growthPercent < 0 ? 'down' : 'up'} ${Math.abs(growthPercent)}% by ${release.projectionEndYear}`;
}

/** "usually needs an apprenticeship" */
export function formatEntryRequirement({ career }: ContextCareer): string {
  const { figures } = career;
  const requirement =
    figures.trainingLevel === 'apprenticeship'
      ? 'an apprenticeship'
      : describeEntryEducation(career);
  return `usually needs ${requirement}${figures.experienceLevel === 'none' ? '' : ' plus experience'}`;
}

export function describeSalaryDifference(
  turn: Turn,
  from: ContextCareer,
  to: ContextCareer,
): OptionalText {
  const difference = turn.salaryDifferences.find(
    ({ fromCareerId, toCareerId }) =>
      fromCareerId === from.career.id && toCareerId === to.career.id,
  );
  if (!difference || difference.amount === 0) return null;
  const { amount, period, region } = difference;
  return `The ${formatRegion(region)} median is ${formatSalary(Math.abs(amount), period)} ${amount > 0 ? 'higher' : 'lower'}.`;
}

export function describeRegionCaveat(turn: Turn): OptionalText {
  const { region } = turn.profile;
  const isAbroad = region !== null && !region.startsWith(NATIONAL_REGION);
  return findUnusedSentence(
    turn,
    isAbroad && 'My figures and entry rules are for the US, so check them locally.',
  );
}
