import { describe, expect, it } from 'vitest';
import { DEFAULT_REPLY_TEXT } from '../../../../test/FakeModelClient.ts';
import { NURSE_ID } from '../../../../test/catalogFixtures.ts';
import { countUserRows } from '../../../../test/tableRows.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { PromptFilterError, SelfHarmFilterError } from '../../../clients/modelClient.ts';

const server = useTestServer();

const getLastContext = () => server.model.replyContexts.at(-1)!;
const listHistoryTexts = () => getLastContext().history.map(({ text }) => text);

describe('message history in the context', () => {
  it('holds the last 20 messages, oldest first', async () => {
    const user = await server.createUser();
    const conversationId = await user.createConversation();
    const questions = Array.from({ length: 12 }, (_, index) => `Question ${index}`);

    for (const question of questions) await user.sendMessage(conversationId, question);

    const allTexts = questions.flatMap((question) => [DEFAULT_REPLY_TEXT, question]);
    expect(listHistoryTexts()).toEqual(allTexts.slice(-20));
  });

  it('holds no message of another conversation', async () => {
    const user = await server.createUser();
    await user.sendInNewConversation('First');

    await user.sendInNewConversation('Second');

    expect(listHistoryTexts()).toEqual(['Second']);
  });

  it('holds no deleted message', async () => {
    const user = await server.createUser();
    const { conversationId, messageId } = await user.sendInNewConversation('First');
    await user.delete(`/messages/${messageId}`);

    await user.sendMessage(conversationId, 'Second');

    expect(listHistoryTexts()).toEqual([DEFAULT_REPLY_TEXT, 'Second']);
  });
});

describe('a message whose reply failed', () => {
  async function sendFailingMessage(error: Error) {
    const user = await server.createUser();
    server.model.failReplies(error);
    const { conversationId, messageId } = await user.sendInNewConversation('First');
    server.model.resetState();
    return {
      sendMessage: (text: string) => user.sendMessage(conversationId, text),
      retryMessage: () => user.sendMessage(conversationId, 'First', { id: messageId }),
    };
  }

  it('stays in later context', async () => {
    const { sendMessage } = await sendFailingMessage(new Error('refused'));

    await sendMessage('Second');

    expect(listHistoryTexts()).toEqual(['First', 'Second']);
  });

  it('is retried without the messages that followed it', async () => {
    const { sendMessage, retryMessage } = await sendFailingMessage(new Error('refused'));
    await sendMessage('Second');

    await retryMessage();

    expect(listHistoryTexts()).toEqual(['First']);
  });

  it('leaves the context when the next turn is a crisis, which it may have caused', async () => {
    const { sendMessage } = await sendFailingMessage(new Error('refused'));
    server.model.failReplies(new SelfHarmFilterError());
    await sendMessage('Second');

    await sendMessage('Third');

    expect(listHistoryTexts()).toEqual(['Third']);
  });

  it('leaves the context when the content filter rejected it', async () => {
    const { sendMessage } = await sendFailingMessage(new PromptFilterError());

    await sendMessage('Second');

    expect(listHistoryTexts()).toEqual(['Second']);
  });

  it('returns to the context when a retry passes the content filter', async () => {
    const { sendMessage, retryMessage } = await sendFailingMessage(new PromptFilterError());
    await retryMessage();

    await sendMessage('Second');

    expect(listHistoryTexts()).toEqual(['First', DEFAULT_REPLY_TEXT, 'Second']);
  });
});

describe('counselor and careers in the context', () => {
  it('include the counselor of the conversation', async () => {
    const user = await server.createUser();
    const conversationId = await user.createConversation('healthcare');

    await user.sendMessage(conversationId, 'Hello');

    expect(getLastContext().counselor.id).toBe('healthcare');
  });

  it('include the careers of careerIds', async () => {
    const user = await server.createUser();

    await user.sendInNewConversation('Tell me more', { careerIds: [NURSE_ID] });

    expect(getLastContext().careers.map(({ career }) => career.id)).toEqual([NURSE_ID]);
  });

  it('exclude an unknown career id, which is refused before anything is stored', async () => {
    const user = await server.createUser();

    const { body } = await user.sendInNewConversation('Hello', { careerIds: ['99-9999.99'] });

    expect(body.error.fieldErrors).toHaveProperty('careerIds');
    expect(await countUserRows(server, 'messages', user.id)).toBe(0);
  });
});
