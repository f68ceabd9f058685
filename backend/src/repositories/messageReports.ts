import { executeStatement, selectRows, type Database } from '../db/queries.ts';
import type { Message, ReportReason } from '../schemas/messages.ts';
import { serializeMessageDetails } from './messageRows.ts';

interface MessageReport {
  reason: ReportReason;
  replyText: string;
  createdAt: Date;
}

export async function upsertMessageReport(
  database: Database,
  userId: string,
  reply: Message,
  reason: ReportReason,
  createdAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO message_reports (message_id, user_id, reason, reply_text, reply_details, created_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON DUPLICATE KEY UPDATE reason = VALUES(reason)`,
    [reply.id, userId, reason, reply.text, serializeMessageDetails(reply), createdAt],
  );
}

export async function deleteOldestReports(
  database: Database,
  userId: string,
  retainedCount: number,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM message_reports
     WHERE user_id = ? AND message_id NOT IN (
       SELECT message_id FROM (
         SELECT message_id FROM message_reports WHERE user_id = ? ORDER BY created_at DESC LIMIT ?
       ) AS recent_reports
     )`,
    [userId, userId, retainedCount],
  );
}

export function selectMessageReports(database: Database, userId: string): Promise<MessageReport[]> {
  return selectRows(
    database,
    `SELECT reason, reply_text AS replyText, created_at AS createdAt
     FROM message_reports
     WHERE user_id = ?
     ORDER BY created_at`,
    [userId],
  );
}
