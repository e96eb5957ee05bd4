// Trees and flowers.

import { box, oval, path, placed, repeat, shade, stroke, WIDTH } from './brush';
import type { Brush, Colours, Ground } from './brush';
import { mix } from './light';

/** Draws one tree, 100 high, standing on the origin. */
type Tree = (b: Brush, colour: string) => string;

export const pine: Tree = (_, colour) => {
  const half = (way: number) =>
    `M0 -100L${way * 11} -72H${way * 6}L${way * 18} -44H${way * 10}L${way * 25} -12H${way * 2}V4H0Z`;
  return path(half(-1) + half(1), colour) + path(half(1), shade(colour, 0.16));
};

export const cypress: Tree = (_, colour) =>
  path('M0 -100C13 -70 15 -20 4 3H-4C-15 -20 -13 -70 0 -100Z', colour) +
  path('M0 -100C13 -70 15 -20 4 3H1Z', shade(colour, 0.2));

export const broadleaf: Tree = (b, colour) =>
  box(-2.5, -45, 5, 50, shade(colour, 0.6)) +
  oval(12, -48, 25, 21, shade(colour, 0.14)) +
  oval(-15, -52, 22, 20, shade(colour, 0.07)) +
  oval(b.between(-4, 4), -73, 25, 25, colour) +
  oval(-8, -80, 12, 11, mix(colour, '#ffffff', 0.1));

export const palm: Tree = (b, colour) => {
  const lean = b.between(-24, 24);
  const fronds = repeat(9, (index) => {
    const angle = -3.6 + index * 0.51 + b.between(-0.1, 0.1);
    const [x, y] = [Math.cos(angle) * 36, Math.sin(angle) * 24 + 8];
    return path(
      `M0 0Q${x * 0.55} ${y * 0.5 - 17} ${x} ${y}Q${x * 0.5} ${y * 0.5 - 6} 0 0Z`,
      shade(colour, (index % 2) * 0.2),
    );
  });
  return (
    path(`M-2.4 4Q-2 -50 ${lean - 1} -86H${lean + 1}Q2 -50 2.4 4Z`, b.lit('#6b4a35')) +
    placed(lean, -86, 1, fronds)
  );
};

type Stand = {
  tree: Tree;
  colours: Colours;
  count: number;
  size: number;
  distance?: number;
  from?: number;
  to?: number;
};

export function trees(b: Brush, ground: Ground, stand: Stand): string {
  const { tree, colours, count, size, distance = 0, from = 0, to = WIDTH } = stand;
  return repeat(count, () => {
    const x = b.between(from, to);
    const drawing = tree(b, b.lit(b.pick(colours), distance));
    return placed(
      x,
      ground(x) + size * b.between(0.02, 0.16),
      (size * b.between(0.65, 1.15)) / 100,
      drawing,
    );
  });
}

export function flowers(b: Brush, colours: Colours, count: number, size: number): string {
  return repeat(count, (index) => {
    const near = index / count;
    const [x, y] = [b.between(0, WIDTH), 640 + near * 120 - b.between(0, size * 5)];
    const petal = b.lit(b.pick(colours));
    const green = b.lit(b.pick(['#2f7d4a', '#4b9a4e']));
    const head = repeat(6, (turn) =>
      oval(Math.cos(turn * 1.047) * 0.62, Math.sin(turn * 1.047) * 0.56, 0.46, 0.44, petal),
    );
    return (
      stroke(`M${x} ${y}q${b.between(-14, 14)} ${size * 4} 0 ${size * 9}`, green, size / 7) +
      path(
        `M${x} ${y + size * 4}q${size * 0.4} ${-size * 1.6} ${size * 1.6} ${-size * 1.6}q0 ${size * 1.3} ${-size * 1.6} ${size * 1.6}Z`,
        green,
      ) +
      placed(x, y, size * (0.55 + near * 0.7), head + oval(0, 0, 0.33, 0.33, b.lit('#ffcf3f')))
    );
  });
}
