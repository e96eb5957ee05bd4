// The Search tab: results while the user types, and their recent queries before that.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/frame/Screen';
import { SearchField } from '../../components/forms/SearchField';
import { isSearchable, rememberSearch, searchAgain } from '../../data/search';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';

const TYPING_PAUSE = 200;

export function SearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);

  const submit = (chosen: string) => {
    setText(chosen);
    setQuery(chosen.trim());
    searchAgain(chosen);
    rememberSearch(chosen);
  };

  return (
    <Screen title={t('search.title')}>
      <SearchField
        label={t('search.placeholder')}
        style={styles.field}
        value={text}
        onChange={setText}
        onSubmit={() => submit(text)}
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
  field: { margin: 16, marginTop: 12, marginBottom: 4 },
});
