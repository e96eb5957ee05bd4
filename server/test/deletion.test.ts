// Account deletion: hiding, cancelling, and a purge that leaves nothing behind.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@travel-memory/core';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newId } from '../src/foundation/ids';
import {
  addCoEditor,
  befriend,
  createLayers,
  startTestServer,
  uploadForm,
  uploadPhoto,
} from './support';

/** Someone who has used every feature, with "zanzibar" in all that they wrote, and their friend. */
async function story() {
  const server = await startTestServer({ onDisk: true });
  onTestFinished(() => server.close());
  const [leaver, friend] = await Promise.all([server.signUp('Zanzibar'), server.signUp('Friend')]);
  const text = (what: string) => `zanzibar ${what}`;
  const camera = text('camera');
  await befriend(leaver, friend);
  await leaver.patch('/me', { bio: text('bio') });
  const { avatarUrl } = await leaver.put('/me/avatar', await uploadForm());
  await leaver.post('/search/recent', { query: text('query') });

  const own = await createLayers(leaver, {
    title: text('trail'),
    description: text('story'),
    visibility: 'public',
  });
  const theirs = await createLayers(friend, { visibility: 'public' });
  await addCoEditor(leaver, friend, own.album.id);
  await addCoEditor(friend, leaver, theirs.album.id);
  const custom = await friend.post('/trails', {
    title: 'Few',
    visibility: 'custom',
    allowedUserIds: [leaver.id],
  });
  const kept = await uploadPhoto(friend, theirs.album.id, { localTime: '2026-05-05T10:00:00' });
  const photos = [
    await uploadPhoto(leaver, own.album.id, { camera, lat: 45.4384, lng: 10.9916 }),
    await uploadPhoto(leaver, theirs.album.id, {
      camera,
      localTime: '2026-05-01T10:00:00',
      lat: 64.1466,
      lng: -21.9426,
    }),
    await uploadPhoto(friend, own.album.id),
  ];
  await leaver.patch(`/photos/${photos[1].id}`, { caption: text('caption') });
  await friend.patch(`/trails/${theirs.trail.id}`, { coverPhotoId: photos[1].id });
  for (const user of [leaver, friend])
    for (const { trail } of [own, theirs]) {
      await user.put(`/trails/${trail.id}/like`);
      await user.post(`/trails/${trail.id}/comments`, {
        text: user === leaver ? text('comment') : 'Nice',
      });
    }
  const { id } = await leaver.post('/conversations', { userId: friend.id });
  const messages = `/conversations/${id}/messages`;
  await friend.post(messages, { text: 'my own words' });
  await leaver.post(messages, { text: text('message') });
  await server.runJobs();
  await friend.get(`/photos/${photos[1].id}/card`);

  const traces = [
    'zanzibar',
    '"zib"',
    'verona',
    'reykjav',
    leaver.id,
    avatarUrl.split('/')[3],
    ...[...Object.values(own), ...photos].map((each) => each.id),
  ];
  const tracesIn = (content: string) =>
    traces.filter((trace) => content.toLowerCase().includes(trace.toLowerCase()));

  /** All that the friend can read, less what a change is bound to move. */
  async function view() {
    const trail = `/trails/${theirs.trail.id}`;
    const paths = [
      '/feed',
      '/conversations',
      messages,
      '/notifications',
      '/me/unread',
      '/me/shared-trails',
      '/search?q=zanzibar',
      '/search?q=reykjav',
      `/users/${friend.id}`,
      `/users/${friend.id}/followers`,
      `/trails/${custom.id}`,
      `${trail}/outline`,
      `${trail}/photos`,
      `${trail}/comments`,
    ];
    const answers = await Promise.all(paths.map(async (path) => [path, await friend.get(path)]));
    return JSON.parse(
      JSON.stringify(Object.fromEntries(answers), (key, value) =>
        key === 'version' ? undefined : value,
      ),
    );
  }

  async function leftovers() {
    const { db, files } = server.ctx;
    const places: Record<string, string> = {};
    // SQLite shows a text index only as its terms.
    for (const { name } of await db.introspection.getTables())
      if (!name.endsWith('_text'))
        places[name] = JSON.stringify((await sql`select * from ${sql.id(name)}`.execute(db)).rows);
    for await (const key of files.list()) places[key] = key;
    for (const name of readdirSync(server.dataDir, { recursive: true, encoding: 'utf8' }))
      places[name] = /sqlite/.test(name)
        ? readFileSync(join(server.dataDir, name), 'latin1')
        : name;
    return Object.entries(places).flatMap(([place, content]) =>
      tracesIn(content).map((trace) => `${place}: ${trace}`),
    );
  }

  async function passDays(days: number) {
    server.advanceClock(days * DAY);
    await server.runJobs();
    await friend.renew();
  }
  const leave = () => leaver.delete('/me', { handle: leaver.handle });
  return {
    server,
    leaver,
    friend,
    own,
    theirs,
    kept,
    messages,
    tracesIn,
    view,
    leftovers,
    passDays,
    leave,
  };
}

test('hides everything at once, and cancelling on day 10 restores it exactly', async () => {
  const { leaver, friend, own, theirs, kept, messages, tracesIn, view, passDays, leave } =
    await story();
  const before = await view();
  expect((await leaver.send('DELETE', '/me', { handle: friend.handle })).status).toBe(400);
  await leave();
  expect((await leaver.send('GET', '/me')).status).toBe(401);

  const { '/notifications': told, ...rest } = await view();
  expect(told.items).toMatchObject([
    { type: 'ownerLeaving', title: own.trail.title, actor: { avatarUrl: null } },
  ]);
  expect(tracesIn(JSON.stringify(Object.values(rest)))).toEqual([]);
  expect(rest['/conversations'].items).toMatchObject([
    { other: null, lastText: 'my own words', unread: false },
  ]);
  expect(await friend.get(`/trails/${theirs.trail.id}`)).toMatchObject({
    photoCount: 1,
    likeCount: 1,
    commentCount: 1,
    coverPhotoId: kept.id,
  });
  expect((await friend.send('POST', messages, { text: 'Come back' })).status).toBe(403);

  await passDays(10);
  await leaver.renew();
  expect((await leaver.get('/me')).status).toBe('pendingDeletion');
  expect(await leaver.post('/me/cancel-deletion')).toMatchObject({
    status: 'active',
    deletionRequestedAt: null,
  });
  await passDays(30);
  expect(await view()).toEqual(before);
});

test('the purge waits 30 days, then leaves no trace in any table, stored file or database file', async () => {
  const { server, leaver, friend, theirs, kept, messages, view, leftovers, passDays, leave } =
    await story();
  // Rows of both people share pages that have been split, as in a database that is in use.
  const comments = Array.from({ length: 600 }, (_, at) => ({
    id: newId(),
    clientId: String(at),
    trailId: theirs.trail.id,
    authorId: at % 3 ? leaver.id : friend.id,
    text: (at % 3 ? 'zanzibar ' : 'harbour ').repeat(1 + (at % 40)),
    createdAt: at,
  }));
  await server.ctx.db.insertInto('comments').values(comments).execute();
  await server.ctx.files.put(`${leaver.id}/interrupted-upload`, Buffer.from('half'));
  await leave();
  const hidden = await view();
  await passDays(29);
  expect(await leftovers()).toEqual(
    expect.arrayContaining(['users: zanzibar', 'messages: zanzibar']),
  );

  await passDays(2);
  expect(await leftovers()).toEqual([]);
  await expect(leaver.renew()).rejects.toThrow('401');
  const after = await view();
  expect(after['/notifications'].items).toEqual([]);
  expect(after['/conversations']).toEqual(hidden['/conversations']);
  expect(after[messages].items).toMatchObject([{ text: 'my own words' }]);
  expect((await friend.get('/search?q=coast')).trails).toMatchObject([
    { photoCount: 1, likeCount: 1, commentCount: 201 },
  ]);
  expect((await friend.send('GET', `/photos/${kept.id}/image`)).status).toBe(200);
});

test('an interrupted purge cannot be cancelled, and is finished at the next start', async () => {
  const { server, leaver, leftovers, passDays, leave } = await story();
  await leave();
  vi.spyOn(server.ctx.log, 'error').mockImplementation(() => undefined);
  vi.spyOn(server.ctx.files, 'removeUser').mockRejectedValue(new Error('The store is away'));
  await passDays(31);
  expect(await leftovers()).toContain('users: zanzibar');
  await leaver.renew();
  expect((await leaver.send('POST', '/me/cancel-deletion')).status).toBe(409);

  await server.restart();
  await server.runJobs();
  expect(await leftovers()).toEqual([]);
});
