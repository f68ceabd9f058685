import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/queries.ts';
import type { FactCandidate } from '../../domain/memory/extractedFacts.ts';
import { planFactWrite, type FactWrite } from '../../domain/memory/planFactWrite.ts';
import { AppError } from '../../errors.ts';
import {
  deleteFacts,
  insertFact,
  selectFacts,
  updateFact,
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
  const writes: FactWrite[] = [];
  for (const { content, replacesFactId } of candidates) {
    const candidate = { id: randomUUID(), ...content, ...origin, updatedAt: origin.createdAt };
    const write = planFactWrite([...factsById.values()], candidate, replacesFactId);
    if (write.outcome === 'merged') await updateFact(transaction, userId, write.fact);
    if (write.outcome === 'inserted') {
      const replacedIds = write.replacedFacts.map(({ id }) => id);
      await deleteFacts(transaction, userId, replacedIds);
      await insertFact(transaction, userId, write.fact);
      await insertReplacedFacts(transaction, userId, write.fact.id, write.replacedFacts, now);
      replacedIds.forEach((id) => factsById.delete(id));
      factsById.set(write.fact.id, write.fact);
    }
    writes.push(write);
  }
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
