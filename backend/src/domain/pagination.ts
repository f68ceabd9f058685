import type { Page } from '../schemas/common.ts';

/** Builds a page from the rows after a cursor. A row beyond `limit` means that a next page exists. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  mapRow: (row: Row) => Item,
  getCursor: (row: Row) => string,
): Page<Item> {
  const lastRow = rows[limit - 1];
  return {
    items: rows.slice(0, limit).map(mapRow),
    nextCursor: lastRow && rows.length > limit ? getCursor(lastRow) : null,
  };
}
