// Reads trails' photos and conceals them. No true position of a hidden photo gets past this file.

import {
  homesOf,
  noHomes,
  placeKey,
  shownPosition,
  type Homes,
  type JourneyPhoto,
  type PlaceName,
} from '@travel-memory/core';
import type { Db, Row } from '../db';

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
  'region',
  'country',
  'townLat',
  'townLng',
  'placePrivacy',
  'width',
  'height',
  'color',
  'caption',
  'hidden',
] as const;

type PhotoRow = Pick<Row<'photos'>, (typeof COLUMNS)[number]>;

export async function readRows(db: Db, trailIds: string[]): Promise<Map<string, PhotoRow[]>> {
  const rows = await db
    .selectFrom('photos')
    .select(COLUMNS)
    .where('trailId', 'in', trailIds)
    .orderBy('trailId')
    .orderBy('hidden')
    .orderBy('takenAt')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const byTrail = new Map(trailIds.map((id) => [id, [] as PhotoRow[]]));
  for (const row of rows) byTrail.get(row.trailId)?.push(row);
  return byTrail;
}

export function toJourney(trail: JourneyTrail, rows: PhotoRow[]): Journey {
  // Photos that are left out still count, or blocking a flatmate would reveal the flat.
  const homes = trail.visibility === 'public' ? homesOf(rows) : noHomes;
  const places = new Map<string, PlaceName>();
  const placeOf = ({ placeName: name, region, country }: PhotoRow) => {
    if (name === null) return null;
    const place = { name, region, country };
    const key = placeKey(place);
    if (!places.has(key)) places.set(key, place);
    return places.get(key) ?? place;
  };

  const photos = rows
    .filter((row) => !row.hidden)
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
        placeHidden,
        width: row.width,
        height: row.height,
        color: row.color,
        caption: row.caption,
      };
    });
  return { photos, homes };
}
