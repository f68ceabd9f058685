import { createParser } from 'eventsource-parser';
import { z } from 'zod';
import type { ModelConfig } from '../config.ts';
import { AppError } from '../errors.ts';
import { buildExtractionPrompt } from '../prompts/extractionPrompt.ts';
import { buildReplyPrompt } from '../prompts/replyPrompt.ts';
import { modelFactsSchema, modelReplySchema } from '../schemas/modelOutput.ts';
import { assertNotSelfHarmFiltered, parseCompletionPayload } from './completionPayload.ts';
import type { ModelClient } from './modelClient.ts';

/** The limit for one event of a stream, and for a whole response that is not streamed. */
const MAX_PAYLOAD_LENGTH = 1_000_000;

function createResponseFormat(name: string, schema: z.ZodType): object {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    // Strict structured output rejects the `default` keyword.
    override: (context) => delete context.jsonSchema.default,
  });
  return { type: 'json_schema', json_schema: { name, strict: true, schema: jsonSchema } };
}

const REPLY_FORMAT = createResponseFormat('counselor_reply', modelReplySchema);
const FACTS_FORMAT = createResponseFormat('memory_facts', modelFactsSchema);

async function readBoundedText(body: AsyncIterable<Uint8Array>): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  for await (const bytes of body) {
    text += decoder.decode(bytes, { stream: true });
    if (text.length > MAX_PAYLOAD_LENGTH) {
      throw new AppError(
        'model_unavailable',
        `The model response exceeds ${MAX_PAYLOAD_LENGTH} characters`,
      );
    }
  }
  return text;
}

async function* readContentFragments(body: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  const pendingEvents: string[] = [];
  const parser = createParser({
    maxBufferSize: MAX_PAYLOAD_LENGTH,
    onEvent: ({ data }) => pendingEvents.push(data),
    onError: ({ type, field }) => {
      // Older llama.cpp servers report errors in a field named "error".
      if (type === 'max-buffer-size-exceeded' || field === 'error') {
        throw new AppError('model_unavailable', `The model stream is invalid: ${type}`);
      }
    },
  });

  let isFinished = false;
  // Reads to the end, because a content filter verdict can follow finish_reason.
  for await (const bytes of body) {
    parser.feed(decoder.decode(bytes, { stream: true }));
    for (const data of pendingEvents.splice(0)) {
      if (data === '[DONE]' || data === '') continue;
      const part = parseCompletionPayload(data);
      isFinished ||= part.isFinished;
      if (part.content || part.isReasoning) yield part.content;
    }
  }
  if (!isFinished)
    throw new AppError('model_unavailable', 'The model stream ended without finish_reason');
}

export function createChatCompletionsClient(config: ModelConfig): ModelClient {
  const url = `${config.MODEL_BASE_URL.replace(/\/$/, '')}/chat/completions`;
  const headers = {
    'Content-Type': 'application/json',
    ...(config.MODEL_API_KEY && { Authorization: `Bearer ${config.MODEL_API_KEY}` }),
  };

  async function requestCompletion(
    parameters: object,
    signal: AbortSignal,
  ): Promise<AsyncIterable<Uint8Array>> {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ model: config.MODEL_NAME, store: false, ...parameters }),
      // With 'error', Node 20 and 22 stop honoring the signal after a garbage collection.
      redirect: 'manual',
      signal,
    });
    if (response.ok && response.body) return response.body;
    if (response.body) assertNotSelfHarmFiltered(await readBoundedText(response.body));
    throw new AppError(
      'model_unavailable',
      `The model service answered with status ${response.status}`,
    );
  }

  return {
    async *stream(context, signal) {
      const parameters = {
        messages: buildReplyPrompt(context),
        response_format: REPLY_FORMAT,
        stream: true,
      };
      yield* readContentFragments(await requestCompletion(parameters, signal));
    },
    async extractFacts(context, signal) {
      const parameters = {
        messages: buildExtractionPrompt(context),
        response_format: FACTS_FORMAT,
        stream: false,
      };
      return parseCompletionPayload(
        await readBoundedText(await requestCompletion(parameters, signal)),
      ).content;
    },
  };
}
