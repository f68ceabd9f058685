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
  HEALTH_SERVICES_MANAGER_ID,
  NURSE_ID,
  NURSE_PRACTITIONER_ID,
} from './sceneData.ts';

const TWO_CAREERS_PATH = `/compare?ids=${NURSE_PRACTITIONER_ID},${HEALTH_SERVICES_MANAGER_ID}`;

export const COMPARISON_SEQUENCES: SceneSequence[] = [
  {
    name: 'comparison',
    createUser: createDemoUser,
    scenes: [
      { name: 'empty', open: openPath('/compare'), expectedText: 'Nurse practitioner' },
      {
        name: 'one-career',
        open: pressButtons('Add Nurse practitioner'),
        expectedText: 'Add one more career',
      },
      {
        name: 'two-careers',
        open: pressButtons('Add Health services manager'),
        expectedText: '+24.2%',
        maxPageCount: 3,
      },
      { name: 'career-menu', open: pressButtons(/, options$/), expectedText: 'View career' },
      {
        name: 'picker-no-results',
        async open({ app }) {
          await app.pressButtons('Add a career');
          await app.searchCareers('qqqq');
        },
        expectedText: 'No careers found',
      },
      {
        name: 'three-careers',
        open: pressButtons('Add a career', /^Registered nurse/),
        expectedText: '+5.6%',
        maxPageCount: 3,
      },
      {
        name: 'extreme',
        async open({ api, page }) {
          await api.patchResponses(CAREER_API_PATHS, getExtremeCareerChanges);
          await page.goto(`/compare?ids=${ELECTRICIAN_ID},${ACTOR_ID},${NURSE_ID}`);
        },
        expectedText: 'Figures may be outdated',
        maxPageCount: 3,
      },
      OFFLINE_SCENE,
    ],
  },
  { name: 'comparison-uncached', scenes: createUncachedScenes(TWO_CAREERS_PATH, CAREER_API_PATHS) },
];
