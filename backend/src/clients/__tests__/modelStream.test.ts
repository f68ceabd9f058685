import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { Barrier } from '../../../test/FakeModelClient.ts';
import {
  createCompletionFrames,
  createDeltaFrame,
  createFrame,
  DONE_FRAME,
  repeatFrame,
  respondWithStream,
} from '../../../test/loopbackModelServer.ts';
import { MODEL_UNAVAILABLE, useModelClient } from './useModelClient.ts';

const { modelServer, readScriptedStream, openStream } = await useModelClient();

const [TEXT_FRAME, STOP_FRAME] = createCompletionFrames(['Hi']);

async function collectGarbage() {
  setFlagsFromString('--expose-gc');
  // A weak reference is kept until the end of the task that last read it.
  await setImmediate();
  runInNewContext('gc')();
  await setImmediate();
}

describe('a valid model stream', () => {
  it.each([
    ['a first chunk without choices', [createFrame({ choices: [] }), TEXT_FRAME, STOP_FRAME]],
    [
      'a role-only delta',
      [createDeltaFrame({ role: 'assistant', content: null }), TEXT_FRAME, STOP_FRAME],
    ],
    ['a usage chunk after stop', [TEXT_FRAME, STOP_FRAME, createFrame({ usage: {} })]],
    ['comments and empty events', [': ping\n\n', TEXT_FRAME, 'data:\n\n', STOP_FRAME]],
    ['CRLF line endings', [TEXT_FRAME, STOP_FRAME].map((frame) => frame.replaceAll('\n', '\r\n'))],
    ['an empty finish_reason before stop', [createDeltaFrame({ content: 'Hi' }, ''), STOP_FRAME]],
    ['content in the chunk that stops', [createDeltaFrame({ content: 'Hi' }, 'stop')]],
    ['data after [DONE]', [TEXT_FRAME, STOP_FRAME, `${DONE_FRAME}data: trailing\n\n`]],
  ])('may have %s', async (_description, steps) => {
    expect(await readScriptedStream(steps)).toEqual(['Hi']);
  });

  it('gives the same text when it is split at every byte, inside an emoji too', async () => {
    const tokens = ['résumé ', '🥾', '👩‍⚕️'];
    const bytes = Buffer.from(createCompletionFrames(tokens).join('').replaceAll('\n', '\r\n'));

    expect(await readScriptedStream([...bytes].map((byte) => Uint8Array.of(byte)))).toEqual(tokens);
  });

  it('ends at [DONE] and closes a connection that the server keeps open', async () => {
    const fragments = await readScriptedStream([TEXT_FRAME, STOP_FRAME, DONE_FRAME, new Barrier()]);
    await modelServer.requests[0].closed;

    expect(fragments).toEqual(['Hi']);
  });

  it.each(['reasoning', 'reasoning_content'])('yields an empty fragment for %s', async (field) => {
    const steps = [createDeltaFrame({ [field]: 'Hmm' }), TEXT_FRAME, STOP_FRAME];

    expect(await readScriptedStream(steps)).toEqual(['', 'Hi']);
  });

  it('yields empty fragments for a leading think block', async () => {
    const frames = createCompletionFrames(['\n<th', 'ink>{"text":', '"draft"}</thi', 'nk>Hi']);

    expect(await readScriptedStream(frames)).toEqual(['', '', '', 'Hi']);
  });

  it('keeps a think tag that is inside the answer', async () => {
    const tokens = ['{"text":"', '<think>', 'big', '</think>', '"}'];

    expect(await readScriptedStream(createCompletionFrames(tokens))).toEqual(tokens);
  });

  it.each([
    ['reasoning', { reasoning_content: '{"text":"draft"}' }],
    ['an unclosed think block', { content: '<think>{"text":"draft"}' }],
    ['a tool call', { tool_calls: [{ index: 0, function: { name: 'reply', arguments: '{}' } }] }],
    ['a refusal', { refusal: 'I cannot help with that.' }],
  ])('has no text when its only output is %s', async (_description, delta) => {
    const fragments = await readScriptedStream([createDeltaFrame(delta), STOP_FRAME]);

    expect(fragments.join('')).toBe('');
  });
});

describe('an invalid model stream', () => {
  it.each([
    ['no finish_reason', [TEXT_FRAME]],
    ['[DONE] without finish_reason', [TEXT_FRAME, DONE_FRAME]],
    ['only empty finish reasons', [createDeltaFrame({ content: 'Hi' }, ''), DONE_FRAME]],
    ['finish_reason length', [TEXT_FRAME, createDeltaFrame({}, 'length')]],
    ['content_filter after stop', [TEXT_FRAME, STOP_FRAME, createDeltaFrame({}, 'content_filter')]],
    ['an error payload', [TEXT_FRAME, createFrame({ error: { message: 'busy' } }), STOP_FRAME]],
    ['an error field', [TEXT_FRAME, 'error: {"message":"busy"}\n\n', STOP_FRAME]],
    ['a malformed frame', [TEXT_FRAME, 'data: {"choices":\n\n', STOP_FRAME]],
  ])('is rejected for %s', async (_description, steps) => {
    await expect(readScriptedStream(steps)).rejects.toMatchObject(MODEL_UNAVAILABLE);
  });

  it.each([
    ['an endless line', 'a'.repeat(100_000), /max-buffer-size-exceeded/],
    ['endless comments', `:${'a'.repeat(100_000)}\n\n`, /exceeds 20000000 characters/],
    [
      'endless reasoning',
      createDeltaFrame({ reasoning: 'a'.repeat(100_000) }),
      /exceeds 20000000 characters/,
    ],
  ])('is disconnected for %s', async (_description, frame, expectedMessage) => {
    await expect(readScriptedStream(repeatFrame(frame))).rejects.toThrow(expectedMessage);
    await modelServer.requests[0].closed;
  });

  it('is rejected when its connection is reset', async () => {
    await expect(readScriptedStream([TEXT_FRAME, new Error('reset')])).rejects.toThrow(
      'other side closed',
    );
  });
});

describe('a stalled model stream', () => {
  async function openStalledStream() {
    modelServer.replyResponder = respondWithStream([TEXT_FRAME, new Barrier()]);
    const stream = openStream();
    await stream.iterator.next();
    return stream;
  }

  it('is disconnected by an abort after garbage collection', async () => {
    const { controller, iterator } = await openStalledStream();
    const nextFragment = iterator.next();
    await collectGarbage();

    controller.abort(new Error('stall timeout'));

    await expect(nextFragment).rejects.toThrow('stall timeout');
    await modelServer.requests[0].closed;
  });

  it('is disconnected when its reader returns early', async () => {
    const { iterator } = await openStalledStream();

    await iterator.return();

    await expect(modelServer.requests[0].closed).resolves.toBeUndefined();
  });

  it('is aborted before its headers arrive', async () => {
    const barrier = new Barrier();
    modelServer.replyResponder = (_response, signal) => barrier.waitForRelease(signal);
    const { controller, iterator } = openStream();
    const firstFragment = iterator.next();
    await barrier.reached;

    controller.abort(new Error('stall timeout'));

    await expect(firstFragment).rejects.toThrow('stall timeout');
  });
});
