// A row of photos with their times, of which one is picked.

import type { JourneyPhoto } from '@travel-memory/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../../../components/controls/Button';
import { formatDay, formatTime } from '../../../services/format';
import { useColors } from '../../../theme';

export type Timed = Pick<JourneyPhoto, 'id' | 'takenAt' | 'utcOffsetMinutes'>;

type Props<Photo> = {
  title: string;
  photos: readonly Photo[];
  /** Until one is picked, the row is at the photos from about this time. */
  around: number;
  picked?: Photo;
  picture: (photo: Photo) => ReactNode;
  onPick: (photo: Photo) => void;
};

const SIDE = 104;
const TILE = SIDE + 8;

const layoutAt = (_: unknown, index: number) => ({ length: TILE, offset: TILE * index, index });

export function PhotoStrip<Photo extends Timed>(props: Props<Photo>) {
  const { title, photos, around, picked, picture, onPick } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const list = useRef<FlatList<Photo>>(null);
  const found = photos.findIndex(({ id, takenAt }) =>
    picked ? id === picked.id : takenAt >= around,
  );
  const current = found < 0 ? photos.length - 1 : found;
  // One photo stays in view before it, to show that the row goes on.
  const index = Math.max(0, current - 1);
  const [start] = useState(index);
  useEffect(() => list.current?.scrollToOffset({ offset: index * TILE, animated: false }), [index]);

  function renderItem({ item, index: at }: { item: Photo; index: number }) {
    const { takenAt, utcOffsetMinutes } = item;
    const time = `${formatDay(takenAt, utcOffsetMinutes)}, ${formatTime(takenAt, utcOffsetMinutes)}`;
    const checked = item.id === picked?.id;
    return (
      <Pressable
        role="radio"
        aria-checked={checked}
        aria-label={`${title}: ${time}`}
        tabIndex={at === current ? 0 : -1}
        onPress={() => onPick(item)}
        style={[styles.tile, checked && { backgroundColor: colors.primary }]}>
        <View style={styles.picture}>{picture(item)}</View>
        <Text variant="labelSmall" style={[styles.time, checked && { color: colors.onPrimary }]}>
          {time}
        </Text>
      </Pressable>
    );
  }

  // For the keyboard, which would else stop at each of hundreds of photos, and for a mouse.
  function step(way: 'before' | 'after') {
    const next = photos[current + (way === 'after' ? 1 : -1)];
    return (
      <IconButton
        mode="contained"
        icon={way === 'after' ? 'chevron-right' : 'chevron-left'}
        label={t(`corrections.match.${way}`, { title })}
        onPress={() => next && onPick(next)}
        style={[styles.step, styles[way], !next && styles.spent]}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={title}>
      <Text variant="labelLarge" numberOfLines={2}>
        {title}
      </Text>
      <View>
        <FlatList
          ref={list}
          horizontal
          data={photos}
          extraData={[picked, current]}
          getItemLayout={layoutAt}
          initialScrollIndex={start}
          windowSize={5}
          renderItem={renderItem}
          style={styles.strip}
        />
        {step('before')}
        {step('after')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -4, marginTop: 4 },
  step: { position: 'absolute', top: 38 },
  before: { left: -12 },
  after: { right: -12 },
  spent: { opacity: 0.4 },
  tile: { width: TILE, padding: 4, borderRadius: 12 },
  picture: { width: SIDE, height: SIDE, borderRadius: 8, overflow: 'hidden' },
  time: { textAlign: 'center', paddingTop: 4, letterSpacing: 0 },
});
