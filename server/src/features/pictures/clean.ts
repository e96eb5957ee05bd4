// Turns whatever was sent into an upright JPEG of bounded size with no metadata, or refuses it.

import { limits } from '@travel-memory/core';
import pLimit from 'p-limit';
import { bareJpeg } from './jpeg';
import { lookOf, SAMPLE_SIDE } from './look';
import { refusal } from './refusals';

/** Most JPEGs and PNGs are decoded a strip at a time. The other kinds are held whole in memory. */
const MOST_PIXELS = { inStrips: 120_000_000, whole: 17_000_000 };
const LONGEST_SIDE = 32_000;
const JPEG_QUALITY = 85;

/** Images larger than the app ever sends take turns. */
const oneAtATime = pLimit(1);

export type CleanImage = { bytes: Buffer; width: number; height: number };

/** By content, so that no decoder for another kind of file, such as SVG, ever sees the bytes. */
function formatOf(bytes: Buffer): 'jpeg' | 'png' | 'webp' | 'avif' {
  const head = bytes.toString('latin1', 0, 40);
  if (head.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (head.startsWith('\x89PNG\r\n')) return 'png';
  if (/^RIFF....WEBP/s.test(head)) return 'webp';
  if (/^....ftyp.*avi[fs]/s.test(head)) return 'avif';
  if (/^....ftyp.*(hei[cxms]|mif1)/s.test(head)) throw refusal('unsupported_image');
  const isVideo = /^(....(ftyp|moov|mdat)|RIFF....AVI |.E\xdf\xa3)/s.test(head);
  throw refusal(isVideo ? 'video' : 'not_an_image');
}

/** Loaded on first use: a server that only answers reads starts sooner and smaller without it. */
async function open(bytes: Buffer) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Many phones write JPEGs that draw a harmless warning.
  return sharp(bytes, { failOn: 'error', limitInputPixels: false });
}

function damaged(): never {
  throw refusal('damaged_image');
}

export async function shrink(bytes: Buffer, side: number): Promise<CleanImage> {
  const { data, info } = await (
    await open(bytes)
  )
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimised coding saves a few percent, but holds the whole result in memory.
    .jpeg({ quality: JPEG_QUALITY, optimiseCoding: side < limits.imageSide })
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  return { bytes: data, width: info.width, height: info.height };
}

/** Decodes the whole image at a small scale, which also proves that it is all there. */
async function judge(image: CleanImage) {
  const sample = await (
    await open(image.bytes)
  )
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer()
    .catch(damaged);
  return { ...image, ...lookOf(sample, image) };
}

export async function cleanImage(bytes: Buffer, side: number) {
  const format = formatOf(bytes);
  const header = await (await open(bytes)).metadata().catch(damaged);
  const { width, height, orientation = 1 } = header;
  const inStrips = (format === 'jpeg' || format === 'png') && !header.isProgressive;
  const longSide = Math.max(width, height);
  if (longSide > LONGEST_SIDE || width * height > MOST_PIXELS[inStrips ? 'inStrips' : 'whole'])
    throw refusal('too_many_pixels');

  if (longSide > limits.imageSide) return judge(await oneAtATime(shrink, bytes, side));

  const plain = format === 'jpeg' && longSide <= side && orientation === 1 && header.channels <= 3;
  const bare = plain ? bareJpeg(bytes) : null;
  // More than a byte for each pixel is padding, or quality that nobody can see.
  const lean = bare && bare.length <= width * height + 8192;
  return judge(lean ? { bytes: bare, width, height } : await shrink(bytes, side));
}
