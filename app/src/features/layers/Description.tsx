// A layer's description, folded when it would push the photos off the first screen.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { ownDirection } from '../../theme';
import { useShort } from '../../components/frame/layout';
import { IconTap } from '../../components/controls/Tap';

type Props = { text: string; style?: StyleProp<TextStyle> };

const CHARACTERS_PER_LINE = 60;

export function Description({ text, style }: Props) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const lines = useShort() ? 2 : 4;
  const long = text.length > lines * CHARACTERS_PER_LINE || text.split('\n').length > lines + 1;
  return (
    <View style={[styles.row, long && styles.foldable]}>
      <Text
        variant="bodyMedium"
        numberOfLines={long && !unfolded ? lines : undefined}
        style={[styles.text, ownDirection, style]}>
        {text}
      </Text>
      {long && (
        <IconTap
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={t(unfolded ? 'trail.readLess' : 'trail.readMore')}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  foldable: { marginRight: -10 },
  text: { flex: 1, minWidth: 0, fontSize: 15, lineHeight: 22, letterSpacing: 0.1 },
});
