import { excludeRemovedFacts } from '../../domain/memory/excludeRemovedFacts.ts';
import { parseExtractedFacts, type FactCandidate } from '../../domain/memory/extractedFacts.ts';
import type { ReplyInput } from '../../domain/replies/buildReplyContext.ts';
import { selectFacts } from '../../repositories/memoryFacts.ts';
import { hasMessage } from '../../repositories/messages.ts';
import { runWithUserLock } from '../../repositories/users.ts';
import type { MemoryFact, SavedFacts } from '../../schemas/memory.ts';
import type { Dependencies } from '../dependencies.ts';
import { writeFacts } from './writeFacts.ts';

const NO_SAVED_FACTS: SavedFacts = { facts: [], replacedFacts: [] };

function saveCandidates(
  { pool, clock }: Dependencies,
  userId: string,
  { userMessage, facts: factsAtSend }: ReplyInput,
  candidates: FactCandidate[],
): Promise<SavedFacts> {
  return runWithUserLock(pool, userId, async (transaction, { memoryClearedAt }) => {
    const isClearedSinceSend =
      memoryClearedAt !== null && memoryClearedAt > new Date(userMessage.createdAt);
    if (isClearedSinceSend || !(await hasMessage(transaction, userId, userMessage.id)))
      return NO_SAVED_FACTS;

    const currentFacts = await selectFacts(transaction, userId);
    const writes = await writeFacts(
      transaction,
      userId,
      currentFacts,
      excludeRemovedFacts(candidates, factsAtSend, currentFacts),
      { source: 'chat', sourceMessageId: userMessage.id, createdAt: userMessage.createdAt },
      clock.now(),
    );
    const insertions = writes.filter((write) => write.outcome === 'inserted');
    return {
      facts: insertions.map(({ fact }) => fact),
      replacedFacts: insertions.flatMap(({ replacedFacts }) => replacedFacts),
    };
  });
}

/** Never throws: a failed extraction is logged and leaves the reply complete. */
export async function extractAndSaveFacts(
  dependencies: Dependencies,
  userId: string,
  input: ReplyInput,
  knownFacts: MemoryFact[],
): Promise<SavedFacts> {
  const { modelClient, logger, config } = dependencies;
  const messageText = input.userMessage.text;
  const precedingReplyText =
    input.earlierMessages.findLast(({ role }) => role === 'assistant')?.text ??
    input.counselor.greeting;
  try {
    const output = await modelClient.extractFacts(
      { messageText, precedingReplyText, knownFacts },
      AbortSignal.timeout(config.MODEL_STALL_TIMEOUT_MS),
    );
    const candidates = parseExtractedFacts(output, messageText);
    return candidates.length > 0
      ? await saveCandidates(dependencies, userId, input, candidates)
      : NO_SAVED_FACTS;
  } catch (error) {
    logger.warn({ error }, 'Fact extraction failed');
    return NO_SAVED_FACTS;
  }
}
