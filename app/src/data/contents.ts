// Finds, and changes, the trails and people inside any answer.

import type { QueryKey } from '@tanstack/react-query';
import type { Person, Trail } from '@travel-memory/core';
import { isContent, isInTrail, nameIn } from './keys';

/** An answer, in memory or saved. */
export type Held = { queryKey: QueryKey; state: { data?: unknown } };

type Item = { id: string };
/** A sub-trail, an album, a photo or a comment. */
export type Part = Item & { trailId: string };
type Contents = { trails: Trail[]; parts: Part[]; people: Person[] };

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;

/**
 * Rebuilds an answer around its changed items, keeping the identity of every untouched part. An item
 * changed to undefined leaves its list.
 */
export function withItems(value: unknown, change: (item: Item) => Item | undefined): unknown {
  if (!isObject(value)) return value;
  const own = 'id' in value ? change(value as Item) : value;
  if (own !== value) return own;
  const before = Object.values(value);
  const after = before.map((part) => withItems(part, change));
  if (after.every((part, index) => Object.is(part, before[index]))) return value;
  return Array.isArray(value)
    ? after.filter((part) => part !== undefined)
    : Object.fromEntries(Object.keys(value).map((key, index) => [key, after[index]]));
}

const known = new WeakMap<object, Contents>();

export function contentsOf({ queryKey, state: { data } }: Held): Contents {
  const found: Contents = { trails: [], parts: [], people: [] };
  // A journey is large, and holds none of these.
  if (!isObject(data) || !isContent(queryKey) || nameIn(queryKey) === 'journey') return found;
  if (!known.has(data)) {
    withItems(data, (item) => {
      if ('likeCount' in item) found.trails.push(item as Trail);
      else if ('trailId' in item) found.parts.push(item as Part);
      else if ('handle' in item) found.people.push(item as Person);
      return item;
    });
    known.set(data, found);
  }
  return known.get(data) ?? found;
}

export const holds = (held: Held, kind: 'trails' | 'people', id: string) =>
  contentsOf(held)[kind].some((item) => item.id === id);

/** The feed's check stands in for its pages, which are never asked for again behind the reader's back. */
export const showsTrail = (held: Held, id: string) =>
  holds(held, 'trails', id) || nameIn(held.queryKey) === 'feedCheck';

export const showsReactions = (held: Held, id: string) =>
  showsTrail(held, id) || (held.queryKey[1] === id && nameIn(held.queryKey) === 'comments');

/** The ids of these trails and of all that the answers know to be in them. */
export function idsInside(trailIds: string[], answers: Held[]) {
  const trails = new Set(trailIds);
  const parts = answers.flatMap((held) => contentsOf(held).parts);
  return new Set([
    ...trailIds,
    ...parts.flatMap(({ id, trailId }) => (trails.has(trailId) ? id : [])),
  ]);
}

export const belongsTo = (ids: Set<unknown>, { queryKey }: Held) =>
  isInTrail(queryKey) && ids.has(queryKey[1]);

/** The trails or people that the answers belong to or show, in the order of the answers. */
export function subjectsOf(answers: Held[], kind: 'trails' | 'people') {
  const keyed = kind === 'trails' ? 'trail' : 'person';
  const ids = answers.flatMap((held) => [
    ...(held.queryKey[0] === keyed ? [String(held.queryKey[1])] : []),
    ...contentsOf(held)[kind].map(({ id }) => id),
  ]);
  return [...new Set(ids)];
}
