// The letter in an avatar.

import { Text } from 'react-native-paper';

type Props = { letter: string; size: number; color: string };

export function Initial({ letter, size, color }: Props) {
  return (
    <Text
      variant="labelLarge"
      allowFontScaling={false}
      style={{ color, fontSize: size, lineHeight: size * 1.3 }}>
      {letter}
    </Text>
  );
}
