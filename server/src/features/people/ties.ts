// Making and ending follows and blocks.

import type { Context } from '../../foundation/context';
import type { Tx } from '../../foundation/db';
import { endCoEditing } from '../invites';
import { notify } from '../../foundation/live';
import { applyWithholding } from '../../foundation/summaries';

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

async function hideBothWays(tx: Tx, a: string, b: string) {
  await applyWithholding(tx, a, b);
  await applyWithholding(tx, b, a);
}

export async function block(ctx: Context, tx: Tx, blockerId: string, blockedId: string) {
  await tx
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await unfollow(tx, blockerId, blockedId);
  await unfollow(tx, blockedId, blockerId);
  await hideBothWays(tx, blockerId, blockedId);
  await endCoEditing(tx, blockerId, blockedId);
}

export async function unblock(tx: Tx, blockerId: string, blockedId: string) {
  const undone = await tx
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .returning('blockedId')
    .executeTakeFirst();
  if (undone) await hideBothWays(tx, blockerId, blockedId);
}
