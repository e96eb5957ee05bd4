// Profiles, following, blocking and a user's own account.

import { describe, expect, test } from 'vitest';
import { addCoEditor, befriend, createLayers, PASSWORD, uploadForm, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const signUp = (...names: string[]) => Promise.all(names.map((name) => server.signUp(name)));
const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);
const statusOf = async (user, path: string) => (await user.send('GET', path)).status;

describe('profiles', () => {
  test('count and list only the trails that the reader may see, and no email', async () => {
    const [mara, friend, stranger] = await signUp('Mara', 'Friend', 'Stranger');
    await befriend(mara, friend);
    for (const visibility of ['public', 'friends', 'custom', 'private'])
      await mara.post('/trails', { title: visibility, visibility });

    const seenBy = async (reader) => ({
      count: (await reader.get(`/users/${mara.id}`)).trailCount,
      titles: (await reader.all(`/users/${mara.id}/trails`)).map(({ title }) => title).sort(),
    });
    expect(await seenBy(stranger)).toEqual({ count: 1, titles: ['public'] });
    expect(await seenBy(friend)).toEqual({ count: 2, titles: ['friends', 'public'] });
    expect((await seenBy(mara)).count).toBe(4);
    expect(await friend.get(`/users/${mara.id}`)).toEqual({
      id: mara.id,
      handle: mara.handle,
      displayName: 'Mara',
      avatarUrl: null,
      bio: '',
      followerCount: 1,
      followingCount: 1,
      trailCount: 2,
      followedByMe: true,
      followsMe: true,
    });
  });

  test('"Shared with me" has custom and co-edited trails, for as long as they are shared', async () => {
    const [mara, ken] = await signUp('Mara', 'Ken');
    const listed = await mara.post('/trails', {
      title: 'Listed',
      visibility: 'custom',
      allowedUserIds: [ken.id],
    });
    const edited = await createLayers(mara);
    await addCoEditor(mara, ken, edited.album.id);
    await mara.post('/trails', { title: 'For all', visibility: 'public' });
    expect(idsOf(await ken.all('/me/shared-trails')).sort()).toEqual(
      [listed.id, edited.trail.id].sort(),
    );

    await mara.patch(`/trails/${listed.id}`, { visibility: 'public' });
    expect(idsOf(await ken.all('/me/shared-trails'))).toEqual([edited.trail.id]);
    expect(await mara.all('/me/shared-trails')).toEqual([]);
  });

  test('trails and followers come in pages, and a follow list can be narrowed by name', async () => {
    const [mara, ...fans] = await signUp('Mara', 'Zoë', ...Array(21).fill('Fan'));
    for (const fan of fans) await fan.put(`/users/${mara.id}/follow`);
    const trails = await Promise.all(fans.map(() => mara.post('/trails', { title: 'One' })));

    for (const [path, items] of [
      ['followers', fans],
      ['trails', trails],
    ] as const) {
      expect((await mara.get(`/users/${mara.id}/${path}`)).items).toHaveLength(20);
      expect(idsOf(await mara.all(`/users/${mara.id}/${path}`)).sort()).toEqual(
        idsOf(items).sort(),
      );
    }
    expect(idsOf(await mara.all(`/users/${mara.id}/followers?q=ZOE`))).toEqual([fans[0].id]);
    expect(idsOf(await mara.all(`/users/${fans[0].id}/following`))).toEqual([mara.id]);
  });
});

describe('following', () => {
  test('two people are friends exactly while each follows the other, however they race', async () => {
    const [mara, ken] = await signUp('Mara', 'Ken');
    const mutuals = async () =>
      (
        await server.ctx.db
          .selectFrom('follows')
          .select('mutual')
          .where('followerId', 'in', [mara.id, ken.id])
          .execute()
      ).map(({ mutual }) => mutual);

    for (let round = 0; round < 10; round++) {
      await Promise.all([
        mara.put(`/users/${ken.id}/follow`),
        ken.put(`/users/${mara.id}/follow`),
        ken.put(`/users/${mara.id}/follow`),
      ]);
      expect(await mutuals()).toEqual([1, 1]);
      await mara.delete(`/users/${ken.id}/follow`);
      await Promise.all([
        mara.put(`/users/${ken.id}/follow`),
        ken.delete(`/users/${mara.id}/follow`),
      ]);
      expect(await mutuals()).toEqual([0]);
      await mara.delete(`/users/${ken.id}/follow`);
    }
  });

  test('a follow that races a block never outlasts it', async () => {
    const [mara, ken] = await signUp('Mara', 'Ken');
    for (let round = 0; round < 10; round++) {
      await Promise.all([
        ken.send('PUT', `/users/${mara.id}/follow`),
        mara.put(`/users/${ken.id}/block`),
      ]);
      await mara.delete(`/users/${ken.id}/block`);
      expect((await mara.get(`/users/${mara.id}`)).followerCount).toBe(0);
    }
  });
});

describe('blocking', () => {
  test.for(['owner', 'guest'])(
    'by the %s ends their ties and hides what the guest added',
    async (by) => {
      const [owner, guest, third] = await signUp('Owner', 'Guest', 'Third');
      const [blocker, blocked] = by === 'owner' ? [owner, guest] : [guest, owner];
      const { trail, subTrail, album } = await createLayers(owner, { visibility: 'public' });
      await befriend(owner, guest);
      await addCoEditor(owner, guest, album.id);
      const second = await owner.post(`/sub-trails/${subTrail.id}/albums`, { title: 'Second' });
      const invite = await owner.post(`/albums/${second.id}/invites`, { toId: guest.id });
      const photo = await uploadPhoto(guest, album.id);
      await guest.put(`/trails/${trail.id}/like`);
      await guest.post(`/trails/${trail.id}/comments`, { text: 'Nice' });
      const counts = (count: number) => ({
        photoCount: count,
        likeCount: count,
        commentCount: count,
      });

      await blocker.put(`/users/${blocked.id}/block`);
      expect(await statusOf(guest, `/trails/${trail.id}`)).toBe(404);
      expect(await statusOf(guest, `/users/${owner.id}`)).toBe(404);
      expect(await statusOf(owner, `/users/${guest.id}`)).toBe(404);
      expect(await statusOf(third, `/photos/${photo.id}/thumb`)).toBe(404);
      expect(await third.get(`/trails/${trail.id}`)).toMatchObject(counts(0));
      expect(idsOf(await blocker.all('/me/blocked'))).toEqual([blocked.id]);
      expect(await blocked.all('/me/blocked')).toEqual([]);

      await blocked.delete(`/users/${blocker.id}/block`);
      expect(await statusOf(blocked, `/users/${blocker.id}`)).toBe(404);

      await blocker.delete(`/users/${blocked.id}/block`);
      expect(await third.get(`/trails/${trail.id}`)).toMatchObject(counts(1));
      expect(await guest.get(`/users/${owner.id}`)).toMatchObject({
        followedByMe: false,
        followsMe: false,
      });
      expect((await owner.get(`/albums/${album.id}`)).editorIds).toEqual([]);
      expect((await guest.send('POST', `/invites/${invite.id}/accept`)).status).toBeGreaterThan(
        400,
      );
    },
  );

  test('reaches someone who blocked first, and does not tell them from someone leaving', async () => {
    const [mara, ken, jo] = await signUp('Mara', 'Ken', 'Jo');
    const { id } = await ken.post('/conversations', { userId: mara.id });
    await ken.put(`/users/${mara.id}/block`);
    await jo.delete('/me', { handle: jo.handle });
    for (const { handle } of [ken, jo]) await mara.post('/me/blocked', { handle: `@${handle}` });
    const listed = await mara.all('/me/blocked');
    expect(listed).toHaveLength(2);
    for (const { id, handle } of [ken, jo])
      expect(listed).toContainEqual({ id, handle, displayName: handle, avatarUrl: null });

    await ken.delete(`/users/${mara.id}/block`);
    const sent = await ken.send('POST', `/conversations/${id}/messages`, { text: 'Again' });
    expect(sent.status).toBe(404);
    expect(
      (await mara.send('POST', '/me/blocked', { handle: 'nobody' })).body.error.fields,
    ).toEqual({
      handle: 'Nobody has this handle',
    });
  });

  test('leaves each of the two out of a third person’s follow lists and counts', async () => {
    const [mara, ken, third] = await signUp('Mara', 'Ken', 'Third');
    await befriend(ken, third);
    await mara.put(`/users/${ken.id}/block`);
    expect(await mara.get(`/users/${third.id}`)).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
    expect(await mara.all(`/users/${third.id}/followers`)).toEqual([]);
    expect(idsOf(await third.all(`/users/${third.id}/followers`))).toEqual([ken.id]);
  });
});

describe('one’s own account', () => {
  test('an edit changes only what it names, and a taken handle changes nothing', async () => {
    const [mara, ken] = await signUp('Mara', 'Ken');
    expect(await mara.patch('/me', { bio: ' Trains. ' })).toMatchObject({
      bio: 'Trains.',
      displayName: 'Mara',
    });
    expect(await mara.patch('/me', {})).toMatchObject({ bio: 'Trains.' });
    expect(await mara.send('PATCH', '/me', { handle: ken.handle, bio: 'Boats' })).toMatchObject({
      status: 409,
      body: { error: { fields: { handle: 'This handle is taken' } } },
    });
    expect((await mara.send('PATCH', '/me', { bio: 'x'.repeat(301) })).status).toBe(400);
    expect(await mara.get('/me')).toMatchObject({ bio: 'Trains.', handle: mara.handle });
  });

  test('a new picture replaces the old one, and removing it leaves no file', async () => {
    const [mara, ken] = await signUp('Mara', 'Ken');
    const pathOf = ({ avatarUrl }) => avatarUrl.replace('/api', '');
    const first = pathOf(await mara.put('/me/avatar', await uploadForm()));
    const second = pathOf(await mara.put('/me/avatar', await uploadForm()));
    expect([await statusOf(ken, first), await statusOf(ken, second)]).toEqual([404, 200]);

    expect((await mara.delete('/me/avatar')).avatarUrl).toBeNull();
    await server.runJobs();
    for await (const key of server.ctx.files.list()) expect(key).not.toContain(mara.id);
    expect(await statusOf(ken, second)).toBe(404);
  });

  test('changing the password needs the old one, and ends only the other sessions', async () => {
    const mara = await server.signUp('Mara');
    const signIn = (password: string) =>
      server.anonymous.send('POST', '/auth/signin', { email: mara.email, password });
    const { refreshToken } = (await signIn(PASSWORD)).body;
    const change = (currentPassword: string) =>
      mara.send('POST', '/me/password', { currentPassword, newPassword: 'a new password' });

    expect((await change('wrong')).body.error.fields).toHaveProperty('currentPassword');
    expect((await change(PASSWORD)).status).toBe(204);
    expect(await statusOf(mara, '/me')).toBe(200);
    expect((await server.anonymous.send('POST', '/auth/refresh', { refreshToken })).status).toBe(
      401,
    );
    expect([(await signIn(PASSWORD)).status, (await signIn('a new password')).status]).toEqual([
      401, 200,
    ]);
  });
});
