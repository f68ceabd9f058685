import type { Pool } from 'mysql2/promise';
import type { Logger } from 'pino';
import type { Mailer } from '../clients/mailer.ts';
import type { ModelClient } from '../clients/modelClient.ts';
import type { ServerConfig } from '../config.ts';
import type { Clock } from '../domain/clock.ts';
import type { Throttles } from './auth/throttles.ts';
import type { CatalogCache } from './catalog/catalogCache.ts';
import type { TaskTracker } from './operations/taskTracker.ts';

/** What an entry point supplies. */
export interface ExternalDependencies {
  pool: Pool;
  modelClient: ModelClient;
  /** Null when no mail server is configured. */
  mailer: Mailer | null;
  clock: Clock;
  logger: Logger;
  config: ServerConfig;
}

export interface Dependencies extends ExternalDependencies, CatalogCache {
  throttles: Throttles;
  replyTasks: TaskTracker;
  emailTasks: TaskTracker;
}
