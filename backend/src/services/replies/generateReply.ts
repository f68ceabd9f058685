import { buildReplyContext } from '../../domain/replies/buildReplyContext.ts';
import {
  VALIDATED_CRISIS_REPLY,
  validateReply,
  type ValidatedReply,
} from '../../domain/replies/validateReply.ts';
import { AppError } from '../../errors.ts';
import { upsertFitScores } from '../../repositories/fitScores.ts';
import { HEARTBEAT_EXPIRY_MS } from '../../repositories/messageRows.ts';
import { markMessageAsCrisis } from '../../repositories/messages.ts';
import {
  markReplyComplete,
  markReplyFailed,
  updateReplyHeartbeat,
  type ReplyAttempt,
} from '../../repositories/replies.ts';
import { runWithUserLock } from '../../repositories/users.ts';
import type { Message } from '../../schemas/messages.ts';
import type { EmitReplyEvent } from '../../schemas/replyEvents.ts';
import type { Dependencies } from '../dependencies.ts';
import { extractAndSaveFacts } from '../memory/extractAndSaveFacts.ts';
import { convertToAppError } from '../operations/convertToAppError.ts';
import type { AcceptedTurn } from './acceptMessage.ts';
import { loadReplyInput } from './loadReplyInput.ts';
import { streamModelReply } from './streamModelReply.ts';

const HEARTBEAT_INTERVAL_MS = HEARTBEAT_EXPIRY_MS / 3;

function getReplyAttempt({ userId, assistantMessage, attempt }: AcceptedTurn): ReplyAttempt {
  return { userId, replyId: assistantMessage.id, attempt };
}

function createSupersededError({ assistantMessage, attempt }: AcceptedTurn): AppError {
  return new AppError(
    'not_found',
    `attempt ${attempt} of reply ${assistantMessage.id} was deleted or superseded`,
  );
}

/** Also stops the model once the reply has been deleted or retried elsewhere. */
function startHeartbeat(
  { pool, clock, logger }: Dependencies,
  turn: AcceptedTurn,
  controller: AbortController,
): NodeJS.Timeout {
  return setInterval(() => {
    updateReplyHeartbeat(pool, getReplyAttempt(turn), clock.now())
      .then((isRunning) => {
        if (!isRunning) controller.abort(createSupersededError(turn));
      })
      .catch((error: unknown) => logger.warn({ error }, 'Reply heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);
}

function commitReply(
  { pool }: Dependencies,
  turn: AcceptedTurn,
  { content, newFitScores }: ValidatedReply,
): Promise<Message> {
  const message: Message = { ...turn.assistantMessage, ...content, status: 'complete' };
  return runWithUserLock(pool, turn.userId, async (transaction) => {
    if (!(await markReplyComplete(transaction, getReplyAttempt(turn), message)))
      throw createSupersededError(turn);
    if (message.isCrisis) await markMessageAsCrisis(transaction, turn.userId, turn.userMessage.id);
    await upsertFitScores(transaction, turn.userId, newFitScores);
    return message;
  });
}

/** Runs one attempt to its end, whether or not the client is still connected. Never throws. */
export async function generateReply(
  dependencies: Dependencies,
  turn: AcceptedTurn,
  emitEvent: EmitReplyEvent,
): Promise<void> {
  const { pool, logger } = dependencies;
  const controller = new AbortController();
  const heartbeatTimer = startHeartbeat(dependencies, turn, controller);
  try {
    const input = await loadReplyInput(dependencies, turn);
    const context = buildReplyContext(input);
    const result = await streamModelReply(dependencies, context, controller, (text) =>
      emitEvent({ type: 'delta', text }),
    );
    const reply = result.isCrisis
      ? VALIDATED_CRISIS_REPLY
      : validateReply(input, context, result.output);
    const message = await commitReply(dependencies, turn, reply);
    emitEvent({ type: 'completed', message });
    if (message.isCrisis) return;

    const savedFacts = await extractAndSaveFacts(dependencies, turn.userId, input, context.facts);
    if (savedFacts.facts.length > 0) emitEvent({ type: 'facts_saved', ...savedFacts });
  } catch (error) {
    logger.warn({ error }, 'Reply failed');
    // If this write fails too, the heartbeat expires and the reply reads as failed.
    await markReplyFailed(pool, getReplyAttempt(turn)).catch((writeError: unknown) =>
      logger.error({ error: writeError }, 'Marking the reply as failed did not succeed'),
    );
    emitEvent({ type: 'failed', code: convertToAppError(error).code });
  } finally {
    clearInterval(heartbeatTimer);
  }
}
