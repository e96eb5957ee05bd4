import { expect, test } from 'vitest';
import { createLayers, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const mara = await server.signUp('Mara');
const deviceZone = 'America/Denver';

test('an instant without a clock is shown in the zone of its place, or of its neighbours', async () => {
  const { album } = await createLayers(mara);
  const fileDate = '2026-01-01T00:00:00Z';
  const metas = [
    { localTime: '2021-06-13T09:36:13.000Z', lat: 49.2992, lng: 19.9496, deviceZone, fileDate },
    { localTime: '2021-06-13T11:00:00.000Z', deviceZone, fileDate },
  ];
  for (const meta of metas) await uploadPhoto(mara, album.id, meta);
  const times = metas.map(({ localTime }) => ({
    takenAt: localTime,
    utcOffsetMinutes: 120,
    timeSource: 'exif',
  }));
  expect(await mara.all(`/albums/${album.id}/photos`)).toMatchObject(times);
  expect((await mara.post('/filing/preview', { photos: metas })).photos).toMatchObject(times);
});

test("on the open sea a camera keeps the ship's time, not that of its longitude", async () => {
  const { album } = await createLayers(mara);
  const atSea = { lat: 40, lng: -45, deviceZone };
  const { id } = await uploadPhoto(mara, album.id, { ...atSea, localTime: '2023-08-13T15:10:00' });
  await uploadPhoto(mara, album.id, {
    ...atSea,
    localTime: '2023-08-13T15:00:00',
    offsetMinutes: 60,
  });
  expect(await mara.all(`/albums/${album.id}/photos`)).toMatchObject([
    { takenAt: '2023-08-13T14:00:00.000Z', utcOffsetMinutes: 60 },
    { id, takenAt: '2023-08-13T14:10:00.000Z', utcOffsetMinutes: 60 },
  ]);
});

test('a caption comes with the upload, within the limit of any other', async () => {
  const { album } = await createLayers(mara);
  expect(await uploadPhoto(mara, album.id, { caption: ' Şile ' })).toMatchObject({
    caption: 'Şile',
  });
  await expect(uploadPhoto(mara, album.id, { caption: 'x'.repeat(501) })).rejects.toThrow(
    /500 characters/,
  );
});
