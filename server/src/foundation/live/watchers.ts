// Tells the sockets on this node about the trails and people that they watch. Access is checked for
// each change, and whoever has lost sight of something hears that once and then nothing.

import { SECOND, watchSchema, type Change, type Watch } from '@travel-memory/core';
import type { Db } from '../db';
import { listedBy, sight, type Table } from './audience';
import type { Happening } from './changes';
import type { LiveServer, LiveSocket } from './server';

type Timed = Happening & { at: number };

/** An app reads first and watches a moment later, so it is also told what happened just before. */
const REMEMBERED_FOR = 3 * SECOND;
/** A socket's lists are looked at no more often than this. */
const WATCH_EVERY = SECOND / 4;
const GONE = { trails: 'trailGone', users: 'personGone' } as const;

const tableOf = ({ kind }: Happening): Table =>
  kind === 'trail' || kind === 'reactions' ? 'trails' : 'users';
const roomOf = (table: Table, id: string) => `${table}:${id}`;

export function createWatchers(io: LiveServer, db: Db, onError: (error: unknown) => void) {
  /** The rooms that each socket asked for, and whether it could see their subjects when last told. */
  const watched = new WeakMap<LiveSocket, Map<string, boolean>>();
  let recent: Timed[] = [];
  let stopped = false;
  let turn = Promise.resolve();
  const inTurn = (job: () => Promise<void>) =>
    (turn = turn.then(() => (stopped ? undefined : job())).catch(onError));

  const socketsIn = (rooms: string[]) =>
    rooms
      .flatMap((room) => [...(io.sockets.adapter.rooms.get(room) ?? [])])
      .flatMap((id) => io.sockets.sockets.get(id) ?? []);

  async function candidatesFor({ kind, id, toId }: Happening) {
    if (kind === 'ties') return { rooms: [`user:${toId}`] };
    if (kind === 'person') return { rooms: [roomOf('users', id), `user:${id}`] };
    const rooms = [roomOf('trails', id)];
    const { ownerId, sharedWith } = kind === 'trail' ? await listedBy(db, id) : {};
    if (!ownerId || !sharedWith) return { rooms };
    const named = [ownerId, ...sharedWith].map((userId) => `user:${userId}`);
    return { rooms: [...rooms, roomOf('users', ownerId), ...named], ownerId };
  }

  async function deliver(happenings: Timed[], only?: LiveSocket) {
    const heard = new Map<LiveSocket, (Omit<Change, 'age'> & { at: number })[]>();
    for (const happening of io.sockets.sockets.size > 0 ? happenings : []) {
      const { id, at } = happening;
      const table = tableOf(happening);
      const room = roomOf(table, id);
      const { rooms, ownerId } = await candidatesFor(happening);
      const sockets = [...new Set(socketsIn(rooms))].filter((each) => !only || each === only);
      const userIds = sockets.map(({ data }) => data.userId);
      const sees = await sight(db, table, [id], userIds);
      for (const socket of sockets) {
        const seen = watched.get(socket);
        const visible = sees(socket.data.userId, id);
        if (!visible && !seen?.get(room)) continue;
        if (seen?.has(room)) seen.set(room, visible);
        const change = visible ? { kind: happening.kind, ownerId } : { kind: GONE[table] };
        if (!heard.has(socket)) heard.set(socket, []);
        heard.get(socket)?.push({ ...change, id, at });
      }
    }
    const now = performance.now();
    for (const [socket, changes] of heard)
      socket.emit(
        'changed',
        changes.map(({ at, ...change }) => ({ ...change, age: Math.floor(now - at) })),
      );
  }

  async function watch(socket: LiveSocket, { trails, people }: Watch) {
    const before = watched.get(socket) ?? new Map<string, boolean>();
    const after = new Map<string, boolean>();
    const gone: Change[] = [];
    const { userId } = socket.data;
    for (const [table, ids] of [['trails', trails] as const, ['users', people] as const]) {
      const added = ids.filter((id) => !before.has(roomOf(table, id)));
      const sees = await sight(db, table, added, [userId]);
      for (const id of ids)
        after.set(roomOf(table, id), before.get(roomOf(table, id)) ?? sees(userId, id));
      for (const id of added) if (!sees(userId, id)) gone.push({ kind: GONE[table], id, age: 0 });
    }
    if (!socket.connected) return;
    watched.set(socket, after);
    for (const room of before.keys()) if (!after.has(room)) void socket.leave(room);
    void socket.join([...after.keys()]);
    if (gone.length > 0) socket.emit('changed', gone);

    const isNew = (room: string) => after.get(room) && !before.has(room);
    const missed = remembered().filter((each) => isNew(roomOf(tableOf(each), each.id)));
    await deliver(missed, socket);
  }

  const remembered = () =>
    (recent = recent.filter(({ at }) => performance.now() - at < REMEMBERED_FOR));

  io.on('connection', (socket) => {
    let wanted: unknown;
    let busy = false;
    socket.on('watch', async (lists) => {
      wanted = lists;
      if (busy) return;
      busy = true;
      while (wanted) {
        const { data } = watchSchema.safeParse(wanted);
        wanted = undefined;
        if (data) await inTurn(() => watch(socket, data));
        await new Promise((wake) => setTimeout(wake, WATCH_EVERY).unref());
      }
      busy = false;
    });
  });

  return {
    tell(batch: (Happening & { age: number })[]) {
      const timed = batch.map(({ age, ...rest }) => ({ ...rest, at: performance.now() - age }));
      void inTurn(() => {
        recent = remembered().concat(timed);
        return deliver(timed);
      });
    },
    /** Waits for a query that is under way, so that the database can be closed. */
    stop() {
      stopped = true;
      return turn;
    },
  };
}
