// The outline of a first day, while the photos load.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';

export function Skeleton() {
  const { t } = useTranslation();
  const tint = { backgroundColor: useColors().elevation.level2 };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.frame}>
      <View style={[styles.heading, tint]} />
      <View style={[styles.card, tint]} />
      <View style={[styles.card, tint]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: 640, flexShrink: 1, padding: 16, gap: 28, overflow: 'hidden' },
  heading: { width: 150, height: 18, borderRadius: 9 },
  card: { height: 240, borderRadius: 16 },
});
