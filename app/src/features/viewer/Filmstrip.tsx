// The photos around the one in view, to jump to.

import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Picture } from '../../components/pictures/Picture';
import { photoPath } from '../../data/pictures';
import { TOUCH_SIZE, useColors } from '../../theme';
import type { Position } from './usePosition';

type Props = { position: Position; width: number; rows: number };

const SMALLEST_SIDE = { oneRow: TOUCH_SIZE + 4, grid: 72 };

export function Filmstrip({ position: { photos, index, goTo }, width, rows }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const columns = Math.floor(width / SMALLEST_SIDE[rows === 1 ? 'oneRow' : 'grid']);
  const side = Math.floor(width / columns);
  const count = columns * rows;
  // A row keeps the photo in its middle. A grid turns whole pages, so that it does not churn.
  const centred = Math.max(0, Math.min(index - Math.floor(count / 2), photos.length - count));
  const first = rows === 1 ? centred : index - (index % count);
  if (photos.length < 2) return null;

  return (
    <View
      style={[
        styles.strip,
        rows === 1 && styles.centred,
        { height: side * Math.min(rows, Math.ceil(photos.length / columns)) },
      ]}>
      {photos.slice(first, first + count).map((photo, offset) => {
        const current = first + offset === index;
        return (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={t('viewer.goTo', { number: first + offset + 1 })}
            aria-current={current}
            onPress={() => goTo(first + offset)}
            style={({ pressed }) => [
              styles.tile,
              { width: side, height: side },
              current ? { backgroundColor: colors.onOverlay } : !pressed && styles.dimmed,
            ]}>
            <Picture path={photoPath(photo.id, 'thumb')} color={photo.color} style={styles.thumb} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  centred: { justifyContent: 'center' },
  tile: { padding: 2, borderRadius: 8 },
  dimmed: { opacity: 0.7 },
  thumb: { flex: 1, borderRadius: 6 },
});
