// What the user searched for before, or a word on what can be found.

import { limits } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { useClearSearches, useRecentSearches } from '../../data/search';

type Props = { onPick: (query: string) => void };

export function RecentSearches({ onPick }: Props) {
  const { t } = useTranslation();
  const { data: entries = [], isLoading } = useRecentSearches();
  const clear = useClearSearches();

  if (isLoading) return null;
  if (!entries.length) {
    return (
      <EmptyState
        icon="magnify"
        title={t('search.start')}
        hint={t('search.startHint', { min: limits.searchMin })}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View style={styles.heading}>
        <List.Subheader role="heading">{t('search.recent')}</List.Subheader>
        <Button accessibilityLabel={t('search.clearRecent')} onPress={() => clear.run()}>
          {t('search.clear')}
        </Button>
      </View>
      {entries.map(({ query }) => (
        <List.Item
          key={query}
          role="button"
          title={query}
          left={(props) => <List.Icon {...props} icon="history" />}
          onPress={() => onPick(query)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 8,
  },
});
