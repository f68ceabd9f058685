import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | undefined;
export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

export const CURSOR_PAGINATION: {
  initialPageParam: Cursor;
  getNextPageParam: (page: { nextCursor: string | null }) => Cursor;
} = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** The items of every cached paged query whose key starts with `queryKey`. */
export function listCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<PagedData<Item>>({ queryKey })
    .flatMap(([, data]) => flattenPages(data));
}

export function mapPages<Item>(
  data: PagedData<Item> | undefined,
  transform: (items: Item[]) => Item[],
): PagedData<Item> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: transform(page.items) })),
    }
  );
}

/** For a list's `onEndReached`. After an error it does nothing, so a failure cannot loop. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}
