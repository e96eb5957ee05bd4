// The people whom the user has blocked, each with a way to undo it, and blocking by handle.

import type { Person } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { toast } from '../../services/notices';
import { PagedList } from '../../components/lists/PagedList';
import { PersonRow } from '../../components/lists/PersonRow';
import { Screen } from '../../components/frame/Screen';
import { useBlocked, useSetBlocked } from '../../data/people';
import { BlockByHandle } from './BlockByHandle';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const blocked = useBlocked();
  const [adding, setAdding] = useState(false);
  const blocking = useSetBlocked();
  const unblock = async ({ id, displayName: name }: Person) => {
    if (await blocking.run({ id, blocked: false })) toast(t('settings.unblocked', { name }));
  };
  return (
    <Screen
      title={t('settings.blocked')}
      footer={
        <View style={styles.footer}>
          <Button mode="outlined" icon="cancel" onPress={() => setAdding(true)}>
            {t('people.blockByHandle')}
          </Button>
        </View>
      }>
      {adding && <BlockByHandle onBlocked={blocked.refetch} onDismiss={() => setAdding(false)} />}
      <PagedList
        query={blocked}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            right={
              <Button
                mode="outlined"
                accessibilityLabel={t('settings.unblockName', { name: item.displayName })}
                onPress={() => unblock(item)}>
                {t('settings.unblock')}
              </Button>
            }
          />
        )}
        empty={
          <EmptyState
            icon="cancel"
            title={t('settings.nobodyBlocked')}
            hint={t('settings.nobodyBlockedHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { padding: 12, alignItems: 'center' },
});
