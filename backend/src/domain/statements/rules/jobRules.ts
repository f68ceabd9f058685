import { anyOf } from '../../text/anyOf.ts';
import type { StatementContent } from '../statement.ts';
import { DURATION } from './duration.ts';
import { isCommonJobTitle, isJobTitle } from './isJobTitle.ts';
import { createRule, type Groups, type StatementRule } from './statementRule.ts';
import {
  describeExperience,
  DETAILS,
  JOB_LOSS,
  LOST_JOB,
  NOUN_PHRASE,
  TENURE,
  TIME_SPENT,
  WORKPLACE,
} from './workPhrases.ts';

const AGE = '(?:\\d\\d[ -]?(?:(?:years?|yrs?)[ -]old|y/?o|[mf]) )?';
const STATUS = '(?:(?:laid[- ]off|unemployed|burn(?:ed|t)[- ]out|(?:full|part)[- ]time) )?';
const FORMER = '(?:former |retired |ex[- ])';
const DEPARTMENT = `(?<department> of (?!\\w+ (?:year|month))${NOUN_PHRASE})?`;
const TITLE = `${AGE}${STATUS}(?!${FORMER})(?<title>${NOUN_PHRASE})${DEPARTMENT}`;

const OWN_JOB_LOSS_PATTERN = new RegExp(
  `(?:^|[.,] |\\b(?:i|and|but|then) )(?:(?:was|got|just|recently) ){0,3}${JOB_LOSS}`,
  'i',
);

/** Begins a fragment such as "Retail manager, 15 years". */
const NO_VERB = '(?!(?:am|was|have|been|worked|work|used|want|can|would) )';
const WORK_NOW = '(?:works?|(?:am |(?:have )?been )?working|have worked|am employed|have a job)';
const LEFT_JOB = `${anyOf(LOST_JOB, '(?:quit|left) my job')}(?: [a-z]+){0,4}?`;

const ABBREVIATION_PATTERN = /^(?:rn|lpn|lvn|cna|emt|icu|nicu|er|hr|hvac|cpa|ux|qa)$/i;

/** Work that is described with a verb, and the noun that turns its object into a job title. */
const WORK_ACTIVITIES = {
  manager: `(?:manage|managing|run|running) (?!to )(?:an? )?(?:\\w+ )?(?<title>store|restaurant|hotel|warehouse|office)s?`,
  driver:
    '(?:drive|driving) (?:an? |for )?(?<title>truck|(?:school )?bus|taxi|uber|lyft|forklift)s?',
  teacher: `(?:teach|teaching) (?<title>\\w+ grade|kindergarten|preschool|(?:elementary|middle|high) school)(?: \\w+)??`,
};

export const JOB_RULES = [
  ...Object.entries(WORK_ACTIVITIES).flatMap(([noun, activity]) =>
    [
      `(?:am |(?:have )?been |(?!\\w+ing ))${activity}${TENURE}`,
      `(?:(?:${LOST_JOB} )?after )?${TIME_SPENT} ${activity}${DETAILS}`,
    ].map((source) =>
      createRule(source, (groups) =>
        describeCurrentJob({ ...groups, title: `${groups.title} ${noun}` }),
      ),
    ),
  ),
  // "I am civil engineer", "58 yo truck driver" and "software dev here".
  createRule(
    `(?:am |(?=\\d\\d)|(?=.* here\\b)${NO_VERB})${TITLE}${TENURE}`,
    requireJobTitle(describeCurrentJob, isCommonJobTitle),
  ),
  createRule(`was ${TITLE}${TENURE}`, requireJobTitle(describePastJob, isCommonJobTitle)),
  createRule(`(?:am|(?:have )?been) an? ${TITLE}${TENURE}`, requireJobTitle(describeCurrentJob)),
  createRule(
    `${NO_VERB}${TITLE}(?:,| for| of| with) ${DURATION}(?! old| to ).*`,
    requireJobTitle(describeCurrentJob),
  ),
  createRule(
    `(?:after )?${TIME_SPENT} as an? ${TITLE}${DETAILS}`,
    requireJobTitle(describeCurrentJob),
  ),
  createRule(
    `${WORK_NOW}(?: (?:full|part)[- ]time)?${WORKPLACE} as (?:an? |the )?${TITLE}${TENURE}`,
    describeCurrentJob,
  ),
  // The latest job stays the current one after it is lost.
  createRule(
    `${LEFT_JOB}(?: after ${DURATION})?(?: working)? as an? ${TITLE}${DETAILS}`,
    describeCurrentJob,
  ),
  createRule(`${LEFT_JOB} as an? ${TITLE} after ${DURATION}${DETAILS}`, describeCurrentJob),
  createRule(
    `(?:${LOST_JOB} from|lost|quit|left) my ${TITLE} (?:job|position|role)(?: after ${DURATION})?${DETAILS}`,
    requireJobTitle(describeCurrentJob),
  ),
  createRule(`was an? ${TITLE}${TENURE}`, requireJobTitle(describePastJob)),
  createRule(`(?:worked|was working)${WORKPLACE} as an? ${TITLE}${TENURE}`, describePastJob),
  createRule(
    `(?:used to (?:be|work as) an? |(?:am an? )?${FORMER})${TITLE}${TENURE}`,
    requireJobTitle(describeFormerJob),
  ),
];

function requireJobTitle(read: StatementRule['read'], isTitle = isJobTitle): StatementRule['read'] {
  return (groups, message) => (isTitle(groups.title ?? '') ? read(groups, message) : null);
}

function describeCurrentJob(groups: Groups): StatementContent {
  const title = formatTitle(groups);
  return { ...describeExperience(title, groups), attribute: 'currentJobTitle', value: title };
}

function describeFormerJob(groups: Groups): StatementContent {
  return describeExperience(`former ${formatTitle(groups)}`, groups);
}

/** "I was a baker" names the latest job when `message` also reports a job loss. */
function describePastJob(groups: Groups, message: string): StatementContent {
  return OWN_JOB_LOSS_PATTERN.test(message)
    ? describeCurrentJob(groups)
    : describeFormerJob(groups);
}

/** Lower-cases a title except for its abbreviations: "ICU nurse". */
function formatTitle({ title = '', department = '' }: Groups): string {
  return (title + department).replace(/\w+/g, (word) =>
    /^[A-Z\d]{2,4}$/.test(word) || ABBREVIATION_PATTERN.test(word)
      ? word.toUpperCase()
      : word.toLowerCase(),
  );
}
