import { describe, expect, it } from 'vitest';
import { getRemainingMessageCount, listMessages } from '../../test/messageFixtures.ts';
import { openReplyStream } from '../../test/runningReplies.ts';
import { countUserRows, selectUserRows } from '../../test/tableRows.ts';
import { waitUntil } from '../../test/waitUntil.ts';
import { openRawConnection } from './rawRequest.ts';
import { PROCESS_TEST_OPTIONS, useServerProcesses } from './serverProcess.ts';

const { pool, startInstance, stallReplies, expireHeartbeats } = await useServerProcesses();

async function startInstanceWithReply() {
  const instance = await startInstance();
  const user = await instance.createUser();
  const barrier = stallReplies();
  return { instance, user, barrier, stream: await openReplyStream(user) };
}

async function startDraining(instance) {
  instance.sendSignal('SIGTERM');
  await instance.waitForOutput(/Draining/);
}

describe('SIGKILL during a reply', PROCESS_TEST_OPTIONS, () => {
  it('leaves one message, whose reply fails and completes on Retry', async () => {
    const { instance, user, barrier, stream } = await startInstanceWithReply();
    const { conversationId, messageId } = stream;

    await instance.killProcess();
    barrier.release();
    await expireHeartbeats(conversationId);
    const client = (await startInstance()).createClient(user.token);
    const messagesAfterKill = await listMessages(client, conversationId);
    await client.sendMessage(conversationId, 'Hello', { id: messageId });

    expect(messagesAfterKill).toMatchObject([{ status: 'failed' }, { id: messageId }]);
    expect(await listMessages(client, conversationId)).toMatchObject([
      { id: messagesAfterKill[0].id, status: 'complete' },
      { id: messageId },
    ]);
    expect(await getRemainingMessageCount(client)).toBe(59);
  });
});

describe('SIGTERM during a reply', PROCESS_TEST_OPTIONS, () => {
  it('completes the stream and then exits with code 0', async () => {
    const { instance, barrier, stream } = await startInstanceWithReply();

    await startDraining(instance);
    barrier.release();

    expect((await stream.readLastEvent()).type).toBe('completed');
    expect(await instance.exitCode).toBe(0);
  });

  it('keeps draining when the signal is repeated', async () => {
    const { instance, barrier, stream } = await startInstanceWithReply();
    await startDraining(instance);

    instance.sendSignal('SIGTERM');
    barrier.release();

    expect((await stream.readLastEvent()).type).toBe('completed');
  });

  it('stores a reply whose client has disconnected', async () => {
    const instance = await startInstance();
    const user = await instance.createUser();
    const barrier = stallReplies();
    const { socket, writeSendRequest } = openRawConnection(user);
    writeSendRequest(await user.createConversation());
    await barrier.reached;
    socket.destroy();

    await startDraining(instance);
    barrier.release();
    await instance.exitCode;

    const rows = await selectUserRows({ pool }, 'messages', user.id);
    expect(rows.map(({ status }) => status)).toEqual(['complete', 'complete']);
  });

  it('starts no further reply on a keep-alive connection', async () => {
    const { instance, user, barrier: lastBarrier } = await startInstanceWithReply();
    const conversationId = await user.createConversation();
    const barrier = stallReplies();
    const { socket, writeSendRequest } = openRawConnection(user);
    // Like a proxy, this client reuses the connection as soon as a chunked response ends.
    socket.on(
      'data',
      (data) => String(data).endsWith('0\r\n\r\n') && writeSendRequest(conversationId),
    );
    writeSendRequest(conversationId);
    await barrier.reached;

    await startDraining(instance);
    barrier.release();
    await waitUntil(() => socket.closed);
    lastBarrier.release();
    await instance.exitCode;

    expect(await countUserRows({ pool }, 'message_usage', user.id)).toBe(2);
  });
});
