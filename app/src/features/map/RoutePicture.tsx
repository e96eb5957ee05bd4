// A trail's route as a small picture that the server draws: far lighter in a list than a map.

import { mapColors, mapsApi, pathOf, type Trail } from '@travel-memory/core';
import { StyleSheet, type ImageStyle, type StyleProp } from 'react-native';
import { Picture } from '../../components/pictures/Picture';
import { useMapTheme } from './useMapTheme';

type Props = { trail: Pick<Trail, 'id' | 'version'>; style?: StyleProp<ImageStyle> };

export function RoutePicture({ trail: { id, version }, style }: Props) {
  const theme = useMapTheme();
  return (
    <Picture
      testID="route-picture"
      path={`${pathOf(mapsApi.routePicture, { id })}?v=${version}&theme=${theme}`}
      color={mapColors[theme].land}
      style={style ?? StyleSheet.absoluteFill}
    />
  );
}
