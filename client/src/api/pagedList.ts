import type { Page } from '@jekpas/contracts';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { getJson } from './client';
import { PERSISTED_QUERY } from './queryClient';

/** The value that the query cache holds for a paged list. */
export type PagedList<Item> = InfiniteData<Page<Item>>;

export function flattenPages<Item>({ pages }: PagedList<Item>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads the cursor-paginated list at `path`. `data` holds the items of every loaded page. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  path: string,
  params?: Record<string, string | undefined>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      getJson<Page<Item>>(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}
