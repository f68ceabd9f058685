import { AppError } from '../../errors.ts';
import {
  recalculateLastMessageTime,
  requireConversationReference,
} from '../../repositories/conversations.ts';
import { selectFacts } from '../../repositories/memoryFacts.ts';
import { deleteOldestReports, upsertMessageReport } from '../../repositories/messageReports.ts';
import { deleteMessage, requireMessage, selectMessagePage } from '../../repositories/messages.ts';
import { selectReplacedFacts } from '../../repositories/replacedFacts.ts';
import { runWithUserLock } from '../../repositories/users.ts';
import type { Page } from '../../schemas/common.ts';
import type { SavedFacts } from '../../schemas/memory.ts';
import type { Message, MessageListQuery, ReportReason } from '../../schemas/messages.ts';
import type { Dependencies } from '../dependencies.ts';

const MAX_REPORT_COUNT = 200;

export async function listMessages(
  { pool, clock }: Dependencies,
  userId: string,
  conversationId: string,
  query: MessageListQuery,
): Promise<Page<Message>> {
  await requireConversationReference(pool, userId, conversationId);
  return selectMessagePage(pool, userId, conversationId, query, clock.now());
}

export function removeMessage(
  { pool, clock }: Dependencies,
  userId: string,
  messageId: string,
): Promise<void> {
  return runWithUserLock(pool, userId, async (transaction) => {
    const { conversationId } = await requireMessage(transaction, userId, messageId, clock.now());
    await deleteMessage(transaction, userId, messageId);
    await recalculateLastMessageTime(transaction, userId, conversationId);
  });
}

export async function listMessageFacts(
  { pool, clock }: Dependencies,
  userId: string,
  messageId: string,
): Promise<SavedFacts> {
  await requireMessage(pool, userId, messageId, clock.now());
  const facts = (await selectFacts(pool, userId)).filter(
    (fact) => fact.sourceMessageId === messageId,
  );
  return {
    facts,
    replacedFacts: await selectReplacedFacts(
      pool,
      userId,
      facts.map(({ id }) => id),
    ),
  };
}

/** Past MAX_REPORT_COUNT the oldest report is deleted, so that a new one is never refused. */
export function reportMessage(
  { pool, clock }: Dependencies,
  userId: string,
  messageId: string,
  reason: ReportReason,
): Promise<void> {
  return runWithUserLock(pool, userId, async (transaction) => {
    const message = await requireMessage(transaction, userId, messageId, clock.now());
    if (message.role !== 'assistant' || message.status !== 'complete') {
      throw new AppError(
        'validation_failed',
        `id must name a complete reply; received a ${message.status} ${message.role} message`,
      );
    }
    await upsertMessageReport(transaction, userId, message, reason, clock.now());
    await deleteOldestReports(transaction, userId, MAX_REPORT_COUNT);
  });
}
