import { act } from '@testing-library/react-native';
import type { ReplyEvent } from '../src/generated/api';
import { flushUpdates } from './device';

export function encodeEvents(...events: ReplyEvent[]) {
  return new TextEncoder().encode(
    events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join(''),
  );
}

/** `new Response(body)` would stall once a later test replaces the fake timers. */
export function createStreamResponse(body: ReadableStream) {
  return Object.defineProperty(new Response(), 'body', { value: body });
}

/** A server-sent event response that the test writes to. Each method settles the app. */
export function createEventStream() {
  let controller: ReadableStreamDefaultController;
  const body = new ReadableStream({
    start(streamController) {
      controller = streamController;
    },
  });

  async function updateStream(update: () => void) {
    await act(async () => update());
    await flushUpdates();
  }

  return {
    response: createStreamResponse(body),
    writeBytes: (bytes: Uint8Array) => updateStream(() => controller.enqueue(bytes)),
    emitEvent: (event: ReplyEvent) => updateStream(() => controller.enqueue(encodeEvents(event))),
    closeStream: () => updateStream(() => controller.close()),
    dropConnection: () => updateStream(() => controller.error(new TypeError('Connection lost'))),
  };
}
