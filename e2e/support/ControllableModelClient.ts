import { createRuleBasedModelClient } from '../../backend/dev/ruleBasedModel/ruleBasedModelClient.ts';
import type { ModelClient } from '../../backend/src/clients/modelClient.ts';
import type { ReplyContext } from '../../backend/src/domain/replies/replyContext.ts';
import { Barrier } from '../../backend/test/FakeModelClient.ts';

/** The output length at which a stalled reply has shown its first words. */
const STALL_OUTPUT_LENGTH = 80;

const ruleBasedClient = createRuleBasedModelClient(0);

/** The rule-based counselor, which a test can make fail or stall. */
export class ControllableModelClient implements ModelClient {
  isFailing = false;
  private stall?: { barrier: Barrier; outputLength: number };

  extractFacts = ruleBasedClient.extractFacts;

  stallReplies(outputLength = STALL_OUTPUT_LENGTH): Barrier {
    this.stall = { barrier: new Barrier(), outputLength };
    return this.stall.barrier;
  }

  resetState(): void {
    this.isFailing = false;
    this.stall?.barrier.release();
    this.stall = undefined;
  }

  async *stream(context: ReplyContext, signal: AbortSignal): AsyncGenerator<string> {
    if (this.isFailing) throw new Error('isFailing is true');
    let { stall } = this;
    let outputLength = 0;
    for await (const fragment of ruleBasedClient.stream(context, signal)) {
      if (stall && outputLength >= stall.outputLength) {
        await stall.barrier.waitForRelease(signal);
        stall = undefined;
      }
      outputLength += fragment.length;
      yield fragment;
    }
  }
}
