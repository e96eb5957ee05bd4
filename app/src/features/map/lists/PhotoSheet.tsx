// A sheet with a grid of photos, only as tall as they need.

import type { JourneyPhoto } from '@travel-memory/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecyclingList } from '../../../components/lists/RecyclingList';
import { Sheet } from '../../../components/overlays/Sheet';
import { PhotoTile } from './PhotoTile';

type Props = PropsWithChildren<{
  title: string;
  photos: readonly JourneyPhoto[];
  chosen?: ReadonlySet<string>;
  footer?: ReactNode;
  onPress: (photo: JourneyPhoto) => void;
  onDismiss: () => void;
}>;

const COLUMNS = 4;
const MOST_WITHOUT_LIST = 5 * COLUMNS;

export function PhotoSheet({ photos, chosen, onPress, children, ...sheet }: Props) {
  const tall = photos.length > MOST_WITHOUT_LIST;
  const tile = (photo: JourneyPhoto) => (
    <PhotoTile photo={photo} checked={chosen?.has(photo.id)} onPress={onPress} />
  );
  return (
    <Sheet visible tall={tall} {...sheet}>
      {tall ? (
        <RecyclingList
          data={photos}
          extraData={chosen}
          numColumns={COLUMNS}
          keyExtractor={(photo) => photo.id}
          renderItem={({ item }) => tile(item)}
          ListHeaderComponent={<View style={styles.note}>{children}</View>}
          contentContainerStyle={styles.list}
        />
      ) : (
        <>
          {children}
          <View style={styles.grid}>
            {photos.map((photo) => (
              <View key={photo.id} style={styles.cell}>
                {tile(photo)}
              </View>
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 14, paddingBottom: 14 },
  note: { paddingHorizontal: 2, paddingBottom: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: `${100 / COLUMNS}%` },
});
