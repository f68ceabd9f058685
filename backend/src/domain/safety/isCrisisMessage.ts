import { anyOf } from '../money/anyOf.ts';
import { hasOtherSubject, isAboutWriter, isNegated } from './crisis/clauseContext.ts';
import { DEATH_WISH_PHRASES } from './crisis/deathWishPhrases.ts';
import type { CrisisPhrases } from './crisis/phraseParts.ts';
import { SELF_HARM_PHRASES } from './crisis/selfHarmPhrases.ts';
import { splitClauses } from './crisis/splitClauses.ts';
import { SUICIDE_PHRASES } from './crisis/suicidePhrases.ts';

interface CrisisRule {
  pattern: RegExp;
  isFirstPerson: (precedingText: string, followingText: string) => boolean;
}

/** Characters before a phrase that are searched for its subject or a negation. */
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
  return splitClauses(text).some((clause) =>
    CRISIS_RULES.some((rule) => matchesRule(clause, rule)),
  );
}

function compilePhrases(kind: keyof CrisisPhrases): RegExp {
  const phrases = [SUICIDE_PHRASES, DEATH_WISH_PHRASES, SELF_HARM_PHRASES].flatMap(
    (table) => table[kind],
  );
  return new RegExp(`\\b${anyOf(...phrases)}\\b`, 'g');
}

function matchesRule(clause: string, { pattern, isFirstPerson }: CrisisRule): boolean {
  return [...clause.matchAll(pattern)].some(({ 0: phrase, index }) => {
    const precedingText = clause.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    const followingText = clause.slice(index + phrase.length);
    return !isNegated(precedingText, followingText) && isFirstPerson(precedingText, followingText);
  });
}
