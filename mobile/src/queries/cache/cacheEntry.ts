import type { InfiniteData, QueryKey } from '@tanstack/react-query';

/** Increment when a query key or the shape of cached data changes. Older entries are discarded. */
const CACHE_VERSION = 1;

/** At most 3 bytes per code unit, so a value stays under half of Android's 2 MB row limit. */
const MAX_ENTRY_LENGTH = 300_000;

/** A paged query stores the first of these page counts that fits in MAX_ENTRY_LENGTH. */
const STORED_PAGE_COUNTS = [3, 1];

export interface CacheEntry {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function truncatePages(data: unknown, pageCount: number): unknown {
  if (!isPagedData(data)) return data;
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}

/** Returns null when the entry is too large to store. */
export function serializeEntry(entry: CacheEntry): string | null {
  for (const pageCount of STORED_PAGE_COUNTS) {
    const data = truncatePages(entry.data, pageCount);
    const value = JSON.stringify({ ...entry, data, version: CACHE_VERSION });
    if (value.length <= MAX_ENTRY_LENGTH) return value;
  }
  return null;
}

/** Returns null when the value is corrupt or has another version. */
export function parseEntry(value: string): CacheEntry | null {
  try {
    const { version, queryKey, data, updatedAt } = JSON.parse(value);
    const isValid =
      version === CACHE_VERSION &&
      Array.isArray(queryKey) &&
      typeof updatedAt === 'number' &&
      typeof data === 'object' &&
      data !== null;
    return isValid ? { queryKey, data, updatedAt } : null;
  } catch {
    return null;
  }
}
