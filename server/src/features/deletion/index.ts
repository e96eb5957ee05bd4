// Deleting an account: hidden at once, restored if the user cancels in time, and purged after that.

import { limits, settingsApi } from '@travel-memory/core';
import { allow, coEditing } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { transact, type Tx } from '../../foundation/db';
import { HttpError, invalidField } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { eraseNotifications, notify, personChanged } from '../../foundation/live';
import { holdUser } from '../people';
import { endSessions, writeCookie } from '../../foundation/sessions';
import { applyWithholding } from '../../foundation/summaries';
import { accountOf } from '../../foundation/views';
import { isDue, schedulePurge } from './purge';

/** Whoever co-edits one of the user's trails, or has photos left in one, will lose them with it. */
async function warnContributors(ctx: Context, tx: Tx, ownerId: string) {
  const own = tx.selectFrom('trails').where('ownerId', '=', ownerId);
  const contributions = await own
    .innerJoin(coEditing.as('editors'), 'trailId', 'trails.id')
    .select(['trailId', 'title', 'userId'])
    .union(
      own
        .innerJoin('photos', 'trailId', 'trails.id')
        .select(['trailId', 'title', 'uploaderId as userId'])
        .where('uploaderId', '!=', ownerId),
    )
    .union(
      own
        .innerJoin('notes', 'trailId', 'trails.id')
        .select(['trailId', 'trails.title', 'authorId as userId'])
        .where('authorId', '!=', ownerId),
    )
    .execute();
  for (const { trailId: targetId, title, userId } of contributions)
    await notify(ctx, tx, [userId], { type: 'ownerLeaving', actorId: ownerId, targetId, title });
}

async function setLeaving(
  ctx: Context,
  tx: Tx,
  userId: string,
  deletionRequestedAt: number | null,
) {
  const status = deletionRequestedAt === null ? 'active' : 'pendingDeletion';
  await tx
    .updateTable('users')
    .set({ status, deletionRequestedAt })
    .where('id', '=', userId)
    .execute();
  await applyWithholding(ctx, tx, userId);
  personChanged(tx, userId);
}

export const deletion: Feature = (route, ctx) => {
  route(settingsApi.requestDeletion, allow.member, async ({ userId, body, reply }) => {
    await transact(ctx.db, async (tx) => {
      if ((await holdUser(tx, userId)).handle !== body.handle)
        throw invalidField('handle', 'This is not your handle');
      await warnContributors(ctx, tx, userId);
      await setLeaving(ctx, tx, userId, ctx.now());
      await endSessions(ctx, tx, { userId });
    });
    writeCookie(reply, 'refresh');
    writeCookie(reply, 'media');
  });

  route(settingsApi.cancelDeletion, allow.anyAccount, ({ userId }) =>
    transact(ctx.db, async (tx) => {
      const { deletionRequestedAt } = await holdUser(tx, userId);
      if (deletionRequestedAt !== null) {
        // The purge may already have begun, and half an account cannot be restored.
        if (isDue(ctx, deletionRequestedAt)) {
          const message = `More than ${limits.deletionGraceDays} days have passed, and this account is being erased.`;
          throw new HttpError(409, 'too_late', message);
        }
        await setLeaving(ctx, tx, userId, null);
        await eraseNotifications(ctx, tx, (eb) =>
          eb.and({ actorId: userId, type: 'ownerLeaving' }),
        );
      }
      return accountOf(tx, userId);
    }),
  );

  schedulePurge(ctx);
};
