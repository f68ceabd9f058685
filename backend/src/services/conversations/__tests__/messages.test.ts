import { describe, expect, it } from 'vitest';
import { DEFAULT_REPLY_TEXT } from '../../../../test/FakeModelClient.ts';
import { listMessages } from '../../../../test/messageFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { selectMessageReports } from '../../../repositories/messageReports.ts';

const server = useTestServer();

describe('GET /conversations/:id/messages', () => {
  it('returns the messages of the stream, newest first', async () => {
    const user = await server.createUser();

    const { conversationId, events, reply } = await user.sendInNewConversation('Hello');

    expect(await listMessages(user, conversationId)).toEqual([reply, events[0].userMessage]);
  });

  it('keeps an older page stable when a new message arrives', async () => {
    const user = await server.createUser();
    const { conversationId, messageId } = await user.sendInNewConversation('First');
    await user.sendMessage(conversationId, 'Second');
    const path = `/conversations/${conversationId}/messages?limit=3`;
    const { nextCursor } = (await user.get(path)).body;

    await user.sendMessage(conversationId, 'Third');

    expect((await user.get(`${path}&cursor=${nextCursor}`)).body).toMatchObject({
      items: [{ id: messageId }],
      nextCursor: null,
    });
  });

  it('has no cursor when the last page is exactly full', async () => {
    const user = await server.createUser();
    const { conversationId } = await user.sendInNewConversation('Hello');

    const { body } = await user.get(`/conversations/${conversationId}/messages?limit=2`);

    expect(body.nextCursor).toBeNull();
  });
});

describe('DELETE /messages/:id', () => {
  it('keeps the complete reply of a deleted message', async () => {
    const user = await server.createUser();
    const { conversationId, messageId, reply } = await user.sendInNewConversation('Hello');

    await user.delete(`/messages/${messageId}`);

    expect(await listMessages(user, conversationId)).toEqual([
      { ...reply, replyToMessageId: null },
    ]);
  });

  it('also deletes the failed reply of a deleted message', async () => {
    const user = await server.createUser();
    server.model.failReplies();
    const { conversationId, messageId } = await user.sendInNewConversation('Hello');

    await user.delete(`/messages/${messageId}`);

    expect(await listMessages(user, conversationId)).toEqual([]);
  });

  it('removes a conversation from the list with its last message', async () => {
    const user = await server.createUser();
    const { messageId, reply } = await user.sendInNewConversation('Hello');

    await user.delete(`/messages/${reply.id}`);
    await user.delete(`/messages/${messageId}`);

    expect(await user.listItems('/conversations')).toEqual([]);
  });
});

describe('POST /messages/:id/report', () => {
  async function reportReply() {
    const user = await server.createUser();
    const { reply } = await user.sendInNewConversation('Hello');
    const path = `/messages/${reply.id}/report`;
    expect((await user.post(path, { reason: 'inaccurate' })).status).toBe(204);
    return { user, path, listReports: () => selectMessageReports(server.pool, user.id) };
  }

  it('stores the reason with a copy of the reply', async () => {
    const { listReports } = await reportReply();

    expect(await listReports()).toMatchObject([
      { reason: 'inaccurate', replyText: DEFAULT_REPLY_TEXT },
    ]);
  });

  it('replaces the reason when the reply is reported again', async () => {
    const { user, path, listReports } = await reportReply();

    await user.post(path, { reason: 'unsafe' });

    expect(await listReports()).toMatchObject([{ reason: 'unsafe' }]);
  });

  it('keeps the report after its conversation is deleted', async () => {
    const { user, listReports } = await reportReply();

    await user.delete('/conversations');

    expect(await listReports()).toHaveLength(1);
  });

  it('deletes the report with the account', async () => {
    const { user, listReports } = await reportReply();

    await user.delete('/account');

    expect(await listReports()).toEqual([]);
  });

  it('returns 400 for a user message', async () => {
    const user = await server.createUser();
    const { messageId } = await user.sendInNewConversation('Hello');

    const { status } = await user.post(`/messages/${messageId}/report`, { reason: 'other' });

    expect(status).toBe(400);
  });
});
