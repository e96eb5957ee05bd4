// Picks several people: from those you follow, or by a search of everyone.

import type { Person } from '@travel-memory/core';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { EmptyState } from '../../components/states/EmptyState';
import { toast } from '../../services/notices';
import { PagedList } from '../../components/lists/PagedList';
import { PersonRow } from '../../components/lists/PersonRow';
import { SearchField } from '../../components/forms/SearchField';
import { Sheet } from '../../components/overlays/Sheet';
import { useFollows } from '../../data/people';
import { isSearchable, usePeopleSearch } from '../../data/search';
import { useAccount } from '../../services/api';
import { useColors } from '../../theme';
import { StrangerRow } from './StrangerRow';

type Props = {
  title: string;
  among: 'anyone' | 'followed';
  chosen: string[];
  most: number;
  /** Why this person cannot be chosen, if they cannot. */
  obstacleOf?: (person: Person) => string | undefined;
  footer: ReactNode;
  onChange: (userIds: string[]) => void;
  onDismiss: () => void;
};

export function PeopleSheet({ among, chosen, most, obstacleOf, onChange, ...sheet }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const me = useAccount();
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  const searching = isSearchable(query);
  const followed = useFollows(me.id, 'following', searching && among === 'anyone' ? '' : query);
  // With no match among those followed, the others are offered to follow first.
  const strangers = searching && among === 'followed' && followed.data?.length === 0;
  const everyone = strangers || (searching && among === 'anyone');
  const found = usePeopleSearch(everyone ? query : '');
  const prompt = t(`sharing.picker.${among === 'anyone' ? 'searchAnyone' : 'searchFollowed'}`);

  const toggle = (userId: string) => {
    if (chosen.includes(userId)) onChange(chosen.filter((id) => id !== userId));
    else if (chosen.length < most) onChange([...chosen, userId]);
    else toast(t('sharing.picker.full', { count: most }));
  };

  const row = (person: Person) => {
    if (person.id === me.id) return null;
    if (strangers) return <StrangerRow key={person.id} person={person} />;
    const obstacle = obstacleOf?.(person);
    if (obstacle) return <PersonRow person={person} description={obstacle} />;
    const checked = chosen.includes(person.id);
    return (
      <TouchableRipple
        role="checkbox"
        aria-checked={checked}
        aria-label={`${person.displayName}, @${person.handle}`}
        onPress={() => toggle(person.id)}>
        <PersonRow
          person={person}
          right={
            <View style={styles.mark}>
              <Icon
                source={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={24}
                color={checked ? colors.primary : colors.outline}
              />
            </View>
          }
        />
      </TouchableRipple>
    );
  };

  const noFollows = t(`sharing.picker.${among === 'anyone' ? 'searchHint' : 'followHint'}`);
  return (
    <Sheet visible tall {...sheet}>
      <SearchField label={prompt} value={text} onChange={setText} style={styles.search} />
      <PagedList
        query={everyone ? found : followed}
        extraData={chosen}
        renderItem={({ item }) => row(item)}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t(query ? 'sharing.picker.nobodyFound' : 'sharing.picker.followNobody')}
            hint={everyone ? t('sharing.picker.nobodyFoundHint') : noFollows}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: 16, marginBottom: 8 },
  mark: { paddingHorizontal: 8 },
});
