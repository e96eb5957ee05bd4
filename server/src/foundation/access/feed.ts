// Which of the trails that a reader can see are listed in Explore.

import type { FeedFilter } from '@travel-memory/core';
import { sql, type SqlBool } from 'kysely';
import { canSeeTrail } from './conditions';
import { memberViewer, type UserId } from './viewer';

/** Spelled as in the partial index, and with no parameter, so that both engines use the index. */
export const isListable = sql<SqlBool>`"trails"."visibility" in ('public', 'friends') and "trails"."withheld" = 0`;

/** Joins `follows` to the trails of the people whom the reader follows, or only of friends. */
export const followsOwner = (readerId: UserId, who: 'following' | 'friends') =>
  sql<SqlBool>`"follows"."followerId" = ${readerId} and "follows"."followeeId" = "trails"."ownerId"
    ${sql.raw(who === 'friends' ? 'and "follows"."mutual" = 1' : '')}`;

export function isInFeed(readerId: UserId, filter: FeedFilter) {
  const byOneOf = (who: 'following' | 'friends') =>
    sql`exists (select 1 from "follows" where ${followsOwner(readerId, who)})`;
  return sql<SqlBool>`(${isListable} and ${canSeeTrail(memberViewer(readerId))}
    and ("trails"."visibility" = 'public' or "trails"."ownerId" = ${readerId} or ${byOneOf('friends')})
    ${filter === 'everyone' ? sql`` : sql`and ${byOneOf(filter)}`})`;
}
