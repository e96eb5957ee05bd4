// Where a large trail's photos have changed since they were read, on whichever node it happened.

import { randomInt } from 'node:crypto';
import type { Context } from '../../foundation/context';
import { hold, transact, type Db } from '../../foundation/db';
import { CHANGES_KEPT } from '../../foundation/summaries';

const changesOf = (db: Db, trailId: string) =>
  db.selectFrom('photoChanges').where('trailId', '=', trailId);

async function lastNumber(db: Db, trailId: string) {
  const last = changesOf(db, trailId).select('number').orderBy('number', 'desc').limit(1);
  return (await last.executeTakeFirst())?.number;
}

/** Has the trail's changes noted from now on, and answers with the number that they will follow. */
export async function watchChanges(ctx: Context, trailId: string) {
  const start = () =>
    transact(ctx.db, async (tx) => {
      await hold(tx, { trails: [trailId] });
      const known = await lastNumber(tx, trailId);
      if (known !== undefined) return known;
      // A list that is begun again must not be taken for the one before.
      const number = randomInt(2 ** 47);
      await tx
        .insertInto('photoChanges')
        .values({ trailId, number, takenAt: 0, createdAt: 0 })
        .execute();
      return number;
    });
  // A trail can be read without it, as on a full disk: each change then costs a whole read.
  return (await lastNumber(ctx.db, trailId)) ?? start().catch(() => undefined);
}

/** Undefined when the list no longer reaches back to `number`, or has run too far past it. */
export async function changesSince(db: Db, trailId: string, number: number) {
  const [first, ...later] = await changesOf(db, trailId)
    .select(['number', 'takenAt', 'createdAt'])
    .where('number', '>=', number)
    .orderBy('number')
    .limit(CHANGES_KEPT + 1)
    .execute();
  return first?.number === number && later.length < CHANGES_KEPT ? later : undefined;
}
