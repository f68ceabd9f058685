import path from 'node:path';
import { fileURLToPath } from 'node:url';
import mysql from 'mysql2/promise';
import Postgrator from 'postgrator';
import type { DatabaseConfig } from '../config.ts';
import { getConnectionOptions } from './pool.ts';
import { selectDatabaseName, selectRow, selectRows, type Database } from './queries.ts';

const LOCK_TIMEOUT_SECONDS = 60;
const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** A glob pattern uses forward slashes on Windows too. */
function escapeGlobPath(filePath: string): string {
  return filePath.replaceAll(path.sep, '/').replace(/[\\*?[\](){}]/g, '\\$&');
}

async function createMigrator(database: Database): Promise<Postgrator> {
  return new Postgrator({
    driver: 'mysql',
    database: await selectDatabaseName(database),
    migrationPattern: `${escapeGlobPath(MIGRATION_DIRECTORY)}/*.sql`,
    newline: 'LF',
    execQuery: async (sql) => ({ rows: await selectRows(database, sql) }),
  });
}

/** Accepts a newer schema, so that the previous release can restart during a deployment. */
export async function assertMigrated(database: Database): Promise<void> {
  const migrator = await createMigrator(database);
  const version = await migrator.getDatabaseVersion();
  const expectedVersion = await migrator.getMaxVersion();
  if (version >= expectedVersion) return;
  throw new Error(
    `The schema version is ${version}; expected ${expectedVersion}. Run "npm run db:migrate"`,
  );
}

/** Applies pending migrations and returns their number. Concurrent callers run one at a time. */
export async function runMigrations(config: DatabaseConfig): Promise<number> {
  const connection = await mysql.createConnection({
    ...getConnectionOptions(config),
    multipleStatements: true,
  });
  try {
    const lock = await selectRow<{ result: number }>(
      connection,
      'SELECT GET_LOCK(SHA2(DATABASE(), 224), ?) AS result',
      [LOCK_TIMEOUT_SECONDS],
    );
    if (lock?.result !== 1) {
      throw new Error(`The migration lock was not acquired within ${LOCK_TIMEOUT_SECONDS} s`);
    }
    const migrator = await createMigrator(connection);
    return (await migrator.migrate()).length;
  } finally {
    // Closing the connection releases the lock.
    await connection.end();
  }
}
