import { isDeepStrictEqual } from 'node:util';
import { MAX_FACT_COUNT, type FactContent, type MemoryFact } from '../../schemas/memory.ts';
import { normalizeForComparison } from '../text/text.ts';
import { parseSentiment } from './sentiment.ts';

export type FactWrite =
  | { outcome: 'inserted'; fact: MemoryFact; replacedFacts: MemoryFact[] }
  /** `fact` is the existing fact that says the same. */
  | { outcome: 'merged'; fact: MemoryFact }
  /** `fact` is the conflicting fact that the user stated later. */
  | { outcome: 'superseded'; fact: MemoryFact }
  | { outcome: 'limit_reached' };

const DURATION_PATTERN = /\b(?:years?|yrs?|months?)\b/i;

/** Each candidate is compared with up to 200 facts, so a fact's text is parsed only once. */
const subjectsByFact = new WeakMap<FactContent, string>();

function getSubject(fact: FactContent): string {
  const subject = subjectsByFact.get(fact) ?? parseSentiment(fact.text).subject;
  subjectsByFact.set(fact, subject);
  return subject;
}

function hasSameSubject(first: FactContent, second: FactContent): boolean {
  return getSubject(first) === getSubject(second);
}

/** "Works as a baker" adds nothing to "Baker, 6 years", but a new duration does. */
function isDuplicateJob(existing: FactContent, candidate: FactContent): boolean {
  return (
    normalizeForComparison(String(existing.value)) ===
      normalizeForComparison(String(candidate.value)) &&
    (!DURATION_PATTERN.test(candidate.text) || hasSameSubject(existing, candidate))
  );
}

/** True when `candidate` adds nothing to `existing`. */
export function isDuplicateFact(existing: FactContent, candidate: FactContent): boolean {
  if (candidate.attribute === null) {
    return (
      existing.category === candidate.category &&
      existing.isDislike === candidate.isDislike &&
      (candidate.careerId === null || candidate.careerId === existing.careerId) &&
      hasSameSubject(existing, candidate)
    );
  }
  if (existing.attribute !== candidate.attribute) return false;
  return candidate.attribute === 'currentJobTitle'
    ? isDuplicateJob(existing, candidate)
    : isDeepStrictEqual(existing.value, candidate.value);
}

function isPreference({ category, text, isDislike }: FactContent): boolean {
  return isDislike || category === 'interests' || parseSentiment(text).isDislike !== null;
}

/**
 * True when `existing` cannot stay beside `candidate`: they share an attribute, or a subject within
 * one category. Opposite preferences conflict across categories, which models assign inconsistently.
 */
export function isConflictingFact(existing: FactContent, candidate: FactContent): boolean {
  if (existing.attribute) return existing.attribute === candidate.attribute;
  const isOppositePreference =
    existing.isDislike !== candidate.isDislike && [existing, candidate].every(isPreference);
  return (
    (existing.category === candidate.category || isOppositePreference) &&
    hasSameSubject(existing, candidate)
  );
}

function isEvictable(fact: MemoryFact): boolean {
  return fact.source === 'chat' && fact.attribute === null;
}

/** Decides how `candidate` changes a user's facts, which are ordered oldest first. */
export function planFactWrite(
  facts: MemoryFact[],
  candidate: MemoryFact,
  replacesFactId: string | null = null,
): FactWrite {
  const duplicate = facts.find((fact) => isDuplicateFact(fact, candidate));
  if (duplicate) {
    const updatedAt =
      candidate.updatedAt > duplicate.updatedAt ? candidate.updatedAt : duplicate.updatedAt;
    return { outcome: 'merged', fact: { ...duplicate, updatedAt } };
  }

  const conflicts = facts.filter(
    (fact) => fact.id === replacesFactId || isConflictingFact(fact, candidate),
  );
  const laterFact = conflicts.find((fact) => fact.updatedAt > candidate.updatedAt);
  if (laterFact && candidate.source === 'chat') return { outcome: 'superseded', fact: laterFact };

  if (facts.length - conflicts.length < MAX_FACT_COUNT) {
    return { outcome: 'inserted', fact: candidate, replacedFacts: conflicts };
  }
  const evictedFact = facts.find(
    (fact) => isEvictable(fact) && fact.sourceMessageId !== candidate.sourceMessageId,
  );
  return evictedFact
    ? { outcome: 'inserted', fact: candidate, replacedFacts: [evictedFact] }
    : { outcome: 'limit_reached' };
}
