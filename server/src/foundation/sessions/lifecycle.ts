// Starting, renewing and ending sessions.

import type { Context } from '../context';
import { afterCommit, hold, transact, type Tx } from '../db';
import { sessionEnded } from '../errors';
import { newId } from '../ids';
import { SESSION_LIFETIME } from './tokens';

/** `generation` numbers the refresh token to hand out next. */
export type Grant = { userId: string; sessionId: string; generation: number };

export async function startSession(ctx: Context, tx: Tx, userId: string): Promise<Grant> {
  const sessionId = newId();
  await tx.insertInto('sessions').values({ id: sessionId, userId, usedAt: ctx.now() }).execute();
  return { userId, sessionId, generation: 0 };
}

/**
 * A refresh token works until its successor is first used, so a lost answer can be retried.
 * Using it after that means that two parties hold it, and ends the session.
 */
export async function renewSession(ctx: Context, refreshToken: string | undefined): Promise<Grant> {
  const { sessionId, generation } = await ctx.tokens.read('refresh', refreshToken);
  const session = await ctx.db
    .updateTable('sessions')
    .set({ generation, usedAt: ctx.now() })
    .where('id', '=', sessionId)
    .where('generation', '<=', generation)
    .returning('userId')
    .executeTakeFirst();
  if (session) return { userId: session.userId, sessionId, generation: generation + 1 };
  await transact(ctx.db, (tx) => endSessions(ctx, tx, { sessionId }));
  throw sessionEnded();
}

type Which = { sessionId: string } | { userId: string; except?: string };

async function usersOf(tx: Tx, which: Which) {
  if ('userId' in which) return [which.userId];
  const sessions = tx.selectFrom('sessions').select('userId').where('id', '=', which.sessionId);
  return (await sessions.execute()).map(({ userId }) => userId);
}

/** Waits for their writes that are under way. Their sockets close too, on every node. */
export async function endSessions({ live }: Context, tx: Tx, which: Which) {
  await hold(tx, { users: await usersOf(tx, which) });
  const ended = await tx
    .deleteFrom('sessions')
    .where((eb) =>
      'sessionId' in which
        ? eb('id', '=', which.sessionId)
        : eb('userId', '=', which.userId).and('id', '!=', which.except ?? ''),
    )
    .returning('id')
    .execute();
  afterCommit(tx, () => ended.forEach(({ id }) => live.closeSession(id)));
}

/** A job for sessions that were ended outside the server, with their ids. */
export const CLOSE_SOCKETS = 'close-sockets';

export function handleSessionJobs(ctx: Context): void {
  ctx.jobs.handle<string[]>(CLOSE_SOCKETS, async (ids) =>
    ids.forEach((id) => ctx.live.closeSession(id)),
  );
  ctx.jobs.daily('forget-idle-sessions', () => forgetIdleSessions(ctx));
}

async function forgetIdleSessions(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('sessions')
    .where('usedAt', '<', ctx.now() - SESSION_LIFETIME)
    .execute();
}
