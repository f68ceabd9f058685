import { createDemoUser } from '../support/users.ts';
import { OFFLINE_SCENE, openPath, pressButtons, type SceneSequence } from './scene.ts';

export const ONBOARDING_SEQUENCES: SceneSequence[] = [
  {
    name: 'onboarding',
    createUser: (server) => server.createUser(),
    scenes: [
      {
        name: 'interests',
        async open({ app, page }) {
          await page.goto('/');
          await app.getControl('checkbox', 'Design').click();
          await app.getControl('checkbox', 'Outdoors').click();
        },
        maxPageCount: 3,
      },
      {
        name: 'personality',
        open: pressButtons('Continue'),
        expectedText: 'A little about you',
        maxPageCount: 3,
      },
      { name: 'age', open: pressButtons('Age'), expectedText: 'How old are you?' },
      { name: 'region', open: pressButtons('Where you live'), expectedText: 'Alabama' },
      {
        name: 'region-no-results',
        async open({ app }) {
          await app.pressButtons('Where you live');
          await app.getControl('searchbox', 'Search places').fill('zzz');
        },
        expectedText: 'No places found',
      },
      { name: 'education', open: pressButtons('Education'), expectedText: 'Master’s degree' },
      { name: 'work-empty', open: pressButtons('Continue'), expectedText: 'Your work so far' },
      { name: 'training', open: pressButtons('Time for training'), expectedText: 'Up to 1 year' },
      {
        name: 'add-job',
        async open({ app }) {
          await app.pressButtons('Add a job');
          await app.fillField('Job title', 'nur');
        },
        expectedText: 'Registered nurse',
      },
      {
        name: 'work-full',
        async open({ app }) {
          await app.pressButtons('Add a job');
          await app.fillField('Job title', 'Store manager');
          await app.fillField('Years', '15');
          await app.pressButtons('Save', 'Time for training');
          await app.getControl('radio', 'Up to 1 year').click();
          await app.fillField('Minimum salary', '60k');
        },
        expectedText: 'Store manager, 15 years',
      },
      {
        name: 'error',
        async open({ api, app }) {
          await api.failRequests('/onboarding');
          await app.pressButtons('Finish');
        },
        expectedText: /went wrong/,
      },
      OFFLINE_SCENE,
    ],
  },
  {
    name: 'about-you',
    createUser: createDemoUser,
    scenes: [
      { name: 'interests', open: openPath('/about-you'), expectedText: 'Already remembered' },
      { name: 'personality', open: pressButtons('Continue'), expectedText: 'Ohio' },
      { name: 'work', open: pressButtons('Continue'), expectedText: /^Registered nurse/ },
    ],
  },
];
