// Removes a trail or a person from the screens and the device once the reader may no longer see them.

import type { Query } from '@tanstack/react-query';
import {
  offlineApi,
  TRAILS_PER_CHECK,
  type FeedCard,
  type Layer,
  type PackedJourney,
} from '@travel-memory/core';
import { t } from '../../i18n';
import { ApiError, call } from '../../services/api';
import { forgetPictures } from '../../services/offline/pictures';
import { PICTURE_URL, type Pictured } from '../../services/offline/pictureUrls';
import { newestFirst } from '../cache';
import {
  belongsTo,
  contentsOf,
  holds,
  idsInside,
  subjectsOf,
  withItems,
  type Held,
} from '../contents';
import { isInTrail, isOfPerson, nameIn } from '../keys';
import { refreshAfterEvent } from '../refresh';
import { removeAnswer, rewriteAnswer, savedAnswers } from './answers';

const savedButJourneys = () => savedAnswers((words) => !words.includes('journey'));

/** The answers that list photos' ids. A trail's `opening` names those fetched before it was opened. */
const PHOTO_LISTS: unknown[] = ['journey', 'opening'];

export const photosIn = ({ queryKey, state }: Held): Pictured[] =>
  PHOTO_LISTS.includes(nameIn(queryKey)) && state.data
    ? (state.data as Pick<PackedJourney, 'id'>).id.map((id) => ({ kind: 'photo', id }))
    : [];

function picturesOf(inside: Set<unknown>, held: Held): Pictured[] {
  const { trails, parts } = contentsOf(held);
  const own = [...trails, ...parts].filter(({ id }) => inside.has(id));
  return [
    ...(belongsTo(inside, held) ? photosIn(held) : []),
    ...(own as (Layer & Partial<FeedCard>)[]).flatMap(({ id, cover, digest, version }) => [
      ...(cover ? [cover] : []),
      ...(digest?.highlights.map(({ id }) => ({ kind: 'photo' as const, id })) ?? []),
      ...(version === undefined ? [] : [{ kind: 'route' as const, id, version }]),
    ]),
  ];
}

/** As if it had asked, and been told. */
function showNotAvailable(query: Query) {
  // Or asking again would bring the saved answer back first.
  if (query.state.data !== undefined) void removeAnswer(query);
  void query.cancel({ revert: true });
  const error = new ApiError(404, 'not_found', t('common.notAvailable.title'));
  query.setState({ data: undefined, status: 'error', error, fetchStatus: 'idle' });
}

/** Asks the server nothing about them. A list carries on without them. */
export async function forgetTrails(trailIds: string[]) {
  const gone = new Set(trailIds);
  const without = ({ state }: Held) =>
    withItems(state.data, (item) => (gone.has(item.id) ? undefined : item));
  const listed = (held: Held) => contentsOf(held).trails.filter(({ id }) => gone.has(id));

  const queries = newestFirst();
  const inMemory = queries.map(({ queryKey, state }) => ({ queryKey, state }));
  const onScreen = idsInside(trailIds, queries);
  for (const query of queries) {
    if (belongsTo(onScreen, query)) showNotAvailable(query);
    else if (listed(query).length > 0) query.setState({ data: without(query) });
  }
  const ownerIds = inMemory.flatMap(listed).map(({ ownerId }) => ownerId);
  void refreshAfterEvent({
    predicate: ({ queryKey, state }) =>
      !state.error && ownerIds.some((id) => isOfPerson(queryKey, id)),
  });

  const saved = await savedButJourneys();
  const inside = idsInside(trailIds, [...inMemory, ...saved]);
  const isOwnJourney = (words: string[]) =>
    words.includes('journey') && words.some((word) => inside.has(word));
  saved.push(...(await savedAnswers(isOwnJourney)));
  const pictures = [...inMemory, ...saved].flatMap((held) => picturesOf(inside, held));
  // Pictures first: once the answers have gone, nothing says whose they are.
  await forgetPictures(pictures);
  for (const { id } of pictures) inside.add(id);
  for (const answer of saved) {
    if (belongsTo(inside, answer)) await removeAnswer(answer);
    else if (listed(answer).length > 0) await rewriteAnswer(answer, without(answer));
  }
}

/** The lists that show them are saved anew when they are next read. */
export async function forgetPerson(id: string) {
  const queries = newestFirst();
  const person = queries
    .flatMap((query) => contentsOf(query).people)
    .find((each) => each.id === id);
  const avatarId = PICTURE_URL.exec(person?.avatarUrl ?? '')?.[1];
  for (const query of queries) if (isOfPerson(query.queryKey, id)) showNotAvailable(query);
  if (avatarId) await forgetPictures([{ kind: 'picture', id: avatarId }]);
  await forgetUnavailableTrails();
  for (const answer of await savedButJourneys()) {
    const lists = !isInTrail(answer.queryKey) && holds(answer, 'people', id);
    if (lists || isOfPerson(answer.queryKey, id)) await removeAnswer(answer);
  }
}

async function check() {
  const ids = subjectsOf([...newestFirst(), ...(await savedButJourneys())], 'trails');
  for (let from = 0; from < ids.length; from += TRAILS_PER_CHECK) {
    const body = { ids: ids.slice(from, from + TRAILS_PER_CHECK) };
    const hidden = (await call(offlineApi.hiddenTrails, { body })).ids;
    if (hidden.length > 0) await forgetTrails(hidden);
  }
}

let lastCheck: Promise<unknown> = Promise.resolve();
let waiting = false;

/** For the trails that no socket was watching. A check that fails is made again at the next contact. */
export function forgetUnavailableTrails() {
  if (waiting) return lastCheck;
  waiting = true;
  lastCheck = lastCheck
    .then(() => {
      waiting = false;
      return check();
    })
    .catch(() => undefined);
  return lastCheck;
}
