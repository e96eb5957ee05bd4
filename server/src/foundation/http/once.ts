// `Idempotency-Key`. A key is stored in the transaction of its write, with the ids of the result,
// so either both are there or neither is.

import { createHash, createHmac } from 'node:crypto';
import { IDEMPOTENCY_HEADER, KEY_LIFETIME, keyField } from '@travel-memory/core';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { afterCommit, type Tx } from '../db';
import type { Wrapper } from '../db/transaction';
import { HttpError } from '../errors';
import { invalidInput } from './errors';

type Key = { userId: string; keyHash: string; requestHash: string };

type Write = {
  /** Makes the write, with `wrapper` around its transaction. */
  make: (wrapper: Wrapper) => Promise<unknown>;
  idsOf: (result: unknown) => object;
  replay: (ids: object) => Promise<unknown>;
};

export function keyOf(request: FastifyRequest, userId: string): Key | undefined {
  const sent = request.headers[IDEMPOTENCY_HEADER];
  if (sent === undefined) return undefined;
  const { data: key, error } = keyField.safeParse(sent);
  if (error) throw invalidInput([{ ...error.issues[0], path: ['Idempotency-Key'] }]);
  const { method, routeOptions, params, body } = request;
  return {
    userId,
    keyHash: createHash('sha256').update(key).digest('base64url'),
    requestHash: createHmac('sha256', key)
      .update(JSON.stringify([method, routeOptions.url, params, body]))
      .digest('base64url'),
  };
}

const expiredBefore = (ctx: Context) => ctx.now() - KEY_LIFETIME;

async function earlierIds(ctx: Context, { userId, keyHash, requestHash }: Key) {
  const earlier = await ctx.db
    .selectFrom('writeKeys')
    .select(['requestHash', 'resultIds'])
    .where((eb) => eb.and({ userId, keyHash }))
    .where('createdAt', '>=', expiredBefore(ctx))
    .executeTakeFirst();
  if (earlier && earlier.requestHash !== requestHash)
    throw new HttpError(422, 'key_reused', 'This Idempotency-Key belongs to another request.');
  return earlier && (JSON.parse(earlier.resultIds) as object);
}

/** Throws if the key is in use, which rolls the write back. */
async function store(ctx: Context, tx: Tx, key: Key, ids: object) {
  const row = { ...key, resultIds: JSON.stringify(ids), createdAt: ctx.now() };
  await tx
    .insertInto('writeKeys')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'keyHash'])
        .doUpdateSet(row)
        .where('writeKeys.createdAt', '<', expiredBefore(ctx)),
    )
    .returning('keyHash')
    .executeTakeFirstOrThrow();
}

export async function writeOnce(ctx: Context, key: Key, { make, idsOf, replay }: Write) {
  const earlier = await earlierIds(ctx, key);
  if (earlier) return replay(earlier);

  let stored = false;
  try {
    return await make(async (tx, work) => {
      const result = await work();
      if (stored) return result;
      await store(ctx, tx, key, idsOf(result));
      afterCommit(tx, () => (stored = true));
      return result;
    });
  } catch (error) {
    // Of repeats that arrive together, all but one fail: on the key, or on what that one changed.
    const winner = !stored && (await earlierIds(ctx, key));
    if (winner) return replay(winner);
    throw error;
  }
}

export async function forgetOldKeys(ctx: Context) {
  await ctx.db.deleteFrom('writeKeys').where('createdAt', '<', expiredBefore(ctx)).execute();
}
