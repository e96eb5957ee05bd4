// Keeps `placeStale` equal to what `staleFixes` gives for each uploader's photos in a trail. Only
// what their own cameras recorded counts. Nobody else's position has a say, and no corrected time:
// by shifting one until the verdict turns, a trail's owner could measure the way to a hidden place.

import {
  metresBetween,
  MINUTE,
  STALE_METRES,
  STALE_REACH,
  staleFixes,
  zoneRules,
} from '@travel-memory/core';
import { extent, rollup } from 'd3-array';
import type { Context } from '../../foundation/context';
import { chunksOf, updateEach, type Db, type Row, type Tx } from '../../foundation/db';
import { summarise } from '../../foundation/summaries';
import { settlePlaces } from '../homes';
import { settleTimes, timesOf } from './times';

const RECORDED = ['camera', 'cameraAt', 'gpsAt', 'offsetMinutes', 'lat', 'lng'] as const;

type Recorded = Pick<Row<'photos'>, (typeof RECORDED)[number]>;
type Located = Recorded & { cameraAt: number; lat: number; lng: number };
type Camera = { trailId: string; uploaderId: string };

const hasFix = <Photo extends Recorded>(photo: Photo): photo is Photo & Located =>
  photo.cameraAt !== null && photo.lat !== null && photo.lng !== null;

function staleAmong<Photo extends Recorded>(ctx: Context, photos: Photo[]): Set<Photo> {
  const fixes = photos.filter(hasFix).map((photo) => {
    const { camera, cameraAt, gpsAt, lat, lng } = photo;
    const tagged = photo.offsetMinutes !== null;
    return {
      photo,
      camera,
      cameraAt,
      gpsAt,
      lat,
      lng,
      tagged,
      // Only a disputed fix is asked for this.
      get takenAt() {
        if (tagged) return cameraAt;
        return cameraAt - zoneRules().atClock(ctx.places.zoneAt(photo).zone, cameraAt) * MINUTE;
      },
    };
  });
  return new Set([...staleFixes(fixes)].map(({ photo }) => photo));
}

/** A place that was set by hand is neither judged nor heard. */
const fixesBetween = (db: Db, { trailId, uploaderId }: Camera, from: number, to: number) =>
  db
    .selectFrom('photos')
    .where('trailId', '=', trailId)
    .where('uploaderId', '=', uploaderId)
    .where('cameraAt', '>=', from)
    .where('cameraAt', '<=', to)
    .where('lat', 'is not', null)
    .where('placedBy', 'is', null);

/** Most photos are taken within one small box, where no fix can contradict another. */
async function isQuiet(fixes: ReturnType<typeof fixesBetween>): Promise<boolean> {
  const box = await fixes
    .select(({ fn }) => [
      fn.min<number | null>('lat').as('south'),
      fn.max<number>('lat').as('north'),
      fn.min<number>('lng').as('west'),
      fn.max<number>('lng').as('east'),
      fn.max<number>('placeStale').as('stale'),
    ])
    .executeTakeFirstOrThrow();
  if (box.south === null) return true;
  // A degree of longitude is nowhere longer than at the equator.
  const corner = { lat: box.north - box.south, lng: Math.min(180, box.east - box.west) };
  return !box.stale && corner.lat < 1 && metresBetween({ lat: 0, lng: 0 }, corner) < STALE_METRES;
}

/** The ids of the photos whose verdict a change between these times has turned. */
async function misjudged(ctx: Context, db: Db, camera: Camera, first: number, last: number) {
  const within = (reach: number) => fixesBetween(db, camera, first - reach, last + reach);
  if (await isQuiet(within(2 * STALE_REACH))) return [];
  const photos = await within(2 * STALE_REACH)
    .select(['id', 'placeStale', 'placeConfirmed', ...RECORDED])
    .$narrowType<{ cameraAt: number }>()
    .execute();
  const stale = staleAmong(ctx, photos);
  return photos
    .filter(({ cameraAt }) => cameraAt >= first - STALE_REACH && cameraAt <= last + STALE_REACH)
    .filter((photo) => photo.placeStale !== Number(stale.has(photo) && !photo.placeConfirmed))
    .map(({ id }) => id);
}

type Changed = Pick<Row<'photos'>, 'uploaderId' | 'cameraAt'> &
  Partial<Pick<Row<'photos'>, 'id' | 'placeStale' | 'placedBy' | 'lat'>>;

/** Call after `settleTimes`, with the photos that were added, deleted or given another place. */
export async function settleFixes(ctx: Context, tx: Tx, trailId: string, changed: Changed[]) {
  const turned = changed.flatMap(({ id, placeStale, placedBy, lat }) =>
    id && placeStale && (placedBy || lat === null) ? id : [],
  );
  const spans = rollup(
    changed,
    (photos) => extent(photos, (photo) => photo.cameraAt),
    (photo) => photo.uploaderId,
  );
  const ids = [turned];
  for (const [uploaderId, [first, last]] of spans)
    if (first !== undefined)
      ids.push(await misjudged(ctx, tx, { trailId, uploaderId }, first, last));

  for (const chunk of chunksOf(ids.flat())) {
    const replaced = await tx.selectFrom('photos').selectAll().where('id', 'in', chunk).execute();
    const written = replaced.map((photo) => ({ ...photo, placeStale: 1 - photo.placeStale }));
    const edits = timesOf(ctx, written).map((times, index) => {
      const { id, placeStale } = Object.assign(written[index]!, times);
      return { id, patch: { ...times, placeStale } };
    });
    await updateEach(ctx.engine, tx, 'photos', edits);
    const moved = await settleTimes(ctx, tx, trailId, { written, replaced });
    await settlePlaces(ctx, tx, trailId, chunk);
    const albumIds = [...written, ...moved].map(({ albumId }) => albumId);
    await summarise(tx, trailId, albumIds);
  }
}

/** Which of these would be stale if they were all uploaded now. Stores nothing. */
export async function staleIfAdded<Photo extends Recorded>(
  ctx: Context,
  { trailId, uploaderId }: { trailId: string | null; uploaderId: string },
  photos: Photo[],
): Promise<Set<Recorded>> {
  const [first, last] = extent(photos, (photo) => photo.cameraAt);
  const stored =
    trailId && first !== undefined
      ? await fixesBetween(ctx.db, { trailId, uploaderId }, first - STALE_REACH, last + STALE_REACH)
          .select(RECORDED)
          .execute()
      : [];
  return staleAmong<Recorded>(ctx, [...photos, ...stored]);
}
