// Stars, stacks, stop names, photos that are still arriving, stale fixes and proposed covers.

import { sql } from 'kysely';
import type { Migration } from './builder';

export const looks: Migration = async ({ db, type, index }) => {
  const add = (table: string, column: string, rule: string) =>
    sql`alter table ${sql.id(table)} add ${sql.id(column)} ${sql.raw(rule)}`.execute(db);

  for (const flag of ['starred', 'uploading', 'placeStale', 'placeConfirmed'])
    await add('photos', flag, type.counter);
  for (const text of ['likeness', 'stopName', 'earlierNames'])
    await add('photos', text, type.optionalText);
  for (const time of ['cameraAt', 'gpsAt']) await add('photos', time, type.optionalInteger);
  for (const table of ['trails', 'subTrails', 'albums'])
    await add(table, 'proposedPhotoId', type.optionalId);

  await db.schema.dropIndex('photos_albumCover').execute();
  const bestFirst = ['starred desc', 'coverScore desc', 'takenAt', 'id'];
  await index('photos', 'albumCover', ['albumId', 'withheld', ...bestFirst]);
  await index('photos', 'fixes', ['trailId', 'uploaderId', 'cameraAt'], {
    where: sql`"lat" is not null`,
  });
  const named = { where: sql<boolean>`"stopName" is not null` };
  await index('photos', 'namedNear', ['shownLat', 'shownLng'], named);
  await index('photos', 'namedBy', ['uploaderId'], named);
};
