// The matches of a camera's clock. Two people's cameras of one model are two.

import { isDeepStrictEqual } from 'node:util';
import {
  matchedReading,
  parseClock,
  type ClockMatch,
  type ClockReading,
} from '@travel-memory/core';
import { group } from 'd3-array';
import { sql, type SqlBool } from 'kysely';
import { checkRoomBeside } from '../../foundation/allowances';
import type { Context } from '../../foundation/context';
import { hold, type Db, type Row, type Tx } from '../../foundation/db';
import { inSteps, PHOTOS_PER_STEP } from '../../foundation/jobs/steps';
import { claimTrail } from '../../foundation/summaries';
import { patchPhotos } from './change';
import { setTime, type Patch } from './patches';
import { correctionsOf } from './times';
import { listText, photosOfStep, UNDO_STEPS } from './undo';

type Photo = Row<'photos'>;
type Camera = { trailId: string; uploaderId: string; camera: string };
type Match = ClockMatch & { step: number };

/** No stored camera has an empty name, so a photo without one matches nothing. */
export const cameraOf = ({ trailId, uploaderId, camera }: Photo): Camera => ({
  trailId,
  uploaderId,
  camera: camera ?? '',
});

export const photosFrom = (db: Db, camera: Camera) =>
  db.selectFrom('photos').where((eb) => eb.and(camera));

/** The last one is in force. */
export async function matchesOf(db: Db, camera: Camera): Promise<Match[]> {
  const row = await db
    .selectFrom('cameraClocks')
    .select(['aheadOfUtc', 'utcOffsetMinutes', 'step', 'earlierMatches'])
    .where((eb) => eb.and(camera))
    .executeTakeFirst();
  if (!row) return [];
  const { earlierMatches, ...last } = row;
  return [...(JSON.parse(earlierMatches ?? '[]') as Match[]), last];
}

async function saveMatches(tx: Tx, camera: Camera, matches: Match[]) {
  await tx
    .deleteFrom('cameraClocks')
    .where((eb) => eb.and(camera))
    .execute();
  const last = matches.at(-1);
  if (!last) return;
  const earlierMatches = listText(matches.slice(-UNDO_STEPS, -1));
  await tx
    .insertInto('cameraClocks')
    .values({ ...camera, ...last, earlierMatches })
    .execute();
}

function readingUnder(photo: Photo, match?: Match): ClockReading | undefined {
  const clock = parseClock(photo.localTime);
  return match && clock !== null ? matchedReading(clock, match) : undefined;
}

/** A time that was shifted after a match still has its zone, and is no longer its reading. */
function comesFrom(match: Match | undefined, photo: Photo, reading?: ClockReading) {
  const matched = readingUnder(photo, match);
  return !!matched && isDeepStrictEqual({ step: 0, ...reading }, matched);
}

/** With neither match, all are dropped. `restored` is in force again once `undone` is gone. */
type ClockChange = { set?: Match; undone?: Match; restored?: Match };
type Work = { camera: Camera; change: ClockChange; after?: Pick<Photo, 'localTime' | 'id'> };

function patchUnder({ set, undone, restored }: ClockChange, photo: Photo): Patch {
  const readings = correctionsOf(photo);
  if (set) {
    const reading = readingUnder(photo, set);
    // One that was uploaded while the steps ran has it already.
    const needed = reading && !comesFrom(set, photo, readings.at(-1));
    return needed ? setTime(photo, reading, set.step) : {};
  }
  if (!undone) return { timeCorrections: listText(readings.filter((each) => !each.matchedZone)) };
  // A photo that came after the match never had the one before.
  const instead = readingUnder(photo, restored) ?? [];
  const kept = readings.flatMap((reading, index) =>
    comesFrom(undone, photo, reading) ? (index === 0 ? instead : []) : reading,
  );
  return { timeCorrections: listText(kept) };
}

/** No match applies to a photo without a clock reading. */
const clockedPhotos = (db: Db, camera: Camera) =>
  photosFrom(db, camera).where('localTime', 'is not', null);

const applyInSteps = inSteps<Work>('camera-clock', async (ctx, tx, { camera, change, after }) => {
  await hold(tx, { trails: [camera.trailId] });
  const photos = await clockedPhotos(tx, camera)
    .selectAll()
    .where(sql<SqlBool>`("localTime", "id") > (${after?.localTime ?? ''}, ${after?.id ?? ''})`)
    .orderBy('localTime')
    .orderBy('id')
    .limit(PHOTOS_PER_STEP)
    .execute();
  if (photos.length === 0) return;
  await claimTrail(tx, camera.trailId);
  await patchPhotos(ctx, tx, camera.trailId, photos, (photo) => patchUnder(change, photo));
  const last = photos[PHOTOS_PER_STEP - 1];
  return last && { camera, change, after: { localTime: last.localTime, id: last.id } };
});

export const clockedIds = async (db: Db, camera: Camera) =>
  (await clockedPhotos(db, camera).select('id').execute()).map(({ id }) => id);

/** For the camera's photos in the trail and its later uploads. */
export async function setCameraClock(ctx: Context, tx: Tx, camera: Camera, clock: ClockMatch) {
  const { trailId, uploaderId } = camera;
  const clocks = tx.selectFrom('cameraClocks').where((eb) => eb.and({ trailId, uploaderId }));
  await checkRoomBeside('cameraClocks', clocks.where('camera', '!=', camera.camera));
  const { version: step } = await tx
    .selectFrom('trails')
    .select('version')
    .where('id', '=', trailId)
    .executeTakeFirstOrThrow();
  const match = { ...clock, step };
  await saveMatches(tx, camera, [...(await matchesOf(tx, camera)), match]);
  await applyInSteps(ctx, tx, { camera, change: { set: match } });
}

/** Drops every match, and whatever was shifted from one. */
export async function resetCameraClock(ctx: Context, tx: Tx, camera: Camera) {
  await saveMatches(tx, camera, []);
  await applyInSteps(ctx, tx, { camera, change: {} });
}

/**
 * Takes back a step of time corrections. A match goes for its whole camera, later uploads included,
 * and the match before it is in force again. Answers with the photos that changed.
 */
export async function undoTime(
  ctx: Context,
  tx: Tx,
  trailId: string,
  chosen: Photo[],
  step?: number,
) {
  const lastOf = (photo: Photo) => correctionsOf(photo).at(-1);
  const undone = new Map<Photo, ClockReading[]>();
  const unmatched: string[][] = [];
  const byCamera = group(photosOfStep(chosen, lastOf, step), (photo) =>
    JSON.stringify(cameraOf(photo)),
  );
  for (const photos of byCamera.values()) {
    const camera = cameraOf(photos[0]!);
    const matches = await matchesOf(tx, camera);
    const match = matches.pop();
    if (!photos.some((photo) => comesFrom(match, photo, lastOf(photo)))) {
      for (const photo of photos) undone.set(photo, correctionsOf(photo).slice(0, -1));
      continue;
    }
    await saveMatches(tx, camera, matches);
    await applyInSteps(ctx, tx, { camera, change: { undone: match, restored: matches.at(-1) } });
    unmatched.push(await clockedIds(tx, camera));
  }
  const ids = await patchPhotos(ctx, tx, trailId, [...undone.keys()], (photo) => ({
    timeCorrections: listText(undone.get(photo) ?? []),
  }));
  return ids.concat(unmatched.flat());
}
