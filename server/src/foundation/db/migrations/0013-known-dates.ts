// Each layer also keeps its dates without the photos whose time is a guess.

import { sql } from 'kysely';
import type { Migration } from './builder';

const PARENTS = { subTrails: 'subTrailId', trails: 'trailId' };

export const knownDates: Migration = async ({ db, type }) => {
  for (const [end, order] of Object.entries({ knownStart: 'asc', knownEnd: 'desc' })) {
    const [at, offset] = [`"${end}At"`, `"${end}OffsetMinutes"`];
    const statements = [
      ...['albums', ...Object.keys(PARENTS)].flatMap((table) =>
        [at, offset].map(
          (column) => `alter table "${table}" add ${column} ${type.optionalInteger}`,
        ),
      ),
      `update "albums" set (${at}, ${offset}) = (select "takenAt", "utcOffsetMinutes" from "photos"
        where "albumId" = "albums"."id" and "hidden" = 0 and "timeSource" in ('exif', 'manual')
        order by "takenAt" ${order} limit 1) where "photoCount" > 0`,
      ...Object.entries(PARENTS).map(
        ([table, parent]) => `update "${table}" set (${at}, ${offset}) = (select ${at}, ${offset}
          from "albums" where "albums"."${parent}" = "${table}"."id" and ${at} is not null
          order by ${at} ${order} limit 1) where "photoCount" > 0`,
      ),
    ];
    for (const statement of statements) await sql.raw(statement).execute(db);
  }
};
