// Tells the server which trails and people the app holds, and follows their changes.

import type { Query } from '@tanstack/react-query';
import { SECOND, WATCHED_AT_MOST, type Change } from '@travel-memory/core';
import { currentAccount } from '../services/api';
import type { LiveSocket } from '../services/socket';
import { refreshAccount } from './account';
import { newestFirst, patchPerson } from './cache';
import { queryClient } from './client';
import { belongsTo, idsInside, showsReactions, showsTrail, subjectsOf } from './contents';
import { doubtFeeds } from './feed';
import { isContent, isInTrail, isOfPerson, nameIn } from './keys';
import { forgetPerson, forgetTrails, forgetUnavailableTrails } from './offline/forget';
import { refreshAfterEvent } from './refresh';

const WATCH_DELAY_MS = 200;
/** A new socket is told what happened this long before it came. */
const CAUGHT_UP_WITH = 2 * SECOND;

const refreshWhere = (predicate: (query: Query) => boolean, age = 0) =>
  void refreshAfterEvent({ predicate }, age);

function refreshEverything(age = 0) {
  doubtFeeds(age);
  refreshWhere(({ queryKey }) => isContent(queryKey), age);
}

const responses: Record<Change['kind'], (change: Change) => void> = {
  trail({ id, ownerId, age }) {
    const inside = idsInside([id], newestFirst());
    const lists = ({ queryKey }: Query) =>
      isOfPerson(queryKey, ownerId ?? '') || nameIn(queryKey) === 'sharedTrails';
    refreshWhere((query) => belongsTo(inside, query) || showsTrail(query, id) || lists(query), age);
  },
  reactions: ({ id, age }) => refreshWhere((query) => showsReactions(query, id), age),
  trailGone: ({ id }) => void forgetTrails([id]),
  person({ id, person, age }) {
    if (person) patchPerson(person);
    refreshWhere(({ queryKey }) => isOfPerson(queryKey, id), age);
    if (id === currentAccount().id) refreshAccount();
  },
  ties({ age }) {
    doubtFeeds(age);
    refreshWhere(({ queryKey }) => isContent(queryKey) && !isInTrail(queryKey), age);
    void forgetUnavailableTrails();
  },
  // Their photos, comments and messages can be anywhere.
  personGone({ id }) {
    void forgetPerson(id);
    refreshEverything();
  },
  personBack: () => refreshEverything(),
};

/** Until the returned function is called. */
export function followChanges(socket: LiveSocket) {
  let named = '';
  let timer: ReturnType<typeof setTimeout> | undefined;
  let connectedBefore = false;

  function watch() {
    clearTimeout(timer);
    timer = undefined;
    const queries = newestFirst().sort((a, b) => Number(b.isActive()) - Number(a.isActive()));
    const first = (kind: 'trails' | 'people') =>
      subjectsOf(queries, kind).slice(0, WATCHED_AT_MOST).sort();
    const lists = { trails: first('trails'), people: first('people') };
    if (!socket.connected || JSON.stringify(lists) === named) return;
    named = JSON.stringify(lists);
    socket.emit('watch', lists);
  }

  socket.on('changed', (changes) => changes.forEach((change) => responses[change.kind](change)));
  socket.on('connect', () => {
    named = '';
    watch();
    refreshEverything(connectedBefore ? 0 : CAUGHT_UP_WITH);
    refreshAccount();
    connectedBefore = true;
  });
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'added' || type === 'updated') timer ??= setTimeout(watch, WATCH_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
