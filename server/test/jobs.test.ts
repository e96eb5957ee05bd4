// Leases: a running job keeps its own, and a dead node's soon ends.

import { setTimeout } from 'node:timers/promises';
import { DAY, SECOND } from '@travel-memory/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { transact } from '../src/foundation/db';
import { createJobs } from '../src/foundation/jobs';
import { scratchServer } from './support/scratch';

test('a purge whose node died is taken over within half a minute, and not before it died', async () => {
  const server = await scratchServer();
  const { ctx } = server;
  await ctx.jobs.stop();
  await ctx.db.deleteFrom('jobs').execute();

  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const [dying, next] = [createJobs(ctx), createJobs(ctx)];
  const [stuck, takeOver] = [vi.fn(() => new Promise<void>(() => undefined)), vi.fn()];
  dying.daily('purge', stuck);
  next.daily('purge', takeOver);
  await dying.start();
  await vi.waitFor(() => expect(stuck).toHaveBeenCalled());
  await next.start();

  const lease = async () =>
    (await ctx.db.selectFrom('jobs').select('leasedUntil').executeTakeFirstOrThrow()).leasedUntil;
  for (let round = 0; round < 12; round++) {
    const before = await lease();
    server.advanceClock(5 * SECOND);
    vi.advanceTimersByTime(5 * SECOND);
    await expect.poll(lease).toBeGreaterThan(before);
    await next.runDue();
  }
  expect(takeOver).not.toHaveBeenCalled();

  vi.clearAllTimers();
  server.advanceClock(30 * SECOND);
  await next.runDue();
  expect(takeOver).toHaveBeenCalledOnce();
});

test('a long job holds up neither other jobs nor shutting down, and stays due', async () => {
  const { ctx } = await scratchServer();
  const long = vi.fn((_, signal: AbortSignal) => setTimeout(DAY, undefined, { signal }));
  const short = vi.fn();
  ctx.jobs.long('long', long);
  ctx.jobs.handle('short', short);
  for (const [kind, handler] of Object.entries({ long, short })) {
    await transact(ctx.db, (tx) => ctx.jobs.enqueue(tx, kind, null));
    await vi.waitFor(() => expect(handler).toHaveBeenCalled(), 10_000);
  }
  await ctx.jobs.stop();
  const left = ctx.db.selectFrom('jobs').selectAll().where('kind', 'in', ['long', 'short']);
  expect(await left.execute()).toMatchObject([{ kind: 'long', attempts: 0, leasedUntil: 0 }]);
});
