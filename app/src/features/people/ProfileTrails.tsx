// A profile's header over the grid of its trails. On the user's own, also the trails shared with them.

import type { Profile, Trail } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { QueryState } from '../../components/states/QueryState';
import { Toggle } from '../../components/controls/Toggle';
import type { Paged } from '../../data/paging';
import { useSharedTrails, useTrailsOf } from '../../data/people';
import { useGo } from '../../navigation/routes';
import { ProfileHeader } from './ProfileHeader';
import { TrailTile } from './TrailTile';

type Props = { profile: Profile; own: boolean; onRefresh: () => unknown };
type TrailList = 'own' | 'shared';

const THREE_COLUMNS_FROM = 600;

export function ProfileTrails({ profile, own, onRefresh }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const columns = useWindowDimensions().width < THREE_COLUMNS_FROM ? 2 : 3;
  const [list, setList] = useState<TrailList>('own');
  const query = { own: useTrailsOf(profile.id), shared: useSharedTrails({ enabled: own }) }[list];
  const refetch = () => {
    onRefresh();
    return query.refetch();
  };
  const hint = own ? list : 'other';
  const create = { label: t('people.createTrail'), onPress: () => go.navigate('Create') };

  return (
    <PagedList
      // The header stays while the trails load or fail to.
      query={{ ...query, data: query.data ?? [], refetch } as Paged<Trail>}
      numColumns={columns}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => <TrailTile trail={item} withOwner={list === 'shared'} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <ProfileHeader profile={profile} own={own} />
          {own && (
            <Toggle
              value={list}
              onChange={setList}
              options={[
                { value: 'own', label: t('people.trailLists.own') },
                { value: 'shared', label: t('people.trailLists.shared') },
              ]}
            />
          )}
        </View>
      }
      empty={
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="map-marker-path"
              title={t(`people.noTrails.${hint}`)}
              hint={t(`people.noTrailsHint.${hint}`)}
              actions={hint === 'own' ? [create] : []}
            />
          )}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: 10 },
  header: { padding: 6, paddingBottom: 10, gap: 14 },
});
