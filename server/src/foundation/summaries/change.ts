// Every change to a trail or anything in it goes through here.

import { sql } from 'kysely';
import type { Context } from '../context';
import { hold, transact, type Row, type Tx } from '../db';
import { found } from '../errors';
import { trailChanged } from '../live';

/** How far back `photoChanges` reaches. A reader who is further behind reads the whole trail. */
export const CHANGES_KEPT = 12_000;

/**
 * Takes the trail's row, so that changes to one trail happen one after another, and raises its
 * version, which outdates its cached journey. Open screens hear of it after the commit. With `at`,
 * also moves it up the feed.
 */
export async function claimTrail(tx: Tx, trailId: string, at?: number) {
  await hold(tx, { trails: [trailId] });
  const trail = await tx
    .updateTable('trails')
    .set((eb) => ({
      version: eb('version', '+', 1),
      // Never backwards, whatever the nodes' clocks say, or a feed could repeat the trail.
      updatedAt:
        at === undefined
          ? undefined
          : sql<number>`case when "updatedAt" > ${at} then "updatedAt" else ${at} end`,
    }))
    .where('id', '=', trailId)
    .returningAll()
    .executeTakeFirst();
  // An outdated digest would keep a place or a photo that has just been removed.
  await tx.deleteFrom('digests').where('trailId', '=', trailId).execute();
  const last = sql`select max("number") from "photoChanges" where "trailId" = ${trailId}`;
  await sql`delete from "photoChanges"
    where "trailId" = ${trailId} and "number" < (${last}) - ${CHANGES_KEPT}`.execute(tx);
  trailChanged(tx, trailId);
  return trail;
}

/** Runs `work` in a transaction that holds the trail. A `quiet` change leaves `updatedAt` alone. */
export function changeTrail<Result>(
  ctx: Context,
  trailId: string,
  work: (tx: Tx, trail: Row<'trails'>) => Promise<Result>,
  { quiet = false } = {},
): Promise<Result> {
  return transact(ctx.db, async (tx) =>
    work(tx, found(await claimTrail(tx, trailId, quiet ? undefined : ctx.now()))),
  );
}
