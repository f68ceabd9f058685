import { executeStatement, selectRows, type Database } from '../db/queries.ts';
import type { MemoryFact } from '../schemas/memory.ts';

interface FactRow extends Omit<MemoryFact, 'isDislike' | 'value' | 'createdAt' | 'updatedAt'> {
  isDislike: 0 | 1;
  value: string;
  createdAt: Date;
  updatedAt: Date;
}

const SELECT_USER_FACTS = `
  SELECT id, category, text, is_dislike AS isDislike, attribute, value, career_id AS careerId,
    source, source_message_id AS sourceMessageId, created_at AS createdAt, updated_at AS updatedAt
  FROM memory_facts
  WHERE user_id = ?`;

function mapFact(row: FactRow): MemoryFact {
  return {
    ...row,
    isDislike: row.isDislike === 1,
    value: JSON.parse(row.value),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** Oldest first. */
export async function selectFacts(database: Database, userId: string): Promise<MemoryFact[]> {
  const rows = await selectRows<FactRow>(
    database,
    `${SELECT_USER_FACTS} ORDER BY created_at, sequence`,
    [userId],
  );
  return rows.map(mapFact);
}

export async function selectTypedFacts(database: Database, userId: string): Promise<MemoryFact[]> {
  const rows = await selectRows<FactRow>(
    database,
    `${SELECT_USER_FACTS} AND attribute IS NOT NULL`,
    [userId],
  );
  return rows.map(mapFact);
}

export async function insertFacts(
  database: Database,
  userId: string,
  facts: MemoryFact[],
): Promise<void> {
  if (facts.length === 0) return;
  const rows = facts.map((fact) => [
    fact.id,
    userId,
    fact.category,
    fact.text,
    fact.isDislike,
    fact.attribute,
    JSON.stringify(fact.value),
    fact.careerId,
    fact.source,
    fact.sourceMessageId,
    new Date(fact.createdAt),
    new Date(fact.updatedAt),
  ]);
  await executeStatement(
    database,
    `INSERT INTO memory_facts (id, user_id, category, text, is_dislike, attribute, value,
       career_id, source, source_message_id, created_at, updated_at)
     VALUES ?`,
    [rows],
  );
}

export async function updateFact(
  database: Database,
  userId: string,
  fact: MemoryFact,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE memory_facts
     SET category = ?, text = ?, is_dislike = ?, value = ?, career_id = ?, source = ?,
       source_message_id = ?, updated_at = ?
     WHERE user_id = ? AND id = ?`,
    [
      fact.category,
      fact.text,
      fact.isDislike,
      JSON.stringify(fact.value),
      fact.careerId,
      fact.source,
      fact.sourceMessageId,
      new Date(fact.updatedAt),
      userId,
      fact.id,
    ],
  );
}

export async function markFactsRestated(
  database: Database,
  userId: string,
  factIds: string[],
  updatedAt: Date,
): Promise<void> {
  if (factIds.length === 0) return;
  await executeStatement(
    database,
    'UPDATE memory_facts SET updated_at = ? WHERE user_id = ? AND id IN (?)',
    [updatedAt, userId, factIds],
  );
}

/** Returns the number of deleted facts. */
export async function deleteFacts(
  database: Database,
  userId: string,
  factIds: string[],
): Promise<number> {
  if (factIds.length === 0) return 0;
  return executeStatement(database, 'DELETE FROM memory_facts WHERE user_id = ? AND id IN (?)', [
    userId,
    factIds,
  ]);
}

export async function deleteAllFacts(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM memory_facts WHERE user_id = ?', [userId]);
}
