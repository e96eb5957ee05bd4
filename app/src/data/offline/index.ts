// Offline reading: each screen starts from its saved answer, and then asks the server.

import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
import { hasStatus, signedInUserId, useSession } from '../../services/api';
import { forgetAllPictures, forgetPictures, keepPictures } from '../../services/offline/pictures';
import { queryClient } from '../client';
import { isInTrail, nameIn } from '../keys';
import {
  isSaved,
  persister,
  removeAllAnswers,
  removeAnswer,
  removeForeignAnswers,
} from './answers';
import { forgetUnavailableTrails, photosIn } from './forget';

const lastJourneys = new WeakMap<Query, unknown>();

/** The picture of a deleted photo goes with it. */
function forgetLostPhotos(query: Query) {
  if (nameIn(query.queryKey) !== 'journey' || query.state.data === undefined) return;
  const data = lastJourneys.get(query);
  lastJourneys.set(query, query.state.data);
  if (!data || data === query.state.data) return;
  const kept = new Set(photosIn(query).map(({ id }) => id));
  const before = photosIn({ queryKey: query.queryKey, state: { data } });
  void forgetPictures(before.filter(({ id }) => !kept.has(id)));
}

/** The persister saves what is fetched. This saves what the app sets by itself. */
function saveSoon(query: Query) {
  if (query.state.data !== undefined && isSaved(query.queryKey))
    setTimeout(() => void persister.persistQuery(query));
}

/** The persister ends a restore by setting the saved answer's time. */
const refreshRestored = (query: Query) =>
  void queryClient.refetchQueries(
    { predicate: (each) => each === query, type: 'active', stale: true },
    { cancelRefetch: false },
  );

function watchAnswers() {
  return queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (event.type === 'added' || event.type === 'updated') forgetLostPhotos(query);
    if (event.type === 'added') saveSoon(query);
    if (event.type !== 'updated') return;
    const { action } = event;
    if (action.type === 'success' && action.manual) saveSoon(query);
    if (action.type === 'setState' && action.state.data) saveSoon(query);
    if (action.type === 'setState' && action.state.dataUpdatedAt) refreshRestored(query);
    if (action.type === 'error' && hasStatus(action.error, 404)) {
      // In this order: the saved answer says which other answers and pictures belong to its trail.
      const others = isInTrail(query.queryKey) ? forgetUnavailableTrails() : Promise.resolve();
      void others.then(() => removeAnswer(query));
      void forgetPictures(photosIn(query));
      query.setState({ data: undefined });
    }
  });
}

function onContact(made: boolean) {
  if (made && signedInUserId(useSession.getState())) void forgetUnavailableTrails();
}

async function onArrival() {
  keepPictures();
  if (await removeForeignAnswers()) await forgetAllPictures();
  await forgetUnavailableTrails();
}

/** Call once, before the session is restored. Returns the function that undoes it. */
export function enableOfflineReading() {
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaults,
    queries: { ...defaults.queries, persister: persister.persisterFn },
  });
  const stops = [
    () => queryClient.setDefaultOptions(defaults),
    watchAnswers(),
    onlineManager.subscribe(onContact),
    focusManager.subscribe(onContact),
    useSession.subscribe((now, before) => {
      const [leaver, comer] = [signedInUserId(before), signedInUserId(now)];
      if (leaver === comer) return;
      if (leaver) {
        void removeAllAnswers();
        void forgetAllPictures();
      }
      if (comer) void onArrival();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
