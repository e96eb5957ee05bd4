// The home screen: other people's trails, from everyone or only from those the reader follows.

import { feedFilters, type FeedFilter } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { FilterButton } from '../../components/controls/FilterButton';
import { Screen } from '../../components/frame/Screen';
import { useGo } from '../../navigation/routes';
import { NotificationBell } from '../notifications';
import { FeedList } from './FeedList';
import { UnlistedNotice } from './UnlistedNotice';
import { useFeed } from './useFeed';

export function ExploreScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const [filter, setFilter] = useState<FeedFilter>('everyone');
  const feed = useFeed({ filter });
  const notice =
    filter === 'everyone' && feed.pages.data?.ownTrailsUnlisted ? <UnlistedNotice /> : undefined;

  const actions = (
    <>
      <FilterButton
        label={t('explore.show')}
        value={filter}
        options={feedFilters.map((value) => ({ value, label: t(`explore.filters.${value}`) }))}
        onChange={setFilter}
      />
      <IconButton icon="refresh" label={t('explore.refresh')} onPress={feed.refresh} />
      <NotificationBell />
    </>
  );

  const empty = (
    <>
      {notice}
      <EmptyState
        icon="compass-outline"
        title={t('explore.empty')}
        hint={filter === 'friends' ? t('explore.friendsHint') : undefined}
        actions={[
          { label: t('explore.createTrail'), icon: 'plus', onPress: () => go.navigate('Create') },
          { label: t('explore.findPeople'), icon: 'magnify', onPress: () => go.navigate('Search') },
        ]}
      />
    </>
  );

  return (
    <Screen
      title={t('explore.title')}
      width="wide"
      loading={feed.pages.isFetching || feed.refreshing}
      actions={actions}>
      <FeedList key={filter} feed={feed} header={notice} empty={empty} />
    </Screen>
  );
}
