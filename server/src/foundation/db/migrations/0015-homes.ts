// Homes are stored for each person, and each photo keeps the position that others are shown.
// Whatever was hidden, if only while being read, stays hidden.

import { randomBytes } from 'node:crypto';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import { cellKey, spotAround } from './0011-spots';
import { dayOf, ruleOf, type Photo } from './0015-hidden';
import type { Migration } from './builder';

type Db = Kysely<unknown>;
type Trail = { id: string; ownerId: string; visibility: string };

const ROWS_PER_STATEMENT = 500;

function countedDay(photo: Photo, ownerId: string) {
  if (['file', 'upload'].includes(photo.timeSource) || photo.placerId !== photo.uploaderId)
    return null;
  if (photo.timeSource !== 'manual' || photo.uploaderId === ownerId) return dayOf(photo);
  const day = Date.parse(photo.localTime?.slice(0, 10) ?? '') / 86_400_000;
  return Number.isInteger(day) ? day : null;
}

/** `homeIds` has the home of each person and cell so far. */
async function storeHome(db: Db, homeIds: Map<string, string>, photo: Photo, createdAt: number) {
  const userId = photo.placerId;
  let id = homeIds.get(`${userId} ${cellKey(photo)}`);
  if (!id) {
    id = randomBytes(9).toString('base64url');
    await sql`insert into "homes" ("id", "userId", "centre", "standing", "createdAt")
      values (${id}, ${userId}, ${cellKey(photo)}, 'home', ${createdAt})`.execute(db);
  }
  for (const cell of spotAround(photo)) {
    if (homeIds.has(`${userId} ${cell}`)) continue;
    homeIds.set(`${userId} ${cell}`, id);
    await sql`insert into "homeCells" ("userId", "cell", "homeId")
      values (${userId}, ${cell}, ${id})`.execute(db);
  }
}

async function migrateTrail(db: Db, homeIds: Map<string, string>, trail: Trail) {
  const { rows: photos } = await sql<Photo & { createdAt: number }>`
    select "id", "uploaderId", coalesce("placedBy", "uploaderId") as "placerId", "takenAt",
      "utcOffsetMinutes", "timeSource", "localTime", "lat", "lng", "region", "townLat", "townLng",
      "placePrivacy", "createdAt"
    from "photos" where "trailId" = ${trail.id} and "lat" is not null and "lng" is not null`.execute(
    db,
  );
  const isPublic = trail.visibility === 'public';
  const rule = isPublic ? ruleOf(photos, trail.ownerId) : () => null;

  const rows: RawBuilder<unknown>[] = [];
  for (const photo of photos) {
    const reason = rule(photo);
    let privacy = photo.placePrivacy;
    if (privacy === 'home' || (reason === 'home' && privacy !== 'shown'))
      await storeHome(db, homeIds, photo, photo.createdAt);
    if (privacy === 'auto' && reason) privacy = 'home';
    // Showing a place to a chosen few was never a choice to show it to strangers.
    if (privacy === 'shown' && !isPublic) privacy = 'auto';
    const [cell, day] = [cellKey(photo), countedDay(photo, trail.ownerId)].map((n) => sql.lit(n));
    rows.push(sql`(${photo.id}, ${privacy}, ${cell}, cast(${day} as bigint))`);
  }
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT)
    await sql`with "given" ("id", "privacy", "cell", "day") as
        (values ${sql.join(rows.slice(start, start + ROWS_PER_STATEMENT))})
      update "photos" set "placePrivacy" = "given"."privacy", "cell" = "given"."cell",
        "day" = "given"."day", "placerId" = coalesce("placedBy", "uploaderId")
      from "given" where "photos"."id" = "given"."id"`.execute(db);
}

export const storedHomes: Migration = async ({ db, type, table, index }) => {
  await table('homes', {
    id: type.key,
    userId: type.partOf('users'),
    centre: type.integer,
    standing: type.text,
    answered: type.counter,
    createdAt: type.integer,
  });
  await index('homes', 'user', ['userId', 'standing']);
  await table(
    'homeCells',
    { userId: type.partOf('users'), cell: type.integer, homeId: type.partOf('homes') },
    ['userId', 'cell'],
  );
  await index('homeCells', 'home', ['homeId', 'cell']);

  const columns = {
    placeHidden: type.counter,
    shownLat: type.optionalReal,
    shownLng: type.optionalReal,
    shownDistrict: type.optionalText,
    earlierPrivacy: type.optionalText,
    placerId: type.optionalId,
    cell: type.optionalInteger,
    day: type.optionalInteger,
  };
  for (const [name, rule] of Object.entries(columns))
    await sql.raw(`alter table "photos" add column "${name}" ${rule}`).execute(db);

  const homeIds = new Map<string, string>();
  const trails = await sql<Trail>`select "id", "ownerId", "visibility" from "trails"`.execute(db);
  for (const trail of trails.rows) await migrateTrail(db, homeIds, trail);

  const shown = `"placePrivacy" in ('auto', 'shown')`;
  for (const statement of [
    // This may be the middle of a whole region. The job gives a real town its centre back.
    `update "photos" set "townLat" = null, "townLng" = null where "region" is null and "cell" is not null`,
    `update "photos" set "shownLat" = "lat", "shownLng" = "lng", "shownDistrict" = "district"
      where "cell" is not null and ${shown}`,
    `update "photos" set "placeHidden" = 1, "shownLat" = "townLat", "shownLng" = "townLng"
      where "cell" is not null and not ${shown}`,
    `insert into "jobs" ("id", "kind", "payload", "runAt")
      select 'name-towns', 'rename-places', '""', 0 where exists (select 1 from "photos")`,
    `insert into "jobs" ("id", "kind", "payload", "runAt")
      select distinct 'find-homes ' || "placerId", 'find-homes', '"' || "placerId" || '"', 0
      from "photos" where "placerId" is not null`,
    // Their routes may pass through the middle of a region.
    'delete from "digests"',
  ])
    await sql.raw(statement).execute(db);

  const where = sql<boolean>`"placerId" is not null`;
  await index('photos', 'personCell', ['placerId', 'cell', 'day', 'trailId'], { where });
  await index(
    'photos',
    'trailCell',
    ['trailId', 'placerId', 'cell', 'placePrivacy', 'day', 'placeHidden'],
    { where },
  );
};
