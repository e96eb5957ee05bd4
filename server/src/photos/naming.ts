// Names a photo's place from the gazetteer. A failed look-up leaves it unnamed, for a job to retry.

import { isLocated, metresBetween, MINUTE, type LatLng, type Place } from '@travel-memory/core';
import type { Context } from '../context';
import { transact, type Tx } from '../db';
import { claimTrail, summarise } from '../summaries';

const NAME_PLACES = 'name-places';
const SAME_TOWN_METRES = 500;

const nameColumns = (place: Place | null) => ({
  placeName: place?.name ?? null,
  region: place?.region ?? null,
  country: place?.country ?? null,
  townLat: place?.lat ?? null,
  townLng: place?.lng ?? null,
  placePending: 0,
});

/** With `name`, the town of that name at this position wins over a larger one nearby. */
export function placeColumns(ctx: Context, at: LatLng | null, name?: string | null) {
  if (!at) return { lat: null, lng: null, ...nameColumns(null) };
  const position = { lat: at.lat, lng: at.lng };
  try {
    const picked =
      name && ctx.places.search(name).find((town) => metresBetween(town, at) < SAME_TOWN_METRES);
    return { ...position, ...nameColumns(picked || ctx.places.near(at)) };
  } catch (error) {
    ctx.log.warn({ err: error }, 'A place could not be named, and will be tried again');
    return { ...position, ...nameColumns(null), placePending: 1 };
  }
}

export async function retryNaming(
  ctx: Context,
  tx: Tx,
  trailId: string,
  photos: { placePending: number }[],
) {
  if (photos.some((photo) => photo.placePending))
    await ctx.jobs.enqueue(tx, NAME_PLACES, trailId, MINUTE);
}

export function handleNaming(ctx: Context) {
  ctx.jobs.handle<string>(NAME_PLACES, (trailId) =>
    transact(ctx.db, async (tx) => {
      await claimTrail(tx, trailId);
      const photos = await tx
        .selectFrom('photos')
        .select(['id', 'albumId', 'lat', 'lng'])
        .where('trailId', '=', trailId)
        .where('placePending', '=', 1)
        .execute();
      for (const photo of photos.filter(isLocated))
        await tx
          .updateTable('photos')
          .set(nameColumns(ctx.places.near(photo)))
          .where('id', '=', photo.id)
          .execute();
      await summarise(
        tx,
        trailId,
        photos.map(({ albumId }) => albumId),
      );
    }),
  );
}
