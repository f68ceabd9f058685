import { messageDetailsSchema, type Message } from '../schemas/messages.ts';

/** A streaming reply whose heartbeat is older than this belongs to a process that stopped. */
export const HEARTBEAT_EXPIRY_MS = 30_000;

export interface MessageRow extends Pick<
  Message,
  'id' | 'conversationId' | 'role' | 'text' | 'status' | 'replyToMessageId'
> {
  sequence: number;
  isCrisis: 0 | 1;
  details: string;
  attempt: number;
  heartbeatAt: Date;
  createdAt: Date;
}

export const SELECT_MESSAGES = `
  SELECT sequence, id, conversation_id AS conversationId, role, text, status,
    is_crisis AS isCrisis, reply_to_message_id AS replyToMessageId, details, attempt,
    heartbeat_at AS heartbeatAt, created_at AS createdAt
  FROM messages`;

/** The condition for a message to appear in context, titles and snippets. */
export const IS_QUOTABLE_MESSAGE =
  "messages.status = 'complete' AND NOT messages.is_crisis AND NOT messages.is_flagged";

export function mapMessage(row: MessageRow, now: Date): Message {
  const isExpired =
    row.status === 'streaming' && now.getTime() - row.heartbeatAt.getTime() > HEARTBEAT_EXPIRY_MS;
  return {
    id: row.id,
    conversationId: row.conversationId,
    role: row.role,
    text: row.text,
    status: isExpired ? 'failed' : row.status,
    isCrisis: row.isCrisis === 1,
    replyToMessageId: row.replyToMessageId,
    ...messageDetailsSchema.parse(JSON.parse(row.details)),
    createdAt: row.createdAt.toISOString(),
  };
}

export function serializeMessageDetails(message: Message): string {
  return JSON.stringify(messageDetailsSchema.parse(message));
}
