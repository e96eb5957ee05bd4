// What every part of a picture is drawn with: chance, the light, and SVG shapes as text.

import { randomFrom } from '../random';
import { lightAt, mix } from './light';

export const WIDTH = 1200;
export const HEIGHT = 800;

export type Point = [number, number];
/** The height of the ground at each x. */
export type Ground = (x: number) => number;
export type Colours = readonly [string, ...string[]];
export type Brush = ReturnType<typeof brushFor>;

export function brushFor(seed: string, hour: number) {
  const random = randomFrom(seed);
  const light = lightAt(hour);
  const haze = mix(mix(light.horizon, light.sky, 0.6), light.zenith, light.castShare * 0.7);
  const gradients: string[] = [];

  function gradient(kind: 'linear' | 'radial', stops: [colour: string, opacity?: number][]) {
    const marks = stops.map(
      ([colour, opacity = 1], index) =>
        `<stop offset="${index / (stops.length - 1)}" stop-color="${colour}" stop-opacity="${opacity}"/>`,
    );
    const id = `g${gradients.length}`;
    const down = kind === 'linear' ? 'x2="0" y2="1"' : '';
    gradients.push(`<${kind}Gradient id="${id}" ${down}>${marks.join('')}</${kind}Gradient>`);
    return `url(#${id})`;
  }

  return {
    ...random,
    hour,
    light,
    haze,
    sunX: random.between(0.2, 0.8) * WIDTH,
    gradient,
    gradients,
    /** A colour as it looks in this light, from near (0) to lost in the haze (1). */
    lit: (colour: string, distance = 0) =>
      mix(mix(colour, light.cast, light.castShare), haze, distance),
  };
}

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: Math.round(count) }, (_, index) => draw(index)).join('');

export const shade = (colour: string, share = 0.25) => mix(colour, '#1b2350', share);

export const path = (outline: string, fill: string, opacity = 1) =>
  `<path d="${outline}" fill="${fill}" fill-opacity="${opacity}"/>`;

export const polygon = (points: Point[], fill: string, opacity = 1) =>
  path(`M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`, fill, opacity);

export const stroke = (outline: string, colour: string, width: number, opacity = 1) =>
  `<path d="${outline}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round"/>`;

export const box = (x: number, y: number, width: number, height: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" fill-opacity="${opacity}"/>`;

/** Draws around the origin, then moves and scales. */
export const placed = (x: number, y: number, scale: number, drawing: string) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;
