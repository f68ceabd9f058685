import { createDemoUser } from '../support/users.ts';
import {
  createUncachedScenes,
  OFFLINE_SCENE,
  openPath,
  pressButtons,
  type SceneSequence,
} from './scene.ts';
import { createLongText } from './sceneData.ts';

export const ACCOUNT_SEQUENCES: SceneSequence[] = [
  {
    name: 'account',
    createUser: createDemoUser,
    scenes: [
      { name: 'full', open: openPath('/account'), expectedText: 'Contact email' },
      {
        name: 'email-changed',
        open: ({ app }) => app.fillField('Contact email', 'name@example.com'),
        expectedText: 'Current password',
      },
      { name: 'unsaved-changes', open: pressButtons('Back'), expectedText: 'Save your changes?' },
      {
        name: 'change-password',
        open: pressButtons('Change password'),
        expectedText: 'New password',
      },
      {
        name: 'change-password-error',
        async open({ app }) {
          await app.fillField('Current password', 'a wrong password');
          await app.fillField('New password', 'a new password');
          await app.pressButtons('Save');
        },
        expectedText: /isn’t your current password/,
      },
      OFFLINE_SCENE,
    ],
  },
  {
    name: 'account-actions',
    scenes: [
      { name: 'privacy', open: openPath('/privacy'), expectedText: 'No tracking', maxPageCount: 4 },
      {
        name: 'export-in-parts',
        async open({ api, app, user }) {
          await user.sendInNewConversation('Hello');
          await api.patchResponses(
            ['/account/export'],
            ({ role }) => role === 'user' && { text: createLongText(250_000) },
          );
          await app.pressButtons('Back');
          await app.openTab('Profile');
          await app.pressButtons('Export my data');
        },
        expectedText: 'Share part 1',
      },
      { name: 'clear-memory', open: pressButtons('Clear all memory'), expectedText: 'What goes' },
      {
        name: 'delete-conversations',
        open: pressButtons('Delete all chats'),
        expectedText: 'What goes',
      },
      { name: 'sign-out', open: pressButtons('Sign out'), expectedText: 'Sign out?' },
      {
        name: 'delete',
        open: pressButtons('Delete account'),
        expectedText: 'Delete your account?',
      },
      {
        name: 'deleted',
        async open({ app }) {
          await app.pressButtons('Delete account');
          await app.fillField('Type DELETE to confirm', 'DELETE');
          await app.pressButtons('Delete account');
        },
        expectedText: 'Forgot password?',
      },
    ],
  },
  { name: 'account-uncached', scenes: createUncachedScenes('/account', ['/account']) },
];
