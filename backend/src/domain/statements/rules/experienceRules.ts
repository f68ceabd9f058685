import { anyOf } from '../../text/anyOf.ts';
import { formatDuration } from '../../text/text.ts';
import type { StatementContent } from '../statement.ts';
import { DURATION, parseMonths } from './duration.ts';
import { isJobTitle } from './isJobTitle.ts';
import { createRule, formatItem, type Groups, ITEM, type StatementRule } from './statementRule.ts';

const PREPOSITION =
  '(?:at|in|on|of|for|from|with|to|since|until|before|by|as|an?|the|my|last|this)';
const NOUN_PHRASE_WORD = `(?!${PREPOSITION}\\b(?!-))[a-z][\\w'/-]{0,18}`;
const NOUN_PHRASE = `${NOUN_PHRASE_WORD}(?: ${NOUN_PHRASE_WORD}){0,4}?`;
const AGE = '(?:\\d\\d[ -]?(?:(?:years?|yrs?)[ -]old|y/?o) )?';
const STATUS = '(?:(?:laid[- ]off|unemployed|burn(?:ed|t)[- ]out|(?:full|part)[- ]time) )?';
const FORMER = '(?:former |retired |ex[- ])';
const DEPARTMENT = `(?<department> of (?!\\w+ (?:year|month))${NOUN_PHRASE})?`;
const TITLE = `${AGE}${STATUS}(?!${FORMER})(?<title>${NOUN_PHRASE})${DEPARTMENT}`;
const FIELD = `(?<field>${NOUN_PHRASE})`;

const DETAILS = `(?: (?:${PREPOSITION}|looking|trying|thinking|wanting|hoping|living|based)\\b.*)?`;
const WORKPLACE = '(?: (?:at|in|for|with) [^,]{1,40}?)?';
/** What can follow a title: "at a hospital for 6 years", ", 15 years", "in Ohio". */
const TENURE = `(?:${WORKPLACE}(?: for| of| with|,) ${DURATION}(?! old| to | for ).*|${DETAILS})`;
const SPENT = '(?:have |has |with |(?:have )?(?:spent|worked) )?';
const TIME_SPENT = `${SPENT}${DURATION}'?(?: of)?(?: experience| exp)?(?: working)?`;

const JOB_LOSS = anyOf('laid[- ]off|let go|fired|made redundant|lost my job');
const LOST_JOB = `(?:was |got |have been |am being )?${JOB_LOSS}`;
const OWN_JOB_LOSS_PATTERN = new RegExp(
  `(?:^|[.,] |\\b(?:i|and|but|then) )(?:(?:was|got|just|recently) ){0,3}${JOB_LOSS}`,
  'i',
);

/** Begins a fragment such as "Retail manager, 15 years". */
const NO_VERB = '(?!(?:am|was|have|been|worked|work|used|want|can|would) )';
const WORK_NOW = '(?:works?|(?:am |(?:have )?been )?working|have worked|am employed|have a job)';
const LEFT_JOB = `${anyOf(LOST_JOB, '(?:quit|left) my job')}(?: [a-z]+){0,4}?`;

export const EXPERIENCE_RULES = [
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
  createRule(`was an? ${TITLE}${TENURE}`, requireJobTitle(describePastJob)),
  createRule(`(?:worked|was working)${WORKPLACE} as an? ${TITLE}${TENURE}`, describePastJob),
  createRule(
    `(?:used to (?:be|work as) an? |(?:am an? )?${FORMER})${TITLE}${TENURE}`,
    requireJobTitle(describeFormerJob),
  ),

  createRule(`(?:works?|am working|have (?:worked|been working)) in ${FIELD}${TENURE}`, (groups) =>
    describeExperience(`works in ${groups.field}`, groups),
  ),
  createRule(`(?:worked|used to work) in ${FIELD}${TENURE}`, describeFormerField),
  createRule(
    `(?:(?:${LOST_JOB} )?after )?${TIME_SPENT} in (?!college|school|prison|training)${FIELD}${DETAILS}`,
    describeFormerField,
  ),
  createRule(
    `(?:have (?:some |a lot of |a )?(?:experience|background)|my background is) (?<preposition>in|with) ${ITEM}`,
    ({ preposition, item }) => ({
      category: 'experience',
      text: `experience ${preposition} ${formatItem(item)}`,
    }),
  ),
  createRule(`${TIME_SPENT} (?!work )${FIELD} experience`, describeFormerField),
  createRule(
    `works? (?:at|for) (?!home|night|myself)(?<employer>(?:an? )?${NOUN_PHRASE})`,
    (groups) => describeExperience(`works at ${groups.employer}`, groups),
  ),
  createRule(
    `(?:have )?(?<activity>(?:managed|ran|run|led|supervised|owned|taught) [\\w -]{1,40}) for ${DURATION}`,
    (groups) => describeExperience(formatItem(groups.activity), groups),
  ),
];

function requireJobTitle(read: StatementRule['read']): StatementRule['read'] {
  return (groups, message) => (isJobTitle(groups.title ?? '') ? read(groups, message) : null);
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

function describeFormerField(groups: Groups): StatementContent {
  return describeExperience(`worked in ${groups.field}`, groups);
}

function describeExperience(note: string, groups: Groups): StatementContent {
  const months = parseMonths(groups);
  return { category: 'experience', text: months ? `${note}, ${formatDuration(months)}` : note };
}

/** Lower-cases a title except for its abbreviations: "ICU nurse". */
function formatTitle({ title = '', department = '' }: Groups): string {
  return (title + department).replace(/\w+/g, (word) =>
    /^[A-Z]{2,4}$/.test(word) ? word : word.toLowerCase(),
  );
}
