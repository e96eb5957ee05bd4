// Picked photos as tiles to tick.

import { isDated, type ProposalPhoto } from '@travel-memory/core';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { Tick } from '../../../components/controls/Tick';
import { QueuedThumb } from '../../uploads';
import { useQueueItem } from '../thumbs';
import { momentOf } from '../words';

type Props = {
  photos: readonly ProposalPhoto[];
  role: 'checkbox' | 'radio';
  checked: (id: string) => boolean;
  onPress: (id: string) => void;
};
type TileProps = Pick<Props, 'role' | 'onPress'> & { photo: ProposalPhoto; checked: boolean };

function Tile({ photo, role, checked, onPress }: TileProps) {
  const item = useQueueItem(photo.id);
  if (!item) return null;
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      aria-label={isDated(photo) ? `${item.name}, ${momentOf(photo)}` : item.name}
      onPress={() => onPress(photo.id)}
      style={({ pressed }) => [styles.tile, (checked || pressed) && styles.chosen]}>
      <View style={styles.picture}>
        <QueuedThumb item={item} />
      </View>
      {(checked || role === 'checkbox') && <Tick checked={checked} />}
    </Pressable>
  );
}

export function PhotoGrid({ photos, checked, ...tile }: Props) {
  return (
    <FlatList
      data={photos}
      numColumns={3}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => <Tile {...tile} photo={item} checked={checked(item.id)} />}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 10 },
  tile: { flex: 1 / 3, aspectRatio: 1 },
  chosen: { transform: [{ scale: 0.9 }] },
  picture: { position: 'absolute', inset: 2, borderRadius: 8, overflow: 'hidden' },
});
