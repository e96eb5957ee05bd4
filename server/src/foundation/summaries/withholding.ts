// What a user made is withheld from everyone while their account is pending deletion, and in the
// trails of anyone whom they are in a block with. Counts, dates and covers follow.

import { sql } from 'kysely';
import { canSeeUser, contributors } from '../access';
import { hold, type Tx } from '../db';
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

/**
 * Call after a user's status has changed, or, with `ownerId` and once each way, after a block
 * between the two was made or undone and before their co-editing is ended.
 */
export async function applyWithholding(tx: Tx, userId: string, ownerId?: string) {
  const withheldFrom = (viewerId: string) =>
    sql<number>`(select case when ${canSeeUser(viewerId)} then 0 else 1 end from "users" where "id" = ${userId})`;

  const addedTo = await holdWithTrails(tx, userId, ownerId);
  if (!ownerId)
    await tx
      .updateTable('trails')
      .set({ withheld: withheldFrom(userId) })
      .where('ownerId', '=', userId)
      .execute();

  for (const trail of addedTo) {
    if (!(await claimTrail(tx, trail.id))) continue;
    for (const [table, column] of Object.entries(contributors))
      await sql`update ${sql.id(table)} set "withheld" = ${withheldFrom(trail.ownerId)}
        where "trailId" = ${trail.id} and ${sql.id(column)} = ${userId}`.execute(tx);
    await summarise(tx, trail.id);
    await recountReactions(tx, trail.id);
  }
}
