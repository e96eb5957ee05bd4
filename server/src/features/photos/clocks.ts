// The matches of a camera's clock. Two people's cameras of one model are two.

import { isDeepStrictEqual } from 'node:util';
import {
  matchedReading,
  parseClock,
  type ClockMatch,
  type ClockReading,
} from '@travel-memory/core';
import { group } from 'd3-array';
import { checkRoomBeside } from '../../foundation/allowances';
import type { Context } from '../../foundation/context';
import type { Db, Row, Tx } from '../../foundation/db';
import { patchPhotos } from './change';
import { setTime } from './patches';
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

/** For the camera's photos in the trail and its later uploads. Answers with those that changed. */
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
  const photos = await photosFrom(tx, camera).selectAll().execute();
  return patchPhotos(ctx, tx, trailId, photos, (photo) => {
    const reading = readingUnder(photo, match);
    return reading ? setTime(photo, reading, step) : {};
  });
}

/** Drops every match, and whatever was shifted from one. */
export async function resetCameraClock(ctx: Context, tx: Tx, camera: Camera) {
  await saveMatches(tx, camera, []);
  const photos = await photosFrom(tx, camera).selectAll().execute();
  await patchPhotos(ctx, tx, camera.trailId, photos, (photo) => ({
    timeCorrections: listText(correctionsOf(photo).filter((reading) => !reading.matchedZone)),
  }));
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
    for (const photo of await photosFrom(tx, camera).selectAll().execute()) {
      // A photo that came after the match never had the one before.
      const instead = readingUnder(photo, matches.at(-1)) ?? [];
      const readings = correctionsOf(photo).flatMap((reading, index) =>
        comesFrom(match, photo, reading) ? (index === 0 ? instead : []) : reading,
      );
      undone.set(photo, readings);
    }
  }
  return patchPhotos(ctx, tx, trailId, [...undone.keys()], (photo) => ({
    timeCorrections: listText(undone.get(photo) ?? []),
  }));
}
