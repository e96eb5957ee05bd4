// Tells people what someone did: a stored notification, sent live once the change has committed.

import type { NotificationType } from '@travel-memory/core';
import { sql } from 'kysely';
import { canSeeTrail, canSeeUser, memberViewer } from '../access';
import type { Context } from '../context';
import { afterCommit, type Tx } from '../db';
import { newId } from '../ids';
import { notificationView, peopleById } from '../views';

/** What the same actor doing the same thing again leads to. Other types always add one. */
const repeats: Partial<Record<NotificationType, 'ignored' | 'replaced'>> = {
  follow: 'ignored',
  like: 'ignored',
  message: 'replaced',
  audienceWidened: 'replaced',
  ownerLeaving: 'replaced',
};

type Notice = { type: NotificationType; actorId: string; targetId: string; title?: string };

/**
 * Leaves out the actor, anyone in a block with them, and accounts pending deletion. Someone who may
 * no longer see the target trail is not told its title.
 */
export async function notify(ctx: Context, tx: Tx, userIds: string[], notice: Notice) {
  const { type, actorId, targetId, title = null } = notice;
  const others = userIds.filter((id) => id !== actorId);
  if (others.length === 0) return;
  const same = { type, actorId, targetId };

  if (repeats[type] === 'replaced')
    await tx
      .deleteFrom('notifications')
      .where((eb) => eb.and(same))
      .where('userId', 'in', others)
      .execute();
  const recipients = await tx
    .selectFrom('users')
    .select('id')
    .select(
      sql`exists (select 1 from "trails"
        where "id" = ${targetId} and not ${canSeeTrail(memberViewer(sql.ref<string>('users.id')))})`.as(
        'shutOut',
      ),
    )
    .where('id', 'in', others)
    .where(canSeeUser(actorId))
    .$if(repeats[type] === 'ignored', (query) =>
      query.where(
        'id',
        'not in',
        tx
          .selectFrom('notifications')
          .select('userId')
          .where((eb) => eb.and(same)),
      ),
    )
    .execute();
  const actor = (await peopleById(tx, [actorId])).get(actorId);
  if (!actor || recipients.length === 0) return;

  const rows = recipients.map(({ id, shutOut }) => ({
    ...same,
    id: newId(),
    userId: id,
    title: shutOut ? null : title,
    read: 0,
    createdAt: ctx.now(),
  }));
  await tx.insertInto('notifications').values(rows).execute();
  afterCommit(tx, () => {
    for (const row of rows)
      ctx.live.emit(row.userId, 'notification:new', notificationView(row, actor));
  });
}
