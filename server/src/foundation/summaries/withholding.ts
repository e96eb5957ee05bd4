// What a user made is withheld from everyone while their account is pending deletion, and in the
// trails of anyone whom they are in a block with. Counts, dates and covers follow.

import { sql } from 'kysely';
import { canSeeUser, contributors } from '../access';
import type { Tx } from '../db';
import { claimTrail } from './change';
import { summarise } from './layers';
import { recountReactions } from './reactions';

/** Co-edited and offered trails count too: holding them keeps an upload from slipping in meanwhile. */
function trailsAddedTo(tx: Tx, userId: string, ownerId?: string) {
  const added = Object.entries({ ...contributors, albumEditors: 'userId', invites: 'toId' }).map(
    ([table, column]) =>
      sql`select "trailId" from ${sql.id(table)} where ${sql.id(column)} = ${userId}`,
  );
  return tx
    .selectFrom('trails')
    .select(['id', 'ownerId'])
    .where('id', 'in', sql<string>`(${sql.join(added, sql` union `)})`)
    .where('ownerId', ownerId ? '=' : '!=', ownerId ?? userId)
    .orderBy('id')
    .execute();
}

/**
 * Call after a user's status has changed, or, with `ownerId` and once each way, after a block
 * between the two was made or undone and before their co-editing is ended.
 */
export async function applyWithholding(tx: Tx, userId: string, ownerId?: string) {
  const withheldFrom = (viewerId: string) =>
    sql<number>`(select case when ${canSeeUser(viewerId)} then 0 else 1 end from "users" where "id" = ${userId})`;

  if (!ownerId)
    await tx
      .updateTable('trails')
      .set({ withheld: withheldFrom(userId) })
      .where('ownerId', '=', userId)
      .execute();

  for (const trail of await trailsAddedTo(tx, userId, ownerId)) {
    if (!(await claimTrail(tx, trail.id))) continue;
    for (const [table, column] of Object.entries(contributors))
      await sql`update ${sql.id(table)} set "withheld" = ${withheldFrom(trail.ownerId)}
        where "trailId" = ${trail.id} and ${sql.id(column)} = ${userId}`.execute(tx);
    await summarise(tx, trail.id);
    await recountReactions(tx, trail.id);
  }
}
