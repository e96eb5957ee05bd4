// Security headers. The page may load and reach only this server, and Sentry when it is set.

import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

export function addSecurityHeaders(app: FastifyInstance, settings: Settings) {
  const sentry = settings.sentryDsn ? [new URL(settings.sentryDsn).origin] : [];
  // Built once. Fastify's plug-in for it builds the policy anew on every request.
  const addHeaders = helmet({
    strictTransportSecurity: Boolean(settings.tls ?? settings.proxies) && {
      includeSubDomains: false,
    },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web and Leaflet write their styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:', ...sentry],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    addHeaders(request.raw, reply.raw, () => done()),
  );
}
