// Who follows someone, or whom they follow.

import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { PersonRow } from '../../components/lists/PersonRow';
import { Screen } from '../../components/frame/Screen';
import { useFollows, useProfile } from '../../data/people';
import { useGo, type ScreenProps } from '../../navigation/routes';

export function FollowsScreen({ route }: ScreenProps<'Follows'>) {
  const { id, list } = route.params;
  const { t } = useTranslation();
  const go = useGo();
  const find = {
    label: t('people.findPeople'),
    icon: 'magnify',
    onPress: () => go.navigate('Search'),
  };
  return (
    <Screen title={t(`people.lists.${list}`)} subtitle={useProfile(id).data?.displayName}>
      <PagedList
        query={useFollows(id, list)}
        renderItem={({ item }) => (
          <PersonRow person={item} onPress={() => go.push('Profile', { id: item.id })} />
        )}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title={t(`people.nobody.${list}`)}
            hint={t('people.friendsHint')}
            actions={[find]}
          />
        }
      />
    </Screen>
  );
}
