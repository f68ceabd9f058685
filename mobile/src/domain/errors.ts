import type { ErrorCode, ErrorResponse } from '../generated/api';

/** The server answered with an error status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  /** Messages for users, keyed by field path. */
  readonly fieldErrors: Record<string, string>;

  constructor(status: number, { code, message, fieldErrors = {} }: ErrorResponse['error']) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export type NetworkErrorReason = 'unreachable' | 'timeout' | 'aborted';

/** No complete response arrived. The server may still have processed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly reason: NetworkErrorReason;

  constructor(reason: NetworkErrorReason, options?: ErrorOptions) {
    super(`Request failed with reason "${reason}"`, options);
    this.reason = reason;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** A rejection handler for a deletion: a record that is already gone counts as deleted. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
