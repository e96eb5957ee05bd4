// Decodes a picture and draws it upright, on white, at both stored sizes.

import {
  isAbsurd,
  storedSizes,
  withAdobeProfile,
  withoutExif,
  type Size,
} from '@travel-memory/core/exif';
import { Refusal, type Encoding, type Resized } from '../types';

export type Decoder = (original: Blob) => Promise<ImageBitmap>;

const JPEG = { type: 'image/jpeg', quality: 0.85 };

/** For each EXIF orientation, where the picture's x and y axes point once it is upright. */
const AXES: Record<number, [number, number, number, number]> = {
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

const turned = ({ width, height }: Size, orientation: number): Size =>
  orientation > 4 ? { width: height, height: width } : { width, height };

/** A worker draws one photo at a time, and fresh memory for each would cost a third as much again. */
const image = new OffscreenCanvas(1, 1);
const thumb = new OffscreenCanvas(1, 1);

function draw(
  canvas: OffscreenCanvas,
  source: ImageBitmap | OffscreenCanvas,
  size: Size,
  orientation = 1,
) {
  if (canvas.width !== size.width || canvas.height !== size.height) Object.assign(canvas, size);
  // The pixels are read straight back to be encoded, so the graphics card would only slow this.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Refusal('tooHeavy');
  context.resetTransform();
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.setTransform(...(AXES[orientation] ?? [1, 0, 0, 1]), size.width / 2, size.height / 2);
  const { width, height } = turned(size, orientation);
  // Down to half the size, the quickest filter already reads every pixel.
  context.imageSmoothingQuality = source.width > 2 * width ? 'medium' : 'low';
  context.drawImage(source, -width / 2, -height / 2, width, height);
}

/** The bitmap, and the orientation that its decoder has not applied. */
async function decode(original: Blob, encoding: Encoding, decodeHeic?: Decoder) {
  const { format, orientation, needsAdobeProfile } = encoding;
  if (format === 'heic' && decodeHeic) return [await decodeHeic(original), 1] as const;
  if ((format === 'png' || format === 'webp') && orientation > 1) {
    const pieces = withoutExif(new Uint8Array(await original.arrayBuffer()), format);
    return [await createImageBitmap(new Blob(pieces as BlobPart[])), orientation] as const;
  }
  if (needsAdobeProfile) {
    const bytes = withAdobeProfile(new Uint8Array(await original.arrayBuffer()));
    return [await createImageBitmap(new Blob([bytes])), 1] as const;
  }
  return [await createImageBitmap(original), 1] as const;
}

export async function resizeBlob(
  original: Blob,
  encoding: Encoding,
  decodeHeic?: Decoder,
): Promise<Resized> {
  const [bitmap, orientation] = await decode(original, encoding, decodeHeic);
  try {
    if (isAbsurd(bitmap)) throw new Refusal('absurdSize');
    const sizes = storedSizes(turned(bitmap, orientation));
    draw(image, bitmap, sizes.image, orientation);
    draw(thumb, image, sizes.thumb);
    return {
      ...sizes.image,
      image: await image.convertToBlob(JPEG),
      thumb: await thumb.convertToBlob(JPEG),
    };
  } finally {
    bitmap.close();
  }
}
