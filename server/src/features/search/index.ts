// Search, and each user's recent queries.

import { foldText, searchApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import { transact, type Db } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import { isoTime } from '../../foundation/views';
import { findTrails, findUsers } from './find';
import { memoryFinder } from './memories';

const RECENT_KEPT = 10;

const recentOf = (db: Db, userId: string) =>
  db
    .selectFrom('searchEntries')
    .where('userId', '=', userId)
    .orderBy('at', 'desc')
    .limit(RECENT_KEPT);

export const search: Feature = (route, ctx) => {
  const { db } = ctx;
  const memories = memoryFinder(ctx);

  async function admit({ userId, query }: { userId: string; query: { q: string } }) {
    await ctx.throttle('search', userId);
    return { viewerId: userId, ...query };
  }

  route(searchApi.search, allow.member, async (call) => {
    const asked = await admit(call);
    const [users, trails] = await Promise.all([findUsers(ctx, asked), findTrails(ctx, asked)]);
    return { users: users.items, trails: trails.items };
  });
  route(searchApi.searchUsers, allow.member, async (call) => findUsers(ctx, await admit(call)));
  route(searchApi.searchTrails, allow.member, async (call) => findTrails(ctx, await admit(call)));
  route(searchApi.searchMemories, allow.member, async (call) => memories.find(await admit(call)));

  route(searchApi.listRecent, allow.member, async ({ userId }) => {
    // Asked as the search screen opens, which leaves the time that it takes to type a word.
    memories.readAhead(userId);
    const entries = await recentOf(db, userId).select(['query', 'at']).execute();
    return {
      items: entries.map(({ query, at }) => ({ query, at: isoTime(at) })),
      nextCursor: null,
    };
  });

  route(searchApi.addRecent, allow.member, ({ userId, body: { query } }) =>
    transact(db, async (tx) => {
      const newest = await recentOf(tx, userId).select('at').executeTakeFirst();
      const at = Math.max(ctx.now(), (newest?.at ?? 0) + 1);
      await tx
        .insertInto('searchEntries')
        .values({ userId, folded: foldText(query), query, at })
        .onConflict((conflict) => conflict.columns(['userId', 'folded']).doUpdateSet({ query, at }))
        .execute();
      await tx
        .deleteFrom('searchEntries')
        .where('userId', '=', userId)
        .where('folded', 'not in', recentOf(tx, userId).select('folded'))
        .execute();
    }),
  );

  route(searchApi.clearRecent, allow.member, ({ userId }) =>
    transact(db, (tx) => tx.deleteFrom('searchEntries').where('userId', '=', userId).execute()),
  );
};
