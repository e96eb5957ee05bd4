// Tells people what someone did: a stored notification, sent live once the change has committed.

import { notificationSchema, type NotificationType } from '@travel-memory/core';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import { canSeeTrail, canSeeUser, memberViewer } from '../access';
import type { Context } from '../context';
import { afterCommit, hold, type Row, type Tables, type Tx } from '../db';
import { newId } from '../ids';
import { notificationViews, peopleById } from '../views';

/** What the same actor doing the same thing again leads to. Other types always add one. */
const repeats: Partial<Record<NotificationType, 'ignored' | 'replaced'>> = {
  follow: 'ignored',
  like: 'ignored',
  message: 'replaced',
  audienceWidened: 'replaced',
  ownerLeaving: 'replaced',
};

/** Word of lost photos is kept for someone in a block or leaving, who sees it once that ends. */
const losses: NotificationType[] = ['photosDeleted', 'trailDeleted', 'ownerLeaving'];

/** Call when the subject of a notification to these people has gone or changed. */
export const noticesChanged = (ctx: Context, tx: Tx, userIds: string[]) =>
  afterCommit(tx, () => userIds.forEach((id) => ctx.live.emit(id, 'unread:changed')));

/** For what must not stay stored. `notificationsOf` already leaves out any whose subject is gone. */
export async function eraseNotifications(
  ctx: Context,
  tx: Tx,
  which: ExpressionOrFactory<Tables, 'notifications', SqlBool>,
) {
  const rows = await tx
    .selectFrom('notifications')
    .select('userId')
    .distinct()
    .where(which)
    .execute();
  const users = rows.map(({ userId }) => userId);
  await hold(tx, { users });
  await tx.deleteFrom('notifications').where(which).execute();
  noticesChanged(ctx, tx, users);
}

/** Sends stored notifications of one actor to their readers, once the change has committed. */
export async function sendLive(
  ctx: Context,
  tx: Tx,
  actorId: string,
  rows: Row<'notifications'>[],
) {
  const actor = (await peopleById(tx, [actorId])).get(actorId);
  if (!actor) return;
  for (const row of rows) {
    const [view] = await notificationViews(tx, row.userId, [{ ...row, actor }]);
    afterCommit(tx, () =>
      ctx.live.emit(row.userId, 'notification:new', notificationSchema.parse(view)),
    );
  }
}

type Notice = {
  type: NotificationType;
  actorId: string;
  targetId: string;
  title?: string;
  commentId?: string;
  albumTitle?: string;
  albumCount?: number;
  photoCount?: number;
  noteCount?: number;
};

/**
 * Leaves out the actor and, but for `losses`, anyone in a block with them or pending deletion.
 * Someone who may no longer see the target trail is told neither its title nor an album's.
 */
export async function notify(ctx: Context, tx: Tx, userIds: string[], notice: Notice) {
  const { type, actorId, targetId, title = null, albumTitle = null, ...details } = notice;
  const others = userIds.filter((id) => id !== actorId);
  if (others.length === 0) return;
  const same = { type, actorId, targetId };

  if (repeats[type] === 'replaced' || losses.includes(type)) await hold(tx, { users: others });
  if (repeats[type] === 'replaced')
    await tx
      .deleteFrom('notifications')
      .where((eb) => eb.and(same))
      .where('userId', 'in', others)
      .execute();
  const recipients = await tx
    .selectFrom('users')
    .select(['id', canSeeUser(actorId).as('reachable')])
    .select(
      sql`exists (select 1 from "trails"
        where "id" = ${targetId} and not ${canSeeTrail(memberViewer(sql.ref<string>('users.id')))})`.as(
        'shutOut',
      ),
    )
    .where('id', 'in', others)
    .$if(!losses.includes(type), (query) => query.where(canSeeUser(actorId)))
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
  if (recipients.length === 0) return;

  const rows = recipients.map(({ id, shutOut }) => ({
    ...same,
    ...details,
    ...(!shutOut && { title, albumTitle }),
    id: newId(),
    userId: id,
    createdAt: ctx.now(),
  }));
  const stored = await tx.insertInto('notifications').values(rows).returningAll().execute();
  const reachable = new Set(recipients.flatMap((each) => (each.reachable ? each.id : [])));
  await sendLive(
    ctx,
    tx,
    actorId,
    stored.filter(({ userId }) => reachable.has(userId)),
  );
}
