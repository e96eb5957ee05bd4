// Rules for other people's profiles, for conversations with them, and for notifications about them.

import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../db';
import { found } from '../errors';
import { canSeeUser, notBlocked } from './conditions';
import { memberRule } from './rule';

const userWhere = async (db: Db, id: string, condition: Expression<SqlBool>) => ({
  user: found(
    await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .where(condition)
      .executeTakeFirst(),
  ),
});

/**
 * A user's side of each conversation that no block hides. `users` is the other member, and is null
 * once that account is pending deletion or purged.
 */
export const conversationsOf = (db: Db, userId: string) =>
  db
    .selectFrom('conversations')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'otherId').on('users.status', '=', 'active'),
    )
    .where('userId', '=', userId)
    .where(notBlocked(userId, sql.ref<string>('conversations.otherId')));

/** `users` is the actor. Of someone who is leaving, only the warning that they are is shown. */
export const notificationsOf = (db: Db, userId: string) =>
  db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'actorId')
    .where('userId', '=', userId)
    .where(notBlocked(userId, sql.ref<string>('notifications.actorId')))
    .where(sql<SqlBool>`("users"."status" = 'active' or "type" = 'ownerLeaving')`);

export const peopleRules = {
  viewUser: memberRule((db, { userId }, id) => userWhere(db, id, canSeeUser(userId))),
  /** Blocking someone again changes nothing, and is no error. */
  blockUser: memberRule((db, { userId }, id) =>
    userWhere(
      db,
      id,
      sql<SqlBool>`(${canSeeUser(userId)} or exists (
        select 1 from "blocks" where "blockerId" = ${userId} and "blockedId" = ${id}))`,
    ),
  ),
  /** `otherId` is null for a deleted user, whose messages are hidden and who gets no more. */
  inConversation: memberRule(async (db, { userId }, id) =>
    found(
      await conversationsOf(db, userId)
        .select(['users.id as otherId', 'lastMessageAt'])
        .where('conversations.id', '=', id)
        .executeTakeFirst(),
    ),
  ),
};
