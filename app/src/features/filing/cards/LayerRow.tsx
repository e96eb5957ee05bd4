// An album or a sub-trail of a proposal in one line: cover, title, time and number of photos.

import type { ProposedAlbum } from '@travel-memory/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { joined } from '../../../services/format';
import { useColors } from '../../../theme';
import { CoverThumb } from '../thumbs';
import { countOf, periodOf } from '../words';

type Props = { layer: ProposedAlbum; isNew?: boolean; onPress?: () => void };
type LineProps = Omit<Props, 'layer'> & { title: string; detail?: string; picture: ReactNode };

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

function Blank({ icon }: { icon: string }) {
  const colors = useColors();
  return (
    <View style={[styles.blank, { backgroundColor: colors.surfaceVariant }]}>
      <Icon source={icon} size={24} color={colors.primary} />
    </View>
  );
}

function Line({ title, detail, picture, isNew, onPress }: LineProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <TouchableRipple
      role="button"
      aria-label={[title, detail, isNew && t('filing.proposal.new')].filter(Boolean).join(', ')}
      borderless
      disabled={!onPress}
      onPress={onPress}
      style={styles.touch}>
      <View style={styles.row}>
        {picture}
        <View style={styles.text}>
          <Text variant="bodyLarge" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="bodySmall" style={[styles.detail, { color: colors.onSurfaceVariant }]}>
              {detail}
            </Text>
          )}
        </View>
        {isNew && <NewMark />}
      </View>
    </TouchableRipple>
  );
}

export function LayerRow({ layer, ...line }: Props) {
  const { title, photos } = layer;
  if (photos.length === 0)
    return <Line {...line} title={title} picture={<Blank icon="folder-outline" />} />;
  const detail = joined([periodOf(photos, { hours: true }), countOf(photos)]);
  return (
    <Line
      {...line}
      title={title}
      detail={detail}
      picture={<CoverThumb layer={layer} size={COVER} />}
    />
  );
}

export const NewLayerRow = (line: { title: string; onPress: () => void }) => (
  <Line {...line} picture={<Blank icon="plus" />} />
);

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
  detail: { letterSpacing: 0.1 },
  mark: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 10, overflow: 'hidden' },
});
