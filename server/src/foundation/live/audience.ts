// The questions that decide who hears of a change. Each is answered by the access module.

import { sql } from 'kysely';
import { canSeeTrail, canSeeUser, coEditing, memberViewer } from '../access';
import { chunksOf, type Db } from '../db';

export type Table = 'trails' | 'users';

/** Which of these users may see which of these trails or people. */
export async function sight(db: Db, table: Table, ids: string[], userIds: string[]) {
  const viewerId = sql.ref<string>('viewer.id');
  const condition =
    table === 'trails'
      ? canSeeTrail(memberViewer(viewerId), 'subject')
      : canSeeUser(viewerId, 'subject');
  const pairs = new Set<string>();
  for (const someIds of chunksOf(ids))
    for (const someUsers of chunksOf([...new Set(userIds)])) {
      const rows = await db
        .selectFrom([`${table} as subject`, 'users as viewer'])
        .select(['subject.id', 'viewer.id as viewerId'])
        .where('subject.id', 'in', someIds)
        .where('viewer.id', 'in', someUsers)
        .where(condition)
        .execute();
      for (const row of rows) pairs.add(`${row.viewerId} ${row.id}`);
    }
  return (userId: string, id: string) => pairs.has(`${userId} ${id}`);
}

/** The people in whose lists a trail stands: its owner, and those it is shared with by name. */
export async function listedBy(db: Db, trailId: string) {
  const owner = await db
    .selectFrom('trails')
    .select('ownerId')
    .where('id', '=', trailId)
    .executeTakeFirst();
  const shared = await db
    .selectFrom(coEditing.as('editors'))
    .select('userId')
    .where('trailId', '=', trailId)
    .union(db.selectFrom('trailViewers').select('userId').where('trailId', '=', trailId))
    .execute();
  return { ownerId: owner?.ownerId, sharedWith: shared.map(({ userId }) => userId) };
}
