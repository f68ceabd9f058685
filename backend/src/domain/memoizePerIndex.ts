import { LRUCache } from 'lru-cache';

/**
 * Caches the `maxCount` most recently used results of a pure function. Each index has its own
 * cache, so a catalog reload discards the results along with the index that gave them.
 */
export function memoizePerIndex<Index extends object, Key extends object | string, Result>(
  maxCount: number,
  computeResult: (index: Index, key: Key) => Result,
): (index: Index, key: Key) => Result {
  const cachesByIndex = new WeakMap<Index, LRUCache<Key, { result: Result }>>();
  return (index, key) => {
    let cache = cachesByIndex.get(index);
    if (!cache) {
      cache = new LRUCache({
        max: maxCount,
        memoMethod: (missingKey) => ({ result: computeResult(index, missingKey) }),
      });
      cachesByIndex.set(index, cache);
    }
    return cache.memo(key).result;
  };
}
