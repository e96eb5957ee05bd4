// A row of photos with their times, of which one is picked.

import { FlashList } from '@shopify/flash-list';
import type { JourneyPhoto } from '@travel-memory/core';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatDay, formatTime } from '../../../components/format';
import { photoPath, Picture } from '../../../components/Picture';
import { useColors } from '../../../theme';

type Props = {
  title: string;
  photos: JourneyPhoto[];
  /** The row opens at the photos from about this time. */
  around: number;
  picked?: JourneyPhoto;
  onPick: (photo: JourneyPhoto) => void;
};

const SIDE = 104;

export function PhotoStrip({ title, photos, around, picked, onPick }: Props) {
  const colors = useColors();
  const [start] = useState(() => photos.filter(({ takenAt }) => takenAt < around).length - 1);

  function renderItem({ item }: { item: JourneyPhoto }) {
    const { takenAt, utcOffsetMinutes } = item;
    const time = `${formatDay(takenAt, utcOffsetMinutes)}, ${formatTime(takenAt, utcOffsetMinutes)}`;
    const checked = item.id === picked?.id;
    return (
      <Pressable
        role="radio"
        aria-checked={checked}
        aria-label={`${title}: ${time}`}
        onPress={() => onPick(item)}
        style={[styles.tile, checked && { backgroundColor: colors.primary }]}>
        <Picture path={photoPath(item.id, 'thumb')} color={item.color} style={styles.picture} />
        <Text
          variant="labelSmall"
          numberOfLines={1}
          style={[styles.time, checked && { color: colors.onPrimary }]}>
          {time}
        </Text>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={title}>
      <Text variant="labelLarge">{title}</Text>
      <View style={styles.strip}>
        <FlashList
          horizontal
          data={photos}
          extraData={picked}
          keyExtractor={({ id }) => id}
          initialScrollIndex={Math.max(0, start)}
          renderItem={renderItem}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: SIDE + 36, marginHorizontal: -4, marginTop: 4 },
  tile: { width: SIDE + 8, padding: 4, borderRadius: 12 },
  picture: { width: SIDE, height: SIDE, borderRadius: 8 },
  time: { textAlign: 'center', paddingTop: 4, letterSpacing: 0 },
});
