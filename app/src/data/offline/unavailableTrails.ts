// Removes a trail from the device once its reader may no longer see it, opened again or not.

import { idField, offlineApi, TRAILS_PER_CHECK, type Layer } from '@travel-memory/core';
import { call } from '../../services/api';
import { forgetPictures } from '../../services/offline/pictures';
import { queryClient } from '../client';
import { findAnswers, removeAnswer, saveAnswers } from './answers';

type SavedLayer = Layer & { trailId?: string };

const trailIdOf = (layer: SavedLayer) => layer.trailId ?? layer.id;

/** Each saved trail, as a card in some list or opened, with the layers that are known to be in it. */
async function savedLayers() {
  const layers: SavedLayer[] = [];
  // Journeys are large, and never saved without their outline.
  for (const { data } of await findAnswers(['content'], { except: 'journey' })) {
    JSON.stringify(data, (_, value: unknown) => {
      if (value && typeof value === 'object' && 'coverPhotoId' in value)
        layers.push(value as Layer);
      return value;
    });
  }
  return layers;
}

/** The same answer, without these trails in any of its lists. */
const withoutTrails = (data: unknown, ids: string[]): unknown =>
  JSON.parse(JSON.stringify(data), (_, value: unknown) =>
    Array.isArray(value)
      ? value.filter((item: { id?: string } | null) => !ids.includes(item?.id ?? ''))
      : value,
  );

async function forget(layers: Layer[]) {
  const ids = [...new Set(layers.map(({ id }) => id))];
  const mentions = (value: unknown) => {
    const text = JSON.stringify(value);
    return ids.some((id) => text.includes(id));
  };
  const gone = JSON.stringify([layers, await findAnswers(ids)]);
  const wasInside = (part: unknown) =>
    idField.safeParse(part).success && gone.includes(part as string);

  // A list carries on without the trail. Any other answer about it, or about a photo in it, goes.
  for (const answer of await findAnswers(['content'])) {
    const data = mentions(answer.data) ? withoutTrails(answer.data, ids) : answer.data;
    if (answer.key.slice(2).some(wasInside) || mentions(data)) await removeAnswer(answer.key);
    else if (data !== answer.data) await saveAnswers([{ ...answer, data }]);
  }
  await forgetPictures(wasInside);

  // Screens that show it ask again, and are told that it is not available.
  await queryClient.resetQueries({
    predicate: ({ queryHash, state }) => !state.error && mentions(queryHash),
  });
  await queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] === 'content',
    refetchType: 'none',
  });
}

async function check() {
  const layers = await savedLayers();
  const ids = [...new Set(layers.map(trailIdOf))];
  for (let from = 0; from < ids.length; from += TRAILS_PER_CHECK) {
    const body = { ids: ids.slice(from, from + TRAILS_PER_CHECK) };
    const hidden = (await call(offlineApi.hiddenTrails, { body })).ids;
    if (hidden.length > 0)
      await forget(layers.filter((layer) => hidden.includes(trailIdOf(layer))));
  }
}

let lastCheck: Promise<unknown> = Promise.resolve();

/** A check that fails is made again at the next contact with the server. */
export function forgetUnavailableTrails() {
  lastCheck = lastCheck.then(check).catch(() => undefined);
  return lastCheck;
}
