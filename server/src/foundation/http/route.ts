// Binds an endpoint from `core` to its access rule and handler. There is no other way to add a route.

import {
  errorSchema,
  type BodyOf,
  type Endpoint,
  type ParamsOf,
  type QueryOf,
  type ResponseOf,
} from '@travel-memory/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import { memberViewer, type Rule, type Viewer } from '../access';
import type { Context } from '../context';
import type { Db } from '../db';
import { notFound } from '../errors';
import { authenticate, readCookie, type Caller } from '../sessions';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

/** On a route open to anyone, the two ids of `Caller` are empty. */
export type Call<E extends Endpoint, Subject> = Caller & {
  viewer: Viewer;
  /** What the rule loaded for `:id`. */
  subject: Subject;
  /** Runs the rule again, for fresh rows and a fresh decision inside a transaction. */
  recheck: (tx: Db) => Promise<Subject>;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<E extends Endpoint> = E extends { produces: string }
  ? Buffer | string | undefined
  : E extends { response: z.ZodType }
    ? ResponseOf<E>
    : unknown;

export type Route = <E extends Endpoint, Subject>(
  endpoint: E,
  rule: Rule<Subject>,
  handler: (call: Call<E, Subject>) => Answer<E> | Promise<Answer<E>>,
) => void;

export type Feature = (route: Route, ctx: Context) => void;

const NOBODY: Caller = { userId: '', sessionId: '' };

function identify(ctx: Context, request: FastifyRequest, { caller }: Rule<unknown>) {
  const bearer = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (caller === 'media' && !bearer)
    return authenticate(ctx, 'media', readCookie(request, 'media'));
  return authenticate(ctx, 'access', bearer, { whilePendingDeletion: caller === 'account' });
}

function schemaOf(
  { summary, path, query, body, response, produces }: Endpoint,
  rule: Rule<unknown>,
): FastifySchema {
  const success = response
    ? { 200: response }
    : produces
      ? {}
      : { 204: z.undefined().describe('Done') };
  return {
    summary,
    tags: [path.split('/')[1] ?? ''],
    security: rule.caller === 'anyone' ? [] : [{ accessToken: [] }],
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...success, '4xx': errorSchema },
  };
}

export const routeFor =
  (app: FastifyInstance, ctx: Context): Route =>
  (endpoint, rule, handler) => {
    app.route<{ Params: Record<string, string> }>({
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      schema: schemaOf(endpoint, rule),
      config: { endpoint },
      // Pictures are compressed already, and large answers are cached compressed.
      ...(endpoint.produces && { compress: false }),
      async onRequest(request) {
        if (rule.caller !== 'anyone') request.caller = await identify(ctx, request, rule);
        // No stored text holds NUL, and PostgreSQL refuses to look for one.
        if (Object.values(request.params).some((value) => value.includes('\0'))) throw notFound();
      },
      async handler(request, reply) {
        const { userId, sessionId } = request.caller ?? NOBODY;
        const { params, query, body } = request;
        const viewer = memberViewer(userId);
        const recheck = (db: Db) => rule.check(db, viewer, params.id ?? '');
        const subject = await recheck(ctx.db);
        const call = {
          userId,
          sessionId,
          viewer,
          subject,
          recheck,
          params,
          query,
          body,
          request,
          reply,
        };
        reply.header('cache-control', 'private, no-store');
        const answer = await handler(call as Parameters<typeof handler>[0]);
        if (endpoint.response) return answer;
        if (!endpoint.produces) return reply.code(204).send();
        if (!reply.hasHeader('content-type')) reply.type(endpoint.produces);
        return reply.send(answer);
      },
    });
  };
