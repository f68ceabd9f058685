import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { ModelClient } from '../../src/clients/modelClient.ts';
import { parseStatements } from '../../src/domain/statements/parseStatements.ts';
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
    async extractFacts({ messageText }, signal) {
      signal.throwIfAborted();
      return JSON.stringify({ facts: parseStatements(messageText) });
    },
  };
}
