// What a picture looks like from afar: its colour, how good it is, and what it shows. The server and
// the app both judge it from a copy of the thumbnail.

/** The long side of the pixels that a picture is judged by. */
export const SAMPLE_SIDE = 200;

/** Red, green and blue for each pixel, row by row, with or without an alpha byte. */
export type Sample = { data: ArrayLike<number>; width: number; height: number };

export type Look = {
  color: string;
  /** From 0 to 1000. */
  coverScore: number;
  /** One hex digit for each cell of a grid: its light, against that of the other cells. */
  likeness: string;
};

/** Up to here a picture is very dark, or badly blurred. */
export const POOR_SCORE = 250;

const GRID = 6;

/** From 0 at `none` to 1 at `full`. */
const ramp = (value: number, none: number, full: number) =>
  Math.max(0, Math.min(1, (value - none) / (full - none)));

/**
 * How abruptly light changes along one axis, for how much it changes. Blur lowers it, while
 * contrast and the amount of detail leave it alone.
 */
function crispness(light: Float32Array, step: number, width: number): number {
  let [bends, slopes] = [0, light.length];
  for (let row = width; row < light.length - width; row += width)
    for (let at = row + 1; at < row + width - 1; at++) {
      const rise = light[at]! - light[at - step]!;
      const bend = light[at + step]! - light[at]! - rise;
      bends += bend * bend;
      slopes += rise * rise;
    }
  return bends / slopes;
}

function likenessOf(light: Float32Array, { width, height }: Sample): string {
  const [sums, counts] = [new Float64Array(GRID * GRID), new Float64Array(GRID * GRID)];
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) {
      const cell = Math.floor((y * GRID) / height) * GRID + Math.floor((x * GRID) / width);
      sums[cell]! += light[y * width + x]!;
      counts[cell]! += 1;
    }
  const cells = Array.from(sums, (sum, cell) => sum / (counts[cell]! || 1));
  const [darkest, lightest] = [Math.min(...cells), Math.max(...cells)];
  // Against each other, so that a change of exposure is no change of picture.
  const digit = (value: number) => 15 * ramp(value, darkest, Math.max(lightest, darkest + 16));
  return cells.map((value) => Math.round(digit(value)).toString(16)).join('');
}

export function lookOf(sample: Sample): Look {
  const { data, width, height } = sample;
  const count = width * height;
  const stride = data.length / count;
  const light = new Float32Array(count);
  let [reds, greens, blues, chroma, squares, exposed] = [0, 0, 0, 0, 0, 0];
  const lightOf = (red: number, green: number, blue: number) =>
    0.3 * red + 0.59 * green + 0.11 * blue;
  for (let pixel = 0, at = 0; pixel < count; pixel++, at += stride) {
    const red = data[at]!;
    const green = data[at + 1]!;
    const blue = data[at + 2]!;
    const value = (light[pixel] = lightOf(red, green, blue));
    reds += red;
    greens += green;
    blues += blue;
    chroma += Math.max(red, green, blue) - Math.min(red, green, blue);
    squares += value * value;
    if (value > 24 && value < 240) exposed++;
  }
  const brightness = lightOf(reds, greens, blues) / count;
  const contrast = Math.sqrt(Math.max(0, squares / count - brightness ** 2));

  // A shaken camera blurs one axis only.
  const crisp = Math.min(crispness(light, 1, width), crispness(light, width, width));
  const sharp = 0.15 + 0.85 * Math.tanh(Math.max(0, crisp - 0.3));
  // Night shots, receipts and screenshots are mostly near black or near white.
  const lit =
    (0.05 + 0.95 * ramp(brightness, 10, 95)) * (0.15 + 0.85 * ramp(exposed / count, 0.2, 0.9));
  const lively = 0.45 + 0.3 * ramp(chroma / count, 0, 60) + 0.25 * ramp(contrast, 10, 55);
  // A cover is cropped to about 3:2.
  const aspect = width / height / 1.5;
  const fit = 0.5 + 0.5 * Math.min(aspect, 1 / aspect);

  const hex = (sum: number) =>
    Math.round(sum / count)
      .toString(16)
      .padStart(2, '0');
  return {
    color: `#${hex(reds)}${hex(greens)}${hex(blues)}`,
    coverScore: Math.round(1000 * sharp * lit * lively * fit),
    likeness: likenessOf(light, sample),
  };
}
