import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getRemainingMessageCount, listMessages } from '../../../../test/messageFixtures.ts';
import { startStalledReply } from '../../../../test/runningReplies.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

const ID_CONFLICT = { status: 409, body: { error: { code: 'message_id_conflict' } } };
const REPLY_IN_PROGRESS = { status: 409, body: { error: { code: 'reply_in_progress' } } };

describe('sending an id again', () => {
  it('replays a complete reply without a model call', async () => {
    const user = await server.createUser();
    const { conversationId, messageId, reply } = await user.sendInNewConversation('Hello');

    const replay = await user.sendMessage(conversationId, 'Hello', { id: messageId });

    expect(replay.reply).toEqual(reply);
    expect(server.model.replyContexts).toHaveLength(1);
    expect(server.model.extractionContexts).toHaveLength(1);
  });

  it('puts the question of a retried reply in the context once', async () => {
    const user = await server.createUser();
    server.model.failReplies();
    const { conversationId, messageId } = await user.sendInNewConversation('Hello');

    await user.sendMessage(conversationId, 'Hello', { id: messageId });

    expect(server.model.replyContexts[1].history).toMatchObject([{ id: messageId }]);
  });

  it('retries with the intent of the first send', async () => {
    const user = await server.createUser();
    server.model.failReplies();
    const { conversationId, messageId } = await user.sendInNewConversation('Hello', {
      intent: 'create_plan',
    });

    await user.sendMessage(conversationId, 'Hello', { id: messageId });

    expect(server.model.replyContexts[1].intent).toBe('create_plan');
  });

  it('generates a new reply when the first one was deleted', async () => {
    const user = await server.createUser();
    const { conversationId, messageId, reply } = await user.sendInNewConversation('Hello');
    await user.delete(`/messages/${reply.id}`);

    await user.sendMessage(conversationId, 'Hello', { id: messageId });

    expect(await listMessages(user, conversationId)).toMatchObject([
      { replyToMessageId: messageId, status: 'complete' },
      { id: messageId },
    ]);
  });

  it('gives one message, one reply and one unit of the limit for 10 sends at once', async () => {
    const user = await server.createUser();
    const conversationId = await user.createConversation();
    const id = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => user.sendMessage(conversationId, 'Hello', { id })),
    );

    for (const response of responses.filter(({ reply }) => !reply)) {
      expect(response).toMatchObject(REPLY_IN_PROGRESS);
    }
    expect(await listMessages(user, conversationId)).toMatchObject([
      { status: 'complete' },
      { id },
    ]);
    expect(server.model.replyContexts).toHaveLength(1);
    expect(await getRemainingMessageCount(user)).toBe(59);
  });

  it('returns message_id_conflict for different text', async () => {
    const user = await server.createUser();
    const { conversationId, messageId } = await user.sendInNewConversation('Hello');

    const response = await user.sendMessage(conversationId, 'Goodbye', { id: messageId });

    expect(response).toMatchObject(ID_CONFLICT);
  });

  it('returns message_id_conflict in another conversation', async () => {
    const user = await server.createUser();
    const { messageId } = await user.sendInNewConversation('Hello');

    expect(await user.sendInNewConversation('Hello', { id: messageId })).toMatchObject(ID_CONFLICT);
  });

  it('returns message_id_conflict for the id of a reply', async () => {
    const user = await server.createUser();
    const { conversationId, reply } = await user.sendInNewConversation('Hello');

    const response = await user.sendMessage(conversationId, reply.text, { id: reply.id });

    expect(response).toMatchObject(ID_CONFLICT);
  });

  it('returns message_id_conflict to another user, at no cost to their limit', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const { messageId } = await user.sendInNewConversation('Hello');

    const response = await otherUser.sendInNewConversation('Hello', { id: messageId });

    expect(response).toMatchObject(ID_CONFLICT);
    expect(await getRemainingMessageCount(otherUser)).toBe(60);
  });
});

describe('sending while a reply is streaming', () => {
  it('returns reply_in_progress for the same id', async () => {
    const user = await server.createUser();
    const { conversationId, messageId } = await startStalledReply(server.model, user);

    const response = await user.sendMessage(conversationId, 'Hello', { id: messageId });

    expect(response).toMatchObject(REPLY_IN_PROGRESS);
  });

  it('returns reply_in_progress for a new id and stores nothing', async () => {
    const user = await server.createUser();
    const { conversationId } = await startStalledReply(server.model, user);

    const response = await user.sendMessage(conversationId, 'Second');

    expect(response).toMatchObject(REPLY_IN_PROGRESS);
    expect(await listMessages(user, conversationId)).toHaveLength(2);
    expect(await getRemainingMessageCount(user)).toBe(59);
  });

  it('answers in another conversation', async () => {
    const user = await server.createUser();
    await startStalledReply(server.model, user);

    const { reply } = await user.sendInNewConversation('Second');

    expect(reply.status).toBe('complete');
  });
});
