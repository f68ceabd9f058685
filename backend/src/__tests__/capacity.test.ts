import { describe, expect, it } from 'vitest';
import { createReplyTokens } from '../../test/FakeModelClient.ts';
import { createCompletionFrames, respondWithStream } from '../../test/loopbackModelServer.ts';
import { CRISIS_TEXT, getRemainingMessageCount, listMessages } from '../../test/messageFixtures.ts';
import { openReplyStream } from '../../test/runningReplies.ts';
import { waitUntil } from '../../test/waitUntil.ts';
import { openRawConnection } from './rawRequest.ts';
import { PROCESS_TEST_OPTIONS, useServerProcesses } from './serverProcess.ts';

const { modelServer, startInstance, stallReplies } = await useServerProcesses();

async function createUserOnSingleReplyInstance() {
  return (await startInstance({ MAX_RUNNING_REPLIES: '1' })).createUser();
}

describe('an instance at MAX_RUNNING_REPLIES', PROCESS_TEST_OPTIONS, () => {
  it('returns 503 with Retry-After before anything is stored', async () => {
    const user = await createUserOnSingleReplyInstance();
    stallReplies();
    await openReplyStream(user);

    const { conversationId, status, headers, body } = await user.sendInNewConversation('Hello');

    expect([status, body.error.code]).toEqual([503, 'server_busy']);
    expect(headers.get('Retry-After')).toBe('5');
    expect(await listMessages(user, conversationId)).toEqual([]);
    expect(await getRemainingMessageCount(user)).toBe(59);
  });

  it('still answers a crisis message', async () => {
    const user = await createUserOnSingleReplyInstance();
    stallReplies();
    await openReplyStream(user);

    const { reply } = await user.sendInNewConversation(CRISIS_TEXT);

    expect(reply.isCrisis).toBe(true);
  });
});

describe('a client that never reads', PROCESS_TEST_OPTIONS, () => {
  /** 93 kB, near the output limit and above the high-water mark of a response. */
  const LONG_TEXT = '語'.repeat(31_000);
  /** One reply fits in the kernel's socket buffers. This many exports of it, 14 MB, do not. */
  const EXPORT_COUNT = 150;

  it('has its reply stored and holds no capacity while its socket is full', async () => {
    const instance = await startInstance({ MAX_RUNNING_REPLIES: '1' });
    const user = await instance.createUser();
    modelServer.replyResponder = respondWithStream(
      createCompletionFrames([createReplyTokens({ text: LONG_TEXT }).join('')]),
    );
    await user.sendInNewConversation('Hello');
    const conversationId = await user.createConversation();
    const { socket, writeRequest, writeSendRequest } = openRawConnection(user);

    // One write, because the server stops reading pipelined requests under backpressure.
    socket.pause().cork();
    for (let index = 0; index < EXPORT_COUNT; index++) writeRequest('GET', '/account/export');
    writeSendRequest(conversationId);
    socket.uncork();
    await waitUntil(async () => (await listMessages(user, conversationId))[0]?.text);
    await waitUntil(async () => (await user.sendInNewConversation('Hello')).status === 200);

    const [reply] = await listMessages(user, conversationId);
    expect(reply).toMatchObject({ status: 'complete', text: LONG_TEXT });
    // A request is logged once the kernel has accepted all of its response.
    expect(instance.getOutput().match(/account\/export/g).length).toBeLessThan(EXPORT_COUNT);
  });
});
