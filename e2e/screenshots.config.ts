import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config.ts';
import type { SceneOptions } from './support/defineSceneTests.ts';

const DEVICES = [
  { viewport: { width: 390, height: 844 } },
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig<SceneOptions>(baseConfig, {
  testDir: '.',
  testMatch: 'screenshots.spec.ts',
  use: { deviceScaleFactor: 2 },
  projects: DEVICES.flatMap((device) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${device.viewport.width}x${device.viewport.height}-${colorScheme}`,
      use: { ...device, colorScheme },
    })),
  ),
});
