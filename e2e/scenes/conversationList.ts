import { createDemoUser } from '../support/users.ts';
import {
  createUncachedScenes,
  openPath,
  pressButtons,
  type SceneContext,
  type SceneSequence,
} from './scene.ts';
import { createLongText } from './sceneData.ts';

const FIRST_ROW_NAME = /^How do I advance\?/;

async function swipeFirstRow({ app, page }: SceneContext) {
  const { x, y, width } = await app.getButton(FIRST_ROW_NAME).boundingBox();
  await page.mouse.move(x + width - 8, y + 24);
  await page.mouse.down();
  await page.mouse.move(x + 8, y + 24, { steps: 8 });
  await page.mouse.up();
}

export const CONVERSATION_LIST_SEQUENCES: SceneSequence[] = [
  {
    name: 'conversation-list',
    createUser: createDemoUser,
    scenes: [
      { name: 'full', open: openPath('/'), expectedText: /^Next step/, maxPageCount: 3 },
      { name: 'counselor-picker', open: pressButtons('New chat'), expectedText: 'Specialists' },
      {
        name: 'menu',
        open: ({ app }) => app.openContextMenu(app.getButton(FIRST_ROW_NAME)),
        expectedText: 'Get help now',
      },
      {
        name: 'archived-empty',
        open: pressButtons('Archived chats'),
        expectedText: 'No archived chats',
      },
      {
        name: 'swiped',
        async open(context) {
          await context.app.pressButtons('Back');
          await swipeFirstRow(context);
        },
        expectedText: 'Rename',
      },
      { name: 'archived-toast', open: pressButtons('Archive'), expectedText: 'Chat archived' },
      { name: 'archived', open: openPath('/archived'), expectedText: 'How do I advance?' },
      {
        name: 'offline',
        async open({ app }) {
          await app.pressButtons('Back');
          await app.goOffline();
        },
      },
      {
        name: 'refresh-error',
        async open({ api, page }) {
          await api.failRequests('/conversations');
          await page.context().setOffline(false);
          await page.reload();
        },
        expectedText: 'Couldn’t refresh your chats',
      },
    ],
  },
  {
    name: 'conversation-list-new-user',
    scenes: [
      { name: 'empty', open: openPath('/'), expectedText: 'Start your first conversation.' },
      {
        name: 'extreme',
        async open({ page, user }) {
          await user.sendInNewConversation(createLongText(200));
          await user.post('/plans', {
            title: createLongText(80),
            steps: [{ text: createLongText(200), timeframe: 'this_week' }],
          });
          await page.reload();
        },
        expectedText: 'Today',
      },
    ],
  },
  { name: 'conversation-list-uncached', scenes: createUncachedScenes('/', ['/conversations']) },
  { name: 'archived-uncached', scenes: createUncachedScenes('/archived', ['/conversations']) },
];
