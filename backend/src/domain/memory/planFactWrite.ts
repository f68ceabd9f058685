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

function hasSameSubject(first: FactContent, second: FactContent): boolean {
  return (
    first.category === second.category &&
    parseSentiment(first.text).subject === parseSentiment(second.text).subject
  );
}

/** True when `candidate` adds nothing to `existing`. */
export function isDuplicateFact(existing: FactContent, candidate: FactContent): boolean {
  if (candidate.attribute === null) {
    return (
      hasSameSubject(existing, candidate) &&
      existing.isDislike === candidate.isDislike &&
      (candidate.careerId === null || candidate.careerId === existing.careerId)
    );
  }
  if (existing.attribute !== candidate.attribute) return false;
  if (candidate.attribute !== 'currentJobTitle')
    return isDeepStrictEqual(existing.value, candidate.value);
  // "Baker" adds nothing to "Baker, 6 years", but the reverse does.
  return [existing.text, String(existing.value)]
    .map(normalizeForComparison)
    .includes(normalizeForComparison(candidate.text));
}

/** True when `existing` cannot stay beside `candidate`: same attribute, or same subject. */
export function isConflictingFact(existing: FactContent, candidate: FactContent): boolean {
  return existing.attribute
    ? existing.attribute === candidate.attribute
    : hasSameSubject(existing, candidate);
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
