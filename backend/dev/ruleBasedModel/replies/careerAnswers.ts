import { compareEducationLevels } from '../../../src/domain/careers/education.ts';
import { describeGrowth, getGrowthOutlook } from '../../../src/domain/careers/growth.ts';
import { getRegionName } from '../../../src/domain/regions/regions.ts';
import type { ContextCareer } from '../../../src/domain/replies/replyContext.ts';
import { formatCount, formatDuration } from '../../../src/domain/text/text.ts';
import type { GrowthOutlook } from '../../../src/schemas/careerEnums.ts';
import type { Requirement } from '../../../src/schemas/catalog.ts';
import { describeDrawbacks, describeEvidence, describeWork } from '../cards.ts';
import {
  describeRegionCaveat,
  formatEntryRequirement,
  formatFigure,
  formatGrowth,
  formatRegion,
} from '../figures.ts';
import type { OptionalText } from '../replyDraft.ts';
import { findUnusedSentence, type Turn } from '../turn.ts';
import {
  formatBullets,
  formatName,
  formatRole,
  formatTerm,
  joinSentences,
  joinWithAnd,
  lowerCaseFirstLetter,
} from '../wording.ts';

const OUTLOOK_PHRASES: Record<GrowthOutlook, string> = {
  declining: 'declining',
  stable: 'steady',
  growing: 'good',
  fast_growing: 'very good',
};

function describeMedian(subject: ContextCareer): string {
  const { salary } = subject;
  return `The ${formatRegion(salary.region)} median for ${formatRole(subject)} is ${formatFigure(salary, 'median')}.`;
}

function describeGroupCaveat(subject: ContextCareer): OptionalText {
  const { title, figures } = subject.career;
  const isOtherTitle = formatName(subject).toLowerCase() !== title.toLowerCase();
  const groupTitle = figures.blsGroupTitle ?? (isOtherTitle && figures.officialTitle);
  return groupTitle && `These figures cover the wider group “${groupTitle}”.`;
}

export function formatRequirements(requirements: Requirement[]): string {
  return formatBullets(requirements.map(({ title, detail }) => `**${title}.** ${detail}`));
}

export function formatAiExposure({ career: { figures } }: ContextCareer): string {
  return figures.aiExposure
    ? `**${figures.aiExposure.replace('_', ' ')}** exposure to AI`
    : 'no data on exposure to AI';
}

export function formatSkills({ career }: ContextCareer): string {
  return joinWithAnd(career.skills.map(formatTerm));
}

export function formatTrainingTime({ assessment: { trainingMonths } }: ContextCareer): string {
  return trainingMonths > 0
    ? `about ${formatDuration(trainingMonths)} of training from where you are`
    : 'no long training needed';
}

export function formatEducation({ career }: ContextCareer): string {
  return career.requirements
    .filter(({ kind }) => kind === 'education')
    .map(({ title, detail }) => `${formatTerm(title)}. ${detail}`)
    .join('; ');
}

export function formatDailyTask({ career }: ContextCareer): string {
  return lowerCaseFirstLetter(career.dailyTasks[0] ?? career.summary);
}

export function describeSalary(subject: ContextCareer, turn: Turn): OptionalText[] {
  const { salary } = subject;
  const { region } = turn.profile;
  const lacksStateFigure = region?.startsWith('US-') && region !== salary.region;
  const beginnerNote = subject.userJobTitle
    ? ''
    : ', which is closer to what you would see at first';
  return [
    `${describeMedian(subject)} The lowest-paid tenth earn under ${formatFigure(salary, 'low')}${beginnerNote}. The top tenth start at ${formatFigure(salary, 'high')}.`,
    joinSentences(
      subject.assessment.salaryCut,
      describeGroupCaveat(subject),
      region && lacksStateFigure && `I have no data for ${getRegionName(region)} alone.`,
      describeRegionCaveat(turn),
    ),
  ];
}

export function describeOutlook(subject: ContextCareer, { release }: Turn): OptionalText[] {
  const { growthPercent, annualOpenings } = subject.career.figures;
  return [
    joinSentences(
      `The outlook for ${formatRole(subject)} is **${OUTLOOK_PHRASES[getGrowthOutlook(growthPercent)]}**.`,
      describeGrowth(growthPercent, release),
      `Expect about ${formatCount(annualOpenings, 'opening')} a year.`,
      describeGroupCaveat(subject),
    ),
  ];
}

export function describeAiExposure(subject: ContextCareer, turn: Turn): OptionalText[] {
  return [
    subject.career.figures.aiExposure
      ? `Compared with other careers, ${formatRole(subject)} has ${formatAiExposure(subject)}. That measures how many tasks AI could touch, not whether the job goes away.`
      : `I have no data on AI exposure for ${formatRole(subject)}.`,
    `The official projection has ${formatGrowth(subject, turn)}.`,
  ];
}

export function describeTypicalDay(subject: ContextCareer): OptionalText[] {
  return [
    `On a typical day as ${formatRole(subject)}, you would:`,
    formatBullets(subject.career.dailyTasks),
  ];
}

export function describeConditions(subject: ContextCareer, turn: Turn): OptionalText[] {
  const tasks = findUnusedSentence(turn, formatBullets(subject.career.dailyTasks));
  return [
    joinSentences(
      `I have no data on hours, stress, safety or remote work for ${formatRole(subject)}, and they vary a lot by employer.`,
      tasks && 'A typical day gives some clues:',
    ),
    tasks,
  ];
}

export function describeDuties(subject: ContextCareer): OptionalText[] {
  return [`As ${formatRole(subject)}, you would:`, formatBullets(subject.career.responsibilities)];
}

export function describeSkills(subject: ContextCareer): OptionalText[] {
  return [
    `The skills that matter most for ${formatRole(subject)}:`,
    formatBullets(subject.career.skills),
  ];
}

export function describeEntry(subject: ContextCareer, { profile, text }: Turn): OptionalText[] {
  const { trainingMonths, brokenLimits } = subject.assessment;
  const startingPoint =
    profile.educationLevel || profile.currentCareer
      ? 'From where you are'
      : 'Starting from high school';
  const isDurationRelevant =
    profile.educationLevel !== null || /\bhow (long|many years)\b/.test(text);
  return [
    `Becoming ${formatRole(subject)} usually takes:`,
    formatRequirements(subject.career.requirements),
    brokenLimits.find(({ name }) => name === 'maxTrainingMonths')?.description ??
      (isDurationRelevant &&
        trainingMonths > 0 &&
        `${startingPoint}, the training can take ${formatDuration(trainingMonths)}.`),
  ];
}

export function describeDegree(subject: ContextCareer, turn: Turn): OptionalText[] {
  const needsDegree =
    compareEducationLevels(subject.career.figures.educationLevel, 'certificate') > 0;
  const isDegreeHeld =
    turn.profile.educationLevel !== null && subject.assessment.trainingMonths === 0;
  return [
    needsDegree
      ? `Most employers expect a degree${isDegreeHeld ? ', and yours should be enough' : ''}.`
      : 'You don’t usually need a degree.',
    ...describeEntry(subject, turn),
  ];
}

export function describeLicense(subject: ContextCareer): OptionalText[] {
  const { isLicenseRequired, requirements } = subject.career;
  const credentials = requirements.filter(
    ({ kind }) => kind === 'license' || kind === 'certification',
  );
  if (isLicenseRequired === null)
    return [
      `I have no data on licensing for ${formatRole(subject)}. CareerOneStop’s License Finder lists each state’s rules.`,
    ];
  return [
    `You ${isLicenseRequired ? 'usually need' : 'don’t usually need'} a license to work as ${formatRole(subject)}.`,
    formatRequirements(credentials),
    isLicenseRequired && 'Rules differ by state, so confirm them with the licensing board.',
  ];
}

export function describeReasons(subject: ContextCareer, turn: Turn): string {
  return (
    describeEvidence(turn, subject) ||
    'Nothing you’ve told me points to it yet, so I went by the job market.'
  );
}

export function describeOverview(subject: ContextCareer, turn: Turn): OptionalText[] {
  const { salary } = subject;
  return [
    joinSentences(
      `As ${formatRole(subject)}, ${lowerCaseFirstLetter(describeWork(subject))}`,
      describeEvidence(turn, subject),
    ),
    joinSentences(
      `The ${formatRegion(salary.region)} median is ${formatFigure(salary, 'median')}, with ${formatGrowth(subject, turn)}.`,
      `A new ${formatName(subject)} ${formatEntryRequirement(subject)}.`,
      describeDrawbacks(subject),
      describeGroupCaveat(subject),
      describeRegionCaveat(turn),
    ),
  ];
}
