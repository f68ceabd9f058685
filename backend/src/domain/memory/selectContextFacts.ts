import type { MemoryFact } from '../../schemas/memory.ts';
import { extractTerms } from '../text/terms.ts';

const MAX_CONTEXT_FACT_COUNT = 50;

function getPriority(fact: MemoryFact): number {
  if (fact.attribute) return 2;
  return fact.category === 'goals' ? 1 : 0;
}

/** Typed facts and goals first, then facts that share words with `topicText`, then the newest. */
export function selectContextFacts(facts: MemoryFact[], topicText: string): MemoryFact[] {
  const topicTerms = new Set(extractTerms(topicText));
  return facts
    .map((fact, index) => ({
      fact,
      index,
      priority: getPriority(fact),
      relevance: extractTerms(fact.text).filter((term) => topicTerms.has(term)).length,
      statedAtMs: Date.parse(fact.updatedAt),
    }))
    .sort(
      (first, second) =>
        second.priority - first.priority ||
        second.relevance - first.relevance ||
        second.statedAtMs - first.statedAtMs ||
        second.index - first.index,
    )
    .slice(0, MAX_CONTEXT_FACT_COUNT)
    .map(({ fact }) => fact);
}
