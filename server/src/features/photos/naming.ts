// Names a photo's place from the gazetteer. A failed look-up leaves it unnamed, for a job to retry.

import { setImmediate as nextTurn } from 'node:timers/promises';
import { isLocated, MINUTE, type LatLng } from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { chunksOf, transact, updateEach, type Db, type Row, type Tx } from '../../foundation/db';
import { UNNAMED, type Naming } from '../../foundation/places';
import { claimTrail, summarise } from '../../foundation/summaries';
import { settlePlaces } from '../homes';
import { visitTrails } from './everyTrail';
import { settleTimes, timesOf } from './times';

const NAME_PLACES = 'name-places';
/** A migration asks for this when the gazetteer's names or time zones have changed. */
const RENAME_PLACES = 'rename-places';
const TRAILS_PER_JOB = 100;
const PHOTOS_PER_STEP = 500;
const LOOK_UPS_PER_TURN = 100;

const nameColumns = ({ place, town, district }: Naming) => ({
  placeName: place?.name ?? null,
  placeNear: Number(place?.near ?? false),
  district,
  region: place?.region ?? null,
  country: place?.country ?? null,
  townLat: town?.lat ?? null,
  townLng: town?.lng ?? null,
  placePending: 0,
});
const NAME_COLUMNS = Object.keys(nameColumns(UNNAMED)) as (keyof ReturnType<typeof nameColumns>)[];

/** With `name`, the town of that name at this position wins over a larger one nearby. */
export function placeColumns(ctx: Context, at: LatLng | null, name?: string | null) {
  if (!at) return { lat: null, lng: null, ...nameColumns(UNNAMED) };
  const position = { lat: at.lat, lng: at.lng };
  try {
    return { ...position, ...nameColumns(ctx.places.name(at, name)) };
  } catch (error) {
    ctx.log.warn({ err: error }, 'A place could not be named, and will be tried again');
    return { ...position, ...nameColumns(UNNAMED), placePending: 1 };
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

const differs = <Stored>(row: Stored, patch: Partial<Stored>) =>
  (Object.keys(patch) as (keyof Stored)[]).some((column) => patch[column] !== row[column]);

type Names = Pick<Row<'photos'>, (typeof NAME_COLUMNS)[number]>;

/** A hidden photo keeps the town that others have seen: a second one would show where the two meet. */
function hiddenNames(seen: Names, now: Names): Partial<Names> {
  const same =
    seen.townLat === null
      ? seen.placeName === now.placeName
      : seen.townLat === now.townLat && seen.townLng === now.townLng;
  return seen.placePending || same ? now : {};
}

/** The trail's photos whose names are not those that the gazetteer gives now, with the new ones. */
async function misnamed(ctx: Context, db: Db, trailId: string, pause?: () => Promise<void>) {
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'albumId', 'lat', 'lng', 'placedBy', 'placeHidden', ...NAME_COLUMNS])
    .where('trailId', '=', trailId)
    .execute();
  const found = [];
  for (const chunk of chunksOf(photos.filter(isLocated), LOOK_UPS_PER_TURN)) {
    for (const photo of chunk) {
      const picked = photo.placedBy && (photo.district ?? photo.placeName);
      const now = nameColumns(ctx.places.name(photo, picked));
      const patch = photo.placeHidden ? hiddenNames(photo, now) : now;
      if (differs(photo, patch)) found.push({ ...photo, patch });
    }
    await pause?.();
  }
  return found;
}

async function nameAgain(ctx: Context, trailId: string) {
  // This first pass lets requests through, and leaves its look-ups cached for the transaction.
  if ((await misnamed(ctx, ctx.db, trailId, nextTurn)).length === 0) return;
  await transact(ctx.db, async (tx) => {
    await claimTrail(tx, trailId);
    const photos = await misnamed(ctx, tx, trailId);
    await updateEach(ctx.engine, tx, 'photos', photos);
    await settlePlaces(
      ctx,
      tx,
      trailId,
      photos.map(({ id }) => id),
    );
    await summarise(
      tx,
      trailId,
      photos.map(({ albumId }) => albumId),
    );
  });
}

/** Gives the located photos of a trail the times that today's zones imply, a step at a time. */
async function timeAgain(ctx: Context, trailId: string) {
  const located = await ctx.db
    .selectFrom('photos')
    .select('id')
    .where('trailId', '=', trailId)
    .where('lat', 'is not', null)
    .execute();
  async function mistimed(db: Db, ids: string[]) {
    const photos = await db.selectFrom('photos').selectAll().where('id', 'in', ids).execute();
    return timesOf(ctx, photos)
      .map((patch, index) => ({ id: photos[index]!.id, before: photos[index]!, patch }))
      .filter(({ before, patch }) => differs(before, patch));
  }
  for (const ids of chunksOf(
    located.map(({ id }) => id),
    PHOTOS_PER_STEP,
  )) {
    await nextTurn();
    if ((await mistimed(ctx.db, ids)).length === 0) continue;
    await transact(ctx.db, async (tx) => {
      await claimTrail(tx, trailId);
      const edits = await mistimed(tx, ids);
      await updateEach(ctx.engine, tx, 'photos', edits);
      const replaced = edits.map(({ before }) => before);
      const written = edits.map(({ before, patch }) => ({ ...before, ...patch }));
      const moved = await settleTimes(ctx, tx, trailId, { written, replaced });
      await summarise(
        tx,
        trailId,
        [...written, ...moved].map(({ albumId }) => albumId),
      );
    });
  }
}

export function handleNaming(ctx: Context) {
  ctx.jobs.handle<string>(NAME_PLACES, (trailId) => nameAgain(ctx, trailId));

  ctx.jobs.handle<string>(RENAME_PLACES, (afterId) =>
    visitTrails(ctx, { job: RENAME_PLACES, afterId, size: TRAILS_PER_JOB }, async (id) => {
      await nameAgain(ctx, id);
      await timeAgain(ctx, id);
    }),
  );
}
