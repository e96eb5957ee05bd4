// Tells the sockets on this node about the trails and people that they watch. Access is checked for
// each change, and whoever has lost sight of something hears that once and then nothing.

import { SECOND, watchSchema, type Change, type Watch } from '@travel-memory/core';
import { group } from 'd3-array';
import type { Db } from '../db';
import { peopleById } from '../views';
import { listedBy, sight, type Table } from './audience';
import type { Happening } from './changes';
import type { LiveServer, LiveSocket } from './server';

type Timed = Happening & { at: number };

/** An app reads first and watches a moment later, so it is also told what happened just before. */
const REMEMBERED_FOR = 3 * SECOND;
/** A socket's lists are looked at no more often than this. */
const WATCH_EVERY = SECOND / 4;
const KINDS = {
  trails: { back: 'trail', gone: 'trailGone' },
  users: { back: 'personBack', gone: 'personGone' },
} as const;

/** What a socket asked for, and by room whether it could see the subject when last told. */
type Watching = { lists: Watch; seen: Map<string, boolean> };

const tableOf = ({ kind }: Happening): Table =>
  kind === 'trail' || kind === 'reactions' ? 'trails' : 'users';
const turnedTo = (table: Table, seen: boolean) => KINDS[table][seen ? 'back' : 'gone'];
const roomOf = (table: Table, id: string) => `${table}:${id}`;

export function createWatchers(io: LiveServer, db: Db, onError: (error: unknown) => void) {
  const watching = new WeakMap<LiveSocket, Watching>();
  let recent: Timed[] = [];
  let stopped = false;
  let turn = Promise.resolve();
  const inTurn = (job: () => Promise<void>) =>
    (turn = turn.then(() => (stopped ? undefined : job())).catch(onError));

  const socketsIn = (rooms: string[]) =>
    [...new Set(rooms.flatMap((room) => [...(io.sockets.adapter.rooms.get(room) ?? [])]))].flatMap(
      (id) => io.sockets.sockets.get(id) ?? [],
    );

  async function candidatesFor({ kind, id, toId }: Happening) {
    if (kind === 'ties') return { rooms: [`user:${toId}`] };
    if (kind === 'person') {
      const rooms = [roomOf('users', id), `user:${id}`];
      return { rooms, person: (await peopleById(db, [id])).get(id) };
    }
    const rooms = [roomOf('trails', id)];
    const { ownerId, sharedWith } = kind === 'trail' ? await listedBy(db, id) : {};
    if (!ownerId || !sharedWith) return { rooms };
    const named = [ownerId, ...sharedWith].map((userId) => `user:${userId}`);
    return { rooms: [...rooms, roomOf('users', ownerId), ...named], ownerId };
  }

  async function deliver(happenings: Timed[], only?: LiveSocket) {
    const heard: { socket: LiveSocket; at: number; change: Omit<Change, 'age'> }[] = [];
    const unsure = new Set<LiveSocket>();
    for (const happening of io.sockets.sockets.size > 0 ? happenings : []) {
      const { kind, id, at } = happening;
      const table = tableOf(happening);
      const room = roomOf(table, id);
      const { rooms, ...details } = await candidatesFor(happening);
      const sockets = socketsIn(rooms).filter((each) => !only || each === only);
      const userIds = sockets.map(({ data }) => data.userId);
      const sees = await sight(db, table, [id], userIds);
      for (const socket of sockets) {
        const seen = watching.get(socket)?.seen;
        const [before, now] = [seen?.get(room), sees(socket.data.userId, id)];
        if (before !== undefined) seen?.set(room, now);
        const turned = before === !now;
        if (turned) heard.push({ socket, at, change: { kind: turnedTo(table, now), id } });
        else if (now) heard.push({ socket, at, change: { kind, id, ...details } });
        // Their trails may have come into sight or left it too.
        if (kind === 'ties' || (kind === 'person' && turned)) unsure.add(socket);
      }
    }
    const ageOf = (at: number) => Math.floor(performance.now() - at);
    for (const [socket, list] of group(heard, (each) => each.socket))
      socket.emit(
        'changed',
        list.map(({ change, at }) => ({ ...change, age: ageOf(at) })),
      );
    for (const socket of unsure) {
      const lists = watching.get(socket)?.lists;
      if (lists) await look(socket, lists, 'all');
    }
  }

  /** Tells the socket what it cannot see, or can see again, and returns the rooms that are new to it. */
  async function look(socket: LiveSocket, lists: Watch, which: 'new' | 'all') {
    const before = watching.get(socket)?.seen ?? new Map<string, boolean>();
    const seen = new Map<string, boolean>();
    const changes: Change[] = [];
    const { userId } = socket.data;
    for (const table of ['trails', 'users'] as const) {
      const ids = new Set(table === 'trails' ? lists.trails : lists.people);
      const asked = (id: string) => which === 'all' || !before.has(roomOf(table, id));
      const sees = await sight(db, table, [...ids].filter(asked), [userId]);
      for (const id of ids) {
        const was = before.get(roomOf(table, id)) ?? true;
        const now = asked(id) ? sees(userId, id) : was;
        seen.set(roomOf(table, id), now);
        if (now !== was) changes.push({ kind: turnedTo(table, now), id, age: 0 });
      }
    }
    if (!socket.connected) return [];
    watching.set(socket, { lists, seen });
    for (const room of before.keys()) if (!seen.has(room)) void socket.leave(room);
    const added = [...seen.keys()].filter((room) => !before.has(room));
    void socket.join(added);
    if (changes.length > 0) socket.emit('changed', changes);
    return added;
  }

  async function watch(socket: LiveSocket, lists: Watch) {
    const added = new Set(await look(socket, lists, 'new'));
    const missed = remembered().filter((each) => added.has(roomOf(tableOf(each), each.id)));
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
