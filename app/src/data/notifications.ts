// The Notifications list and the unread badges.

import { notificationsApi } from '@travel-memory/core';
import { call } from '../services/api';
import { listKey } from './keys';
import { usePaged } from './paging';
import { refreshAfterEvent } from './refresh';
import { useRead } from './read';

const LIST = { queryKey: listKey('notifications') };
const UNREAD = { queryKey: ['unread'] };

export const refreshUnread = () => refreshAfterEvent(UNREAD);

/** An invite that is open on the screen stands and falls with its notification. */
export const refreshNotifications = () =>
  Promise.all([
    refreshAfterEvent(LIST),
    refreshAfterEvent({ queryKey: listKey('invite') }),
    refreshUnread(),
  ]);

export const useNotifications = () =>
  usePaged(
    LIST.queryKey,
    (cursor, signal) => call(notificationsApi.listNotifications, { query: { cursor } }, { signal }),
    { staleTime: 0 },
  );

export const useUnread = (kind: 'notifications' | 'conversations') =>
  useRead({
    ...UNREAD,
    queryFn: ({ signal }) => call(notificationsApi.getUnread, {}, { signal }),
    select: (counts) => counts[kind],
  }).data ?? 0;

/** If this fails they stay unread, and the next look at the list tries again. */
export function markNotificationsRead(until: string) {
  call(notificationsApi.markRead, { body: { until } }).then(refreshUnread, () => undefined);
}
