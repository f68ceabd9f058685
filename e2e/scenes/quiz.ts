import { openPath, type SceneContext, type SceneSequence } from './scene.ts';

const ACTIVITY_COUNT = 30;
const RATINGS_BY_TYPE = [3, 2, 2, 1, 4, 1];

/** Restores an attempt in which only the last activity is unrated. */
async function openLastActivity({ page, user }: SceneContext) {
  const activityIndex = ACTIVITY_COUNT - 1;
  const ratings = Array.from(
    { length: activityIndex },
    (_, index) => RATINGS_BY_TYPE[index % RATINGS_BY_TYPE.length],
  );
  await page.evaluate((items) => Object.assign(localStorage, items), {
    [`user:${user.id}:quiz`]: JSON.stringify({ state: { ratings, activityIndex } }),
  });
  await page.reload();
}

export const QUIZ_SEQUENCES: SceneSequence[] = [
  {
    name: 'quiz',
    scenes: [
      { name: 'first-activity', open: openPath('/quiz'), expectedText: '1 of 30' },
      { name: 'last-activity', open: openLastActivity, expectedText: '30 of 30' },
      {
        name: 'result-offline',
        async open({ app, page }) {
          await page.context().setOffline(true);
          await app.getControl('radio', 'Not sure').click();
        },
        expectedText: 'Not saved yet',
      },
      {
        name: 'result-error',
        async open({ api, page }) {
          await api.failRequests('/memory');
          await page.context().setOffline(false);
        },
        expectedText: 'Couldn’t save your result',
      },
      {
        name: 'result',
        async open({ api, app }) {
          await api.restoreResponses();
          await app.pressButtons('Retry');
        },
        expectedText: 'Careers that match',
        maxPageCount: 4,
      },
      {
        name: 'result-in-profile',
        async open({ app }) {
          await app.pressButtons('Done');
          await app.openTab('Profile');
          await app.pressButtons(/From the quiz/);
        },
        expectedText: 'Your quiz result',
      },
    ],
  },
];
