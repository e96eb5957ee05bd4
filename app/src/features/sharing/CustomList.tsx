// The people on a trail's custom list, and the way to add more.

import { limits } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, IconButton } from '../../components/controls/Button';
import { PersonRow } from '../../components/lists/PersonRow';
import { QueryState } from '../../components/states/QueryState';
import { usePeopleById } from '../../data/invites';
import { useColors } from '../../theme';
import { PeopleSheet } from './PeopleSheet';

type Props = { userIds: string[]; onChange: (userIds: string[]) => void };

export function CustomList({ userIds, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [choosing, setChoosing] = useState(false);
  const listed = usePeopleById(userIds);
  const close = () => setChoosing(false);
  return (
    <View style={[styles.card, { backgroundColor: colors.elevation.level2 }]}>
      {userIds.length === 0 ? (
        <Text variant="bodyMedium" style={styles.nobody}>
          {t('sharing.nobodyChosen')}
        </Text>
      ) : (
        <QueryState query={listed}>
          {(people) =>
            people
              .filter(({ id }) => userIds.includes(id))
              .map((person) => (
                <PersonRow
                  key={person.id}
                  person={person}
                  right={
                    <IconButton
                      icon="close"
                      label={t('sharing.unchoose', { name: person.displayName })}
                      onPress={() => onChange(userIds.filter((id) => id !== person.id))}
                    />
                  }
                />
              ))
          }
        </QueryState>
      )}
      <Button icon="account-plus-outline" style={styles.add} onPress={() => setChoosing(true)}>
        {t('sharing.choosePeople')}
      </Button>
      {choosing && (
        <PeopleSheet
          title={t('sharing.choosePeople')}
          among="anyone"
          chosen={userIds}
          most={limits.allowedUsers}
          onChange={onChange}
          onDismiss={close}
          footer={
            <Button mode="contained" onPress={close}>
              {t('common.done')}
            </Button>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 15, paddingVertical: 4 },
  nobody: { padding: 16, paddingBottom: 4 },
  add: { alignSelf: 'flex-start', marginHorizontal: 6 },
});
