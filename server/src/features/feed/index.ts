// The Explore feed: pages of complete cards, and what has changed in those that a reader holds.

import { feedApi, type FeedCard, type FeedChoice } from '@travel-memory/core';
import { sql } from 'kysely';
import { allow, isInFeed, isListable } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { prepared, type Db, type Row } from '../../foundation/db';
import { found } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { loadDigests } from '../journeys';
import { isoTime, trailViews } from '../../foundation/views';
import { listFeed } from './listing';

async function cardsOf(ctx: Context, readerId: string, rows: Row<'trails'>[]): Promise<FeedCard[]> {
  const [trails, digests] = await Promise.all([
    trailViews(ctx.db, readerId, rows),
    loadDigests(ctx, rows, readerId),
  ]);
  return trails.map((trail) => Object.assign(trail, { digest: found(digests.get(trail.id)) }));
}

const onlyUnlistedTrails = prepared<{ ownerId: string }>()((db, { ownerId }) =>
  db
    .selectFrom('trails')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where(
      sql<boolean>`not exists (select 1 from "trails" where "ownerId" = ${ownerId} and ${isListable})`,
    )
    .limit(1),
);

async function stillInFeed(db: Db, readerId: string, { filter, place }: FeedChoice, ids: string[]) {
  if (ids.length === 0) return [];
  const trails = db
    .selectFrom('trails')
    .selectAll()
    .where('id', 'in', ids)
    .where(isInFeed(readerId, filter));
  if (!place) return trails.execute();
  const passesThrough = db
    .selectFrom('albumPlaces')
    .select('trailId')
    .where('placeKey', '=', place)
    .where('trailId', 'in', ids);
  return trails.where('id', 'in', passesThrough).execute();
}

export const feed: Feature = (route, ctx) => {
  const { db } = ctx;

  route(feedApi.page, allow.member, async ({ userId, query }) => {
    const [{ items, nextCursor }, unlisted] = await Promise.all([
      listFeed(db, userId, query, query.cursor),
      query.cursor ? [] : onlyUnlistedTrails(db, { ownerId: userId }),
    ]);
    return {
      items: await cardsOf(ctx, userId, items),
      nextCursor,
      ownTrailsUnlisted: unlisted.length > 0,
    };
  });

  route(feedApi.changes, allow.member, async ({ userId, body }) => {
    const held = new Map(body.held.map((card) => [card.id, card]));
    const rows = await stillInFeed(db, userId, body, [...held.keys()]);
    const changed = rows.filter((row) =>
      (['version', 'likeCount', 'commentCount'] as const).some(
        (field) => row[field] !== held.get(row.id)?.[field],
      ),
    );
    const kept = new Set(rows.map((row) => row.id));
    const [newest] = (await listFeed(db, userId, body)).items;
    return {
      goneIds: [...held.keys()].filter((id) => !kept.has(id)),
      changed: await cardsOf(ctx, userId, changed),
      newest: newest
        ? { id: newest.id, ownerId: newest.ownerId, updatedAt: isoTime(newest.updatedAt) }
        : null,
    };
  });
};
