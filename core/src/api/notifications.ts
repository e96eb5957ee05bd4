// The Notifications list, the unread badges, and the events of the live socket.

import * as z from 'zod';
import type { Message, OutgoingMessage } from './chat';
import { endpoint, pageOf, pageQuery, type ErrorBody } from './endpoint';
import { instantField } from './fields';
import { notificationSchema, type Notification } from './models';

export type ServerEvents = {
  'message:new': (message: Message) => void;
  'notification:new': (notification: Notification) => void;
  /** The user read something, perhaps on another device. */
  'unread:changed': () => void;
};

export type SendAnswer = { message: Message } | (ErrorBody & { status: number });

export type ClientEvents = {
  'message:send': (message: OutgoingMessage, answer: (answer: SendAnswer) => void) => void;
};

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
