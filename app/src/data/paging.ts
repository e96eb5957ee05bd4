// Any `{ items, nextCursor }` list as one growing array.

import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@travel-memory/core';
import { useWhileInFront } from './read';

export type Paged<Item> = UseInfiniteQueryResult<Item[]>;
type FetchPage<Item> = (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;

const flatten = <Item>(data: InfiniteData<Page<Item>>) => data.pages.flatMap((page) => page.items);

export const pagedQuery = <Item>(queryKey: QueryKey, fetchPage: FetchPage<Item>) =>
  infiniteQueryOptions({
    queryKey,
    // A saved list has been through JSON, which has no undefined.
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

export function usePaged<Item>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
  options: { enabled?: boolean; staleTime?: number } = {},
): Paged<Item> {
  return useInfiniteQuery(
    useWhileInFront({ ...pagedQuery(queryKey, fetchPage), select: flatten<Item>, ...options }),
  );
}
