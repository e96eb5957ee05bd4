// What a picture looks like from afar: its placeholder colour, and how good a cover it would make.

/** The side of the square of RGB pixels that a picture is judged by. */
export const SAMPLE_SIDE = 32;

export type Look = { color: string; /** From 0 to 1000. */ coverScore: number };

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
const share = (value: number, full: number) => Math.max(0, Math.min(1, value / full));

function spread(values: number[]): number {
  const centre = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - centre) ** 2)));
}

export function lookOf(sample: Buffer, size: { width: number; height: number }): Look {
  const pixels = Array.from({ length: sample.length / 3 }, (_, index) => {
    const [red = 0, green = 0, blue = 0] = sample.subarray(index * 3, index * 3 + 3);
    return { red, green, blue };
  });
  const hex = (channel: 'red' | 'green' | 'blue') =>
    Math.round(mean(pixels.map((pixel) => pixel[channel])))
      .toString(16)
      .padStart(2, '0');

  const light = pixels.map(({ red, green, blue }) => 0.3 * red + 0.59 * green + 0.11 * blue);
  const chroma = pixels.map(
    ({ red, green, blue }) => Math.max(red, green, blue) - Math.min(red, green, blue),
  );
  // Night shots, receipts and screenshots are mostly near black or near white.
  const exposure = mean(light.map((value) => (value > 24 && value < 236 ? 1 : 0)));
  const appeal = 0.35 * share(mean(chroma), 70) + 0.3 * share(spread(light), 55) + 0.35 * exposure;
  // A cover is cropped to about 3:2 and drawn as wide as a phone.
  const aspect = size.width / size.height / 1.5;
  const fit = 0.6 * Math.min(aspect, 1 / aspect) + 0.4 * share(size.width, 1000);

  return {
    color: `#${hex('red')}${hex('green')}${hex('blue')}`,
    coverScore: Math.round(1000 * appeal * (0.3 + 0.7 * fit)),
  };
}
