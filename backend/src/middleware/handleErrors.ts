import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { AppError } from '../errors.ts';
import type { ErrorCode, ErrorResponse } from '../schemas/errors.ts';
import { convertToAppError } from '../services/operations/convertToAppError.ts';

const HTTP_STATUSES: Record<ErrorCode, number> = {
  validation_failed: 400,
  invalid_reset_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  wrong_password: 403,
  not_found: 404,
  email_taken: 409,
  reply_in_progress: 409,
  message_id_conflict: 409,
  conversation_limit_reached: 409,
  fact_limit_reached: 409,
  plan_limit_reached: 409,
  plan_step_limit_reached: 409,
  payload_too_large: 413,
  daily_limit_reached: 429,
  too_many_requests: 429,
  internal_error: 500,
  model_unavailable: 502,
  password_reset_unavailable: 503,
  database_unavailable: 503,
  server_busy: 503,
};

/** What Express and its body parser throw for a malformed request. */
const requestErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.int().optional(),
});

// The parser's own messages quote the request, so they are replaced.
function convertRequestError(error: unknown): AppError | null {
  const requestError = requestErrorSchema.safeParse(error).data;
  if (!requestError) return null;
  if (requestError.limit)
    return new AppError('payload_too_large', `body must be at most ${requestError.limit} bytes`);
  return new AppError(
    'validation_failed',
    error instanceof URIError
      ? 'path must be valid percent-encoded UTF-8'
      : 'body must be a JSON object in UTF-8',
  );
}

export function rejectUnknownRoute(): never {
  throw new AppError('not_found', 'No route matches this method and path');
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { code, message, details } = convertRequestError(error) ?? convertToAppError(error);
    const status = HTTP_STATUSES[code];
    if (status >= 500) logger.error({ error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response
      .status(status)
      .json({ error: { code, message, fieldErrors: details.fieldErrors } } satisfies ErrorResponse);
  };
}
