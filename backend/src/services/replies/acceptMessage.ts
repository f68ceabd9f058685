import { randomUUID } from 'node:crypto';
import { isDuplicateKeyError, type Database } from '../../db/queries.ts';
import { createMessage, CRISIS_REPLY_CONTENT } from '../../domain/replies/messages.ts';
import { AppError } from '../../errors.ts';
import {
  requireConversationReference,
  updateConversation,
  type ConversationReference,
} from '../../repositories/conversations.ts';
import { insertMessages, setMessagesFlagged } from '../../repositories/messages.ts';
import {
  markReplyFailed,
  restartReply,
  selectMessagesForSend,
  type StoredMessage,
} from '../../repositories/replies.ts';
import { runWithUserLock } from '../../repositories/users.ts';
import type { Message, SendMessageRequest } from '../../schemas/messages.ts';
import type { Dependencies } from '../dependencies.ts';
import {
  consumeCrisisStorage,
  consumeDailyMessage,
  getRemainingMessageCount,
} from './dailyLimit.ts';

const FREE_RETRY_COUNT = 3;

export interface SendCommand extends SendMessageRequest {
  userId: string;
  conversationId: string;
}

/** A message and its reply, which is `streaming` when it has yet to be generated. */
interface Turn {
  userMessage: Message;
  assistantMessage: Message;
  attempt: number;
  remainingMessageCount: number;
}

export interface AcceptedTurn extends Turn {
  userId: string;
  conversation: ConversationReference;
}

function throwIdConflict(messageId: string): never {
  throw new AppError('message_id_conflict', `id ${messageId} belongs to a different message`);
}

function createUserMessage(
  { id, conversationId, text, intent, careerIds }: SendCommand,
  isCrisis: boolean,
  now: Date,
): Message {
  return createMessage({
    id,
    conversationId,
    role: 'user',
    text,
    isCrisis,
    intent: intent ?? null,
    careerIds: careerIds ?? [],
    createdAt: now.toISOString(),
  });
}

function createReply(userMessage: Message, now: Date): Message {
  return createMessage({
    id: randomUUID(),
    conversationId: userMessage.conversationId,
    role: 'assistant',
    replyToMessageId: userMessage.id,
    createdAt: now.toISOString(),
    ...(userMessage.isCrisis ? CRISIS_REPLY_CONTENT : { status: 'streaming' }),
  });
}

/** `isStored` is true when the user deleted the reply and sent its message again. */
async function startTurn(
  transaction: Database,
  userId: string,
  userMessage: Message,
  isStored: boolean,
  now: Date,
): Promise<Turn> {
  const assistantMessage = createReply(userMessage, now);
  const remainingMessageCount = userMessage.isCrisis
    ? await getRemainingMessageCount(transaction, userId, now)
    : await consumeDailyMessage(transaction, userId, now);

  // Past its storage limit, a crisis turn is still answered.
  if (!userMessage.isCrisis || (await consumeCrisisStorage(transaction, userId, now))) {
    await insertMessages(
      transaction,
      userId,
      isStored ? [assistantMessage] : [userMessage, assistantMessage],
    ).catch((error: unknown) => {
      if (isDuplicateKeyError(error)) throwIdConflict(userMessage.id);
      throw error;
    });
    await updateConversation(transaction, userId, userMessage.conversationId, {
      status: 'active',
      lastMessageAt: now,
    });
  }
  return { userMessage, assistantMessage, attempt: 1, remainingMessageCount };
}

async function retryTurn(
  transaction: Database,
  userId: string,
  userMessage: Message,
  failedReply: StoredMessage,
  now: Date,
): Promise<Turn> {
  const remainingMessageCount =
    failedReply.attempt <= FREE_RETRY_COUNT
      ? await getRemainingMessageCount(transaction, userId, now)
      : await consumeDailyMessage(transaction, userId, now);
  const attempt = failedReply.attempt + 1;
  await restartReply(transaction, { userId, replyId: failedReply.message.id, attempt }, now);
  await setMessagesFlagged(transaction, userId, [userMessage.id], false);
  return {
    userMessage,
    assistantMessage: { ...failedReply.message, status: 'streaming' },
    attempt,
    remainingMessageCount,
  };
}

async function resolveTurn(
  transaction: Database,
  command: SendCommand,
  isCrisis: boolean,
  now: Date,
): Promise<Turn> {
  const { id, userId, conversationId, text } = command;
  const rows = await selectMessagesForSend(transaction, userId, conversationId, id, now);
  const storedMessage = rows.find(({ message }) => message.id === id)?.message;
  const storedReply = rows.find(({ message }) => message.replyToMessageId === id);

  const userMessage = storedMessage ?? createUserMessage(command, isCrisis, now);
  if (
    userMessage.role !== 'user' ||
    userMessage.conversationId !== conversationId ||
    userMessage.text !== text
  )
    throwIdConflict(id);
  if (storedReply?.message.status === 'complete') {
    const remainingMessageCount = await getRemainingMessageCount(transaction, userId, now);
    return {
      userMessage,
      assistantMessage: storedReply.message,
      attempt: storedReply.attempt,
      remainingMessageCount,
    };
  }
  if (!userMessage.isCrisis && rows.some(({ message }) => message.status === 'streaming')) {
    throw new AppError('reply_in_progress', `conversation ${conversationId} has a streaming reply`);
  }

  const expiredReply = rows.find(({ isExpired }) => isExpired);
  if (expiredReply)
    await markReplyFailed(transaction, {
      userId,
      replyId: expiredReply.message.id,
      attempt: expiredReply.attempt,
    });

  return storedReply
    ? retryTurn(transaction, userId, userMessage, storedReply, now)
    : startTurn(transaction, userId, userMessage, storedMessage !== undefined, now);
}

/** Starts, retries or replays the turn of `command.id`, in one transaction. */
export function acceptMessage(
  { pool, clock }: Dependencies,
  command: SendCommand,
  isCrisis: boolean,
): Promise<AcceptedTurn> {
  const { userId, conversationId } = command;
  return runWithUserLock(pool, userId, async (transaction) => {
    const conversation = await requireConversationReference(transaction, userId, conversationId);
    return {
      ...(await resolveTurn(transaction, command, isCrisis, clock.now())),
      userId,
      conversation,
    };
  });
}
