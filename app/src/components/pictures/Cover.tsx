// The cover of a trail, a sub-trail or an album, or a drawn landscape while it has none.

import type { Layer, PictureSize } from '@travel-memory/core';
import type { ImageStyle, StyleProp } from 'react-native';
import { Landscape } from './Landscape';
import { Picture } from './Picture';
import { coverPath } from '../../data/pictures';

type Props = {
  layer: Pick<Layer, 'id' | 'cover'>;
  size?: PictureSize;
  style?: StyleProp<ImageStyle>;
};

export function Cover({ layer: { id, cover }, size = 'thumb', style }: Props) {
  return cover ? (
    <Picture path={coverPath(cover, size)} color={cover.color} style={style} />
  ) : (
    <Landscape seed={id} style={style} />
  );
}
