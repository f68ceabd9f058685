import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config.ts';
import type { SceneOptions } from './support/defineSceneTests.ts';

export default defineConfig<SceneOptions>(baseConfig, {
  testDir: '.',
  testMatch: 'screenshots.spec.ts',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: '390x844' },
    {
      name: '320x568',
      use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
    },
  ],
});
