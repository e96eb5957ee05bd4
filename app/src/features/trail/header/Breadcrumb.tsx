// Where a sub-trail sits, with the way up to its trail.

import type { Trail } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useGo } from '../../../navigation/routes';
import { TOUCH_SIZE, useColors } from '../../../theme';

type Props = { trail: Trail; title: string };

export function Breadcrumb({ trail, title }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  return (
    <View role="navigation" aria-label={t('trail.breadcrumb')} style={styles.row}>
      <TouchableRipple
        role="link"
        aria-label={t('trail.openTrail', { title: trail.title })}
        onPress={() => go.navigate('Trail', { id: trail.id }, { pop: true })}
        style={styles.link}>
        <Text variant="labelLarge" numberOfLines={1} style={{ color: colors.primary }}>
          {trail.title}
        </Text>
      </TouchableRipple>
      <Icon source="chevron-right" size={18} color={colors.onSurfaceVariant} />
      <Text
        variant="labelLarge"
        numberOfLines={1}
        style={[styles.here, { color: colors.onSurfaceVariant }]}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, marginVertical: -10 },
  link: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
  here: { flexShrink: 1 },
});
