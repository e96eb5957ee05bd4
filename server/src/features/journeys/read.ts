// Reads trails' photos as anyone may see them. No true position of a hidden photo is ever read.

import {
  gradeOf,
  markStacks,
  markStale,
  type JourneyPhoto,
  type PlaceName,
} from '@travel-memory/core';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../foundation/context';
import { readBulk, type Row } from '../../foundation/db';

export type JourneyTrail = Pick<
  Row<'trails'>,
  'id' | 'ownerId' | 'version' | 'photoCount' | 'createdAt'
>;
export type SortKey = Pick<Row<'photos'>, 'takenAt' | 'createdAt' | 'id'>;

const COLUMNS = [
  'id',
  'createdAt',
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

const stands = (side: '>' | '<=', { takenAt, createdAt, id }: SortKey) =>
  sql<SqlBool>`("takenAt", "createdAt", "id") ${sql.raw(side)} (${takenAt}, ${createdAt}, ${id})`;

export function readRows(
  ctx: Context,
  trailId: string,
  { after, until, limit }: { after?: SortKey; until?: SortKey; limit: number },
): Promise<PhotoRow[]> {
  let query = ctx.db
    .selectFrom('photos')
    .select(COLUMNS)
    .where('trailId', '=', trailId)
    .where('withheld', '=', 0)
    .orderBy('takenAt')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit);
  if (after) query = query.where(stands('>', after));
  if (until) query = query.where(stands('<=', until));
  return readBulk(ctx, query, COLUMNS);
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
