// The people, the user's memories and the trails that match. Opening one makes the query a recent one.

import type { Memory } from '@travel-memory/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from 'react-native-paper';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { PersonRow } from '../../components/lists/PersonRow';
import { Loading, QueryState } from '../../components/states/QueryState';
import {
  rememberSearch,
  useMemorySearch,
  usePeopleSearch,
  useTrailSearch,
} from '../../data/search';
import { useGo } from '../../navigation/routes';
import { MemoryRow } from './MemoryRow';
import { ResultGroup } from './ResultGroup';
import { TrailRow } from './TrailRow';

type Props = { query: string };

export function SearchResults({ query }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const people = usePeopleSearch(query);
  const memories = useMemorySearch(query);
  const trails = useTrailSearch(query);

  const open = (screen: 'Profile' | 'Trail', id: string) => {
    rememberSearch(query);
    go.push(screen, { id });
  };
  const openMemory = ({ trailId, albumId, photoId, noteId }: Memory) => {
    rememberSearch(query);
    const moment = noteId ?? photoId;
    if (moment) go.push('Trail', { id: trailId, view: 'timeline', photoId: moment });
    else go.push('Album', { id: albumId });
  };
  const [hasMemories, hasTrails] = [!!memories.data?.length, !!trails.data?.length];

  const header = (
    <Fragment key={query}>
      <ResultGroup
        title={t('search.people')}
        moreLabel={t('search.morePeople')}
        results={people}
        followed={hasMemories || hasTrails}
        renderItem={(person) => (
          <PersonRow key={person.id} person={person} onPress={() => open('Profile', person.id)} />
        )}
      />
      <ResultGroup
        title={t('search.memories')}
        moreLabel={t('search.moreMemories')}
        results={memories}
        followed={hasTrails}
        renderItem={(memory) => (
          <MemoryRow
            key={memory.id}
            memory={memory}
            query={query}
            onPress={() => openMemory(memory)}
          />
        )}
      />
      {hasTrails && <List.Subheader role="heading">{t('search.trails')}</List.Subheader>}
    </Fragment>
  );

  const empty = memories.isLoading ? (
    <Loading />
  ) : people.data?.length || hasMemories || memories.isError ? undefined : (
    <EmptyState
      icon="magnify"
      title={t('search.nothing', { query })}
      hint={t('search.nothingHint')}
    />
  );

  return (
    <QueryState query={people}>
      {() => (
        <PagedList
          query={trails}
          keyboardDismissMode="on-drag"
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <TrailRow trail={item} query={query} onPress={() => open('Trail', item.id)} />
          )}
          empty={empty}
        />
      )}
    </QueryState>
  );
}
