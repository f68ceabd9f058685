import { anyOf } from '../../text/anyOf.ts';
import type { StatementContent } from '../statement.ts';
import { DURATION } from './duration.ts';
import { createRule, formatItem, type Groups, ITEM } from './statementRule.ts';
import {
  describeExperience,
  DETAILS,
  LOST_JOB,
  NOUN_PHRASE,
  TENURE,
  TIME_SPENT,
} from './workPhrases.ts';

const FIELD = `(?<field>${NOUN_PHRASE})`;
/** What "I'm in …" can name without being a location or a state of mind. */
const INDUSTRY = anyOf(
  'sales|retail|construction|marketing|accounting|finance|banking|insurance|real estate|hr|tech',
  'information technology|help desk|health ?care|education|hospitality|food service|fast food',
  'customer service|manufacturing|logistics|trucking|landscaping|law enforcement',
);
const MILITARY_BRANCH = '(?:army|navy|air force|marines?|marine corps|coast guard|military)';

/** Experience that names no job title. */
export const EXPERIENCE_RULES = [
  createRule(
    `(?:works?|am working|have (?:worked|been working))(?: at \\w+)? in (?!the (?:morning|evening|summer))(?<field>(?:an? |the )?${NOUN_PHRASE})${TENURE}`,
    describeCurrentField,
  ),
  createRule(
    `(?:am in|(?:have )?been (?:in|doing)|work) (?<field>${INDUSTRY})${TENURE}`,
    describeCurrentField,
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
  ...[
    `(?:am |was |(?:have )?(?:served|been) )in the ${MILITARY_BRANCH}${TENURE}`,
    `(?:am )?(?:(?:getting|got) out of|leaving|left) the ${MILITARY_BRANCH}${DETAILS}`,
    `(?:am )?(?:an? )?${MILITARY_BRANCH} veteran${TENURE}`,
  ].map((source) =>
    createRule(source, (groups) => describeExperience('served in the military', groups)),
  ),
  createRule(`${TIME_SPENT} (?!work )${FIELD} experience`, describeFormerField),
  createRule(
    `(?:works?|(?:am )?working) (?:at|for) (?!home|night|myself)(?<employer>(?:an? )?${NOUN_PHRASE})`,
    (groups) => describeExperience(`works at ${groups.employer}`, groups),
  ),
  createRule(
    `(?:have )?(?<activity>(?:managed|ran|run|led|supervised|owned|taught) [\\w -]{1,40}) for ${DURATION}`,
    (groups) => describeExperience(formatItem(groups.activity), groups),
  ),
];

function describeCurrentField(groups: Groups): StatementContent {
  return describeExperience(`works in ${groups.field}`, groups);
}

function describeFormerField(groups: Groups): StatementContent {
  return describeExperience(`worked in ${groups.field}`, groups);
}
