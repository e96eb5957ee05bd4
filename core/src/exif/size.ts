// The sizes that a photo is stored at.

import { limits } from '../limits';

export type Size = { width: number; height: number };

/** Room for a 200-megapixel phone camera and for the longest stitched panoramas. */
const MAX_PIXELS = 210_000_000;
const MAX_SIDE = 60_000;

export const isAbsurd = ({ width, height }: Size): boolean =>
  width * height > MAX_PIXELS || Math.max(width, height) > MAX_SIDE;

function fitWithin({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Small pictures are never enlarged. */
export const storedSizes = (original: Size): Record<'image' | 'thumb', Size> => ({
  image: fitWithin(original, limits.imageSide),
  thumb: fitWithin(original, limits.thumbSide),
});
