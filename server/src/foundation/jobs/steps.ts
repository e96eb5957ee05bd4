// A write of any size, as a row of short transactions, so that nobody waits long for the database.
// What is left after each is stored with it as a job: once begun, it is finished even after a crash.

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@travel-memory/core';
import type { Context } from '../context';
import { beforeAnswer, transact, type Tx } from '../db';
import { HttpError } from '../errors';
import { newId } from '../ids';
import { giveWay } from '../turns';

/** Does a bounded part, leaves the data whole, and answers with what is left, if anything. */
type Step<Work> = (ctx: Context, tx: Tx, work: Work) => Promise<Work | undefined>;
type Rest = { id: string; name: string; work: unknown };

export const PHOTOS_PER_STEP = 300;

const STEPS = 'steps';
/** In milliseconds. A transaction that has spent this long on first steps leaves further ones whole. */
const FIRST_STEPS = 50;
/** The app gives a request 30 seconds. */
const PATIENCE = 20 * SECOND;

const steps = new Map<string, (ctx: Context, tx: Tx, work: never) => Promise<unknown>>();
const begun = new WeakMap<Tx, number>();

/** The job's row is held meanwhile, so the request and any node can both drive it. */
const nextStep = (ctx: Context, id: string) =>
  transact(ctx.db, async (tx) => {
    const stored = tx.selectFrom('jobs').select('payload').where('id', '=', id);
    const job = await ctx.engine.lockRows(stored).executeTakeFirst();
    if (!job) return false;
    const { name, work } = JSON.parse(job.payload) as Rest;
    const step = steps.get(name);
    if (!step) throw new Error(`No steps are named ${name}`);
    const left: unknown = await step(ctx, tx, work as never);
    const payload = JSON.stringify({ id, name, work: left });
    if (left === undefined) await tx.deleteFrom('jobs').where('id', '=', id).execute();
    else await tx.updateTable('jobs').set({ payload }).where('id', '=', id).execute();
    return left !== undefined;
  });

async function finish(ctx: Context, id: string, stopping?: AbortSignal) {
  try {
    do await giveWay().then(() => stopping?.throwIfAborted());
    while (await nextStep(ctx, id));
  } catch (error) {
    // Something that it needed was deleted or changed meanwhile, and will stay so.
    if (!(error instanceof HttpError) || error.status >= 500) throw error;
    await ctx.db.deleteFrom('jobs').where('id', '=', id).execute();
  }
}

async function awaitRest(ctx: Context, id: string) {
  const finished = finish(ctx, id).catch((err: unknown) =>
    ctx.log.warn({ err }, 'A long write was interrupted, and a job will finish it'),
  );
  await Promise.race([finished, sleep(PATIENCE, undefined, { ref: false })]);
}

/**
 * Answers with a function that begins the work in a transaction. Work that fits in one step is part
 * of that transaction. Otherwise `transact` waits for the rest. `Work` must survive JSON.
 */
export function inSteps<Work>(name: string, step: Step<Work>) {
  steps.set(name, step);
  return async (ctx: Context, tx: Tx, whole: Work) => {
    if (!begun.has(tx)) begun.set(tx, performance.now());
    const hasTime = performance.now() - begun.get(tx)! < FIRST_STEPS;
    const work = hasTime ? await step(ctx, tx, whole) : whole;
    if (work === undefined) return;
    const id = newId();
    const payload = JSON.stringify({ id, name, work });
    await tx.insertInto('jobs').values({ id, kind: STEPS, payload, runAt: ctx.now() }).execute();
    beforeAnswer(tx, () => awaitRest(ctx, id));
  };
}

export const handleSteps = (ctx: Context) =>
  ctx.jobs.long<Rest>(STEPS, ({ id }, stopping) => finish(ctx, id, stopping));
