import { executeStatement, selectRow, type Database } from '../db/queries.ts';

export type UsageKind = 'message' | 'crisis';

interface Usage {
  sendCount: number;
  oldestSentAt: Date | null;
  newestSentAt: Date | null;
}

export async function selectUsage(
  database: Database,
  userId: string,
  kind: UsageKind,
  windowStart: Date,
): Promise<Usage> {
  const usage = await selectRow<Usage>(
    database,
    `SELECT COUNT(*) AS sendCount, MIN(sent_at) AS oldestSentAt, MAX(sent_at) AS newestSentAt
     FROM message_usage
     WHERE user_id = ? AND kind = ? AND sent_at > ?`,
    [userId, kind, windowStart],
  );
  return usage ?? { sendCount: 0, oldestSentAt: null, newestSentAt: null };
}

export async function insertUsage(
  database: Database,
  userId: string,
  kind: UsageKind,
  sentAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO message_usage (user_id, kind, sent_at) VALUES (?, ?, ?)',
    [userId, kind, sentAt],
  );
}
