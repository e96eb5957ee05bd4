// Any `{ items, nextCursor }` list as one growing array.

import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@travel-memory/core';

export type Paged<Item> = UseInfiniteQueryResult<Item[]>;

const flatten = <Item>(data: InfiniteData<Page<Item>>) => data.pages.flatMap((page) => page.items);

export function usePaged<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
  options: { enabled?: boolean; staleTime?: number } = {},
): Paged<Item> {
  return useInfiniteQuery({
    queryKey,
    // A saved list has been through JSON, which has no undefined.
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flatten<Item>,
    ...options,
  });
}
