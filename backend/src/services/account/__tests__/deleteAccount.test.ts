import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requestSignIn, signInOnOtherDevice } from '../../../../test/accountFixtures.ts';
import { ApiClient, TEST_PASSWORD } from '../../../../test/ApiClient.ts';
import { createPopulatedUser } from '../../../../test/createPopulatedUser.ts';
import { HIKING_FACT, startExtraction } from '../../../../test/memoryFixtures.ts';
import {
  listAllUserRows,
  listTableNames,
  queryRows,
  selectAllUserRows,
} from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

async function listTablesContaining(texts) {
  const tableNames = [];
  for (const tableName of await listTableNames(server)) {
    const content = JSON.stringify(await queryRows(server, 'SELECT * FROM ??', [tableName]));
    if (texts.some((text) => content.includes(text))) tableNames.push(tableName);
  }
  return tableNames;
}

describe('createPopulatedUser', () => {
  it('fills every user-owned table, so that the deletion tests cover each', async () => {
    const user = await createPopulatedUser(server);

    const tables = Object.entries(await selectAllUserRows(server, user.id));

    expect(tables.map(([tableName]) => tableName)).toContain('memory_facts');
    expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
  });
});

describe('DELETE /account', () => {
  it('leaves no row of the user in any table', async () => {
    const user = await createPopulatedUser(server);

    await user.delete('/account');

    expect(await listAllUserRows(server, user.id)).toEqual([]);
  });

  it('leaves the id, the email and its hash in no column of any table', async () => {
    const user = await createPopulatedUser(server);
    await requestSignIn(server, user.email, 'wrong password');
    const identifiers = [user.id, user.email, hash('sha256', user.email)];
    expect(await listTablesContaining(identifiers)).toContain('rate_limits');

    await user.delete('/account');

    expect(await listTablesContaining(identifiers)).toEqual([]);
  });

  it('keeps every row of another user', async () => {
    const user = await createPopulatedUser(server);
    const otherUser = await createPopulatedUser(server);
    const expectedRows = await selectAllUserRows(server, otherUser.id);

    await user.delete('/account');

    expect(await selectAllUserRows(server, otherUser.id)).toEqual(expectedRows);
  });

  it('signs out every device and refuses the old credentials', async () => {
    const user = await server.createUser();
    const otherDevice = await signInOnOtherDevice(server, user.email);

    await user.delete('/account');

    expect((await otherDevice.get('/counselors')).status).toBe(401);
    expect((await requestSignIn(server, user.email)).status).toBe(401);
  });

  it('lets the same email start an empty account', async () => {
    const user = await createPopulatedUser(server);
    await user.delete('/account');

    const { body } = await server.anonymousClient.post('/auth/signup', {
      email: user.email,
      password: TEST_PASSWORD,
    });

    const { body: data } = await new ApiClient(server.url, body.token).get('/account/export');
    expect(data).toMatchObject({
      account: { onboardingDone: false, remainingMessageCount: 60 },
      facts: [],
      conversations: [],
      savedCareers: [],
      plans: [],
    });
  });

  it('stores nothing from an extraction that finishes afterwards', async () => {
    const user = await server.createUser();
    const finishExtraction = await startExtraction(server, user, 'I love hiking', [HIKING_FACT]);

    await user.delete('/account');
    await finishExtraction();

    expect(await listAllUserRows(server, user.id)).toEqual([]);
  });
});
