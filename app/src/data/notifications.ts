// The Notifications list and the unread badges.

import { useQuery } from '@tanstack/react-query';
import { notificationsApi, type Notification } from '@travel-memory/core';
import { call } from '../services/api';
import { refreshContent } from './cache';
import { queryClient } from './client';
import { usePaged } from './paging';
import { refreshAfterEvent } from './refresh';

const LIST = { queryKey: ['notifications'] };
const UNREAD = { queryKey: ['unread'] };

export const refreshUnread = () => refreshAfterEvent(UNREAD);

export const refreshNotifications = () => Promise.all([refreshAfterEvent(LIST), refreshUnread()]);

/** Also reloads what the notification says has changed. */
export function receiveNotification({ type, actorId, userId, targetId }: Notification) {
  const refreshAbout = (...ids: string[]) =>
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => ids.some((id) => queryKey.includes(id)),
    });
  void refreshNotifications();
  if (type === 'follow') void refreshAbout(actorId, userId);
  else if (type === 'like' || type === 'comment') void refreshAbout(targetId);
  else if (type !== 'message') void refreshContent();
}

export const useNotifications = () =>
  usePaged(
    LIST.queryKey,
    (cursor, signal) => call(notificationsApi.listNotifications, { query: { cursor } }, { signal }),
    { staleTime: 0 },
  );

export const useUnread = (kind: 'notifications' | 'conversations') =>
  useQuery({
    ...UNREAD,
    queryFn: ({ signal }) => call(notificationsApi.getUnread, {}, { signal }),
    select: (counts) => counts[kind],
  }).data ?? 0;

/** If this fails they stay unread, and the next look at the list tries again. */
export function markNotificationsRead(until: string) {
  call(notificationsApi.markRead, { body: { until } }).then(refreshUnread, () => undefined);
}
