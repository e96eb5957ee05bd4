// The photo at the cursor, in a corner of the map.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Surface, Text, TouchableRipple } from 'react-native-paper';
import { Picture } from '../../../components/pictures/Picture';
import { photoPath, prefetchPictures } from '../../../data/pictures';
import { useWide } from '../../../components/frame/layout';
import type { MapPhoto } from '../plot';

type Props = {
  photo: MapPhoto;
  upcoming?: MapPhoto; /** Whichever side the cursor is not on. */
  onRight: boolean;
  onPress: () => void;
};

export function CurrentPhoto({ photo, upcoming, onRight, onPress }: Props) {
  const { t } = useTranslation();
  const wide = useWide();
  useEffect(() => {
    if (upcoming) prefetchPictures([photoPath(upcoming.id, 'thumb')]);
  }, [upcoming]);

  return (
    <Surface elevation={2} style={[styles.card, wide && styles.large, onRight && styles.right]}>
      <TouchableRipple role="button" aria-label={t('map.replay.open')} onPress={onPress}>
        <View>
          <Picture path={photoPath(photo.id, 'thumb')} color={photo.color} style={styles.picture} />
          {!!photo.caption && (
            <Text variant="bodySmall" numberOfLines={2} style={styles.caption}>
              {photo.caption}
            </Text>
          )}
        </View>
      </TouchableRipple>
    </Surface>
  );
}

const styles = StyleSheet.create({
  right: { alignSelf: 'flex-end' },
  card: { marginHorizontal: 8, width: 128, padding: 3, borderRadius: 12 },
  large: { width: 200 },
  picture: { width: '100%', aspectRatio: 4 / 3, borderRadius: 9 },
  caption: { padding: 4 },
});
