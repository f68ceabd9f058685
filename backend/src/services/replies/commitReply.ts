import type { ReplyInput } from '../../domain/replies/buildReplyContext.ts';
import { listUnansweredMessageIds } from '../../domain/replies/messages.ts';
import type { ReplyContext } from '../../domain/replies/replyContext.ts';
import { VALIDATED_CRISIS_REPLY, validateReply } from '../../domain/replies/validateReply.ts';
import { selectFitScores, upsertFitScores } from '../../repositories/fitScores.ts';
import { markMessageAsCrisis, setMessagesFlagged } from '../../repositories/messages.ts';
import { markReplyComplete } from '../../repositories/replies.ts';
import { runWithUserLock } from '../../repositories/users.ts';
import type { Message } from '../../schemas/messages.ts';
import type { Dependencies } from '../dependencies.ts';
import type { AcceptedTurn } from './acceptMessage.ts';
import { createSupersededError, getReplyAttempt } from './replyAttempt.ts';
import type { ModelResult } from './streamModelReply.ts';

export interface Generation {
  input: ReplyInput;
  context: ReplyContext;
  result: ModelResult;
}

/** Validates and stores the model's result, unless the attempt was deleted or superseded. */
export function commitReply(
  { pool }: Dependencies,
  turn: AcceptedTurn,
  { input, context, result }: Generation,
): Promise<Message> {
  const { userId, userMessage, assistantMessage } = turn;
  return runWithUserLock(pool, userId, async (transaction) => {
    // Read again under the lock: a reply in another conversation may have scored the same career.
    const fitScores = await selectFitScores(transaction, userId);
    const { content, newFitScores } = result.isCrisis
      ? VALIDATED_CRISIS_REPLY
      : validateReply({ ...input, fitScores }, context, result.output);
    const message: Message = { ...assistantMessage, ...content, status: 'complete' };

    if (!(await markReplyComplete(transaction, getReplyAttempt(turn), message))) {
      throw createSupersededError(turn);
    }
    await upsertFitScores(transaction, userId, newFitScores);
    if (message.isCrisis) {
      await markMessageAsCrisis(transaction, userId, userMessage.id);
      await setMessagesFlagged(
        transaction,
        userId,
        listUnansweredMessageIds(context.history),
        true,
      );
    }
    return message;
  });
}
