import { describe, expect, it } from 'vitest';
import { getRemainingMessageCount, insertUsageRows } from '../../../../test/messageFixtures.ts';
import { countUserRows } from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { HOUR_MS } from '../../../domain/clock.ts';

const server = useTestServer();

async function createUserWithSends(sendCount: number) {
  const user = await server.createUser();
  await insertUsageRows(server, user.id, sendCount);
  return user;
}

describe('daily limit', () => {
  it('reports the remaining count in the accepted event', async () => {
    const user = await createUserWithSends(49);

    const { events } = await user.sendInNewConversation('Hello');

    expect(events[0].remainingMessageCount).toBe(10);
  });

  it('returns 429 for the 61st message, without storing it or calling the model', async () => {
    const user = await createUserWithSends(60);

    const { status, body } = await user.sendInNewConversation('Hello');

    expect([status, body.error.code]).toEqual([429, 'daily_limit_reached']);
    expect(await countUserRows(server, 'messages', user.id)).toBe(0);
    expect(server.model.replyContexts).toEqual([]);
  });

  it('sets Retry-After to the time until the oldest send is 24 hours old', async () => {
    const user = await createUserWithSends(1);
    server.clock.advanceTime(23 * HOUR_MS);
    await insertUsageRows(server, user.id, 59);

    const { headers } = await user.sendInNewConversation('Hello');

    expect(headers.get('Retry-After')).toBe('3600');
  });

  it('frees only the sends that are older than 24 hours', async () => {
    const user = await createUserWithSends(1);
    server.clock.advanceTime(23 * HOUR_MS);
    await insertUsageRows(server, user.id, 59);
    server.clock.advanceTime(HOUR_MS);

    const first = await user.sendInNewConversation('Hello');
    const second = await user.sendInNewConversation('Hello');

    expect([first.status, second.status]).toEqual([200, 429]);
  });

  it('admits exactly 60 of 100 concurrent sends', { timeout: 120_000 }, async () => {
    const user = await server.createUser();
    const conversationIds = await Promise.all(
      Array.from({ length: 100 }, () => user.createConversation()),
    );

    const responses = await Promise.all(conversationIds.map((id) => user.sendMessage(id, 'Hello')));

    expect(responses.filter(({ reply }) => reply)).toHaveLength(60);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(40);
    expect(await countUserRows(server, 'messages', user.id)).toBe(120);
  });

  it('is not reset by deleting all conversations', async () => {
    const user = await createUserWithSends(59);
    await user.sendInNewConversation('Hello');

    await user.delete('/conversations');

    expect((await user.sendInNewConversation('Hello')).status).toBe(429);
  });

  it('still replays a complete reply once it is reached', async () => {
    const user = await createUserWithSends(59);
    const { conversationId, messageId, reply } = await user.sendInNewConversation('Hello');

    const replay = await user.sendMessage(conversationId, 'Hello', { id: messageId });

    expect(replay.reply).toEqual(reply);
  });

  it('counts retries of a message from the fourth on', async () => {
    const user = await server.createUser();
    server.model.failReplies();
    const { conversationId, messageId } = await user.sendInNewConversation('Hello');

    const remainingCounts = [];
    while (remainingCounts.length < 5) {
      await user.sendMessage(conversationId, 'Hello', { id: messageId });
      remainingCounts.push(await getRemainingMessageCount(user));
    }

    expect(remainingCounts).toEqual([59, 59, 59, 58, 57]);
  });

  it('allows only the three free retries once it is reached', async () => {
    const user = await createUserWithSends(59);
    server.model.failReplies();
    const { conversationId, messageId } = await user.sendInNewConversation('Hello');

    const statuses = [];
    while (statuses.length < 4) {
      statuses.push((await user.sendMessage(conversationId, 'Hello', { id: messageId })).status);
    }

    expect(statuses).toEqual([200, 200, 200, 429]);
  });
});
