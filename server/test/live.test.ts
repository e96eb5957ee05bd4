import { allowances, WATCHED_AT_MOST } from '@travel-memory/core';
import { afterAll, expect, test, vi } from 'vitest';
import { transact } from '../src/foundation/db';
import { trailChanged } from '../src/foundation/live';
import { addCoEditor, befriend, createLayers, startTestServer } from './support';
import { connectSocket } from './support/sockets';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const SOON = { timeout: 10_000 };
const sockets: { close(): unknown }[] = [];
afterAll(() => sockets.forEach((socket) => socket.close()));
const MISSING = 'AAAAAAAAAAAA';

/** `drain` gives what was heard since it was last called, once all that was under way has come. */
async function watcher(user, trails: string[], people: string[] = []) {
  const { socket } = await connectSocket(server.url, user.accessToken);
  sockets.push(socket);
  const heard: any[] = [];
  socket.on('changed', (changes) => heard.push(...changes));
  const hears = (id: string) =>
    vi.waitFor(() => expect(heard.map((change) => change.id)).toContain(id), SOON);
  async function drain() {
    const marker = await user.post('/trails', { title: 'Marker' });
    await hears(marker.id);
    return heard.splice(0).filter(({ id }) => id !== marker.id && id !== MISSING);
  }
  await drain();
  socket.emit('watch', { trails: [...trails, MISSING], people });
  await hears(MISSING);
  const onWatching = await drain();
  const kinds = async () => new Set((await drain()).map(({ kind, id }) => `${kind} ${id}`));
  return { socket, hears, onWatching, drain, kinds };
}

const pair = async () => [await server.signUp(), await server.signUp()] as const;

test.concurrent(
  'a watcher hears of a trail until it is hidden, and again once it is not',
  async () => {
    const [owner, reader] = await pair();
    const { id } = await owner.post('/trails', { title: 'Open', visibility: 'public' });
    const { onWatching, drain, kinds } = await watcher(reader, [id]);
    expect(onWatching.filter(({ kind }) => kind !== 'trail')).toEqual([]);

    await owner.patch(`/trails/${id}`, { title: 'Renamed' });
    expect(await drain()).toEqual([
      { kind: 'trail', id, ownerId: owner.id, age: expect.any(Number) },
    ]);
    await owner.post(`/trails/${id}/comments`, { text: 'Mine' });
    expect(await kinds()).toEqual(new Set([`reactions ${id}`]));
    await owner.patch(`/trails/${id}`, { visibility: 'private' });
    expect(await kinds()).toEqual(new Set([`trailGone ${id}`]));
    await owner.patch(`/trails/${id}`, { title: 'Secret' });
    await owner.put(`/trails/${id}/like`);
    expect(await drain()).toEqual([]);
    await owner.patch(`/trails/${id}`, { visibility: 'public' });
    expect(await kinds()).toEqual(new Set([`trail ${id}`]));
    await owner.delete(`/trails/${id}`);
    expect(await kinds()).toEqual(new Set([`trailGone ${id}`]));
  },
);

test.concurrent(
  'watching a hidden trail, or its owner, tells no more than watching a missing one',
  async () => {
    const [owner, stranger] = await pair();
    const { id } = await owner.post('/trails', { title: 'Closed' });
    const { onWatching, drain, kinds } = await watcher(stranger, [id], [owner.id]);
    expect(onWatching).toEqual([{ kind: 'trailGone', id, age: 0 }]);
    await owner.patch(`/trails/${id}`, { title: 'Still closed' });
    await owner.post('/trails', { title: 'Another' });
    expect(await drain()).toEqual([]);
    const open = await owner.post('/trails', { title: 'Open', visibility: 'public' });
    expect(await kinds()).toEqual(new Set([`trail ${open.id}`]));
  },
);

test.concurrent('an unfollow takes a friends-level trail away, and a block its owner', async () => {
  const [owner, friend] = await pair();
  await befriend(owner, friend);
  const { id } = await owner.post('/trails', { title: 'Ours', visibility: 'friends' });
  const { kinds } = await watcher(friend, [id], [owner.id]);

  await owner.delete(`/users/${friend.id}/follow`);
  expect(await kinds()).toEqual(
    new Set([`ties ${owner.id}`, `person ${owner.id}`, `person ${friend.id}`, `trailGone ${id}`]),
  );
  await owner.put(`/users/${friend.id}/block`);
  expect(await kinds()).toEqual(new Set([`personGone ${owner.id}`, `person ${friend.id}`]));
  await owner.patch('/me', { displayName: 'Unheard' });
  expect(await kinds()).toEqual(new Set());
  await owner.delete(`/users/${friend.id}/block`);
  expect(await kinds()).toContain(`personBack ${owner.id}`);
});

test.concurrent('a new name is carried, and nothing private with it', async () => {
  const [owner, reader] = await pair();
  const { drain } = await watcher(reader, [], [owner.id]);
  await owner.patch('/me', { displayName: 'Mara Rossi' });
  expect((await drain()).map(({ person }) => person)).toEqual([
    { id: owner.id, handle: owner.handle, displayName: 'Mara Rossi', avatarUrl: null },
  ]);
});

test.concurrent(
  'a co-editor hears without watching, and 500 changes in a row are one event',
  async () => {
    const [owner, editor] = await pair();
    const { trail, album } = await createLayers(owner);
    await addCoEditor(owner, editor, album.id);
    const { socket, drain } = await watcher(editor, []);
    socket.emit('watch', { trails: Array(WATCHED_AT_MOST + 1).fill(MISSING), people: 7 });
    await transact(server.ctx.db, async (tx) => {
      for (let count = 0; count < 500; count++) trailChanged(tx, trail.id);
    });
    expect(await drain()).toMatchObject([{ kind: 'trail', id: trail.id }]);
  },
);

test.concurrent('an account may keep only so many sockets open', async () => {
  const { accessToken } = await server.signUp();
  for (let count = 0; count < allowances.sockets.most; count++)
    sockets.push((await connectSocket(server.url, accessToken)).socket);
  await expect(connectSocket(server.url, accessToken)).rejects.toThrow('limit_reached');
});

test.runIf(server.databaseUrl)('a change on one node reaches a watcher on another', async () => {
  const other = await startTestServer({
    postgres: null,
    env: { DATABASE_URL: server.databaseUrl! },
  });
  try {
    const [owner, reader] = [await other.signUp('Far'), await server.signUp()];
    const { id } = await owner.post('/trails', { title: 'Open', visibility: 'public' });
    const { hears, kinds } = await watcher(reader, [id]);
    await owner.patch(`/trails/${id}`, { visibility: 'private' });
    await hears(id);
    expect(await kinds()).toContain(`trailGone ${id}`);
  } finally {
    await other.close();
  }
});
