import { executeStatement, selectRows, type Database } from '../db/queries.ts';
import { memoryFactSchema, type MemoryFact } from '../schemas/memory.ts';

export async function insertReplacedFacts(
  database: Database,
  userId: string,
  replacingFactId: string,
  facts: MemoryFact[],
  replacedAt: Date,
): Promise<void> {
  if (facts.length === 0) return;
  await executeStatement(
    database,
    `INSERT INTO replaced_facts (id, user_id, replacing_fact_id, source_message_id, fact, replaced_at)
     VALUES ?`,
    [
      facts.map((fact) => [
        fact.id,
        userId,
        replacingFactId,
        fact.sourceMessageId,
        JSON.stringify(fact),
        replacedAt,
      ]),
    ],
  );
}

export async function selectReplacedFacts(
  database: Database,
  userId: string,
  replacingFactIds: string[],
): Promise<MemoryFact[]> {
  if (replacingFactIds.length === 0) return [];
  const rows = await selectRows<{ fact: string }>(
    database,
    'SELECT fact FROM replaced_facts WHERE user_id = ? AND replacing_fact_id IN (?)',
    [userId, replacingFactIds],
  );
  return rows.map((row) => memoryFactSchema.parse(JSON.parse(row.fact)));
}
