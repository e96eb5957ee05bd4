// Asking again after a live event: once, and only for what was read before it happened.

import type { Query, QueryFilters } from '@tanstack/react-query';
import { queryClient } from './client';

const askedAt = new WeakMap<object, number>();

queryClient.getQueryCache().subscribe((event) => {
  if (event.type === 'updated' && event.action.type === 'fetch' && !event.action.meta?.fetchMore)
    askedAt.set(event.query, performance.now());
});

async function refresh(query: Query, happenedAt: number) {
  const outdated = () => (askedAt.get(query) ?? -Infinity) <= happenedAt;
  // Starting over at each event, a slow answer would never arrive.
  if (outdated() && query.state.fetchStatus === 'fetching') await query.promise?.catch(() => null);
  if (outdated()) await queryClient.invalidateQueries({ predicate: (each) => each === query });
}

/** `age` is how many milliseconds ago the event happened. */
export async function refreshAfterEvent(filters: QueryFilters, age = 0) {
  const happenedAt = performance.now() - age;
  const queries = queryClient.getQueryCache().findAll(filters);
  await Promise.all(queries.map((query) => refresh(query, happenedAt)));
}
