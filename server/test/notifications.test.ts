// Notifications: what makes one, who hears of it, and what it may reveal.

import { expect, onTestFinished, test } from 'vitest';
import { addCoEditor, connectSocket, createLayers, uploadPhoto } from './support';
import { lastMigrationOf, upgradedFrom } from './support/earlier';
import { scratchServer } from './support/scratch';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const signUp = () => Promise.all([server.signUp('Mara'), server.signUp('Ken')]);
const unread = async (user) => (await user.get('/me/unread')).notifications;

test('each kind arrives live, as the list then shows it, and repeats make no more', async () => {
  const [mara, ken] = await signUp();
  const live = await connectSocket(server.url, mara.accessToken);
  onTestFinished(() => void live.socket.close());
  const { trail } = await createLayers(mara, { visibility: 'public' });
  for (const path of [`/users/${mara.id}/follow`, `/trails/${trail.id}/like`])
    for (const method of ['PUT', 'DELETE', 'PUT', 'PUT']) await ken.send(method, path);
  await mara.put(`/trails/${trail.id}/like`);
  await ken.post(`/trails/${trail.id}/comments`, { text: 'Nice' });
  const conversation = await ken.post('/conversations', { userId: mara.id });
  await ken.post(`/conversations/${conversation.id}/messages`, { text: 'hi' });
  const kens = await createLayers(ken, { title: 'Honshu' });
  const invite = await ken.post(`/albums/${kens.album.id}/invites`, { toId: mara.id });

  await expect
    .poll(() => live.notifications)
    .toMatchObject([
      { type: 'follow', targetId: ken.id, actor: { displayName: 'Ken' }, read: false },
      { type: 'like', targetId: trail.id, title: 'Coast week' },
      { type: 'comment', targetId: trail.id },
      { type: 'message', targetId: conversation.id },
      { type: 'invite', targetId: invite.id, title: 'Honshu' },
    ]);
  expect(await mara.all('/notifications')).toEqual(expect.arrayContaining(live.notifications));
  await ken.post(`/conversations/${conversation.id}/messages`, { text: 'again' });
  expect([await unread(mara), await unread(ken)]).toEqual([5, 0]);
});

test('come in pages, and are read only up to the one that was seen', async () => {
  const [mara, ken] = await signUp();
  const { trail } = await createLayers(mara, { visibility: 'public' });
  const comment = () => ken.post(`/trails/${trail.id}/comments`, { text: 'Nice' });
  for (let made = 0; made < 21; made++) await comment();
  const { items } = await mara.get('/notifications');
  server.advanceClock(5);
  await comment();
  await ken.post('/notifications/read', { until: '2999-01-01T00:00:00Z' });
  await mara.post('/notifications/read', { until: items[0].createdAt });
  expect(items).toHaveLength(20);
  expect((await mara.all('/notifications')).map(({ read }) => read)).toEqual([
    false,
    ...Array(21).fill(true),
  ]);
  expect(await unread(mara)).toBe(1);
});

test('none outlives its subject, in the list or in the count', async () => {
  const [mara, ken] = await signUp();
  const { trail } = await createLayers(mara, { visibility: 'public' });
  const kens = await createLayers(ken);
  await addCoEditor(ken, mara, kens.album.id);
  await ken.patch(`/trails/${kens.trail.id}`, { visibility: 'friends' });
  await ken.put(`/trails/${trail.id}/like`);
  const comment = () => ken.post(`/trails/${trail.id}/comments`, { text: 'Nice' });
  const [first, second] = [await comment(), await comment()];
  const shown = async () => {
    const types = (await mara.all('/notifications')).map(({ type }) => type).sort();
    expect(await unread(mara)).toBe(types.length);
    return types.join(' ');
  };
  expect(await shown()).toBe('audienceWidened comment comment follow invite like');
  for (const [user, path, left] of [
    [ken, `/comments/${first.id}`, 'audienceWidened comment follow invite like'],
    [mara, `/comments/${second.id}`, 'audienceWidened follow invite like'],
    [ken, `/trails/${trail.id}/like`, 'audienceWidened follow invite'],
    [ken, `/users/${mara.id}/follow`, 'audienceWidened invite'],
    [ken, `/albums/${kens.album.id}`, ''],
  ] as const) {
    await user.delete(path);
    expect(await shown()).toBe(left);
  }
});

test('those stored by 0.2.0 find their comments, or go if it has', async () => {
  const source = await scratchServer();
  const [mara, ken] = [await source.signUp('Mara'), await source.signUp('Ken')];
  const { trail } = await createLayers(mara, { visibility: 'public' });
  const comments = [];
  for (const text of ['Gone', 'Kept', 'Deleted later']) {
    comments.push(await ken.post(`/trails/${trail.id}/comments`, { text }));
    source.advanceClock(10_000);
  }
  const after = await upgradedFrom(
    lastMigrationOf['0.2.0'],
    source,
    // It made the notification first.
    `update "notifications" set "createdAt" = "createdAt" - 1000`,
    `delete from "comments" where "text" = 'Gone'`,
  );
  expect(await unread(after.as(mara))).toBe(2);
  await after.as(ken).delete(`/comments/${comments[2].id}`);
  expect(await unread(after.as(mara))).toBe(1);
});

test('those of someone blocked or leaving are hidden, and come back with them', async () => {
  const [mara, ken] = await signUp();
  const shown = async () => [(await mara.all('/notifications')).length, await unread(mara)];
  const { trail } = await createLayers(mara, { visibility: 'public' });
  await ken.put(`/trails/${trail.id}/like`);
  await ken.put(`/users/${mara.id}/block`);
  expect(await shown()).toEqual([0, 0]);
  await ken.delete(`/users/${mara.id}/block`);
  expect(await shown()).toEqual([1, 1]);
  await ken.delete('/me', { handle: ken.handle });
  expect(await shown()).toEqual([0, 0]);
  await ken.renew();
  await ken.post('/me/cancel-deletion');
  expect(await shown()).toEqual([1, 1]);
});

test('someone who lost sight of a trail hears that their photos went, but not its new title', async () => {
  const [mara, ken] = await signUp();
  const { trail, album } = await createLayers(mara);
  await addCoEditor(mara, ken, album.id);
  const photo = await uploadPhoto(ken, album.id);
  await uploadPhoto(ken, album.id);
  await mara.delete(`/albums/${album.id}/co-editors/${ken.id}`);
  await mara.patch(`/trails/${trail.id}`, { title: 'Secret' });
  await mara.delete(`/photos/${photo.id}`);
  await mara.delete(`/trails/${trail.id}`);
  const told = (await ken.all('/notifications')).filter(({ type }) => type.endsWith('Deleted'));
  expect(told.map(({ title }) => title)).toEqual([null, null]);
});
