import { isConnectionError } from '../../db/queries.ts';
import { AppError } from '../../errors.ts';

/** Replaces an unexpected error, whose message can quote user content, with a fixed one. */
export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  return isConnectionError(error)
    ? new AppError('database_unavailable', 'The database does not answer')
    : new AppError('internal_error', 'An unexpected error occurred');
}
