// Erases accounts whose time is up. The user's own row goes last, so a purge that was interrupted
// finds the account again and carries on.

import { DAY, limits } from '@travel-memory/core';
import { sql } from 'kysely';
import type { Context } from '../../foundation/context';
import { transact, type Tx } from '../../foundation/db';
import { eraseNotifications } from '../../foundation/live';
import { removeSomeOfTrail } from '../layers';
import { removeSomePhotos } from '../photos';
import { removePictures } from '../pictures';
import { applyWithholding, claimTrail, holdWithTrails } from '../../foundation/summaries';
import { giveWay } from '../../foundation/turns';

const ERASE_DELETED = 'erase-deleted';

const lastDueRequest = (ctx: Context) => ctx.now() - limits.deletionGraceDays * DAY;

export const isDue = (ctx: Context, requestedAt: number) => requestedAt <= lastDueRequest(ctx);

/** Says whether there may be more. */
async function withdrawSomePhotos(ctx: Context, tx: Tx, trailId: string, uploaderId: string) {
  const isTheirs = sql<boolean>`exists (select 1 from "photos"
    where "photos"."id" = "pickedPhotoId" and "uploaderId" = ${uploaderId})`;
  if (!(await claimTrail(tx, trailId))) return false;
  for (const table of ['trails', 'subTrails', 'albums'] as const)
    await tx
      .updateTable(table)
      .set({ pickedPhotoId: null })
      .where(sql.ref(table === 'trails' ? 'id' : 'trailId'), '=', trailId)
      .where(isTheirs)
      .execute();
  const more = await removeSomePhotos(ctx, tx, { trailId, uploaderId });
  // It holds the times of the photos that went.
  if (!more) await tx.deleteFrom('photoChanges').where('trailId', '=', trailId).execute();
  return !!more;
}

async function purge(ctx: Context, userId: string, stopping: AbortSignal) {
  const { db } = ctx;
  async function repeat(step: (tx: Tx) => Promise<unknown>) {
    do await giveWay().then(() => stopping.throwIfAborted());
    while (await transact(db, step));
  }
  // A like or comment that was under way when deletion was asked for must leave the counts too.
  await repeat((tx) => applyWithholding(ctx, tx, userId));

  const own = await db.selectFrom('trails').select('id').where('ownerId', '=', userId).execute();
  for (const { id } of own) await repeat((tx) => removeSomeOfTrail(ctx, tx, id));

  const addedTo = await db
    .selectFrom('photos')
    .select('trailId')
    .distinct()
    .where('uploaderId', '=', userId)
    .execute();
  for (const { trailId } of addedTo)
    await repeat((tx) => withdrawSomePhotos(ctx, tx, trailId, userId));

  await ctx.files.removeUser(userId);
  await transact(db, async (tx) => {
    await holdWithTrails(tx, userId);
    await eraseNotifications(ctx, tx, (eb) => eb('actorId', '=', userId));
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
  ctx.jobs.long(ERASE_DELETED, (_, stopping) => ctx.engine.eraseDeleted(ctx.db, stopping));
  ctx.jobs.daily('purge-accounts', async (_, stopping) => {
    const due = await ctx.db
      .selectFrom('users')
      .select('id')
      .where('deletionRequestedAt', '<=', lastDueRequest(ctx))
      .execute();
    // One account that cannot be purged today does not hold up the others.
    const failures: unknown[] = [];
    for (const { id } of due)
      await purge(ctx, id, stopping).catch((error: unknown) => failures.push(error));
    if (failures.length > 0) throw failures[0];
  });
}
