// Pictures with detail in them, and ways to spoil one.

import sharp, { type Sharp } from 'sharp';

/** A street of coloured houses, another for each number. */
export async function scene(number: number, spoil = (image: Sharp) => image) {
  const houses = Array.from({ length: 30 }, (_, at) => {
    const [x, y] = [(at * 53 * number) % 380, (at * at * 7 + number * 90) % 250];
    return `<rect x="${x}" y="${y}" width="45" height="60" fill="hsl(${at * 47},60%,${25 + ((at * number * 13) % 50)}%)"/>`;
  });
  const svg = `<svg width="400" height="280"><rect width="400" height="280" fill="#9bd"/>${houses.join('')}</svg>`;
  return spoil(sharp(await sharp(Buffer.from(svg)).jpeg().toBuffer()))
    .jpeg()
    .toBuffer();
}

export const dark = (image: Sharp) => image.linear(0.15, 0);
export const blurred = (image: Sharp) => image.blur(3);
