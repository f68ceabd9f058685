import type { Logger } from 'pino';

/**
 * Runs `job` now and again `intervalMs` after each run ends, so runs never overlap. The returned
 * function stops the repetition and waits for the current run.
 */
export function repeatJob(
  logger: Logger,
  jobName: string,
  intervalMs: number,
  job: () => Promise<void>,
): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runJob();

  async function runJob(): Promise<void> {
    await job().catch((error: unknown) => logger.error({ error, jobName }, 'Scheduled job failed'));
    timer = setTimeout(() => {
      currentRun = runJob();
    }, intervalMs);
  }

  return async () => {
    await currentRun;
    clearTimeout(timer);
  };
}
