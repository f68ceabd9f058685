import assert from 'node:assert';
import { parseFactChanges, parseFactRequest } from '../../domain/memory/factContent.ts';
import { isConflictingFact } from '../../domain/memory/planFactWrite.ts';
import { createNotFoundError } from '../../errors.ts';
import { deleteFitScores } from '../../repositories/fitScores.ts';
import {
  deleteAllFacts,
  deleteFacts,
  selectFacts,
  updateFact,
} from '../../repositories/memoryFacts.ts';
import { runWithUserLock, updateUser } from '../../repositories/users.ts';
import type { Page } from '../../schemas/common.ts';
import type { CreateFactRequest, MemoryFact, UpdateFactRequest } from '../../schemas/memory.ts';
import { assertKnownCareers } from '../careers/assertKnownCareers.ts';
import type { Dependencies } from '../dependencies.ts';
import { writeEnteredFacts } from './writeFacts.ts';

export async function listMemoryFacts(
  { pool }: Dependencies,
  userId: string,
): Promise<Page<MemoryFact>> {
  return { items: await selectFacts(pool, userId), nextCursor: null };
}

export async function addMemoryFact(
  { pool, clock, getCatalog }: Dependencies,
  userId: string,
  request: CreateFactRequest,
): Promise<MemoryFact> {
  if (request.careerId) assertKnownCareers(getCatalog(), 'careerId', [request.careerId]);
  const content = parseFactRequest(request);
  const [fact] = await runWithUserLock(pool, userId, (transaction) =>
    writeEnteredFacts(transaction, userId, [content], 'manual', clock.now()),
  );
  assert(fact, 'writeEnteredFacts must return one fact for each content');
  return fact;
}

export function editMemoryFact(
  { pool, clock }: Dependencies,
  userId: string,
  factId: string,
  changes: UpdateFactRequest,
): Promise<MemoryFact> {
  return runWithUserLock(pool, userId, async (transaction) => {
    const facts = await selectFacts(transaction, userId);
    const fact = facts.find(({ id }) => id === factId);
    if (!fact) throw createNotFoundError('fact', factId);

    const editedFact: MemoryFact = {
      ...fact,
      ...parseFactChanges(fact, changes),
      source: 'manual',
      sourceMessageId: null,
      updatedAt: clock.now().toISOString(),
    };
    const conflicts = facts.filter(
      (other) => other !== fact && isConflictingFact(other, editedFact),
    );
    await deleteFacts(
      transaction,
      userId,
      conflicts.map(({ id }) => id),
    );
    await updateFact(transaction, userId, editedFact);
    return editedFact;
  });
}

export async function removeMemoryFact(
  { pool }: Dependencies,
  userId: string,
  factId: string,
): Promise<void> {
  const rowCount = await runWithUserLock(pool, userId, (transaction) =>
    deleteFacts(transaction, userId, [factId]),
  );
  if (rowCount === 0) throw createNotFoundError('fact', factId);
}

export function clearMemory({ pool, clock }: Dependencies, userId: string): Promise<void> {
  return runWithUserLock(pool, userId, async (transaction, user) => {
    await deleteAllFacts(transaction, userId);
    await deleteFitScores(transaction, userId);
    await updateUser(transaction, { ...user, memoryClearedAt: clock.now() });
  });
}
