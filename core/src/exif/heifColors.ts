// How the numbers in a HEIF's main picture stand for colours. Its gain map or preview may differ.

import { ascii, chunksOf } from './container';

export type HeifColors = {
  primaries: 'srgb' | 'p3' | 'bt2020';
  transfer: 'sdr' | 'pq' | 'hlg';
};

/** The codes of ITU-T H.273. */
const PRIMARIES: Record<number, HeifColors['primaries']> = { 9: 'bt2020', 11: 'p3', 12: 'p3' };
const TRANSFERS: Record<number, HeifColors['transfer']> = { 16: 'pq', 18: 'hlg' };
const PROFILE_HEAD = 4096;

type Box = { type: string; body: Uint8Array };

const boxesIn = (bytes: Uint8Array = new Uint8Array()): Box[] =>
  chunksOf(bytes, 'heic').map(({ type, start, end }) => ({
    type,
    body: bytes.subarray(start + 8, end),
  }));
const bodyOf = (boxes: Box[], type: string) => boxes.find((box) => box.type === type)?.body;

/** Reads a box that begins with a version and flags, a number of 1, 2 or 4 bytes at a time. */
function numbersIn(body: Uint8Array, start = 4) {
  let at = start;
  return (size: number) =>
    body.subarray(at, (at += size)).reduce((sum, byte) => sum * 256 + byte, 0);
}

/** The main picture, then its first tile if it is a grid. */
function mainItems(meta: Box[]): number[] {
  const [pitm, iref] = [bodyOf(meta, 'pitm'), bodyOf(meta, 'iref')];
  if (!pitm) return [];
  const main = numbersIn(pitm)(pitm[0] ? 4 : 2);
  const idSize = iref?.[0] ? 4 : 2;
  const tiles = boxesIn(iref?.subarray(4)).flatMap(({ type, body }) => {
    const next = numbersIn(body, 0);
    return type === 'dimg' && next(idSize) === main && next(2) > 0 ? next(idSize) : [];
  });
  return [main, ...tiles];
}

function propertiesOf(item: number, iprp: Box[]): Box[] {
  const properties = boxesIn(bodyOf(iprp, 'ipco'));
  const ipma = bodyOf(iprp, 'ipma') ?? new Uint8Array();
  const next = numbersIn(ipma);
  const wide = (ipma[3] ?? 0) & 1;
  for (let left = Math.min(next(4), ipma.length); left > 0; left--) {
    const id = next(ipma[0] ? 4 : 2);
    // The top bit marks a property as essential.
    const places = Array.from({ length: next(1) }, () =>
      wide ? next(2) & 0x7fff : next(1) & 0x7f,
    );
    if (id === item) return places.flatMap((place) => properties[place - 1] ?? []);
  }
  return [];
}

export function heifColors(bytes: Uint8Array): HeifColors {
  const meta = boxesIn(bodyOf(boxesIn(bytes), 'meta')?.subarray(4));
  const iprp = boxesIn(bodyOf(meta, 'iprp'));
  const colors = mainItems(meta)
    .flatMap((item) => propertiesOf(item, iprp))
    .flatMap(({ type, body }) => (type === 'colr' ? ascii(body, 0, PROFILE_HEAD) : []));
  // The codes stand in a box of their own, or in a tag of an ICC profile.
  const [, primaries = '', transfer = ''] =
    colors
      .map((text) => /^nclx\0([^])\0([^])/.exec(text) ?? /cicp\0{4}([^])([^])/.exec(text))
      .find(Boolean) ?? [];
  const isP3 = colors.some((text) => /Display P3|DCI-P3/.test(text.replaceAll('\0', '')));
  return {
    primaries: isP3 ? 'p3' : (PRIMARIES[primaries.charCodeAt(0)] ?? 'srgb'),
    transfer: TRANSFERS[transfer.charCodeAt(0)] ?? 'sdr',
  };
}
