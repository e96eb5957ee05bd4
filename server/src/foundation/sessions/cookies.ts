// A browser's two HttpOnly cookies: the refresh token, and the token that reads pictures.

import { SECOND, SIGNED_OUT_COOKIE } from '@travel-memory/core';
import { parseCookie, stringifySetCookie } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SESSION_LIFETIME } from './tokens';

const paths = { refresh: '/api/auth', media: '/api' };
type Kind = keyof typeof paths;

/** After a sign-out offline, the refresh token is still needed to end the session. Pictures are not. */
export function readCookie(request: FastifyRequest, kind: Kind): string | undefined {
  const cookies = parseCookie(request.headers.cookie ?? '');
  return kind === 'media' && cookies[SIGNED_OUT_COOKIE] ? undefined : cookies[`tm_${kind}`];
}

/** Without a token, clears the cookie. */
export function writeCookie(reply: FastifyReply, kind: Kind, token?: string): void {
  const cookie = stringifySetCookie({
    name: `tm_${kind}`,
    value: token ?? '',
    path: paths[kind],
    httpOnly: true,
    sameSite: 'strict',
    secure: reply.request.protocol === 'https',
    maxAge: token ? SESSION_LIFETIME / SECOND : 0,
  });
  reply.header('set-cookie', cookie);
}
