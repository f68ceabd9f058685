import type { ErrorCode, ErrorResponse } from '../../src/generated/api';

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  fieldErrors?: Record<string, string>,
): Response {
  const body: ErrorResponse = { error: { code, message: code, fieldErrors } };
  return new Response(JSON.stringify(body), { status });
}

/** A route's result: a `Response` as is, undefined as 204, and any other value as JSON. */
export function createResponse(result: unknown): Response {
  if (result instanceof Response) return result;
  return result === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(result));
}
