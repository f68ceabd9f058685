import { describe, expect, it } from 'vitest';
import { createPopulatedUser } from '../../../../test/createPopulatedUser.ts';
import {
  addFact,
  createJobFact,
  getLastReplyPrompt,
  HIKING_FACT,
  listFactTexts,
  OHIO_FACT,
  sendWithFacts,
  startExtraction,
} from '../../../../test/memoryFixtures.ts';
import { selectAllUserRows } from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

async function createUserWithChatFact() {
  const user = await server.createUser();
  const turn = await sendWithFacts(server, user, 'I love hiking', [HIKING_FACT]);
  return { user, ...turn, factId: turn.savedFacts.facts[0].id };
}

describe('DELETE /memory/:id', () => {
  it('removes the fact from the model request of a new conversation', async () => {
    const { user, factId } = await createUserWithChatFact();
    await user.sendInNewConversation('What do you know about me?');
    expect(getLastReplyPrompt(server)).toContain('loves hiking');

    await user.delete(`/memory/${factId}`);
    await user.sendInNewConversation('What do you know about me?');

    expect(getLastReplyPrompt(server)).not.toMatch(/hiking/i);
  });

  it('keeps the fact deleted when the model repeats it as the conversation continues', async () => {
    const { user, conversationId, factId } = await createUserWithChatFact();
    await user.delete(`/memory/${factId}`);
    server.model.setFacts([{ ...HIKING_FACT, sourceExcerpt: 'I love hiking' }]);

    await user.sendMessage(conversationId, 'What else would suit me?');

    expect(await listFactTexts(user)).toEqual([]);
  });

  it.each([
    ['I love hiking', HIKING_FACT, HIKING_FACT],
    ['I live in Ohio', OHIO_FACT, OHIO_FACT],
    ['Baker for 6 years', createJobFact('Baker'), createJobFact('baker', 'baker, 6 years')],
  ])(
    'keeps the fact deleted when the extraction from %j finishes afterwards',
    async (text, knownFact, extractedFact) => {
      const user = await server.createUser();
      const { id } = await addFact(user, knownFact);
      const finishExtraction = await startExtraction(server, user, text, [
        extractedFact,
        { text: 'an unrelated fact' },
      ]);

      await user.delete(`/memory/${id}`);
      await finishExtraction();

      expect(await listFactTexts(user)).toEqual(['an unrelated fact']);
    },
  );

  it('does not clear the memory for an empty id', async () => {
    const { user } = await createUserWithChatFact();

    expect((await user.delete('/memory/')).status).toBe(404);
    expect(await listFactTexts(user)).toEqual(['loves hiking']);
  });
});

describe('DELETE /memory', () => {
  it('deletes facts, replaced facts and fit scores, and keeps conversations', async () => {
    const user = await createPopulatedUser(server);

    await user.delete('/memory');

    expect(await selectAllUserRows(server, user.id)).toMatchObject({
      memory_facts: [],
      replaced_facts: [],
      fit_scores: [],
      conversations: [{ id: user.conversationId }],
    });
  });

  it('keeps the rows of another user', async () => {
    const otherUser = await createPopulatedUser(server);
    const expectedRows = await selectAllUserRows(server, otherUser.id);

    await (await server.createUser()).delete('/memory');

    expect(await selectAllUserRows(server, otherUser.id)).toEqual(expectedRows);
  });

  it('discards an extraction from a message that was sent before it', async () => {
    const user = await server.createUser();
    const finishExtraction = await startExtraction(server, user, 'I love hiking', [HIKING_FACT]);

    await user.delete('/memory');
    await finishExtraction();

    expect(await listFactTexts(user)).toEqual([]);
  });

  it('lets a later message state a fact again', async () => {
    const { user } = await createUserWithChatFact();
    await user.delete('/memory');

    await sendWithFacts(server, user, 'I love hiking', [HIKING_FACT]);

    expect(await listFactTexts(user)).toEqual(['loves hiking']);
  });
});

describe('deleting the source of a fact', () => {
  it.each([
    ['its message', ({ messageId }) => `/messages/${messageId}`, ['design', 'chess']],
    ['its conversation', (turn) => `/conversations/${turn.conversationId}`, ['design', 'chess']],
    ['all conversations', () => '/conversations', ['design']],
  ])('deletes the fact with %s', async (_description, getPath, expectedTexts) => {
    const { user, ...turn } = await createUserWithChatFact();
    await addFact(user, { text: 'design' });
    await sendWithFacts(server, user, 'I love chess', [{ text: 'chess' }]);

    await user.delete(getPath(turn));

    expect(await listFactTexts(user)).toEqual(expectedTexts);
  });

  it('discards an extraction whose message was deleted meanwhile', async () => {
    const user = await server.createUser();
    const finishExtraction = await startExtraction(server, user, 'I love hiking', [HIKING_FACT]);

    await user.delete('/conversations');
    const { savedFacts } = await finishExtraction();

    expect(savedFacts).toBeUndefined();
    expect(await listFactTexts(user)).toEqual([]);
  });
});
