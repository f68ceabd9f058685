import { PromptFilterError } from '../../clients/modelClient.ts';
import { buildReplyContext } from '../../domain/replies/buildReplyContext.ts';
import { listUnansweredMessageIds } from '../../domain/replies/messages.ts';
import { setMessagesFlagged } from '../../repositories/messages.ts';
import { markReplyFailed } from '../../repositories/replies.ts';
import type { EmitReplyEvent } from '../../schemas/replyEvents.ts';
import type { Dependencies } from '../dependencies.ts';
import { extractAndSaveFacts } from '../memory/extractAndSaveFacts.ts';
import { convertToAppError } from '../operations/convertToAppError.ts';
import type { AcceptedTurn } from './acceptMessage.ts';
import { commitReply, type Generation } from './commitReply.ts';
import { loadReplyInput } from './loadReplyInput.ts';
import { getReplyAttempt, startHeartbeat } from './replyAttempt.ts';
import { streamModelReply } from './streamModelReply.ts';

async function runModel(
  dependencies: Dependencies,
  turn: AcceptedTurn,
  emitEvent: EmitReplyEvent,
): Promise<Generation> {
  const input = await loadReplyInput(dependencies, turn);
  const context = buildReplyContext(input);
  const controller = new AbortController();
  const heartbeatTimer = startHeartbeat(dependencies, turn, controller);
  try {
    const result = await streamModelReply(dependencies, context, controller, (text) =>
      emitEvent({ type: 'delta', text }),
    );
    return { input, context, result };
  } catch (error) {
    if (error instanceof PromptFilterError) {
      const messageIds = listUnansweredMessageIds(context.history);
      await setMessagesFlagged(dependencies.pool, turn.userId, messageIds, true);
    }
    throw error;
  } finally {
    clearInterval(heartbeatTimer);
  }
}

/** Runs one attempt to its end, whether or not the client is still connected. Never throws. */
export async function generateReply(
  dependencies: Dependencies,
  turn: AcceptedTurn,
  emitEvent: EmitReplyEvent,
): Promise<void> {
  const { pool, logger } = dependencies;
  try {
    const generation = await runModel(dependencies, turn, emitEvent);
    const message = await commitReply(dependencies, turn, generation);
    emitEvent({ type: 'completed', message });
    if (message.isCrisis) return;

    const { input, context } = generation;
    const savedFacts = await extractAndSaveFacts(dependencies, turn.userId, input, context.facts);
    if (savedFacts.facts.length > 0) emitEvent({ type: 'facts_saved', ...savedFacts });
  } catch (error) {
    logger.warn({ error }, 'Reply failed');
    // If this write fails too, the heartbeat expires and the reply reads as failed.
    await markReplyFailed(pool, getReplyAttempt(turn)).catch((writeError: unknown) =>
      logger.error({ error: writeError }, 'Marking the reply as failed did not succeed'),
    );
    emitEvent({ type: 'failed', code: convertToAppError(error).code });
  }
}
