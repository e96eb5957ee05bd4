// What a user made is withheld from everyone while their account is pending deletion, and in the
// trails of anyone whom they are in a block with. Counts, dates and covers follow.

import { sql } from 'kysely';
import { canSeeUser, contributors } from '../access';
import type { Context } from '../context';
import { hold, type Tx } from '../db';
import { inSteps, PHOTOS_PER_STEP } from '../jobs/steps';
import { claimTrail } from './change';
import { summarise } from './layers';
import { recountReactions } from './reactions';

const involvement = { ...contributors, albumEditors: 'userId', invites: 'toId' };

/**
 * Holds a user and the trails that they own or have a part in, or only those of `ownerId`. Answers
 * with the trails of other people.
 */
export async function holdWithTrails(tx: Tx, userId: string, ownerId?: string) {
  await hold(tx, { users: [userId] });
  const involved = Object.entries(involvement).map(
    ([table, column]) =>
      sql`select "trailId" from ${sql.id(table)} where ${sql.id(column)} = ${userId}`,
  );
  const own = sql`select "id" from "trails" where "ownerId" = ${userId}`;
  const trails = await tx
    .selectFrom('trails')
    .select(['id', 'ownerId'])
    .where('id', 'in', sql<string>`(${sql.join([own, ...involved], sql` union `)})`)
    .$if(!!ownerId, (query) => query.where('ownerId', '=', ownerId!))
    .execute();
  await hold(tx, { trails: trails.map(({ id }) => id) });
  return trails.filter((trail) => trail.ownerId !== userId);
}

const withheldFrom = (viewerId: string, userId: string) =>
  sql<number>`(select case when ${canSeeUser(viewerId)} then 0 else 1 end from "users" where "id" = ${userId})`;

/** Setting a flag costs less than other changes to a photo. */
const ROWS_PER_STEP = 3 * PHOTOS_PER_STEP;
/** What summarising one more trail counts as. */
const ROWS_PER_TRAIL = 30;

type Work = { userId: string; trailIds: string[] };

/** Each step asks afresh what should be withheld, so a block and its undoing can overlap. */
const withholdInTrails = inSteps<Work>('withhold', async (_, tx, { userId, trailIds }) => {
  const left = [...trailIds];
  await hold(tx, { users: [userId] });
  for (let room = ROWS_PER_STEP; room > 0 && left[0]; room -= ROWS_PER_TRAIL) {
    const trail = await claimTrail(tx, left[0]);
    if (trail) {
      const withheld = withheldFrom(trail.ownerId, userId);
      const outdated = tx
        .selectFrom('photos')
        .select('id')
        .where((eb) => eb.and({ trailId: trail.id, uploaderId: userId }))
        .where('withheld', '=', sql<number>`1 - ${withheld}`)
        .limit(room);
      const photos = await tx
        .updateTable('photos')
        .set({ withheld })
        .where('id', 'in', outdated)
        .returning('albumId')
        .execute();
      for (const [table, column] of Object.entries(contributors))
        if (table !== 'photos')
          await sql`update ${sql.id(table)} set "withheld" = ${withheld}
            where "trailId" = ${trail.id} and ${sql.id(column)} = ${userId}`.execute(tx);
      await summarise(
        tx,
        trail.id,
        photos.map(({ albumId }) => albumId),
      );
      await recountReactions(tx, trail.id);
      if ((room -= photos.length) === 0) break;
    }
    left.shift();
  }
  return left.length > 0 ? { userId, trailIds: left } : undefined;
});

/**
 * Call after a user's status has changed, or, with `ownerId` and once each way, after a block
 * between the two was made or undone and before their co-editing is ended.
 */
export async function applyWithholding(ctx: Context, tx: Tx, userId: string, ownerId?: string) {
  const addedTo = await holdWithTrails(tx, userId, ownerId);
  if (!ownerId)
    await tx
      .updateTable('trails')
      .set({ withheld: withheldFrom(userId, userId) })
      .where('ownerId', '=', userId)
      .execute();
  const trailIds = addedTo.map(({ id }) => id);
  if (trailIds.length > 0) await withholdInTrails(ctx, tx, { userId, trailIds });
}
