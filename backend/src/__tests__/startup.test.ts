import { describe, expect, it } from 'vitest';
import { prepareDatabase } from '../../dev/database.ts';
import { startDatabaseProxy } from '../../test/databaseProxy.ts';
import { createTestDatabaseConfig } from '../../test/testDatabase.ts';
import { createEmptyDatabase } from '../../test/useTestDatabase.ts';
import { runWithPool } from '../cli/runCommand.ts';
import { runMigrations } from '../db/runMigrations.ts';
import { PROCESS_TEST_OPTIONS, spawnEntry, useServerProcesses } from './serverProcess.ts';

const { databaseConfig, environment, modelServer, startInstance } = await useServerProcesses();

async function getStartupError(variables: NodeJS.ProcessEnv) {
  const instance = spawnEntry('src/main.ts', variables);
  expect(await instance.exitCode).toBe(1);
  return instance.getOutput();
}

describe('starting the server', PROCESS_TEST_OPTIONS, () => {
  it('serves a reply without giving the model the email or id of the user', async () => {
    const user = await (await startInstance()).createUser();
    await user.post('/memory', { category: 'interests', text: 'hiking' });

    const { reply } = await user.sendInNewConversation('Suggest careers for me');

    const requestsJson = JSON.stringify(modelServer.requests);
    expect(reply.status).toBe('complete');
    expect(modelServer.requests.map(({ body }) => body.stream)).toEqual([true, false]);
    expect(requestsJson).toContain('hiking');
    for (const value of [user.email, user.id, user.token])
      expect(requestsJson).not.toContain(value);
  });

  it('names each missing, blank or invalid variable', async () => {
    const output = await getStartupError({ MODEL_NAME: ' ', PORT: 'eighty' });

    expect(output.match(/[A-Z_]+(?=:)/g)).toEqual([
      'DATABASE_URL',
      'MODEL_BASE_URL',
      'MODEL_NAME',
      'PORT',
    ]);
  });

  it('requires MAIL_FROM with SMTP_URL', async () => {
    const SMTP_URL = `smtp://${new URL(modelServer.baseUrl).host}`;

    expect(await getStartupError({ ...environment, SMTP_URL })).toContain('MAIL_FROM');
  });

  it('names CREATE DATABASE when the database does not exist', async () => {
    const { DATABASE_URL } = createTestDatabaseConfig();

    expect(await getStartupError({ ...environment, DATABASE_URL })).toContain('CREATE DATABASE');
  });

  it('names db:migrate when the database has no tables', async () => {
    const { DATABASE_URL } = await createEmptyDatabase();

    expect(await getStartupError({ ...environment, DATABASE_URL })).toContain('db:migrate');
  });

  it('names db:migrate when only the latest migration is pending', async () => {
    const config = await createEmptyDatabase();
    await prepareDatabase(config);
    await runWithPool(config, (pool) =>
      pool.query('DELETE FROM schemaversion ORDER BY version DESC LIMIT 1'),
    );

    expect(await getStartupError({ ...environment, ...config })).toContain('db:migrate');
  });

  it('names db:seed when the catalog is empty', async () => {
    const config = await createEmptyDatabase();
    await runMigrations(config);

    const output = await getStartupError({ ...environment, DATABASE_URL: config.DATABASE_URL });

    expect(output).toContain('db:seed');
  });

  it('exits when the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(databaseConfig);
    proxy.dropConnections();

    const output = await getStartupError({ ...environment, DATABASE_URL: proxy.databaseUrl });

    expect(output).toMatch(/ECONNRESET|Connection lost/);
  });

  it('exits when its port is in use', async () => {
    const PORT = new URL(modelServer.baseUrl).port;

    expect(await getStartupError({ ...environment, PORT })).toContain('EADDRINUSE');
  });
});
