// A small label that says who can see a trail.

import type { Visibility } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useColors } from '../../theme';
import { levelIcons } from './levels';

type Props = {
  visibility: Visibility;
  /** In place of the level's name. */
  text?: string;
  /** Inside a button that changes it, which then does the talking. */
  changeable?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function VisibilityBadge({ visibility, text, changeable, style }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const level = t(`sharing.levels.${visibility}`);
  return (
    <View
      {...(!changeable && {
        accessible: true,
        role: 'img',
        'aria-label': t('sharing.badge', { level }),
      })}
      style={[styles.badge, { backgroundColor: colors.tertiaryContainer }, style]}>
      <Icon source={levelIcons[visibility]} size={14} color={colors.onTertiaryContainer} />
      <Text variant="labelMedium" style={{ color: colors.onTertiaryContainer }}>
        {text ?? level}
      </Text>
      {changeable && <Icon source="chevron-down" size={14} color={colors.onTertiaryContainer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 24,
    paddingHorizontal: 9,
    borderRadius: 12,
  },
});
