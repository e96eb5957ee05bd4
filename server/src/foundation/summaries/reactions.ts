// A trail's like and comment counts.

import { sql } from 'kysely';
import type { Tx } from '../db';

/** The transaction must already hold the trail's row, or it could miss a concurrent like. */
export async function recountReactions(tx: Tx, trailId: string) {
  const shown = (table: 'likes' | 'comments') =>
    sql<number>`(select count(*) from ${sql.id(table)} where "trailId" = ${trailId} and "withheld" = 0)`;
  return tx
    .updateTable('trails')
    .set({ likeCount: shown('likes'), commentCount: shown('comments') })
    .where('id', '=', trailId)
    .returning(['likeCount', 'commentCount'])
    .executeTakeFirstOrThrow();
}
