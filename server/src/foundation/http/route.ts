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
import type { Wrapper } from '../db/transaction';
import { found, notFound } from '../errors';
import { authenticate, checkSession, readCookie, writeAs, type Caller } from '../sessions';
import { listCheckFor } from './lists';
import { keyOf, writeOnce } from './once';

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

/** How a `keyed` route answers a repeat. One with no answer needs none: its rule is run again. */
type Replay<E extends Endpoint, Ids = object> = {
  /** Given what the route's one transaction returns, which must be the answer. */
  idsOf?: (answer: ResponseOf<E>) => Ids;
  /** Must check access again. `read` does, by asking a GET route about an id. */
  answer: (
    ids: Ids,
    call: Omit<Call<E, unknown>, 'subject'> & {
      read: <Reader extends Endpoint>(reader: Reader, id: string) => Promise<ResponseOf<Reader>>;
    },
  ) => Promise<ResponseOf<E>>;
};

export type Route = {
  <E extends Endpoint, Subject>(
    endpoint: E,
    rule: Rule<Subject>,
    handler: (call: Call<E, Subject>) => Answer<E> | Promise<Answer<E>>,
  ): void;
  replay: <E extends Endpoint, Ids extends object>(endpoint: E, replay: Replay<E, Ids>) => void;
};

export type Feature = (route: Route, ctx: Context) => void;

const NOBODY: Caller = { userId: '', sessionId: '' };

const admissionOf = ({ caller }: Rule<unknown>) => ({ whilePendingDeletion: caller === 'account' });

function identify(ctx: Context, request: FastifyRequest, rule: Rule<unknown>) {
  const bearer = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (rule.caller === 'media' && !bearer)
    return authenticate(ctx, 'media', readCookie(request, 'media'));
  return authenticate(ctx, 'access', bearer, admissionOf(rule));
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

type Asked = Omit<Call<Endpoint, unknown>, 'subject' | 'recheck'> & {
  params: Record<string, string>;
};

export function routeFor(app: FastifyInstance, ctx: Context): Route {
  const runners = new Map<Endpoint, (asked: Asked) => Promise<unknown>>();
  const replays = new Map<Endpoint, Replay<Endpoint>>();

  const route: Route = (endpoint, rule, handler) => {
    const checkLists = endpoint.body && listCheckFor(endpoint.body);
    const withRecheck = (asked: Asked) => ({
      ...asked,
      recheck: (db: Db) => rule.check(db, asked.viewer, asked.params.id ?? ''),
    });

    async function run(asked: Asked) {
      const call = withRecheck(asked);
      const subject = await call.recheck(ctx.db);
      return handler(Object.assign(call, { subject }) as Parameters<typeof handler>[0]);
    }
    runners.set(endpoint, run);

    async function replay(asked: Asked, ids: object) {
      const call = withRecheck(asked);
      const read = (reader: Endpoint, id: string) =>
        found(runners.get(reader))({ ...asked, params: { id } }) as Promise<never>;
      const custom = replays.get(endpoint);
      if (custom) return custom.answer(ids, { ...call, read });
      if (endpoint.response) throw new Error(`${endpoint.path} needs route.replay`);
      return call.recheck(ctx.db);
    }

    async function write(asked: Asked) {
      const admission = admissionOf(rule);
      // The body may have come long after the headers.
      await checkSession(ctx.db, asked.sessionId, admission);
      const make = (wrapper?: Wrapper) =>
        writeAs(asked, () => run(asked), { ...admission, wrapper });
      const key = endpoint.keyed && keyOf(asked.request, asked.userId);
      if (!key) return make();
      return writeOnce(ctx, key, {
        make,
        idsOf: (result) => replays.get(endpoint)?.idsOf?.(result as never) ?? {},
        replay: (ids) => replay(asked, ids),
      });
    }

    const respond = endpoint.method === 'GET' || rule.caller === 'anyone' ? run : write;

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
      ...(checkLists && { preValidation: async ({ body }: FastifyRequest) => checkLists(body) }),
      async handler(request, reply) {
        const { userId, sessionId } = request.caller ?? NOBODY;
        const { params, query, body } = request;
        const viewer = memberViewer(userId);
        reply.header('cache-control', 'private, no-store');
        const asked = { userId, sessionId, viewer, params, query, body, request, reply };
        const answer = await respond(asked as Asked);
        if (endpoint.response) return answer;
        if (!endpoint.produces) return reply.code(204).send();
        if (!reply.hasHeader('content-type')) reply.type(endpoint.produces);
        return reply.send(answer);
      },
    });
  };
  route.replay = (endpoint, replay) => replays.set(endpoint, replay as unknown as Replay<Endpoint>);
  return route;
}
