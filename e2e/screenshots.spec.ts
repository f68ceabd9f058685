import { fileURLToPath } from 'node:url';
import { test } from '@playwright/test';
import { defineSceneTests } from './support/defineSceneTests.ts';
import { scrollByPage } from './support/scrollByPage.ts';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../screenshots', import.meta.url));

// Writes screenshots/<viewport>-<color scheme>/<sequence>.<scene>.<page number>.png.
defineSceneTests('is captured', async (page, { name, maxPageCount = 1 }) => {
  const directory = `${OUTPUT_DIRECTORY}/${test.info().project.name}`;
  for await (const pageNumber of scrollByPage(page, maxPageCount)) {
    await page.screenshot({ path: `${directory}/${name}.${pageNumber}.png` });
  }
});
