import { get } from 'node:http';
import { metresBetween, unpackJourney } from '@travel-memory/core';
import { describe, expect, test } from 'vitest';
import { chunksOf } from '../src/foundation/db';
import { loadDigests } from '../src/features/journeys';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const [mara, reader] = [await server.signUp('Mara'), await server.signUp('Reader')];

const HOME = { lat: 43.47412, lng: 11.86733 };
const FLORENCE = { lat: 43.77311, lng: 11.25602 };
const HOME_DATES = ['03-01', '03-08', '03-15', '03-29', '04-12'];

const shot = (date: string, at = {}) => ({ localTime: `2026-${date}T10:00:00`, ...at });
const journey = async (user, path: string) => unpackJourney(await user.get(`${path}/journey`));
const idsOf = (photos) => photos.map(({ id }) => id);
const correct = (user, trail, photos, action: string) =>
  user.post(`/trails/${trail.id}/corrections`, { photoIds: idsOf(photos), correction: { action } });

async function digestOf({ id }, viewerId?: string) {
  const rows = await server.ctx.db.selectFrom('trails').selectAll().where('id', '=', id).execute();
  return (await loadDigests(server.ctx, rows, viewerId)).get(id);
}

const storedDigests = ({ id }) =>
  server.ctx.db.selectFrom('digests').selectAll().where('trailId', '=', id).execute();

async function lifeAtHome(visibility: string, dates = HOME_DATES, owner = mara) {
  const layers = await createLayers(owner, { visibility });
  const atHome = [];
  for (const date of dates)
    atHome.push(await uploadPhoto(owner, layers.album.id, shot(date, HOME)));
  const away = await uploadPhoto(owner, layers.album.id, shot('05-01', FLORENCE));
  await server.runJobs();
  return { ...layers, atHome, away, owner, path: `/trails/${layers.trail.id}` };
}

describe('a journey', () => {
  test('of many photos arrives whole, whatever their captions hold', async () => {
    const { trail, album } = await createLayers(mara);
    const { id } = await uploadPhoto(mara, album.id, shot('05-07'));
    const { db } = server.ctx;
    const [first] = await db.selectFrom('photos').selectAll().where('id', '=', id).execute();
    const copies = Array.from({ length: 600 }, (_, index) => ({
      ...first,
      id: `${id}${index}`,
      clientId: `${id}${index}`,
      takenAt: first.takenAt + index + 1,
      caption: `${Math.floor(index / 3)} 🏔${'"],\n['.repeat(90)}`,
    }));
    for (const chunk of chunksOf(copies)) await db.insertInto('photos').values(chunk).execute();

    const brief = (photos) => photos.map((photo) => [photo.id, photo.takenAt, photo.caption]);
    expect(brief(await journey(mara, `/trails/${trail.id}`))).toEqual(brief([first, ...copies]));
  });

  test('holds each layer’s photos in capture order, and follows every change', async () => {
    const { trail, subTrail, album } = await createLayers(mara);
    const later = await mara.post(`/trails/${trail.id}/sub-trails`, { title: 'Later' });
    const hills = await mara.post(`/sub-trails/${later.id}/albums`, { title: 'Hills' });
    expect(await journey(mara, `/trails/${trail.id}`)).toEqual([]);

    const third = await uploadPhoto(mara, album.id, shot('05-07'));
    const first = await uploadPhoto(mara, album.id, shot('05-05', FLORENCE));
    const second = await uploadPhoto(mara, hills.id, shot('05-06'));
    await server.runJobs();
    expect(await journey(mara, `/trails/${trail.id}`)).toMatchObject([
      {
        id: first.id,
        takenAt: Date.parse('2026-05-05T08:00Z'),
        utcOffsetMinutes: 120,
        ...FLORENCE,
        place: { name: 'Florence', country: 'Italy' },
      },
      { id: second.id, albumId: hills.id, lat: null, place: null },
      { id: third.id, uploaderId: mara.id },
    ]);
    expect(idsOf(await journey(mara, `/sub-trails/${subTrail.id}`))).toEqual([first.id, third.id]);
    expect(idsOf(await journey(mara, `/albums/${hills.id}`))).toEqual([second.id]);

    await mara.patch(`/photos/${first.id}`, { caption: 'The dome' });
    await mara.delete(`/photos/${third.id}`);
    expect(await journey(mara, `/sub-trails/${subTrail.id}`)).toMatchObject([
      { caption: 'The dome' },
    ]);
  });

  test('comes as plain JSON to a client that takes no gzip', async () => {
    const { trail, album } = await createLayers(mara);
    const photo = await uploadPhoto(mara, album.id);
    const headers = { authorization: `Bearer ${mara.accessToken}` };
    const response = await new Promise((resolve) =>
      get(`${server.url}/api/trails/${trail.id}/journey`, { headers }, resolve),
    );
    expect(JSON.parse(Buffer.concat(await response.toArray())).id).toEqual([photo.id]);
  });

  test('and its digest go with a deleted trail', async () => {
    const { trail, path } = await lifeAtHome('public', []);
    await journey(reader, path);
    await digestOf(trail);
    expect(await storedDigests(trail)).toHaveLength(1);
    await mara.delete(path);
    expect((await reader.send('GET', `${path}/journey`)).status).toBe(404);
    expect(await storedDigests(trail)).toEqual([]);
  });

  test('and its highlights leave out a co-editor who is in a block with the viewer', async () => {
    const [ken, blocker, blocked] = await Promise.all(['Ken', 'A', 'B'].map(server.signUp));
    const { trail, album, away, path } = await lifeAtHome('public', []);
    await addCoEditor(mara, ken, album.id);
    const kens = await uploadPhoto(ken, album.id, shot('05-02'));
    await journey(blocker, path);
    await blocker.put(`/users/${ken.id}/block`);
    await ken.put(`/users/${blocked.id}/block`);

    for (const [viewer, photos] of [
      [blocker, [away]],
      [blocked, [away]],
      [reader, [away, kens]],
    ]) {
      expect(idsOf(await journey(viewer, path))).toEqual(idsOf(photos));
      expect(idsOf(await journey(viewer, `/albums/${album.id}`))).toEqual(idsOf(photos));
      expect(idsOf((await digestOf(trail, viewer.id)).highlights)).toEqual(idsOf(photos));
    }
  });
});

describe('a home', () => {
  test('on a public trail is at the centre of its town in every answer', async () => {
    const { trail, atHome, away, path } = await lifeAtHome('public');
    const { lat, lng, name } = server.ctx.places.near(HOME);
    const hidden = { lat, lng, placeHidden: true };
    expect(metresBetween(HOME, hidden)).toBeGreaterThan(500);

    const expected = [...atHome.map(() => hidden), { ...FLORENCE, placeHidden: false }];
    expect(await journey(reader, path)).toMatchObject(expected);
    expect(await journey(mara, path)).toMatchObject(expected);
    expect(await reader.all(`${path}/photos`)).toMatchObject(expected);
    expect(await reader.get(`/photos/${atHome[0].id}`)).toMatchObject(hidden);
    expect(await mara.get(`/photos/${atHome[0].id}`)).toMatchObject({ ...HOME, placeHidden: true });
    expect(await digestOf(trail)).toMatchObject({
      distanceMetres: Math.round(metresBetween(hidden, away)),
      route: [{ lat, lng }, FLORENCE],
      startPlace: { name },
    });
  });

  test('stays hidden in a sub-trail that holds only one of its days', async () => {
    const { path } = await lifeAtHome('public');
    const june = await mara.post(`${path}/sub-trails`, { title: 'June' });
    const album = await mara.post(`/sub-trails/${june.id}/albums`, { title: 'Garden' });
    await uploadPhoto(mara, album.id, shot('06-01', HOME));
    // Its town may not have been looked up yet.
    for (const scope of [`/sub-trails/${june.id}`, `/albums/${album.id}`]) {
      const [photo] = await journey(reader, scope);
      expect(photo.placeHidden).toBe(true);
      expect(photo.lat).not.toBe(HOME.lat);
    }
  });

  test('is hidden the moment that its trail goes public, or its fifth day arrives', async () => {
    const opened = await lifeAtHome('private');
    const grown = await lifeAtHome('public', HOME_DATES.slice(1), await server.signUp('Newcomer'));
    const starts = async ({ trail, path, owner }) => [
      (await journey(owner, path))[0].lat,
      (await digestOf(trail)).route[0].lat,
    ];
    for (const layers of [opened, grown])
      expect(await starts(layers)).toEqual([HOME.lat, HOME.lat]);

    await mara.patch(opened.path, { visibility: 'public' });
    await uploadPhoto(grown.owner, grown.album.id, shot('04-20', HOME));
    await server.runJobs();
    const { lat } = server.ctx.places.near(HOME);
    for (const layers of [opened, grown]) expect(await starts(layers)).toEqual([lat, lat]);
  });

  test('stays hidden when a block hides the flatmate who took most of its photos', async () => {
    const [owner, flatmate] = await Promise.all(['Owner', 'Flatmate'].map(server.signUp));
    const { trail, album } = await createLayers(owner, { visibility: 'public' });
    await addCoEditor(owner, flatmate, album.id);
    for (const date of HOME_DATES) await uploadPhoto(flatmate, album.id, shot(date, HOME));
    const { id } = await uploadPhoto(owner, album.id, shot('03-02', HOME));
    await owner.put(`/users/${flatmate.id}/block`);
    expect(await journey(reader, `/trails/${trail.id}`)).toMatchObject([{ id, placeHidden: true }]);
  });

  test('can be revealed, and any other stop hidden, by the uploader', async () => {
    const { trail, atHome, away, path } = await lifeAtHome('public');
    await digestOf(trail);
    await correct(mara, trail, [atHome[0]], 'revealPlace');
    await correct(mara, trail, [away], 'hidePlace');
    expect(await storedDigests(trail)).toEqual([]);
    const photos = await journey(reader, path);
    expect(photos.map((photo) => photo.placeHidden)).toEqual([false, true, true, true, true, true]);
    expect(photos[0]).toMatchObject(HOME);
    expect(photos[5].lat).toBe(server.ctx.places.near(FLORENCE).lat);
  });
});
