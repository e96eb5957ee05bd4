// Reading notifications. `live/notify` makes them.

import { notificationsApi } from '@travel-memory/core';
import { sql } from 'kysely';
import { allow, notificationsOf } from '../../foundation/access';
import { unreadConversations } from '../chat';
import { hold, readPage, transact } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import { notificationViews, personView } from '../../foundation/views';

/** A badge needs no more, and the count stays cheap. */
const COUNTED = 100;

export const notifications: Feature = (route, { db, live }) => {
  route(notificationsApi.listNotifications, allow.member, async ({ userId, query }) => {
    const rows = notificationsOf(db, userId)
      .selectAll('notifications')
      .select(['handle', 'displayName', 'avatarId', 'status']);
    const page = await readPage(rows, {
      by: ['notifications.createdAt', 'notifications.id'],
      keyOf: (row) => [row.createdAt, row.id],
      direction: 'desc',
      cursor: query.cursor,
    });
    const items = page.items.map(({ handle, displayName, avatarId, status, ...row }) => {
      const picture = status === 'active' ? avatarId : null;
      const actor = personView({ id: row.actorId, handle, displayName, avatarId: picture });
      return { ...row, actor };
    });
    return { ...page, items: await notificationViews(db, userId, items) };
  });

  route(notificationsApi.markRead, allow.member, async ({ userId, body }) => {
    await transact(db, async (tx) => {
      await hold(tx, { users: [userId] });
      await tx
        .updateTable('notifications')
        .set({ read: 1 })
        .where((eb) => eb.and({ userId, read: 0 }))
        .where('createdAt', '<=', Date.parse(body.until))
        .execute();
    });
    live.emit(userId, 'unread:changed');
  });

  route(notificationsApi.getUnread, allow.member, async ({ userId }) => {
    const one = sql`1`.as('one');
    const [notices, conversations] = await Promise.all([
      notificationsOf(db, userId).where('read', '=', 0).select(one).limit(COUNTED).execute(),
      unreadConversations(db, userId).select(one).limit(COUNTED).execute(),
    ]);
    return { notifications: notices.length, conversations: conversations.length };
  });
};
