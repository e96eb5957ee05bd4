// Tells the owner who can see their trail, with a way to change it. Nobody else gets it.

import type { Trail } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Button } from '../../components/Button';
import { useOutline } from '../../data/outline';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { useColors } from '../../theme';
import { levelIcons } from './levels';

type Props = { trail: Trail; style?: StyleProp<ViewStyle> };

export function AudienceNotice({ trail, style }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const me = useAccount();
  const albums = useOutline({ kind: 'trail', id: trail.id }).data?.albums;
  if (trail.ownerId !== me.id) return null;

  const count = trail.allowedUserIds?.length ?? 0;
  const level = trail.visibility === 'custom' && count === 0 ? 'private' : trail.visibility;
  const coEdited = albums?.some(({ editorIds }) => editorIds.length > 0);
  return (
    <View style={[styles.notice, { backgroundColor: colors.tertiaryContainer }, style]}>
      <Icon source={levelIcons[level]} size={18} color={colors.onTertiaryContainer} />
      <Text variant="bodyMedium" style={[styles.text, { color: colors.onTertiaryContainer }]}>
        {t(`sharing.audience.${level === 'private' && coEdited ? 'coEditors' : level}`, { count })}
      </Text>
      <Button
        compact
        accessibilityLabel={t('sharing.audience.changeLabel')}
        onPress={() => go.navigate('Visibility', { id: trail.id })}>
        {t('sharing.audience.change')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: 12,
  },
  text: { flex: 1 },
});
