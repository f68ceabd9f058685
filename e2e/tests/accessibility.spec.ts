import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { COLOR_SCHEMES, setColorScheme } from '../support/colorSchemes.ts';
import { defineSceneTests } from '../support/defineSceneTests.ts';

/** Both color schemes render the same elements, so the second run needs only the color rules. */
const RULE_TAGS = { light: undefined, dark: ['cat.color'] };

async function listSevereViolations(page: Page, runOnly: string[] | undefined) {
  // The default mode supports cross-origin frames, at the cost of a second page for every run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly, resultTypes: ['violations'] })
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
    const violations = await listSevereViolations(page, RULE_TAGS[colorScheme]);
    expect.soft(violations, `${name}, ${colorScheme}`).toEqual([]);
  }
});
