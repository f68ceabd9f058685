import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;

/** Waits until the DOM is the same in `STABLE_FRAME_COUNT` consecutive animation frames. */
export function waitUntilStable(page: Page) {
  return page.evaluate(async (expectedFrameCount) => {
    let previousHtml = '';
    let frameCount = 0;
    while (frameCount < expectedFrameCount) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      frameCount = html === previousHtml ? frameCount + 1 : 1;
      previousHtml = html;
    }
  }, STABLE_FRAME_COUNT);
}
