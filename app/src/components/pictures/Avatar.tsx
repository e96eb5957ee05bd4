// A person's picture, or their initial on a colour of their own.

import type { Person } from '@travel-memory/core';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { avatarColors, pickFor, useColors } from '../../theme';
import { Initial } from './Initial';
import { Picture } from './Picture';

type Props = {
  person: Pick<Person, 'id' | 'displayName' | 'avatarUrl'>;
  size?: number;
  /** A light edge, to stand out on a photo. */
  ring?: boolean;
  /** For screen readers, where no name stands beside it. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

export function Avatar({ person, size = 40, ring, label, style }: Props) {
  const colors = useColors();
  const [initial = ''] = person.displayName;
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: pickFor(person.id, avatarColors),
        },
        ring && [styles.ring, { borderColor: colors.onOverlay }],
        style,
      ]}>
      <Initial letter={initial.toUpperCase()} size={size * 0.45} color={colors.onOverlay} />
      {!!person.avatarUrl && <Picture path={person.avatarUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ring: { borderWidth: 1.5 },
});
