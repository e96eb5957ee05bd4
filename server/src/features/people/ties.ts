// Making and ending follows and blocks. The transaction holds both people.

import { canSeeUser } from '../../foundation/access';
import { checkRoomBeside } from '../../foundation/allowances';
import type { Context } from '../../foundation/context';
import type { Tx } from '../../foundation/db';
import { endCoEditing } from '../invites';
import { noticesChanged, notify, tiesChanged } from '../../foundation/live';
import { applyWithholding } from '../../foundation/summaries';

const setMutual = (tx: Tx, followerId: string, followeeId: string, mutual: number) =>
  tx
    .updateTable('follows')
    .set({ mutual })
    .where((eb) => eb.and({ followerId, followeeId }))
    .returning('mutual')
    .executeTakeFirst();

export async function follow(ctx: Context, tx: Tx, followerId: string, followeeId: string) {
  await checkRoomBeside(
    'follows',
    tx
      .selectFrom('follows')
      .where('followerId', '=', followerId)
      .where('followeeId', '!=', followeeId),
  );
  const followedBack = await setMutual(tx, followeeId, followerId, 1);
  await tx
    .insertInto('follows')
    .values({ followerId, followeeId, mutual: followedBack ? 1 : 0, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  tiesChanged(tx, followerId, followeeId);
  await notify(ctx, tx, [followeeId], {
    type: 'follow',
    actorId: followerId,
    targetId: followerId,
  });
}

export async function unfollow(ctx: Context, tx: Tx, followerId: string, followeeId: string) {
  const ended = await tx
    .deleteFrom('follows')
    .where((eb) => eb.and({ followerId, followeeId }))
    .returning('mutual')
    .executeTakeFirst();
  if (!ended) return;
  await setMutual(tx, followeeId, followerId, 0);
  tiesChanged(tx, followerId, followeeId);
  noticesChanged(ctx, tx, [followeeId]);
}

const sees = (tx: Tx, viewerId: string, userId: string) =>
  tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(canSeeUser(viewerId))
    .executeTakeFirst();

/** Only when the two appear or vanish for each other: a second block must not announce itself. */
function announceBlock(ctx: Context, tx: Tx, a: string, b: string) {
  tiesChanged(tx, a, b);
  noticesChanged(ctx, tx, [a, b]);
}

async function hideBothWays(ctx: Context, tx: Tx, a: string, b: string) {
  await applyWithholding(ctx, tx, a, b);
  await applyWithholding(ctx, tx, b, a);
}

export async function block(ctx: Context, tx: Tx, blockerId: string, blockedId: string) {
  const seen = await sees(tx, blockerId, blockedId);
  await tx
    .insertInto('blocks')
    .values({ blockerId, blockedId, unseen: seen ? 0 : 1, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await unfollow(ctx, tx, blockerId, blockedId);
  await unfollow(ctx, tx, blockedId, blockerId);
  await hideBothWays(ctx, tx, blockerId, blockedId);
  await endCoEditing(ctx, tx, blockerId, blockedId);
  if (seen) announceBlock(ctx, tx, blockerId, blockedId);
}

export async function unblock(ctx: Context, tx: Tx, blockerId: string, blockedId: string) {
  const undone = await tx
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .returning('blockedId')
    .executeTakeFirst();
  if (!undone) return;
  await hideBothWays(ctx, tx, blockerId, blockedId);
  if (await sees(tx, blockerId, blockedId)) announceBlock(ctx, tx, blockerId, blockedId);
}
