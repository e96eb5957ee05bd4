// Creating and reading trails, sub-trails and albums.

import { layersApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import { trailOfRequest } from '../../foundation/clientIds';
import { transact } from '../../foundation/db';
import { found } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { changeTrail } from '../../foundation/summaries';
import { albumView, subTrailView, trailView } from '../../foundation/views';
import { insertAlbums, insertSubTrails, insertTrail } from './insert';
import { readContents, readOutline } from './read';
import type { Subject } from './subject';

export const basicRoutes: Feature = (route, ctx) => {
  const { db } = ctx;

  route(layersApi.createTrail, allow.member, ({ userId, body: { clientId, ...fields } }) =>
    transact(db, async (tx) => {
      const { id, made } = clientId ? await trailOfRequest(tx, userId, clientId) : {};
      return trailView(tx, userId, made ?? (await insertTrail(ctx, tx, userId, { id, ...fields })));
    }),
  );

  route(layersApi.createSubTrail, allow.ownTrail, ({ subject, body }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const [subTrail] = await insertSubTrails(ctx, tx, trail.id, [body]);
      return subTrailView(trail, found(subTrail));
    }),
  );

  route(layersApi.createAlbum, allow.ownSubTrail, ({ userId, params, subject, body }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const [album] = await insertAlbums(ctx, tx, trail.id, [{ ...body, subTrailId: params.id }]);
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
