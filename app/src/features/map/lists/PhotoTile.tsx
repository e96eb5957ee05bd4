// A square photo in one of the map's lists, which opens or, in a choice, is ticked.

import type { JourneyPhoto } from '@travel-memory/core';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Picture } from '../../../components/pictures/Picture';
import { photoPath } from '../../../data/pictures';
import { useColors } from '../../../theme';
import { photoLabel } from '../words';

type Props = { photo: JourneyPhoto; checked?: boolean; onPress: (photo: JourneyPhoto) => void };

export function PhotoTile({ photo, checked, onPress }: Props) {
  const colors = useColors();
  const choosing = checked !== undefined;
  const icon = choosing ? checked && 'check' : photo.placeHidden && 'lock';
  return (
    <Pressable
      role={choosing ? 'checkbox' : 'button'}
      aria-checked={checked}
      aria-label={photoLabel(photo)}
      onPress={() => onPress(photo)}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}>
      <Picture path={photoPath(photo.id, 'thumb')} color={photo.color} style={styles.picture} />
      {(choosing || icon) && (
        <View
          style={[
            styles.badge,
            {
              backgroundColor: checked ? colors.brand : colors.overlay,
              borderColor: colors.onOverlay,
            },
          ]}>
          {icon && <Icon source={icon} size={13} color={colors.onOverlay} />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', aspectRatio: 1, padding: 2 },
  pressed: { opacity: 0.7 },
  picture: { flex: 1, borderRadius: 8 },
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
