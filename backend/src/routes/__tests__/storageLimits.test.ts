import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listOperationCases, sendValidRequest } from '../../../test/apiOperations.ts';
import { createPopulatedUser } from '../../../test/createPopulatedUser.ts';
import { addFact, MIN_SALARY_FACT } from '../../../test/memoryFixtures.ts';
import { CRISIS_TEXT } from '../../../test/messageFixtures.ts';
import { listAllUserRows, selectUserRows } from '../../../test/tableRows.ts';
import { useTestServer } from '../../../test/useTestServer.ts';

const server = useTestServer();

/** These add rows when they are repeated, up to a limit that has its own test. */
const COUNT_LIMITED_OPERATIONS = [
  'POST /auth/signin',
  'POST /memory',
  'POST /plans',
  'POST /conversations',
  'POST /conversations/{id}/messages',
];

describe('the storage of one user', () => {
  it.each(
    listOperationCases(
      ({ name, method }) => method !== 'GET' && !COUNT_LIMITED_OPERATIONS.includes(name),
    ),
  )('gains no row when %s is repeated', async (_name, operation) => {
    const user = await createPopulatedUser(server);
    await sendValidRequest(user, operation, user);
    const expectedRowCount = (await listAllUserRows(server, user.id)).length;

    await sendValidRequest(user, operation, user);

    expect(await listAllUserRows(server, user.id)).toHaveLength(expectedRowCount);
  });

  it('holds one replaced fact however often a value changes', async () => {
    const user = await server.createUser();

    for (const value of ['50k', '60k', '70k', '80k'])
      await addFact(user, { ...MIN_SALARY_FACT, value });

    expect(await selectUserRows(server, 'replaced_facts', user.id)).toHaveLength(1);
  });

  it('loses only its own oldest report to a 201st', async () => {
    const [user, otherUser] = [await server.createUser(), await createPopulatedUser(server)];
    const { reply } = await user.sendInNewConversation('Hello');
    const messageIds = Array.from({ length: 200 }, () => randomUUID());
    await server.pool.query(
      `INSERT INTO message_reports (message_id, user_id, reason, reply_text, reply_details, created_at)
       VALUES ?`,
      [messageIds.map((id) => [id, user.id, 'other', '', '{}', server.clock.now()])],
    );

    await user.post(`/messages/${reply.id}/report`, { reason: 'unsafe' });

    const rows = await selectUserRows(server, 'message_reports', user.id);
    const expectedIds = new Set([...messageIds.slice(1), reply.id]);
    expect(new Set(rows.map((row) => row.message_id))).toEqual(expectedIds);
    expect(await selectUserRows(server, 'message_reports', otherUser.id)).toHaveLength(1);
  });

  it.each([
    ['ordinary', 'Hello'],
    ['crisis', CRISIS_TEXT],
  ])('gains at most 60 %s turns a day', async (_kind, text) => {
    const user = await server.createUser();
    const conversationId = await user.createConversation();

    for (let count = 0; count < 62; count++) await user.sendMessage(conversationId, text);

    expect(await selectUserRows(server, 'messages', user.id)).toHaveLength(2 * 60);
  });
});
