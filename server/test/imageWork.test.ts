// What one account's images may cost the others.

import { setImmediate as nextTurn } from 'node:timers/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { heavyWork, sharedWorkers } from '../src/features/pictures/workers';
import { createLayers, plainJpeg, uploadForm, uploadPhoto } from './support';
import { scratchFolder, scratchProcess, scratchServer } from './support/scratch';

const avif = (width: number, height: number, bitdepth: 8 | 12) =>
  sharp({ create: { width, height, channels: 3, background: '#3b82a8' } })
    .avif({ bitdepth, effort: 0 })
    .toBuffer();

test('accounts take turns, however many images one has waiting', async () => {
  const work = sharedWorkers(1);
  const order: string[] = [];
  await Promise.all(
    [...'aaaaabbc'].map((account) => work(account, () => nextTurn(order.push(account)))),
  );
  expect(order.join('')).toBe('abcabaaa');
});

test('an ordinary upload passes images that wait for the heavy worker', async () => {
  const server = await scratchServer();
  const [mara, ken] = [await server.signUp(), await server.signUp()];
  const [hers, his] = [await createLayers(mara), await createLayers(ken)];
  let release = () => {};
  void heavyWork('someone', () => new Promise<void>((resolve) => (release = resolve)));
  const deep = await avif(64, 48, 12);
  const waiting = Array.from({ length: 6 }, () => uploadPhoto(mara, hers.album.id, {}, deep));

  await uploadPhoto(ken, his.album.id);
  expect((await mara.get(`/albums/${hers.album.id}`)).photoCount).toBe(0);
  release();
  expect(await Promise.all(waiting)).toHaveLength(6);
});

test('an AVIF too deep for its size is refused, as an image or as a thumbnail', async () => {
  const server = await scratchServer();
  const mara = await server.signUp();
  const { album } = await createLayers(mara);
  const [deep, plain] = [await avif(2700, 2700, 12), await plainJpeg()];
  for (const form of [await uploadForm({}, deep, plain), await uploadForm({}, plain, deep)]) {
    const { status, body } = await mara.send('POST', `/albums/${album.id}/photos`, form);
    expect([status, body.error?.code]).toEqual([422, 'too_many_pixels']);
  }
});

test('the built server decodes a large image apart: upright, shrunk, or refused when cut short', async () => {
  const mara = await (await scratchProcess({ DATA_DIR: scratchFolder() })).signUp();
  const { album } = await createLayers(mara);
  const create = { width: 3000, height: 600, channels: 4, background: '#ff000080' } as const;
  const png = await sharp({ create })
    .withMetadata({ orientation: 6 })
    .toColourspace('rgb16')
    .png()
    .toBuffer();
  const photo = await uploadPhoto(mara, album.id, {}, png);
  expect(photo).toMatchObject({
    width: 410,
    height: 2048,
    color: expect.stringMatching(/^#f[ef](7[c-f]|8[0-3]){2}$/),
  });

  const cut = await uploadForm({}, png.subarray(0, png.length / 2));
  const { status, body } = await mara.send('POST', `/albums/${album.id}/photos`, cut);
  expect([status, body.error?.code]).toEqual([422, 'damaged_image']);
});
