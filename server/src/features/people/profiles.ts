// A profile and its lists, each as one reader may see it.

import { foldText, type FollowList, type Page, type Profile } from '@travel-memory/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import { canSeeTrail, canSeeUser, coEditing, memberViewer } from '../../foundation/access';
import { holdsWords, readPage, type Db, type Row, type Tables } from '../../foundation/db';
import { personColumns, personView, trailViews } from '../../foundation/views';

/** In each list: the column that holds the profile's owner, and the one that holds the people listed. */
const sides = {
  followers: ['followeeId', 'followerId'],
  following: ['followerId', 'followeeId'],
} as const;

function follows(db: Db, viewerId: string, userId: string, list: FollowList) {
  const [own, listed] = sides[list];
  return db
    .selectFrom('follows')
    .innerJoin('users', 'users.id', `follows.${listed}`)
    .where(own, '=', userId)
    .where(canSeeUser(viewerId));
}

export const trailsOf = (db: Db, viewerId: string, userId: string) =>
  db
    .selectFrom('trails')
    .where('ownerId', '=', userId)
    .where(canSeeTrail(memberViewer(viewerId)));

export function trailsSharedWith(db: Db, userId: string) {
  const listed = db
    .selectFrom('trailViewers')
    .innerJoin('trails as custom', 'custom.id', 'trailId')
    .select('trailId')
    .where('userId', '=', userId)
    .where('custom.visibility', '=', 'custom');
  const edited = db
    .selectFrom(coEditing.as('editors'))
    .select('trailId')
    .where('userId', '=', userId);
  return db
    .selectFrom('trails')
    .where('id', 'in', listed.union(edited))
    .where('ownerId', '!=', userId)
    .where(canSeeTrail(memberViewer(userId)));
}

export async function profileOf(db: Db, viewerId: string, user: Row<'users'>): Promise<Profile> {
  const count = sql<number>`count(*)`.as('count');
  const tie = (followerId: string, followeeId: string) =>
    db
      .selectFrom('follows')
      .select(count)
      .where((eb) => eb.and({ followerId, followeeId }));
  const counts = await db
    .selectNoFrom([
      follows(db, viewerId, user.id, 'followers').select(count).as('followers'),
      follows(db, viewerId, user.id, 'following').select(count).as('following'),
      trailsOf(db, viewerId, user.id).select(count).as('trails'),
      tie(viewerId, user.id).as('followedByMe'),
      tie(user.id, viewerId).as('followsMe'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...personView(user),
    bio: user.bio,
    followerCount: counts.followers ?? 0,
    followingCount: counts.following ?? 0,
    trailCount: counts.trails ?? 0,
    followedByMe: counts.followedByMe === 1,
    followsMe: counts.followsMe === 1,
  };
}

export async function pageOfTrails(
  db: Db,
  viewerId: string,
  trails: SelectQueryBuilder<Tables, 'trails', object>,
  cursor: string | undefined,
) {
  const page = await readPage(trails.selectAll(), {
    by: ['updatedAt', 'id'],
    keyOf: (trail) => [trail.updatedAt, trail.id],
    direction: 'desc',
    cursor,
  });
  return { ...page, items: await trailViews(db, viewerId, page.items) };
}

const people = ({ items, nextCursor }: Page<Parameters<typeof personView>[0]>) => ({
  items: items.map(personView),
  nextCursor,
});

export function pageOfFollows(
  db: Db,
  viewerId: string,
  userId: string,
  list: FollowList,
  { q, cursor }: { q?: string; cursor?: string },
) {
  const query = follows(db, viewerId, userId, list)
    .select([...personColumns, 'follows.createdAt'])
    .$if(!!q, (all) => all.where(holdsWords('users', [foldText(q ?? '').replace(/^@/, '')])));
  return readPage(query, {
    by: ['follows.createdAt', `follows.${sides[list][1]}`],
    keyOf: (row) => [row.createdAt, row.id],
    direction: 'desc',
    cursor,
  }).then(people);
}

/** Whoever was blocked unseen is listed by handle alone, whatever the reason that they were. */
export function pageOfBlocked(db: Db, userId: string, cursor: string | undefined) {
  const query = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select([...personColumns, 'blocks.createdAt', 'unseen'])
    .where('blockerId', '=', userId)
    .where((eb) => eb.or({ status: 'active', unseen: 1 }));
  return readPage(query, {
    by: ['blocks.createdAt', 'blockedId'],
    keyOf: (row) => [row.createdAt, row.id],
    direction: 'desc',
    cursor,
  }).then((page) =>
    // Their picture is as hidden as the rest of their profile.
    people({
      ...page,
      items: page.items.map((user) => ({
        ...user,
        displayName: user.unseen ? user.handle : user.displayName,
        avatarId: null,
      })),
    }),
  );
}
