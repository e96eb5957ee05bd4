// Background work: rows in a table, each leased to one node and retried until it succeeds.
// A crash can make a job run again, so handlers are safe to repeat.

import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, HOUR, SECOND } from '@travel-memory/core';
import type { FastifyBaseLogger } from 'fastify';
import { afterCommit, transact, type Db, type Engine, type Row, type Tx } from '../db';
import { newId } from '../ids';

/** Renewed while its job runs, so that only a dead node's jobs are taken over, and soon. */
const LEASE = 15 * SECOND;
const POLL_INTERVAL = 5 * SECOND;

type Needs = { db: Db; engine: Engine; log: FastifyBaseLogger; now: () => number };
/** `stopping` tells a long job that the server is shutting down. */
type Run<Payload> = (payload: Payload, stopping: AbortSignal) => Promise<void>;
type Handler = { run: Run<never>; daily?: boolean; long?: boolean };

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
  const stopping = new AbortController();

  const claim = (long: boolean) =>
    transact(db, async (tx) => {
      const longKinds = [...handlers.keys()].filter((kind) => handlers.get(kind)?.long);
      const due = tx
        .selectFrom('jobs')
        .selectAll()
        // No kind is empty, and the list may not be.
        .where('kind', long ? 'in' : 'not in', ['', ...longKinds])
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

  const renew = (id: string) =>
    db
      .updateTable('jobs')
      .set({ leasedUntil: now() + LEASE })
      .where('id', '=', id)
      .where('leasedUntil', '>', 0)
      .execute()
      .catch((err: unknown) => log.warn({ err }, 'A job’s lease could not be renewed'));

  async function run(job: Row<'jobs'>) {
    const runAgain = (delay: number, attempts: number) =>
      db
        .updateTable('jobs')
        .set({ runAt: now() + delay, attempts, leasedUntil: 0 })
        .where('id', '=', job.id)
        .execute();
    const renewing = setInterval(renew, LEASE / 3, job.id);
    try {
      const handler = handlers.get(job.kind);
      if (!handler) throw new Error('No handler for this kind of job');
      await handler.run(JSON.parse(job.payload) as never, stopping.signal);
      if (handler.daily) await runAgain(DAY, 0);
      else await db.deleteFrom('jobs').where('id', '=', job.id).execute();
    } catch (error) {
      if (stopping.signal.aborted) return void (await runAgain(0, job.attempts));
      log.error({ err: error, job: job.kind }, 'A job failed and will be retried');
      await runAgain(Math.min(HOUR, 5 * SECOND * 2 ** job.attempts), job.attempts + 1);
    } finally {
      clearInterval(renewing);
    }
  }

  /** Runs its jobs one after another. */
  function lane(long: boolean) {
    let draining = Promise.resolve();
    let waiting = false;
    return () => {
      if (waiting) return draining;
      waiting = true;
      draining = draining
        .then(async () => {
          waiting = false;
          // SQLite never waits for anything, so without a pause no request would get in.
          for (let job; timer && (job = await claim(long)); await nextTurn()) await run(job);
        })
        .catch((error: unknown) => log.error({ err: error }, 'Jobs could not be read'));
      return draining;
    };
  }
  const [drainShort, drainLong] = [lane(false), lane(true)];
  /** Resolves when every job that is due now has had its turn. */
  const runDue = () => drainShort().then(drainLong);

  return {
    runDue,
    handle<Payload>(kind: string, handler: Run<Payload>) {
      handlers.set(kind, { run: handler });
    },
    /** For a job that can take minutes. The others do not wait for it. */
    long<Payload>(kind: string, handler: Run<Payload>) {
      handlers.set(kind, { run: handler, long: true });
    },
    /** Runs at start-up and then once a day, on one node. */
    daily(kind: string, handler: Run<null>) {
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
      stopping.abort();
      await runDue();
    },
  };
}
