// What kind of file some bytes are, and whether all of it is there. Names and media types often lie.

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'heic' | 'avif';
export type FileKind = ImageFormat | 'otherImage' | 'video' | 'other';

export type Chunk = { type: string; start: number; end: number };

/** Gives a file's bytes from `start` up to `end`. */
export type ReadRange = (start: number, end: number) => Promise<Uint8Array>;

export const rangesOf =
  (bytes: Uint8Array): ReadRange =>
  async (start, end) =>
    bytes.subarray(start, end);

export const ascii = (bytes: Uint8Array, start: number, length: number) =>
  String.fromCharCode(...bytes.subarray(start, start + length));
export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** GIF, TIFF and the raw formats built on it, Fujifilm raw, BMP, Photoshop, JPEG XL and 2000, SVG. */
const OTHER_IMAGE =
  /^(GIF8|II[*RU]|MM\0\*|FUJIFILM|BM[^]{4}\0{4}|8BPS|\xff\x0a|\0\0\0\x0c(JXL|jP)|[^]*<svg)/;
/** AVI, Matroska and WebM, old QuickTime, MPEG, Flash, Windows Media. */
const VIDEO =
  /^(RIFF[^]{4}AVI|\x1aE\xdf\xa3|[^]{4}(moov|mdat|wide)|\0\0\x01[\xb3\xba]|FLV|0&\xb2u)/;

function kindOfBrands(brands: string[]): FileKind {
  const has = (pattern: RegExp) => brands.some((brand) => pattern.test(brand));
  if (has(/^avi[fs]$/)) return 'avif';
  if (has(/^(hei[cxms]|hev[cxms]|m[is]f1)$/)) return 'heic';
  if (has(/^crx $/)) return 'otherImage';
  return brands[0] === 'M4A ' ? 'other' : 'video';
}

export function kindOf(bytes: Uint8Array): FileKind {
  const head = ascii(bytes, 0, 256);
  if (head.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (head.startsWith('\x89PNG')) return 'png';
  if (/^RIFF[^]{4}WEBP/.test(head)) return 'webp';
  if (head.startsWith('ftyp', 4)) {
    return kindOfBrands(head.slice(8, viewOf(bytes).getUint32(0)).match(/[^]{4}/g) ?? []);
  }
  if (VIDEO.test(head)) return 'video';
  return OTHER_IMAGE.test(head) ? 'otherImage' : 'other';
}

/** The parts of a file, or of a HEIF box. The last one ends past the bytes when they were cut in it. */
export function chunksOf(bytes: Uint8Array, format: Exclude<ImageFormat, 'jpeg'>): Chunk[] {
  const view = viewOf(bytes);
  const chunks: Chunk[] = [];
  let start = { png: 8, webp: 12, heic: 0, avif: 0 }[format];
  while (start + 8 <= bytes.length) {
    let size = view.getUint32(format === 'webp' ? start + 4 : start, format === 'webp');
    if (format === 'png') size += 12;
    else if (format === 'webp') size += 8 + (size % 2);
    else if (size === 0) size = bytes.length - start;
    else if (size === 1 && start + 16 <= bytes.length) {
      size = view.getUint32(start + 8) * 2 ** 32 + view.getUint32(start + 12);
    }
    if (size < 8) break;
    const type = ascii(bytes, format === 'webp' ? start : start + 4, 4);
    chunks.push({ type, start, end: start + size });
    if (type === 'IEND') break;
    start += size;
  }
  return chunks;
}

function jpegIsWhole(bytes: Uint8Array): boolean {
  // Samsung's panoramas have no end marker before their own trailer.
  if (ascii(bytes, bytes.length - 4, 4) === 'SEFT') return true;
  let scanned = false;
  // Segments are stepped over, since the thumbnail inside one has an end marker of its own.
  for (let at = bytes.indexOf(0xff, 2); at >= 0; at = bytes.indexOf(0xff, at)) {
    const marker = bytes[at + 1] ?? 0;
    if (marker === 0xd9 && scanned) return true;
    scanned ||= marker === 0xda;
    const hasLength = marker >= 0xc0 && marker !== 0xff && (marker < 0xd0 || marker > 0xd9);
    at += hasLength ? 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0) : 1;
  }
  return false;
}

/** False for a file that was cut short. Most decoders would quietly fill the rest with grey. */
export function isWhole(bytes: Uint8Array, format: ImageFormat): boolean {
  if (format === 'jpeg') return jpegIsWhole(bytes);
  if (format === 'webp') return viewOf(bytes).getUint32(4, true) + 7 <= bytes.length;
  const chunks = chunksOf(bytes, format);
  if (format === 'png') return chunks.some(({ type }) => type === 'IEND');
  const needed = chunks.filter(({ type }) => type === 'meta' || type === 'mdat');
  return needed.length > 1 && needed.every(({ end }) => end <= bytes.length);
}

/**
 * The pieces of a PNG or WebP without its EXIF. Browsers disagree on whether its orientation
 * applies; without it none turns the picture, and the caller can.
 */
export function withoutExif(bytes: Uint8Array, format: 'png' | 'webp'): Uint8Array[] {
  const chunk = chunksOf(bytes, format).find(({ type }) => type.toUpperCase() === 'EXIF');
  if (!chunk) return [bytes];
  if (format === 'png') return [bytes.subarray(0, chunk.start), bytes.subarray(chunk.end)];
  // A WebP's header holds its length, so the chunk stays and is emptied.
  const blank = new Uint8Array(Math.min(chunk.end, bytes.length) - chunk.start - 8);
  return [bytes.subarray(0, chunk.start + 8), blank, bytes.subarray(chunk.end)];
}
