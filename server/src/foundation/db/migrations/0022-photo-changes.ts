// The database itself notes where in a large trail each changed photo stood, so no writer can forget to.

import { sql } from 'kysely';
import type { Migration } from './builder';

/** Adds nothing for a trail that has no entry yet. */
const note = (row: 'old' | 'new', condition = 'true') =>
  `insert into "photoChanges" ("trailId", "number", "takenAt", "createdAt")
    select "trailId", "number" + 1, ${row}."takenAt", ${row}."createdAt" from "photoChanges"
    where "trailId" = ${row}."trailId" and ${condition} order by "number" desc limit 1;`;

const NOTES = {
  insert: note('new'),
  update: note('old') + note('new', 'new."takenAt" != old."takenAt"'),
  delete: note('old'),
};

export const photoChanges: Migration = async ({ db, engine, type, table }) => {
  await table(
    'photoChanges',
    {
      trailId: type.partOf('trails'),
      number: type.integer,
      takenAt: type.integer,
      createdAt: type.integer,
    },
    ['trailId', 'number'],
  );
  for (const [event, body] of Object.entries(NOTES)) {
    const name = `"photos_note_${event}"`;
    const trigger = `create trigger ${name} after ${event} on "photos" for each row`;
    const statements =
      engine === 'sqlite'
        ? [`${trigger} begin ${body} end`]
        : [
            `create function ${name} () returns trigger language plpgsql as $$ begin ${body} return null; end $$`,
            `${trigger} execute function ${name} ()`,
          ];
    for (const statement of statements) await sql.raw(statement).execute(db);
  }
};
