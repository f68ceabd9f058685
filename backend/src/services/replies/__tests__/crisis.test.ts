import { describe, expect, it } from 'vitest';
import { createReplyTokens } from '../../../../test/FakeModelClient.ts';
import {
  CRISIS_TEXT,
  getRemainingMessageCount,
  insertUsageRows,
  joinDeltas,
  listMessages,
} from '../../../../test/messageFixtures.ts';
import { createModelPlan, createModelSuggestion } from '../../../../test/modelOutputFixtures.ts';
import { startStalledReply } from '../../../../test/runningReplies.ts';
import { useTestServer } from '../../../../test/useTestServer.ts';
import { SelfHarmFilterError } from '../../../clients/modelClient.ts';
import { CRISIS_REPLY_CONTENT } from '../../../domain/replies/messages.ts';

const server = useTestServer();

const INDIRECT_TEXT = 'I have been giving my things away';
const ADVICE = { suggestions: [createModelSuggestion()], plan: createModelPlan() };
const SUPPORTIVE_REPLY = { ...CRISIS_REPLY_CONTENT, suggestions: null, plan: null, sources: [] };

describe.each([
  ['the local detector', CRISIS_TEXT, createReplyTokens(ADVICE)],
  ['the model', INDIRECT_TEXT, createReplyTokens({ ...ADVICE, isCrisis: true })],
  ['the content filter', INDIRECT_TEXT, [new SelfHarmFilterError()]],
])('a crisis signal from %s', (_source, text, replySteps) => {
  async function sendCrisisMessage() {
    const user = await server.createUser();
    server.model.replySteps = replySteps;
    const response = await user.sendInNewConversation(text);
    server.model.setReply({});
    return { user, ...response };
  }

  it('gives the fixed reply without advice or extraction', async () => {
    const { events, reply } = await sendCrisisMessage();

    expect(reply).toMatchObject(SUPPORTIVE_REPLY);
    expect(joinDeltas(events)).toBe('');
    expect(server.model.extractionContexts).toEqual([]);
  });

  it('replays the stored reply for the same id', async () => {
    const { user, conversationId, messageId, reply } = await sendCrisisMessage();

    const replay = await user.sendMessage(conversationId, text, { id: messageId });

    expect(replay.reply).toEqual(reply);
    expect(await listMessages(user, conversationId)).toMatchObject([reply, { isCrisis: true }]);
  });

  it('keeps the turn out of later context', async () => {
    const { user, conversationId } = await sendCrisisMessage();

    await user.sendMessage(conversationId, 'Back to careers');

    expect(server.model.replyContexts.at(-1).history).toMatchObject([{ text: 'Back to careers' }]);
  });

  it('keeps the turn out of the title and the snippet', async () => {
    const { user } = await sendCrisisMessage();

    expect(await user.listItems('/conversations')).toMatchObject([
      { title: 'New chat', snippet: '' },
    ]);
  });
});

describe('a crisis signal after streamed text', () => {
  it.each([
    ['isCrisis as the last field', ['{"text":"Try nursing. "', ',"isCrisis":true}']],
    ['isCrisis in output that is cut off', ['{"text":"Try nursing. "', ',"isCrisis":true,']],
    [
      'isCrisis before a model error',
      ['{"text":"Try nursing. "', ',"isCrisis":true,', new Error('reset')],
    ],
    ['a late filter verdict', [...createReplyTokens(ADVICE), new SelfHarmFilterError()]],
  ])('replaces the text with the fixed reply for %s', async (_description, replySteps) => {
    const user = await server.createUser();
    server.model.replySteps = replySteps;

    const { reply } = await user.sendInNewConversation(INDIRECT_TEXT);

    expect(reply).toMatchObject(SUPPORTIVE_REPLY);
  });
});

describe('the local crisis detector', () => {
  it('answers past the daily limit with the model down', async () => {
    const user = await server.createUser();
    await insertUsageRows(server, user.id, 60);
    server.model.failReplies();

    const { reply } = await user.sendInNewConversation(CRISIS_TEXT);

    expect(reply).toMatchObject(SUPPORTIVE_REPLY);
    expect(server.model.replyContexts).toEqual([]);
  });

  it('uses none of the daily limit', async () => {
    const user = await server.createUser();

    await user.sendInNewConversation(CRISIS_TEXT);

    expect(await getRemainingMessageCount(user)).toBe(60);
  });

  it('answers while another reply is streaming', async () => {
    const user = await server.createUser();
    const { conversationId } = await startStalledReply(server.model, user);

    const { reply } = await user.sendMessage(conversationId, CRISIS_TEXT);

    expect(reply).toMatchObject(SUPPORTIVE_REPLY);
  });

  it('answers the 61st crisis message of a day without storing it', async () => {
    const user = await server.createUser();
    await insertUsageRows(server, user.id, 60, 'crisis');

    const { conversationId, reply } = await user.sendInNewConversation(CRISIS_TEXT);

    expect(reply).toMatchObject(SUPPORTIVE_REPLY);
    expect(await listMessages(user, conversationId)).toEqual([]);
  });
});
