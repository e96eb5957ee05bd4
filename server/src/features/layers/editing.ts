// Editing a layer: its words, its cover, its place, and for a trail its audience.

import { foldText, layersApi, type LayerEdit } from '@travel-memory/core';
import type { FastifyRequest } from 'fastify';
import { allow, type Checked } from '../../foundation/access';
import type { Tx } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import { prepareToOpen } from '../homes';
import { receivePicture } from '../pictures';
import { claimTrail, summarise } from '../../foundation/summaries';
import { albumView, subTrailView, trailView } from '../../foundation/views';
import { changeAudience } from './audience';
import { chooseCover } from './covers';
import { place, placeAlbum } from './order';
import { changeLayer, layerIn, type Subject } from './subject';

async function reword(tx: Tx, subject: Subject, edit: LayerEdit) {
  const { table, row } = layerIn(subject);
  const { title = row.title, description = row.description } = edit;
  if (title === row.title && description === row.description) return false;
  await tx
    .updateTable(table)
    .set({ title, description, ...(table === 'trails' && { searchText: foldText(title) }) })
    .where('id', '=', row.id)
    .execute();
  return true;
}

const recount = (tx: Tx, { trail, album }: Subject) =>
  summarise(tx, trail.id, album ? [album.id] : []);

export const editingRoutes: Feature = (route, ctx) => {
  const { db } = ctx;

  /** `more` makes the part of the edit that only one kind of layer has. */
  const edit = <Found extends Subject>(
    call: Checked<Found> & { body: LayerEdit },
    more: (tx: Tx, subject: Found) => Promise<boolean>,
  ) =>
    changeLayer(ctx, call, async (tx, subject) => {
      const pickedPhotoId = call.body.coverPhotoId;
      const changed = [
        await reword(tx, subject, call.body),
        pickedPhotoId !== undefined && (await chooseCover(ctx, tx, subject, { pickedPhotoId })),
        await more(tx, subject),
      ].includes(true);
      if (changed) await recount(tx, subject);
      return changed;
    });

  route(layersApi.editTrail, allow.ownTrail, async (call) => {
    if (call.body.visibility === 'public') await prepareToOpen(ctx, call.subject.trail);
    const { trail } = await edit(call, (tx, now) => changeAudience(ctx, tx, now.trail, call.body));
    return trailView(db, call.userId, trail);
  });

  route(layersApi.editSubTrail, allow.ownSubTrail, async (call) => {
    const { order } = call.body;
    const { trail, subTrail } = await edit(
      call,
      async (tx, now) =>
        order !== undefined && place(tx, 'subTrails', now.trail.id, now.subTrail, order),
    );
    return subTrailView(trail, subTrail);
  });

  route(layersApi.editAlbum, allow.ownAlbum, async (call) => {
    const { trail, album } = await edit(call, (tx, now) => placeAlbum(tx, now.album, call.body));
    return albumView(db, call.userId, trail, album);
  });

  async function receiveCover<Found extends Subject>(
    call: Checked<Found> & { request: FastifyRequest },
  ) {
    const trailId = call.subject.trail.id;
    await receivePicture(ctx, call.request, {
      trailId,
      async attach(tx, { id }) {
        await claimTrail(tx, trailId, ctx.now());
        const subject = await call.recheck(tx);
        await chooseCover(ctx, tx, subject, { pictureId: id });
        await recount(tx, subject);
      },
    });
    return call.recheck(db);
  }

  route(layersApi.setTrailCover, allow.ownTrail, async (call) =>
    trailView(db, call.userId, (await receiveCover(call)).trail),
  );
  route(layersApi.setSubTrailCover, allow.ownSubTrail, async (call) => {
    const { trail, subTrail } = await receiveCover(call);
    return subTrailView(trail, subTrail);
  });
  route(layersApi.setAlbumCover, allow.ownAlbum, async (call) => {
    const { trail, album } = await receiveCover(call);
    return albumView(db, call.userId, trail, album);
  });
};
