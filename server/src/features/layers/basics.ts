// Creating and reading trails, sub-trails and albums.

import { layersApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import { layerIdsFor, refuseCancelled, trailOfRequest } from '../../foundation/clientIds';
import { transact, type Row, type Tx } from '../../foundation/db';
import { found } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { newId } from '../../foundation/ids';
import { changeTrail } from '../../foundation/summaries';
import { albumView, subTrailView, trailView } from '../../foundation/views';
import { insertAlbums, insertSubTrails, insertTrail } from './insert';
import { readContents, readOutline } from './read';
import type { Subject } from './subject';

/** The id that the layer would have at `position` of a layout, so `cancelLayers` takes it back. */
async function idOfRequest(
  tx: Tx,
  trail: Row<'trails'>,
  clientId: string | undefined,
  position: number[],
) {
  if (!clientId) return newId();
  await refuseCancelled(tx, trail.ownerId, clientId);
  return layerIdsFor(trail, trail.ownerId, clientId)(...position);
}

export const basicRoutes: Feature = (route, ctx) => {
  const { db } = ctx;

  route(layersApi.createTrail, allow.member, ({ userId, body: { clientId, ...fields } }) =>
    transact(db, async (tx) => {
      const { id, made } = clientId ? await trailOfRequest(tx, userId, clientId) : {};
      return trailView(tx, userId, made ?? (await insertTrail(ctx, tx, userId, { id, ...fields })));
    }),
  );

  route(layersApi.createSubTrail, allow.ownTrail, ({ subject, body: { clientId, ...fields } }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const id = await idOfRequest(tx, trail, clientId, [0]);
      const made = await tx.selectFrom('subTrails').selectAll().where('id', '=', id).execute();
      const [subTrail] = made[0]
        ? made
        : await insertSubTrails(ctx, tx, trail.id, [{ ...fields, id }]);
      return subTrailView(trail, found(subTrail));
    }),
  );

  route(layersApi.createAlbum, allow.ownSubTrail, ({ userId, params, subject, body }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const id = await idOfRequest(tx, trail, body.clientId, [0, 0]);
      const made = await tx.selectFrom('albums').selectAll().where('id', '=', id).execute();
      const layer = { ...body, id, subTrailId: params.id };
      const [album] = made[0] ? made : await insertAlbums(ctx, tx, trail.id, [layer]);
      return albumView(tx, userId, trail, found(album));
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
  route(layersApi.getOutline, allow.viewTrail, ({ userId, subject }) =>
    readOutline(db, userId, subject.trail),
  );

  const contents = ({ subject }: { subject: Subject }) => readContents(db, subject);
  route(layersApi.getTrailContents, allow.ownTrail, contents);
  route(layersApi.getSubTrailContents, allow.ownSubTrail, contents);
  route(layersApi.getAlbumContents, allow.ownAlbum, contents);
};
