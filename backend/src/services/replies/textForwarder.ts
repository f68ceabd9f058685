import { listSupportedSalaries } from '../../domain/replies/listSupportedSalaries.ts';
import type { ReplyContext } from '../../domain/replies/replyContext.ts';
import { createReplyTextReader } from '../../domain/replies/replyTextReader.ts';
import { createSalaryRedactor } from '../../domain/safety/createSalaryRedactor.ts';

const BATCH_INTERVAL_MS = 50;

interface TextForwarder {
  /** Takes the model's whole output so far. */
  updateOutput(output: string): void;
  /** Parses and forwards the current batch now. An incomplete amount is still held back. */
  flushBatch(): void;
  /** Forwards everything that is still held back. */
  flushText(): void;
  cancelBatch(): void;
  isCrisis(): boolean;
}

/**
 * Forwards the reply's checked text: the first at once, the rest in batches. Parsing and checking
 * run once a batch instead of once a token.
 */
export function createTextForwarder(
  context: ReplyContext,
  emitText: (text: string) => void,
): TextForwarder {
  const reader = createReplyTextReader();
  const redactor = createSalaryRedactor(listSupportedSalaries(context));
  let latestOutput = '';
  let hasEmittedText = false;
  let batchTimer: NodeJS.Timeout | undefined;

  function cancelBatch(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
  }

  function forwardText(isFinal: boolean): void {
    cancelBatch();
    const text =
      redactor.push(reader.readNewText(latestOutput)) + (isFinal ? redactor.flush() : '');
    if (!text) return;
    hasEmittedText = true;
    emitText(text);
  }

  return {
    updateOutput(output) {
      latestOutput = output;
      if (hasEmittedText) batchTimer ??= setTimeout(() => forwardText(false), BATCH_INTERVAL_MS);
      else forwardText(false);
    },
    flushBatch: () => forwardText(false),
    flushText: () => forwardText(true),
    cancelBatch,
    isCrisis: reader.isCrisis,
  };
}
