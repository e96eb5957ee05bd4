// The Notifications list and the unread badges.

import { useQuery } from '@tanstack/react-query';
import { notificationsApi } from '@travel-memory/core';
import { call } from '../services/api';
import { queryClient } from './client';
import { usePaged } from './paging';

const LIST = { queryKey: ['notifications'] };
const UNREAD = { queryKey: ['unread'] };

export const refreshUnread = () => queryClient.invalidateQueries(UNREAD);

export const refreshNotifications = () =>
  Promise.all([queryClient.invalidateQueries(LIST), refreshUnread()]);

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
