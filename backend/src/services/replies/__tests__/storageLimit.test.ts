import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  CRISIS_TEXT,
  getRemainingMessageCount,
  listMessages,
} from '../../../../test/messageFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { DAY_MS } from '../../../domain/clock.ts';
import { insertMessages } from '../../../repositories/messages.ts';

const server = useTestServer();

/** Creates a user whose last send was a day ago. */
async function createUserWithMessages(messageCount: number) {
  const user = await server.createUser();
  const { messageId, events } = await user.sendInNewConversation('Hello');
  const copyMessage = () => ({ ...events[0].userMessage, id: randomUUID() });
  await insertMessages(server.pool, user.id, Array.from({ length: messageCount - 2 }, copyMessage));
  server.clock.advanceTime(DAY_MS);
  return { user, messageId };
}

describe('a user with 20,000 stored messages', () => {
  it('gets a 409 for a send, which stores nothing', async () => {
    const { user } = await createUserWithMessages(20_000);

    const { conversationId, status, body } = await user.sendInNewConversation('Hello');

    expect([status, body.error.code]).toEqual([409, 'conversation_limit_reached']);
    expect(await listMessages(user, conversationId)).toEqual([]);
    expect(await getRemainingMessageCount(user)).toBe(60);
  });

  it('can send again after deleting one', async () => {
    const { user, messageId } = await createUserWithMessages(20_000);

    await user.delete(`/messages/${messageId}`);

    expect((await user.sendInNewConversation('Hello')).reply.status).toBe('complete');
  });

  it('still gets the crisis reply, which is not stored', async () => {
    const { user } = await createUserWithMessages(20_000);

    const { conversationId, reply } = await user.sendInNewConversation(CRISIS_TEXT);

    expect(reply.isCrisis).toBe(true);
    expect(await listMessages(user, conversationId)).toEqual([]);
  });
});
