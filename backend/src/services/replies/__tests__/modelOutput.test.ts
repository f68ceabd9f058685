import { describe, expect, it } from 'vitest';
import { createReplyTokens, DEFAULT_REPLY_TEXT } from '../../../../test/FakeModelClient.ts';
import { joinDeltas, listMessages } from '../../../../test/messageFixtures.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';

const server = useTestServer();

describe('model output', () => {
  it.each([
    ['an error before any text', [new Error('refused')]],
    ['an error after a whole JSON object', [...createReplyTokens(), new Error('reset')]],
    ['a JSON object that is cut off', createReplyTokens().slice(0, -1)],
    ['no output', []],
    ['reasoning only', ['', '', '']],
    ['blank text', createReplyTokens({ text: ' \n' })],
    ['prose instead of JSON', ['Sure! Try nursing.']],
    ['text of the wrong type', createReplyTokens({ text: ['Hi'] })],
    ['over 32,000 characters', createReplyTokens({ text: 'word '.repeat(6_400) })],
  ])('fails the reply, without extraction, for %s', async (_description, steps) => {
    const user = await server.createUser();
    server.model.replySteps = steps;

    const { conversationId, events } = await user.sendInNewConversation('Hello');

    expect(events.at(-1)).toEqual({ type: 'failed', code: 'model_unavailable' });
    expect(await listMessages(user, conversationId)).toMatchObject([
      { status: 'failed', text: '' },
      { status: 'complete', text: 'Hello' },
    ]);
    expect(server.model.extractionContexts).toEqual([]);
  });

  it.each([
    ['a code fence', ['```json\n', ...createReplyTokens(), '\n```']],
    ['text as its only field', [JSON.stringify({ text: DEFAULT_REPLY_TEXT })]],
    ['suggestions and a plan of the wrong type', createReplyTokens({ suggestions: 1, plan: 'no' })],
  ])('completes the reply despite %s', async (_description, steps) => {
    const user = await server.createUser();
    server.model.replySteps = steps;

    const { events, reply } = await user.sendInNewConversation('Hello');

    expect(joinDeltas(events)).toBe(DEFAULT_REPLY_TEXT);
    expect(reply).toMatchObject({ text: DEFAULT_REPLY_TEXT, suggestions: null, plan: null });
  });

  it('sends and stores no NUL or lone surrogate', async () => {
    const user = await server.createUser();
    server.model.setReply({ text: 'a\0b\udc00c' });

    const { conversationId, events } = await user.sendInNewConversation('Hello');

    expect(joinDeltas(events)).toBe('ab\ufffdc');
    expect((await listMessages(user, conversationId))[0].text).toBe('ab\ufffdc');
  });
});
