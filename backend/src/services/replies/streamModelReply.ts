import { SelfHarmFilterError } from '../../clients/modelClient.ts';
import type { ReplyContext } from '../../domain/replies/replyContext.ts';
import { AppError } from '../../errors.ts';
import type { Dependencies } from '../dependencies.ts';
import { createTextForwarder } from './textForwarder.ts';

const MAX_OUTPUT_LENGTH = 32_000;

export type ModelResult = { isCrisis: true } | { isCrisis: false; output: string };

function startAbortTimer(
  controller: AbortController,
  timeoutMs: number,
  description: string,
): NodeJS.Timeout {
  return setTimeout(
    () =>
      controller.abort(new AppError('model_unavailable', `${description} within ${timeoutMs} ms`)),
    timeoutMs,
  );
}

/** Runs the model within its stall, time and size limits, and forwards its text as it arrives. */
export async function streamModelReply(
  { modelClient, config, logger }: Pick<Dependencies, 'modelClient' | 'config' | 'logger'>,
  context: ReplyContext,
  controller: AbortController,
  emitText: (text: string) => void,
): Promise<ModelResult> {
  const forwarder = createTextForwarder(context, emitText);
  const stallTimer = startAbortTimer(
    controller,
    config.MODEL_STALL_TIMEOUT_MS,
    'The model sent no output',
  );
  const totalTimer = startAbortTimer(
    controller,
    config.MODEL_TOTAL_TIMEOUT_MS,
    'The model did not finish',
  );
  try {
    let output = '';
    for await (const fragment of modelClient.stream(context, controller.signal)) {
      stallTimer.refresh();
      output += fragment;
      if (output.length > MAX_OUTPUT_LENGTH) {
        throw new AppError(
          'model_unavailable',
          `Model output exceeds ${MAX_OUTPUT_LENGTH} characters`,
        );
      }
      forwarder.updateOutput(output);
      if (forwarder.isCrisis()) return { isCrisis: true };
    }
    forwarder.flushText();
    return { isCrisis: forwarder.isCrisis(), output };
  } catch (error) {
    if (error instanceof SelfHarmFilterError) return { isCrisis: true };
    // The batch that was not yet parsed can hold `isCrisis`, which takes priority over a failure.
    forwarder.flushBatch();
    if (forwarder.isCrisis()) return { isCrisis: true };
    controller.signal.throwIfAborted();
    if (error instanceof AppError) throw error;
    logger.warn({ error }, 'Model request failed');
    throw new AppError('model_unavailable', 'The model request failed');
  } finally {
    clearTimeout(stallTimer);
    clearTimeout(totalTimer);
    forwarder.cancelBatch();
  }
}
