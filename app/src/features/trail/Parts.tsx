// The layers beneath a trail or a sub-trail: a strip of small cards, or a nested list.

import type { Album, Outline, Scope, SubTrail } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { IconButton } from '../../components/controls/Button';
import { Cover } from '../../components/pictures/Cover';
import { formatDateRange, joined } from '../../services/format';
import { albumsIn } from '../../data/journey';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { useColors } from '../../theme';

type Props = { scope: Scope; outline: Outline };
type Part = SubTrail | Album;

const partsOf = ({ scope, outline }: Props): Part[] =>
  scope.kind === 'trail' ? outline.subTrails : albumsIn(outline, scope);

const isAlbum = (part: Part): part is Album => 'subTrailId' in part;

function PartCard({ part, style }: { part: Part; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const details = [
    t('common.photos', { count: part.photoCount }),
    formatDateRange(part, { year: false }),
  ];
  return (
    <TouchableRipple
      borderless
      role="link"
      onPress={() => go.push(isAlbum(part) ? 'Album' : 'SubTrail', { id: part.id })}
      style={[styles.card, { backgroundColor: colors.elevation.level2 }, style]}>
      <>
        <Cover layer={part} style={styles.cover} />
        <View style={styles.texts}>
          <Text variant="titleSmall" numberOfLines={1}>
            {part.title}
          </Text>
          <Text
            variant="bodySmall"
            numberOfLines={1}
            style={[styles.details, { color: colors.onSurfaceVariant }]}>
            {joined(details)}
          </Text>
        </View>
        <Icon source="chevron-right" size={18} color={colors.onSurfaceVariant} />
      </>
    </TouchableRipple>
  );
}

export function PartStrip({ scope, outline }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const owns = useAccount().id === outline.trail.ownerId;
  const kind = scope.kind === 'trail' ? 'subTrail' : 'album';
  const parts = partsOf({ scope, outline });
  if (parts.length === 0) return null;
  return (
    <FlatList
      horizontal
      role="navigation"
      aria-label={t(kind === 'album' ? 'trail.albums' : 'trail.subTrails')}
      data={parts}
      initialNumToRender={4}
      windowSize={5}
      renderItem={({ item }) => <PartCard part={item} style={styles.inStrip} />}
      ListFooterComponent={
        owns ? (
          <IconButton
            mode="outlined"
            icon="plus"
            label={t(`trail.add.${kind}`)}
            onPress={() => go.navigate('LayerForm', { kind, parentId: scope.id })}
          />
        ) : null
      }
      contentContainerStyle={styles.strip}
    />
  );
}

export function PartTree({ scope, outline }: Props) {
  return (
    <View style={styles.tree}>
      {partsOf({ scope, outline }).flatMap((part) => [
        <PartCard key={part.id} part={part} />,
        ...albumsIn(outline, { kind: 'subTrail', id: part.id }).map((album) => (
          <PartCard key={album.id} part={album} style={styles.nested} />
        )),
      ])}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 4, borderRadius: 14 },
  inStrip: { maxWidth: 260 },
  nested: { marginLeft: 28 },
  cover: { width: 36, height: 36, borderRadius: 10 },
  texts: { flexGrow: 1, flexShrink: 1, marginLeft: 10, marginRight: 2 },
  details: { letterSpacing: 0.1, marginTop: -2 },
  strip: { alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 2 },
  tree: { gap: 6, paddingHorizontal: 16, paddingTop: 4 },
});
