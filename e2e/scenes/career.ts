import { createDemoUser } from '../support/users.ts';
import {
  createUncachedScenes,
  OFFLINE_SCENE,
  openPath,
  pressButtons,
  type SceneSequence,
} from './scene.ts';
import {
  ACTOR_ID,
  CAREER_API_PATHS,
  ELECTRICIAN_ID,
  getExtremeCareerChanges,
  getStateSalaryChanges,
  NURSE_ID,
  NURSE_PRACTITIONER_ID,
} from './sceneData.ts';

export const CAREER_SEQUENCES: SceneSequence[] = [
  {
    name: 'career',
    scenes: [
      {
        name: 'full',
        open: openPath(`/career/${NURSE_ID}`),
        expectedText: 'Growth outlook',
        maxPageCount: 12,
      },
      {
        name: 'next-role-choice',
        open: pressButtons('Compare with this career'),
        expectedText: 'What do you want to compare?',
      },
      { name: 'hourly-salary', open: openPath(`/career/${ACTOR_ID}`), expectedText: 'an hour' },
      {
        name: 'extreme',
        async open({ api, page }) {
          await api.patchResponses(CAREER_API_PATHS, getExtremeCareerChanges);
          await page.goto(`/career/${ELECTRICIAN_ID}`);
        },
        expectedText: 'Figures may be outdated',
        maxPageCount: 3,
      },
    ],
  },
  {
    name: 'career-personalized',
    createUser: createDemoUser,
    scenes: [
      {
        name: 'national-salary',
        open: openPath(`/career/${NURSE_PRACTITIONER_ID}`),
        expectedText: 'Your fit',
        maxPageCount: 2,
      },
      {
        name: 'state-salary',
        async open({ api, page }) {
          await api.patchResponses(CAREER_API_PATHS, getStateSalaryChanges);
          await page.goto(`/career/${NURSE_ID}`);
        },
        expectedText: /^US median \$/,
      },
      { name: 'state-picker', open: pressButtons(/change state$/), expectedText: 'California' },
      OFFLINE_SCENE,
    ],
  },
  {
    name: 'career-uncached',
    scenes: createUncachedScenes(`/career/${NURSE_ID}`, CAREER_API_PATHS),
  },
];
