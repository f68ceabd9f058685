import { AppError } from '../../errors.ts';
import { HEARTBEAT_EXPIRY_MS } from '../../repositories/messageRows.ts';
import { updateReplyHeartbeat, type ReplyAttempt } from '../../repositories/replies.ts';
import type { Dependencies } from '../dependencies.ts';
import type { AcceptedTurn } from './acceptMessage.ts';

const HEARTBEAT_INTERVAL_MS = HEARTBEAT_EXPIRY_MS / 3;

export function getReplyAttempt({ userId, assistantMessage, attempt }: AcceptedTurn): ReplyAttempt {
  return { userId, replyId: assistantMessage.id, attempt };
}

export function createSupersededError({ assistantMessage, attempt }: AcceptedTurn): AppError {
  return new AppError(
    'not_found',
    `attempt ${attempt} of reply ${assistantMessage.id} was deleted or superseded`,
  );
}

/** Also stops the model once the reply has been deleted or retried elsewhere. */
export function startHeartbeat(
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
