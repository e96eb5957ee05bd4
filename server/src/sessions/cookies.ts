// A browser's two HttpOnly cookies: the refresh token, and the token that reads pictures.

import { SECOND } from '@travel-memory/core';
import { parseCookie, stringifySetCookie } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SESSION_LIFETIME } from './tokens';

const paths = { refresh: '/api/auth', media: '/api' };
type Kind = keyof typeof paths;

export const readCookie = (request: FastifyRequest, kind: Kind): string | undefined =>
  parseCookie(request.headers.cookie ?? '')[`tm_${kind}`];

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
