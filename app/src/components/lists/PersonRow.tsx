// One person in a list, with room for a control beside them.

import type { Person } from '@travel-memory/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useColors } from '../../theme';
import { Avatar } from '../pictures/Avatar';

type Props = {
  person: Person;
  /** In place of the handle. */
  description?: string;
  onPress?: () => void;
  right?: ReactNode;
};

export function PersonRow({ person, description = `@${person.handle}`, onPress, right }: Props) {
  const colors = useColors();
  const content = (
    <View style={styles.person}>
      <Avatar person={person} />
      <View style={styles.fill}>
        <Text variant="titleSmall" numberOfLines={1} style={styles.name}>
          {person.displayName}
        </Text>
        <Text variant="bodyMedium" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
          {description}
        </Text>
      </View>
    </View>
  );
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        {onPress ? (
          <TouchableRipple role="button" onPress={onPress}>
            {content}
          </TouchableRipple>
        ) : (
          content
        )}
      </View>
      {!!right && <View style={[styles.row, styles.right]}>{right}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 64,
    paddingHorizontal: 16,
  },
  fill: { flex: 1 },
  name: { fontSize: 15 },
  right: { paddingRight: 12, gap: 4 },
});
