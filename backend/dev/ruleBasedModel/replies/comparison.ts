import { getMedianDifference } from '../../../src/domain/careers/salary.ts';
import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import { describeDrawbacks, describeEvidence, getFitScore, isFirstGuess } from '../cards.ts';
import {
  describeRegionCaveat,
  formatEntryRequirement,
  formatGrowth,
  formatMedian,
} from '../figures.ts';
import { suggestNextStep } from '../nextSteps.ts';
import type { OptionalText, ReplyDraft } from '../replyDraft.ts';
import { listSubjects } from '../subjects.ts';
import type { Turn } from '../turn.ts';
import {
  formatBullets,
  formatName,
  formatTitle,
  joinSentences,
  joinWithAnd,
  lowerCaseFirstLetter,
} from '../wording.ts';

const MAX_ADVANTAGE_COUNT = 2;
const MIN_GROWTH_DIFFERENCE_PERCENT = 2;
const MIN_SALARY_DIFFERENCE_RATIO = 0.05;

function hasHigherSalary({ salary }: ContextCareer, other: ContextCareer): boolean {
  const difference = getMedianDifference(other.salary, salary) ?? 0;
  return difference >= MIN_SALARY_DIFFERENCE_RATIO * other.salary.median;
}

function listComparedCareers(turn: Turn): ContextCareer[] {
  if (turn.careers.length <= 2) return turn.careers;
  const currentRole = turn.careers.filter(({ relation }) => relation === 'current_role');
  return [...listSubjects(turn), ...currentRole];
}

function describeCareer(turn: Turn, subject: ContextCareer): string {
  const entry =
    subject.career === turn.profile.currentCareer
      ? 'your current role'
      : formatEntryRequirement(subject);
  return `**${formatTitle(subject)}:** ${formatMedian(subject)}, ${formatGrowth(subject, turn)}, ${entry}`;
}

/** Where `subject` beats `other`: "pays more and is growing faster". Empty when it does not. */
function describeAdvantages(subject: ContextCareer, other: ContextCareer): string {
  const advantages = [
    hasHigherSalary(subject, other) && 'pays more',
    subject.assessment.trainingMonths < other.assessment.trainingMonths && 'takes less training',
    subject.career.figures.growthPercent - other.career.figures.growthPercent >=
      MIN_GROWTH_DIFFERENCE_PERCENT && 'has the better outlook',
  ].filter((advantage) => advantage !== false);
  return joinWithAnd(advantages.slice(0, MAX_ADVANTAGE_COUNT));
}

/** Fewest broken limits first, then best fit, least training, highest salary and best outlook. */
function rankOptions(options: ContextCareer[]): ContextCareer[] {
  return options.toSorted(
    (first, second) =>
      first.assessment.brokenLimits.length - second.assessment.brokenLimits.length ||
      getFitScore(second) - getFitScore(first) ||
      first.assessment.trainingMonths - second.assessment.trainingMonths ||
      Number(hasHigherSalary(second, first)) - Number(hasHigherSalary(first, second)) ||
      second.career.figures.growthPercent - first.career.figures.growthPercent,
  );
}

function describeTradeOff(best: ContextCareer, alternative: ContextCareer): OptionalText {
  const drawback = describeDrawbacks(best);
  if (drawback) return `The catch: ${lowerCaseFirstLetter(drawback)}`;
  if (alternative.assessment.brokenLimits.length > 0)
    return `${formatTitle(alternative)} breaks a limit you set.`;
  const advantages = describeAdvantages(alternative, best);
  return advantages && `The trade-off is that ${formatName(alternative)} ${advantages}.`;
}

function draftSalaryRanking(turn: Turn, subjects: ContextCareer[]): ReplyDraft {
  const highest = subjects.reduce((best, subject) =>
    subject.salary.median > best.salary.median ? subject : best,
  );
  const isComparable = subjects.every(({ salary }) => salary.period === highest.salary.period);
  return {
    paragraphs: [
      isComparable
        ? `${formatTitle(highest)} comes out ahead on pay:`
        : 'Hourly work is often not full-time, so these figures don’t compare directly:',
      formatBullets(
        subjects.map((subject) => `**${formatTitle(subject)}:** ${formatMedian(subject)}`),
      ),
      suggestNextStep(turn, highest),
    ],
  };
}

export function draftComparison(turn: Turn): ReplyDraft {
  const subjects = listComparedCareers(turn);
  const isCurrent = ({ career }: ContextCareer): boolean => career === turn.profile.currentCareer;
  const [best, alternative] = [
    ...rankOptions(subjects.filter((subject) => !isCurrent(subject))),
    ...subjects.filter(isCurrent),
  ];
  if (!best) return { paragraphs: ['Which careers should I compare? Name two or three.'] };
  if (!alternative)
    return {
      paragraphs: [
        `I found ${formatName(best)}, but no second career. Which one should I compare it with?`,
      ],
    };
  if (/\bpays (more|better|best|(the )?most)\b/.test(turn.text))
    return draftSalaryRanking(turn, subjects);
  const advantages = describeAdvantages(best, alternative);
  return {
    paragraphs: [
      'Here they are side by side:',
      formatBullets(subjects.map((subject) => describeCareer(turn, subject))),
      joinSentences(
        `${isFirstGuess(best) ? 'On the figures alone, I’d' : 'I’d'} look at ${formatName(best)} first.`,
        describeEvidence(turn, best) ||
          (advantages && `Next to ${formatName(alternative)}, it ${advantages}.`),
        describeTradeOff(best, alternative),
        describeRegionCaveat(turn),
      ),
      suggestNextStep(turn, best),
    ],
  };
}
