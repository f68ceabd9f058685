import { anyOf } from '../../text/anyOf.ts';
import type { StatementContent } from '../statement.ts';
import { COMPLETE_END, createRule, formatItem, ITEM } from './statementRule.ts';

const WANT_TO = anyOf(
  '(?:wants?|have wanted|would (?:like|love|prefer)|hope|plan) to',
  '(?:am )?(?:looking|hoping|planning) to',
  'my (?:\\w+ )?(?:goal|dream) is to|would rather',
);
const WANT = '(?:wants?|need|would (?:like|love|prefer)|(?:am )?looking for)';

/** "I want to know…" asks the counselor for something and states no goal. */
const NOT_REQUEST = `(?!${anyOf(
  'know|ask|see|hear|talk|chat|discuss|understand|check|explore|say|delete|start over|make sure|go ahead',
  '(?:find|figure) out|learn (?:more|about)|(?:make|create|build|get) an? (?:\\w+ )?plan',
  '.*\\b(?:advice|suggestions?|ideas|recommendations?|information|info|insights?|your)',
)}\\b)`;
const NOT_LONE_VERB = '(?!(?:be|become|do|get|find|try|make|go|start|take|pursue)$)';
/** These wordings are dislikes; see interestRules. */
const NOT_DISLIKE = '(?!get (?:out of|away from))';

const WORK_ACTIVITY = 'to (?:work(?! in )|be an?|sit|manage|travel|deal with)\\b.*';
const WORK_QUALITY = anyOf(
  '(?:an? )?(?!an? )(?:[\\w-]+ ){1,3}(?:job|career|role|work)', // "a remote job"
  '(?:an? )?(?:job|career|role|work) (?:in|with|that|helping|outdoors|outside)\\b.*',
  'something (?:creative|stable|remote|hands[- ]on|outdoors|meaningful|flexible|active|less \\w+|more \\w+)',
  '(?:an? )?(?:more |better |good )?(?:work[- ]life balance|stability|flexibility|job security)',
  'flexible hours|an? (?:career change|promotion)',
);

export const GOAL_RULES = [
  createRule(`${WANT_TO} ${NOT_REQUEST}${NOT_LONE_VERB}${NOT_DISLIKE}${ITEM}`, ({ item }) =>
    describeGoal('wants to', item),
  ),
  createRule(`${WANT_TO} ${NOT_REQUEST}(?<goal>have .+)${COMPLETE_END}`, ({ goal }) =>
    describeGoal('wants to', goal),
  ),
  createRule(
    `${WANT} (?!to |help |you )${NOT_REQUEST}(?<goal>${WORK_QUALITY})${COMPLETE_END}`,
    ({ goal }) => describeGoal('wants', goal),
  ),
  createRule(`dream (?:of|about) ${ITEM}`, ({ item }) => describeGoal('dreams of', item)),
  createRule(
    `(?:do not|never) want (?<goal>${WORK_ACTIVITY}|(?!to )${WORK_QUALITY})${COMPLETE_END}`,
    ({ goal }) => ({ ...describeGoal('does not want', goal), isDislike: true }),
  ),
];

function describeGoal(noteVerb: string, item: string | undefined): StatementContent {
  return { category: 'goals', text: `${noteVerb} ${formatItem(item)}` };
}
