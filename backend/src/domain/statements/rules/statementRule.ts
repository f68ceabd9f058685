import type { TypedValue } from '../../../schemas/memory.ts';
import { createTypedFactContent } from '../../memory/typedFacts.ts';
import { anyOf } from '../../text/anyOf.ts';
import type { StatementContent } from '../statement.ts';

export type Groups = Partial<Record<string, string>>;

export interface StatementRule {
  /** Matches a whole predicate. The text before a group named `item` can be shared by a list. */
  pattern: RegExp;
  read: (groups: Groups, message: string) => StatementContent | null;
}

export function createRule(source: string, read: StatementRule['read']): StatementRule {
  return { pattern: new RegExp(`^(?:${source})$`, 'id'), read };
}

export function createTypedContent(
  typedValue: TypedValue & Pick<StatementContent, 'value'>,
): StatementContent {
  const { category, text } = createTypedFactContent(typedValue);
  return { category, text, ...typedValue };
}

/** Words that begin a reference, a request or a new clause, and so cannot begin a list item. */
const NON_ITEM_OPENER = anyOf(
  "it'?s?|that'?s?|this|these|those|them|you|your|him|her|me|my|our|we|there|here|one|both|neither",
  'all|any|anything|some|something|nothing|everything|none|more|much|no|not|never|maybe|too|though|etc|lol|idk',
  'what|which|how|why|when|where|who|if|since|as|for|with|in|at|on|about|from|than|like',
  'am|was|have|had|got|do(?:$| not| you| it| that| this| so)|did',
  'can|could|would|should|will|want|need|feel|think|looking|wondering',
  'suggest|recommend|list|compare|(?:help|show|give|tell|find|let) me|help$|please|pls|thanks?',
  '(?:the |an? )?(?:\\w+ )?(?:ideas?|options?|suggestions?|advice|answer|plan|ones?|sound of)',
  'ask|say|admit|bother|know|knowing|hearing|learning more',
  'doing(?:$| it| that| this| so)',
);
const FINITE_VERB = "(?:is|are|was|were|isn'?t|has|does|sucks|seems|sounds|pays|makes)";
const ITEM_WORD = `(?!${FINITE_VERB}\\b)\\S+`;
const TRAILING_CLAUSE = '(?: (?:since|when|if|as long as|more than|for (?:\\w+ )?years)\\b.*)?';
/** An item that ends in one of these words is cut off, or refers to something said earlier. */
export const COMPLETE_END = `(?<!\\b${anyOf(
  'it|that|this|them|there|one|two|something',
  'to|in|into|for|of|with|about|after|once|where|how|when|an?|the',
)})`;

/** The object of a verb, up to the end of the predicate. */
export const ITEM =
  `(?!${NON_ITEM_OPENER}(?![\\w-]))` +
  `(?<item>${ITEM_WORD}(?: ${ITEM_WORD}){0,11}?)${COMPLETE_END}${TRAILING_CLAUSE}`;

export const DEGREE_ADVERB = `(?:${anyOf(
  'very|pretty|quite|super|fairly|rather|so|too|that|extremely|naturally|highly|somewhat',
  'a bit(?: of)?|a little|more(?: of)?',
)} )?`;

const MAX_ABBREVIATION_LENGTH = 4;

/** Rewrites the writer's words for a note that has no subject. */
export function formatItem(item = ''): string {
  const isUpperCase = item === item.toUpperCase() && item.length > MAX_ABBREVIATION_LENGTH;
  return (isUpperCase ? item.toLowerCase() : item)
    .replace(/\bmy\b/gi, 'their')
    .replace(/\bmyself\b/gi, 'themselves')
    .replace(/\bme\b/gi, 'them');
}
