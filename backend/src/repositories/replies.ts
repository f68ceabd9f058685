import { executeStatement, selectRows, type Database } from '../db/queries.ts';
import type { Message } from '../schemas/messages.ts';
import {
  mapMessage,
  SELECT_MESSAGES,
  serializeMessageDetails,
  type MessageRow,
} from './messageRows.ts';

/** One generation of a reply. A write that names a superseded attempt changes nothing. */
export interface ReplyAttempt {
  userId: string;
  replyId: string;
  attempt: number;
}

export interface StoredMessage {
  message: Message;
  attempt: number;
  /** The row still says `streaming`, but its heartbeat has expired. */
  isExpired: boolean;
}

const WHERE_RUNNING_ATTEMPT =
  "WHERE user_id = ? AND id = ? AND attempt = ? AND status = 'streaming'";

/** The rows that decide a send: the message with its id, that message's reply, and any streaming reply. */
export async function selectMessagesForSend(
  database: Database,
  userId: string,
  conversationId: string,
  messageId: string,
  now: Date,
): Promise<StoredMessage[]> {
  const rows = await selectRows<MessageRow>(
    database,
    `${SELECT_MESSAGES}
     WHERE user_id = ?
       AND (id = ? OR reply_to_message_id = ? OR (streaming_flag = 1 AND conversation_id = ?))`,
    [userId, messageId, messageId, conversationId],
  );
  return rows.map((row) => {
    const message = mapMessage(row, now);
    return { message, attempt: row.attempt, isExpired: message.status !== row.status };
  });
}

export async function restartReply(
  database: Database,
  { userId, replyId, attempt }: ReplyAttempt,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE messages
     SET status = 'streaming', attempt = ?, heartbeat_at = ?
     WHERE user_id = ? AND id = ?`,
    [attempt, now, userId, replyId],
  );
}

/** Returns false when the attempt is no longer running. */
export async function updateReplyHeartbeat(
  database: Database,
  { userId, replyId, attempt }: ReplyAttempt,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE messages SET heartbeat_at = ? ${WHERE_RUNNING_ATTEMPT}`,
    [now, userId, replyId, attempt],
  );
  return rowCount > 0;
}

/** Returns false when the attempt is no longer running. */
export async function markReplyComplete(
  database: Database,
  { userId, replyId, attempt }: ReplyAttempt,
  reply: Message,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE messages
     SET status = 'complete', text = ?, is_crisis = ?, details = ?
     ${WHERE_RUNNING_ATTEMPT}`,
    [reply.text, reply.isCrisis, serializeMessageDetails(reply), userId, replyId, attempt],
  );
  return rowCount > 0;
}

export async function markReplyFailed(
  database: Database,
  { userId, replyId, attempt }: ReplyAttempt,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE messages SET status = 'failed' ${WHERE_RUNNING_ATTEMPT}`,
    [userId, replyId, attempt],
  );
}
