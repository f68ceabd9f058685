import { createDemoUser } from '../support/users.ts';
import {
  createUncachedScenes,
  OFFLINE_SCENE,
  pressButtons,
  type Scene,
  type SceneSequence,
} from './scene.ts';
import { createLongText, UNKNOWN_UUID } from './sceneData.ts';

function openNewPlan(title: string, stepTexts: string[]): Scene['open'] {
  return async ({ page, user }) => {
    const steps = stepTexts.map((text) => ({ text, timeframe: 'this_week' }));
    const { body } = await user.post('/plans', { title, steps });
    await page.goto(`/plan/${body.id}`);
  };
}

export const PLAN_SEQUENCES: SceneSequence[] = [
  {
    name: 'plan',
    createUser: createDemoUser,
    scenes: [
      {
        name: 'full',
        async open({ app, page }) {
          await page.goto('/');
          await app.pressButtons(/^Open plan/);
        },
        expectedText: 'Check in with Flo',
        maxPageCount: 4,
      },
      { name: 'menu', open: pressButtons('Plan options'), expectedText: 'Share as text' },
      { name: 'rename', open: pressButtons('Plan options', 'Rename'), expectedText: 'Rename plan' },
      { name: 'delete', open: pressButtons('Plan options', 'Delete'), expectedText: 'Delete plan' },
      { name: 'edit-step', open: pressButtons(/^Edit step/), expectedText: 'Edit step' },
      {
        name: 'delete-step',
        open: pressButtons(/^Edit step/, 'Delete'),
        expectedText: 'Delete step',
      },
      { name: 'add-step', open: pressButtons('Add a step'), expectedText: /^When$/ },
      {
        name: 'discard-step',
        async open({ app }) {
          await app.pressButtons('Add a step');
          await app.fillField('Step', createLongText(212));
          await app.pressBackdrop();
        },
        expectedText: 'Discard your changes?',
      },
      OFFLINE_SCENE,
    ],
  },
  {
    name: 'plan-limits',
    scenes: [
      {
        name: 'extreme',
        open: openNewPlan(createLongText(80), Array(30).fill(createLongText(200))),
        expectedText: '0 of 30 done',
      },
      {
        name: 'finished',
        async open(context) {
          await openNewPlan('Try carpentry', ['Book a weekend class'])(context);
          await context.app.getControl('checkbox', 'Book a weekend class').click();
        },
        expectedText: 'You finished every step',
      },
      {
        name: 'empty',
        open: pressButtons(/^Edit step/, 'Delete', 'Delete step'),
        expectedText: /^No steps yet/,
      },
    ],
  },
  { name: 'plan-uncached', scenes: createUncachedScenes(`/plan/${UNKNOWN_UUID}`, ['/plans']) },
];
