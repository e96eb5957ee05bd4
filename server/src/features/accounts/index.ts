// Signing up, in and out.

import { accountsApi, COOKIE_SESSION_HEADER, type Session } from '@travel-memory/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { allow } from '../../foundation/access';
import { transact } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import {
  endSessions,
  handleSessionJobs,
  readCookie,
  renewSession,
  writeCookie,
  type Grant,
} from '../../foundation/sessions';
import { accountOf } from '../../foundation/views';
import { admitTry, networkOf } from './guessing';
import { signIn } from './signIn';
import { signUp } from './signUp';

/** Another site's page cannot send this header, so it can neither use nor set the cookies. */
const usesCookies = (request: FastifyRequest) => COOKIE_SESSION_HEADER in request.headers;

export const accounts: Feature = (route, ctx) => {
  const { db, tokens } = ctx;

  async function handOut(
    reply: FastifyReply,
    { userId, sessionId, generation }: Grant,
  ): Promise<Session> {
    const user = await accountOf(db, userId);
    const accessToken = await tokens.sign('access', sessionId, generation);
    const refreshToken = await tokens.sign('refresh', sessionId, generation);
    if (!usesCookies(reply.request)) return { user, accessToken, refreshToken };
    writeCookie(reply, 'refresh', refreshToken);
    writeCookie(reply, 'media', await tokens.sign('media', sessionId, generation));
    return { user, accessToken };
  }

  route(accountsApi.signUp, allow.anyone, async ({ body, request, reply }) => {
    await ctx.throttle('signUp', networkOf(request.ip));
    return handOut(reply, await signUp(ctx, body));
  });

  route(accountsApi.signIn, allow.anyone, async ({ body, request, reply }) => {
    const wasRight = await admitTry(ctx, request.ip, body.email);
    const grant = await signIn(ctx, body);
    await wasRight();
    return handOut(reply, grant);
  });

  route(accountsApi.refresh, allow.anyone, async ({ body, request, reply }) => {
    const token = usesCookies(request) ? readCookie(request, 'refresh') : body.refreshToken;
    return handOut(reply, await renewSession(ctx, token));
  });

  route(accountsApi.signOut, allow.anyAccount, async ({ sessionId, reply }) => {
    await transact(db, (tx) => endSessions(ctx, tx, { sessionId }));
    writeCookie(reply, 'refresh');
    writeCookie(reply, 'media');
    reply.header('clear-site-data', '"cache"');
  });

  route(accountsApi.me, allow.anyAccount, ({ userId }) => accountOf(db, userId));

  handleSessionJobs(ctx);
};
