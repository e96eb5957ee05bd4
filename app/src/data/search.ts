// Search results and the user's recent queries.

import { searchApi, searchField } from '@travel-memory/core';
import { call } from '../services/api';
import { useAction } from './action';
import { queryClient } from './client';
import { usePaged } from './paging';
import { listKey } from './keys';
import { useRead } from './read';

const RECENT = { queryKey: ['recentSearches'] };

export const isSearchable = (text: string) => searchField.safeParse(text).success;

/** Asks nothing, and has no data, until the text is searchable. */
export function usePeopleSearch(text: string) {
  const q = text.trim();
  return usePaged(
    listKey('search', q, 'people'),
    (cursor, signal) => call(searchApi.searchUsers, { query: { q, cursor } }, { signal }),
    { enabled: isSearchable(q) },
  );
}

export function useTrailSearch(text: string) {
  const q = text.trim();
  return usePaged(
    listKey('search', q, 'trails'),
    (cursor, signal) => call(searchApi.searchTrails, { query: { q, cursor } }, { signal }),
    { enabled: isSearchable(q) },
  );
}

export function useMemorySearch(text: string) {
  const q = text.trim();
  return usePaged(
    listKey('search', q, 'memories'),
    (cursor, signal) => call(searchApi.searchMemories, { query: { q, cursor } }, { signal }),
    // A result can be edited or deleted in the timeline that it opens.
    { enabled: isSearchable(q), staleTime: 0 },
  );
}

export const searchAgain = (text: string) =>
  void queryClient.invalidateQueries({ queryKey: listKey('search', text.trim()) });

export const useRecentSearches = () =>
  useRead({
    ...RECENT,
    queryFn: ({ signal }) => call(searchApi.listRecent, {}, { signal }),
    select: (page) => page.items,
  });

/** A query that could not be remembered is not worth interrupting the user for. */
export function rememberSearch(query: string) {
  if (!isSearchable(query)) return;
  call(searchApi.addRecent, { body: { query } }).then(
    () => queryClient.invalidateQueries(RECENT),
    () => undefined,
  );
}

export const useClearSearches = () =>
  useAction({
    mutationFn: () => call(searchApi.clearRecent),
    onSuccess: () => queryClient.invalidateQueries(RECENT),
  });
