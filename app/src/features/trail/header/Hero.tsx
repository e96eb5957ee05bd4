// The cover, with the title, the owner, the dates and who can see it. A short screen gets a strip.

import type { Layer, Trail } from '@travel-memory/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Avatar } from '../../../components/pictures/Avatar';
import { Cover } from '../../../components/pictures/Cover';
import { formatDateRange, joined } from '../../../services/format';
import { useShort } from '../../../components/frame/layout';
import { Tap } from '../../../components/controls/Tap';
import { useGo } from '../../../navigation/routes';
import { useAccount } from '../../../services/api';
import { TOUCH_SIZE, useColors } from '../../../theme';
import { VisibilityBadge } from '../../sharing';

/** `route` is like "Genoa to Livorno". */
type Props = { trail: Trail; layer: Layer; route?: string };

/** The top bar of a small phone cuts a longer title short. */
const BAR_TITLE_LENGTH = 16;
const LARGE_TITLE_LENGTH = 40;

function Audience({ trail: { id, ownerId, visibility } }: Pick<Props, 'trail'>) {
  const { t } = useTranslation();
  const go = useGo();
  if (useAccount().id !== ownerId) return <VisibilityBadge visibility={visibility} />;
  return (
    <Tap
      label={t('sharing.badge', { level: t(`sharing.levels.${visibility}`) })}
      onPress={() => go.navigate('Visibility', { id })}
      style={styles.target}>
      <VisibilityBadge visibility={visibility} changeable />
    </Tap>
  );
}

export function Hero({ trail, layer, route }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const short = useShort();
  const { owner } = trail;
  const dates = formatDateRange(layer);
  const headline = layer.title.length > BAR_TITLE_LENGTH ? layer.title : !short && route;
  const small = short || layer.title.length > LARGE_TITLE_LENGTH;
  const onCover = { color: colors.onOverlay };

  return (
    <View style={!short && styles.tall}>
      <Cover layer={layer} size="card" style={StyleSheet.absoluteFill} />
      {!short && <LinearGradient colors={['transparent', colors.overlay]} style={styles.fade} />}
      <View style={[styles.words, short && styles.strip, { backgroundColor: colors.overlay }]}>
        {!!headline && (
          <Text
            variant="titleMedium"
            style={[styles.headline, !small && styles.large, short && styles.inStrip, onCover]}>
            {headline}
          </Text>
        )}
        <View style={styles.row}>
          <Tap
            role="link"
            label={joined([t('explore.owner', { name: owner.displayName }), dates], ', ')}
            onPress={() => go.push('Profile', { id: owner.id })}
            style={[styles.target, styles.byline]}>
            <Avatar person={owner} size={32} ring />
            <View style={styles.names}>
              <Text variant="labelLarge" numberOfLines={1} style={onCover}>
                {owner.displayName}
              </Text>
              {!!dates && (
                <Text variant="bodySmall" style={[styles.dates, onCover]}>
                  {dates}
                </Text>
              )}
            </View>
          </Tap>
          <Audience trail={trail} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 192, justifyContent: 'flex-end' },
  fade: { height: 40 },
  words: { paddingHorizontal: 12, paddingBottom: 4 },
  strip: { paddingTop: 4 },
  headline: { fontSize: 17, lineHeight: 22, letterSpacing: 0 },
  large: { fontSize: 22, lineHeight: 27 },
  inStrip: { marginTop: 6 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  target: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', borderRadius: 12 },
  byline: { flexShrink: 1, gap: 8 },
  names: { flexShrink: 1 },
  dates: { letterSpacing: 0.1 },
});
