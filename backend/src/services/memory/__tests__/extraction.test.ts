import { describe, expect, it } from 'vitest';
import {
  addFact,
  HIKING_FACT,
  listFactTexts,
  sendWithFacts,
} from '../../../../test/memoryFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

describe('fact extraction', () => {
  it('stores a chat fact that points to its message', async () => {
    const user = await server.createUser();

    const { messageId } = await sendWithFacts(server, user, 'I love hiking', [HIKING_FACT]);

    expect(await user.listItems('/memory')).toMatchObject([
      { ...HIKING_FACT, source: 'chat', sourceMessageId: messageId },
    ]);
  });

  it('sends the stored facts in a facts_saved event after completed', async () => {
    const user = await server.createUser();

    const { events } = await sendWithFacts(server, user, 'I love hiking', [HIKING_FACT]);

    expect(events.slice(-2)).toMatchObject([
      { type: 'completed' },
      { type: 'facts_saved', facts: await user.listItems('/memory'), replacedFacts: [] },
    ]);
  });

  it('gives the model the newest message, the preceding reply and the known facts', async () => {
    const user = await server.createUser();
    const knownFact = await addFact(user, { text: 'design' });
    server.model.setReply({ text: 'Do you like the outdoors?' });
    const { conversationId } = await user.sendInNewConversation('Hello');

    await user.sendMessage(conversationId, 'Yes, very much');

    expect(server.model.extractionContexts.at(-1)).toEqual({
      messageText: 'Yes, very much',
      precedingReplyText: 'Do you like the outdoors?',
      knownFacts: [knownFact],
    });
  });

  it('does not store a career that the counselor suggested', async () => {
    const user = await server.createUser();
    server.model.setReply({ text: 'Consider nursing.' });

    await sendWithFacts(server, user, 'What should I do?', [
      { text: 'interested in nursing', sourceExcerpt: 'Consider nursing' },
    ]);

    expect(await listFactTexts(user)).toEqual([]);
  });

  it('drops a fact whose excerpt is not in the message and keeps its neighbors', async () => {
    const user = await server.createUser();

    await sendWithFacts(server, user, 'I love hiking and chess', [
      { text: 'loves hiking', sourceExcerpt: 'love hiking' },
      { text: 'loves sailing', sourceExcerpt: 'love sailing' },
      { text: 'loves chess', sourceExcerpt: 'chess' },
    ]);

    expect(await listFactTexts(user)).toEqual(['loves hiking', 'loves chess']);
  });

  it('leaves one fact when the user says a thing three times', async () => {
    const user = await server.createUser();

    for (const text of ['loves hiking', 'Loves Hiking', 'enjoys hiking'])
      await sendWithFacts(server, user, 'I love hiking', [{ text }]);

    expect(await listFactTexts(user)).toEqual(['loves hiking']);
  });

  it('keeps the source of a repeated fact and sends no facts_saved event', async () => {
    const user = await server.createUser();
    await user.post('/onboarding', { interests: ['hiking'] });

    const { savedFacts } = await sendWithFacts(server, user, 'I love hiking', [HIKING_FACT]);

    expect(savedFacts).toBeUndefined();
    expect(await user.listItems('/memory')).toMatchObject([
      { text: 'hiking', source: 'onboarding', sourceMessageId: null },
    ]);
  });

  it.each([
    ['invalid JSON', '{"facts": [{"category": '],
    ['JSON of another shape', '{"notes": []}'],
    ['a model error', new Error('The fake model failed')],
  ])('leaves the reply complete and logs %s', async (_description, modelStep) => {
    const user = await server.createUser();
    server.model.extractionSteps = [modelStep];
    const firstLogIndex = server.logLines.length;

    const { conversationId, events } = await user.sendInNewConversation('I love hiking');

    const [reply] = await user.listItems(`/conversations/${conversationId}/messages`);
    expect(reply.status).toBe('complete');
    expect(events.at(-1).type).toBe('completed');
    expect(server.logLines.slice(firstLogIndex).join('')).toContain('Fact extraction failed');
  });
});
