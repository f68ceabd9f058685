import type { ModelClient } from '../src/clients/modelClient.ts';
import type { ExtractionContext, ReplyContext } from '../src/domain/replies/replyContext.ts';

export const DEFAULT_REPLY_TEXT = 'Here is some advice.';

const TOKEN_LENGTH = 4;

/** Holds a model call at one point until the test releases it. */
export class Barrier {
  private markReached = () => {};
  release = () => {};
  readonly reached = new Promise<void>((resolve) => (this.markReached = resolve));
  private readonly released = new Promise<void>((resolve) => (this.release = resolve));

  waitForRelease(signal: AbortSignal): Promise<void> {
    this.markReached();
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      signal.addEventListener('abort', () => reject(signal.reason));
      this.released.then(resolve);
    });
  }
}

/** A string is yielded, an Error is thrown, and a Barrier stalls the call. */
type ModelStep = string | Error | Barrier;

export function createReplyTokens(reply: object = {}): string[] {
  const json = JSON.stringify({
    isCrisis: false,
    text: DEFAULT_REPLY_TEXT,
    suggestions: [],
    plan: null,
    ...reply,
  });
  return json.match(new RegExp(`.{1,${TOKEN_LENGTH}}`, 'gs')) ?? [];
}

async function* runSteps(steps: ModelStep[], signal: AbortSignal): AsyncGenerator<string> {
  for (const step of steps) {
    if (step instanceof Error) throw step;
    if (step instanceof Barrier) await step.waitForRelease(signal);
    else yield step;
  }
}

/** Plays the configured steps on every call and records the contexts that it receives. */
export class FakeModelClient implements ModelClient {
  replySteps: ModelStep[] = createReplyTokens();
  extractionSteps: ModelStep[] = ['{"facts":[]}'];
  replyContexts: ReplyContext[] = [];
  extractionContexts: ExtractionContext[] = [];

  resetState(): void {
    Object.assign(this, new FakeModelClient());
  }

  setReply(reply: object): void {
    this.replySteps = createReplyTokens(reply);
  }

  setFacts(facts: object[]): void {
    this.extractionSteps = [JSON.stringify({ facts })];
  }

  failReplies(error = new Error('The fake model failed')): void {
    this.replySteps = [error];
  }

  /** Stalls replies after their text and before their last token. */
  stallReplies(): Barrier {
    const barrier = new Barrier();
    this.replySteps = this.replySteps.toSpliced(-1, 0, barrier);
    return barrier;
  }

  stallExtractions(): Barrier {
    const barrier = new Barrier();
    this.extractionSteps = [barrier, ...this.extractionSteps];
    return barrier;
  }

  stream(context: ReplyContext, signal: AbortSignal): AsyncIterable<string> {
    this.replyContexts.push(context);
    return runSteps(this.replySteps, signal);
  }

  async extractFacts(context: ExtractionContext, signal: AbortSignal): Promise<string> {
    this.extractionContexts.push(context);
    let output = '';
    for await (const fragment of runSteps(this.extractionSteps, signal)) output += fragment;
    return output;
  }
}
