import { OFFLINE_SCENE, openPath, pressButtons, type SceneSequence } from './scene.ts';

export const AUTH_SEQUENCES: SceneSequence[] = [
  {
    name: 'sign-in',
    isSignedOut: true,
    scenes: [
      { name: 'empty', open: openPath('/'), expectedText: 'Forgot password?' },
      { name: 'invalid', open: pressButtons('Sign in'), expectedText: 'Enter your email.' },
      {
        name: 'error',
        open: ({ app }) => app.submitSignIn('name@example.com'),
        expectedText: 'That email and password don’t match.',
      },
      {
        name: 'submitting',
        async open({ api, app }) {
          await api.stallRequests('/auth');
          await app.pressButtons('Sign in');
        },
      },
      {
        name: 'offline',
        async open({ app, page }) {
          await page.reload();
          await app.getButton('Sign in').waitFor();
          await app.goOffline();
        },
      },
    ],
  },
  {
    name: 'sign-up',
    isSignedOut: true,
    scenes: [
      { name: 'empty', open: openPath('/sign-up'), expectedText: 'Create your account' },
      { name: 'invalid', open: pressButtons('Create account'), expectedText: 'Choose a password.' },
      OFFLINE_SCENE,
    ],
  },
  {
    name: 'reset-password',
    isSignedOut: true,
    scenes: [
      { name: 'email', open: openPath('/reset-password'), expectedText: 'Reset your password' },
      {
        name: 'code',
        async open({ app }) {
          await app.fillField('Email', 'name@example.com');
          await app.pressButtons('Send code');
        },
        expectedText: 'Check your email',
      },
      {
        name: 'error',
        async open({ app }) {
          await app.fillField('Code', '123456');
          await app.fillField('New password', 'a new password');
          await app.pressButtons('Reset password');
        },
        expectedText: /wrong or has expired/,
      },
      OFFLINE_SCENE,
    ],
  },
];
