import { describe, expect, it } from 'vitest';
import { createPopulatedUser } from '../../../../test/createPopulatedUser.ts';
import {
  listAllUserRows,
  queryRows,
  selectAllUserRows,
  selectUserRows,
} from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/clock.ts';
import { markUserDeleted } from '../../../repositories/users.ts';
import { purgeExpiredData } from '../purgeExpiredData.ts';

const server = useTestServer();

function runPurgeAfter(elapsedMs) {
  server.clock.advanceTime(elapsedMs);
  return purgeExpiredData(server.dependencies);
}

describe('purgeExpiredData', () => {
  it.each([
    ['sessions', 90 * DAY_MS],
    ['password_reset_codes', 15 * MINUTE_MS],
    ['message_usage', 25 * HOUR_MS],
    ['replaced_facts', DAY_MS],
  ])('deletes a row of %s once it has expired, and not before', async (tableName, lifetimeMs) => {
    const user = await createPopulatedUser(server);

    await runPurgeAfter(lifetimeMs - MINUTE_MS);
    expect(await selectUserRows(server, tableName, user.id)).toHaveLength(1);

    await runPurgeAfter(2 * MINUTE_MS);
    expect(await selectUserRows(server, tableName, user.id)).toEqual([]);
  });

  it('deletes an empty conversation after 7 days, and not before', async () => {
    const user = await server.createUser();
    const conversationPath = `/conversations/${await user.createConversation()}`;

    await runPurgeAfter(7 * DAY_MS - MINUTE_MS);
    expect((await user.get(conversationPath)).status).toBe(200);

    await runPurgeAfter(2 * MINUTE_MS);
    expect((await user.get(conversationPath)).status).toBe(404);
  });

  it('deletes only expired throttle counters, however many there are', async () => {
    const nowMs = server.clock.now().getTime();
    const expiredRows = Array.from({ length: 5_001 }, (_, index) => [`test:${index}`, nowMs]);
    await server.pool.query('INSERT INTO rate_limits (`key`, expire) VALUES ?', [
      [...expiredRows, ['test:current', nowMs + HOUR_MS]],
    ]);

    await runPurgeAfter(MINUTE_MS);

    const rows = await queryRows(server, "SELECT `key` FROM rate_limits WHERE `key` LIKE 'test:%'");
    expect(rows).toEqual([{ key: 'test:current' }]);
  });

  it('keeps the content of an account that has been idle for years', async () => {
    const user = await createPopulatedUser(server);
    const { sessions, password_reset_codes, message_usage, replaced_facts, ...expectedRows } =
      await selectAllUserRows(server, user.id);

    await runPurgeAfter(1_000 * DAY_MS);

    expect(await selectAllUserRows(server, user.id)).toMatchObject(expectedRows);
  });

  it('finishes an interrupted account deletion', async () => {
    const user = await createPopulatedUser(server);
    await markUserDeleted(server.pool, user.id, server.clock.now());

    await runPurgeAfter(0);

    expect(await listAllUserRows(server, user.id)).toEqual([]);
  });
});
