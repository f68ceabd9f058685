import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { ModelClient } from '../../src/clients/modelClient.ts';
import { parseAnswerStatements } from '../../src/domain/replies/interpretation/parseAnswerStatements.ts';
import { composeReply } from './composeReply.ts';

/** Answers from the context alone, one word every `tokenIntervalMs`. */
export function createRuleBasedModelClient(tokenIntervalMs: number): ModelClient {
  return {
    async *stream(context, signal) {
      for (const token of JSON.stringify(composeReply(context)).split(/(?<= )/)) {
        signal.throwIfAborted();
        yield token;
        if (tokenIntervalMs > 0) await waitForTimeout(tokenIntervalMs, undefined, { signal });
      }
    },
    async extractFacts({ messageText, precedingReplyText }, signal) {
      signal.throwIfAborted();
      return JSON.stringify({
        facts: parseAnswerStatements(messageText, precedingReplyText),
      });
    },
  };
}
