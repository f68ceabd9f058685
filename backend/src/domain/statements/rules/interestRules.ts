import { isKnownTopic } from '../../matching/lexicon/isKnownTopic.ts';
import { anyOf } from '../../text/anyOf.ts';
import {
  createRule,
  DEGREE_ADVERB,
  formatItem,
  ITEM,
  type StatementRule,
} from './statementRule.ts';

const INTERESTED_IN =
  DEGREE_ADVERB +
  anyOf(
    'interested in|into|passionate about|fascinated (?:by|with)|drawn to|keen on|obsessed with',
    'a (?:big |huge )?fan of',
  );

function createInterestRule(verb: string, noteVerb: string, isDislike: boolean): StatementRule {
  return createRule(`(?:${verb}) (?<particle>to )?(?!to )${ITEM}`, ({ particle = '', item }) => ({
    category: 'interests',
    text: `${noteVerb} ${particle}${formatItem(item)}`,
    isDislike,
  }));
}

/** The verb of the note, and the user's ways to say it. */
const LIKES = {
  loves: '(?:do )?(?:loves?|luv|adore)|have loved',
  likes: '(?:do )?likes?|have liked|my favou?rite subjects? (?:is|are)',
  enjoys: '(?:do )?enjoys?|have enjoyed|my (?:hobby is|hobbies (?:are|include))',
  prefers: 'prefer',
  'interested in': anyOf(
    `(?:am |is |have been )?${INTERESTED_IN}`,
    'have (?:a passion for|an interest in)|care about',
    'my (?:main )?(?:passion|interest)s? (?:is|are|include)',
  ),
};
const DISLIKES = {
  hates: 'hates?|have hated|despise|detest|loathe|can not stand',
  dislikes: anyOf(
    'dislikes?|(?:do not|no longer) (?:like|enjoy|love)',
    '(?:have )?never (?:liked|enjoyed)',
    '(?:am )?(?:so )?(?:tired|sick) of',
  ),
  'not interested in': anyOf(
    `(?:am )?(?:not|no longer) ${INTERESTED_IN}`,
    '(?:have )?no interest in',
    '(?:do not|never) want to (?:work in|go into)',
    '(?:want|need) (?:to get )?(?:out of|away from)',
  ),
};

export const INTEREST_RULES = [
  ...Object.entries(LIKES).map(([noteVerb, verb]) => createInterestRule(verb, noteVerb, false)),
  ...Object.entries(DISLIKES).map(([noteVerb, verb]) => createInterestRule(verb, noteVerb, true)),
  // "Not sales, please" and "no sales jobs", but not "no kids".
  createRule(
    '(?:not|nothing in|no(?= .* jobs$)) (?<topic>.+?)(?: jobs)?(?: please)?',
    ({ topic = '' }) =>
      isKnownTopic(topic)
        ? { category: 'interests', text: `not interested in ${formatItem(topic)}`, isDislike: true }
        : null,
  ),
];
