import type { Page } from '@playwright/test';
import { waitUntilStable } from './waitUntilStable.ts';

/** Pages overlap, because the header and the tab bar cover the edges of a scroll view. */
const PAGE_HEIGHT_RATIO = 0.8;

/** Runs in the browser. An open sheet makes the screen under it `aria-hidden`. */
function findScrollView() {
  const scrollView = [...document.querySelectorAll('div:not([aria-hidden=true] *)')].findLast(
    (element) =>
      element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto',
  );
  return scrollView ?? document.body;
}

/** Yields the number of each page of the foremost scroll view, then restores its offset. */
export async function* scrollByPage(page: Page, maxPageCount: number) {
  const scrollView = await page.evaluateHandle(findScrollView);
  const initialOffset = await scrollView.evaluate(({ scrollTop }) => scrollTop);
  yield 1;
  for (let pageNumber = 2; pageNumber <= maxPageCount; pageNumber++) {
    const hasScrolled = await scrollView.evaluate((element, ratio) => {
      const previousOffset = element.scrollTop;
      element.scrollTop += element.clientHeight * ratio;
      return element.scrollTop > previousOffset;
    }, PAGE_HEIGHT_RATIO);
    if (!hasScrolled) break;
    await waitUntilStable(page);
    yield pageNumber;
  }
  await scrollView.evaluate((element, offset) => (element.scrollTop = offset), initialOffset);
}
