// A list that loads its next page as the end comes near, with every state that a list can be in.

import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RecyclingList } from './RecyclingList';
import type { Paged } from '../../data/paging';
import { Button } from '../controls/Button';
import { Loading, QueryState } from '../states/QueryState';

type Props<Item> = Omit<FlashListProps<Item>, 'data'> & {
  query: Paged<Item>;
  empty?: ReactElement;
  skeleton?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
};

const idOf = (item: { id: string }) => item.id;

export function PagedList<Item extends { id: string }>({
  query,
  empty,
  skeleton,
  ...list
}: Props<Item>) {
  const { t } = useTranslation();
  const [refreshing, setRefreshing] = useState(false);

  const loadMore = () => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };
  const refresh = () => {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };

  const footer = query.isFetchingNextPage ? (
    <Loading />
  ) : query.isFetchNextPageError ? (
    <Button onPress={loadMore}>{t('common.retry')}</Button>
  ) : null;

  return (
    <QueryState query={query} skeleton={skeleton}>
      {(items) => (
        <RecyclingList
          data={items}
          keyExtractor={idOf}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          refreshing={refreshing && !query.isPaused}
          onRefresh={refresh}
          keyboardShouldPersistTaps="handled"
          // A new first item should come into view, not push in above it.
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={empty}
          ListFooterComponent={footer}
          {...list}
          contentContainerStyle={[list.contentContainerStyle, items.length === 0 && styles.empty]}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
