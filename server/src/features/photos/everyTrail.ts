// Goes through every trail after an upgrade, a batch to each job, so that a restart loses little.

import type { Context } from '../../foundation/context';
import { transact } from '../../foundation/db';

type Batch = { job: string; afterId: string; size: number };

/** Visits the trails that follow `afterId`, then queues `job` again for the rest. */
export async function visitTrails(
  ctx: Context,
  { job, afterId, size }: Batch,
  visit: (trailId: string) => Promise<void>,
) {
  const trails = await ctx.db
    .selectFrom('trails')
    .select('id')
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(size)
    .execute();
  for (const { id } of trails) await visit(id);
  const last = trails[size - 1];
  if (last) await transact(ctx.db, (tx) => ctx.jobs.enqueue(tx, job, last.id));
}
