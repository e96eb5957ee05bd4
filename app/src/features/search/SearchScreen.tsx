// The Search tab: results while the user types, and their recent queries before that.

import { limits } from '@travel-memory/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { Screen } from '../../components/Screen';
import { isSearchable, rememberSearch } from '../../data/search';
import { useColors } from '../../theme';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';

const TYPING_PAUSE = 200;

export function SearchScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);

  const submit = (chosen: string) => {
    setText(chosen);
    setQuery(chosen.trim());
    rememberSearch(chosen);
  };

  return (
    <Screen title={t('search.title')}>
      <Searchbar
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        searchAccessibilityLabel={t('search.submit')}
        clearAccessibilityLabel={t('search.clearText')}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={limits.searchMax}
        value={text}
        onChangeText={setText}
        onIconPress={() => submit(text)}
        onSubmitEditing={() => submit(text)}
        placeholderTextColor={colors.onSurfaceVariant}
        inputStyle={{ color: colors.onSurface }}
        style={styles.bar}
      />
      {isSearchable(text) && isSearchable(query) ? (
        <SearchResults query={query} />
      ) : (
        <RecentSearches onPick={submit} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { margin: 16, marginTop: 12, marginBottom: 4 },
});
