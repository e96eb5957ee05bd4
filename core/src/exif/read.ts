// The one reader of a picked file's original bytes, on every platform.

import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import ExifReader from 'exifreader';
import { captureOf, type Capture } from './capture';
import { isWhole, kindOf, type ImageFormat } from './container';
import { isAbsurd, type Size } from './size';
import type { Tags } from './tags';

export type FileFault = 'video' | 'notImage' | 'unsupported' | 'truncated' | 'absurdSize';

export type PhotoFacts = Size & {
  format: ImageFormat;
  /** EXIF's 1 to 8. Always 1 for HEIC and AVIF, whose decoders turn the picture by other means. */
  orientation: number;
  capture: Capture;
};

const FAULTS = { video: 'video', other: 'notImage', otherImage: 'unsupported' } as const;

/** Neither Hermes nor a web worker has a DOMParser of its own. */
const domParser = new DOMParser({ onError: onErrorStopParsing });

const valuesOf = (group: object = {}): Tags =>
  Object.fromEntries(Object.entries(group).map(([name, tag]) => [name, tag?.value]));

async function tagsOf(bytes: Uint8Array): Promise<Record<'exif' | 'xmp' | 'header', Tags>> {
  try {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const { exif, xmp, file, pngFile, riff } = await ExifReader.loadView(view, {
      expanded: true,
      async: true,
      domParser,
      excludeTags: { icc: true, mpf: true, makerNotes: true, photoshop: true, thumbnail: true },
    });
    const header = valuesOf({ ...file, ...pngFile, ...riff });
    return { exif: valuesOf(exif), xmp: valuesOf(xmp), header };
  } catch {
    // Broken metadata is no reason to refuse the picture.
    return { exif: {}, xmp: {}, header: {} };
  }
}

/** The size is the upright one that the header claims, or 0 by 0 when it claims none. */
export async function readPhoto(
  bytes: Uint8Array,
  picker?: Tags,
): Promise<PhotoFacts | { fault: FileFault }> {
  const format = kindOf(bytes);
  if (format === 'video' || format === 'other' || format === 'otherImage') {
    return { fault: FAULTS[format] };
  }
  const { exif, xmp, header } = await tagsOf(bytes);
  const width = Number(header['Image Width'] ?? header.ImageWidth ?? 0);
  const height = Number(header['Image Height'] ?? header.ImageHeight ?? 0);
  if (isAbsurd({ width, height })) return { fault: 'absurdSize' };
  if (!isWhole(bytes, format)) return { fault: 'truncated' };

  const tag = Number(exif.Orientation);
  const orientation = format !== 'heic' && format !== 'avif' && tag >= 1 && tag <= 8 ? tag : 1;
  const onItsSide = orientation > 4 || Number(header.Rotation) % 180 === 90;
  return {
    format,
    orientation,
    width: onItsSide ? height : width,
    height: onItsSide ? width : height,
    capture: captureOf({ exif, xmp, picker }),
  };
}
