// Rules for other people's profiles, and for conversations with them.

import { sql, type SqlBool } from 'kysely';
import type { Db } from '../db';
import { found } from '../errors';
import { canSeeUser } from './conditions';
import { memberRule } from './rule';

const userWhere = async (db: Db, id: string, condition: ReturnType<typeof canSeeUser>) => ({
  user: found(
    await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .where(condition)
      .executeTakeFirst(),
  ),
});

export const peopleRules = {
  viewUser: memberRule((db, userId, id) => userWhere(db, id, canSeeUser(userId))),
  /** Blocking someone again changes nothing, and is no error. */
  blockUser: memberRule((db, userId, id) =>
    userWhere(
      db,
      id,
      sql<SqlBool>`(${canSeeUser(userId)} or exists (
        select 1 from "blocks" where "blockerId" = ${userId} and "blockedId" = ${id}))`,
    ),
  ),
};
