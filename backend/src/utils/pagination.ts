import type { Page } from '@jekpas/contracts';

/** `rows` comes from a query with a limit of `pageSize + 1`, so an extra row means a next page. */
export function createPage<Item extends { id: string }>(
  rows: Item[],
  pageSize: number,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  return { items, nextCursor: rows.length > pageSize ? items.at(-1)?.id : undefined };
}
