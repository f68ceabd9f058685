import { describe, expect, it, onTestFinished } from 'vitest';
import { startDatabaseProxy } from '../../../test/databaseProxy.ts';
import { useTestDatabase } from '../../../test/useTestDatabase.ts';
import { createPool, getConnectionOptions } from '../pool.ts';
import { executeStatement, isConnectionError, runTransaction, selectRow } from '../queries.ts';

const { databaseConfig, pool } = useTestDatabase();

const SELECT_VERSION = 'SELECT version FROM catalog_state';
const INCREMENT_VERSION = 'UPDATE catalog_state SET version = version + 1';

describe('getConnectionOptions', () => {
  const verifiedTls = { rejectUnauthorized: true, verifyIdentity: true };

  it.each([
    ['db.example.com', undefined, verifiedTls],
    ['127.0.0.1.example.com', undefined, verifiedTls],
    ['localhost', true, verifiedTls],
    ['db.example.com', false, undefined],
    ['localhost', undefined, undefined],
    ['127.0.0.1', undefined, undefined],
    ['[::1]', undefined, undefined],
  ])('gives host %s with DATABASE_TLS=%s the ssl option %j', (host, DATABASE_TLS, expectedSsl) => {
    const { ssl } = getConnectionOptions({ DATABASE_URL: `mysql://${host}/metier`, DATABASE_TLS });

    expect(ssl).toEqual(expectedSsl);
  });

  it.each([
    ['127.0.0.1', true],
    ['db.example.com', false],
  ])('gives host %s allowPublicKeyRetrieval=%s', (host, expectedValue) => {
    const options = getConnectionOptions({ DATABASE_URL: `mysql://${host}/metier` });

    expect(options.allowPublicKeyRetrieval).toBe(expectedValue);
  });
});

describe('a full connection queue', () => {
  it('rejects further queries with a connection error', async () => {
    const queries = Array.from({ length: 2_011 }, () => selectRow(pool, 'SELECT 1'));

    const results = await Promise.allSettled(queries);

    expect(isConnectionError(results.at(-1).reason)).toBe(true);
  });
});

describe('a connection that stops answering without closing', () => {
  async function createProxiedPool() {
    const proxy = await startDatabaseProxy(databaseConfig);
    const proxiedPool = createPool({ DATABASE_URL: proxy.databaseUrl }, 3);
    onTestFinished(() => proxiedPool.end());
    return { proxy, proxiedPool };
  }

  it('fails its query and is replaced', async () => {
    const { proxy, proxiedPool } = await createProxiedPool();
    const expectedRow = await selectRow(proxiedPool, SELECT_VERSION);

    proxy.discardTraffic();

    await expect(selectRow(proxiedPool, SELECT_VERSION)).rejects.toSatisfy(isConnectionError);
    expect(await selectRow(proxiedPool, SELECT_VERSION)).toEqual(expectedRow);
  });

  it('loses its row locks on the server', async () => {
    const { proxy, proxiedPool } = await createProxiedPool();

    const result = runTransaction(proxiedPool, async (transaction) => {
      await executeStatement(transaction, INCREMENT_VERSION);
      proxy.discardTraffic();
    });

    await expect(result).rejects.toSatisfy(isConnectionError);
    expect(await executeStatement(pool, INCREMENT_VERSION)).toBe(1);
  });
});
