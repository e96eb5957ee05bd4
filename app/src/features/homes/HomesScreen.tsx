// The person's homes, with a way to add and remove them, and any spot that is still in question.

import type { Home } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/frame/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryState } from '../../components/states/QueryState';
import { requireOnline, useAction } from '../../data/action';
import { removeHome, useHomeQuestions, useHomes } from '../../data/homes';
import { joined } from '../../services/format';
import { confirm, toast } from '../../services/notices';
import { useColors } from '../../theme';
import { PlacePicker, positionLabel } from '../map';
import { HomeQuestionCard } from './HomeQuestionCard';
import { ReasonRow } from './ReasonRow';
import { useMarkHome } from './useMarkHome';
import { nameOf } from './words';

function HomeRow({ home }: { home: Home }) {
  const { t } = useTranslation();
  const colors = useColors();
  const name = nameOf(home);
  const removal = useAction({
    mutationFn: () => removeHome(home.id),
    onSuccess: () => toast(t('homes.remove.done')),
  });
  const remove = async () =>
    requireOnline() &&
    (await confirm({
      title: t('homes.remove.title'),
      message: t('homes.remove.message'),
      confirmLabel: t('homes.remove.button'),
      destructive: true,
    })) &&
    removal.run();

  return (
    <ReasonRow
      leading={
        <View style={styles.icon}>
          <Icon source="home-lock" size={26} color={colors.primary} />
        </View>
      }
      title={name}
      reasons={[
        t(home.confirmed ? 'homes.marked' : 'homes.found'),
        joined([home.place?.country, positionLabel(home)]),
      ]}
      action={{
        label: t('homes.remove.button'),
        spoken: t('homes.remove.label', { name }),
        busy: removal.isPending,
        onPress: remove,
      }}
    />
  );
}

export function HomesScreen() {
  const { t } = useTranslation();
  const homes = useHomes();
  const questions = useHomeQuestions().data;
  const { markAt } = useMarkHome();
  const [adding, setAdding] = useState(false);
  const add = { label: t('homes.add'), icon: 'plus', onPress: () => setAdding(requireOnline()) };

  return (
    <Screen title={t('homes.title')} scroll>
      {questions?.map((question) => (
        <HomeQuestionCard key={question.id} question={question} />
      ))}
      <QueryState query={homes}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="home-lock"
              title={t('homes.none')}
              hint={t('homes.noneHint')}
              actions={[add]}
            />
          ) : (
            <>
              <Text variant="bodyMedium" style={styles.spaced}>
                {t('homes.about')}
              </Text>
              <View role="list">
                {items.map((home) => (
                  <HomeRow key={home.id} home={home} />
                ))}
              </View>
              <Button mode="contained" icon={add.icon} style={styles.spaced} onPress={add.onPress}>
                {add.label}
              </Button>
            </>
          )
        }
      </QueryState>
      <PlacePicker
        exact
        visible={adding}
        onPick={async (at) => (await markAt(at)) && setAdding(false)}
        onDismiss={() => setAdding(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  spaced: { margin: 16 },
});
