// One way to start a trail. The main one has a picture.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useColors } from '../../../theme';

type Props = { icon: string; title: string; hint: string; art?: ReactNode; onPress: () => unknown };

export function StartCard({ icon, title, hint, art, onPress }: Props) {
  const colors = useColors();
  const card = art
    ? { backgroundColor: colors.stop, borderColor: colors.stop }
    : { borderColor: colors.outlineVariant };
  return (
    <TouchableRipple role="button" borderless onPress={onPress} style={[styles.card, card]}>
      <View>
        {art}
        <View style={styles.row}>
          <View style={[styles.disc, { backgroundColor: art ? colors.primary : colors.stop }]}>
            <Icon source={icon} size={24} color={art ? colors.onPrimary : colors.primary} />
          </View>
          <View style={styles.text}>
            <Text variant={art ? 'titleLarge' : 'titleMedium'}>{title}</Text>
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
              {hint}
            </Text>
          </View>
          <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 20, borderWidth: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16 },
  disc: { width: 48, height: 48, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, gap: 2 },
});
