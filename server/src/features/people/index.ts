// Profiles, following and blocking.

import { peopleApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import { transact, type Tx } from '../../foundation/db';
import { HttpError } from '../../foundation/errors';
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
import { block, follow, holdPair, unblock, unfollow } from './ties';

export { holdUser } from './account';
export { holdPair } from './ties';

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
    (change: (tx: Tx, userId: string, otherId: string) => Promise<void>) =>
    ({ userId, params: { id }, recheck }: Pair) => {
      if (id === userId) throw new HttpError(400, 'yourself', 'You cannot do this to yourself.');
      return transact(db, async (tx) => {
        await holdPair(ctx, tx, userId, id);
        await recheck(tx);
        await change(tx, userId, id);
      });
    };

  route(peopleApi.follow, allow.viewUser, between(follow.bind(null, ctx)));
  route(peopleApi.unfollow, allow.viewUser, between(unfollow));
  route(peopleApi.block, allow.blockUser, between(block.bind(null, ctx)));
  route(peopleApi.unblock, allow.member, between(unblock));

  ownAccount(route, ctx);
};
