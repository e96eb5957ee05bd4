// Turns whatever was sent into an upright JPEG of bounded size with no metadata, or refuses it.

import { limits, lookOf, SAMPLE_SIDE } from '@travel-memory/core';
import type { Metadata } from 'sharp';
import { decodeApart } from './decodeApart';
import { bareJpeg } from './jpeg';
import type { Parts } from './parts';
import { refusal } from './refusals';
import { heavyWork, lightWork } from './workers';

/**
 * What can be decoded in about 160 MB, with up to three channels and with four. Most JPEGs and 8-bit
 * PNGs are decoded a strip at a time. The other kinds take up to 2.5 bytes a pixel for each channel,
 * or 4.25 for AVIF and 7 for AVIF of over 8 bits.
 */
const MOST_PIXELS = {
  inStrips: [120e6, 120e6],
  whole: [17e6, 16e6],
  avif: [12.5e6, 9e6],
  deepAvif: [7e6, 5.5e6],
} as const;
/** Any kind of image up to this size is cheap to decode. */
const FEW_PIXELS = 1e6;
const LONGEST_SIDE = 32_000;
const JPEG_QUALITY = 85;

/** A thumbnail larger than this is cheaper to make again than to shrink. */
const THUMB_BYTES = 256 * 1024;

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
export async function lookAt(bytes: Buffer) {
  const { data, info } = await (
    await open(bytes)
  )
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'inside' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  return lookOf({ data, width: info.width, height: info.height });
}

const judge = async (image: CleanImage) => ({ ...image, ...(await lookAt(image.bytes)) });

function kindOf(format: string, header: Metadata): keyof typeof MOST_PIXELS {
  const deep = header.depth !== 'uchar';
  if (format === 'avif') return deep ? 'deepAvif' : 'avif';
  return format === 'webp' || deep || header.isProgressive ? 'whole' : 'inStrips';
}

/** Reads the header alone, and refuses what could not be decoded safely. */
async function inspect(bytes: Buffer) {
  const format = formatOf(bytes);
  const header = await (await open(bytes)).metadata().catch(damaged);
  const { width, height } = header;
  const longSide = Math.max(width, height);
  const most = MOST_PIXELS[kindOf(format, header)][header.channels > 3 ? 1 : 0];
  if (longSide > LONGEST_SIDE || width * height > most) throw refusal('too_many_pixels');
  const heavy = format !== 'jpeg' || longSide > limits.imageSide;
  const costly =
    heavy && width * height > FEW_PIXELS && (format !== 'jpeg' || header.isProgressive);
  return { bytes, format, header, longSide, heavy, costly };
}
type Inspected = Awaited<ReturnType<typeof inspect>>;

async function clean({ bytes, format, header, longSide, costly }: Inspected, side: number) {
  if (costly) return judge(await shrink(await decodeApart(bytes, side), side));
  const { width, height, orientation = 1, channels } = header;
  const plain = format === 'jpeg' && longSide <= side && orientation === 1 && channels <= 3;
  const bare = plain ? bareJpeg(bytes) : null;
  // More than a byte for each pixel is padding, or quality that nobody can see.
  const lean = bare && bare.length <= width * height + 8192;
  return judge(lean ? { bytes: bare, width, height } : await shrink(bytes, side));
}

/** The image and its thumbnail. They stay on disk for as long as they wait for a worker. */
export async function cleanParts(accountId: string, parts: Pick<Parts, 'image' | 'thumb'>) {
  const inspectBoth = async () => ({
    image: await inspect(await parts.image.read()),
    thumb:
      parts.thumb && parts.thumb.size <= THUMB_BYTES
        ? await inspect(await parts.thumb.read())
        : undefined,
  });
  async function cleanBoth({ image, thumb }: Awaited<ReturnType<typeof inspectBoth>>) {
    const full = await clean(image, limits.imageSide);
    return { full, small: await clean(thumb ?? (await inspect(full.bytes)), limits.thumbSide) };
  }

  const light = await lightWork(accountId, async () => {
    const both = await inspectBoth();
    return both.image.heavy || both.thumb?.heavy ? undefined : cleanBoth(both);
  });
  return light ?? heavyWork(accountId, async () => cleanBoth(await inspectBoth()));
}
