import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { COLOR_SCHEMES, setColorScheme } from '../support/colorSchemes.ts';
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

defineSceneTests('has no serious or critical axe violation', async (page, { name }) => {
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    expect.soft(await listSevereViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
});
