import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { App } from './app.ts';
import { HOUR_MS } from './domain/clock.ts';
import { purgeExpiredData } from './services/operations/purgeExpiredData.ts';
import { repeatJob } from './services/operations/repeatJob.ts';

const CATALOG_REFRESH_INTERVAL_MS = 5_000;
/** Longer than a proxy's idle timeout, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 245_000;
/** Closes the socket of a client that has stopped reading or sending. */
const SOCKET_INACTIVITY_TIMEOUT_MS = 60_000;
/** The time that other requests get to finish after the last reply. */
const SHUTDOWN_GRACE_MS = 3_000;

interface RunningServer {
  port: number;
  /** Stops accepting connections and waits for running replies. Leaves the pool open. */
  stop(): Promise<void>;
}

function createHttpServer(requestHandler: RequestListener): Server {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, requestHandler);
  // After close(), a proxy could otherwise keep starting replies on a connection that was busy.
  server.on('request', (_request, response) => {
    response.once('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });
  return server.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS);
}

export async function startServer({ requestHandler, dependencies }: App): Promise<RunningServer> {
  const { config, logger, replyTasks, emailTasks, refreshCatalog } = dependencies;
  const server = createHttpServer(requestHandler);
  await once(server.listen(config.PORT, config.HOST), 'listening');

  const stopRefresh = repeatJob(
    logger,
    'refreshCatalog',
    CATALOG_REFRESH_INTERVAL_MS,
    refreshCatalog,
  );
  const stopPurge = repeatJob(logger, 'purgeExpiredData', HOUR_MS, () =>
    purgeExpiredData(dependencies),
  );

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const closed = once(server.close(), 'close');
      await Promise.all([replyTasks.waitUntilIdle(), stopRefresh(), stopPurge()]);
      const graceTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await closed;
      clearTimeout(graceTimer);
      // A request that was in flight can have started another task.
      await Promise.all([replyTasks.waitUntilIdle(), emailTasks.waitUntilIdle()]);
    },
  };
}
