// A thumbnail's pixels in the browser.

import { SAMPLE_SIDE, type Sample } from '@travel-memory/core';
import type { Size } from '@travel-memory/core/exif';
import type { Content } from '../images/types';

export async function sampleOf(thumb: Content, { width, height }: Size): Promise<Sample> {
  const size = width > height ? { resizeWidth: SAMPLE_SIDE } : { resizeHeight: SAMPLE_SIDE };
  const bitmap = await createImageBitmap(thumb as Blob, { ...size, resizeQuality: 'high' });
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return context.getImageData(0, 0, canvas.width, canvas.height);
}
