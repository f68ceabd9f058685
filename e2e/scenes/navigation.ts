import { openPath, type SceneSequence } from './scene.ts';

export const NAVIGATION_SEQUENCES: SceneSequence[] = [
  {
    name: 'navigation',
    scenes: [
      {
        name: 'unknown-route',
        open: openPath('/unknown'),
        expectedText: 'We can’t find that page',
      },
      {
        name: 'render-error',
        async open({ api, page }) {
          await api.patchResponses(['/counselors'], () => ({ fieldTags: null }));
          await page.goto('/counselors');
        },
        expectedText: /^This screen couldn’t be shown/,
      },
    ],
  },
];
