// Paints a sample photo, in the two sizes that the app uploads.

import { limits } from '@travel-memory/core';
import sharp from 'sharp';
import { brushFor, HEIGHT, WIDTH } from './brush';
import { scenes, type Scene } from './scenes';

export type { Scene };
export type Painting = { scene: Scene; hour: number; seed: string; upright?: boolean };

export async function paint({ scene, hour, seed, upright }: Painting) {
  const brush = brushFor(seed, hour);
  const drawing = scenes[scene](brush);
  // Closer or wider, so that two views of one place differ.
  const zoom = upright ? 1 : brush.pick([1, 1, 1.12, 1.25]);
  const [width, height] = upright ? [HEIGHT, WIDTH * 0.9] : [WIDTH, HEIGHT];
  const [across, down] = [((HEIGHT / zoom) * width) / height, HEIGHT / zoom];
  const view = [(WIDTH - across) * brush.between(0.25, 0.75), (HEIGHT - down) * 0.7, across, down];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${view.join(' ')}"><defs>${brush.gradients.join('')}</defs>${drawing}</svg>`;

  const image = await sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
  const thumb = await sharp(image)
    .resize(limits.thumbSide, limits.thumbSide, { fit: 'inside' })
    .jpeg({ quality: 85 })
    .toBuffer();
  return { image, thumb };
}
