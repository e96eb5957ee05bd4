// Applies the rule for homes to an open trail. Nothing here ever uncovers a photo.

import { isOpenToStrangers, placedKey, placesToHide, type Placed } from '@travel-memory/core';
import { sql } from 'kysely';
import type { Context } from '../../foundation/context';
import { hold, type Db, type Row, type Tx } from '../../foundation/db';
import { claimTrail } from '../../foundation/summaries';
import { cellsOfHomes, claimsOf, inChunks, surroundings, type Claim } from './cells';
import { PLACE_COLUMNS, storeShown, type PlaceRow } from './shown';
import { townAround } from './towns';

type Trail = Pick<Row<'trails'>, 'id' | 'ownerId' | 'visibility'>;
/** Where photos have changed, and the trail's `homesIn` from before that. */
type Nearby = { cells: number[]; homes: Claim[] };

/** Steps through the index from one person to the next, without reading their photos. */
function placersIn(trailId: string) {
  const first = sql`select min("placerId") from "photos" where "trailId" = ${trailId}`;
  return sql<string>`(with recursive "placers"("id") as (
      ${first} and "placerId" is not null
      union all
      select (${first} and "placerId" > "placers"."id") from "placers" where "id" is not null)
    select "id" from "placers")`;
}

/** The homes at which the trail holds a hidden photo. */
export const homesIn = (db: Db, trailId: string): Promise<Claim[]> =>
  db
    .selectFrom('homes')
    .select(['id', 'userId', 'centre', 'standing'])
    .where('userId', 'in', placersIn(trailId))
    .where('standing', '=', 'home')
    .where(
      sql<boolean>`exists (select 1 from "photos"
        where "trailId" = ${trailId} and "placerId" = "homes"."userId" and "placeHidden" = 1
          and "cell" in (select "cell" from "homeCells" where "homeId" = "homes"."id"))`,
    )
    .execute();

const placedIn = (db: Db, trailId: string, cells?: number[]) =>
  db
    .selectFrom('photos')
    .where('trailId', '=', trailId)
    .where('placerId', 'is not', null)
    .$if(!!cells, (query) =>
      query.where('placerId', 'in', placersIn(trailId)).where('cell', 'in', cells!),
    );

/** The photos to hide if the trail is open, each with its new privacy. Writes nothing. */
export async function photosToHide(
  ctx: Context,
  db: Db,
  trailId: string,
  nearby?: Nearby,
): Promise<PlaceRow[]> {
  const around = nearby && surroundings(nearby.cells);
  const placed = await placedIn(db, trailId, around)
    .select(['placerId', 'cell', 'placePrivacy', 'day'])
    .distinct()
    .$castTo<Placed>()
    .execute();
  const claims = await claimsOf(db, [...new Set(placed.map((each) => each.placerId))], around);
  const claimOf = ({ placerId, cell }: Placed) => claims.get(placedKey(placerId, cell));

  const homes = new Map((around ? nearby.homes : []).map((home) => [home.id, home]));
  for (const each of placed) {
    const home = each.placePrivacy === 'shown' ? undefined : claimOf(each);
    if (home?.standing !== 'home' || homes.has(home.id)) continue;
    // A home that is new to the trail reaches across its town.
    if (around) return photosToHide(ctx, db, trailId);
    homes.set(home.id, home);
  }

  const verdicts = placesToHide(placed, {
    standingOf: (each) => claimOf(each)?.standing,
    homes: [...homes.values()].map(({ userId, centre }) => ({
      userId,
      isInTown: townAround(ctx.places, centre),
    })),
  });
  const judged = placed.filter(({ placerId, cell }) => verdicts.has(placedKey(placerId, cell)));
  const photos = await inChunks([...new Set(judged.map(({ cell }) => cell))], (cells) =>
    placedIn(db, trailId, cells).select(PLACE_COLUMNS).where('placePrivacy', '=', 'auto').execute(),
  );
  return photos.flatMap((photo) => {
    const placePrivacy = verdicts.get(placedKey(photo.placerId!, photo.cell!));
    return placePrivacy ? Object.assign(photo, { placePrivacy }) : [];
  });
}

/** Call, with the trail held, when it may have become open. Says whether anything was hidden. */
export async function hideInTrail(ctx: Context, tx: Tx, trail: Trail, nearby?: Nearby) {
  if (!isOpenToStrangers(trail)) return false;
  const photos = await photosToHide(ctx, tx, trail.id, nearby);
  await storeShown(ctx, tx, trail.ownerId, photos);
  return photos.length > 0;
}

/** For trails that the caller does not hold. With `cells`, only their surroundings have changed. */
export async function hideInTrails(ctx: Context, tx: Tx, trailIds: string[], cells?: number[]) {
  // Closed ones too: one that is being opened just now cannot see this change yet.
  await hold(tx, { trails: trailIds });
  const trails = await inChunks([...new Set(trailIds)], (ids) =>
    tx.selectFrom('trails').selectAll().where('id', 'in', ids).execute(),
  );
  for (const trail of trails.filter(isOpenToStrangers)) {
    const nearby = cells && { cells, homes: await homesIn(tx, trail.id) };
    if (await hideInTrail(ctx, tx, trail, nearby)) await claimTrail(tx, trail.id);
  }
}

/** For a person's spots that have become homes, or have gained `cells`. */
export async function hideAtHome(
  ctx: Context,
  tx: Tx,
  userId: string,
  { cells = [], homeIds }: { cells?: number[]; homeIds: string[] },
) {
  const theirs = tx
    .selectFrom('photos')
    .select('trailId')
    .distinct()
    .where('placerId', '=', userId);
  const idsOf = (rows: { trailId: string }[]) => rows.map(({ trailId }) => trailId);
  const atHomes = await inChunks(homeIds, (ids) =>
    theirs.where('cell', 'in', cellsOfHomes(tx, ids)).execute(),
  );
  await hideInTrails(ctx, tx, idsOf(atHomes));
  const inCells = await inChunks(cells, (chunk) => theirs.where('cell', 'in', chunk).execute());
  await hideInTrails(ctx, tx, idsOf(inCells), cells);
}
