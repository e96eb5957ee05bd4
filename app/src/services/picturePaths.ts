// Where the server's pictures are.

import { mapsApi, pathOf, type MapTheme, type PictureSize, type Trail } from '@travel-memory/core';

export const picturePath = (
  picture: { kind: 'photo' | 'picture'; id: string },
  size: PictureSize,
) => `/api/${picture.kind}s/${picture.id}/${size}`;

export const routePicturePath = ({ id, version }: Pick<Trail, 'id' | 'version'>, theme: MapTheme) =>
  `${pathOf(mapsApi.routePicture, { id })}?v=${version}&theme=${theme}`;
