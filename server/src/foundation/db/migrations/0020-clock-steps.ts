// A camera's clock remembers the matches that it replaced, so that Undo can bring them back.

import { sql } from 'kysely';
import type { Migration } from './builder';

export const clockSteps: Migration = async ({ db, type }) => {
  for (const column of [`"step" ${type.counter}`, `"earlierMatches" ${type.optionalText}`])
    await sql.raw(`alter table "cameraClocks" add ${column}`).execute(db);
};
