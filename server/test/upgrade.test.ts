// What the migrations since 0.1.0 do to its data, on either engine.

import { expect, test } from 'vitest';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { lastMigrationOf, upgradedFrom } from './support/earlier';
import { CAFE, cast, FLORENCE, HOME, MONTHS, WEEK } from './support/homes';
import { scratchServer } from './support/scratch';

/** `statements` put rows as 0.1.0 would have written them. */
async function upgrade(source, ...statements: string[]) {
  const upgraded = await upgradedFrom(lastMigrationOf['0.1.0'], source, ...statements);
  await upgraded.server.runJobs();
  return upgraded;
}

test('a home stays hidden, and a position that the owner set stays the owner’s', async () => {
  const server = await scratchServer();
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const { trail, album } = await createLayers(mara, { visibility: 'public' });
  await addCoEditor(mara, ken, album.id);
  const moved = await uploadPhoto(ken, album.id, { localTime: '2025-01-01T10:00:00' });
  await mara.patch(`/photos/${moved.id}`, { lat: 48.85, lng: 2.35 });
  for (const [index, user] of [mara, mara, mara, ken, ken].entries())
    await uploadPhoto(user, album.id, { localTime: `2026-0${index + 1}-01T10:00:00`, ...HOME });

  const after = await upgrade(
    server,
    `update "photos" set "placePrivacy" = 'auto'`,
    `update "photos" set "placePrivacy" = 'hidden' where "uploaderId" = '${ken.id}' and "lat" < 44`,
  );
  const photos = await after.as(ken).all(`/trails/${trail.id}/photos`);
  expect(photos.map((photo) => photo.placeHidden)).toEqual([false, true, true, true, true, true]);
  const placed = after.server.ctx.db.selectFrom('photos').where('placedBy', '=', mara.id);
  expect(await placed.select('id').execute()).toEqual([{ id: moved.id }]);
});

test('stored photos get today’s names and districts, and their trails keep their place in the feed', async () => {
  const server = await scratchServer();
  const mara = await server.signUp('Mara');
  const { trail, album } = await createLayers(mara, { visibility: 'public' });
  const add = (hour: number, at = {}) =>
    uploadPhoto(mara, album.id, { localTime: `2026-04-01T1${hour}:00`, ...at });
  await add(0, { lat: 34.689, lng: 135.84 });
  await add(1, { lat: 35.7148, lng: 139.7967 });
  for (const [hour, q] of ['shibuya', 'weehawken'].entries()) {
    const [{ name, lat, lng }] = (await mara.get(`/places?q=${q}`)).items;
    const photoIds = [(await add(hour + 2, { offsetMinutes: 540 })).id];
    const correction = { action: 'setPlace', name, lat, lng };
    await mara.post(`/trails/${trail.id}/corrections`, { photoIds, correction });
  }
  const before = await mara.all(`/trails/${trail.id}/photos`);
  const { updatedAt } = await mara.get(`/trails/${trail.id}`);

  const after = await upgrade(
    server,
    `update "photos" set "placeName" = 'Nara-shi' where "placeName" = 'Nara'`,
    `update "albumPlaces" set "placeKey" = 'Nara-shi|Nara|Japan' where "placeKey" like 'Nara|%'`,
    ...before
      .slice(2)
      .filter((photo) => photo.district)
      .map(
        ({ id, district }) => `update "photos"
          set "placeName" = '${district}', "townLat" = "lat", "townLng" = "lng" where "id" = '${id}'`,
      ),
  );
  expect(await after.as(mara).all(`/trails/${trail.id}/photos`)).toEqual(before);
  expect(before.map((photo) => photo.district ?? photo.placeName)).toEqual([
    'Nara',
    'Asakusa',
    'Shibuya',
    'Weehawken',
  ]);
  expect((await after.as(mara).get('/feed?place=Nara|Nara|Japan')).items).toMatchObject([
    { id: trail.id, updatedAt },
  ]);
});

test('every layer has its dates without guessed times, before an upgrade and after', async () => {
  const server = await scratchServer();
  const mara = await server.signUp('Mara');
  const { trail, subTrail, album } = await createLayers(mara);
  const chat = await mara.post(`/sub-trails/${subTrail.id}/albums`, { title: 'From the chat' });
  for (const day of [5, 9])
    await uploadPhoto(mara, album.id, { localTime: `2026-05-0${day}T23:30`, offsetMinutes: -300 });
  await uploadPhoto(mara, album.id, { fileDate: '2019-01-01T00:00:00Z' });
  await uploadPhoto(mara, chat.id, { fileDate: '2026-11-01T00:00:00Z' });
  const paths = [`/trails/${trail.id}`, `/sub-trails/${subTrail.id}`, `/albums/${album.id}`];
  const read = (user) =>
    Promise.all([...paths, `/albums/${chat.id}`].map((path) => user.get(path)));

  const before = await read(mara);
  const known = {
    startAt: '2026-05-06T04:30:00.000Z',
    endAt: '2026-05-10T04:30:00.000Z',
    startOffsetMinutes: -300,
    endOffsetMinutes: -300,
  };
  expect(before.map((layer) => layer.knownDates)).toEqual([known, known, known, null]);
  expect(before[0]).toMatchObject({
    startAt: '2019-01-01T00:00:00.000Z',
    endAt: '2026-11-01T00:00:00.000Z',
  });
  const after = await upgrade(server);
  // Its photos have been judged anew.
  before[0].version++;
  expect(await read(after.as(mara))).toEqual(before);
});

test('what 0.2.0 hid only while it was read stays hidden, and what it gave away is hidden now', async () => {
  const source = await scratchServer();
  const reader = await source.signUp('Reader');
  const { mara, ken, ines, trailOf } = await cast(source, reader);
  const [flat, diary, ranch] = [await trailOf(mara), await trailOf(mara), await trailOf(ines)];
  // Neither has five days there, so only the old rule takes them for residents.
  const home = [
    ...(await flat.add(ken, HOME, [0, 30, 60])),
    ...(await flat.add(ines, HOME, [90, 120])),
  ];
  const [visit, trip] = [...(await flat.add(mara, CAFE)), ...(await flat.add(mara, FLORENCE))];
  const february = await diary.add(mara, { lat: 44.1371, lng: 9.6812 }, WEEK);
  const [remote] = await ranch.add(ines, { lat: 30.6, lng: -102.6 }, MONTHS);
  const closed = await trailOf(ken, 'private');
  const [revealed] = await closed.add(ken, HOME);

  const { server, as } = await upgradedFrom(
    lastMigrationOf['0.2.0'],
    source,
    `update "photos" set "placePrivacy" = 'auto'`,
    `update "photos" set "placePrivacy" = 'shown' where "id" = '${revealed.id}'`,
    `update "photos" set "placeName" = 'Texas', "region" = null, "townLat" = 31, "townLng" = -98
      where "lng" < 0`,
  );
  const read = (photos) => Promise.all(photos.map(({ id }) => as(reader).get(`/photos/${id}`)));
  const { lat } = server.ctx.places.near(HOME);
  for (const photo of await read([...home, visit]))
    expect(photo).toMatchObject({ placeHidden: true, lat });
  expect(await read([trip, remote])).toMatchObject([FLORENCE, { placeHidden: true, lat: null }]);
  expect(await as(ken).all('/me/homes')).toMatchObject([{ place: { name: 'Arezzo' } }]);

  await server.runJobs();
  await as(ken).patch(closed.path, { visibility: 'public' });
  const later = await uploadPhoto(as(mara), flat.album.id, HOME);
  for (const photo of await read([...february, revealed, later, remote]))
    expect(photo.placeHidden).toBe(true);
});
