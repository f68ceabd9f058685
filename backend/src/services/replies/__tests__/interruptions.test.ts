import { describe, expect, it } from 'vitest';
import { DEFAULT_REPLY_TEXT } from '../../../../test/FakeModelClient.ts';
import { listMessages } from '../../../../test/messageFixtures.ts';
import { createModelSuggestion } from '../../../../test/modelOutputFixtures.ts';
import { openReplyStream, startStalledReply } from '../../../../test/runningReplies.ts';
import { countUserRows } from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { waitUntil } from '../../../../test/waitUntil.ts';

const server = useTestServer();

const EXTRACTED_FACT = { category: 'personality', text: 'polite', sourceExcerpt: 'Hello' };

describe('a client that disconnects mid-reply', () => {
  async function disconnectMidReply() {
    const user = await server.createUser();
    const barrier = server.model.stallReplies();
    const stream = await openReplyStream(user);
    const logOffset = server.logLines.length;
    stream.closeConnection();
    // The request is logged when the server sees its socket close.
    await waitUntil(() =>
      server.logLines.slice(logOffset).some((line) => line.includes('/messages')),
    );
    barrier.release();
    await server.dependencies.replyTasks.waitUntilIdle();
    return { user, ...stream };
  }

  it('finds the whole reply stored', async () => {
    const { user, conversationId } = await disconnectMidReply();

    const [reply] = await listMessages(user, conversationId);

    expect(reply).toMatchObject({ status: 'complete', text: DEFAULT_REPLY_TEXT });
  });

  it('can read the facts whose event it missed', async () => {
    server.model.setFacts([EXTRACTED_FACT]);
    const { user, messageId } = await disconnectMidReply();

    const { body } = await user.get(`/messages/${messageId}/facts`);

    expect(body.facts).toMatchObject([{ text: 'polite' }]);
  });
});

describe('deleting mid-reply', () => {
  it.each([
    ['the message', ({ messageId }) => `/messages/${messageId}`],
    ['the conversation', ({ conversationId }) => `/conversations/${conversationId}`],
    ['all conversations', () => '/conversations'],
    ['the account', () => '/account'],
  ])('leaves no message, fact or score after deleting %s', async (_target, getPath) => {
    const user = await server.createUser();
    server.model.setReply({ suggestions: [createModelSuggestion()] });
    server.model.setFacts([EXTRACTED_FACT]);
    const turn = await startStalledReply(server.model, user);

    await user.delete(getPath(turn));
    const { events } = await turn.finishReply();

    expect(events.at(-1).type).toBe('failed');
    for (const table of ['messages', 'memory_facts', 'fit_scores']) {
      expect(await countUserRows(server, table, user.id), table).toBe(0);
    }
  });

  it('unlocks the conversation when the streaming reply is deleted', async () => {
    const user = await server.createUser();
    const { conversationId } = await startStalledReply(server.model, user);
    const [streamingReply] = await listMessages(user, conversationId);

    await user.delete(`/messages/${streamingReply.id}`);

    expect((await user.sendMessage(conversationId, 'Second')).reply.status).toBe('complete');
  });
});

describe('a running extraction', () => {
  it('does not lock the conversation', async () => {
    const user = await server.createUser();
    const conversationId = await user.createConversation();
    const barrier = server.model.stallExtractions();
    const firstResponse = user.sendMessage(conversationId, 'First');
    await barrier.reached;
    server.model.resetState();

    const { status } = await user.sendMessage(conversationId, 'Second');
    barrier.release();
    await firstResponse;

    expect(status).toBe(200);
  });
});
