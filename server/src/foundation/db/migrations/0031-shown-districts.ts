// Tells whether a trail shows a district, without reading its photos.

import { sql } from 'kysely';
import type { Migration } from './builder';

export const shownDistricts: Migration = ({ index }) =>
  index('photos', 'shownDistrict', ['shownDistrict', 'trailId'], {
    where: sql`"shownDistrict" is not null`,
  });
