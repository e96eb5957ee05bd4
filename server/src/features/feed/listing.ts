// A page of a feed's trails. Each source is cut to one page on its own index before they are
// merged, so the cost grows neither with the number of trails nor with the depth of the page.

import { limits, type FeedChoice, type FeedFilter } from '@travel-memory/core';
import { sql, type RawBuilder } from 'kysely';
import { followsOwner, isInFeed, isListable, notBlocked } from '../../foundation/access';
import { prepared, readCursor, toPage, type Db } from '../../foundation/db';

type Args = { readerId: string; updatedAt: number; id: string; place: string };
type Slots = { [Name in keyof Args]: RawBuilder<Args[Name]> };

const PAGE_AND_ONE = sql.lit(limits.pageSize + 1);
const BEFORE_THE_FIRST = [Number.MAX_SAFE_INTEGER, ''];

const newestOf = ({ updatedAt, id }: Slots, source: RawBuilder<unknown>) => sql`select * from (
  select "trails"."id", "trails"."updatedAt" from ${source}
    and ("trails"."updatedAt", "trails"."id") < (${updatedAt}, ${id})
  order by "trails"."updatedAt" desc, "trails"."id" desc limit ${PAGE_AND_ONE}) as "newest"`;

/** In SQLite a cross join fixes the order: the reader's follows first, then each one's trails. */
const followed = (readerId: Slots['readerId'], who: 'following' | 'friends') =>
  sql`"follows" cross join "trails" where ${followsOwner(readerId, who)} and ${isListable}
    and ("trails"."visibility" = 'public' or "follows"."mutual" = 1)`;

function fromEveryone(slots: Slots) {
  const { readerId } = slots;
  const open = sql`"trails" where "visibility" = 'public' and "withheld" = 0
    and ${notBlocked(readerId, sql.ref<string>('trails.ownerId'))}`;
  // Nothing older than a full page of public trails can be on this page.
  const forFriends = sql`"trails"."visibility" = 'friends' and "trails"."updatedAt" >= (
    select case when count(*) = ${PAGE_AND_ONE} then min("updatedAt") else 0 end from "open")`;
  return sql`with "open" as (${newestOf(slots, open)}) select * from "open"
    union all ${newestOf(slots, sql`"trails" where "ownerId" = ${readerId} and ${isListable} and ${forFriends}`)}
    union all ${newestOf(slots, sql`${followed(readerId, 'friends')} and ${forFriends}`)}`;
}

const throughPlace = (slots: Slots, filter: FeedFilter) =>
  newestOf(
    slots,
    sql`"trails" where "id" in (select "trailId" from "albumPlaces" where "placeKey" = ${slots.place})
      and ${isInFeed(slots.readerId, filter)}`,
  );

const listing = (filter: FeedFilter, candidates: (slots: Slots) => RawBuilder<unknown>) =>
  prepared<Args>()((db, slots) =>
    db
      .selectFrom(
        sql<{ id: string }>`(select * from (${candidates(slots)}) as "merged"
        order by "updatedAt" desc, "id" desc limit ${PAGE_AND_ONE})`.as('page'),
      )
      .crossJoin('trails')
      .selectAll('trails')
      .whereRef('trails.id', '=', 'page.id')
      .where(isInFeed(slots.readerId, filter))
      .orderBy('trails.updatedAt', 'desc')
      .orderBy('trails.id', 'desc'),
  );

const listingsOf = (filter: FeedFilter) => ({
  anywhere: listing(filter, (slots) =>
    filter === 'everyone' ? fromEveryone(slots) : newestOf(slots, followed(slots.readerId, filter)),
  ),
  inPlace: listing(filter, (slots) => throughPlace(slots, filter)),
});
const listings = {
  everyone: listingsOf('everyone'),
  following: listingsOf('following'),
  friends: listingsOf('friends'),
};

export async function listFeed(
  db: Db,
  readerId: string,
  { filter, place = '' }: FeedChoice,
  cursor?: string,
) {
  const [updatedAt, id] = (cursor ? readCursor(cursor, 2) : BEFORE_THE_FIRST) as [number, string];
  const list = listings[filter][place ? 'inPlace' : 'anywhere'];
  return toPage(await list(db, { readerId, updatedAt, id, place }), (trail) => [
    trail.updatedAt,
    trail.id,
  ]);
}
