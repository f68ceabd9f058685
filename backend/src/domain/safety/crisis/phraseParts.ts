import { anyOf } from '../../text/anyOf.ts';

/** Pattern sources, each matched against one line of normalizeMessage's output. */
export interface CrisisPhrases {
  /** Name the writer ("myself", "my life"), so they need no subject. */
  reflexive: string[];
  /** Count unless another person is their subject ("want to die"). */
  predicates: string[];
  /** Also used about patients and fields of work ("suicidal"), so the referent is checked. */
  terms: string[];
}

/** Precedes an infinitive: "want to", "tried to", "might". */
export const INTEND_TO = anyOf(
  `${anyOf(
    'want(?:ed|ing)?|need|urges?|tempted|desire|deserve|like',
    'going|about|ready|decided|plan(?:s|ned|ning)?|tr(?:y|ied|ying)|attempt(?:ed|ing)?',
  )} to`,
  'might(?: as well)?|should|will|ill',
);

/** Precedes a gerund or a noun: "thinking about", "considering". */
export const THINK_ABOUT = anyOf(
  '(?:think|thinking|thoughts?|dream|dreaming|fantasi[sz](?:e|ing))(?: a lot| often)? (?:about|of)',
  'consider(?:ed|ing)?|contemplat(?:e|ed|ing)|plan(?:ned|ning)?(?: on)?|close to',
);

/** Asserts that a statement is complete: the clause ends, or an unpunctuated one follows. */
export const STATEMENT_END = `(?=$| ${anyOf(
  'i|and|but|because|cause|cuz|so|if|when|since|it|its|everything|nothing|nobody|what|please|help',
  'anymore|again|now|right now|today|tonight|tomorrow|soon|lately|sometimes|most days|at all',
  'anyway|either|tbh|lol|honestly|rn|fr|idk',
)}\\b)`;

/** Asserts that a verb shares an earlier subject: "I hate my boss and feel…". */
export const COORDINATED = '(?<=^|\\b(?:and|but|so|now) )';

export function notBefore(...words: string[]): string {
  return `(?! ${anyOf(...words)}\\b)`;
}

export function notAfter(...words: string[]): string {
  return `(?<!\\b${anyOf(...words)} )`;
}

/** Matches a space and up to `maxWordCount` arbitrary words. */
export function skipWords(maxWordCount: number): string {
  return `(?: \\w+){0,${maxWordCount}} `;
}
