// From picked photos to layers: what a batch would become, and making its layers in one transaction.

import { filingApi } from '@travel-memory/core';
import { allow } from '../access';
import { transact } from '../db';
import type { Feature } from '../http';
import { insertTrail } from '../layers';
import { changeTrail } from '../summaries';
import { idsFor, makeLayers } from './layers';
import { previewPhotos } from './preview';

export const filing: Feature = (route, ctx) => {
  route(filingApi.previewPhotos, allow.member, async ({ userId, body: { trailId, photos } }) => {
    if (trailId) await allow.editTrail.check(ctx.db, userId, trailId);
    return { photos: await previewPhotos(ctx, userId, trailId ?? null, photos) };
  });

  route(filingApi.createTrailWithLayers, allow.member, async ({ userId, body }) => {
    const { clientId, subTrails, ...fields } = body;
    const idAt = idsFor(userId, clientId);
    const id = idAt();
    try {
      return await transact(ctx.db, async (tx) => {
        await insertTrail(ctx, tx, userId, { id, ...fields });
        return makeLayers(ctx, tx, id, subTrails, idAt);
      });
    } catch (error) {
      // A repeat fails on the trail's id, also when both requests arrive at once.
      const made = ctx.db.selectFrom('trails').select('id').where('id', '=', id);
      if (!(await made.where('ownerId', '=', userId).executeTakeFirst())) throw error;
      return changeTrail(ctx, id, (tx) => makeLayers(ctx, tx, id, subTrails, idAt), {
        quiet: true,
      });
    }
  });

  route(filingApi.addLayers, allow.ownTrail, ({ subject: { trail }, body }) =>
    changeTrail(ctx, trail.id, (tx) =>
      makeLayers(ctx, tx, trail.id, body.subTrails, idsFor(trail.id, body.clientId)),
    ),
  );
};
