import type { EducationLevel } from '../../../schemas/careerEnums.ts';
import { anyOf } from '../../text/anyOf.ts';
import type { StatementContent } from '../statement.ts';
import { createRule, createTypedContent, ITEM, type StatementRule } from './statementRule.ts';

const CREDENTIALS: [EducationLevel, string][] = [
  ['doctorate', 'ph\\.?d|doctorate|doctoral|jd|md|(?:law|medical)(?= degree)'],
  ['master', "master'?s?|m\\.?b\\.?a|m\\.?[sa]|msc|msn|msw|mfa|mph|graduate(?= degree)"],
  ['bachelor', "bachelor'?s?|b\\.?[sa]|bsc|bsn|bfa|bba"],
  ['bachelor', '(?:college|university|undergrad(?:uate)?|(?:4|four)[- ]year)(?= degree)'],
  ['associate', "associate'?s?|aas?|(?:2|two)[- ]year(?= degree)"],
  ['certificate', '(?:\\w+ )?certificate'],
  ['high_school', 'ged|(?:high school|hs) (?:diploma|education|degree)'],
];
const CREDENTIAL = `${anyOf(...CREDENTIALS.map(([, source]) => source))}\\.?`;

const HOLD = '(?:have|has|with|hold|graduated with|(?:have )?(?:got|earned|finished|completed))';
const HAVE_A = anyOf(
  `(?:only )?${HOLD} (?:only )?(?:an? |my )?`,
  "(?=bachelor|master'?s|associate'?s|high school|ged|(?:bsn|msn|mba|phd)\\b)", // a fragment
);
const DETAILS = '(?: (?:in|of|from|last|this|with) .*)?';
/** The field in "a biology degree". */
const FIELD_ADJECTIVE = `(?!(?:no|an?|my|${CREDENTIAL})(?: |$))(?<field>\\w+(?: \\w+)?)`;
const NOT_FINISHED = anyOf(
  'dropped out of',
  '(?:did not|never) (?:finish(?:ed)?|graduated?(?: from)?)',
);
const NOT_ATTENDED = '(?:did not|never) (?:go|went) to';
const FINISHED = '(?:only |have )?(?:finished|completed|graduated(?: from)?)';
const LACK = '(?:(?:have |has |with )?no|do not have an?)';

const OTHER_WORDINGS: [EducationLevel, string][] = [
  ['bachelor', `${HAVE_A}(?:${FIELD_ADJECTIVE} )?degree${DETAILS}`],
  [
    'bachelor',
    `${FINISHED} (?:college|university)${DETAILS}|am a (?:recent )?college grad(?:uate)?`,
  ],
  ['high_school', `${LACK} (?:college |university )?degree(?: yet)?|${LACK} college`],
  ['certificate', `(?:(?:${HOLD}|did) )?some college(?: credits?| no degree)?`],
  ['certificate', `${NOT_FINISHED} (?:college|university)${DETAILS}`],
  ['high_school', `${NOT_ATTENDED} (?:college|university)${DETAILS}`],
  ['high_school', `${FINISHED} high school${DETAILS}|am a high school grad(?:uate)?`],
  [
    'none',
    `${anyOf(NOT_FINISHED, NOT_ATTENDED)} high school${DETAILS}|${LACK} (?:high school )?diploma`,
  ],
];

function createLevelRule(level: EducationLevel, source: string): StatementRule {
  return createRule(source, () =>
    createTypedContent({ attribute: 'educationLevel', value: level }),
  );
}

function describeStudies(verb: string, field = ''): StatementContent {
  return {
    category: 'skills',
    text: `${verb} ${field.replace(/ (?:at|from|in|last|this) .*/i, '')}`,
  };
}

export const EDUCATION_RULES = [
  ...CREDENTIALS.map(([level, source]) =>
    createLevelRule(level, `${HAVE_A}(?:${source})\\.?(?: degree)?${DETAILS}`),
  ),
  ...OTHER_WORDINGS.map(([level, source]) => createLevelRule(level, source)),
  createRule(
    `${HAVE_A}(?:${CREDENTIAL}(?: degree| of science| of arts)?|degree) in (?<field>\\D+?)(?: in \\d+)?`,
    ({ field }) => describeStudies('studied', field),
  ),
  createRule(`${HAVE_A}${FIELD_ADJECTIVE} degree${DETAILS}`, ({ field }) =>
    describeStudies('studied', field),
  ),
  createRule(`(?:studied|majored in|my degree is in) (?!hard|abroad)${ITEM}`, ({ item }) =>
    describeStudies('studied', item),
  ),
  createRule(
    `(?:study|am studying|(?:am )?majoring in|my major is) (?!hard|abroad|to |best)${ITEM}`,
    ({ item }) => describeStudies('studies', item),
  ),
  createRule('am an? (?<field>\\w+(?: \\w+)?) major', ({ field }) =>
    describeStudies('studies', field),
  ),
];
