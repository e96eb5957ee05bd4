// One kind of result under its heading: the first few, and the rest on request.

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { List } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import type { Paged } from '../../data/paging';

type Props<Item> = {
  title: string;
  moreLabel: string;
  results: Paged<Item>;
  /** Whether other results follow, which should stay in sight. */
  followed: boolean;
  renderItem: (item: Item) => ReactNode;
};

const AT_FIRST = 4;

export function ResultGroup<Item>({
  title,
  moreLabel,
  results,
  followed,
  renderItem,
}: Props<Item>) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const found = results.data ?? [];
  const shown = expanded || !followed ? found : found.slice(0, AT_FIRST);
  const folded = shown.length < found.length;
  const failed = results.isLoadingError;
  if (found.length === 0 && !failed) return null;

  const showMore = () =>
    failed ? results.refetch() : folded ? setExpanded(true) : results.fetchNextPage();
  return (
    <>
      <List.Subheader role="heading">{title}</List.Subheader>
      {shown.map(renderItem)}
      {(failed || folded || results.hasNextPage) && (
        <Button loading={results.isFetchingNextPage} style={styles.more} onPress={showMore}>
          {failed || results.isFetchNextPageError ? t('common.retry') : moreLabel}
        </Button>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', marginLeft: 4 },
});
