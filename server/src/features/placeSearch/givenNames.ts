// The names that people gave to their stops, as far as one viewer may be offered them.

import { RADIANS, type LatLng, type NamedSpot } from '@travel-memory/core';
import { sql } from 'kysely';
import { canSeeContribution, canSeeTrail, type Viewer } from '../../foundation/access';
import type { Db } from '../../foundation/db';

const METRES_PER_DEGREE = 111_195;
const MOST_SPOTS = 2000;

/** One row for each name in each cell, however many photos it has there. */
function namedSpots(db: Db, viewer: Viewer) {
  const { userId } = viewer;
  const isMine = sql<boolean>`("uploaderId" = ${userId} or "trails"."ownerId" = ${userId})`;
  return db
    .selectFrom('photos')
    .innerJoin('trails', 'trails.id', 'photos.trailId')
    .select(({ fn }) => [
      'stopName as name',
      fn.min('shownLat').as('lat'),
      fn.min('shownLng').as('lng'),
      sql<NamedSpot['source']>`min(case when ${isMine} then 'mine' else 'public' end)`.as('source'),
    ])
    .where('stopName', 'is not', null)
    .where('shownLat', 'is not', null)
    .where('placeHidden', '=', 0)
    .where('placeStale', '=', 0)
    .where(canSeeContribution(viewer, 'photos'))
    .where(canSeeTrail(viewer))
    .where((eb) => eb.or([isMine, eb('trails.visibility', '=', 'public')]))
    .groupBy(['stopName', 'cell'])
    .limit(MOST_SPOTS)
    .$castTo<NamedSpot>();
}

/** Within a square that reaches `metres` each way. */
export function namesAround(db: Db, viewer: Viewer, { lat, lng }: LatLng, metres: number) {
  const north = metres / METRES_PER_DEGREE;
  const east = north / Math.cos(lat * RADIANS);
  const apart = sql<number>`abs("shownLng" - ${lng})`;
  return namedSpots(db, viewer)
    .where((eb) => eb.between('shownLat', lat - north, lat + north))
    .where((eb) => eb.or([eb(apart, '<', east), eb(apart, '>', 360 - east)]))
    .orderBy(sql`min(abs("shownLat" - ${lat}))`)
    .execute();
}

export const ownNames = (db: Db, viewer: Viewer) =>
  namedSpots(db, viewer)
    .where('uploaderId', '=', viewer.userId)
    .orderBy(({ fn }) => fn.max('takenAt'), 'desc')
    .execute();
