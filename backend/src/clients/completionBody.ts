import { createParser } from 'eventsource-parser';
import { AppError } from '../errors.ts';
import { parseCompletionPayload } from './completionPayload.ts';
import { createThinkBlockFilter } from './thinkBlockFilter.ts';

/** The limit for one event of a stream, and for a whole response that is not streamed. */
const MAX_PAYLOAD_LENGTH = 1_000_000;
/** About 60,000 single-token events, reasoning included. */
const MAX_STREAM_LENGTH = 20_000_000;

export type ResponseBody = AsyncIterable<Uint8Array>;

/** Returns a function that decodes each chunk of one response, and throws past `maxLength`. */
function createChunkDecoder(maxLength: number): (bytes: Uint8Array) => string {
  const decoder = new TextDecoder();
  let length = 0;
  return (bytes) => {
    const text = decoder.decode(bytes, { stream: true });
    length += text.length;
    if (length <= maxLength) return text;
    throw new AppError('model_unavailable', `The model response exceeds ${maxLength} characters`);
  };
}

export async function readBodyText(body: ResponseBody): Promise<string> {
  const decodeChunk = createChunkDecoder(MAX_PAYLOAD_LENGTH);
  let bodyText = '';
  for await (const bytes of body) bodyText += decodeChunk(bytes);
  return bodyText;
}

/** Returns the answer of a completion that is not streamed. */
export async function readContent(body: ResponseBody): Promise<string> {
  const removeThinkBlock = createThinkBlockFilter();
  return removeThinkBlock(parseCompletionPayload(await readBodyText(body)).content);
}

/** Yields the answer of a streamed completion, and an empty string for each reasoning event. */
export async function* readContentFragments(body: Promise<ResponseBody>): AsyncGenerator<string> {
  const removeThinkBlock = createThinkBlockFilter();
  const decodeChunk = createChunkDecoder(MAX_STREAM_LENGTH);
  const pendingEvents: string[] = [];
  let hasDoneEvent = false;
  let hasFinishReason = false;
  const parser = createParser({
    maxBufferSize: MAX_PAYLOAD_LENGTH,
    onEvent: ({ data }) => {
      if (data === '[DONE]') hasDoneEvent = true;
      else if (data && !hasDoneEvent) pendingEvents.push(data);
    },
    onError: ({ type, field }) => {
      // Older llama.cpp servers report errors in a field named "error".
      if (type === 'max-buffer-size-exceeded' || field === 'error') {
        throw new AppError('model_unavailable', `The model stream is invalid: ${type}`);
      }
    },
  });

  for await (const bytes of await body) {
    parser.feed(decodeChunk(bytes));
    for (const data of pendingEvents.splice(0)) {
      const part = parseCompletionPayload(data);
      hasFinishReason ||= part.isFinished;
      if (part.content || part.isReasoning) yield removeThinkBlock(part.content);
    }
    // A content filter verdict can follow finish_reason, and a gateway can stay open after [DONE].
    if (hasDoneEvent) break;
  }
  if (!hasFinishReason) {
    throw new AppError('model_unavailable', 'The model stream ended without finish_reason');
  }
}
