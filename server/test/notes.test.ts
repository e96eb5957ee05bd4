import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@travel-memory/core';
import { expect, test } from 'vitest';
import { newId } from '../src/foundation/ids';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { scratchServer } from './support/scratch';
import { serverForFile } from './support/suite';

const shared = await serverForFile();
const AREZZO = { lat: 43.4674, lng: 11.8851 };

async function journal(server = shared) {
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const layers = await createLayers(mara, { visibility: 'public' });
  const { trail, album } = layers;
  await addCoEditor(mara, ken, album.id);
  return {
    ...layers,
    mara,
    ken,
    photo: (time: string) =>
      uploadPhoto(mara, album.id, { localTime: `2026-05-${time}:00`, ...AREZZO }),
    write: (author, text: string, time: string, more = {}) =>
      author.post(`/albums/${album.id}/notes`, {
        clientId: randomUUID(),
        text,
        localTime: `2026-05-${time}:00`,
        ...more,
      }),
    notes: (reader = mara) => reader.all(`/trails/${trail.id}/notes`),
  };
}
const texts = (notes) => notes.map(({ text }) => text);

test('notes are listed by their time, which takes its offset from the photos', async () => {
  const { mara, ken, trail, photo, write, notes } = await journal();
  await photo('05T10:00');
  await write(ken, 'Dinner\n\n<b>late</b>', '05T20:00', { title: ' Evening ' });
  const first = await write(mara, 'Train', '05T07:00', { clientId: 'once' });
  expect(await write(mara, 'Train', '05T07:00', { clientId: 'once' })).toEqual(first);
  expect(await notes()).toMatchObject([
    { text: 'Train', title: '', authorId: mara.id, takenAt: '2026-05-05T05:00:00.000Z' },
    { text: 'Dinner\n\n<b>late</b>', title: 'Evening', authorId: ken.id, utcOffsetMinutes: 120 },
  ]);
  // Dates and counts come from photos alone.
  expect(await mara.get(`/trails/${trail.id}`)).toMatchObject({
    photoCount: 1,
    startAt: '2026-05-05T08:00:00.000Z',
  });
});

test('only its author rewords a note, and never over words that they have not seen', async () => {
  const { mara, ken, write } = await journal();
  const path = `/notes/${(await write(ken, 'Rain', '05T10:00')).id}`;
  expect((await mara.send('PATCH', path, { text: 'Sun' })).status).toBe(403);
  await mara.patch(path, { localTime: '2026-05-06T09:00:00', offsetMinutes: 60 });
  await ken.patch(path, { text: 'Rain, then sun', revision: 0 });
  const late = await ken.send('PATCH', path, { text: 'Rain all day', revision: 0 });
  expect([late.status, late.body.error.code]).toEqual([409, 'edited_since']);
  expect(await ken.get(path)).toMatchObject({
    text: 'Rain, then sun',
    revision: 1,
    takenAt: '2026-05-06T08:00:00.000Z',
  });
});

test('a note follows its photo through a corrected clock, a deletion, a split and a merge', async () => {
  const { mara, album, photo, write, notes } = await journal();
  const [first, second, later] = [
    await photo('05T10:00'),
    await photo('05T11:00'),
    await photo('07T10:00'),
  ];
  await write(mara, 'Coffee', '05T10:05');
  await write(mara, 'Market', '07T10:00');
  await write(mara, 'Home again', '20T10:00');
  const times = async () => (await notes()).map(({ takenAt }) => takenAt.slice(8, 16));
  const retime = ({ id }, time: string) =>
    mara.patch(`/photos/${id}`, { localTime: `2026-05-${time}:00` });

  await retime(first, '05T12:00');
  expect(await times()).toEqual(['05T10:05', '07T08:00', '20T08:00']);
  await mara.delete(`/photos/${first.id}`);
  await retime(second, '05T14:00');
  expect(await times()).toEqual(['05T13:05', '07T08:00', '20T08:00']);

  const albums = async () => (await notes()).map(({ albumId }) => albumId);
  const half = await mara.post(`/albums/${album.id}/split`, { title: 'B', photoIds: [later.id] });
  expect(await albums()).toEqual([album.id, half.id, album.id]);
  await mara.post(`/albums/${album.id}/merge`, { intoId: half.id });
  expect(await albums()).toEqual([half.id, half.id, half.id]);
});

test('a note moves only to an album of its trail that its mover may add to', async () => {
  const { mara, ken, subTrail, write } = await journal();
  const closed = await mara.post(`/sub-trails/${subTrail.id}/albums`, { title: 'Closed' });
  const elsewhere = (await createLayers(ken)).album;
  const path = `/notes/${(await write(ken, 'Rain', '05T10:00')).id}`;
  expect((await ken.send('PATCH', path, { albumId: closed.id })).status).toBe(403);
  expect((await ken.send('PATCH', path, { albumId: elsewhere.id })).status).toBe(404);
  expect((await mara.patch(path, { albumId: closed.id })).albumId).toBe(closed.id);
});

test('a block withholds notes as it does photos', async () => {
  const { mara, ken, write, notes } = await journal();
  const [ines, reader] = [await shared.signUp('Ines'), await shared.signUp('Reader')];
  await write(mara, 'Mine', '05T09:00');
  await write(ken, 'Ken’s', '05T10:00');
  await ines.put(`/users/${ken.id}/block`);
  expect(texts(await notes(ines))).toEqual(['Mine']);
  await mara.put(`/users/${ken.id}/block`);
  expect(texts(await notes(reader))).toEqual(['Mine']);
  await mara.delete(`/users/${ken.id}/block`);
  expect(texts(await notes(reader))).toEqual(['Mine', 'Ken’s']);
});

test('a deletion can be undone for ten minutes, and the purge erases the rest', async () => {
  const server = await scratchServer();
  const { mara, ken, write, notes } = await journal(server);
  const [kept, gone] = [await write(ken, 'Kept', '05T09:00'), await write(ken, 'Gone', '05T10:00')];
  for (const { id } of [kept, gone]) await mara.delete(`/notes/${id}`);
  expect((await ken.send('POST', `/notes/${kept.id}/restore`)).status).toBe(404);
  expect(await mara.post(`/notes/${kept.id}/restore`)).toEqual(kept);
  const stored = (table) => server.ctx.db.selectFrom(table).select('text').execute();
  server.advanceClock(11 * MINUTE);
  await server.runJobs();
  expect(await stored('deletedNotes')).toEqual([]);

  await ken.send('DELETE', '/me', { handle: ken.handle });
  expect(await notes()).toEqual([]);
  server.advanceClock(31 * DAY);
  await server.runJobs();
  expect(await stored('notes')).toEqual([]);
});

test('the 5,001st note, and one of 10,001 characters, are refused with the limit', async () => {
  const { mara, album, write, notes } = await journal();
  await expect(write(mara, 'x'.repeat(10_001), '05T10:00')).rejects.toThrow(/at most 10000/);
  const { id } = await write(mara, '😀'.repeat(10_000), '05T10:00');
  const { db } = shared.ctx;
  const row = await db.selectFrom('notes').selectAll().where('id', '=', id).executeTakeFirst();
  const copy = () => ({ ...row, id: newId(), clientId: newId(), text: 'x' });
  for (const length of [999, 1000, 1000, 1000, 1000])
    await db.insertInto('notes').values(Array.from({ length }, copy)).execute();
  await expect(write(mara, 'One more', '05T10:00')).rejects.toThrow(/at most 5,000 notes/);
  expect(new Set((await notes()).map((note) => note.id)).size).toBe(5000);
  await mara.delete(`/albums/${album.id}`);
  expect(await notes()).toEqual([]);
});
