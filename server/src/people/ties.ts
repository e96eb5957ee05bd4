// Making and ending follows and blocks.

import type { Context } from '../context';
import type { Tx } from '../db';
import { notify } from '../live';
import { applyHiding } from '../summaries';

/** Changes between the same two people wait for each other, so each sees what the other did. */
export async function holdPair({ engine }: Context, tx: Tx, a: string, b: string) {
  await engine
    .lockRows(tx.selectFrom('users').select('id').where('id', 'in', [a, b]).orderBy('id'))
    .execute();
}

const setMutual = (tx: Tx, followerId: string, followeeId: string, mutual: number) =>
  tx
    .updateTable('follows')
    .set({ mutual })
    .where((eb) => eb.and({ followerId, followeeId }))
    .returning('mutual')
    .executeTakeFirst();

export async function follow(ctx: Context, tx: Tx, followerId: string, followeeId: string) {
  const followedBack = await setMutual(tx, followeeId, followerId, 1);
  await tx
    .insertInto('follows')
    .values({ followerId, followeeId, mutual: followedBack ? 1 : 0, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await notify(ctx, tx, [followeeId], {
    type: 'follow',
    actorId: followerId,
    targetId: followerId,
  });
}

export async function unfollow(tx: Tx, followerId: string, followeeId: string) {
  await tx
    .deleteFrom('follows')
    .where((eb) => eb.and({ followerId, followeeId }))
    .execute();
  await setMutual(tx, followeeId, followerId, 0);
}

/** One direction of a block: `guestId` loses every part in what `ownerId` has. */
async function shutOut(tx: Tx, guestId: string, ownerId: string) {
  await unfollow(tx, guestId, ownerId);
  await tx
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where((eb) => eb.and({ fromId: ownerId, toId: guestId }))
    .where('status', 'in', ['pending', 'accepted'])
    .execute();
  await applyHiding(tx, guestId, ownerId);
  await tx
    .deleteFrom('albumEditors')
    .where('userId', '=', guestId)
    .where('trailId', 'in', tx.selectFrom('trails').select('id').where('ownerId', '=', ownerId))
    .execute();
}

export async function block(ctx: Context, tx: Tx, blockerId: string, blockedId: string) {
  await tx
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await shutOut(tx, blockedId, blockerId);
  await shutOut(tx, blockerId, blockedId);
}

export async function unblock(tx: Tx, blockerId: string, blockedId: string) {
  const undone = await tx
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .returning('blockedId')
    .executeTakeFirst();
  if (!undone) return;
  await applyHiding(tx, blockedId, blockerId);
  await applyHiding(tx, blockerId, blockedId);
}
