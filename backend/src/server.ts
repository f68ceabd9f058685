import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { App } from './app.ts';
import { HOUR_MS } from './domain/clock.ts';
import { purgeExpiredData } from './services/operations/purgeExpiredData.ts';

const CATALOG_REFRESH_INTERVAL_MS = 5_000;
/** Longer than a proxy's idle timeout, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 245_000;
/** Closes the socket of a client that has stopped reading or sending. */
const SOCKET_INACTIVITY_TIMEOUT_MS = 60_000;
const SHUTDOWN_GRACE_MS = 1_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and waits for running replies. Leaves the pool open. */
  stop(): Promise<void>;
}

/** Runs `job` now and then at each interval. */
function scheduleJob(
  logger: Logger,
  jobName: string,
  intervalMs: number,
  job: () => Promise<void>,
): NodeJS.Timeout {
  function runJob(): void {
    job().catch((error: unknown) => logger.error({ error, jobName }, 'Scheduled job failed'));
  }
  runJob();
  return setInterval(runJob, intervalMs);
}

export async function startServer({ requestHandler, dependencies }: App): Promise<RunningServer> {
  const { config, logger, replyTasks, emailTasks, refreshCatalog } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, requestHandler);
  server.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS);
  await once(server.listen(config.PORT, config.HOST), 'listening');

  const jobTimers = [
    scheduleJob(logger, 'refreshCatalog', CATALOG_REFRESH_INTERVAL_MS, refreshCatalog),
    scheduleJob(logger, 'purgeExpiredData', HOUR_MS, () => purgeExpiredData(dependencies)),
  ];

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      jobTimers.forEach(clearInterval);
      const closed = once(server.close(), 'close');
      await Promise.all([replyTasks.waitUntilIdle(), emailTasks.waitUntilIdle()]);
      const graceTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await closed;
      clearTimeout(graceTimer);
      // A connection that was still open can have started another reply.
      await replyTasks.waitUntilIdle();
    },
  };
}
