// The Notifications list and the unread badges.

import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import { instantField } from './fields';
import { notificationSchema } from './models';

export const notificationsApi = {
  listNotifications: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'Your notifications, newest first',
    query: pageQuery,
    response: pageOf(notificationSchema),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark your notifications as read, up to and including a time',
    body: z.object({ until: instantField }),
  }),
  getUnread: endpoint({
    method: 'GET',
    path: '/me/unread',
    summary: 'How many notifications and conversations are unread, each counted up to 100',
    response: z.object({ notifications: z.int(), conversations: z.int() }),
  }),
};
