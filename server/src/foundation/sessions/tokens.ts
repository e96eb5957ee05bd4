// Signed tokens that name a session. Each has one purpose and is useless for any other.

import { randomBytes, subtle } from 'node:crypto';
import { DAY, MINUTE, SECOND } from '@travel-memory/core';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db';
import { sessionEnded } from '../errors';

/** A session that is not used for this long ends. */
export const SESSION_LIFETIME = 180 * DAY;

/** `media` lets a browser's `<img>` read pictures, by cookie. */
const lifetimes = { access: 15 * MINUTE, refresh: SESSION_LIFETIME, media: SESSION_LIFETIME };
export type Purpose = keyof typeof lifetimes;

type Claims = { sid: string; gen: number; aud: Purpose; exp: number };

/** Kept in the database, so that every node, and a restored backup, has the same one. */
async function signingKey(db: Db) {
  await db
    .insertInto('secrets')
    .values({ name: 'tokens', value: randomBytes(32).toString('hex') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'tokens')
    .executeTakeFirstOrThrow();
  return subtle.importKey(
    'raw',
    Buffer.from(value, 'hex'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
}

export type Tokens = Awaited<ReturnType<typeof createTokens>>;

export async function createTokens(db: Db, now: () => number) {
  const key = await signingKey(db);
  // Remembers only that a signature is good. Whether the session lives is asked on every request.
  const verified = new LRUCache<string, Claims>({ max: 10_000 });

  async function verify(token: string) {
    const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
    const { payload } = await jwtVerify<Claims>(token, key, options).catch(() => {
      throw sessionEnded();
    });
    verified.set(token, payload);
    return payload;
  }

  return {
    sign: (purpose: Purpose, sessionId: string, generation: number) =>
      new SignJWT({ sid: sessionId, gen: generation })
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(purpose)
        .setIssuedAt(new Date(now()))
        .setExpirationTime(new Date(now() + lifetimes[purpose]))
        .sign(key),

    async read(purpose: Purpose, token: string | undefined) {
      if (!token) throw sessionEnded();
      const claims = verified.get(token) ?? (await verify(token));
      if (claims.aud !== purpose || claims.exp * SECOND <= now()) throw sessionEnded();
      return { sessionId: claims.sid, generation: claims.gen };
    },
  };
}
