// Offline reading: saves each answer as it comes, and brings it back when the server is out of reach.

import { focusManager, onlineManager, type InfiniteData, type Query } from '@tanstack/react-query';
import { hasStatus, signedInUserId, useSession } from '../../services/api';
import { forgetPictures, keepPictures } from '../../services/offline/pictures';
import { queryClient } from '../client';
import { loadAnswer, removeAllAnswers, removeAnswer, saveAnswers } from './answers';
import { forgetUnavailableTrails } from './unavailableTrails';

const SAVE_DELAY_MS = 300;
const PAGES_SAVED = 5;
/** By the first word of a query's key. Look-ups made while typing are not worth the room. */
const KINDS_SAVED: unknown[] = ['content', 'people', 'basemap', 'chat', 'notifications'];

const unsaved = new Set<Query>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;
const currentUserId = () => signedInUserId(useSession.getState());

function firstPages(data: unknown) {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, PAGES_SAVED), pageParams: pageParams.slice(0, PAGES_SAVED) };
}

function saveNow() {
  clearTimeout(saveTimer);
  const userId = currentUserId();
  const queries = [...unsaved].filter(({ state }) => state.data !== undefined);
  unsaved.clear();
  if (!userId || queries.length === 0) return;
  void saveAnswers(
    queries.map(({ queryKey, state }) => ({
      userId,
      key: queryKey,
      data: firstPages(state.data),
      updatedAt: state.dataUpdatedAt,
    })),
  );
}

function saveSoon(query: Query) {
  if (!KINDS_SAVED.includes(query.queryKey[0])) return;
  if (unsaved.size === 0) saveTimer = setTimeout(saveNow, SAVE_DELAY_MS);
  unsaved.add(query);
}

async function restore(query: Query) {
  const userId = currentUserId();
  const saved =
    userId && query.state.data === undefined && (await loadAnswer(userId, query.queryKey));
  if (!saved || query.state.data !== undefined) return;
  query.setState({
    data: saved.data,
    dataUpdatedAt: saved.updatedAt,
    status: 'success',
    error: null,
    isInvalidated: true,
  });
}

function watchAnswers() {
  return queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (event.type === 'removed') unsaved.delete(query);
    // Data that a query starts with is worth keeping too: it may never be fetched under this key.
    if (event.type === 'added' && query.state.data !== undefined) saveSoon(query);
    if (event.type !== 'updated') return;
    const { action } = event;
    if (action.type === 'success' || (action.type === 'setState' && !query.state.isInvalidated)) {
      saveSoon(query);
    } else if (action.type === 'fetch' && !onlineManager.isOnline()) {
      void restore(query);
    } else if (action.type === 'failed' || action.type === 'error') {
      if (hasStatus(action.error, 0)) void restore(query);
      if (hasStatus(action.error, 404)) {
        // In this order: the saved answer says which other answers and pictures belong to its trail.
        void forgetUnavailableTrails().then(() => removeAnswer(query.queryKey));
        query.setState({ data: undefined });
      }
    }
  });
}

function onContact(made: boolean) {
  if (made && currentUserId()) void forgetUnavailableTrails();
}

/** Call once, before the session is restored. Returns the function that undoes it. */
export function enableOfflineReading() {
  const stops = [
    watchAnswers(),
    saveNow,
    onlineManager.subscribe(onContact),
    focusManager.subscribe(onContact),
    useSession.subscribe((now, before) => {
      const [leaver, comer] = [signedInUserId(before), signedInUserId(now)];
      if (leaver === comer) return;
      if (leaver) {
        void removeAllAnswers();
        void forgetPictures();
      }
      if (comer) {
        keepPictures();
        void forgetUnavailableTrails();
      }
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
