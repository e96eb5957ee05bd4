// Live events over socket.io. A socket is signed in by access token and hears only its user's events.

import type { Server as HttpServer } from 'node:http';
import { SECOND, type ClientEvents, type ServerEvents } from '@travel-memory/core';
import type { FastifyBaseLogger } from 'fastify';
import { Server, type Socket } from 'socket.io';
import { checkAllowance } from '../allowances';
import { chunksOf, type Db, type Engine } from '../db';
import { HttpError } from '../errors';
import { authenticate, type Caller } from '../sessions/authenticate';
import type { Tokens } from '../sessions/tokens';
import type { NodeEvents } from './changes';
import { spreadChanges } from './spread';

export type Needs = { db: Db; engine: Engine; tokens: Tokens; log: FastifyBaseLogger };

export type Live = Awaited<ReturnType<typeof createLive>>;
export type LiveServer = Server<ClientEvents, ServerEvents, NodeEvents, Caller>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, NodeEvents, Caller>;

const SWEEP_INTERVAL = 30 * SECOND;
const NUDGE_EVERY = SECOND;

/** Closes those whose session has ended. */
async function dropEnded(db: Db, sockets: LiveSocket[]) {
  for (const chunk of chunksOf(sockets)) {
    const ids = chunk.map(({ data }) => data.sessionId);
    const sessions = await db.selectFrom('sessions').select('id').where('id', 'in', ids).execute();
    const alive = new Set(sessions.map(({ id }) => id));
    for (const socket of chunk) if (!alive.has(socket.data.sessionId)) socket.disconnect(true);
  }
}

export async function createLive(http: HttpServer, needs: Needs) {
  const io: LiveServer = new Server(http, {
    serveClient: false,
    maxHttpBufferSize: 64 * 1024,
  });
  if (needs.engine.pool) {
    const { createAdapter } = await import('@socket.io/postgres-adapter');
    const errorHandler = (err: Error) =>
      needs.log.warn({ err }, 'Live events between nodes failed');
    io.adapter(createAdapter(needs.engine.pool, { errorHandler }));
  }

  async function admit(socket: LiveSocket, token: string | undefined) {
    socket.data = await authenticate(needs, 'access', token);
    const open = io.sockets.adapter.rooms.get(`user:${socket.data.userId}`);
    checkAllowance('sockets', (open?.size ?? 0) + 1);
  }
  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    admit(socket, typeof token === 'string' ? token : undefined).then(
      () => next(),
      (error: unknown) => next(new Error(error instanceof HttpError ? error.code : 'unavailable')),
    );
  });
  // A session can end unheard: while its socket connects, from the command line, or on another
  // node while the link between them is down.
  const sweep = (sockets: LiveSocket[]) =>
    dropEnded(needs.db, sockets).catch((err: unknown) =>
      needs.log.warn({ err }, 'The sessions of open sockets could not be checked'),
    );
  const sweeping = setInterval(() => sweep([...io.sockets.sockets.values()]), SWEEP_INTERVAL);
  io.on('connection', (socket) => {
    void socket.join([`user:${socket.data.userId}`, `session:${socket.data.sessionId}`]);
    void sweep([socket]);
  });

  const stopSpreading = spreadChanges(io, needs);
  const nudges = new Map<string, NodeJS.Timeout>();

  return {
    io,
    emit<Event extends keyof ServerEvents>(
      userId: string,
      event: Event,
      ...payload: Parameters<ServerEvents[Event]>
    ) {
      io.to(`user:${userId}`).emit<keyof ServerEvents>(event, ...payload);
    },
    /** One `unread:changed` for all the calls of the next second. */
    nudge(userId: string) {
      if (nudges.has(userId)) return;
      function send() {
        nudges.delete(userId);
        io.to(`user:${userId}`).emit('unread:changed');
      }
      nudges.set(userId, setTimeout(send, NUDGE_EVERY));
    },
    closeSession(sessionId: string) {
      io.local.in(`session:${sessionId}`).disconnectSockets(true);
      io.in(`session:${sessionId}`).disconnectSockets(true);
    },
    async close() {
      clearInterval(sweeping);
      nudges.forEach(clearTimeout);
      await stopSpreading();
      // Closing the transports, not the sockets, makes clients reconnect when the server is back.
      io.engine.close();
      await io.of('/').adapter.close();
    },
  };
}
