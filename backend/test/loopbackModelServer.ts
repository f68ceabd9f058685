import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { PromptMessage } from '../src/prompts/promptMessage.ts';
import { Barrier, createReplyTokens } from './FakeModelClient.ts';

interface ModelRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: { stream: boolean; messages: PromptMessage[]; [parameter: string]: unknown };
  /** Resolves when the response has ended or the client has closed the connection. */
  closed: Promise<unknown>;
}

/** `signal` aborts when the connection closes. A responder that throws resets the connection. */
type Responder = (response: ServerResponse, signal: AbortSignal) => void | Promise<void>;

/** Text and bytes are written, an Error resets the connection, and a Barrier stalls the stream. */
export type StreamStep = string | Uint8Array | Error | Barrier;

export const DONE_FRAME = 'data: [DONE]\n\n';

export function createFrame(payload: object): string {
  return `data: ${JSON.stringify(payload)}\n\n`;
}

export function createDeltaFrame(delta: object, finishReason: string | null = null): string {
  return createFrame({ choices: [{ index: 0, delta, finish_reason: finishReason }] });
}

function createContentFrames(tokens: string[]): string[] {
  return tokens.map((content) => createDeltaFrame({ content }));
}

/** A well-formed stream: the tokens, `finish_reason` and `[DONE]`. */
export function createCompletionFrames(tokens = createReplyTokens()): string[] {
  return [...createContentFrames(tokens), createDeltaFrame({}, 'stop'), DONE_FRAME];
}

/** Sends each step as its own network chunk. `steps` may be infinite. */
export function respondWithStream(steps: Iterable<StreamStep>, intervalMs = 0): Responder {
  return async (response, signal) => {
    response.writeHead(200, { 'Content-Type': 'text/event-stream' }).flushHeaders();
    for (const step of steps) {
      await (intervalMs > 0 ? setTimeout(intervalMs) : setImmediate());
      signal.throwIfAborted();
      if (step instanceof Error) throw step;
      if (step instanceof Barrier) await step.waitForRelease(signal);
      else if (!response.write(step)) await once(response, 'drain', { signal });
    }
    response.end();
  };
}

export function* repeatFrame(frame: string): Generator<string> {
  while (true) yield frame;
}

export function respondWithBody(
  status: number,
  body: object | string,
  headers: OutgoingHttpHeaders = {},
): Responder {
  return (response) => {
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  };
}

/** A completion that is not streamed. */
export function respondWithCompletion(content: string, finishReason = 'stop'): Responder {
  return respondWithBody(200, { choices: [{ message: { content }, finish_reason: finishReason }] });
}

function createInitialState() {
  return {
    requests: [] as ModelRequest[],
    /** Answers requests with `stream: true`. */
    replyResponder: respondWithStream(createCompletionFrames()),
    extractionResponder: respondWithCompletion('{"facts":[]}'),
  };
}

/** Starts a chat-completions server that records its requests. Assign its responders to script it. */
export async function startLoopbackModelServer() {
  const state = createInitialState();
  const server = createServer(async (request, response) => {
    const controller = new AbortController();
    const closed = once(response, 'close').then(() => controller.abort());
    try {
      const body: ModelRequest['body'] = JSON.parse(await readText(request));
      state.requests.push({ path: request.url, headers: request.headers, body, closed });
      const responder = body.stream ? state.replyResponder : state.extractionResponder;
      await responder(response, controller.signal);
    } catch {
      response.destroy();
    }
  });
  // An idle timeout could close a connection just as a client on a loaded machine reuses it.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    resetState: () => void Object.assign(state, createInitialState()),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}
