import type { Page, PageQuery } from '@jabita/core/api/paging';

/** Makes a page from `limit + 1` rows: the extra one shows that there is more. */
export function pageFrom<Row>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last) : null };
}

export async function newestFirst<Row extends { seq: number }>(
  { cursor, limit }: PageQuery,
  read: (slice: { beforeSeq: number; limit: number }) => Promise<Row[]>,
): Promise<Page<Row>> {
  const beforeSeq = cursor ? Number.parseInt(cursor) : Number.MAX_SAFE_INTEGER;
  return pageFrom(await read({ beforeSeq, limit: limit + 1 }), limit, (row) => String(row.seq));
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { ...page, items: page.items.map(present) };
}
