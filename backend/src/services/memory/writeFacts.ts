import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/queries.ts';
import type { FactCandidate } from '../../domain/memory/extractedFacts.ts';
import { planFactWrite, type FactWrite } from '../../domain/memory/planFactWrite.ts';
import { AppError } from '../../errors.ts';
import {
  deleteFacts,
  insertFacts,
  markFactsRestated,
  selectFacts,
} from '../../repositories/memoryFacts.ts';
import { insertReplacedFacts } from '../../repositories/replacedFacts.ts';
import { MAX_FACT_COUNT, type FactContent, type MemoryFact } from '../../schemas/memory.ts';

type FactOrigin = Pick<MemoryFact, 'source' | 'sourceMessageId' | 'createdAt'>;

/** Applies each candidate in order. `storedFacts` must have been read under the user lock. */
export async function writeFacts(
  transaction: Database,
  userId: string,
  storedFacts: MemoryFact[],
  candidates: FactCandidate[],
  origin: FactOrigin,
  now: Date,
): Promise<FactWrite[]> {
  const factsById = new Map(storedFacts.map((fact) => [fact.id, fact]));
  const writes = candidates.map(({ content, replacesFactId }) => {
    const candidate = { id: randomUUID(), ...content, ...origin, updatedAt: origin.createdAt };
    const write = planFactWrite([...factsById.values()], candidate, replacesFactId);
    if (write.outcome === 'inserted') {
      write.replacedFacts.forEach(({ id }) => factsById.delete(id));
      factsById.set(write.fact.id, write.fact);
    }
    return write;
  });

  const restatedIds = writes.flatMap((write) =>
    write.outcome === 'merged' && write.fact.updatedAt === origin.createdAt ? write.fact.id : [],
  );
  const replacedIds = storedFacts.map(({ id }) => id).filter((id) => !factsById.has(id));
  // A later candidate can have replaced an earlier one.
  const insertions = writes
    .filter((write) => write.outcome === 'inserted')
    .filter(({ fact }) => factsById.has(fact.id));
  const insertedFacts = insertions.map(({ fact }) => fact);

  await markFactsRestated(transaction, userId, restatedIds, new Date(origin.createdAt));
  await deleteFacts(transaction, userId, replacedIds);
  await insertFacts(transaction, userId, insertedFacts);
  await insertReplacedFacts(transaction, userId, insertions, now);
  return writes;
}

/** Writes facts that the user entered in a form, which are refused rather than dropped at the cap. */
export async function writeEnteredFacts(
  transaction: Database,
  userId: string,
  contents: FactContent[],
  source: 'onboarding' | 'manual',
  now: Date,
): Promise<MemoryFact[]> {
  const storedFacts = await selectFacts(transaction, userId);
  const candidates = contents.map((content) => ({ content }));
  const origin = { source, sourceMessageId: null, createdAt: now.toISOString() };
  const writes = await writeFacts(transaction, userId, storedFacts, candidates, origin, now);
  return writes.map((write) => {
    if (write.outcome !== 'limit_reached') return write.fact;
    throw new AppError('fact_limit_reached', `A user can have at most ${MAX_FACT_COUNT} facts`);
  });
}
