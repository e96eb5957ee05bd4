// Puts the server together and starts it.

import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import type { Context } from './foundation/context';
import { errorCode, errorText, OperatorError } from './foundation/errors';
import { features } from './features';
import { handleFileRemoval } from './foundation/files';
import { createApp } from './foundation/http/app';
import { routeFor } from './foundation/http/route';
import { createJobs } from './foundation/jobs';
import { handleSteps } from './foundation/jobs/steps';
import { createLive } from './foundation/live/server';
import { openPlaces } from './foundation/places';
import { createTokens } from './foundation/sessions/tokens';
import type { Settings } from './foundation/settings';
import { openStorage } from './foundation/storage';
import { createThrottle } from './foundation/throttle';

/** This file's source and its bundle both sit two folders below the package. */
const DIST_DIR = fileURLToPath(new URL('../../dist', import.meta.url));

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
  const app = await createApp(settings, DIST_DIR);
  const { log } = app;
  const { db, engine, files, close: closeStorage } = await openStorage(settings, { inMemory });
  const tokens = await createTokens(db, now);
  const jobs = createJobs({ db, engine, log, now });
  const live = await createLive(app.server, { db, engine, tokens, log });
  const places = openPlaces(join(DIST_DIR, 'geodata'));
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
  handleSteps(ctx);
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
