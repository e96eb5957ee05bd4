// What other people did that concerns the user. Looking at the list marks it as read.

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/frame/Screen';
import { markNotificationsRead, useNotifications } from '../../data/notifications';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const query = useNotifications();
  const focused = useIsFocused();
  const newestUnread = query.data?.find(({ read }) => !read)?.createdAt;

  useEffect(() => {
    if (focused && newestUnread) markNotificationsRead(newestUnread);
  }, [focused, newestUnread]);

  return (
    <Screen title={t('notifications.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.empty')}
            hint={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
