import { executeStatement, type Database } from '../db/queries.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../domain/clock.ts';

const DELETE_BATCH_SIZE = 5_000;

/** An empty conversation can have a draft or an unsent message on the device. */
const EMPTY_CONVERSATION_RETENTION_MS = 7 * DAY_MS;
const REPLACED_FACT_RETENTION_MS = DAY_MS;
const USAGE_RETENTION_MS = DAY_MS + HOUR_MS;

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  const statements: [sql: string, cutoff: Date | number][] = [
    ['DELETE FROM sessions WHERE expires_at < ?', now],
    ['DELETE FROM password_reset_codes WHERE expires_at < ?', now],
    ['DELETE FROM rate_limits WHERE expire < ?', now.getTime()],
    ['DELETE FROM message_usage WHERE sent_at < ?', addMilliseconds(now, -USAGE_RETENTION_MS)],
    [
      'DELETE FROM replaced_facts WHERE replaced_at < ?',
      addMilliseconds(now, -REPLACED_FACT_RETENTION_MS),
    ],
    [
      'DELETE FROM conversations WHERE last_message_at IS NULL AND created_at < ?',
      addMilliseconds(now, -EMPTY_CONVERSATION_RETENTION_MS),
    ],
  ];
  for (const [sql, cutoff] of statements) {
    let rowCount: number;
    do {
      rowCount = await executeStatement(database, `${sql} LIMIT ?`, [cutoff, DELETE_BATCH_SIZE]);
    } while (rowCount === DELETE_BATCH_SIZE);
  }
}
