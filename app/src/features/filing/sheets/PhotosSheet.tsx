// The photos of a proposed album, from which some can be moved or left out.

import { FlashList } from '@shopify/flash-list';
import { isDated, type ProposalPhoto, type ProposedAlbum } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useColors } from '../../../theme';
import { discardItems, QueuedThumb } from '../../uploads';
import { useQueueItem } from '../thumbs';
import { momentOf } from '../words';

type Props = {
  album: ProposedAlbum;
  onMove: (photos: ProposalPhoto[]) => void;
  onDismiss: () => void;
};
type TileProps = { photo: ProposalPhoto; checked: boolean; onPress: () => void };

function Tile({ photo, checked, onPress }: TileProps) {
  const colors = useColors();
  const item = useQueueItem(photo.id);
  if (!item) return null;
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      aria-label={isDated(photo) ? `${item.name}, ${momentOf(photo)}` : item.name}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, (checked || pressed) && styles.chosen]}>
      <View style={styles.picture}>
        <QueuedThumb item={item} />
      </View>
      <View
        style={[
          styles.mark,
          {
            backgroundColor: checked ? colors.brand : colors.overlay,
            borderColor: colors.onOverlay,
          },
        ]}>
        {checked && <Icon source="check" size={16} color={colors.onBrand} />}
      </View>
    </Pressable>
  );
}

export function PhotosSheet({ album, onMove, onDismiss }: Props) {
  const { t } = useTranslation();
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const chosen = album.photos.filter(({ id }) => ids.has(id));
  const toggle = (id: string) =>
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });

  function leaveOut() {
    if (chosen.length === album.photos.length) onDismiss();
    void discardItems(chosen.map(({ id }) => id));
  }

  const none = chosen.length === 0;
  const footer = (
    <>
      <Text aria-live="polite" variant="bodyMedium" style={styles.count}>
        {none ? t('filing.edit.selectHint') : t('filing.edit.selected', { count: chosen.length })}
      </Text>
      <Button compact disabled={none} onPress={leaveOut}>
        {t('filing.edit.leaveOut')}
      </Button>
      <Button mode="contained" disabled={none} onPress={() => onMove(chosen)}>
        {t('filing.edit.move')}
      </Button>
    </>
  );
  return (
    <Sheet visible tall title={album.title} onDismiss={onDismiss} footer={footer}>
      <FlashList
        data={album.photos}
        extraData={ids}
        numColumns={3}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => (
          <Tile photo={item} checked={ids.has(item.id)} onPress={() => toggle(item.id)} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 10 },
  tile: { aspectRatio: 1, padding: 2 },
  chosen: { padding: 9 },
  picture: { flex: 1, borderRadius: 8, overflow: 'hidden' },
  mark: {
    position: 'absolute',
    top: 7,
    left: 7,
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { flex: 1, alignSelf: 'center', paddingLeft: 4 },
});
