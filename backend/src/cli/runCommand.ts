import type { Pool } from 'mysql2/promise';
import { readDatabaseConfig } from '../config.ts';
import { createPool } from '../db/pool.ts';

function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('\n');
  if (!(error instanceof Error)) return String(error);
  const isTableMissing = 'code' in error && error.code === 'ER_NO_SUCH_TABLE';
  return isTableMissing ? `${error.message}; run "npm run db:migrate"` : error.message;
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

export function runDatabaseCommand(command: (pool: Pool) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const pool = createPool(readDatabaseConfig(process.env));
    try {
      await command(pool);
    } finally {
      await pool.end();
    }
  });
}
