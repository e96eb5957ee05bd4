// The cover, with who can see it, the title, the owner, the dates and the figures.

import type { Layer, Outline, Trail } from '@travel-memory/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Tap } from '../../../components/controls/Tap';
import { useShort } from '../../../components/frame/layout';
import { Avatar } from '../../../components/pictures/Avatar';
import { Cover } from '../../../components/pictures/Cover';
import { useGo } from '../../../navigation/routes';
import { formatDateRange, joined } from '../../../services/format';
import { ownDirection, TOUCH_SIZE, useColors } from '../../../theme';
import { AudienceBadge } from '../../sharing';

type Props = { trail: Trail; layer: Layer; outline?: Outline; figures: string };

const LARGE_TITLE_LENGTH = 24;
const FIGURES_HEIGHT = 16;

export function Hero({ trail, layer, outline, figures }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const short = useShort();
  const { owner } = trail;
  const dates = formatDateRange(layer);
  const large = layer.title.length <= LARGE_TITLE_LENGTH;
  const onCover = { color: colors.onOverlay };

  return (
    <View style={short ? styles.short : styles.tall}>
      <Cover layer={layer} size="card" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={['transparent', colors.overlay]} style={styles.fade} />
      <View style={[styles.words, { backgroundColor: colors.overlay }]}>
        <Text
          variant="titleMedium"
          style={[styles.title, large && styles.large, ownDirection, onCover]}>
          {layer.title}
        </Text>
        <Tap
          role="link"
          label={joined([t('explore.owner', { name: owner.displayName }), dates], ', ')}
          onPress={() => go.push('Profile', { id: owner.id })}
          style={styles.byline}>
          <Avatar person={owner} size={32} ring />
          <View style={styles.line}>
            <Text variant="labelLarge" numberOfLines={1} style={[styles.name, onCover]}>
              {owner.displayName}
            </Text>
            <Text variant="bodySmall" style={[styles.plain, onCover]}>
              {dates}
            </Text>
          </View>
        </Tap>
        <Text variant="bodySmall" style={[styles.plain, styles.figures, onCover]}>
          {figures}
        </Text>
      </View>
      <View style={styles.audience}>
        <AudienceBadge trail={trail} outline={outline} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  short: { minHeight: 148, justifyContent: 'flex-end' },
  tall: { minHeight: 248, justifyContent: 'flex-end' },
  audience: {
    position: 'absolute',
    top: 0,
    right: 12,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
  },
  fade: { height: TOUCH_SIZE },
  words: { paddingHorizontal: 16, paddingBottom: 6 },
  title: { fontSize: 20, lineHeight: 25, letterSpacing: 0 },
  large: { fontSize: 26, lineHeight: 31 },
  byline: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: 12,
  },
  // Beside the avatar, over the part of the link that is empty.
  figures: {
    minHeight: FIGURES_HEIGHT + 4,
    marginTop: -FIGURES_HEIGHT - 4,
    marginLeft: 40,
    pointerEvents: 'none',
  },
  line: {
    flexShrink: 1,
    marginBottom: FIGURES_HEIGHT,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
  },
  name: { flexShrink: 1 },
  plain: { letterSpacing: 0.1 },
});
