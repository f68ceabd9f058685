import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase, prepareDatabase } from '../dev/database.ts';
import { createPool } from '../src/db/pool.ts';
import { createTestDatabaseConfig } from './testDatabase.ts';

/** One migrated and seeded database for the tests of a file. */
export function useTestDatabase() {
  const databaseConfig = createTestDatabaseConfig();
  const pool = createPool(databaseConfig);
  beforeAll(() => prepareDatabase(databaseConfig));
  afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseConfig);
  });
  return { databaseConfig, pool };
}

/** Creates a database without tables, which is dropped at the end of the current test. */
export async function createEmptyDatabase() {
  const databaseConfig = createTestDatabaseConfig();
  await createDatabase(databaseConfig);
  onTestFinished(() => dropDatabase(databaseConfig));
  return databaseConfig;
}
