import { pictureSizes } from '@travel-memory/core';
import { uploadForm } from '../support';
import {
  amongViewers,
  anyMember,
  editors,
  ownerOnly,
  viewers,
  type RoleTable,
  type World,
} from '../support/roles';

const onPhoto = async (w: World) => ({ id: (await w.photo()).id });

/** A picked cover that shares a photo's files, so that this table needs no other feature's route. */
async function onPicture(w: World) {
  const { id, storageKey, thumbKey } = await w.photo();
  const picture = { id, storageKey, thumbKey, bytes: 0, color: '#000000', createdAt: 0 };
  await w.server.ctx.db
    .insertInto('pictures')
    .values({ ...picture, ownerId: w.as.owner.id, trailId: w.trail.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { id };
}

const withPhotoIds =
  (more = {}) =>
  async (w: World) => ({
    id: w.trail.id,
    body: { photoIds: [(await w.photo()).id], ...more },
  });

export const table: RoleTable = {
  'POST /albums/:id/photos': {
    expect: editors,
    request: async (w) => ({ id: w.album.id, body: await uploadForm() }),
  },
  'PUT /photos/:id/image': {
    expect: amongViewers('coEditor'),
    async request(w) {
      const ahead = await uploadForm({ imageFollows: { width: 64, height: 48 } });
      ahead.delete('image');
      const { id } = await w.as.coEditor.post(`/albums/${w.album.id}/photos`, ahead);
      return { id, body: await uploadForm() };
    },
  },
  'GET /trails/:id/photos': { expect: viewers, request: (w) => ({ id: w.trail.id }) },
  'GET /sub-trails/:id/photos': { expect: viewers, request: (w) => ({ id: w.subTrail.id }) },
  'GET /albums/:id/photos': { expect: viewers, request: (w) => ({ id: w.album.id }) },
  'GET /photos/:id': { expect: viewers, request: onPhoto },
  'PATCH /photos/:id': {
    expect: amongViewers('owner', 'coEditor'),
    request: async (w) => ({ id: (await w.photo('coEditor')).id, body: { caption: 'New' } }),
  },
  'DELETE /photos/:id': { expect: ownerOnly, request: onPhoto },
  'POST /trails/:id/photo-deletions': { expect: ownerOnly, request: withPhotoIds() },
  'POST /trails/:id/corrections': {
    expect: ownerOnly,
    request: withPhotoIds({ correction: { action: 'removePlace' } }),
  },
  'GET /trails/:id/photo-hints': { expect: viewers, request: (w) => ({ id: w.trail.id }) },
  'GET /time-zones': {
    expect: anyMember,
    request: () => ({ query: 'q=Kyoto&at=2026-05-05T10:00:00Z' }),
  },
  'GET /photos/:id/camera': { expect: ownerOnly, request: onPhoto },
  'PUT /photos/:id/camera/match': {
    expect: ownerOnly,
    request: async (w) => ({
      ...(await onPhoto(w)),
      body: { referenceId: (await w.photo('coEditor')).id },
    }),
  },
  'DELETE /photos/:id/camera/match': { expect: ownerOnly, request: onPhoto },
  ...Object.fromEntries(
    pictureSizes.flatMap((size) => [
      [`GET /photos/:id/${size}`, { expect: viewers, request: onPhoto }],
      [`GET /pictures/:id/${size}`, { expect: viewers, request: onPicture }],
    ]),
  ),
};
