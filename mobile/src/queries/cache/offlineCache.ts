import type { Query, QueryClient } from '@tanstack/react-query';
import type { UserStorage } from '../../services/userStorage';
import { parseEntry, serializeEntry, type CacheEntry } from './cacheEntry';
import { getCacheGroup, GROUP_LIMITS } from './cachePolicy';

const KEY_PREFIX = 'query:';

interface StoredEntry extends CacheEntry {
  length: number;
}

/** A storage failure costs only offline access, so it is logged instead of shown. */
function logStorageError(error: unknown): void {
  console.warn('Offline cache operation failed', error);
}

/** Loads the stored queries into `queryClient`, then stores every later change to their data. */
export async function startOfflineCache(
  queryClient: QueryClient,
  storage: UserStorage,
): Promise<void> {
  const storedEntries = new Map<string, StoredEntry>();

  function removeEntry(key: string): void {
    storedEntries.delete(key);
    storage.removeItem(key).catch(logStorageError);
  }

  function evictEntries(group: keyof typeof GROUP_LIMITS): void {
    const { maxEntryCount, maxTotalLength } = GROUP_LIMITS[group];
    const newestFirst = [...storedEntries]
      .filter(([, entry]) => getCacheGroup(queryClient, entry.queryKey) === group)
      .sort(([, first], [, second]) => second.updatedAt - first.updatedAt);
    let totalLength = 0;
    newestFirst.forEach(([key, entry], index) => {
      totalLength += entry.length;
      if (index >= maxEntryCount || totalLength > maxTotalLength) removeEntry(key);
    });
  }

  function storeQuery(key: string, { queryKey, state }: Query): void {
    const group = getCacheGroup(queryClient, queryKey);
    if (!group) return;
    const entry = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    const storedEntry = storedEntries.get(key);
    // Structural sharing keeps the reference when a refetch returns equal data.
    if (storedEntry && storedEntry.data === entry.data) {
      storedEntry.updatedAt = entry.updatedAt;
      return;
    }
    const value = serializeEntry(entry);
    if (value === null) return removeEntry(key);
    storedEntries.set(key, { ...entry, length: value.length });
    storage.setItem(key, value).catch(logStorageError);
    if (group !== 'pinned') evictEntries(group);
  }

  async function restoreEntries(): Promise<void> {
    for (const { key, value } of await storage.listItems(KEY_PREFIX)) {
      const entry = parseEntry(value);
      if (entry) {
        storedEntries.set(key, { ...entry, length: value.length });
        queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
      } else {
        removeEntry(key);
      }
    }
    // An entry does not record whether its query was invalidated after the write.
    await queryClient.invalidateQueries();
  }

  await restoreEntries().catch(logStorageError);

  queryClient.getQueryCache().subscribe((event) => {
    const key = KEY_PREFIX + event.query.queryHash;
    // A fetch and setQueryData both dispatch `success`.
    if (event.type === 'updated' && event.action.type === 'success') storeQuery(key, event.query);
    if (event.type === 'removed' && storedEntries.has(key)) removeEntry(key);
  });
}
