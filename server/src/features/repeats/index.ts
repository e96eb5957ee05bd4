// What a write answers when its `Idempotency-Key` comes again. Only ids were stored, so the answer
// is read afresh, as this caller may see it now.

import {
  correctionsApi,
  layersApi,
  photosApi,
  reshapingApi,
  sharingApi,
} from '@travel-memory/core';
import { forgetOldKeys, type Feature } from '../../foundation/http';

export const repeats: Feature = (route, ctx) => {
  for (const [write, reader] of [
    [layersApi.createTrail, layersApi.getTrail],
    [layersApi.createSubTrail, layersApi.getSubTrail],
    [layersApi.createAlbum, layersApi.getAlbum],
    [reshapingApi.splitAlbum, layersApi.getAlbum],
    [reshapingApi.mergeAlbum, layersApi.getAlbum],
    [sharingApi.inviteToAlbum, sharingApi.getInvite],
  ] as const)
    route.replay(write, {
      idsOf: ({ id }) => ({ id }),
      answer: ({ id }, { read }) => read(reader, id),
    });

  route.replay(sharingApi.inviteToTrail, {
    idsOf: ({ invites }) => invites.map(({ id }) => id),
    answer: async (ids, { read }) => ({
      invites: await Promise.all(ids.map((id) => read(sharingApi.getInvite, id))),
    }),
  });

  route.replay(photosApi.editPhoto, {
    answer: (_, { params, read }) => read(photosApi.getPhoto, params.id),
  });

  // These answer with nothing but ids.
  for (const write of [correctionsApi.correctPhotos, correctionsApi.matchCameraClock])
    route.replay(write, {
      idsOf: (changed) => changed,
      answer: (changed, { recheck }) => recheck(ctx.db).then(() => changed),
    });

  // Having left, they no longer pass the route's rule, and the empty answer tells them nothing.
  for (const write of [sharingApi.leaveAlbum, sharingApi.leaveTrail])
    route.replay(write, { answer: async () => undefined });

  ctx.jobs.daily('forget-old-keys', () => forgetOldKeys(ctx));
};
