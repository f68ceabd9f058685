import { planFactWrite } from '../../domain/memory/planFactWrite.ts';
import { AppError } from '../../errors.ts';
import { deleteFacts, insertFacts, selectFacts } from '../../repositories/memoryFacts.ts';
import { selectReplacedFacts } from '../../repositories/replacedFacts.ts';
import { runWithUserLock } from '../../repositories/users.ts';
import type { Dependencies } from '../dependencies.ts';

/** A replaced fact is restored only if that displaces nothing that the user has said since. */
export function undoFacts(
  { pool }: Dependencies,
  userId: string,
  factIds: string[],
): Promise<void> {
  return runWithUserLock(pool, userId, async (transaction) => {
    const replacedFacts = await selectReplacedFacts(transaction, userId, factIds);
    const rowCount = await deleteFacts(transaction, userId, factIds);
    if (rowCount === 0) throw new AppError('not_found', 'No fact in factIds exists');

    const facts = await selectFacts(transaction, userId);
    for (const fact of replacedFacts) {
      const write = planFactWrite(facts, fact);
      if (write.outcome !== 'inserted' || write.replacedFacts.length > 0) continue;
      await insertFacts(transaction, userId, [fact]);
      facts.push(fact);
    }
  });
}
