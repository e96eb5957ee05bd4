// The job that gives stored photos today's names and time zones.

import { expect, test } from 'vitest';
import { transact } from '../src/foundation/db';
import { createLayers, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const HOUR = 3_600_000;
const server = await serverForFile();
const [mara, reader] = [await server.signUp(), await server.signUp()];
const { db, jobs } = server.ctx;

const store = (id: string, columns: object) =>
  db.updateTable('photos').set(columns).where('id', '=', id).execute();

async function runRenaming() {
  await transact(db, (tx) => jobs.enqueue(tx, 'rename-places', ''));
  await server.runJobs();
}

test('a photo gets its town and its zone, and a neighbour without a place follows', async () => {
  const { trail, album } = await createLayers(mara);
  const photos = [
    await uploadPhoto(mara, album.id, { localTime: '2025-01-15T10:00', lat: 30.3, lng: 35.43 }),
    await uploadPhoto(mara, album.id, { localTime: '2025-01-15T10:05' }),
  ];
  expect(photos.map((photo) => photo.utcOffsetMinutes)).toEqual([180, 180]);
  const before = await mara.get(`/trails/${trail.id}`);
  for (const { id, takenAt } of photos)
    await store(id, { takenAt: Date.parse(takenAt) + HOUR, utcOffsetMinutes: 120 });
  await store(photos[0].id, { placeName: 'Ma’an', placeNear: 0, region: null });

  await runRenaming();
  expect(await mara.all(`/trails/${trail.id}/photos`)).toEqual(photos);
  expect(await mara.get(`/trails/${trail.id}`)).toMatchObject({
    startAt: before.startAt,
    updatedAt: before.updatedAt,
  });
});

test('a hidden photo stays hidden in the town where others have seen it', async () => {
  const { trail, album } = await createLayers(mara, { visibility: 'public' });
  const { id } = await uploadPhoto(mara, album.id, { lat: 47.5622, lng: 13.6493 });
  await store(id, { placeName: 'Gosau', townLat: 47.58417, townLng: 13.53448 });
  const correction = { action: 'hidePlace' };
  await mara.post(`/trails/${trail.id}/corrections`, { photoIds: [id], correction });
  const seen = await reader.get(`/photos/${id}`);
  expect(seen).toMatchObject({ placeHidden: true, placeName: 'Gosau', lat: 47.58417 });

  await runRenaming();
  expect(await reader.get(`/photos/${id}`)).toEqual(seen);
});
