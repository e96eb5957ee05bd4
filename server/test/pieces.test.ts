// A large journey is kept in pieces. Whatever changes, it must be what a whole read would give.

import { figuresOf, metresAlong, onRoute, packJourney } from '@travel-memory/core';
import { expect, test } from 'vitest';
import { loadDigests } from '../src/features/journeys';
import { loadPieces } from '../src/features/journeys/cache';
import { readRows, toJourney } from '../src/features/journeys/read';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { copyPhoto } from './support/copies';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const { ctx } = server;
const [mara, ken, reader] = await Promise.all(['Mara', 'Ken', 'Reader'].map(server.signUp));
const { trail, subTrail, album } = await createLayers(mara, { visibility: 'public' });
const other = await mara.post(`/sub-trails/${subTrail.id}/albums`, { title: 'Other' });
await addCoEditor(mara, ken, album.id);
const path = `/trails/${trail.id}`;

const shot = (localTime: string) => ({ localTime, lat: 43.77, lng: 11.25 });
const first = await uploadPhoto(mara, album.id, shot('2026-05-01T10:00:00'));
const ids = await copyPhoto(ctx.db, first.id, 6000, (at) => ({
  albumId: at % 7 === 0 || (at > 1500 && at < 3500) ? other.id : album.id,
  lat: at % 11 === 0 || (at > 700 && at < 1700) ? null : 43 + at / 1000,
  lng: at % 11 === 0 || (at > 700 && at < 1700) ? null : 11 - at / 2000,
  placeName: at % 13 === 0 ? null : `Town ${Math.floor(at / 40) % 50}`,
  district: at === 4000 ? 'Oltrarno' : null,
  placePrivacy: at % 97 === 0 ? 'hidden' : 'auto',
  starred: Number(at % 211 === 0),
  likeness: null,
  caption: at % 50 === 0 ? `"${at}", 🏔]` : '',
}));

const row = () =>
  ctx.db.selectFrom('trails').selectAll().where('id', '=', trail.id).executeTakeFirstOrThrow();
const pieceIds = async () => (await loadPieces(ctx, await row())).map(({ id }) => id);
const correct = (photoIds: string[], correction: object) =>
  mara.post(`${path}/corrections`, { photoIds, correction });

async function expectWhole(blocked?: string) {
  const all = toJourney(await readRows(ctx, trail.id, { limit: 1e6 }));
  const seen = all.filter((photo) => photo.uploaderId !== blocked);
  const same = async (layer: string, photos: typeof all) => {
    const [got, wanted] = [await reader.get(`${layer}/journey`), packJourney(photos)];
    expect(Object.keys(got).sort()).toEqual(Object.keys(wanted).sort());
    for (const name in wanted) expect(got[name], name).toEqual(wanted[name]);
  };
  await same(path, seen);
  await same(
    `/albums/${album.id}`,
    seen.filter((photo) => photo.albumId === album.id),
  );
  const digest = (await loadDigests(ctx, [await row()])).get(trail.id);
  expect(digest).toMatchObject({ ...figuresOf(all), distanceMetres: expect.any(Number) });
  expect(Math.abs(digest.distanceMetres - metresAlong(onRoute(all)))).toBeLessThan(500);
}

test('one added, edited or deleted photo is paid for with one piece', async () => {
  await expectWhole();
  for (const change of [
    () => mara.patch(`/photos/${ids[2500]}`, { caption: 'Lunch' }),
    () => uploadPhoto(ken, album.id, shot('2026-05-02T03:00:30')),
    () => uploadPhoto(mara, album.id, shot('2027-01-01T00:00:00')),
    () => uploadPhoto(mara, album.id, shot('2020-01-01T00:00:00')),
    () => mara.delete(`/photos/${ids[10]}`),
  ]) {
    const before = await pieceIds();
    expect(before.length).toBeGreaterThan(5);
    await change();
    const after = await pieceIds();
    expect(before.filter((id) => !after.includes(id))).toHaveLength(1);
    await expectWhole();
  }
});

test('it follows photos that change pieces, pieces that empty, blocks and a lost list of changes', async () => {
  await correct(ids.slice(100, 400), { action: 'shift', milliseconds: 2 * 86_400_000 });
  await expectWhole();
  await mara.post(`${path}/photo-deletions`, { photoIds: ids.slice(3000) });
  await expectWhole();
  await ctx.db.deleteFrom('photoChanges').execute();
  await mara.patch(`/photos/${ids[0]}`, { caption: 'Unnoted' });
  await expectWhole();
  await reader.put(`/users/${ken.id}/block`);
  await expectWhole(ken.id);
});
