// The people and then the trails that match. Opening one makes the query a recent one.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { List } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { PersonRow } from '../../components/lists/PersonRow';
import { QueryState } from '../../components/states/QueryState';
import { rememberSearch, usePeopleSearch, useTrailSearch } from '../../data/search';
import { useGo } from '../../navigation/routes';
import { TrailRow } from './TrailRow';

type Props = { query: string };

/** So that the trails stay in sight beneath them. */
const PEOPLE_AT_FIRST = 4;

export function SearchResults({ query }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const people = usePeopleSearch(query);
  const trails = useTrailSearch(query);
  const [expandedFor, setExpandedFor] = useState<string>();

  const open = (screen: 'Profile' | 'Trail', id: string) => {
    rememberSearch(query);
    go.push(screen, { id });
  };
  const found = people.data ?? [];
  const shown =
    expandedFor === query || !trails.data?.length ? found : found.slice(0, PEOPLE_AT_FIRST);
  const showMore = () => (shown === found ? people.fetchNextPage() : setExpandedFor(query));

  const header = (
    <>
      {found.length > 0 && <List.Subheader role="heading">{t('search.people')}</List.Subheader>}
      {shown.map((person) => (
        <PersonRow key={person.id} person={person} onPress={() => open('Profile', person.id)} />
      ))}
      {(shown.length < found.length || people.hasNextPage) && (
        <Button loading={people.isFetchingNextPage} style={styles.more} onPress={showMore}>
          {t('search.morePeople')}
        </Button>
      )}
      {!!trails.data?.length && (
        <List.Subheader role="heading">{t('search.trails')}</List.Subheader>
      )}
    </>
  );

  return (
    <QueryState query={people}>
      {() => (
        <PagedList
          query={trails}
          keyboardDismissMode="on-drag"
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <TrailRow trail={item} onPress={() => open('Trail', item.id)} />
          )}
          empty={
            found.length ? undefined : (
              <EmptyState
                icon="magnify"
                title={t('search.nothing', { query })}
                hint={t('search.nothingHint')}
              />
            )
          }
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', marginLeft: 58 },
});
