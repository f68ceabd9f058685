import createClient, { type Client } from 'openapi-fetch';
import { ApiError, NetworkError } from '../domain/errors';
import type { ErrorResponse, paths } from '../generated/api';
import { refreshConnectivity } from './connectivity';

const REQUEST_TIMEOUT_MS = 15_000;

/** Its methods reject with `ApiError` or `NetworkError`; they never resolve with `error`. */
export type ApiClient = Client<paths>;

export interface ApiConnection {
  apiUrl: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
}

interface Authorization {
  token: string;
  /** Aborts every request that was made with `token`. */
  signal: AbortSignal;
  onUnauthorized: () => void;
}

async function readApiError(response: Response): Promise<ApiError> {
  const { status } = response;
  // A proxy in front of the API can answer with a body that is not an ErrorResponse.
  const body: Partial<ErrorResponse> | null = await response.json().catch(() => null);
  return new ApiError(
    status,
    body?.error?.code ? body.error : { code: 'internal_error', message: `HTTP status ${status}` },
  );
}

/** Rejects unless the status is 204 or the body is complete JSON. */
async function bufferResponse(response: Response): Promise<Response> {
  if (response.status === 204) return response;
  const body = await response.text();
  // On Android, `text()` resolves with a truncated body after a dropped connection or a timeout.
  JSON.parse(body);
  return new Response(body, { status: response.status });
}

/** The timeout runs until `readResponse` resolves. */
function createTimedClient(
  { apiUrl, fetch }: ApiConnection,
  authorization: Authorization | undefined,
  readResponse: (response: Response) => Promise<Response>,
): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const timeoutController = new AbortController();
    const timeoutId = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
    const signals = [request.signal, timeoutController.signal];
    const signal = AbortSignal.any(authorization ? [...signals, authorization.signal] : signals);
    try {
      const response = await fetch(request, { signal });
      if (response.ok) return await readResponse(response);
      throw await readApiError(response);
    } catch (error) {
      if (error instanceof ApiError) {
        if (error.status === 401) authorization?.onUnauthorized();
        throw error;
      }
      const hasTimedOut = timeoutController.signal.aborted;
      if (signal.aborted && !hasTimedOut) throw new NetworkError('aborted', { cause: error });
      refreshConnectivity();
      throw new NetworkError(hasTimedOut ? 'timeout' : 'unreachable', { cause: error });
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return createClient<paths>({
    baseUrl: apiUrl,
    headers: authorization && { Authorization: `Bearer ${authorization.token}` },
    fetch: sendRequest,
  });
}

/** A client for JSON routes. Its timeout covers the response body. */
export function createApiClient(
  connection: ApiConnection,
  authorization?: Authorization,
): ApiClient {
  return createTimedClient(connection, authorization, bufferResponse);
}

/** A client for `parseAs: 'stream'`. Its timeout ends when the response headers arrive. */
export function createStreamClient(
  connection: ApiConnection,
  authorization: Authorization,
): ApiClient {
  return createTimedClient(connection, authorization, async (response) => response);
}

/** Returns the response body of a route that has one. */
export async function readData<Data>(
  request: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await request;
  if (data === undefined) throw new Error(`Response with status ${response.status} has no body`);
  return data;
}
