// An album or a sub-trail of a proposal in one line: cover, title, time and number of photos.

import type { ProposedAlbum } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useColors } from '../../../theme';
import { CoverThumb } from '../thumbs';
import { countOf, joined, periodOf } from '../words';

type Props = {
  layer: Pick<ProposedAlbum, 'title' | 'photos'>;
  isNew?: boolean;
  /** In place of the cover, for a layer with none of the picked photos. */
  icon?: string;
  onPress?: () => void;
};

const COVER = 52;

export function NewMark() {
  const { t } = useTranslation();
  const colors = useColors();
  const tint = { backgroundColor: colors.tertiaryContainer, color: colors.onTertiaryContainer };
  return (
    <Text variant="labelSmall" style={[styles.mark, tint]}>
      {t('filing.proposal.new')}
    </Text>
  );
}

export function LayerRow({
  layer: { title, photos },
  isNew,
  icon = 'folder-outline',
  onPress,
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const detail = photos.length > 0 && joined(periodOf(photos, { hours: true }), countOf(photos));
  return (
    <TouchableRipple
      role="button"
      aria-label={[title, detail, isNew && t('filing.proposal.new')].filter(Boolean).join(', ')}
      borderless
      disabled={!onPress}
      onPress={onPress}
      style={styles.touch}>
      <View style={styles.row}>
        {detail ? (
          <CoverThumb photos={photos} size={COVER} />
        ) : (
          <View style={[styles.blank, { backgroundColor: colors.surfaceVariant }]}>
            <Icon source={icon} size={24} color={colors.primary} />
          </View>
        )}
        <View style={styles.text}>
          <Text variant="bodyLarge" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {detail && (
            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
              {detail}
            </Text>
          )}
        </View>
        {isNew && <NewMark />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touch: { flexGrow: 1, flexShrink: 1, borderRadius: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4, paddingLeft: 6 },
  blank: {
    width: COVER,
    height: COVER,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  title: { fontSize: 15, lineHeight: 20, letterSpacing: 0.1 },
  mark: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 10, overflow: 'hidden' },
});
