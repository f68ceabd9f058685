import { createDemoUser } from '../support/users.ts';
import {
  createUncachedScenes,
  OFFLINE_SCENE,
  openPath,
  pressButtons,
  type SceneSequence,
} from './scene.ts';
import { createLongText } from './sceneData.ts';

const MAX_FACT_COUNT = 200;
const FACT_CATEGORIES = ['interests', 'goals', 'experience', 'skills', 'personality'];

export const PROFILE_SEQUENCES: SceneSequence[] = [
  {
    name: 'profile',
    createUser: createDemoUser,
    scenes: [
      { name: 'full', open: openPath('/profile'), expectedText: /steps done$/, maxPageCount: 6 },
      { name: 'add-fact', open: pressButtons('Add to memory'), expectedText: 'What to remember' },
      {
        name: 'edit-fact',
        open: pressButtons(/^loves teaching/),
        expectedText: 'Edit memory',
        maxPageCount: 2,
      },
      {
        name: 'delete-fact',
        open: pressButtons(/^loves teaching/, 'Delete'),
        expectedText: 'Delete that message too',
      },
      {
        name: 'edit-salary',
        open: pressButtons(/^earn at least/),
        expectedText: 'What salary do you need?',
      },
      OFFLINE_SCENE,
      {
        name: 'edit-fact-offline',
        open: pressButtons(/^loves teaching/),
        expectedText: 'Edit memory',
      },
    ],
  },
  {
    name: 'profile-new-user',
    scenes: [
      {
        name: 'empty',
        open: openPath('/profile'),
        expectedText: 'Nothing remembered yet',
        maxPageCount: 2,
      },
      { name: 'add-age', open: pressButtons('Add age'), expectedText: 'How old are you?' },
      {
        name: 'add-region',
        open: pressButtons('Add where you live'),
        expectedText: 'Where do you live?',
      },
      { name: 'add-job', open: pressButtons('Add current job'), expectedText: 'Job title' },
      {
        name: 'add-salary',
        open: pressButtons('Add minimum salary'),
        expectedText: /^In US dollars/,
      },
      {
        name: 'extreme',
        async open({ page, user }) {
          await user.patch('/account', { displayName: createLongText(60) });
          for (let index = 0; index < MAX_FACT_COUNT; index++) {
            const category = FACT_CATEGORIES[index % FACT_CATEGORIES.length];
            await user.post('/memory', { category, text: createLongText(200, `${index}: `) });
          }
          await page.reload();
        },
        expectedText: 'Show all 40',
        maxPageCount: 2,
      },
      {
        name: 'memory-full',
        async open({ app }) {
          await app.pressButtons('Add to memory');
          await app.fillField('What to remember', 'loves hiking');
          await app.pressButtons('Save');
        },
        expectedText: /^Memory is full/,
      },
    ],
  },
  {
    name: 'profile-uncached',
    scenes: createUncachedScenes('/profile', ['/account', '/memory', '/plans']),
  },
];
