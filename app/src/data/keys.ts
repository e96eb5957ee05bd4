// Every answer is kept under what it belongs to, so that one event can refresh it or drop it.

import { scopeKinds, type Scope } from '@travel-memory/core';
import type { QueryKey } from '@tanstack/react-query';

type Owner = { kind: Scope['kind'] | 'photo' | 'person'; id: string };

/** For an answer about one trail, one thing in a trail, or one person. */
export const keyOf = ({ kind, id }: Owner, name: string, ...rest: unknown[]) =>
  [kind, id, name, ...rest] as const;

/** For any other answer that can hold trails or people. It follows those that it holds. */
export const listKey = (name: string, ...rest: unknown[]) => ['list', name, ...rest] as const;

const IN_TRAIL: unknown[] = [...scopeKinds, 'photo'];

export const isInTrail = ([kind]: QueryKey) => IN_TRAIL.includes(kind);

export const isOfPerson = ([kind, id]: QueryKey, personId: unknown = id) =>
  kind === 'person' && id === personId;

export const isList = ([kind]: QueryKey) => kind === 'list';

/** All but look-ups, such as place names, which no person's action changes. */
export const isContent = (key: QueryKey) => isInTrail(key) || isOfPerson(key) || isList(key);

export const nameIn = (key: QueryKey) => key[isList(key) ? 1 : 2];
