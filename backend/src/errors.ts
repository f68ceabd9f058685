import type { ErrorCode } from './schemas/errors.ts';

interface ErrorDetails {
  fieldErrors?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An expected failure. `message` is logged and sent to the client, so it holds no user content. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function createNotFoundError(resourceName: string, id: string): AppError {
  return new AppError('not_found', `${resourceName} ${id} does not exist`);
}
