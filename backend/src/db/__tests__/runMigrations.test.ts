import { cp, readdir, symlink } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory.ts';
import { createEmptyDatabase, useTestDatabase } from '../../../test/useTestDatabase.ts';
import {
  BACKEND_DIRECTORY,
  PROCESS_TEST_OPTIONS,
  spawnEntry,
} from '../../__tests__/serverProcess.ts';
import type { DatabaseConfig } from '../../config.ts';
import { assertMigrated, runMigrations } from '../runMigrations.ts';

const MIGRATION_COUNT = (await readdir(path.join(BACKEND_DIRECTORY, 'migrations'))).length;
const ALL_APPLIED_OUTPUT = `Applied ${MIGRATION_COUNT} migrations.\n`;

async function runMigrateCommand(directory: string, databaseConfig: DatabaseConfig) {
  const command = spawnEntry(path.join(directory, 'src/cli/migrate.ts'), databaseConfig);
  await command.exitCode;
  return command.getOutput();
}

async function copyCheckout(directoryName: string) {
  const directory = path.join(await createTemporaryDirectory(), directoryName);
  for (const name of ['package.json', 'migrations', 'src']) {
    await cp(path.join(BACKEND_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(
    path.join(BACKEND_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  return directory;
}

describe('runMigrations', PROCESS_TEST_OPTIONS, () => {
  it('applies nothing on a second run', async () => {
    const databaseConfig = await createEmptyDatabase();

    const counts = [await runMigrations(databaseConfig), await runMigrations(databaseConfig)];

    expect(counts).toEqual([MIGRATION_COUNT, 0]);
  });

  it('applies each migration once when two connections run it at once', async () => {
    const databaseConfig = await createEmptyDatabase();

    const counts = await Promise.all([
      runMigrations(databaseConfig),
      runMigrations(databaseConfig),
    ]);

    expect(counts.sort()).toEqual([0, MIGRATION_COUNT]);
  });

  it('succeeds in two processes that start at once', async () => {
    const databaseConfig = await createEmptyDatabase();

    const outputs = await Promise.all([
      runMigrateCommand(BACKEND_DIRECTORY, databaseConfig),
      runMigrateCommand(BACKEND_DIRECTORY, databaseConfig),
    ]);

    expect(outputs.sort()).toEqual(['Applied 0 migrations.\n', ALL_APPLIED_OUTPUT]);
  });

  it('finds the migrations when the checkout path has spaces and glob characters', async () => {
    const directory = await copyCheckout('My Projects [2027] (copy) {a,b} +(é)');

    const output = await runMigrateCommand(directory, await createEmptyDatabase());

    expect(output).toBe(ALL_APPLIED_OUTPUT);
  });
});

describe('assertMigrated', () => {
  const { pool } = useTestDatabase();

  it('accepts the schema of a later release', async () => {
    await pool.query('INSERT INTO schemaversion (version) VALUES (?)', [MIGRATION_COUNT + 1]);

    await expect(assertMigrated(pool)).resolves.toBeUndefined();
  });
});
