// Photos that arrive as a thumbnail and their facts, and get their image later.

import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { addCoEditor, createLayers, plainJpeg, runCommand, uploadForm } from './support';
import { scratchFolder } from './support/scratch';
import { settingsOf } from './support/setUps';
import { serverForFile } from './support/suite';

const server = await serverForFile({ onDisk: true, env: { ACCOUNT_QUOTA_GB: '0.0005' } });
const [image, thumb] = await Promise.all([plainJpeg(1600, 1200), plainJpeg(400, 300)]);
const imageFollows = { width: 1600, height: 1200 };

async function formWithout(part: string, meta = {}, bytes = image) {
  const form = await uploadForm(meta, bytes, thumb);
  form.delete(part);
  return form;
}

async function scene() {
  const owner = await server.signUp();
  const layers = await createLayers(owner, { visibility: 'public' });
  const uploads = `/albums/${layers.album.id}/photos`;
  return {
    ...layers,
    owner,
    uploads,
    sendAhead: async (meta = {}, user = owner) =>
      user.post(uploads, await formWithout('image', { imageFollows, ...meta })),
    finish: async ({ id }: { id: string }, user = owner, bytes = image) =>
      user.send('PUT', `/photos/${id}/image`, await formWithout('thumb', {}, bytes)),
  };
}

/** What the account is charged with, which must be what its files weigh, and how many they are. */
async function filesOf({ id }: { id: string }) {
  await server.runJobs();
  const sizes = [];
  for await (const key of server.ctx.files.list())
    if (key.startsWith(id)) sizes.push((await server.ctx.files.get(key)).length);
  const { storedBytes } = await server.ctx.db
    .selectFrom('users')
    .select('storedBytes')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  expect(storedBytes).toBe(sizes.reduce((sum, size) => sum + size, 0));
  return sizes.length;
}

test('a photo takes its place with its thumbnail, and is ready once its image follows', async () => {
  const { owner, trail, sendAhead, finish } = await scene();
  const reader = await server.signUp();
  const photo = await sendAhead({ localTime: '2026-05-05T08:10:00', lat: 44.1, lng: 9.75 });
  const path = `/photos/${photo.id}`;
  expect(photo).toMatchObject({ status: 'uploading', ...imageFollows, lat: 44.1 });
  const before = await reader.get(`/trails/${trail.id}`);
  expect(before).toMatchObject({ photoCount: 1, cover: { id: photo.id } });
  expect((await sharp(await reader.get(`${path}/thumb`)).metadata()).width).toBe(400);
  for (const size of ['image', 'card']) {
    const { status, headers, body } = await reader.send('GET', `${path}/${size}`);
    expect([status, body.error.code]).toEqual([409, 'still_uploading']);
    expect(headers.get('cache-control')).toContain('no-store');
  }
  expect(await filesOf(owner)).toBe(1);

  const answers = await Promise.all([finish(photo), finish(photo), finish(photo)]);
  for (const { body } of answers) expect(body).toMatchObject({ id: photo.id, status: 'ready' });
  expect(await filesOf(owner)).toBe(2);
  expect((await sharp(await reader.get(`${path}/image`)).metadata()).width).toBe(1600);
  const after = await reader.get(`/trails/${trail.id}`);
  expect(after.version).toBeGreaterThan(before.version);
  expect(after.updatedAt).toBe(before.updatedAt);

  await finish(photo, owner, await plainJpeg(900, 900));
  expect(await reader.get(path)).toMatchObject(imageFollows);
  await owner.delete(path);
  expect(await filesOf(owner)).toBe(0);
});

test('adding the same original again completes it', async () => {
  const { owner, uploads, sendAhead } = await scene();
  const sha256 = 'a'.repeat(64);
  const { id } = await sendAhead({ sha256 });
  expect(await sendAhead({ sha256 })).toMatchObject({ id, status: 'uploading' });
  const again = async () => owner.post(uploads, await uploadForm({ sha256 }, image, thumb));
  expect(await again()).toMatchObject({ id, status: 'ready', repeat: 'completed' });
  expect(await again()).toMatchObject({ id, repeat: 'duplicate' });
  expect(await filesOf(owner)).toBe(2);
});

test('an image brings back no photo that was cancelled or deleted', async () => {
  const { owner, uploads, sendAhead, finish } = await scene();
  const clientId = randomUUID();
  const [cancelled, deleted] = [await sendAhead({ clientId }), await sendAhead()];
  await owner.post('/cancellations', { clientIds: [clientId] });
  expect((await finish(cancelled)).status).toBe(404);
  await Promise.all([finish(deleted), owner.delete(`/photos/${deleted.id}`)]);
  expect(await owner.all(uploads)).toEqual([]);
  expect(await filesOf(owner)).toBe(0);
});

test('a refused image leaves the photo waiting, and no file', async () => {
  const { owner, uploads, sendAhead, finish } = await scene();
  const photo = await sendAhead();
  const raw = { width: 1200, height: 1200, channels: 3 } as const;
  const heavy = await sharp(randomBytes(1200 * 1200 * 3), { raw })
    .jpeg()
    .toBuffer();
  expect((await finish(photo, owner, heavy)).body.error.code).toBe('storage_full');
  expect((await finish(photo, owner, image.subarray(0, 900))).status).toBe(422);
  expect(await owner.all(uploads)).toMatchObject([{ status: 'uploading' }]);
  expect(await filesOf(owner)).toBe(1);

  const unannounced = await owner.send('POST', uploads, await formWithout('image'));
  expect(unannounced.body.error.fields).toHaveProperty('image');
});

test('only its uploader completes a photo, also after leaving the album', async () => {
  const { owner, album, sendAhead, finish } = await scene();
  const ken = await server.signUp();
  await addCoEditor(owner, ken, album.id);
  const photo = await sendAhead({}, ken);
  await owner.delete(`/albums/${album.id}/co-editors/${ken.id}`);
  expect((await finish(photo, owner)).status).toBe(403);
  expect((await finish(photo, ken)).body.status).toBe('ready');
});

test('check and backup miss no image that has not come yet', async () => {
  await (await scene()).sendAhead();
  await server.runJobs();
  const folder = join(scratchFolder(), 'backup');
  expect((await runCommand(['backup', folder], settingsOf(server))).code).toBe(0);
  expect((await runCommand(['check'], { DATA_DIR: folder })).stdout).toMatch(
    / 0 missing, 0 stray\./,
  );
});
