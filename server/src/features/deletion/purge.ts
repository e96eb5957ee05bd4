// Erases accounts whose time is up. The user's own row goes last, so a purge that was interrupted
// finds the account again and carries on.

import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, limits } from '@travel-memory/core';
import { sql } from 'kysely';
import type { Context } from '../../foundation/context';
import { transact, type Tx } from '../../foundation/db';
import { eraseNotifications } from '../../foundation/live';
import { removeTrail } from '../layers';
import { removePhotos } from '../photos';
import { removePictures } from '../pictures';
import { applyWithholding, claimTrail, holdWithTrails } from '../../foundation/summaries';

const ERASE_DELETED = 'erase-deleted';

const lastDueRequest = (ctx: Context) => ctx.now() - limits.deletionGraceDays * DAY;

export const isDue = (ctx: Context, requestedAt: number) => requestedAt <= lastDueRequest(ctx);

async function withdrawPhotos(ctx: Context, tx: Tx, trailId: string, uploaderId: string) {
  const theirs = tx
    .selectFrom('photos')
    .select('id')
    .where((eb) => eb.and({ trailId, uploaderId }));
  if (!(await claimTrail(tx, trailId))) return;
  for (const table of ['trails', 'subTrails', 'albums'] as const)
    await tx
      .updateTable(table)
      .set({ pickedPhotoId: null })
      .where(sql.ref(table === 'trails' ? 'id' : 'trailId'), '=', trailId)
      .where('pickedPhotoId', 'in', theirs)
      .execute();
  await removePhotos(ctx, tx, { trailId, uploaderId });
}

async function purge(ctx: Context, userId: string) {
  const { db } = ctx;
  /** Requests are served between one trail and the next. */
  const step = (work: (tx: Tx) => Promise<void>) => nextTurn().then(() => transact(db, work));
  // A like or comment that was under way when deletion was asked for must leave the counts too.
  await step((tx) => applyWithholding(tx, userId));

  const own = await db.selectFrom('trails').select('id').where('ownerId', '=', userId).execute();
  for (const { id } of own) await step((tx) => removeTrail(ctx, tx, id));

  const addedTo = await db
    .selectFrom('photos')
    .select('trailId')
    .distinct()
    .where('uploaderId', '=', userId)
    .execute();
  for (const { trailId } of addedTo) await step((tx) => withdrawPhotos(ctx, tx, trailId, userId));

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
