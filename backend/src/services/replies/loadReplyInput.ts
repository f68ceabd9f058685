import { requireCounselor } from '../../domain/careers/catalog.ts';
import type { ReplyInput } from '../../domain/replies/buildReplyContext.ts';
import { selectFitScores } from '../../repositories/fitScores.ts';
import { selectFacts } from '../../repositories/memoryFacts.ts';
import { selectEarlierMessages } from '../../repositories/messages.ts';
import { requirePlan } from '../../repositories/plans.ts';
import type { Dependencies } from '../dependencies.ts';
import type { AcceptedTurn } from './acceptMessage.ts';

/** Includes the message being answered. */
const MAX_CONTEXT_MESSAGE_COUNT = 20;

export async function loadReplyInput(
  { pool, clock, getCatalog }: Dependencies,
  { userId, conversation, userMessage }: AcceptedTurn,
): Promise<ReplyInput> {
  const [earlierMessages, facts, fitScores, plan] = await Promise.all([
    selectEarlierMessages(pool, userId, userMessage, MAX_CONTEXT_MESSAGE_COUNT - 1, clock.now()),
    selectFacts(pool, userId),
    selectFitScores(pool, userId),
    conversation.planId ? requirePlan(pool, userId, conversation.planId) : null,
  ]);
  const catalog = getCatalog();
  const counselor = requireCounselor(catalog, conversation.counselorId);
  return { catalog, counselor, userMessage, earlierMessages, facts, fitScores, plan };
}
