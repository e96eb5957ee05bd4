// Where each photo of a mosaic goes. It is known before any image loads, so nothing shifts.

import { range } from 'd3-array';
import { PHOTO_GAP } from '../rowContext';

type Size = { width: number; height: number };
export type Frame = Size & { left: number; top: number };

/** Left, top, right and bottom, as shares of the whole. */
type Edges = readonly [number, number, number, number];
type Pattern = { aspect: number; tiles: Edges[] };

/** As a share of the width. */
const LINE_HEIGHT = 0.3;
const STRIP_GAP = 4;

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
      aspect: 1.5,
      tiles: [
        [0, 0, 0.64, 1],
        [0.64, 0, 1, 0.5],
        [0.64, 0.5, 1, 1],
      ],
    };
  }
  return leadAndLines(first, others.length + 1);
}

/** One photo across the card, and `count` more in even lines beneath it. */
function leadAndLines(lead: Size, count: number): Pattern {
  const lineCount = count <= 4 ? 1 : Math.ceil(count / 3);
  let height = 1 / aspectOf(lead, 1.3, 1.7);
  const tiles: Edges[] = [[0, 0, 1, height]];
  for (const line of range(lineCount)) {
    const across = Math.floor((count + line) / lineCount);
    const top = height;
    height += Math.min(LINE_HEIGHT, 1 / across);
    for (const at of range(across)) tiles.push([at / across, top, (at + 1) / across, height]);
  }
  return {
    aspect: 1 / height,
    tiles: tiles.map(([left, top, right, bottom]) => [left, top / height, right, bottom / height]),
  };
}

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

/** A line of squares. */
export function stripLayout(count: number, width: number) {
  const pitch = Math.floor((width + STRIP_GAP) / count);
  const height = pitch - STRIP_GAP;
  const frames = range(count).map((at): Frame => ({
    left: at * pitch,
    top: 0,
    width: height,
    height,
  }));
  return { height, frames };
}
