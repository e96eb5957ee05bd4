// A layer's description, folded when it would push the photos off the first screen.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from './Button';

type Props = { text: string };

const FOLDED_LINES = 4;
const FOLDED_CHARACTERS = 280;

export function Description({ text }: Props) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const long = text.length > FOLDED_CHARACTERS || text.split('\n').length > FOLDED_LINES + 1;
  return (
    <View>
      <Text
        variant="bodyMedium"
        numberOfLines={long && !unfolded ? FOLDED_LINES : undefined}
        style={styles.text}>
        {text}
      </Text>
      {long && (
        <Button compact onPress={() => setUnfolded(!unfolded)} style={styles.fold}>
          {t(unfolded ? 'trail.readLess' : 'trail.readMore')}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 15, lineHeight: 22, letterSpacing: 0.1 },
  fold: { alignSelf: 'flex-start', marginLeft: -8, marginBottom: -10 },
});
