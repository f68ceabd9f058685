import { createParser } from 'eventsource-parser';
import type { ReplyEvent, SendMessageRequest } from '../generated/api';
import { readData, type ApiClient } from './apiClient';

/** The server sends a comment line every 10 s, so this allows for one that is late. */
const IDLE_TIMEOUT_MS = 25_000;

/** `closed` means that the server ended the response, with or without a final event. */
type StreamResult = 'closed' | 'interrupted';

interface ReplyStreamOptions {
  conversationId: string;
  request: SendMessageRequest;
  signal: AbortSignal;
  /** Never called after `signal` aborts. */
  onEvent: (event: ReplyEvent) => void;
}

/**
 * Sends a message and reads its server-sent events. Rejects with `ApiError` or `NetworkError` only
 * before the response starts; a later failure, timeout or abort resolves with `interrupted`.
 */
export async function streamReply(
  streamApi: ApiClient,
  { conversationId, request, signal: callerSignal, onEvent }: ReplyStreamOptions,
): Promise<StreamResult> {
  const abortController = new AbortController();
  const signal = AbortSignal.any([callerSignal, abortController.signal]);
  const abortPromise = new Promise<null>((resolve) => {
    signal.addEventListener('abort', () => resolve(null));
  });
  const body = await readData(
    streamApi.POST('/conversations/{id}/messages', {
      params: { path: { id: conversationId } },
      body: request,
      parseAs: 'stream',
      signal,
    }),
  );
  if (!body) return 'interrupted';

  const reader = body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data)) });
  while (!signal.aborted) {
    const timeoutId = setTimeout(() => abortController.abort(), IDLE_TIMEOUT_MS);
    try {
      const chunk = await Promise.race([reader.read(), abortPromise]);
      if (!chunk || signal.aborted) break;
      if (chunk.done) return 'closed';
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    } catch {
      // The connection dropped or an event is malformed. The caller reloads the stored reply.
      abortController.abort();
    } finally {
      clearTimeout(timeoutId);
    }
  }
  return 'interrupted';
}
