// Rules for other people's profiles.

import { found } from '../errors';
import { canSeeUser } from './conditions';
import { memberRule } from './rule';

export const peopleRules = {
  viewUser: memberRule(async (db, userId, id) => ({
    user: found(
      await db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', id)
        .where(canSeeUser(userId))
        .executeTakeFirst(),
    ),
  })),
};
