import { z } from 'zod';
import { parseModelJson } from '../domain/replies/parseModelJson.ts';
import { AppError } from '../errors.ts';
import { PromptFilterError, SelfHarmFilterError } from './modelClient.ts';

/** Services nest this flag differently in errors and in choices, but always spell it this way. */
const SELF_HARM_FILTER_PATTERN = /"self_harm"\s*:\s*\{[^{}]*"filtered"\s*:\s*true/;
const FILTER_ERROR_CODE_PATTERN = /"code"\s*:\s*"content_filter"/;

const contentSchema = z.object({
  content: z.string().nullish(),
  reasoning: z.unknown().optional(),
  reasoning_content: z.unknown().optional(),
});

/** A streamed chunk or a whole completion. Filter and usage chunks omit most fields. */
const payloadSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        delta: contentSchema.nullish(),
        message: contentSchema.nullish(),
        finish_reason: z.string().nullish(),
      }),
    )
    .nullish(),
});

interface CompletionPart {
  content: string;
  isReasoning: boolean;
  isFinished: boolean;
}

function assertNotSelfHarmFiltered(json: string): void {
  if (SELF_HARM_FILTER_PATTERN.test(json)) throw new SelfHarmFilterError();
}

/** Takes the body of a response with an error status. */
export function assertPromptNotFiltered(errorJson: string): void {
  assertNotSelfHarmFiltered(errorJson);
  if (FILTER_ERROR_CODE_PATTERN.test(errorJson)) throw new PromptFilterError();
}

/** Throws for an error payload and for a completion that was truncated or filtered. */
export function parseCompletionPayload(json: string): CompletionPart {
  assertNotSelfHarmFiltered(json);
  const payload = parseModelJson(json, payloadSchema);
  if (payload.error)
    throw new AppError('model_unavailable', 'The model service sent an error payload');

  const choice = payload.choices?.[0];
  const finishReason = choice?.finish_reason;
  if (finishReason === 'length' || finishReason === 'content_filter' || finishReason === 'error') {
    throw new AppError('model_unavailable', `finish_reason is ${finishReason}; expected stop`);
  }
  const output = choice?.delta ?? choice?.message;
  return {
    content: output?.content ?? '',
    isReasoning: Boolean(output?.reasoning || output?.reasoning_content),
    isFinished: Boolean(finishReason),
  };
}
