// Keeps every cached copy of a trail or a person in step.

import { replaceEqualDeep } from '@tanstack/react-query';
import type { Person, Trail } from '@travel-memory/core';
import { queryClient } from './client';
import { contentsOf, holds, withItems } from './contents';
import { isContent } from './keys';

/** After the user's own write. The screen in front asks again now, and the others when they return. */
export const refreshContent = () =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => isContent(queryKey) });

export const newestFirst = () =>
  queryClient
    .getQueryCache()
    .getAll()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

function patch<Item>(kind: 'trails' | 'people', id: string, fields: (item: Item) => object) {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (!holds(query, kind, id)) continue;
    const copies = new Set<object>(contentsOf(query)[kind]);
    const data = withItems(query.state.data, (item) =>
      item.id === id && copies.has(item)
        ? replaceEqualDeep(item, { ...item, ...fields(item as Item) })
        : item,
    );
    // Unlike setQueryData, this leaves a stale answer stale.
    if (data !== query.state.data) query.setState({ data });
  }
}

export const patchTrail = (
  id: string,
  change: Partial<Trail> | ((trail: Trail) => Partial<Trail>),
) => patch('trails', id, typeof change === 'function' ? change : () => change);

export const patchPerson = ({ id, handle, displayName, avatarUrl }: Person) =>
  patch('people', id, () => ({ handle, displayName, avatarUrl }));

/** The newest copy that any screen has loaded. */
export const cachedTrail = (id: string): Trail | undefined =>
  newestFirst()
    .flatMap((query) => contentsOf(query).trails)
    .find((trail) => trail.id === id);
