// Applies the rule for homes to an open trail. Nothing here ever uncovers a photo.

import { isOpenToStrangers, placedKey, placesToHide, type Placed } from '@travel-memory/core';
import { group } from 'd3-array';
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
export function placersIn(trailId: string) {
  const first = sql`select min("placerId") from "photos" where "trailId" = ${trailId}`;
  return sql<string>`(with recursive "placers"("id") as (
      ${first} and "placerId" is not null
      union all
      select (${first} and "placerId" > "placers"."id") from "placers" where "id" is not null)
    select "id" from "placers")`;
}

/** Only then can a home hide anything beyond its own spot. */
async function hasSeveralPlacers(db: Db, trailId: string) {
  const placers = db.selectFrom('users').select('id').where('id', 'in', placersIn(trailId));
  return (await placers.limit(2).execute()).length > 1;
}

/** The homes at which the trail holds a hidden photo, or with `every`, one that will be once it is open. */
export const homesIn = (db: Db, trailId: string, every?: 'every'): Promise<Claim[]> =>
  db
    .selectFrom('homes')
    .select(['id', 'userId', 'centre', 'standing'])
    .where('userId', 'in', placersIn(trailId))
    .where('standing', '=', 'home')
    .where(
      sql<boolean>`exists (select 1 from "photos"
        where "trailId" = ${trailId} and "placerId" = "homes"."userId"
          and ${every ? sql`"placePrivacy" != 'shown'` : sql`"placeHidden" = 1`}
          and "cell" in (select "cell" from "homeCells" where "homeId" = "homes"."id"))`,
    )
    .execute();

export const placedIn = (db: Db, trailId: string, cells?: number[]) =>
  db
    .selectFrom('photos')
    .where('trailId', '=', trailId)
    .where('placerId', 'is not', null)
    .$if(!!cells, (query) =>
      query.where('placerId', 'in', placersIn(trailId)).where('cell', 'in', cells!),
    );

export const sightingsIn = (photos: ReturnType<typeof placedIn>) =>
  photos.select(['placerId', 'cell', 'placePrivacy', 'day']).distinct().$castTo<Placed>().execute();

export const placersOf = (placed: Placed[]) => [...new Set(placed.map((each) => each.placerId))];

/** What the `auto` photos of each person and cell must become, by `placedKey`, and those cells. */
export function verdictsOn(
  ctx: Context,
  placed: Placed[],
  claims: Map<string, Claim>,
  homes: Claim[],
) {
  const verdicts = placesToHide(placed, {
    standingOf: ({ placerId, cell }) => claims.get(placedKey(placerId, cell))?.standing,
    homes: homes.map(({ userId, centre }) => ({
      userId,
      isInTown: townAround(ctx.places, centre),
    })),
  });
  return placed.flatMap(({ placerId, cell }) => {
    const placePrivacy = verdicts.get(placedKey(placerId, cell));
    return placePrivacy ? { placerId, cell, placePrivacy } : [];
  });
}
export type Verdict = ReturnType<typeof verdictsOn>[number];

/** The photos that verdicts apply to, each with its new privacy. `limit` is for each few hundred. */
export async function photosUnder(db: Db, trailId: string, verdicts: Verdict[], limit?: number) {
  const photos: PlaceRow[][] = [];
  for (const [placerId, theirs] of group(verdicts, (verdict) => verdict.placerId)) {
    const privacies = new Map(theirs.map(({ cell, placePrivacy }) => [cell, placePrivacy]));
    const found = await inChunks([...privacies.keys()], (cells) =>
      placedIn(db, trailId)
        .select(PLACE_COLUMNS)
        .where('placerId', '=', placerId)
        .where('cell', 'in', cells)
        .where('placePrivacy', '=', 'auto')
        .$if(!!limit, (query) => query.limit(limit!))
        .execute(),
    );
    photos.push(
      found.map((photo) => Object.assign(photo, { placePrivacy: privacies.get(photo.cell!)! })),
    );
  }
  return photos.flat();
}

/** The photos to hide if the trail is open, each with its new privacy. Writes nothing. */
export async function photosToHide(
  ctx: Context,
  db: Db,
  trailId: string,
  nearby?: Nearby,
): Promise<PlaceRow[]> {
  const around = nearby && surroundings(nearby.cells);
  const placed = await sightingsIn(placedIn(db, trailId, around));
  const claims = await claimsOf(db, placersOf(placed), around);

  const homes = new Map((around ? nearby.homes : []).map((home) => [home.id, home]));
  for (const { placerId, cell, placePrivacy } of placed) {
    const home = placePrivacy === 'shown' ? undefined : claims.get(placedKey(placerId, cell));
    if (home?.standing !== 'home' || homes.has(home.id)) continue;
    // A home that is new to the trail reaches across its town.
    if (around && (await hasSeveralPlacers(db, trailId))) return photosToHide(ctx, db, trailId);
    homes.set(home.id, home);
  }
  return photosUnder(db, trailId, verdictsOn(ctx, placed, claims, [...homes.values()]));
}

/** Call, with the trail held, when it may have become open. Says whether anything was hidden. */
export async function hideInTrail(ctx: Context, tx: Tx, trail: Trail, nearby?: Nearby) {
  if (!isOpenToStrangers(trail)) return false;
  const photos = await photosToHide(ctx, tx, trail.id, nearby);
  await storeShown(ctx, tx, trail.ownerId, photos);
  return photos.length > 0;
}

/** A spot that has become a home reaches across its town, if others have placed photos too. */
type Changed = { cells: number[]; isNewHome?: boolean };

/** For trails that the caller does not hold. With `changed`, only its surroundings are judged. */
export async function hideInTrails(ctx: Context, tx: Tx, trailIds: string[], changed?: Changed) {
  // Closed ones too: one that is being opened just now cannot see this change yet.
  await hold(tx, { trails: trailIds });
  const trails = await inChunks([...new Set(trailIds)], (ids) =>
    tx.selectFrom('trails').selectAll().where('id', 'in', ids).execute(),
  );
  for (const trail of trails.filter(isOpenToStrangers)) {
    const isLocal = changed && !(changed.isNewHome && (await hasSeveralPlacers(tx, trail.id)));
    const nearby = isLocal
      ? { cells: changed.cells, homes: await homesIn(tx, trail.id) }
      : undefined;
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
  const spots = await inChunks(homeIds, (ids) => cellsOfHomes(tx, ids).execute());
  await hideInTrails(ctx, tx, idsOf(atHomes), {
    cells: spots.map(({ cell }) => cell),
    isNewHome: true,
  });
  const inCells = await inChunks(cells, (chunk) => theirs.where('cell', 'in', chunk).execute());
  await hideInTrails(ctx, tx, idsOf(inCells), { cells });
}
