import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../../logger.ts';
import { repeatJob } from '../repeatJob.ts';

const INTERVAL_MS = 1_000;
const JOB_DURATION_MS = 5_000;

const logger = createLogger({ write: () => {} });

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function createSlowJob() {
  return vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, JOB_DURATION_MS)));
}

describe('repeatJob', () => {
  it('runs the job again after it fails', async () => {
    const job = vi.fn().mockRejectedValue(new Error('job failed'));

    repeatJob(logger, 'job', INTERVAL_MS, job);
    await vi.advanceTimersByTimeAsync(2 * INTERVAL_MS);

    expect(job).toHaveBeenCalledTimes(3);
  });

  it('does not start a run while the previous one is running', async () => {
    const job = createSlowJob();

    repeatJob(logger, 'job', INTERVAL_MS, job);
    await vi.advanceTimersByTimeAsync(JOB_DURATION_MS);

    expect(job).toHaveBeenCalledOnce();
  });

  it('stops when the current run ends', async () => {
    const stopJob = repeatJob(logger, 'job', INTERVAL_MS, createSlowJob());

    const stopTimeMs = stopJob().then(() => Date.now());
    await vi.advanceTimersByTimeAsync(JOB_DURATION_MS);

    expect(await stopTimeMs).toBe(JOB_DURATION_MS);
    expect(vi.getTimerCount()).toBe(0);
  });
});
