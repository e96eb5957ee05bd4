// The columns that follow from a photo's place: what others are shown, and what homes are found by.

import {
  cellKey,
  DAY,
  hidesPlace,
  isLocated,
  isTimeGuessed,
  localDayOf,
  parseClock,
} from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { updateEach, type Row, type Tx } from '../../foundation/db';
import { forgetStopNames } from './stopNames';

const SOURCES = [
  'uploaderId',
  'placedBy',
  'lat',
  'lng',
  'district',
  'townLat',
  'townLng',
  'placePrivacy',
  'takenAt',
  'utcOffsetMinutes',
  'timeSource',
  'localTime',
  'placeStale',
] as const;
const DERIVED = [
  'placeHidden',
  'shownLat',
  'shownLng',
  'shownDistrict',
  'placerId',
  'cell',
  'day',
] as const;
export const PLACE_COLUMNS = ['id', ...SOURCES, ...DERIVED] as const;

type Source = Pick<Row<'photos'>, (typeof SOURCES)[number]>;
export type PlaceRow = Pick<Row<'photos'>, (typeof PLACE_COLUMNS)[number]>;

/**
 * The day that a photo adds to its spot. Nothing that another person can change counts, or they
 * could make up the days that a hidden photo lacks, and so find it.
 */
function countedDay(photo: Source, ownerId: string) {
  if (photo.placeStale) return null;
  if (isTimeGuessed(photo) || (photo.placedBy ?? photo.uploaderId) !== photo.uploaderId)
    return null;
  if (photo.timeSource !== 'manual' || photo.uploaderId === ownerId) return localDayOf(photo);
  const clock = parseClock(photo.localTime);
  return clock === null ? null : Math.floor(clock / DAY);
}

export function shownColumns(photo: Source, ownerId: string) {
  const located = isLocated(photo);
  const hidden = located && hidesPlace(photo.placePrivacy);
  return {
    placeHidden: Number(hidden),
    shownLat: hidden ? photo.townLat : photo.lat,
    shownLng: hidden ? photo.townLng : photo.lng,
    shownDistrict: hidden ? null : photo.district,
    placerId: located ? (photo.placedBy ?? photo.uploaderId) : null,
    cell: located ? cellKey(photo) : null,
    day: located ? countedDay(photo, ownerId) : null,
  };
}

/** Writes those columns, with the privacy behind them. `photos` are brought up to date too. */
export async function storeShown(ctx: Context, tx: Tx, ownerId: string, photos: PlaceRow[]) {
  const patches = photos.flatMap((photo) => {
    const shown = shownColumns(photo, ownerId);
    if (DERIVED.every((column) => shown[column] === photo[column])) return [];
    Object.assign(photo, shown);
    return { id: photo.id, patch: Object.assign(shown, { placePrivacy: photo.placePrivacy }) };
  });
  await updateEach(ctx.engine, tx, 'photos', patches);
  await forgetStopNames(
    tx,
    patches.flatMap(({ id, patch }) => (patch.placeHidden ? id : [])),
  );
}
