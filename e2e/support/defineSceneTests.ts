import { expect, type Page } from '@playwright/test';
import { SCENE_SEQUENCES } from '../scenes/index.ts';
import type { Scene, SceneContext } from '../scenes/scene.ts';
import { ApiInterceptor } from './ApiInterceptor.ts';
import { test as base } from './fixtures.ts';
import { createEmptyUser } from './users.ts';
import { waitUntilStable } from './waitUntilStable.ts';

const TIMEOUT_PER_SCENE_MS = 30_000;

export interface SceneOptions {
  safeAreaInsets: { top: number; bottom: number };
}

const test = base.extend<SceneOptions>({
  safeAreaInsets: [{ top: 54, bottom: 34 }, { option: true }],
  page: async ({ page, context, safeAreaInsets }, use) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    // Skeletons and the typing indicator would otherwise animate forever.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await use(page);
  },
});

async function openScene(context: SceneContext, { open, expectedText, isLoading }: Scene) {
  const { app, page } = context;
  await open(context);
  if (expectedText) await expect(app.getText(expectedText).first()).toBeVisible();
  await expect(app.getControl('progressbar', /^Loading$|is replying$/).first()).toBeVisible({
    visible: Boolean(isLoading),
  });
  await waitUntilStable(page);
}

/** Defines one test for each scene sequence, which calls `inspectScene` on each of its scenes. */
export function defineSceneTests(
  titleSuffix: string,
  inspectScene: (page: Page, scene: Scene) => Promise<void>,
) {
  for (const { name, createUser = createEmptyUser, isSignedOut, scenes } of SCENE_SEQUENCES) {
    test(`${name} ${titleSuffix}`, async ({ app, page, model, server }, { timeout }) => {
      test.setTimeout(timeout + scenes.length * TIMEOUT_PER_SCENE_MS);
      const api = new ApiInterceptor(page);
      const user = await createUser(server);
      if (!isSignedOut) await app.storeSession(user);

      for (const scene of scenes) {
        await test.step(scene.name, async () => {
          await openScene({ app, page, api, model, user }, scene);
          await inspectScene(page, { ...scene, name: `${name}.${scene.name}` });
          await app.closeSheets();
        });
      }
      await api.restoreResponses();
    });
  }
}
