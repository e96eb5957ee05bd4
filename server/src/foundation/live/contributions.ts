// Tells an owner that people joined a trail and added photos, in one notification that updates.

import { DAY } from '@travel-memory/core';
import type { Context } from '../context';
import { afterCommit, type Row, type Tx } from '../db';
import { newId } from '../ids';
import { eraseNotifications, sendLive } from './notify';

/** News that has been read and is this old is not added to: the count starts again. */
const STALE_AFTER = DAY;

/** The trail must be held. For most uploads this is one read and one update. */
export async function tellOwner(
  ctx: Context,
  tx: Tx,
  trail: Row<'trails'>,
  actorId: string,
  { joined = false, photoCount = 0 },
) {
  const { id: targetId, ownerId: userId, title } = trail;
  if (actorId === userId) return;
  const about = { type: 'contributed', targetId } as const;
  const earlier = await tx
    .selectFrom('notifications')
    .select(['id', 'actorId', 'joined', 'photoCount', 'read', 'createdAt'])
    .where((eb) => eb.and(about))
    .execute();
  const createdAt = ctx.now();
  const stale = earlier.every((row) => row.read && row.createdAt < createdAt - STALE_AFTER);
  if (stale && earlier.length > 0) await eraseNotifications(ctx, tx, (eb) => eb.and(about));

  const own = stale ? undefined : earlier.find((row) => row.actorId === actorId);
  const news = {
    title,
    joined: Number(joined || !!own?.joined),
    photoCount: photoCount + (own?.photoCount ?? 0),
    read: 0,
    createdAt,
  };
  if (own) {
    await tx.updateTable('notifications').set(news).where('id', '=', own.id).execute();
    afterCommit(tx, () => ctx.live.nudge(userId));
    return;
  }
  const row = { ...about, ...news, id: newId(), userId, actorId };
  const stored = await tx.insertInto('notifications').values(row).returningAll().execute();
  await sendLive(ctx, tx, actorId, stored);
}
