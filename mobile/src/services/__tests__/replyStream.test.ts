import { createErrorResponse } from '../../../dev/fakeApi/responses';
import {
  createEventStream,
  createStreamResponse,
  encodeEvents,
} from '../../../test/createEventStream';
import { advanceTime } from '../../../test/device';
import { createStreamClient } from '../apiClient';
import { streamReply } from '../replyStream';

const EVENTS = [
  { type: 'delta', text: 'Your résumé 👩🏽‍⚕️\n\n' },
  { type: 'delta', text: 'data: 看護師' },
  { type: 'failed', code: 'model_unavailable' },
] as const;
const BYTES = encodeEvents(...EVENTS);

function startStream(response: Response) {
  const abortController = new AbortController();
  const events = [];
  const streamApi = createStreamClient(
    { apiUrl: 'https://api.test', fetch: async () => response },
    { token: 'token', signal: new AbortController().signal, onUnauthorized: jest.fn() },
  );
  const result = streamReply(streamApi, {
    conversationId: '1',
    request: { id: '2', text: 'Hello' },
    signal: abortController.signal,
    onEvent: (event) => events.push(event),
  });
  return { result, events, abortController };
}

async function readEvents(chunks: Uint8Array[]) {
  const body = new ReadableStream({
    start(controller) {
      chunks.forEach((chunk) => controller.enqueue(chunk));
      controller.close();
    },
  });
  const { result, events } = startStream(createStreamResponse(body));
  await result;
  return events;
}

beforeEach(() => jest.useFakeTimers());

test('parses the same events when the stream is split at any byte', async () => {
  for (let index = 1; index < BYTES.length; index += 1) {
    expect(await readEvents([BYTES.slice(0, index), BYTES.slice(index)])).toEqual(EVENTS);
  }
});

test('parses a stream that arrives one byte at a time', async () => {
  expect(await readEvents(Array.from(BYTES, (byte) => Uint8Array.of(byte)))).toEqual(EVENTS);
});

test('discards an event that the end of the stream truncates', async () => {
  expect(await readEvents([BYTES.slice(0, -1)])).toEqual(EVENTS.slice(0, -1));
});

test('times out after 25 seconds without data', async () => {
  const { result } = startStream(createEventStream().response);

  await advanceTime(25_100);

  expect(await result).toBe('interrupted');
});

test('restarts the timeout on each comment line', async () => {
  const stream = createEventStream();
  const { result } = startStream(stream.response);

  for (let count = 0; count < 6; count += 1) {
    await advanceTime(10_000);
    await stream.writeBytes(new TextEncoder().encode(':\n\n'));
  }
  await stream.closeStream();

  expect(await result).toBe('closed');
});

test('treats a malformed event as an interruption', async () => {
  const stream = createEventStream();
  const { result } = startStream(stream.response);

  await stream.writeBytes(new TextEncoder().encode('data: {"type":\n\n'));

  expect(await result).toBe('interrupted');
});

test('delivers no event after an abort', async () => {
  const stream = createEventStream();
  const { events, abortController } = startStream(stream.response);
  await stream.emitEvent(EVENTS[0]);

  abortController.abort();
  await stream.emitEvent(EVENTS[1]);

  expect(events).toEqual([EVENTS[0]]);
});

test('rejects with the error code of a refused request', async () => {
  const { result } = startStream(createErrorResponse(409, 'reply_in_progress'));

  await expect(result).rejects.toMatchObject({ code: 'reply_in_progress' });
});
