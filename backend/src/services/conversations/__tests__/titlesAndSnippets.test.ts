import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

async function startConversation(text: string) {
  const user = await server.createUser();
  const response = await user.sendInNewConversation(text);
  const path = `/conversations/${response.conversationId}`;
  return { ...response, user, path, getConversation: async () => (await user.get(path)).body };
}

describe('conversation title', () => {
  it.each([
    ['is the first 60 characters of the first message', 'a'.repeat(61), 'a'.repeat(60)],
    ['counts an emoji as one character', `${'a'.repeat(59)}🥾b`, `${'a'.repeat(59)}🥾`],
    ['never splits a joined emoji', `${'a'.repeat(58)}👩‍⚕️`, 'a'.repeat(58)],
    ['never splits a flag', `${'a'.repeat(59)}🇺🇸`, 'a'.repeat(59)],
    ['has no trailing space', `${'a'.repeat(59)} b`, 'a'.repeat(59)],
    ['collapses a long run of whitespace', `Hi${'\n'.repeat(200)}there`, 'Hi there'],
  ])('%s', async (_behavior, text, expectedTitle) => {
    const { getConversation } = await startConversation(text);

    expect((await getConversation()).title).toBe(expectedTitle);
  });

  it('does not change with a second message', async () => {
    const { user, conversationId, getConversation } = await startConversation('First');

    await user.sendMessage(conversationId, 'Second');

    expect((await getConversation()).title).toBe('First');
  });

  it('stops showing a first message that was deleted', async () => {
    const { user, conversationId, messageId, getConversation } = await startConversation('First');
    await user.sendMessage(conversationId, 'Second');

    await user.delete(`/messages/${messageId}`);

    expect((await getConversation()).title).toBe('Second');
  });

  it('keeps a trimmed custom title after later messages', async () => {
    const { user, path, conversationId, getConversation } = await startConversation('First');

    await user.patch(path, { title: '  Nursing ideas ' });
    await user.sendMessage(conversationId, 'Second');

    expect((await getConversation()).title).toBe('Nursing ideas');
  });

  it('can be renamed to 60 emoji', async () => {
    const { user, path } = await startConversation('First');
    const title = '🥾'.repeat(60);

    expect((await user.patch(path, { title })).body.title).toBe(title);
  });

  it.each([
    ['blank', '   '],
    ['61-character', 'a'.repeat(61)],
  ])('refuses a %s custom title', async (_description, title) => {
    const { user, path, getConversation } = await startConversation('First');

    const { body } = await user.patch(path, { title });

    expect(body.error.fieldErrors).toHaveProperty('title');
    expect((await getConversation()).title).toBe('First');
  });
});

describe('conversation snippet', () => {
  it.each([
    ['has no list or emphasis markers', '- **Nurse**\n- _Welder_\n* `Baker`', 'Nurse Welder Baker'],
    ['keeps the asterisk of O*NET', 'See **O*NET**.', 'See O*NET.'],
    [
      'shows the label of a long link',
      `See [BLS](https://example.com/${'a'.repeat(200)}).`,
      'See BLS.',
    ],
    ['ends a long reply at a word', 'nursing '.repeat(40), `${'nursing '.repeat(14)}nursing…`],
  ])('%s', async (_behavior, text, expectedSnippet) => {
    server.model.setReply({ text });

    const { getConversation } = await startConversation('Hello');

    expect((await getConversation()).snippet).toBe(expectedSnippet);
  });

  it('shows the user message when its reply failed', async () => {
    server.model.failReplies();

    const { getConversation } = await startConversation('Hello');

    expect((await getConversation()).snippet).toBe('Hello');
  });

  it('stops showing a reply that was deleted', async () => {
    const { user, reply, getConversation } = await startConversation('Hello');

    await user.delete(`/messages/${reply.id}`);

    expect((await getConversation()).snippet).toBe('Hello');
  });
});
