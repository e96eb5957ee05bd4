// From picked photos to layers: what a batch would become, and making its layers in one transaction.

import { filingApi, type CameraClock } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import { idsFor, layerIdsFor, refuseCancelled, trailOfRequest } from '../../foundation/clientIds';
import { hold, transact, type Tx } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import { insertTrail } from '../layers';
import { changePhotos, setCameraClock } from '../photos';
import { changeTrail } from '../../foundation/summaries';
import { cancelRoutes } from './cancel';
import { makeLayers } from './layers';
import { previewPhotos } from './preview';
import { regroup } from './regroup';
import { uploadedAmong } from './uploaded';

export const filing: Feature = (route, ctx) => {
  async function setClocks(tx: Tx, trailId: string, uploaderId: string, clocks: CameraClock[]) {
    for (const { camera, ...match } of clocks)
      await setCameraClock(ctx, tx, { trailId, uploaderId, camera }, match);
  }

  route(filingApi.previewPhotos, allow.member, async ({ userId, viewer, body }) => {
    const { trailId = null, photos, clocks, sha256s = [] } = body;
    if (trailId) await allow.editTrail.check(ctx.db, viewer, trailId);
    return {
      photos: await previewPhotos(ctx, { trailId, uploaderId: userId, clocks }, photos),
      uploaded: trailId ? await uploadedAmong(ctx.db, trailId, userId, sha256s) : [],
    };
  });

  route(filingApi.createTrailWithLayers, allow.member, ({ userId, body }) =>
    transact(ctx.db, async (tx) => {
      const { clientId, subTrails, clocks = [], ...fields } = body;
      const { id, made } = await trailOfRequest(tx, userId, clientId);
      if (made) await hold(tx, { trails: [id] });
      else {
        await insertTrail(ctx, tx, userId, { id, ...fields });
        await setClocks(tx, id, userId, clocks);
      }
      return makeLayers(ctx, tx, id, subTrails, idsFor(userId, clientId));
    }),
  );

  route(filingApi.setCameraClocks, allow.editTrail, (call) =>
    changePhotos(ctx, call, (tx, { trail }) =>
      setClocks(tx, trail.id, call.userId, call.body.clocks),
    ),
  );

  route(filingApi.addLayers, allow.startLayers, ({ userId, subject: { trail }, recheck, body }) =>
    changeTrail(ctx, trail.id, async (tx) => {
      await recheck(tx);
      await refuseCancelled(tx, userId, body.clientId);
      return makeLayers(
        ctx,
        tx,
        trail.id,
        body.subTrails,
        layerIdsFor(trail, userId, body.clientId),
      );
    }),
  );

  route(filingApi.regroupTrail, allow.ownTrail, ({ subject, body }) =>
    changeTrail(ctx, subject.trail.id, (tx, trail) => regroup(ctx, tx, trail, body)),
  );

  cancelRoutes(route, ctx);
};
