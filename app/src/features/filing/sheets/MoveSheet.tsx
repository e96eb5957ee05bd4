// Chooses the album or sub-trail that something moves into.

import type { ProposedAlbum } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Sheet } from '../../../components/overlays/Sheet';
import { LayerRow, NewLayerRow } from '../cards/LayerRow';

type Group = { title?: string; layers: ProposedAlbum[] };
type Row = string | ProposedAlbum;

type Props = {
  title: string;
  /** Every layer of this kind in order, `from` among them. */
  groups: Group[];
  from: ProposedAlbum;
  /** The label of a first row that makes a new layer. */
  fresh?: string;
  onMove: (toKey?: string) => void;
  onDismiss: () => void;
};

/** More than this do not fit on a phone's screen. */
const LONG = 8;

export function MoveSheet({ title, groups, from, fresh, onMove, onDismiss }: Props) {
  const { t } = useTranslation();
  const all = groups.flatMap(({ layers }) => layers);
  const long = all.length > LONG;
  // Most merges are with a neighbour, which a long list would bury.
  const index = all.findIndex(({ key }) => key === from.key);
  const beside = {
    title: t('filing.edit.beside'),
    layers: all.slice(Math.max(0, index - 1), index + 2),
  };
  const rows = (long ? [beside, ...groups] : groups).flatMap((group): Row[] => {
    const others = group.layers.filter(({ key }) => key !== from.key);
    const heading = group.title ?? (long && t('filing.edit.all'));
    return heading && others.length > 0 ? [heading, ...others] : others;
  });

  const first = fresh ? <NewLayerRow title={fresh} onPress={() => onMove()} /> : null;
  const draw = (row: Row, key: number) =>
    typeof row === 'string' ? (
      <Text key={key} variant="labelLarge" numberOfLines={1} style={styles.heading}>
        {row}
      </Text>
    ) : (
      <LayerRow key={key} layer={row} onPress={() => onMove(row.key)} />
    );
  return (
    <Sheet visible tall={long} title={title} onDismiss={onDismiss}>
      {long ? (
        <FlatList
          data={rows}
          keyExtractor={(_, at) => String(at)}
          windowSize={5}
          ListHeaderComponent={first}
          contentContainerStyle={styles.list}
          renderItem={({ item, index: at }) => draw(item, at)}
        />
      ) : (
        <View>
          {first}
          {rows.map(draw)}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: 16 },
  heading: { paddingLeft: 6, paddingTop: 10, paddingBottom: 2 },
});
