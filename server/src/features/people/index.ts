// Profiles, following and blocking.

import { peopleApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import { hold, transact, type Tx } from '../../foundation/db';
import { HttpError, invalidField } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { ownAccount } from './account';
import {
  pageOfBlocked,
  pageOfFollows,
  pageOfTrails,
  profileOf,
  trailsOf,
  trailsSharedWith,
} from './profiles';
import { block, follow, unblock, unfollow } from './ties';

export { holdUser } from './account';

type Pair = { userId: string; params: { id: string }; recheck: (tx: Tx) => Promise<unknown> };

export const people: Feature = (route, ctx) => {
  const { db } = ctx;

  route(peopleApi.getProfile, allow.viewUser, ({ userId, subject }) =>
    profileOf(db, userId, subject.user),
  );

  route(peopleApi.listTrails, allow.viewUser, ({ userId, params, query }) =>
    pageOfTrails(db, userId, trailsOf(db, userId, params.id), query.cursor),
  );

  route(peopleApi.listSharedTrails, allow.member, ({ userId, query }) =>
    pageOfTrails(db, userId, trailsSharedWith(db, userId), query.cursor),
  );

  for (const list of ['followers', 'following'] as const)
    route(peopleApi[list], allow.viewUser, ({ userId, params, query }) =>
      pageOfFollows(db, userId, params.id, list, query),
    );

  route(peopleApi.listBlocked, allow.member, ({ userId, query }) =>
    pageOfBlocked(db, userId, query.cursor),
  );

  const between =
    (change: typeof follow) =>
    ({ userId, params: { id }, recheck }: Pair) => {
      if (id === userId) throw new HttpError(400, 'yourself', 'You cannot do this to yourself.');
      return transact(db, async (tx) => {
        await hold(tx, { users: [userId, id] });
        await recheck(tx);
        await change(ctx, tx, userId, id);
      });
    };

  route(peopleApi.follow, allow.viewUser, between(follow));
  route(peopleApi.unfollow, allow.viewUser, between(unfollow));
  route(peopleApi.block, allow.blockUser, between(block));
  route(peopleApi.blockHandle, allow.member, async ({ userId, viewer, body: { handle } }) => {
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('handle', '=', handle)
      .executeTakeFirst();
    if (!user) throw invalidField('handle', 'Nobody has this handle');
    const recheck = (tx: Tx) => allow.blockUser.check(tx, viewer, user.id);
    return between(block)({ userId, params: user, recheck });
  });
  route(peopleApi.unblock, allow.member, between(unblock));

  ownAccount(route, ctx);
};
