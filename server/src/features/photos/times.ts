// Keeps stored times equal to what `resolveTimes` gives for the whole trail, reading only the
// neighbours that a change can reach.

import {
  isLocated,
  MINUTE,
  NEIGHBOUR_REACH,
  parseClock,
  resolveTimes,
  validOffset,
  type Capture,
  type CaptureTime,
  type ClockReading,
  type TimeLinks,
} from '@travel-memory/core';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../foundation/context';
import { updateEach, type Db, type Row, type Tx } from '../../foundation/db';

const LINKS = [
  { lends: 'lendsClockAt', borrows: 'borrowsClockAt' },
  { lends: 'lendsZoneAt', borrows: 'borrowsZoneAt' },
] as const;

const RECORDED = [
  'localTime',
  'offsetMinutes',
  'fileDate',
  'deviceZone',
  'timeCorrections',
  'lat',
  'lng',
  'createdAt',
] as const;
const NEIGHBOUR = [
  ...RECORDED,
  'id',
  'albumId',
  'placeStale',
  'takenAt',
  'utcOffsetMinutes',
  'borrowsClockAt',
  'borrowsZoneAt',
] as const;

export type Recorded = Pick<Row<'photos'>, (typeof RECORDED)[number]> & { placeStale?: number };
type Neighbour = Pick<Row<'photos'>, (typeof NEIGHBOUR)[number]>;

export const correctionsOf = (photo: Recorded) =>
  JSON.parse(photo.timeCorrections ?? '[]') as ClockReading[];

/** What `cameraAt` holds. */
export function cameraTimeOf(photo: Pick<Capture, 'localTime' | 'offsetMinutes'>) {
  const clock = parseClock(photo.localTime);
  return clock === null ? null : clock - (validOffset(photo.offsetMinutes) ?? 0) * MINUTE;
}

const captureOf = (ctx: Context, photo: Recorded): Capture => ({
  localTime: photo.localTime,
  offsetMinutes: photo.offsetMinutes,
  fileDate: photo.fileDate,
  deviceZone: photo.deviceZone,
  uploadedAt: photo.createdAt,
  positionZone: isLocated(photo) && !photo.placeStale ? ctx.places.zoneAt(photo) : null,
  correction: correctionsOf(photo).at(-1),
});

/** A stored photo as a correction needs it. */
export const timedOf = (ctx: Context, photo: Recorded & CaptureTime): Capture & CaptureTime =>
  Object.assign(captureOf(ctx, photo), {
    takenAt: photo.takenAt,
    utcOffsetMinutes: photo.utcOffsetMinutes,
    timeSource: photo.timeSource,
  });

/** Each photo's links, and its time among these photos alone. `settleTimes` does the rest. */
export const timesOf = (ctx: Context, photos: Recorded[]): (CaptureTime & TimeLinks)[] =>
  resolveTimes(photos.map((photo) => captureOf(ctx, photo))).map(
    ({ takenAt, utcOffsetMinutes, timeSource, links }) => ({
      takenAt,
      utcOffsetMinutes,
      timeSource,
      ...links,
    }),
  );

export function withTimes<Photo extends Recorded>(ctx: Context, photos: Photo[]) {
  // On Node 20, a spread that gains keys is many times slower.
  return timesOf(ctx, photos).map((times, index) => Object.assign({}, photos[index], times));
}

/** The lenders or borrowers from the last lender before these points to the first one after them. */
async function around(
  db: Db,
  trailId: string,
  link: (typeof LINKS)[number],
  role: 'lends' | 'borrows',
  points: (number | null)[],
): Promise<Neighbour[]> {
  const sorted = points.filter((point) => point !== null).sort((a, b) => a - b);
  const [first, last] = [sorted[0], sorted.at(-1)];
  if (first === undefined || last === undefined) return [];
  const [from, to] = [first - NEIGHBOUR_REACH, last + NEIGHBOUR_REACH];
  const lender = sql.id('lender', link.lends);
  const lenders = sql`select ${lender} from "photos" as "lender" where "lender"."trailId" = ${trailId}`;
  return db
    .selectFrom('photos')
    .select(NEIGHBOUR)
    .where('trailId', '=', trailId)
    .where(
      sql<SqlBool>`${sql.id(link[role])}
        between coalesce((${lenders} and ${lender} >= ${from} and ${lender} < ${first} order by 1 desc limit 1), ${from})
        and coalesce((${lenders} and ${lender} > ${last} and ${lender} <= ${to} order by 1 limit 1), ${to})`,
    )
    .execute();
}

/** The times of these photos among the trail's stored ones, in the order given. */
export async function timesInTrail<
  Photo extends Recorded & Pick<TimeLinks, 'borrowsClockAt' | 'borrowsZoneAt'>,
>(ctx: Context, db: Db, trailId: string, photos: Photo[]) {
  let all: Recorded[] = photos;
  for (const link of LINKS)
    all = all.concat(
      await around(
        db,
        trailId,
        link,
        'lends',
        photos.map((photo) => photo[link.borrows]),
      ),
    );
  return timesOf(ctx, all).slice(0, photos.length);
}

/**
 * Call once rows are written: `written` as they now are, and `replaced` as they were before a change
 * or deletion. Answers with the photos whose time this moved.
 */
export async function settleTimes(
  ctx: Context,
  tx: Tx,
  trailId: string,
  { written = [], replaced = [] }: { written?: (Neighbour & TimeLinks)[]; replaced?: TimeLinks[] },
): Promise<Neighbour[]> {
  const unsettled = new Map<string, Neighbour>();
  for (const link of LINKS) {
    const lent = [...written, ...replaced].map((photo) => photo[link.lends]);
    const own = written.filter((photo) => photo[link.borrows] !== null);
    for (const photo of [...own, ...(await around(tx, trailId, link, 'borrows', lent))])
      unsettled.set(photo.id, photo);
  }

  const photos = [...unsettled.values()];
  const times = await timesInTrail(ctx, tx, trailId, photos);
  const moved = photos.flatMap((photo, index) => {
    const { takenAt, utcOffsetMinutes } = times[index] ?? photo;
    const stays = photo.takenAt === takenAt && photo.utcOffsetMinutes === utcOffsetMinutes;
    return stays ? [] : { ...photo, patch: { takenAt, utcOffsetMinutes } };
  });
  await updateEach(ctx.engine, tx, 'photos', moved);
  return moved;
}
