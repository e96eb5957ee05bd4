// The captions of a closed stop, each beside its photo.

import type { StoryStop } from '@travel-memory/core';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Tap } from '../../../components/controls/Tap';
import { Picture } from '../../../components/pictures/Picture';
import { photoPath } from '../../../data/pictures';
import { t } from '../../../i18n';
import { ownDirection, TOUCH_SIZE, useColors } from '../../../theme';
import { CARD_PADDING, useRowContext } from '../rowContext';
import { tilesOf } from '../rows';

export function Captions({ stop }: { stop: StoryStop }) {
  const colors = useColors();
  const { setOpen } = useRowContext();
  const captioned = stop.shown.filter((photo) => photo.caption);
  if (captioned.length === 0) return null;
  const most = tilesOf(stop);
  const more =
    captioned.length > most && t('timeline.moreCaptions', { count: captioned.length - most });
  return (
    <View style={styles.captions}>
      {captioned.slice(0, most).map((photo, index) => (
        <View key={index} style={styles.caption}>
          {stop.shown.length > 1 && (
            <Picture path={photoPath(photo.id, 'thumb')} color={photo.color} style={styles.thumb} />
          )}
          <Text variant="bodyMedium" style={[styles.text, ownDirection]}>
            {photo.caption}
          </Text>
        </View>
      ))}
      {more && (
        <Tap label={more} onPress={() => setOpen(stop, true)} style={styles.more}>
          <Text variant="labelLarge" style={{ color: colors.onPrimaryContainer }}>
            {more}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { gap: 8, paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
  caption: { flexDirection: 'row', gap: 8 },
  thumb: { width: 24, height: 24, borderRadius: 6 },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'center',
    fontSize: 15,
    lineHeight: 22,
    letterSpacing: 0.1,
  },
  more: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
