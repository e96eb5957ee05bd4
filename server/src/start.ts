// Puts the server together and starts it.

import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import { errorCode, errorText, OperatorError } from './errors';
import { features } from './features';
import { handleFileRemoval } from './files';
import { createApp } from './http/app';
import { routeFor } from './http/route';
import { createJobs } from './jobs';
import { createLive } from './live/server';
import { openPlaces } from './places';
import { createTokens } from './sessions/tokens';
import type { Settings } from './settings';
import { openStorage } from './storage';
import { createThrottle } from './throttle';

export type StartOptions = { now?: () => number; inMemory?: boolean };

async function listen(app: FastifyInstance, { host, port, tls }: Settings) {
  await app.listen({ host, port }).catch((error: unknown) => {
    throw new OperatorError(
      errorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on ${host} port ${port}: ${errorText(error)}`,
    );
  });
  const address = app.server.address() as AddressInfo;
  return `${tls ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${address.port}`;
}

export async function startServer(
  settings: Settings,
  { now = Date.now, inMemory }: StartOptions = {},
) {
  const app = await createApp(settings);
  const { log } = app;
  const { db, engine, files, close: closeStorage } = await openStorage(settings, { inMemory });
  const tokens = await createTokens(db, now);
  const jobs = createJobs({ db, engine, log, now });
  const live = await createLive(app.server, { db, engine, tokens, log });
  const places = openPlaces(join(settings.distDir, 'geodata'));
  const throttle = createThrottle(settings.rateLimits);
  const ctx: Context = {
    settings,
    db,
    engine,
    files,
    jobs,
    live,
    places,
    tokens,
    throttle,
    log,
    now,
  };

  handleFileRemoval(jobs, files);
  const route = routeFor(app, ctx);
  for (const feature of features) feature(route, ctx);

  app.addHook('preClose', () => live.close());
  app.addHook('onClose', async () => {
    await jobs.stop();
    places.close();
    await closeStorage();
  });

  try {
    await app.ready();
    const url = await listen(app, settings);
    await jobs.start();
    return { url, ctx, app, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
