// The HTTP server and its plug-ins, before any feature has added a route.

import { readFileSync } from 'node:fs';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { limits, MINUTE } from '@travel-memory/core';
import fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { errorText, OperatorError } from '../errors';
import type { Settings } from '../settings';
import { answerError } from './errors';
import { addSecurityHeaders } from './headers';
import { META_BYTES } from './lists';
import { describeApi } from './openapi';
import { serveWebApp } from './web';

function newServer({ tls, proxies, logLevel }: Settings): FastifyInstance {
  try {
    return fastify({
      https: tls ? { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) } : null,
      trustProxy: proxies,
      bodyLimit: limits.bodyBytes,
      requestTimeout: 10 * MINUTE,
      frameworkErrors: answerError,
      logger: {
        level: logLevel,
        // Addresses, headers and the database's error details can hold tokens, searches or positions.
        serializers: {
          req: (request) => ({ method: request.method, route: request.routeOptions.url }),
          err: ({ name, message, stack = '', code }) => ({ type: name, message, stack, code }),
        },
      },
    });
  } catch (error) {
    throw tls
      ? new OperatorError(`TLS_CERT and TLS_KEY could not be used: ${errorText(error)}`)
      : error;
  }
}

export async function createApp(settings: Settings, distDir: string): Promise<FastifyInstance> {
  const app = newServer(settings);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.decorateRequest('caller', null);

  // Many clients label every request as JSON, also a like or a delete that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text === '' ? done(null, undefined) : void parseJson(request, text, done),
  );

  addSecurityHeaders(app, settings);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    threshold: 2048,
    // A page of any list is smaller, and setting up a stream would cost more than compressing it.
    syncThreshold: 64 * 1024,
  });
  await app.register(multipart, {
    limits: { fileSize: limits.fileBytes, files: 3, fields: 4, fieldSize: META_BYTES },
  });
  await describeApi(app);
  await serveWebApp(app, distDir);
  return app;
}
