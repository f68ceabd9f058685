import { maxTrainingMonthsSchema } from '../../../schemas/memory.ts';
import { anyOf } from '../../text/anyOf.ts';
import { findMoneyAmounts } from '../../money/findMoneyAmounts.ts';
import { convertToAnnualSalary } from '../../money/parseAnnualSalary.ts';
import { CAREER_REQUEST } from '../selectOwnClauses.ts';
import type { StatementContent } from '../statement.ts';
import { DURATION, parseMonths } from './duration.ts';
import { createRule, createTypedContent, type Groups } from './statementRule.ts';

const REQUIRE = anyOf(
  '(?:would |will )?(?:needs?|wants?|requires?)|would like|must|have to|hope',
  '(?:am )?(?:looking|hoping|aiming)',
);
const SEARCH = `${anyOf(REQUIRE, CAREER_REQUEST, 'something|anything|jobs|careers')}\\b.{0,80}?`;

const AT_LEAST = anyOf(
  'at ?least|no less than|more than|over|above',
  '(?:a )?min(?:imum)?(?: of)?',
);
const QUALIFIER = `(?:${anyOf(AT_LEAST, 'about|around|between')} )?`;
const SALARY_NOUN = '(?:salary|pay|income|wage)';
const EARN = anyOf('make|making|earn|earning|pays?(?: me)?|paying|paid', `${SALARY_NOUN}(?: of)?`);
const MINIMUM = `(?:${SALARY_NOUN} )?(?:min|minimum|floor)(?: ${SALARY_NOUN})?`;
/** The rest of the predicate, which must begin with the amount. */
const AMOUNT = '(?<amount>.+)';
const COST_PATTERN = new RegExp(
  `^ ${anyOf(
    '(?:for |in |of )?(?:tuition|school|college|rent|loans?|debt|savings|saved|more)',
    'for an?|to (?:pay for|buy|start an?)',
  )}\\b`,
  'i',
);

const SALARY_FLOORS = [
  `${REQUIRE}(?: for)? ${QUALIFIER}${AMOUNT}`,
  `(?:${SEARCH}|(?:it )?(?:has to|needs to|must|should)) ${EARN} ${QUALIFIER}${AMOUNT}`,
  `(?:${SEARCH} |pays? |paying |${SALARY_NOUN} )?${AT_LEAST} ${AMOUNT}`,
  `(?:can|will|would|do) not .{0,40}?(?:less than|below|under|lower than) ${AMOUNT}`,
  `nothing (?:less than|below|under) ${AMOUNT}`,
  `(?:my |have an? )?${MINIMUM}(?: is| of)? ${QUALIFIER}${AMOUNT}`,
  `(?:have |with )?(?:an? )?(?<amount>.{2,30}?)(?:\\+| (?:${MINIMUM}|or more|at least)\\b).*`,
];

/** With "I make $65k" in the same message, that amount is the floor. */
const NO_SALARY_CUT =
  'can not (?:go (?:any )?lower|(?:take|afford) (?:less|a pay cut))(?: than that)?';
const OWN_SALARY_PATTERN = /\bi (?:make|earn) (?:about |around )?(?<amount>.+)/i;

const TRAIN = '(?:(?:re)?train|study|learn|(?:go|be)(?: back)? (?:to|in) (?:school|college))';
const TRAINING = '(?:(?:re)?training|study(?:ing)?|school(?:ing)?|college|education|learning)';
const CAN = '(?:can|could|(?:am |would be )?(?:willing|able|happy|ready) to)(?! not)';
const AT_MOST = '(?:up to|at most|no more than|less than|under|within|max(?:imum)?(?: of)?|only)';
const REFUSE = '(?:can not|will not|do not want|(?:am )?not(?: willing| able|(?= going back)))';
const FOR_TRAINING = `(?: or less| max| at most)? ${anyOf(
  `to ${TRAIN}`,
  `(?:(?:of|for|on|in|to) )?(?:more )?${TRAINING}`,
)}\\b.*`;

const TRAINING_LIMITS = [
  `${CAN}(?: only| afford to)? ${TRAIN}(?: \\w+[- ]time)?(?: for)?(?: in| ${AT_MOST})? ${DURATION}.*`,
  `${CAN}(?: only)? (?:spend|give|commit|afford|do|take|put in)(?: ${AT_MOST})? ${DURATION}${FOR_TRAINING}`,
  `(?:only )?(?:have |with )?(?:${AT_MOST} )?${DURATION}(?: max| at most)? (?:to ${TRAIN}|for ${TRAINING})\\b.*`,
  `${DURATION}(?: of)? ${TRAINING} (?:max|maximum|at most|tops|or less)`,
  `(?:(?:${SEARCH}|takes?|with) )?${AT_MOST} ${DURATION}${FOR_TRAINING}`,
  `${SEARCH} with ${DURATION}${FOR_TRAINING}`,
  `${REFUSE} .{0,20}?(?:more|longer) than ${DURATION}${FOR_TRAINING}`,
  `${REFUSE}(?: to)? ${TRAIN}(?: for)? (?:more|longer) than ${DURATION}`,
];
const NO_TRAINING = anyOf(
  `${REFUSE}(?: afford)?(?: to)? (?:retrain|go(?:ing)? back to (?:school|college))`,
  `${REFUSE}(?: to)?(?: do| afford| take)? (?:any(?: more| further)?|more|further) ${TRAINING}`,
  `${REFUSE}(?: to)?(?: do| afford)? (?:re)?training|no (?:more|further) ${TRAINING}`,
  `(?:(?:have )?no|do not have(?: the| any)?) time (?:to ${TRAIN}|for (?:more )?${TRAINING})`,
);

export const LIMIT_RULES = [
  ...SALARY_FLOORS.map((source) => createRule(source, describeMinSalary)),
  createRule(NO_SALARY_CUT, (_groups, message) =>
    describeMinSalary(OWN_SALARY_PATTERN.exec(message)?.groups ?? {}),
  ),
  ...TRAINING_LIMITS.map((source) =>
    createRule(source, (groups) => describeTrainingLimit(parseMonths(groups))),
  ),
  createRule(NO_TRAINING, () => describeTrainingLimit(0)),
];

function describeMinSalary({ amount: text = '' }: Groups): StatementContent | null {
  const [amount] = findMoneyAmounts(text);
  if (amount?.start !== 0 || COST_PATTERN.test(text.slice(amount.phraseEnd))) return null;
  const value = convertToAnnualSalary(amount);
  return value === null ? null : createTypedContent({ attribute: 'minSalary', value });
}

function describeTrainingLimit(months: number | null): StatementContent | null {
  const value = maxTrainingMonthsSchema.safeParse(months).data;
  return value === undefined ? null : createTypedContent({ attribute: 'maxTrainingMonths', value });
}
