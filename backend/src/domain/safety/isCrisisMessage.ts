import { anyOf } from '../text/anyOf.ts';
import { findMatches } from '../text/findMatches.ts';
import { hasOtherSubject, isAboutWriter, isNegated } from './crisis/clauseContext.ts';
import { DEATH_WISH_PHRASES } from './crisis/deathWishPhrases.ts';
import { normalizeMessage } from './crisis/normalizeMessage.ts';
import type { CrisisPhrases } from './crisis/phraseParts.ts';
import { SELF_HARM_PHRASES } from './crisis/selfHarmPhrases.ts';
import { SUICIDE_PHRASES } from './crisis/suicidePhrases.ts';

interface CrisisRule {
  pattern: RegExp;
  isFirstPerson: (precedingText: string, followingText: string) => boolean;
}

/** Characters on each side of a phrase that are searched for its subject or a negation. */
const CONTEXT_LENGTH = 100;

const CRISIS_RULES: CrisisRule[] = [
  {
    pattern: compilePhrases('reflexive'),
    isFirstPerson: () => true,
  },
  {
    pattern: compilePhrases('predicates'),
    isFirstPerson: (precedingText) => !hasOtherSubject(precedingText),
  },
  {
    pattern: compilePhrases('terms'),
    isFirstPerson: isAboutWriter,
  },
];

/** Detects an explicit first-person statement of self-harm, suicidal thought or a wish to die. */
export function isCrisisMessage(text: string): boolean {
  // A line break can end a sentence or fall inside one, so both readings are checked.
  const variants = new Set([text, text.replaceAll('\n', ' ')]);
  return [...variants]
    .map(normalizeMessage)
    .some((normalizedText) => CRISIS_RULES.some((rule) => matchesRule(normalizedText, rule)));
}

function compilePhrases(kind: keyof CrisisPhrases): RegExp {
  const tables = [SUICIDE_PHRASES, DEATH_WISH_PHRASES, SELF_HARM_PHRASES];
  return new RegExp(`\\b${anyOf(...tables.flatMap((table) => table[kind]))}\\b`, 'gm');
}

/** Each match is judged within its own sentence, so a look-alike cannot hide another match. */
function matchesRule(text: string, { pattern, isFirstPerson }: CrisisRule): boolean {
  return findMatches(text, pattern).some(({ 0: phrase, index: start }) => {
    const end = start + phrase.length;
    const precedingText =
      text
        .slice(Math.max(0, start - CONTEXT_LENGTH), start)
        .split('\n\n')
        .at(-1) ?? '';
    const followingText =
      text
        .slice(end, end + CONTEXT_LENGTH)
        .split('\n\n')
        .at(0) ?? '';
    return !isNegated(precedingText, followingText) && isFirstPerson(precedingText, followingText);
  });
}
