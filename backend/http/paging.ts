import type { List } from '@/domain/wire/common';

/** Makes a page from a query that asked for one row more than `limit`. */
export function pageOf<Row>(rows: Row[], limit: number, cursorOf: (last: Row) => string | number): List<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? String(cursorOf(last)) : undefined };
}
