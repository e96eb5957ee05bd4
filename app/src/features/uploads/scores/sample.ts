// A thumbnail's pixels on phones, where no module hands them over: a small JPEG, decoded here.

import { SAMPLE_SIDE, type Sample } from '@travel-memory/core';
import type { Size } from '@travel-memory/core/exif';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import type { Content } from '../images/types';

export async function sampleOf(thumb: Content, { width, height }: Size): Promise<Sample> {
  const context = ImageManipulator.manipulate(thumb as string);
  const size = width > height ? { width: SAMPLE_SIDE } : { height: SAMPLE_SIDE };
  const image = await context.resize(size).renderAsync();
  const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: 1 })).uri);
  for (const bitmap of [context, image]) bitmap.release();
  const bytes = await file.bytes();
  file.delete();
  return decode(bytes, { useTArray: true });
}
