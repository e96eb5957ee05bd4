// A photo, a note or an album among the results, with the words that matched.

import type { Memory } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Picture } from '../../components/pictures/Picture';
import { photoPath } from '../../data/pictures';
import { formatDate, joined } from '../../services/format';
import { useColors } from '../../theme';
import { ResultLine, ResultRow } from './ResultRow';

type Props = { memory: Memory; query: string; onPress: () => void };

function Thumbnail({ photoId, noteId, color }: Memory) {
  const colors = useColors();
  return photoId ? (
    <Picture path={photoPath(photoId, 'thumb')} color={color} style={StyleSheet.absoluteFill} />
  ) : (
    <View style={[styles.blank, { backgroundColor: colors.stop }]}>
      <Icon
        source={noteId ? 'note-text-outline' : 'image-album'}
        size={28}
        color={colors.primary}
      />
    </View>
  );
}

export function MemoryRow({ memory, query, onPress }: Props) {
  const { t } = useTranslation();
  const { title, text, place, takenAt, photoCount } = memory;
  const date = takenAt && formatDate(takenAt, memory.utcOffsetMinutes);
  const wordless = !title && !text;
  const count = photoCount > 1 && t('common.photos', { count: photoCount });
  return (
    <ResultRow picture={<Thumbnail {...memory} />} onPress={onPress}>
      <ResultLine variant="titleMedium" text={wordless ? place : title} query={query} />
      <ResultLine variant="bodyMedium" text={text} query={query} lines={2} />
      <ResultLine
        variant="bodySmall"
        text={joined([date, !wordless && place])}
        query={query}
        quiet
      />
      <ResultLine variant="bodySmall" text={joined([count, memory.trailTitle])} quiet />
    </ResultRow>
  );
}

const styles = StyleSheet.create({
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
