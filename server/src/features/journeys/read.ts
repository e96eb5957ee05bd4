// Reads trails' photos as anyone may see them. No true position of a hidden photo is ever read.

import {
  gradeOf,
  markStacks,
  markStale,
  type JourneyPhoto,
  type PlaceName,
} from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { readBulk, type Row } from '../../foundation/db';

export type JourneyTrail = Pick<Row<'trails'>, 'id' | 'ownerId' | 'version' | 'photoCount'>;

const COLUMNS = [
  'id',
  'trailId',
  'albumId',
  'uploaderId',
  'takenAt',
  'utcOffsetMinutes',
  'timeSource',
  'shownLat',
  'shownLng',
  'shownDistrict',
  'placeHidden',
  'placeName',
  'placeNear',
  'region',
  'country',
  'width',
  'height',
  'color',
  'caption',
  'coverScore',
  'likeness',
  'starred',
  'uploading',
  'stopName',
  'placeStale',
] as const;

type PhotoRow = Pick<Row<'photos'>, (typeof COLUMNS)[number]>;

export async function readRows(ctx: Context, trailIds: string[]): Promise<Map<string, PhotoRow[]>> {
  const query = ctx.db
    .selectFrom('photos')
    .select(COLUMNS)
    .where('trailId', 'in', trailIds)
    .where('withheld', '=', 0)
    .orderBy('trailId')
    .orderBy('takenAt')
    .orderBy('createdAt')
    .orderBy('id');
  const byTrail = new Map(trailIds.map((id) => [id, [] as PhotoRow[]]));
  for (const row of await readBulk(ctx, query, COLUMNS)) byTrail.get(row.trailId)?.push(row);
  return byTrail;
}

export function toJourney(rows: PhotoRow[]): JourneyPhoto[] {
  // Neighbours in one place share one object, so that later steps can compare them by identity.
  let place: PlaceName | undefined;
  const placeOf = ({ placeName: name, region, country, placeNear, placeHidden }: PhotoRow) => {
    if (name === null) return null;
    const near = placeNear === 1 && !placeHidden;
    const same = place?.name === name && place.region === region && place.country === country;
    if (!same || !!place?.near !== near) place = { name, region, country, ...(near && { near }) };
    return place ?? null;
  };

  const photos = rows.map((row): JourneyPhoto => ({
    id: row.id,
    albumId: row.albumId,
    uploaderId: row.uploaderId,
    takenAt: row.takenAt,
    utcOffsetMinutes: row.utcOffsetMinutes,
    timeSource: row.timeSource,
    lat: row.shownLat,
    lng: row.shownLng,
    place: placeOf(row),
    district: row.shownDistrict,
    placeHidden: row.placeHidden === 1,
    width: row.width,
    height: row.height,
    color: row.color,
    caption: row.caption,
    grade: gradeOf(row.coverScore),
    starred: row.starred === 1,
    uploading: row.uploading === 1,
    stopName: row.placeHidden ? undefined : (row.stopName ?? undefined),
    stackId: undefined,
  }));
  rows.forEach((row, index) => row.placeStale && markStale(photos[index]!));
  markStacks(photos, (index) => rows[index]!.likeness);
  return photos;
}
