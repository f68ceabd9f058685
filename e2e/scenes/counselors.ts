import {
  createUncachedScenes,
  OFFLINE_SCENE,
  openPath,
  pressButtons,
  type SceneSequence,
} from './scene.ts';

export const COUNSELOR_SEQUENCES: SceneSequence[] = [
  {
    name: 'counselors',
    scenes: [
      { name: 'full', open: openPath('/counselors'), expectedText: /^Flo/, maxPageCount: 4 },
      {
        name: 'detail',
        open: pressButtons(/^Flo, AI/),
        expectedText: 'Careers covered',
        maxPageCount: 2,
      },
      { ...OFFLINE_SCENE, name: 'detail-offline' },
      { name: 'offline', open: pressButtons('Back'), expectedText: /^General counselor/ },
      {
        name: 'detail-inactive',
        async open({ api, page }) {
          await page.context().setOffline(false);
          await api.patchResponses(
            ['/counselors'],
            ({ id }) => id === 'trades' && { active: false },
          );
          await page.goto('/counselor/trades');
        },
        expectedText: /no longer takes new chats/,
      },
    ],
  },
  { name: 'counselors-uncached', scenes: createUncachedScenes('/counselors', ['/counselors']) },
  {
    name: 'counselor-uncached',
    scenes: createUncachedScenes('/counselor/healthcare', ['/counselors']),
  },
];
