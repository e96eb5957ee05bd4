// A trail's route as a small picture that the server draws: far lighter in a list than a map.

import { mapColors, type Trail } from '@travel-memory/core';
import { StyleSheet, type ImageStyle, type StyleProp } from 'react-native';
import { Picture } from '../../components/pictures/Picture';
import { routePicturePath } from '../../services/picturePaths';
import { useMapTheme } from './useMapTheme';

type Props = { trail: Pick<Trail, 'id' | 'version'>; style?: StyleProp<ImageStyle> };

export function RoutePicture({ trail, style }: Props) {
  const theme = useMapTheme();
  return (
    <Picture
      testID="route-picture"
      path={routePicturePath(trail, theme)}
      color={mapColors[theme].land}
      style={style ?? StyleSheet.absoluteFill}
    />
  );
}
