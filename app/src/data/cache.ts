// Keeps every cached copy of a trail in step. Queries about trails, layers or photos have keys
// that start with 'content'.

import type { Trail } from '@travel-memory/core';
import { queryClient } from './client';

const CONTENT = { queryKey: ['content'] };

export const refreshContent = () => queryClient.invalidateQueries(CONTENT);

/** Rebuilds an answer around the changed trail, keeping the identity of every untouched part. */
function withTrail(value: unknown, id: string, change: (trail: Trail) => Trail): unknown {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return value;
  if ('id' in value)
    return value.id === id && 'likeCount' in value ? change(value as Trail) : value;
  const before = Object.values(value);
  const after = before.map((part) => withTrail(part, id, change));
  if (after.every((part, index) => Object.is(part, before[index]))) return value;
  return Array.isArray(value)
    ? after
    : Object.fromEntries(Object.keys(value).map((key, index) => [key, after[index]]));
}

export function patchTrail(
  id: string,
  change: Partial<Trail> | ((trail: Trail) => Partial<Trail>),
) {
  const apply = (trail: Trail) => ({
    ...trail,
    ...(typeof change === 'function' ? change(trail) : change),
  });
  for (const query of queryClient.getQueryCache().findAll(CONTENT)) {
    const data = withTrail(query.state.data, id, apply);
    // Unlike setQueryData, this leaves a stale answer stale.
    if (data !== query.state.data) query.setState({ data });
  }
}

/** The newest copy that any screen has loaded. */
export function cachedTrail(id: string): Trail | undefined {
  const queries = queryClient.getQueryCache().findAll(CONTENT);
  let found: Trail | undefined;
  for (const query of queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    withTrail(query.state.data, id, (trail) => (found = trail));
    if (found) break;
  }
  return found;
}
