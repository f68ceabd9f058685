import { existsSync } from 'node:fs';
import mysql from 'mysql2/promise';
import { runWithPool } from '../src/cli/runCommand.ts';
import { readDatabaseConfig, type DatabaseConfig } from '../src/config.ts';
import { getConnectionOptions } from '../src/db/pool.ts';
import { runMigrations } from '../src/db/runMigrations.ts';
import { seedCatalog } from '../src/services/catalog/saveCatalog.ts';

const ENV_FILE_URL = new URL('../.env', import.meta.url);
const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/metier_dev';

const CONNECTION_HELP = `Check that MySQL is running. If it refuses the login, create one as its administrator:

  CREATE USER 'metier'@'127.0.0.1' IDENTIFIED BY 'metier';
  GRANT ALL ON \`metier\\_%\`.* TO 'metier'@'127.0.0.1';

and add this line to backend/.env:

  DATABASE_URL=mysql://metier:metier@127.0.0.1:3306/metier_dev`;

/** The database of development. Tests and benchmarks create their own on the same server. */
export function readDevDatabaseConfig(): DatabaseConfig {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  return readDatabaseConfig({
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  });
}

/** Runs `sql` outside the configured database, with `??` standing for that database's name. */
async function executeOnServer(config: DatabaseConfig, sql: string): Promise<void> {
  const { host, pathname } = new URL(config.DATABASE_URL);
  const serverUrl = new URL('/', config.DATABASE_URL).href;
  const connection = await mysql
    .createConnection(getConnectionOptions({ ...config, DATABASE_URL: serverUrl }))
    .catch((error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot connect to MySQL at ${host} (${error.code}).\n${CONNECTION_HELP}`);
    });
  try {
    await connection.query(sql, [decodeURIComponent(pathname.slice(1))]);
  } finally {
    await connection.end();
  }
}

export function createDatabase(config: DatabaseConfig): Promise<void> {
  return executeOnServer(config, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');
}

export function dropDatabase(config: DatabaseConfig): Promise<void> {
  return executeOnServer(config, 'DROP DATABASE IF EXISTS ??');
}

/** Creates the database if it is missing, migrates it and stores the bundled catalog. */
export async function prepareDatabase(config: DatabaseConfig): Promise<void> {
  await createDatabase(config);
  await runMigrations(config);
  await runWithPool(config, seedCatalog);
}
