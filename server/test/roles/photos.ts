import { pictureSizes } from '@travel-memory/core';
import { uploadForm } from '../support';
import { editors, viewers, type RoleTable, type World } from '../support/roles';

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

export const table: RoleTable = {
  'POST /albums/:id/photos': {
    expect: editors,
    request: async (w) => ({ id: w.album.id, body: await uploadForm() }),
  },
  ...Object.fromEntries(
    pictureSizes.flatMap((size) => [
      [`GET /photos/:id/${size}`, { expect: viewers, request: onPhoto }],
      [`GET /pictures/:id/${size}`, { expect: viewers, request: onPicture }],
    ]),
  ),
};
