// Creating, editing and deleting the three layers: words, covers, audience and what deletion takes.

import { limits } from '@travel-memory/core';
import { describe, expect, test } from 'vitest';
import { insertAlbums, insertSubTrails } from '../src/features/layers';
import { changeTrail } from '../src/foundation/summaries';
import { addCoEditor, befriend, createLayers, uploadPhoto } from './support';
import {
  addAlbum,
  filesOf,
  notificationsOf,
  pictureForm,
  shapeOf,
  statusOf,
} from './support/reshaping';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const [mara, ken, jo] = await Promise.all(['Mara', 'Ken', 'Jo'].map(server.signUp));
const MISSING = 'AAAAAAAAAAAA';
const paths = { trail: 'trails', subTrail: 'sub-trails', album: 'albums' };

describe.for(Object.keys(paths))('a %s', (kind) => {
  async function setUp(owner = mara) {
    const layers = await createLayers(owner);
    return { ...layers, path: `/${paths[kind]}/${layers[kind].id}` };
  }

  test('changes only the fields that are sent', async () => {
    const { path } = await setUp();
    await mara.patch(path, { description: ' By train ' });
    const title = '🌊'.repeat(80);
    expect(await mara.patch(path, { title, photoCount: 9 })).toMatchObject({
      title,
      description: 'By train',
      photoCount: 0,
    });
  });

  test('refuses bad words by field, and keeps what it had', async () => {
    const { path } = await setUp();
    const before = await mara.get(path);
    for (const edit of [
      { title: ' ' },
      { title: 'x'.repeat(81) },
      { description: 'x'.repeat(2001) },
    ]) {
      const { status, body } = await mara.send('PATCH', path, edit);
      expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(edit)]);
    }
    expect(await mara.get(path)).toEqual(before);
  });

  test('takes one of its photos as its cover, until that photo goes', async () => {
    const { path, album } = await setUp();
    const first = await uploadPhoto(mara, album.id, { localTime: '2026-05-05T08:00:00' });
    const second = await uploadPhoto(mara, album.id, { localTime: '2026-05-05T09:00:00' });
    const automatic = { kind: 'photo', id: first.id, automatic: true };
    expect((await mara.get(path)).cover).toMatchObject(automatic);

    expect(await mara.patch(path, { coverPhotoId: second.id })).toMatchObject({
      coverPhotoId: second.id,
      cover: { id: second.id, automatic: false },
    });
    expect((await mara.patch(path, { coverPhotoId: null })).cover).toMatchObject(automatic);
    await mara.patch(path, { coverPhotoId: second.id });
    await mara.delete(`/photos/${second.id}`);
    expect((await mara.get(path)).cover).toMatchObject(automatic);
  });

  test('takes no cover from elsewhere, and then changes nothing', async () => {
    const { path } = await setUp();
    const own = await uploadPhoto(mara, (await createLayers(mara)).album.id);
    const kens = await uploadPhoto(
      ken,
      (await createLayers(ken, { visibility: 'public' })).album.id,
    );
    for (const coverPhotoId of [own.id, kens.id, MISSING])
      expect(await statusOf(mara, 'PATCH', path, { title: 'Changed', coverPhotoId })).toBe(404);
    expect((await mara.get(path)).title).not.toBe('Changed');
  });

  test('takes a picture as its cover, and leaves no file behind', async () => {
    const owner = await server.signUp();
    const { path } = await setUp(owner);
    const first = await owner.put(`${path}/cover`, await pictureForm());
    expect(first).toMatchObject({ photoCount: 0, coverPhotoId: null, cover: { kind: 'picture' } });
    expect(await statusOf(owner, 'GET', `/pictures/${first.cover.id}/thumb`)).toBe(200);
    expect(await statusOf(ken, 'GET', `/pictures/${first.cover.id}/thumb`)).toBe(404);

    await owner.put(`${path}/cover`, await pictureForm('#008800'));
    expect(await filesOf(server, owner)).toHaveLength(2);
    expect((await owner.patch(path, { coverPhotoId: null })).cover).toBeNull();
    expect(await filesOf(server, owner)).toEqual([]);
  });

  test('says what its deletion takes, then takes it and tells the co-editor', async () => {
    const [owner, editor] = await Promise.all([server.signUp('Owner'), server.signUp('Editor')]);
    const { path, trail, album } = await setUp(owner);
    await addCoEditor(owner, editor, album.id);
    const [photo] = await Promise.all(
      [editor, editor, owner].map((by) => uploadPhoto(by, album.id)),
    );
    await owner.put(`${path}/cover`, await pictureForm());
    await owner.put(`/albums/${album.id}/cover`, await pictureForm());
    expect(await owner.get(`${path}/contents`)).toMatchObject({
      subTrailCount: kind === 'trail' ? 1 : 0,
      albumCount: kind === 'album' ? 0 : 1,
      photoCount: 3,
      uploaders: [
        { person: { id: editor.id }, photoCount: 2 },
        { person: { id: owner.id }, photoCount: 1 },
      ],
    });

    await owner.delete(path);
    for (const gone of [path, `/albums/${album.id}`, `/photos/${photo.id}/thumb`])
      expect(await statusOf(owner, 'GET', gone)).toBe(404);
    expect([...(await filesOf(server, owner)), ...(await filesOf(server, editor))]).toEqual([]);
    expect(
      await notificationsOf(editor, kind === 'trail' ? 'trailDeleted' : 'photosDeleted'),
    ).toMatchObject([{ actorId: owner.id, title: 'Coast week' }]);
    if (kind !== 'trail')
      expect(await owner.get(`/trails/${trail.id}`)).toMatchObject({
        photoCount: 0,
        startAt: null,
        cover: null,
      });
  });
});

test.for(['albums', 'sub-trails', 'trails'])(
  'deleting one of the %s counts withheld photos, and their uploaders are told when they are back',
  async (kind) => {
    const [owner, blocked, leaving] = [
      await server.signUp(),
      await server.signUp(),
      await server.signUp(),
    ];
    const { trail, subTrail, album } = await createLayers(owner);
    for (const editor of [blocked, leaving]) {
      await addCoEditor(owner, editor, album.id);
      await uploadPhoto(editor, album.id);
    }
    await owner.put(`/users/${blocked.id}/block`);
    await leaving.delete('/me', { handle: leaving.handle });
    const path = `/${kind}/${{ albums: album, 'sub-trails': subTrail, trails: trail }[kind]!.id}`;
    expect(await owner.get(`${path}/contents`)).toMatchObject({
      photoCount: 0,
      uploaders: [],
      withheldPhotoCount: 2,
    });

    await owner.delete(path);
    const type = kind === 'trails' ? 'trailDeleted' : 'photosDeleted';
    expect(await notificationsOf(blocked, type)).toEqual([]);
    await owner.delete(`/users/${blocked.id}/block`);
    await leaving.renew();
    await leaving.post('/me/cancel-deletion');
    expect(await notificationsOf(blocked, type)).toMatchObject([{ title: null }]);
    expect(await notificationsOf(leaving, type)).toMatchObject([{ title: 'Coast week' }]);
  },
);

test("an album's cover cannot come from its neighbour", async () => {
  const { subTrail, album } = await createLayers(mara);
  const photo = await uploadPhoto(mara, (await addAlbum(mara, subTrail.id, 'Cliffs')).id);
  expect(await statusOf(mara, 'PATCH', `/albums/${album.id}`, { coverPhotoId: photo.id })).toBe(
    404,
  );
});

test('a renamed trail is found by its new title only', async () => {
  const { id } = await mara.post('/trails', { title: 'Zanzibar' });
  await mara.patch(`/trails/${id}`, { title: 'Æbeltoft' });
  expect((await mara.get('/search?q=aebel')).trails).toMatchObject([{ id }]);
  expect((await mara.get('/search?q=zanzi')).trails).toEqual([]);
});

test('a full trail says so', async () => {
  const { trail, subTrail, album } = await createLayers(mara);
  const photo = await uploadPhoto(mara, album.id);
  await changeTrail(server.ctx, trail.id, async (tx) => {
    const more = (most: number) => Array(most - 1).fill({ title: 'More', subTrailId: subTrail.id });
    await insertSubTrails(server.ctx, tx, trail.id, more(limits.subTrailsPerTrail));
    await insertAlbums(server.ctx, tx, trail.id, more(limits.albumsPerTrail));
  });
  for (const path of [
    `/trails/${trail.id}/sub-trails`,
    `/sub-trails/${subTrail.id}/albums`,
    `/albums/${album.id}/split`,
  ]) {
    const { status, body } = await mara.send('POST', path, {
      title: 'One more',
      photoIds: [photo.id],
    });
    expect([status, body.error.code]).toEqual([409, 'trail_full']);
  }
  await mara.delete(`/sub-trails/${subTrail.id}`);
  expect(await shapeOf(mara, trail.id)).toHaveLength(limits.subTrailsPerTrail - 1);
});

describe('the audience', () => {
  test('is private unless told otherwise, and only the owner sees the list', async () => {
    expect((await mara.post('/trails', { title: 'Mine' })).visibility).toBe('private');
    const { trail } = await createLayers(mara, {
      visibility: 'custom',
      allowedUserIds: [ken.id, ken.id, mara.id],
    });
    expect(trail.allowedUserIds).toEqual([ken.id]);
    expect(await ken.get(`/trails/${trail.id}`)).not.toHaveProperty('allowedUserIds');
    await mara.patch(`/trails/${trail.id}`, { allowedUserIds: [jo.id] });
    expect(await statusOf(ken, 'GET', `/trails/${trail.id}`)).toBe(404);
    expect(await statusOf(jo, 'GET', `/trails/${trail.id}`)).toBe(200);
  });

  test('does not get an old list back', async () => {
    const { id } = await mara.post('/trails', {
      title: 'Ours',
      visibility: 'custom',
      allowedUserIds: [ken.id],
    });
    await mara.patch(`/trails/${id}`, { visibility: 'private' });
    await mara.patch(`/trails/${id}`, { visibility: 'custom' });
    expect(await statusOf(ken, 'GET', `/trails/${id}`)).toBe(404);
  });

  test('takes nobody who is missing or in a block, and shows no name for them', async () => {
    const blocker = await server.signUp();
    await blocker.put(`/users/${mara.id}/block`);
    const { id } = await mara.post('/trails', { title: 'Ours' });
    for (const userId of [MISSING, blocker.id]) {
      const body = { title: 'Ours', visibility: 'custom', allowedUserIds: [ken.id, userId] };
      expect(await statusOf(mara, 'POST', '/trails', body)).toBe(404);
      expect(await statusOf(mara, 'PATCH', `/trails/${id}`, body)).toBe(404);
    }
    expect((await mara.get(`/trails/${id}`)).visibility).toBe('private');
    const { people } = await mara.post('/user-lookups', { userIds: [ken.id, blocker.id, MISSING] });
    expect(people).toEqual([
      { id: ken.id, handle: ken.handle, displayName: 'Ken', avatarUrl: null },
    ]);
  });

  test('moves the trail up the feed and tells co-editors only when it widens', async () => {
    const [owner, editor, friend] = await Promise.all(
      ['Owner', 'Editor', 'Friend'].map(server.signUp),
    );
    const { trail, album } = await createLayers(owner);
    await befriend(owner, friend);
    await addCoEditor(owner, editor, album.id);
    const custom = (...people) => ({
      visibility: 'custom',
      allowedUserIds: people.map(({ id }) => id),
    });
    const steps = [
      [custom(), false],
      [custom(editor), false],
      [custom(friend), true],
      [{ visibility: 'friends' }, true],
      [{ visibility: 'friends', title: 'Coast week' }, false],
      [custom(friend), false],
      [{ visibility: 'friends' }, true],
      [custom(jo), true],
      [{ visibility: 'public' }, true],
      [custom(jo, ken), false],
      [{ allowedUserIds: [jo.id] }, false],
      [{ visibility: 'private' }, false],
    ] as const;

    let before = [(await owner.get(`/trails/${trail.id}`)).updatedAt, undefined];
    for (const [edit, widens] of steps) {
      server.advanceClock(1000);
      const { updatedAt } = await owner.patch(`/trails/${trail.id}`, edit);
      const after = [updatedAt, (await notificationsOf(editor, 'audienceWidened'))[0]?.id];
      expect(
        after.map((value, index) => value !== before[index]),
        JSON.stringify(edit),
      ).toEqual([widens, widens]);
      before = after;
    }
    server.advanceClock(1000);
    expect((await owner.patch(`/trails/${trail.id}`, { title: 'New' })).updatedAt > before[0]).toBe(
      true,
    );
  });
});

test.for(['leaving public', 'deleting an album'])(
  "%s does not uncover a co-editor's home",
  async (change) => {
    const { trail, subTrail, album } = await createLayers(mara, { visibility: 'public' });
    const other = await addAlbum(mara, subTrail.id, 'Garden');
    for (const { id } of [album, other]) await addCoEditor(mara, ken, id);
    const home = { lat: 44.1371, lng: 9.6812 };
    const atHome = (albumId: string, month: number) =>
      uploadPhoto(ken, albumId, { localTime: `2026-0${month}-01T10:00:00`, ...home });
    const { id } = await atHome(album.id, 1);
    for (const month of [2, 3, 4, 5]) await atHome(other.id, month);

    if (change === 'leaving public')
      await mara.patch(`/trails/${trail.id}`, { visibility: 'friends' });
    else await mara.delete(`/albums/${other.id}`);
    const seen = await mara.get(`/photos/${id}`);
    expect(seen.placeHidden).toBe(true);
    expect(seen.lat).not.toBe(home.lat);
  },
);
