import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { DEFAULT_REPLY_TEXT } from '../../../../test/FakeModelClient.ts';
import { listMessages } from '../../../../test/messageFixtures.ts';
import { startStalledReply } from '../../../../test/runningReplies.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { waitUntil } from '../../../../test/waitUntil.ts';

const HEARTBEAT_INTERVAL_MS = 10_000;

const server = useTestServer();

// A heartbeat is then written only when a test advances the timers.
beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

async function startReplyWithHeartbeatAge(ageMs: number) {
  const user = await server.createUser();
  const turn = await startStalledReply(server.model, user);
  server.clock.advanceTime(ageMs);
  return {
    ...turn,
    user,
    getReply: async () => (await listMessages(user, turn.conversationId))[0],
    retryMessage: () => user.sendMessage(turn.conversationId, 'Hello', { id: turn.messageId }),
  };
}

describe('reply heartbeat', () => {
  it.each([
    ['streaming', 29_000],
    ['failed', 31_000],
  ])('shows a reply as %s when it is %i ms old', async (expectedStatus, ageMs) => {
    const { getReply } = await startReplyWithHeartbeatAge(ageMs);

    expect((await getReply()).status).toBe(expectedStatus);
  });

  it('keeps a running reply streaming for longer than 30 s', async () => {
    const { getReply, retryMessage } = await startReplyWithHeartbeatAge(31_000);

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    await waitUntil(async () => (await getReply()).status === 'streaming');
    expect((await retryMessage()).body.error.code).toBe('reply_in_progress');
  });

  it('unlocks the conversation for a new message once it expires', async () => {
    const { user, conversationId } = await startReplyWithHeartbeatAge(31_000);

    await user.sendMessage(conversationId, 'Second');

    expect(await listMessages(user, conversationId)).toMatchObject([
      { status: 'complete' },
      { text: 'Second' },
      { status: 'failed' },
      { text: 'Hello' },
    ]);
  });

  it('stops the model once the conversation is deleted', async () => {
    const { user, conversationId, response } = await startReplyWithHeartbeatAge(0);
    await user.delete(`/conversations/${conversationId}`);

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect((await response).events.at(-1)).toEqual({ type: 'failed', code: 'not_found' });
  });
});

describe('a superseded attempt', () => {
  it('cannot overwrite the completed retry', async () => {
    const { finishReply, getReply, retryMessage } = await startReplyWithHeartbeatAge(31_000);
    server.model.setReply({ text: 'Second attempt.' });
    await retryMessage();

    const { events } = await finishReply();

    expect(events.at(-1).type).toBe('failed');
    expect(await getReply()).toMatchObject({ status: 'complete', text: 'Second attempt.' });
  });

  it.each([
    ['complete', 'First attempt.'],
    ['fail', ''],
  ])('cannot %s the retry while that is streaming', async (_outcome, firstAttemptText) => {
    server.model.setReply({ text: firstAttemptText });
    const { finishReply, retryMessage } = await startReplyWithHeartbeatAge(31_000);
    server.model.resetState();
    const retryBarrier = server.model.stallReplies();
    const retry = retryMessage();
    await retryBarrier.reached;

    await finishReply();
    retryBarrier.release();

    expect((await retry).reply).toMatchObject({ text: DEFAULT_REPLY_TEXT });
  });
});
