// Live events over socket.io. A socket is signed in by access token and hears only its user's events.

import type { Server as HttpServer } from 'node:http';
import type { FastifyBaseLogger } from 'fastify';
import { Server, type DefaultEventsMap } from 'socket.io';
import type { Db, Engine } from '../db';
import { HttpError } from '../errors';
import { authenticate, type Caller } from '../sessions/authenticate';
import type { Tokens } from '../sessions/tokens';

type Needs = { db: Db; engine: Engine; tokens: Tokens; log: FastifyBaseLogger };

export type Live = Awaited<ReturnType<typeof createLive>>;

export async function createLive(http: HttpServer, needs: Needs) {
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>(http, {
    serveClient: false,
    maxHttpBufferSize: 64 * 1024,
  });
  if (needs.engine.pool) {
    const { createAdapter } = await import('@socket.io/postgres-adapter');
    const errorHandler = (err: Error) =>
      needs.log.warn({ err }, 'Live events between nodes failed');
    io.adapter(createAdapter(needs.engine.pool, { errorHandler }));
  }

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticate(needs, 'access', typeof token === 'string' ? token : undefined).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error: unknown) => next(new Error(error instanceof HttpError ? error.code : 'unavailable')),
    );
  });
  io.on('connection', (socket) => {
    void socket.join([`user:${socket.data.userId}`, `session:${socket.data.sessionId}`]);
  });

  return {
    io,
    emit: (userId: string, event: string, payload: unknown) =>
      void io.to(`user:${userId}`).emit(event, payload),
    closeSession(sessionId: string) {
      io.local.in(`session:${sessionId}`).disconnectSockets(true);
      io.in(`session:${sessionId}`).disconnectSockets(true);
    },
    async close() {
      // Closing the transports, not the sockets, makes clients reconnect when the server is back.
      io.engine.close();
      await io.of('/').adapter.close();
    },
  };
}
