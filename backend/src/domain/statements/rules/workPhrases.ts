import { anyOf } from '../../text/anyOf.ts';
import { formatDuration } from '../../text/text.ts';
import type { StatementContent } from '../statement.ts';
import { DURATION, parseMonths } from './duration.ts';
import type { Groups } from './statementRule.ts';

const PREPOSITION =
  '(?:at|in|on|of|for|from|with|to|since|until|before|after|by|as|an?|the|my|last|this)';
/** A word can start with digits, as in "5th grade teacher". */
const NOUN_PHRASE_WORD = `(?!(?:${PREPOSITION}|here|\\d+(?:yrs?|yo|[mf]))\\b(?!-))\\d{0,2}[a-z][\\w'/-]{0,18}`;
export const NOUN_PHRASE = `${NOUN_PHRASE_WORD}(?: ${NOUN_PHRASE_WORD}){0,4}?`;

export const DETAILS = `(?: (?:${PREPOSITION}|looking|trying|thinking|wanting|hoping|living|based)\\b.*)?`;
export const WORKPLACE = '(?: (?:at|in|for|with) [^,]{1,40}?)?';
/** What can follow a title: "at a hospital for 6 years", ", 15 years", "in Ohio". */
export const TENURE = `(?: here)?(?:${WORKPLACE}(?: for| of| with|,)? ${DURATION}(?! old| to | for ).*|${DETAILS})`;
const SPENT = '(?:have |has |with |(?:have )?(?:spent|worked) )?';
export const TIME_SPENT = `${SPENT}${DURATION}'?(?: of)?(?: experience| exp)?(?: working)?`;

export const JOB_LOSS = anyOf('laid[- ]off|let go|fired|made redundant|lost my job');
export const LOST_JOB = `(?:was |got |have been |am being )?${JOB_LOSS}`;

/** Adds the duration in `groups`, if there is one, to `note`. */
export function describeExperience(note: string, groups: Groups): StatementContent {
  const months = parseMonths(groups);
  return { category: 'experience', text: months ? `${note}, ${formatDuration(months)}` : note };
}
