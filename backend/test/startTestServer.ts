import { dropDatabase, prepareDatabase } from '../dev/database.ts';
import { createApp } from '../src/app.ts';
import type { Email } from '../src/clients/mailer.ts';
import { readServerConfig, type ServerConfig } from '../src/config.ts';
import { createPool } from '../src/db/pool.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import type { ExternalDependencies } from '../src/services/dependencies.ts';
import { ApiClient, signUpUser } from './ApiClient.ts';
import { createTestDatabaseConfig } from './testDatabase.ts';

export interface TestServerOptions extends Pick<ExternalDependencies, 'modelClient' | 'clock'> {
  mailer?: ExternalDependencies['mailer'];
  config?: Partial<ServerConfig>;
}

const TEST_ENVIRONMENT = { HOST: '127.0.0.1', PORT: '0', AUTH_MAX_REQUESTS_PER_WINDOW: '100000' };

/** Starts the real app on loopback with a database of its own, which `stop` drops. */
export async function startTestServer({ config, ...overrides }: TestServerOptions) {
  const databaseConfig = createTestDatabaseConfig();
  await prepareDatabase(databaseConfig);
  const pool = createPool(databaseConfig);
  const logLines: string[] = [];
  const sentEmails: Email[] = [];

  const app = await createApp({
    pool,
    mailer: { sendEmail: async (email) => void sentEmails.push(email) },
    logger: createLogger({ write: (line) => logLines.push(line) }),
    config: { ...readServerConfig(TEST_ENVIRONMENT), ...config },
    ...overrides,
  });
  const server = await startServer(app);
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    pool,
    dependencies: app.dependencies,
    logLines,
    sentEmails,
    anonymousClient: new ApiClient(url),
    createUser: () => signUpUser(url),
    async stop() {
      await server.stop();
      await pool.end();
      await dropDatabase(databaseConfig);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
