import { describe, expect, it } from 'vitest';
import { importNurseSalary, NURSE_ID } from '../../test/catalogFixtures.ts';
import { listMessages } from '../../test/messageFixtures.ts';
import { openReplyStream } from '../../test/runningReplies.ts';
import { waitUntil } from '../../test/waitUntil.ts';
import { PROCESS_TEST_OPTIONS, useServerProcesses } from './serverProcess.ts';

const { pool, startInstance, stallReplies } = await useServerProcesses();

/** Starts two instances and returns a client of each for one new user. */
async function startTwoInstances() {
  const [firstInstance, secondInstance] = await Promise.all([startInstance(), startInstance()]);
  const user = await firstInstance.createUser();
  return [user, secondInstance.createClient(user.token)] as const;
}

describe('two instances on one database', PROCESS_TEST_OPTIONS, () => {
  it('admit exactly 60 of 70 concurrent sends', async () => {
    const clients = await startTwoInstances();

    const responses = await Promise.all(
      Array.from({ length: 70 }, (_, index) => clients[index % 2].sendInNewConversation('Hello')),
    );

    expect(responses.filter(({ reply }) => reply)).toHaveLength(60);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(10);
  });

  it('run one reply at a time in a conversation', async () => {
    const [firstClient, secondClient] = await startTwoInstances();
    stallReplies();
    const { conversationId } = await openReplyStream(firstClient);

    const { body } = await secondClient.sendMessage(conversationId, 'Second');

    expect(body.error.code).toBe('reply_in_progress');
    expect(await listMessages(secondClient, conversationId)).toHaveLength(2);
  });

  it('throttle the 11th wrong password', async () => {
    const clients = await startTwoInstances();
    const credentials = { email: clients[0].email, password: 'wrong password' };

    const statuses = [];
    for (let index = 0; index < 11; index++) {
      statuses.push((await clients[index % 2].post('/auth/signin', credentials)).status);
    }

    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  });

  it('both refuse a token after a sign-out on one', async () => {
    const [firstClient, secondClient] = await startTwoInstances();
    const statusBefore = (await secondClient.get('/account')).status;

    await firstClient.post('/auth/signout');

    expect([statusBefore, (await secondClient.get('/account')).status]).toEqual([200, 401]);
  });

  it('both reload the catalog after an import', async () => {
    const clients = await startTwoInstances();
    const listMedians = () =>
      Promise.all(
        clients.map(async (client) => (await client.get(`/careers/${NURSE_ID}`)).body.salaryMedian),
      );
    const [previousMedian] = await listMedians();

    await importNurseSalary(pool, 111_111);
    await waitUntil(async () => !(await listMedians()).includes(previousMedian));

    expect(await listMedians()).toEqual([111_111, 111_111]);
  });
});
