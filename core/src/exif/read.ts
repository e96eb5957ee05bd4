// The one reader of a picked file's original bytes, on every platform.

import ExifReader from 'exifreader';
import { lacksAdobeProfile } from './adobeRgb';
import { captureOf, type Capture } from './capture';
import { isWhole, kindOf, rangesOf, viewOf, type ImageFormat, type ReadRange } from './container';
import { inflate, pngXmp } from './png';
import { samsungInstant } from './samsung';
import { isAbsurd, type Size } from './size';
import { textOf, valuesOf, type Beside, type RawTags, type Tags } from './tags';
import { domParser, xmpTagsOf } from './xmp';

export type FileFault = 'video' | 'notImage' | 'unsupported' | 'truncated' | 'absurdSize';

export type PhotoFacts = Size & {
  format: ImageFormat;
  /** EXIF's 1 to 8. Always 1 for HEIC and AVIF, whose decoders turn the picture by other means. */
  orientation: number;
  /** Only EXIF says that it is Adobe RGB, which no decoder heeds. */
  needsAdobeProfile?: boolean;
  capture: Capture;
};

const FAULTS = { video: 'video', other: 'notImage', otherImage: 'unsupported' } as const;

/** Holds the metadata of nearly every JPEG and of most HEIC files. */
const HEAD_BYTES = 65_536;

async function tagsOf(bytes: Uint8Array): Promise<RawTags & { header: Tags; complete: boolean }> {
  try {
    const found = await ExifReader.loadView(viewOf(bytes), {
      expanded: true,
      async: true,
      includeOffsets: true,
      domParser,
      // Hermes has no DecompressionStream.
      decompress: { deflate: inflate },
      excludeTags: { icc: true, mpf: true, makerNotes: true, photoshop: true, thumbnail: true },
    });
    return {
      exif: valuesOf(found.exif),
      xmp: valuesOf(found.xmp),
      iptc: valuesOf(found.iptc),
      png: valuesOf(found.pngText),
      header: valuesOf({ ...found.file, ...found.pngFile, ...found.riff }),
      complete: found.metadataRange?.complete ?? false,
    };
  } catch {
    // Broken metadata is no reason to refuse the picture.
    return { header: {}, complete: false };
  }
}

/**
 * Reads no more of a file than its metadata needs, so it does not notice one that is cut short.
 * The size is the upright one that the header claims, or 0 by 0 when it claims none.
 */
export async function readHead(
  read: ReadRange,
  size: number,
  beside: Beside = {},
): Promise<PhotoFacts | { fault: FileFault }> {
  let bytes = await read(0, Math.min(size, HEAD_BYTES));
  const format = kindOf(bytes);
  if (format === 'video' || format === 'other' || format === 'otherImage') {
    return { fault: FAULTS[format] };
  }
  let found = await tagsOf(bytes);
  for (let length = HEAD_BYTES; !found.complete && length < size; found = await tagsOf(bytes)) {
    // A JPEG's metadata comes before the picture. Any other's that is not at the start is at the end.
    length = format === 'jpeg' ? length * 8 : size;
    bytes = await read(0, Math.min(size, length));
  }

  const { header, exif = {}, ...tags } = found;
  const width = Number(header['Image Width'] ?? header.ImageWidth ?? 0);
  const height = Number(header['Image Height'] ?? header.ImageHeight ?? 0);
  if (isAbsurd({ width, height })) return { fault: 'absurdSize' };

  const packet = format === 'png' && pngXmp(bytes);
  if (packet) tags.xmp = xmpTagsOf(packet);
  if (/^(samsung|$)/i.test(textOf(exif.Make))) {
    tags.trailerInstant = await samsungInstant(bytes.length < size ? read : rangesOf(bytes), size);
  }
  const tag = Number(exif.Orientation);
  const orientation = format !== 'heic' && format !== 'avif' && tag >= 1 && tag <= 8 ? tag : 1;
  const onItsSide = orientation > 4 || Number(header.Rotation) % 180 === 90;
  return {
    format,
    orientation,
    width: onItsSide ? height : width,
    height: onItsSide ? width : height,
    needsAdobeProfile: format === 'jpeg' && lacksAdobeProfile(bytes, exif),
    capture: captureOf({ ...tags, ...beside, exif }),
  };
}

/** The same for a file that is in memory, which is also checked for being whole. */
export async function readPhoto(bytes: Uint8Array, beside?: Beside): ReturnType<typeof readHead> {
  const facts = await readHead(rangesOf(bytes), bytes.length, beside);
  return 'fault' in facts || isWhole(bytes, facts.format) ? facts : { fault: 'truncated' };
}
