// Lets one piece of code serve a trail, a sub-trail and an album alike.

import { sql, type SqlBool } from 'kysely';
import type { LayerRow, Row } from '../db';

/** What the access rules load: a trail, and the sub-trail or album if the route is about one. */
export type Subject = { trail: Row<'trails'>; subTrail?: Row<'subTrails'>; album?: Row<'albums'> };

export function layerIn({ trail, subTrail, album }: Subject): {
  table: 'trails' | 'subTrails' | 'albums';
  row: LayerRow;
} {
  if (album) return { table: 'albums', row: album };
  return subTrail ? { table: 'subTrails', row: subTrail } : { table: 'trails', row: trail };
}

/** A condition on `photos`. */
export function photosIn({ trail, subTrail, album }: Subject) {
  if (album) return sql<SqlBool>`"photos"."albumId" = ${album.id}`;
  if (!subTrail) return sql<SqlBool>`"photos"."trailId" = ${trail.id}`;
  return sql<SqlBool>`"photos"."albumId" in (select "id" from "albums" where "subTrailId" = ${subTrail.id})`;
}
