// The title, owner and dates, over the foot of a card's cover.

import type { FeedCard } from '@travel-memory/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Avatar } from '../../../components/pictures/Avatar';
import { useGo } from '../../../navigation/routes';
import { TOUCH_SIZE, useColors } from '../../../theme';

type Props = { card: FeedCard; dates: string; withDescription: boolean; onOpen: () => void };

export function CoverCaption({
  card: { title, description, owner },
  dates,
  withDescription,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const onCover = { color: colors.onOverlay };
  return (
    <View style={styles.caption}>
      <LinearGradient
        colors={['transparent', colors.overlay, colors.overlay]}
        locations={[0, 0.55, 1]}
        style={styles.shade}
      />
      <View style={styles.words}>
        <Text
          variant="titleLarge"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          selectable={false}
          onPress={onOpen}
          style={[styles.title, onCover]}>
          {title}
        </Text>
        {withDescription && !!description && (
          <Text
            variant="bodyMedium"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            selectable={false}
            onPress={onOpen}
            style={onCover}>
            {description}
          </Text>
        )}
      </View>
      <View style={styles.byline}>
        <Pressable
          role="link"
          aria-label={t('explore.owner', { name: owner.displayName })}
          onPress={() => go.push('Profile', { id: owner.id })}
          style={({ pressed }) => [styles.owner, pressed && styles.pressed]}>
          <Avatar person={owner} size={24} ring />
          <Text
            variant="labelLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={[styles.name, onCover]}>
            {owner.displayName}
          </Text>
        </Pressable>
        {!!dates && (
          <View style={styles.dates}>
            <Text variant="bodyMedium" maxFontSizeMultiplier={1.3} style={onCover}>
              {` · ${dates}`}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 36,
    paddingHorizontal: 14,
    pointerEvents: 'box-none',
  },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  words: { marginBottom: -6, alignItems: 'flex-start', pointerEvents: 'box-none' },
  title: { maxWidth: '100%', fontWeight: '500', fontSize: 21, lineHeight: 26 },
  byline: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  owner: {
    height: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  pressed: { opacity: 0.7 },
  name: { flexShrink: 1 },
  dates: { flexShrink: 0, pointerEvents: 'none' },
});
