import { exhaustDailyLimit } from '../support/exhaustDailyLimit.ts';
import {
  createUncachedScenes,
  OFFLINE_SCENE,
  pressButtons,
  type SceneContext,
  type SceneSequence,
} from './scene.ts';
import { createLongText, UNKNOWN_UUID } from './sceneData.ts';

async function startConversation({ app, page }: SceneContext) {
  await page.goto('/');
  await app.startChat();
}

export const CONVERSATION_SEQUENCES: SceneSequence[] = [
  {
    name: 'conversation',
    scenes: [
      { name: 'empty', open: startConversation, expectedText: 'Try asking' },
      {
        name: 'career-picker',
        open: pressButtons('How well do I fit…'),
        expectedText: 'For you',
      },
      {
        name: 'career-picker-error',
        async open({ api, app }) {
          await api.failRequests('/careers');
          await app.pressButtons('How well do I fit…');
          await app.searchCareers('nurse');
        },
        expectedText: 'Couldn’t load careers',
      },
      {
        name: 'salary-reply',
        open: ({ app }) => app.sendMessage('What do electricians earn?'),
        expectedText: /^Electrician · BLS/,
      },
      { name: 'menu', open: pressButtons('Chat options'), expectedText: 'Archive' },
      { name: 'rename', open: pressButtons('Chat options', 'Rename'), expectedText: 'Rename chat' },
      { name: 'delete', open: pressButtons('Chat options', 'Delete'), expectedText: 'Delete chat' },
      {
        name: 'help-line',
        open: pressButtons('Chat options', 'Get help now'),
        expectedText: 'Call 988',
      },
      {
        name: 'message-menu',
        open: ({ app }) => app.openContextMenu(app.getReply()),
        expectedText: 'Copy',
      },
      {
        name: 'report-reply',
        async open({ app }) {
          await app.openContextMenu(app.getReply());
          await app.pressButtons('Report');
        },
        expectedText: 'Report this reply',
      },
      {
        name: 'delete-reply',
        async open({ app }) {
          await app.openContextMenu(app.getReply());
          await app.pressButtons('Delete');
        },
        expectedText: 'Delete this reply?',
      },
      {
        name: 'failed-reply',
        async open({ app, model }) {
          model.isFailing = true;
          await app.sendMessage('How do I find an apprenticeship?');
        },
        expectedText: /couldn’t reply$/,
      },
      OFFLINE_SCENE,
    ],
  },
  {
    name: 'conversation-pending',
    scenes: [
      {
        name: 'typing',
        async open(context) {
          await startConversation(context);
          await context.app.getText('Try asking').waitFor();
          await context.api.stallRequests('/conversations/');
          await context.app.sendMessage('What do electricians earn?');
        },
        isLoading: true,
      },
      {
        name: 'not-sent',
        open: ({ api }) => api.failRequests('/conversations/'),
        expectedText: 'Message not sent',
      },
      {
        name: 'streaming',
        async open({ api, app, model }) {
          await api.restoreResponses();
          model.stallReplies();
          await app.pressButtons('Retry');
          await app.getStreamingReply().waitFor();
        },
      },
    ],
  },
  {
    name: 'conversation-limits',
    scenes: [
      {
        name: 'draft-too-long',
        async open(context) {
          await startConversation(context);
          await context.app.fillField('Message', createLongText(2_143));
        },
        expectedText: 'Too long to send',
      },
      {
        name: 'longest-message',
        open: ({ app }) => app.sendMessage(createLongText(2_000)),
        expectedText: /^Remembered: /,
      },
      { name: 'longest-title', open: pressButtons('Chat options'), expectedText: 'Archive' },
      {
        name: 'no-messages-left',
        async open({ page, user }) {
          await exhaustDailyLimit(user);
          await page.reload();
        },
        expectedText: 'No messages left today',
      },
      {
        name: 'daily-limit',
        open: ({ app }) => app.sendMessage('One more question'),
        expectedText: /^Daily limit reached/,
      },
    ],
  },
  {
    name: 'conversation-purged',
    scenes: [
      {
        name: 'expired',
        async open(context) {
          const { app, page, user } = context;
          await startConversation(context);
          await app.fillField('Message', 'I was thinking');
          await page.waitForFunction(() => JSON.stringify(localStorage).includes('I was thinking'));
          await user.delete('/conversations');
          await page.reload();
        },
        expectedText: 'This chat has expired',
      },
    ],
  },
  {
    name: 'conversation-uncached',
    scenes: createUncachedScenes(`/conversation/${UNKNOWN_UUID}`, ['/conversations']),
  },
];
