// Says why there is nothing to show, and what to do next.

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useColors } from '../../theme';
import { Button } from '../controls/Button';

type Props = PropsWithChildren<{
  icon: string;
  title: string;
  hint?: string;
  /** The first is the main one. */
  actions?: readonly { label: string; icon?: string; onPress: () => unknown }[];
}>;

export function EmptyState({ icon, title, hint, actions = [], children }: Props) {
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <View style={[styles.disc, { backgroundColor: colors.surfaceVariant }]}>
        <Icon source={icon} size={36} color={colors.primary} />
      </View>
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      {!!hint && (
        <Text variant="bodyMedium" style={[styles.text, { color: colors.onSurfaceVariant }]}>
          {hint}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            mode={index === 0 ? 'contained' : 'outlined'}
            icon={action.icon}
            onPress={() => action.onPress()}>
            {action.label}
          </Button>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    paddingVertical: 40,
    gap: 8,
  },
  disc: {
    width: 76,
    height: 76,
    borderRadius: 38,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
  },
  text: { textAlign: 'center', maxWidth: 360 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    marginTop: 8,
  },
});
