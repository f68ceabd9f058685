import { describe, expect, it } from 'vitest';
import { createReplyTokens } from '../../test/FakeModelClient.ts';
import { createCompletionFrames, respondWithStream } from '../../test/loopbackModelServer.ts';
import {
  CRISIS_TEXT,
  getRemainingMessageCount,
  listMessages,
  openReplyStream,
  waitUntil,
} from '../../test/replyHelpers.ts';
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
  it('has its reply stored and holds no capacity afterwards', async () => {
    const user = await createUserOnSingleReplyInstance();
    const conversationId = await user.createConversation();
    // Three bytes a character, so the stream is near the largest that the output limit allows.
    const text = '語'.repeat(31_000);
    modelServer.replyResponder = respondWithStream(
      createCompletionFrames([createReplyTokens({ text }).join('')]),
    );
    const { socket, writeSendRequest } = openRawConnection(user);

    socket.pause();
    writeSendRequest(conversationId);
    await waitUntil(() => modelServer.requests.length > 0);
    await waitUntil(async () => (await user.sendInNewConversation('Hello')).status === 200);

    expect((await listMessages(user, conversationId))[0]).toMatchObject({
      status: 'complete',
      text,
    });
    expect(socket.bytesRead).toBe(0);
  });
});
