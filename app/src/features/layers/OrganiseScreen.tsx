// Where an owner arranges a whole trail: the order of its layers, and which album is where.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { OutlinedButton } from '../../components/controls/FilterButton';
import { confirm } from '../../services/notices';
import { Screen } from '../../components/frame/Screen';
import { useAction } from '../../data/action';
import { sortTrail } from '../../data/layers';
import { useGo, type ScreenProps } from '../../navigation/routes';
import { useColors } from '../../theme';
import { RegroupButton } from '../filing';
import { OwnerGate } from '../sharing';
import { OrganiseList } from './organise/OrganiseList';

export function OrganiseScreen({ route }: ScreenProps<'Organise'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const { id } = route.params;
  const title = t('layers.organise.title');
  const add = {
    label: t('layers.add.subTrail'),
    icon: 'plus',
    onPress: () => go.push('LayerForm', { kind: 'subTrail', parentId: id }),
  };
  const sort = useAction({
    async mutationFn() {
      const wanted = await confirm({
        title: t('layers.organise.sortTitle'),
        message: t('layers.organise.sortMessage'),
        confirmLabel: t('layers.organise.sortConfirm'),
      });
      if (wanted) await sortTrail(id);
    },
  });

  return (
    <OwnerGate title={title} scope={{ kind: 'trail', id }}>
      {(outline) =>
        outline.subTrails.length === 0 ? (
          <Screen title={title} subtitle={outline.trail.title}>
            <EmptyState
              icon="file-tree-outline"
              title={t('layers.organise.empty')}
              hint={t('layers.organise.emptyHint')}
              actions={[add]}
            />
          </Screen>
        ) : (
          <Screen title={title} subtitle={outline.trail.title} actions={<IconButton {...add} />}>
            <View style={styles.tools}>
              <Text variant="bodySmall" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
                {t('layers.organise.hint')}
              </Text>
              <OutlinedButton icon="sort-calendar-ascending" onPress={() => sort.run()}>
                {t('layers.organise.sort')}
              </OutlinedButton>
              <RegroupButton outline={outline} />
            </View>
            <OrganiseList outline={outline} />
          </Screen>
        )
      }
    </OwnerGate>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
