import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { defineSceneTests } from '../support/defineSceneTests.ts';

async function listSevereViolations(page: Page) {
  // The default mode supports cross-origin frames, at the cost of a second page for every run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

// Each scheme has its own tests, because Chromium can drop the change event on a live page.
for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} mode`, () => {
    test.use({ colorScheme });
    defineSceneTests('has no serious or critical axe violation', async (page, { name }) => {
      expect.soft(await listSevereViolations(page), name).toEqual([]);
    });
  });
}
