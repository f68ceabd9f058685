import { createDemoUser } from '../support/users.ts';
import {
  createUncachedScenes,
  OFFLINE_SCENE,
  openPath,
  pressButtons,
  type SceneSequence,
} from './scene.ts';
import {
  CAREER_API_PATHS,
  getExtremeCareerChanges,
  getStateSalaryChanges,
  LONG_CAREER_TITLE,
  NURSE_ID,
  ACTOR_ID,
} from './sceneData.ts';

export const CAREER_LIST_SEQUENCES: SceneSequence[] = [
  {
    name: 'careers',
    createUser: createDemoUser,
    scenes: [
      { name: 'full', open: openPath('/careers'), expectedText: 'See all', maxPageCount: 2 },
      {
        name: 'short-query',
        open: ({ app }) => app.searchCareers('n'),
        expectedText: /^Type at least/,
      },
      { name: 'search', open: ({ app }) => app.searchCareers('nu'), expectedText: 'Best matches' },
      {
        name: 'filters',
        async open({ app }) {
          await app.pressButtons('Filters');
          await app.getControl('radio', '$60K+').click();
        },
        maxPageCount: 2,
      },
      {
        name: 'no-results',
        open: ({ app }) => app.searchCareers('qqqq'),
        expectedText: 'No careers found',
      },
      {
        name: 'offline-search',
        async open({ app }) {
          await app.goOffline();
          await app.searchCareers('nurs');
        },
        expectedText: /^Offline results/,
      },
    ],
  },
  {
    name: 'careers-imported',
    createUser: createDemoUser,
    scenes: [
      {
        name: 'state-salary',
        async open({ api, page, user }) {
          await user.put(`/saved-careers/${NURSE_ID}`);
          await user.put(`/saved-careers/${ACTOR_ID}`);
          await api.patchResponses(CAREER_API_PATHS, getStateSalaryChanges);
          await page.goto('/careers');
        },
        expectedText: 'See all',
        maxPageCount: 3,
      },
      {
        name: 'comparison-choice',
        open: pressButtons('Compare'),
        expectedText: 'What do you want to compare?',
      },
      {
        name: 'extreme',
        async open({ api, app }) {
          await api.patchResponses(CAREER_API_PATHS, getExtremeCareerChanges);
          await app.searchCareers('electrician');
        },
        expectedText: LONG_CAREER_TITLE,
      },
    ],
  },
  {
    name: 'careers-new-user',
    scenes: [
      { name: 'empty', open: openPath('/careers'), expectedText: 'Take the interest quiz' },
      { name: 'for-you', open: pressButtons('See all'), expectedText: /^We don’t know you yet/ },
      {
        name: 'for-you-blocked',
        async open({ page, user }) {
          await user.post('/onboarding', { minSalary: 900_000, maxTrainingMonths: 0 });
          await page.reload();
        },
        expectedText: 'No career fits your limits',
      },
      { name: 'blocked', open: openPath('/careers'), expectedText: 'No career fits your limits' },
    ],
  },
  {
    name: 'for-you',
    createUser: createDemoUser,
    scenes: [
      { name: 'full', open: openPath('/for-you'), expectedText: 'Not for me', maxPageCount: 2 },
      { name: 'rejected', open: pressButtons(/^Not for me/), expectedText: /^We won’t suggest/ },
      OFFLINE_SCENE,
    ],
  },
  { name: 'careers-uncached', scenes: createUncachedScenes('/careers', CAREER_API_PATHS) },
  { name: 'for-you-uncached', scenes: createUncachedScenes('/for-you', CAREER_API_PATHS) },
];
