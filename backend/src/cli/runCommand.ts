import type { Pool } from 'mysql2/promise';
import { readDatabaseConfig, type DatabaseConfig } from '../config.ts';
import { createPool } from '../db/pool.ts';
import { isUnknownDatabaseError } from '../db/queries.ts';
import { assertMigrated } from '../db/runMigrations.ts';

function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('\n');
  if (!(error instanceof Error)) return String(error);
  return isUnknownDatabaseError(error)
    ? `${error.message}. Create it with CREATE DATABASE, then run "npm run db:migrate"`
    : error.message;
}

/** Reports a failure as its message and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}

/** Runs `operation` on a migrated database, and closes the pool afterwards. */
export async function runWithPool(
  config: DatabaseConfig,
  operation: (pool: Pool) => Promise<unknown>,
): Promise<void> {
  const pool = createPool(config);
  try {
    await assertMigrated(pool);
    await operation(pool);
  } finally {
    await pool.end();
  }
}

export function runDatabaseCommand(command: (pool: Pool) => Promise<void>): Promise<void> {
  return runCommand(() => runWithPool(readDatabaseConfig(process.env), command));
}
