import { executeStatement, selectRows, type Database } from '../db/queries.ts';
import { memoryFactSchema, type MemoryFact } from '../schemas/memory.ts';

export async function insertReplacedFacts(
  database: Database,
  userId: string,
  replacements: { fact: MemoryFact; replacedFacts: MemoryFact[] }[],
  replacedAt: Date,
): Promise<void> {
  const rows = replacements.flatMap(({ fact: replacingFact, replacedFacts }) =>
    replacedFacts.map((fact) => [
      fact.id,
      userId,
      replacingFact.id,
      fact.sourceMessageId,
      JSON.stringify(fact),
      replacedAt,
    ]),
  );
  if (rows.length === 0) return;
  await executeStatement(
    database,
    `INSERT INTO replaced_facts (id, user_id, replacing_fact_id, source_message_id, fact, replaced_at)
     VALUES ?`,
    [rows],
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
