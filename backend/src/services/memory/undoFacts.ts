import { planFactWrite } from '../../domain/memory/planFactWrite.ts';
import { deleteFacts, insertFact, selectFacts } from '../../repositories/memoryFacts.ts';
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
    await deleteFacts(transaction, userId, factIds);
    const facts = await selectFacts(transaction, userId);
    for (const fact of replacedFacts) {
      const write = planFactWrite(facts, fact);
      if (write.outcome !== 'inserted' || write.replacedFacts.length > 0) continue;
      await insertFact(transaction, userId, fact);
      facts.push(fact);
    }
  });
}
