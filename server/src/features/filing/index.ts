// From picked photos to layers: what a batch would become, and making its layers in one transaction.

import { filingApi, type CameraClock } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import { transact, type Tx } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import { insertTrail } from '../layers';
import { changePhotos, setCameraClock } from '../photos';
import { changeTrail } from '../../foundation/summaries';
import { idsFor, makeLayers } from './layers';
import { previewPhotos } from './preview';

export const filing: Feature = (route, ctx) => {
  async function setClocks(tx: Tx, trailId: string, uploaderId: string, clocks: CameraClock[]) {
    for (const { camera, ...match } of clocks)
      await setCameraClock(ctx, tx, { trailId, uploaderId, camera }, match);
  }

  route(filingApi.previewPhotos, allow.member, async ({ userId, viewer, body }) => {
    const { trailId = null, photos, clocks } = body;
    if (trailId) await allow.editTrail.check(ctx.db, viewer, trailId);
    return { photos: await previewPhotos(ctx, { trailId, uploaderId: userId, clocks }, photos) };
  });

  route(filingApi.createTrailWithLayers, allow.member, async ({ userId, body }) => {
    const { clientId, subTrails, clocks = [], ...fields } = body;
    const idAt = idsFor(userId, clientId);
    const id = idAt();
    try {
      return await transact(ctx.db, async (tx) => {
        await insertTrail(ctx, tx, userId, { id, ...fields });
        await setClocks(tx, id, userId, clocks);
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

  route(filingApi.setCameraClocks, allow.editTrail, (call) =>
    changePhotos(ctx, call, (tx, { trail }) =>
      setClocks(tx, trail.id, call.userId, call.body.clocks),
    ),
  );

  route(filingApi.addLayers, allow.ownTrail, ({ subject: { trail }, body }) =>
    changeTrail(ctx, trail.id, (tx) =>
      makeLayers(ctx, tx, trail.id, body.subTrails, idsFor(trail.id, body.clientId)),
    ),
  );
};
