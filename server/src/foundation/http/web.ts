// Serves the browser app, and its page for every path that the app routes itself.

import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';

/** The bundler puts a hash of the content in these files' names. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebApp(app: FastifyInstance, distDir: string) {
  await app.register(fastifyStatic, {
    root: join(distDir, 'web'),
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  app.setNotFoundHandler((request, reply) => {
    const wantsPage =
      ['GET', 'HEAD'].includes(request.method) && !/^\/(api|_expo|assets)(\/|$)/.test(request.url);
    if (!wantsPage) throw notFound();
    return reply.sendFile('index.html');
  });
}
