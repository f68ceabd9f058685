import { executeStatement, selectRow, selectRows, type Database } from '../db/queries.ts';
import { formatSnippet, formatTitle } from '../domain/conversations/summary.ts';
import { createPage } from '../domain/pagination.ts';
import { createNotFoundError } from '../errors.ts';
import type { Page } from '../schemas/common.ts';
import type {
  Conversation,
  ConversationListQuery,
  UpdateConversationRequest,
} from '../schemas/conversations.ts';
import { IS_QUOTABLE_MESSAGE } from './messageRows.ts';

export type ConversationReference = Pick<Conversation, 'id' | 'counselorId' | 'planId'>;

interface ConversationRow extends ConversationReference {
  status: Conversation['status'];
  titleText: string | null;
  snippetText: string | null;
  createdAt: Date;
  lastMessageAt: Date;
}

// The title and snippet are read from the messages, so a deleted or crisis message never shows.
const SELECT_CONVERSATIONS = `
  SELECT c.id, c.counselor_id AS counselorId, c.plan_id AS planId, c.status,
    c.created_at AS createdAt, COALESCE(c.last_message_at, c.created_at) AS lastMessageAt,
    COALESCE(c.custom_title, (
      SELECT text FROM messages FORCE INDEX (messages_history)
      WHERE conversation_id = c.id AND role = 'user' AND ${IS_QUOTABLE_MESSAGE}
      ORDER BY conversation_id, sequence LIMIT 1
    )) AS titleText,
    (
      SELECT LEFT(text, 400) FROM messages FORCE INDEX (messages_history)
      WHERE conversation_id = c.id AND ${IS_QUOTABLE_MESSAGE}
      ORDER BY conversation_id DESC, sequence DESC LIMIT 1
    ) AS snippetText
  FROM conversations c`;

function mapConversation(row: ConversationRow): Conversation {
  return {
    id: row.id,
    counselorId: row.counselorId,
    planId: row.planId,
    status: row.status,
    title: formatTitle(row.titleText),
    snippet: formatSnippet(row.snippetText),
    createdAt: row.createdAt.toISOString(),
    lastMessageAt: row.lastMessageAt.toISOString(),
  };
}

export async function selectConversationPage(
  database: Database,
  userId: string,
  { status = 'active', cursor, limit }: ConversationListQuery,
): Promise<Page<Conversation>> {
  const [cursorEpochMs, cursorId = null] = cursor?.split('_') ?? [];
  const cursorTime = cursor ? new Date(Number(cursorEpochMs)) : null;
  const rows = await selectRows<ConversationRow>(
    database,
    `${SELECT_CONVERSATIONS}
     WHERE c.user_id = ? AND c.status = ? AND c.last_message_at IS NOT NULL
       AND (? IS NULL OR c.last_message_at < ? OR (c.last_message_at = ? AND c.id < ?))
     ORDER BY c.last_message_at DESC, c.id DESC
     LIMIT ?`,
    [userId, status, cursorTime, cursorTime, cursorTime, cursorId, limit + 1],
  );
  return createPage(
    rows,
    limit,
    mapConversation,
    (row) => `${row.lastMessageAt.getTime()}_${row.id}`,
  );
}

export async function selectAllConversations(
  database: Database,
  userId: string,
): Promise<Conversation[]> {
  const rows = await selectRows<ConversationRow>(
    database,
    `${SELECT_CONVERSATIONS}
     WHERE c.user_id = ? AND c.last_message_at IS NOT NULL
     ORDER BY c.created_at`,
    [userId],
  );
  return rows.map(mapConversation);
}

export async function requireConversation(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const row = await selectRow<ConversationRow>(
    database,
    `${SELECT_CONVERSATIONS} WHERE c.user_id = ? AND c.id = ?`,
    [userId, conversationId],
  );
  if (!row) throw createNotFoundError('conversation', conversationId);
  return mapConversation(row);
}

/** Checks ownership without reading the title and snippet. */
export async function requireConversationReference(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<ConversationReference> {
  const row = await selectRow<ConversationReference>(
    database,
    `SELECT id, counselor_id AS counselorId, plan_id AS planId
     FROM conversations
     WHERE user_id = ? AND id = ?`,
    [userId, conversationId],
  );
  if (!row) throw createNotFoundError('conversation', conversationId);
  return row;
}

export async function countConversations(database: Database, userId: string): Promise<number> {
  const row = await selectRow<{ rowCount: number }>(
    database,
    'SELECT COUNT(*) AS rowCount FROM conversations WHERE user_id = ?',
    [userId],
  );
  return row?.rowCount ?? 0;
}

export async function insertConversation(
  database: Database,
  userId: string,
  conversation: ConversationReference,
  createdAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO conversations (id, user_id, counselor_id, plan_id, created_at)
     VALUES (?, ?, ?, ?, ?)`,
    [conversation.id, userId, conversation.counselorId, conversation.planId, createdAt],
  );
}

export async function updateConversation(
  database: Database,
  userId: string,
  conversationId: string,
  changes: UpdateConversationRequest & { lastMessageAt?: Date },
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE conversations
     SET custom_title = COALESCE(?, custom_title), status = COALESCE(?, status),
       last_message_at = COALESCE(?, last_message_at)
     WHERE user_id = ? AND id = ?`,
    [
      changes.title ?? null,
      changes.status ?? null,
      changes.lastMessageAt ?? null,
      userId,
      conversationId,
    ],
  );
}

export async function recalculateLastMessageTime(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE conversations
     SET last_message_at = (
       SELECT created_at FROM messages FORCE INDEX (messages_history)
       WHERE conversation_id = ? ORDER BY sequence DESC LIMIT 1
     )
     WHERE user_id = ? AND id = ?`,
    [conversationId, userId, conversationId],
  );
}

export async function deleteConversation(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<void> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM conversations WHERE user_id = ? AND id = ?',
    [userId, conversationId],
  );
  if (rowCount === 0) throw createNotFoundError('conversation', conversationId);
}

export async function deleteAllConversations(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM conversations WHERE user_id = ?', [userId]);
}
