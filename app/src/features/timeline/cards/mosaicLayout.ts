// Where each photo of a mosaic goes. It is known before any image loads, so nothing shifts.

import { PHOTO_GAP } from '../rowContext';

type Size = { width: number; height: number };
export type Frame = Size & { left: number; top: number };

/** Left, top, right and bottom, as shares of the whole. */
type Edges = readonly [number, number, number, number];
type Pattern = { aspect: number; tiles: Edges[] };

const LEAD: Edges = [0, 0, 0.5, 1];
const LOWER: Edges[] = [
  [0.5, 0.5, 0.75, 1],
  [0.75, 0.5, 1, 1],
];

const aspectOf = ({ width, height }: Size, least: number, most: number) =>
  Math.min(most, Math.max(least, width / height));

function patternFor([first, second, ...others]: readonly Size[]): Pattern {
  if (!first || !second)
    return { aspect: first ? aspectOf(first, 1, 3) : 1, tiles: [[0, 0, 1, 1]] };
  if (others.length === 0) {
    const [left, right] = [aspectOf(first, 0.7, 1.2), aspectOf(second, 0.7, 1.2)];
    const split = left / (left + right);
    return {
      aspect: left + right,
      tiles: [
        [0, 0, split, 1],
        [split, 0, 1, 1],
      ],
    };
  }
  if (others.length === 1) {
    return {
      aspect: 1.8,
      tiles: [
        [0, 0, 0.64, 1],
        [0.64, 0, 1, 0.5],
        [0.64, 0.5, 1, 1],
      ],
    };
  }
  const upper: Edges[] =
    others.length === 2
      ? [[0.5, 0, 1, 0.5]]
      : [
          [0.5, 0, 0.75, 0.5],
          [0.75, 0, 1, 0.5],
        ];
  return { aspect: 2, tiles: [LEAD, ...upper, ...LOWER] };
}

/** For one to five photos. */
export function mosaicLayout(photos: readonly Size[], width: number) {
  const { aspect, tiles } = patternFor(photos);
  const height = Math.round(width / aspect);
  const across = (share: number) => Math.round(share * (width + PHOTO_GAP));
  const down = (share: number) => Math.round(share * (height + PHOTO_GAP));
  const frames = tiles.map(([left, top, right, bottom]): Frame => ({
    left: across(left),
    top: down(top),
    width: across(right) - across(left) - PHOTO_GAP,
    height: down(bottom) - down(top) - PHOTO_GAP,
  }));
  return { height, frames };
}
