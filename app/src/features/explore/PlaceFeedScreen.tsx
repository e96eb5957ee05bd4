// The trails that pass through one town.

import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { Screen } from '../../components/frame/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { FeedList } from './FeedList';
import { useFeed } from './useFeed';

export function PlaceFeedScreen({ route }: ScreenProps<'PlaceFeed'>) {
  const { t } = useTranslation();
  const { placeKey } = route.params;
  const feed = useFeed({ filter: 'everyone', place: placeKey });
  const [town = '', ...around] = new Set(placeKey.split('|').filter(Boolean));
  return (
    <Screen
      title={t('explore.through', { town })}
      subtitle={around.join(', ')}
      width="wide"
      loading={feed.pages.isFetching || feed.refreshing}
      actions={<IconButton icon="refresh" label={t('explore.refresh')} onPress={feed.refresh} />}>
      <FeedList
        feed={feed}
        empty={<EmptyState icon="map-marker-outline" title={t('explore.placeEmpty')} />}
      />
    </Screen>
  );
}
