import type { ExtractionContext, ReplyContext } from '../domain/replies/replyContext.ts';
import { AppError } from '../errors.ts';

/** Both methods stop and throw when `signal` aborts. */
export interface ModelClient {
  /**
   * Yields the `counselor_reply` JSON in fragments. An empty fragment means that the model is
   * working without output, as when it reasons.
   */
  stream(context: ReplyContext, signal: AbortSignal): AsyncIterable<string>;
  /** Returns the `memory_facts` JSON, not yet validated. */
  extractFacts(context: ExtractionContext, signal: AbortSignal): Promise<string>;
}

/** The model service's content filter flagged the conversation for self-harm. */
export class SelfHarmFilterError extends Error {
  override readonly name = 'SelfHarmFilterError';
}

/** The model service's content filter rejected the prompt in a category other than self-harm. */
export class PromptFilterError extends AppError {
  constructor() {
    super('model_unavailable', 'The content filter of the model service rejected the prompt');
  }
}
