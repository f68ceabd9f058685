import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createReplyContext } from '../../../../test/createReplyContext.ts';
import { readServerConfig } from '../../../config.ts';
import { createLogger } from '../../../logger.ts';
import { streamModelReply } from '../streamModelReply.ts';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function waitForTimeout(timeoutMs: number, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, timeoutMs);
    signal.onabort = () => reject(signal.reason);
  });
}

/** Runs a model that yields one fragment every `intervalMs` of fake time. */
async function runTimedModel(fragments: string[], intervalMs: number) {
  const modelClient = {
    async *stream(_context: unknown, signal: AbortSignal) {
      for (const fragment of fragments) {
        await waitForTimeout(intervalMs, signal);
        yield fragment;
      }
    },
  };
  const deltas: { timeMs: number; text: string }[] = [];
  const outcome = streamModelReply(
    { modelClient, config: readServerConfig({}), logger: createLogger() },
    createReplyContext(),
    new AbortController(),
    (text) => deltas.push({ timeMs: Date.now(), text }),
  ).then(
    (result) => ({ result, endTimeMs: Date.now() }),
    (error) => ({ errorCode: error.code, endTimeMs: Date.now() }),
  );
  await vi.runAllTimersAsync();
  return { ...(await outcome), deltas };
}

describe('streamModelReply', () => {
  it('forwards the first text at once and later text in batches', async () => {
    const fragments = ['{"text":"Go. ', 'Go. ', 'Go. ', 'Go. ', 'Go. ', '"}'];

    const { deltas } = await runTimedModel(fragments, 20);

    expect(deltas).toEqual([
      { timeMs: 20, text: 'Go. ' },
      { timeMs: 90, text: 'Go. Go. Go. ' },
      { timeMs: 120, text: 'Go. ' },
    ]);
  });

  it('holds back an invented salary that spans several batches', async () => {
    const { deltas } = await runTimedModel([...'{"text":"You could earn $950,000."}'], 60);

    expect(deltas.map(({ text }) => text).join('')).toBe('You could earn [no data].');
  });

  it('fails after 30 s without output', async () => {
    const outcome = await runTimedModel(['{"text":"Hi"}'], 31_000);

    expect(outcome).toMatchObject({ errorCode: 'model_unavailable', endTimeMs: 30_000 });
  });

  it('restarts the stall timeout for each reasoning fragment', async () => {
    const { result } = await runTimedModel(['', '', '{"text":"Hi"}'], 29_000);

    expect(result).toEqual({ isCrisis: false, output: '{"text":"Hi"}' });
  });

  it('fails after 120 s in total', async () => {
    const outcome = await runTimedModel(Array(5).fill(''), 29_000);

    expect(outcome).toMatchObject({ errorCode: 'model_unavailable', endTimeMs: 120_000 });
  });

  it('stops reading as soon as isCrisis is true', async () => {
    const outcome = await runTimedModel(['{"isCrisis":true,', '"text":""', '}'], 20);

    expect(outcome).toMatchObject({ result: { isCrisis: true }, endTimeMs: 20 });
  });
});
