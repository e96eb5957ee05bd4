// Trails, sub-trails and albums.

import { foldText, layersApi } from '@travel-memory/core';
import { sql } from 'kysely';
import { allow, canSeeUser } from '../access';
import { transact } from '../db';
import type { Feature } from '../http';
import { newId } from '../ids';
import { changeTrail } from '../summaries';
import {
  albumView,
  albumViews,
  personColumns,
  personView,
  subTrailView,
  trailView,
} from '../views';

const lastIn = (table: 'subTrails' | 'albums', parent: string, id: string) =>
  sql<number>`(select coalesce(max("order") + 1, 0) from ${sql.id(table)} where ${sql.id(parent)} = ${id})`;

export const layers: Feature = (route, ctx) => {
  const { db } = ctx;
  const newLayer = ({ title, description = '' }: { title: string; description?: string }) => ({
    id: newId(),
    title,
    description,
    createdAt: ctx.now(),
  });

  route(layersApi.createTrail, allow.member, ({ userId, body }) =>
    transact(db, async (tx) => {
      const { visibility = 'private', allowedUserIds = [] } = body;
      const trail = await tx
        .insertInto('trails')
        .values({
          ...newLayer(body),
          ownerId: userId,
          visibility,
          searchText: foldText(body.title),
          updatedAt: ctx.now(),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      for (const id of new Set(allowedUserIds)) {
        await allow.viewUser.check(tx, userId, id);
        await tx.insertInto('trailViewers').values({ trailId: trail.id, userId: id }).execute();
      }
      return trailView(tx, userId, trail);
    }),
  );

  route(layersApi.createSubTrail, allow.ownTrail, ({ subject, body }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const row = {
        ...newLayer(body),
        trailId: trail.id,
        order: lastIn('subTrails', 'trailId', trail.id),
      };
      return subTrailView(
        trail,
        await tx.insertInto('subTrails').values(row).returningAll().executeTakeFirstOrThrow(),
      );
    }),
  );

  route(layersApi.createAlbum, allow.ownSubTrail, ({ userId, subject, body, recheck }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const subTrailId = (await recheck(tx)).subTrail.id;
      const row = {
        ...newLayer(body),
        trailId: trail.id,
        subTrailId,
        order: lastIn('albums', 'subTrailId', subTrailId),
      };
      return albumView(
        tx,
        userId,
        trail,
        await tx.insertInto('albums').values(row).returningAll().executeTakeFirstOrThrow(),
      );
    }),
  );

  route(layersApi.getTrail, allow.viewTrail, ({ userId, subject }) =>
    trailView(db, userId, subject.trail),
  );
  route(layersApi.getSubTrail, allow.viewSubTrail, ({ subject }) =>
    subTrailView(subject.trail, subject.subTrail),
  );
  route(layersApi.getAlbum, allow.viewAlbum, ({ userId, subject }) =>
    albumView(db, userId, subject.trail, subject.album),
  );

  route(layersApi.getOutline, allow.viewTrail, async ({ userId, subject: { trail } }) => {
    const subTrails = await db
      .selectFrom('subTrails')
      .selectAll()
      .where('trailId', '=', trail.id)
      .orderBy('order')
      .execute();
    const albums = await db
      .selectFrom('albums')
      .selectAll()
      .where('trailId', '=', trail.id)
      .orderBy('order')
      .execute();
    const people = await db
      .selectFrom('users')
      .select(personColumns)
      .where(
        'id',
        'in',
        sql<string>`(
        select "ownerId" from "trails" where "id" = ${trail.id}
        union select "userId" from "albumEditors" where "trailId" = ${trail.id}
        union select "uploaderId" from "photos" where "trailId" = ${trail.id} and "hidden" = 0)`,
      )
      .where(canSeeUser(userId))
      .execute();
    return {
      trail: await trailView(db, userId, trail),
      subTrails: subTrails.map((row) => subTrailView(trail, row)),
      albums: await albumViews(db, userId, trail, albums),
      people: people.map(personView),
    };
  });
};
