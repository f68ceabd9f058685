/** A promise that the test resolves, to keep a route's response pending. */
export function createDeferred() {
  let resolve: (value?: unknown) => void;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
