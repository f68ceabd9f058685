import { fileURLToPath } from 'node:url';
import { test } from '@playwright/test';
import { COLOR_SCHEMES, setColorScheme } from './support/colorSchemes.ts';
import { defineSceneTests } from './support/defineSceneTests.ts';
import { scrollByPage } from './support/scrollByPage.ts';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../screenshots', import.meta.url));

// Writes screenshots/<viewport>-<color scheme>/<sequence>.<scene>.<page number>.png.
defineSceneTests('is captured', async (page, { name, maxPageCount = 1 }) => {
  for await (const pageNumber of scrollByPage(page, maxPageCount)) {
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      const directory = `${OUTPUT_DIRECTORY}/${test.info().project.name}-${colorScheme}`;
      await page.screenshot({ path: `${directory}/${name}.${pageNumber}.png` });
    }
  }
});
