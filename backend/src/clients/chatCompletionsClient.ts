import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { request, type Dispatcher } from 'undici';
import { z } from 'zod';
import type { ModelConfig } from '../config.ts';
import { AppError } from '../errors.ts';
import { buildExtractionPrompt } from '../prompts/extractionPrompt.ts';
import { buildReplyPrompt } from '../prompts/replyPrompt.ts';
import { modelFactsSchema, modelReplySchema } from '../schemas/modelOutput.ts';
import {
  readBodyText,
  readContent,
  readContentFragments,
  type ResponseBody,
} from './completionBody.ts';
import { assertPromptNotFiltered } from './completionPayload.ts';
import type { ModelClient } from './modelClient.ts';

/** A throttled service can ask for a delay of up to a day. */
const MAX_RETRY_DELAY_MS = 5_000;

function createResponseFormat(name: string, schema: z.ZodType): object {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    // Strict structured output rejects the `default` keyword.
    override: (context) => delete context.jsonSchema.default,
  });
  return { type: 'json_schema', json_schema: { name, strict: true, schema: jsonSchema } };
}

const REPLY_FORMAT = createResponseFormat('counselor_reply', modelReplySchema);
const FACTS_FORMAT = createResponseFormat('memory_facts', modelFactsSchema);

/** Returns null unless `response` is a 429 that asks for a short delay. */
function getRetryDelayMs({ statusCode, headers }: Dispatcher.ResponseData): number | null {
  const delaySeconds = Number(headers['retry-after'] ?? Infinity);
  const delayMs = Number(headers['retry-after-ms'] ?? delaySeconds * 1000);
  return statusCode === 429 && delayMs <= MAX_RETRY_DELAY_MS ? delayMs : null;
}

async function requireSuccessBody({
  statusCode,
  body,
}: Dispatcher.ResponseData): Promise<ResponseBody> {
  if (statusCode < 300) return body;
  assertPromptNotFiltered(await readBodyText(body));
  throw new AppError('model_unavailable', `The model service answered with status ${statusCode}`);
}

export function createChatCompletionsClient(config: ModelConfig): ModelClient {
  const url = `${config.MODEL_BASE_URL.replace(/\/$/, '')}/chat/completions`;
  const headers = {
    'Content-Type': 'application/json',
    'User-Agent': 'metier',
    ...(config.MODEL_API_KEY && { Authorization: `Bearer ${config.MODEL_API_KEY}` }),
  };

  async function requestCompletion(parameters: object, signal: AbortSignal): Promise<ResponseBody> {
    const options = {
      method: 'POST',
      headers,
      body: JSON.stringify({ model: config.MODEL_NAME, store: false, ...parameters }),
      signal,
    };
    // The web streams of `fetch` cost more CPU for each token than the Node stream of `request`.
    const response = await request(url, options);
    const retryDelayMs = getRetryDelayMs(response);
    if (retryDelayMs === null) return requireSuccessBody(response);

    await response.body.dump();
    await waitForTimeout(retryDelayMs, undefined, { signal });
    return requireSuccessBody(await request(url, options));
  }

  return {
    stream(context, signal) {
      const parameters = {
        messages: buildReplyPrompt(context),
        response_format: REPLY_FORMAT,
        stream: true,
      };
      return readContentFragments(requestCompletion(parameters, signal));
    },
    async extractFacts(context, signal) {
      const parameters = {
        messages: buildExtractionPrompt(context),
        response_format: FACTS_FORMAT,
        stream: false,
      };
      return readContent(await requestCompletion(parameters, signal));
    },
  };
}
