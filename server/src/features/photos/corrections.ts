// One correction for a whole selection of photos.

import {
  correctionsApi,
  datesForUndated,
  isTimeGuessed,
  parseClock,
  rezonedReading,
  shiftedReading,
  typedReading,
  zoneRules,
  type Correction,
} from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import type { Row, Tx } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import { patchPhotos } from './change';
import { undoTime } from './clocks';
import { correctionOfAnySize } from './manyCorrections';
import { placeColumns } from './naming';
import { removePlace, setPlace, setTime, undoablePlace, undoPlace, type Patch } from './patches';
import { changePrivacy, isPrivacyChange, type PrivacyChange } from './privacy';
import { nameStop, undoName } from './stopNames';
import { timedOf } from './times';
import { photosOfStep } from './undo';

type Photo = Row<'photos'>;
type Request = {
  userId: string;
  photoIds: string[];
  correction: Exclude<Correction, { action: 'undoTime' } | PrivacyChange>;
  step: number;
};

async function tripEnds(tx: Tx, trailId: string) {
  const trail = await tx
    .selectFrom('trails')
    .select(['knownStartAt', 'knownStartOffsetMinutes', 'knownEndAt', 'knownEndOffsetMinutes'])
    .where('id', '=', trailId)
    .executeTakeFirstOrThrow();
  return (['knownStart', 'knownEnd'] as const).flatMap((end) => {
    const takenAt = trail[`${end}At`];
    return takenAt === null ? [] : { takenAt, utcOffsetMinutes: trail[`${end}OffsetMinutes`] ?? 0 };
  });
}

async function clocksForUndated(tx: Tx, photos: Photo[], from: 'names' | 'album') {
  const guessed = photos
    .filter(isTimeGuessed)
    .sort((a, b) => a.takenAt - b.takenAt || a.createdAt - b.createdAt);
  const clocks = new Map<string, number | null | undefined>();
  const ends = guessed[0] ? await tripEnds(tx, guessed[0].trailId) : [];
  for (const albumId of new Set(guessed.map((photo) => photo.albumId))) {
    const undated = guessed.filter((photo) => photo.albumId === albumId);
    const dated = await tx
      .selectFrom('photos')
      .select(['takenAt', 'utcOffsetMinutes'])
      .where('albumId', '=', albumId)
      .where('withheld', '=', 0)
      .where('timeSource', 'in', ['exif', 'manual'])
      .execute();
    const dates = datesForUndated(undated, dated, from, ends);
    undated.forEach(({ id }, index) => clocks.set(id, dates[index]));
  }
  return clocks;
}

async function patcherFor(
  ctx: Context,
  tx: Tx,
  photos: Photo[],
  { userId, photoIds, correction, step }: Request,
): Promise<(photo: Photo) => Patch> {
  switch (correction.action) {
    case 'setTime': {
      const clock = parseClock(correction.localTime)!;
      return (photo) => setTime(photo, typedReading(timedOf(ctx, photo), clock), step);
    }
    case 'shift':
      return (photo) =>
        setTime(photo, shiftedReading(timedOf(ctx, photo), correction.milliseconds), step);
    case 'setZone':
      return (photo) =>
        setTime(photo, rezonedReading(timedOf(ctx, photo), correction.zone, correction.keep), step);
    case 'dateFromNames':
    case 'dateFromAlbum': {
      const clocks = await clocksForUndated(
        tx,
        photos,
        correction.action === 'dateFromNames' ? 'names' : 'album',
      );
      return (photo) => {
        const clock = clocks.get(photo.id);
        return typeof clock === 'number'
          ? setTime(photo, typedReading(timedOf(ctx, photo), clock), step)
          : {};
      };
    }
    case 'setPlace': {
      const place = placeColumns(ctx, correction, correction.name);
      return (photo) => setPlace(photo, userId, place, step);
    }
    case 'setEachPlace': {
      const positions = new Map(photoIds.map((id, index) => [id, correction.positions[index]]));
      return (photo) =>
        setPlace(photo, userId, placeColumns(ctx, positions.get(photo.id) ?? null), step);
    }
    case 'removePlace':
      return (photo) => removePlace(ctx, photo);
    case 'nameStop':
      return (photo) => nameStop(photo, correction.name, step);
    case 'undoName':
      return undoName(photos, correction.step);
    case 'undoPlace': {
      const lastOf = (photo: Photo) => undoablePlace(photo, userId);
      const undone = new Set(photosOfStep(photos, lastOf, correction.step));
      return (photo) => (undone.has(photo) ? undoPlace(ctx, photo, userId) : {});
    }
  }
}

const correct = correctionOfAnySize(async (ctx, tx, photos, request) => {
  const { trailId, userId, correction } = request;
  if (correction.action === 'undoTime') return undoTime(ctx, tx, trailId, photos, correction.step);
  if (isPrivacyChange(correction))
    return changePrivacy(ctx, tx, trailId, photos, { userId, ...correction });
  const patchOf = await patcherFor(ctx, tx, photos, { ...request, correction });
  return patchPhotos(ctx, tx, trailId, photos, patchOf);
});

export const correctionRoutes: Feature = (route, ctx) => {
  route(correctionsApi.correctPhotos, allow.viewTrail, (call) => correct(ctx, call));

  route(correctionsApi.findZones, allow.member, async ({ userId, query }) => {
    await ctx.throttle('search', userId);
    const zones = zoneRules();
    const items = ctx.places.search(query.q).map((town) => {
      const { zone } = ctx.places.zoneAt(town);
      return { ...town, zone, offsetMinutes: zones.atInstant(zone, Date.parse(query.at)) };
    });
    return { items, nextCursor: null };
  });
};
