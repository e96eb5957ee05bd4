// Background work: rows in a table, each leased to one node and retried until it succeeds.
// A crash can make a job run again, so handlers are safe to repeat.

import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, HOUR, MINUTE, SECOND } from '@travel-memory/core';
import type { FastifyBaseLogger } from 'fastify';
import { afterCommit, transact, type Db, type Engine, type Row, type Tx } from '../db';
import { newId } from '../ids';

const LEASE = 10 * MINUTE;
const POLL_INTERVAL = 5 * SECOND;

type Needs = { db: Db; engine: Engine; log: FastifyBaseLogger; now: () => number };
type Handler = { run: (payload: never) => Promise<void>; daily: boolean };

/** For a process that runs no jobs itself. A server picks it up within seconds. */
export async function insertJob(tx: Tx, kind: string, payload: unknown, runAt: number) {
  await tx
    .insertInto('jobs')
    .values({ id: newId(), kind, payload: JSON.stringify(payload), runAt })
    .execute();
}

export type Jobs = ReturnType<typeof createJobs>;

export function createJobs({ db, engine, log, now }: Needs) {
  const handlers = new Map<string, Handler>();
  let timer: NodeJS.Timeout | undefined;
  let draining = Promise.resolve();
  let waiting = false;

  const claim = () =>
    transact(db, async (tx) => {
      const due = tx
        .selectFrom('jobs')
        .selectAll()
        .where('runAt', '<=', now())
        .where('leasedUntil', '<=', now())
        .orderBy('runAt')
        .limit(1);
      const job = await engine.lockRows(due, { skipLocked: true }).executeTakeFirst();
      if (job)
        await tx
          .updateTable('jobs')
          .set({ leasedUntil: now() + LEASE })
          .where('id', '=', job.id)
          .execute();
      return job;
    });

  async function run(job: Row<'jobs'>) {
    const runAgain = (delay: number, attempts: number) =>
      db
        .updateTable('jobs')
        .set({ runAt: now() + delay, attempts, leasedUntil: 0 })
        .where('id', '=', job.id)
        .execute();
    try {
      const handler = handlers.get(job.kind);
      if (!handler) throw new Error('No handler for this kind of job');
      await handler.run(JSON.parse(job.payload) as never);
      if (handler.daily) await runAgain(DAY, 0);
      else await db.deleteFrom('jobs').where('id', '=', job.id).execute();
    } catch (error) {
      log.error({ err: error, job: job.kind }, 'A job failed and will be retried');
      await runAgain(Math.min(HOUR, 5 * SECOND * 2 ** job.attempts), job.attempts + 1);
    }
  }

  /** Resolves when every job that is due now has had its turn. */
  function runDue(): Promise<void> {
    if (waiting) return draining;
    waiting = true;
    draining = draining
      .then(async () => {
        waiting = false;
        // SQLite never waits for anything, so without a pause no request would get in.
        for (let job; timer && (job = await claim()); await nextTurn()) await run(job);
      })
      .catch((error: unknown) => log.error({ err: error }, 'Jobs could not be read'));
    return draining;
  }

  return {
    runDue,
    handle<Payload>(kind: string, handler: (payload: Payload) => Promise<void>) {
      handlers.set(kind, { run: handler, daily: false });
    },
    /** Runs at start-up and then once a day, on one node. */
    daily(kind: string, handler: () => Promise<void>) {
      handlers.set(kind, { run: handler, daily: true });
    },
    async enqueue(tx: Tx, kind: string, payload: unknown, delay = 0) {
      await insertJob(tx, kind, payload, now() + delay);
      afterCommit(tx, () => void runDue());
    },
    async start() {
      const dailies = [...handlers].filter(([, handler]) => handler.daily);
      await db
        .insertInto('jobs')
        .values(dailies.map(([kind]) => ({ id: kind, kind, payload: 'null', runAt: now() })))
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ runAt: now() }))
        .execute();
      timer = setInterval(runDue, POLL_INTERVAL);
      void runDue();
    },
    async stop() {
      clearInterval(timer);
      timer = undefined;
      await draining;
    },
  };
}
