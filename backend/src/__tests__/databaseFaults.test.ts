import { describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../../test/databaseProxy.ts';
import { getRemainingMessageCount, listMessages } from '../../test/messageFixtures.ts';
import { openReplyStream } from '../../test/runningReplies.ts';
import { waitUntil } from '../../test/waitUntil.ts';
import { PROCESS_TEST_OPTIONS, useServerProcesses } from './serverProcess.ts';

const { databaseConfig, modelServer, startInstance, stallReplies, expireHeartbeats } =
  await useServerProcesses();

const UNAVAILABLE_RESPONSE = { status: 503, body: { error: { code: 'database_unavailable' } } };

async function startProxiedInstance() {
  const proxy = await startDatabaseProxy(databaseConfig);
  const user = await (await startInstance({ DATABASE_URL: proxy.databaseUrl })).createUser();
  const waitForReadyStatus = (status: number) =>
    waitUntil(async () => (await user.get('/ready')).status === status);
  return {
    proxy,
    user,
    async dropDatabaseConnections() {
      proxy.dropConnections();
      await waitForReadyStatus(503);
    },
    async restoreDatabaseConnections() {
      proxy.restoreConnections();
      await waitForReadyStatus(200);
    },
  };
}

describe('a database outage', PROCESS_TEST_OPTIONS, () => {
  it('gives 503 to more concurrent requests than the pool holds, while /health stays up', async () => {
    const { user, dropDatabaseConnections } = await startProxiedInstance();
    const conversationId = await user.createConversation();
    await dropDatabaseConnections();

    const responses = await Promise.all([
      user.post('/auth/signin', { email: user.email, password: 'any password' }),
      ...Array.from({ length: 30 }, () => user.sendMessage(conversationId, 'Hello')),
    ]);

    for (const response of responses) expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
    expect((await user.get('/health')).status).toBe(200);
  });

  it('does not affect a reply that ends after it', async () => {
    const { user, dropDatabaseConnections, restoreDatabaseConnections } =
      await startProxiedInstance();
    const barrier = stallReplies();
    const stream = await openReplyStream(user);

    await dropDatabaseConnections();
    await restoreDatabaseConnections();
    barrier.release();

    expect((await stream.readLastEvent()).type).toBe('completed');
  });

  it('fails a reply that ends during it, and Retry completes it without a restart', async () => {
    const { user, dropDatabaseConnections, restoreDatabaseConnections } =
      await startProxiedInstance();
    const barrier = stallReplies();
    const { conversationId, messageId, readLastEvent } = await openReplyStream(user);

    await dropDatabaseConnections();
    barrier.release();
    const lastEvent = await readLastEvent();
    await restoreDatabaseConnections();
    await expireHeartbeats(conversationId);
    await user.sendMessage(conversationId, 'Hello', { id: messageId });

    expect(lastEvent).toEqual({ type: 'failed', code: 'database_unavailable' });
    expect(await listMessages(user, conversationId)).toMatchObject([
      { status: 'complete' },
      { id: messageId },
    ]);
  });
});

describe('a COMMIT whose result is lost', PROCESS_TEST_OPTIONS, () => {
  it('does not double the message or its unit of the limit', async () => {
    const { user, proxy } = await startProxiedInstance();
    const conversationId = await user.createConversation();

    proxy.dropNextResult(/\bCOMMIT\b/);
    const { messageId, status } = await user.sendMessage(conversationId, 'Hello');
    await waitUntil(async () => (await listMessages(user, conversationId)).length > 0);
    await expireHeartbeats(conversationId);
    await user.sendMessage(conversationId, 'Hello', { id: messageId });

    expect(status).toBe(503);
    expect(await listMessages(user, conversationId)).toMatchObject([
      { status: 'complete' },
      { id: messageId },
    ]);
    expect(await getRemainingMessageCount(user)).toBe(59);
  });

  it('keeps the committed reply, which Retry replays', async () => {
    const { user, proxy } = await startProxiedInstance();
    const barrier = stallReplies();
    const { conversationId, messageId, readLastEvent } = await openReplyStream(user);

    proxy.dropNextResult(/\bCOMMIT\b/);
    barrier.release();
    const lastEvent = await readLastEvent();
    const { reply } = await user.sendMessage(conversationId, 'Hello', { id: messageId });

    expect([lastEvent.type, reply.status]).toEqual(['failed', 'complete']);
    expect(modelServer.requests).toHaveLength(1);
  });
});
