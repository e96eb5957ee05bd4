// Erases accounts whose time is up. The user's own row goes last, so a purge that was interrupted
// finds the account again and carries on.

import { DAY, limits } from '@travel-memory/core';
import type { Context } from '../context';
import { transact } from '../db';
import { removeTrail } from '../layers';
import { removePhotos } from '../photos';
import { removePictures } from '../pictures';
import { applyHiding } from '../summaries';

const ERASE_DELETED = 'erase-deleted';

const lastDueRequest = (ctx: Context) => ctx.now() - limits.deletionGraceDays * DAY;

export const isDue = (ctx: Context, requestedAt: number) => requestedAt <= lastDueRequest(ctx);

async function purge(ctx: Context, userId: string) {
  const { db } = ctx;
  // A like or comment that was under way when deletion was asked for must leave the counts too.
  await transact(db, (tx) => applyHiding(tx, userId));

  const own = await db.selectFrom('trails').select('id').where('ownerId', '=', userId).execute();
  for (const { id } of own) await transact(db, (tx) => removeTrail(ctx, tx, id));

  const addedTo = await db
    .selectFrom('photos')
    .select('trailId')
    .distinct()
    .where('uploaderId', '=', userId)
    .execute();
  for (const { trailId } of addedTo)
    await transact(db, (tx) => removePhotos(ctx, tx, { trailId, uploaderId: userId }));

  await ctx.files.removeUser(userId);
  await transact(db, async (tx) => {
    const pictures = await tx
      .selectFrom('pictures')
      .select('id')
      .where('ownerId', '=', userId)
      .execute();
    await removePictures(
      ctx,
      tx,
      pictures.map(({ id }) => id),
    );
    // Every other row of theirs goes with this one.
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    await tx.deleteFrom('jobs').where('kind', '=', ERASE_DELETED).execute();
    await ctx.jobs.enqueue(tx, ERASE_DELETED, null);
  });
}

export function schedulePurge(ctx: Context) {
  ctx.jobs.handle(ERASE_DELETED, () => ctx.engine.eraseDeleted(ctx.db));
  ctx.jobs.daily('purge-accounts', async () => {
    const due = await ctx.db
      .selectFrom('users')
      .select('id')
      .where('deletionRequestedAt', '<=', lastDueRequest(ctx))
      .execute();
    // One account that cannot be purged today does not hold up the others.
    const failures: unknown[] = [];
    for (const { id } of due) await purge(ctx, id).catch((error: unknown) => failures.push(error));
    if (failures.length > 0) throw failures[0];
  });
}
