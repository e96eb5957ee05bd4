// Reads trails' photos and conceals them. No true position of a hidden photo gets past this file.

import {
  homesOf,
  noHomes,
  shownPosition,
  type Homes,
  type JourneyPhoto,
  type PlaceName,
} from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { readBulk, type Row } from '../../foundation/db';

export type JourneyTrail = Pick<
  Row<'trails'>,
  'id' | 'ownerId' | 'version' | 'visibility' | 'photoCount'
>;

export type Journey = { photos: JourneyPhoto[]; homes: Homes };

const COLUMNS = [
  'id',
  'trailId',
  'albumId',
  'uploaderId',
  'takenAt',
  'utcOffsetMinutes',
  'timeSource',
  'lat',
  'lng',
  'placeName',
  'district',
  'region',
  'country',
  'townLat',
  'townLng',
  'placePrivacy',
  'placedBy',
  'width',
  'height',
  'color',
  'caption',
  'withheld',
] as const;

type PhotoRow = Pick<Row<'photos'>, (typeof COLUMNS)[number]>;

export async function readRows(ctx: Context, trailIds: string[]): Promise<Map<string, PhotoRow[]>> {
  const query = ctx.db
    .selectFrom('photos')
    .select(COLUMNS)
    .where('trailId', 'in', trailIds)
    .orderBy('trailId')
    .orderBy('withheld')
    .orderBy('takenAt')
    .orderBy('createdAt')
    .orderBy('id');
  const byTrail = new Map(trailIds.map((id) => [id, [] as PhotoRow[]]));
  for (const row of await readBulk(ctx, query, COLUMNS)) byTrail.get(row.trailId)?.push(row);
  return byTrail;
}

export function toJourney(ctx: Context, trail: JourneyTrail, rows: PhotoRow[]): Journey {
  // Photos that are left out still count, or blocking a flatmate would reveal the flat.
  const homes =
    trail.visibility === 'public' ? homesOf(rows, trail.ownerId, ctx.places.adjoins) : noHomes;
  // Neighbours in one place share one object, so that later steps can compare them by identity.
  let place: PlaceName | undefined;
  const placeOf = ({ placeName: name, region, country }: PhotoRow) => {
    if (name === null) return null;
    if (place?.name !== name || place.region !== region || place.country !== country)
      place = { name, region, country };
    return place;
  };

  const photos = rows
    .filter((row) => !row.withheld)
    .map((row): JourneyPhoto => {
      const { lat, lng, placeHidden } = shownPosition(row, homes);
      return {
        id: row.id,
        albumId: row.albumId,
        uploaderId: row.uploaderId,
        takenAt: row.takenAt,
        utcOffsetMinutes: row.utcOffsetMinutes,
        timeSource: row.timeSource,
        lat,
        lng,
        place: placeOf(row),
        district: placeHidden ? null : row.district,
        placeHidden,
        width: row.width,
        height: row.height,
        color: row.color,
        caption: row.caption,
      };
    });
  return { photos, homes };
}
