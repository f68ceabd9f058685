import type { MemoryFact } from '../../schemas/memory.ts';
import type { FactCandidate } from './extractedFacts.ts';
import { isConflictingFact, isDuplicateFact } from './planFactWrite.ts';

/**
 * Drops candidates that repeat a fact which was deleted or edited after the message was sent. A fact
 * that has a conflicting successor does not count: `planFactWrite` keeps whichever was stated later.
 */
export function excludeRemovedFacts(
  candidates: FactCandidate[],
  factsAtSend: MemoryFact[],
  currentFacts: MemoryFact[],
): FactCandidate[] {
  const currentTextsById = new Map(currentFacts.map(({ id, text }) => [id, text]));
  const removedFacts = factsAtSend.filter(
    (fact) =>
      currentTextsById.get(fact.id) !== fact.text &&
      !currentFacts.some((currentFact) => isConflictingFact(currentFact, fact)),
  );
  return candidates.filter(
    ({ content }) =>
      !removedFacts.some(
        (fact) => isDuplicateFact(fact, content) || isDuplicateFact(content, fact),
      ),
  );
}
