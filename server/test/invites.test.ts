// Co-editing: invites and their answers, the limit, revoking and leaving.

import { limits } from '@travel-memory/core';
import { describe, expect, test } from 'vitest';
import { allow, memberViewer } from '../src/foundation/access';
import { addCoEditor, createLayers, uploadForm, uploadPhoto } from './support';
import { addAlbum, filesOf, notificationsOf, statusOf } from './support/reshaping';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const mara = await server.signUp('Mara');

async function followed(name = 'Ken') {
  const user = await server.signUp(name);
  await mara.put(`/users/${user.id}/follow`);
  return user;
}

async function setUp() {
  const { trail, subTrail, album: beach } = await createLayers(mara);
  const cliffs = await addAlbum(mara, subTrail.id, 'Cliffs');
  const ken = await followed();
  const invite = (album = beach) => mara.post(`/albums/${album.id}/invites`, { toId: ken.id });
  const sees = async () => (await statusOf(ken, 'GET', `/trails/${trail.id}`)) === 200;
  return { trail, beach, cliffs, ken, invite, sees };
}

const upload = async (user, album) =>
  statusOf(user, 'POST', `/albums/${album.id}/photos`, await uploadForm());

describe('an invite', () => {
  test('shows the trail only once it is accepted, and opens one album', async () => {
    const { trail, beach, cliffs, ken, invite, sees } = await setUp();
    const { updatedAt } = await mara.get(`/trails/${trail.id}`);
    const sent = await invite();
    expect(sent).toMatchObject({
      albumId: beach.id,
      fromId: mara.id,
      toId: ken.id,
      status: 'pending',
    });
    expect(await invite()).toEqual(sent);
    expect(await notificationsOf(ken, 'invite')).toMatchObject([{ targetId: sent.id }]);
    expect((await ken.get(`/invites/${sent.id}`)).albumTitle).toBe('Beach');
    expect(await sees()).toBe(false);

    const answers = await Promise.all([1, 2].map(() => ken.post(`/invites/${sent.id}/accept`)));
    expect(answers).toMatchObject([{ status: 'accepted' }, { status: 'accepted' }]);
    expect((await ken.get(`/trails/${trail.id}`)).updatedAt).toBe(updatedAt);
    expect([await upload(ken, beach), await upload(ken, cliffs)]).toEqual([200, 403]);
    await expect(invite()).rejects.toThrow('already_editor');
  });

  test('goes only to someone whom the owner follows', async () => {
    const { beach } = await setUp();
    const fan = await server.signUp();
    await fan.put(`/users/${mara.id}/follow`);
    const invite = (toId: string) =>
      statusOf(mara, 'POST', `/albums/${beach.id}/invites`, { toId });
    expect([await invite(fan.id), await invite(mara.id), await invite('AAAAAAAAAAAA')]).toEqual([
      403, 403, 404,
    ]);
  });

  test('once declined is closed, and can be sent afresh', async () => {
    const { ken, invite, sees } = await setUp();
    const { id } = await invite();
    expect(await ken.post(`/invites/${id}/decline`)).toMatchObject({
      status: 'declined',
      albumTitle: null,
    });
    expect(await statusOf(ken, 'POST', `/invites/${id}/accept`)).toBe(409);
    expect(await sees()).toBe(false);
    await ken.post(`/invites/${(await invite()).id}/accept`);
    expect(await sees()).toBe(true);
  });

  test.for(['withdrawn', 'album deleted', 'blocked and unblocked'])(
    'is over once %s',
    async (event) => {
      const { beach, ken, invite, sees } = await setUp();
      const { id } = await invite();
      if (event === 'withdrawn') await mara.delete(`/albums/${beach.id}/co-editors/${ken.id}`);
      else if (event === 'album deleted') await mara.delete(`/albums/${beach.id}`);
      else for (const method of ['put', 'delete']) await ken[method](`/users/${mara.id}/block`);
      expect(await statusOf(ken, 'POST', `/invites/${id}/accept`)).toBe(409);
      expect(await notificationsOf(ken, 'invite')).toEqual([]);
      expect(await sees()).toBe(false);
    },
  );
});

describe('an invite to a whole trail', () => {
  test('takes one answer from each person, and replaces their open invites', async () => {
    const { trail, beach, cliffs, ken, invite } = await setUp();
    const jo = await followed('Jo');
    await invite();
    const { invites } = await mara.post(`/trails/${trail.id}/invites`, { toIds: [ken.id, jo.id] });
    for (const [index, user] of [ken, jo].entries()) {
      expect(await notificationsOf(user, 'invite')).toMatchObject([
        { targetId: invites[index].id },
      ]);
      await user.post(`/invites/${invites[index].id}/accept`);
      expect([await upload(user, beach), await upload(user, cliffs)]).toEqual([200, 200]);
    }
  });

  test('offers only the albums that they do not edit yet', async () => {
    const { trail, beach, cliffs, ken } = await setUp();
    await addCoEditor(mara, ken, beach.id);
    await mara.post(`/trails/${trail.id}/invites`, { toIds: [ken.id] });
    expect((await mara.get(`/trails/${trail.id}/co-editors`)).coEditors).toMatchObject([
      { person: { id: ken.id }, albumIds: [beach.id], invitedAlbumIds: [cliffs.id] },
    ]);
  });

  test('goes to everyone or to nobody', async () => {
    const { trail, ken } = await setUp();
    const toIds = [ken.id, (await server.signUp()).id];
    expect(await statusOf(mara, 'POST', `/trails/${trail.id}/invites`, { toIds })).toBe(403);
    expect(await notificationsOf(ken, 'invite')).toEqual([]);
  });
});

test('co-editors and open invites never pass the limit, also when sent at once', async () => {
  const { trail, beach, ken } = await setUp();
  await addCoEditor(mara, ken, beach.id);
  const crowd = await Promise.all(
    Array.from({ length: limits.editorsPerAlbum + 2 }, () => followed()),
  );
  const invite = ({ id }, index = 0) =>
    index % 2
      ? statusOf(mara, 'POST', `/trails/${trail.id}/invites`, { toIds: [id] })
      : statusOf(mara, 'POST', `/albums/${beach.id}/invites`, { toId: id });
  const statuses = await Promise.all(crowd.map(invite));
  expect(statuses.filter((status) => status !== 200)).toEqual([409, 409, 409]);

  await mara.delete(`/albums/${beach.id}/co-editors/${ken.id}`);
  expect(await invite(crowd[statuses.indexOf(409)])).toBe(200);
  expect(await invite(ken)).toBe(409);
});

test('revoking keeps the photos and the credit, and the old invite is no way back', async () => {
  const { trail, beach, cliffs, ken, invite, sees } = await setUp();
  const invites = [await invite(beach), await invite(cliffs)];
  for (const { id } of invites) await ken.post(`/invites/${id}/accept`);
  await uploadPhoto(ken, beach.id);
  await mara.delete(`/albums/${beach.id}/co-editors/${ken.id}`);
  expect([await upload(ken, beach), await sees()]).toEqual([403, true]);

  await mara.delete(`/trails/${trail.id}/co-editors/${ken.id}`);
  for (const { id } of invites)
    expect(await statusOf(ken, 'POST', `/invites/${id}/accept`)).toBe(409);
  expect(await sees()).toBe(false);
  expect(await mara.all(`/albums/${beach.id}/photos`)).toMatchObject([{ uploaderId: ken.id }]);
  expect((await mara.get(`/trails/${trail.id}/outline`)).people).toMatchObject([
    { id: ken.id },
    { id: mara.id },
  ]);
});

test.for([
  ['album', false, [2, 1]],
  ['album', true, [1, 1]],
  ['trail', false, [2, 1]],
  ['trail', true, [1, 0]],
] as const)('leaving the %s, removing photos: %s', async ([kind, removePhotos, counts]) => {
  const { trail, beach, cliffs, ken, sees } = await setUp();
  for (const { id } of [beach, cliffs]) {
    await addCoEditor(mara, ken, id);
    await uploadPhoto(ken, id);
  }
  await uploadPhoto(mara, beach.id);
  await ken.post(`/${kind}s/${(kind === 'album' ? beach : trail).id}/leave`, { removePhotos });
  const { albums } = await mara.get(`/trails/${trail.id}/outline`);
  expect(albums.map(({ photoCount }) => photoCount)).toEqual(counts);
  expect(albums[0].editorIds).toEqual([]);
  expect(await sees()).toBe(kind === 'album');
  expect(await filesOf(server, ken)).toHaveLength(2 * (counts[0] + counts[1] - 1));
});

test('an upload under way is refused when its account has since asked for deletion', async () => {
  const { beach, ken } = await setUp();
  await addCoEditor(mara, ken, beach.id);
  const lastCheck = () => allow.editAlbum.check(server.ctx.db, memberViewer(ken.id), beach.id);
  await expect(lastCheck()).resolves.toMatchObject({ album: { id: beach.id } });
  await ken.delete('/me', { handle: ken.handle });
  await expect(lastCheck()).rejects.toMatchObject({ status: 403 });
});
