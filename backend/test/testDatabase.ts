import { randomBytes } from 'node:crypto';
import { readDevDatabaseConfig } from '../dev/database.ts';
import type { DatabaseConfig } from '../src/config.ts';

/** Names a new database on the development server, without creating it. */
export function createTestDatabaseConfig(): DatabaseConfig {
  const config = readDevDatabaseConfig();
  const databaseName = `metier_test_${randomBytes(6).toString('hex')}`;
  return { ...config, DATABASE_URL: new URL(`/${databaseName}`, config.DATABASE_URL).href };
}
