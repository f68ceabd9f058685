import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../test/useTestServer.ts';

const server = useTestServer();

describe('POST /conversations/:id/messages', () => {
  it('sends accepted, then deltas, then completed', async () => {
    const user = await server.createUser();

    const { events } = await user.sendInNewConversation('Hello');

    expect(events.map(({ type }) => type).join(' ')).toMatch(/^accepted( delta)+ completed$/);
  });

  it('streams deltas that add up to the completed text', async () => {
    const user = await server.createUser();
    const text = 'Try "hiking" 🥾\nand a new résumé.';
    server.model.setReply({ text });

    const { events, reply } = await user.sendInNewConversation('Hello');

    expect(events.map((event) => event.text ?? '').join('')).toBe(text);
    expect(reply.text).toBe(text);
  });

  it('lists the conversation with the first message as title and the reply as snippet', async () => {
    const user = await server.createUser();
    server.model.setReply({ text: 'Start with **nursing**.' });

    await user.sendInNewConversation('Suggest careers for me');

    expect(await user.listItems('/conversations')).toMatchObject([
      { title: 'Suggest careers for me', snippet: 'Start with nursing.' },
    ]);
  });

  it('completes a failed reply in the same rows on Retry', async () => {
    const user = await server.createUser();
    server.model.failReplies();
    const { conversationId, messageId, events } = await user.sendInNewConversation('Hello');
    server.model.resetState();

    await user.sendMessage(conversationId, 'Hello', { id: messageId });

    expect(await user.listItems(`/conversations/${conversationId}/messages`)).toMatchObject([
      { id: events[0].assistantMessage.id, status: 'complete' },
      { id: messageId },
    ]);
  });
});
