// A home is found from the photos at it, so a change to those could uncover it, or test where it is.
// What is concealed is therefore written down first, wherever more than one person has placed photos.

import {
  DAY,
  HOME_SPREAD_DAYS,
  homesOf,
  isLocated,
  placeKey,
  type LatLng,
} from '@travel-memory/core';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../foundation/context';
import { afterCommit, chunksOf, readBulk, type Row, type Tx } from '../../foundation/db';

const COLUMNS = [
  'id',
  'uploaderId',
  'placedBy',
  'takenAt',
  'utcOffsetMinutes',
  'timeSource',
  'lat',
  'lng',
  'townLat',
  'townLng',
  'placePrivacy',
] as const;

const photosOf = (tx: Tx, trail: Row<'trails'>) =>
  tx.selectFrom('photos').where('trailId', '=', trail.id);

/** The photos that only the rule for homes conceals, each with its reason. */
async function concealed(ctx: Context, tx: Tx, trail: Row<'trails'>, actorId: string) {
  if (trail.visibility !== 'public') return [];
  const located = photosOf(tx, trail).where('lat', 'is not', null);
  const another = await located
    .select('id')
    .where((eb) => eb('uploaderId', '!=', actorId).or('placedBy', '!=', actorId))
    .limit(1)
    .executeTakeFirst();
  if (!another) return [];

  const photos = await readBulk({ db: tx, engine: ctx.engine }, located.select(COLUMNS), COLUMNS);
  const homes = homesOf(photos, trail.ownerId, ctx.places.adjoins);
  return photos
    .filter(isLocated)
    .filter((photo) => photo.placePrivacy === 'auto')
    .map((photo) => ({ photo, reason: homes(photo) }));
}

async function mark(tx: Tx, found: { photo: { id: string } }[], placePrivacy: 'home' | 'hidden') {
  for (const ids of chunksOf(found.map(({ photo }) => photo.id)))
    await tx.updateTable('photos').set({ placePrivacy }).where('id', 'in', ids).execute();
}

/** Call before photos are changed or deleted, or the trail stops being public. */
export async function keepHomesHidden(ctx: Context, tx: Tx, trail: Row<'trails'>, actorId: string) {
  const found = await concealed(ctx, tx, trail, actorId);
  const atHome = found.filter(({ reason }) => reason === 'home');
  const others = found.filter(
    ({ photo, reason }) => reason === 'near' && photo.uploaderId !== actorId,
  );
  await mark(tx, atHome, 'home');
  await mark(tx, others, 'hidden');
}

/** Local dates can be two days further apart than the instants. */
const isShort = ({ startAt, endAt }: Pick<Row<'trails'>, 'startAt' | 'endAt'>) =>
  (endAt ?? 0) - (startAt ?? 0) < (HOME_SPREAD_DAYS - 3) * DAY;

/** Judged by towns and dates alone: were it by positions, an upload's speed would give a home away. */
async function mayBeNearHome(ctx: Context, tx: Tx, trail: Row<'trails'>, at: LatLng) {
  // Photos that are left out still count, and are in no summary.
  if (await photosOf(tx, trail).select('id').where('withheld', '=', 1).limit(1).executeTakeFirst())
    return true;
  if (isShort(trail)) return false;
  const towns = ctx.places.nextDoor(at);
  if (!towns?.every((town) => town !== null)) return true;
  const stay = await tx
    .selectFrom('albumPlaces')
    .innerJoin('albums', 'albums.id', 'albumPlaces.albumId')
    .select((eb) => [eb.fn.min('startAt').as('startAt'), eb.fn.max('endAt').as('endAt')])
    .where('albumPlaces.trailId', '=', trail.id)
    .where('placeKey', 'in', towns.map(placeKey))
    .executeTakeFirstOrThrow();
  return !isShort(stay);
}

/** Per trail: who has been uploading since its homes were marked, and the version that made. */
const runs = new LRUCache<string, { actorId: string; version: number }>({ max: 1000 });

/** Call before a photo is added. That uncovers nothing, so only the homes themselves are marked. */
export async function markHomes(
  ctx: Context,
  tx: Tx,
  trail: Row<'trails'>,
  actorId: string,
  at: LatLng | null,
) {
  if (trail.visibility !== 'public') return;
  // A home that someone's own uploads complete is no secret from them, so a batch needs one look.
  const run = runs.get(trail.id);
  if (run?.actorId !== actorId || run.version !== trail.version - 1) {
    if (!at || !(await mayBeNearHome(ctx, tx, trail, at))) return;
    const found = await concealed(ctx, tx, trail, actorId);
    await mark(
      tx,
      found.filter(({ reason }) => reason === 'home'),
      'home',
    );
  }
  afterCommit(tx, () => runs.set(trail.id, { actorId, version: trail.version }));
}
