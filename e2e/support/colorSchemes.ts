import type { Page } from '@playwright/test';
import { waitUntilStable } from './waitUntilStable.ts';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export async function setColorScheme(page: Page, colorScheme: (typeof COLOR_SCHEMES)[number]) {
  await page.emulateMedia({ colorScheme });
  await waitUntilStable(page);
}
