// The right photos in front: covers, highlights, stacks and stars.

import { foldStacks, unpackJourney } from '@travel-memory/core';
import { expect, test } from 'vitest';
import { transact } from '../src/foundation/db';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { blurred, dark, scene } from './support/scenes';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
const { db, jobs } = server.ctx;

const at = (time: string, fields = {}) => ({ localTime: `2026-05-05T${time}`, ...fields });

async function layers() {
  const { trail, subTrail, album } = await createLayers(mara, { visibility: 'public' });
  const path = `/trails/${trail.id}`;
  return {
    trail,
    album,
    add: async (meta: object, image: Promise<Buffer>, user = mara) =>
      (await uploadPhoto(user, album.id, meta, await image)).id,
    covers: () =>
      Promise.all(
        [path, `/sub-trails/${subTrail.id}`, `/albums/${album.id}`].map(
          async (layer) => (await mara.get(layer)).coverPhotoId,
        ),
      ),
    folded: async () =>
      [...foldStacks(unpackJourney(await ken.get(`${path}/journey`)))].map(([{ id }, count]) => [
        id,
        count,
      ]),
    highlights: async () =>
      (await mara.all('/feed'))
        .find(({ id }) => id === trail.id)
        .digest.highlights.map(({ id }) => id),
  };
}
const star = (id: string, starred = true, user = mara) => user.patch(`/photos/${id}`, { starred });

test('covers and highlights pass over dark and blurred photos, until one is starred', async () => {
  const { add, covers, highlights } = await layers();
  const night = await add(at('08:00'), scene(1, dark));
  await add(at('08:30'), scene(2, blurred));
  const good = [];
  for (const number of [3, 4, 5, 6, 7]) good.push(await add(at(`1${number}:00`), scene(number)));
  const [best] = await covers();
  expect(good).toContain(best);
  expect(await highlights()).toEqual(good);

  await expect(star(night, true, ken)).rejects.toThrow(': 403');
  expect(await star(night)).toMatchObject({ starred: true });
  expect(await covers()).toEqual([night, night, night]);
  expect((await highlights())[0]).toBe(night);
  await star(night, false);
  expect(await covers()).toEqual([best, best, best]);
});

test('the proposal’s cover stays, and gives way to a star, a choice or its deletion', async () => {
  const { trail, add, covers } = await layers();
  const shown = await add(at('08:00', { proposedCoverOf: ['trail'] }), scene(1, blurred));
  const best = await add(at('09:00'), scene(2));
  expect(await covers()).toEqual([shown, best, best]);
  expect((await mara.get(`/trails/${trail.id}`)).cover.automatic).toBe(true);
  await star(best);
  expect(await covers()).toEqual([best, best, best]);
  const chosen = await add(at('10:00', { coverOf: ['album'] }), scene(3, dark));
  await star(best, false);
  await mara.delete(`/photos/${shown}`);
  expect(await covers()).toEqual([best, best, chosen]);
});

test('one person’s like shots within moments are a stack, with the best or starred on top', async () => {
  const { album, add, folded } = await layers();
  await addCoEditor(mara, ken, album.id);
  const shaken = await add(at('08:00:00'), scene(1, blurred));
  const his = await add(at('08:00:01'), scene(1), ken);
  const best = await add(at('08:00:02'), scene(1));
  await add(
    at('08:00:04'),
    scene(1, (image) => image.linear(0.5, 0)),
  );
  const others = [await add(at('08:00:06'), scene(2)), await add(at('08:05:00'), scene(2))];
  const singles = others.map((id) => [id, 1]);
  expect(await folded()).toEqual([[his, 1], [best, 3], ...singles]);
  await star(shaken);
  expect(await folded()).toEqual([[shaken, 3], [his, 1], ...singles]);
});

test('a job judges the photos of an earlier version, and their fixes', async () => {
  const { trail, add, covers, folded } = await layers();
  const tokyo = { lat: 35.71, lng: 139.79, offsetMinutes: 540 };
  const night = await add(at('08:00:00', tokyo), scene(1, dark));
  const day = await add(at('08:00:05', tokyo), scene(1));
  const stale = await add(at('08:10', { ...tokyo, lat: 50, lng: 8.5 }), scene(2, blurred));
  const lost = await add(at('08:20', tokyo), scene(3, blurred));
  const photos = db.updateTable('photos').where('trailId', '=', trail.id);
  await photos.set({ likeness: null, cameraAt: null, placeStale: 0, coverScore: 1 }).execute();
  await photos.where('id', '=', night).set({ coverScore: 900 }).execute();
  await photos
    .where('id', '=', lost)
    .set({ thumbKey: `${mara.id}/gone.jpg` })
    .execute();
  await mara.patch(`/photos/${night}`, { caption: 'Night' });
  expect(await covers()).toEqual([night, night, night]);
  const { updatedAt } = await mara.get(`/trails/${trail.id}`);

  await transact(db, (tx) => jobs.enqueue(tx, 'judge-photos', ''));
  await server.runJobs();
  expect(await covers()).toEqual([day, day, day]);
  expect(await folded()).toEqual([
    [day, 2],
    [stale, 1],
    [lost, 1],
  ]);
  expect(await mara.get(`/photos/${stale}`)).toMatchObject({ placeStale: true });
  expect(await mara.get(`/trails/${trail.id}`)).toMatchObject({ updatedAt });
});
