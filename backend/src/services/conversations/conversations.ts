import { randomUUID } from 'node:crypto';
import { requireCounselor } from '../../domain/careers/catalog.ts';
import { AppError, createNotFoundError } from '../../errors.ts';
import {
  countConversations,
  deleteAllConversations,
  deleteConversation,
  insertConversation,
  requireConversation,
  selectConversationPage,
  updateConversation,
} from '../../repositories/conversations.ts';
import { requirePlan } from '../../repositories/plans.ts';
import { runWithUserLock } from '../../repositories/users.ts';
import type { Page } from '../../schemas/common.ts';
import type {
  Conversation,
  ConversationListQuery,
  CreateConversationRequest,
  UpdateConversationRequest,
} from '../../schemas/conversations.ts';
import type { Dependencies } from '../dependencies.ts';

const MAX_CONVERSATION_COUNT = 2_000;

export function listConversations(
  { pool }: Dependencies,
  userId: string,
  query: ConversationListQuery,
): Promise<Page<Conversation>> {
  return selectConversationPage(pool, userId, query);
}

export function getConversation(
  { pool }: Dependencies,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  return requireConversation(pool, userId, conversationId);
}

export async function createConversation(
  { pool, clock, getCatalog }: Dependencies,
  userId: string,
  { counselorId, planId }: CreateConversationRequest,
): Promise<Conversation> {
  if (!requireCounselor(getCatalog(), counselorId).active)
    throw createNotFoundError('active counselor', counselorId);
  return runWithUserLock(pool, userId, async (transaction) => {
    if (planId) await requirePlan(transaction, userId, planId);
    if ((await countConversations(transaction, userId)) >= MAX_CONVERSATION_COUNT) {
      throw new AppError(
        'conversation_limit_reached',
        `A user can have at most ${MAX_CONVERSATION_COUNT} conversations`,
      );
    }
    const id = randomUUID();
    await insertConversation(
      transaction,
      userId,
      { id, counselorId, planId: planId ?? null },
      clock.now(),
    );
    return requireConversation(transaction, userId, id);
  });
}

export function editConversation(
  { pool }: Dependencies,
  userId: string,
  conversationId: string,
  changes: UpdateConversationRequest,
): Promise<Conversation> {
  return runWithUserLock(pool, userId, async (transaction) => {
    await updateConversation(transaction, userId, conversationId, changes);
    return requireConversation(transaction, userId, conversationId);
  });
}

export function removeConversation(
  { pool }: Dependencies,
  userId: string,
  conversationId: string,
): Promise<void> {
  return runWithUserLock(pool, userId, (transaction) =>
    deleteConversation(transaction, userId, conversationId),
  );
}

export function removeAllConversations({ pool }: Dependencies, userId: string): Promise<void> {
  return runWithUserLock(pool, userId, (transaction) =>
    deleteAllConversations(transaction, userId),
  );
}
