import type { ReactTestRendererJSON } from 'react-test-renderer';

/** React Native reports a string outside `Text` as an error. The test renderer accepts it. */
export function assertNoRawText(tree: ReactTestRendererJSON | ReactTestRendererJSON[] | null) {
  for (const { type, children } of [tree ?? []].flat()) {
    for (const child of children ?? []) {
      if (typeof child !== 'string') assertNoRawText(child);
      else if (type !== 'Text') throw new Error(`<${type}> contains the raw text "${child}"`);
    }
  }
}
