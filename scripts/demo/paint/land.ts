// Hills, mountains, dunes and water.

import { box, HEIGHT, oval, path, placed, polygon, repeat, shade, stroke, WIDTH } from './brush';
import type { Brush, Ground, Point } from './brush';
import { mix } from './light';

/** Rolling ground around a level. `slope` is how much lower it is on the right than on the left. */
export function rolling(b: Brush, level: number, swell: number, slope = 0): Ground {
  const waves = [1, 2.3, 5.1].map((pace) => ({
    pace: pace / b.between(190, 300),
    phase: b.between(0, 6),
    size: swell / pace ** 1.2,
  }));
  return (x) =>
    waves.reduce(
      (y, { pace, phase, size }) => y + size * Math.sin(x * pace + phase),
      level + slope * (x / WIDTH - 0.5),
    );
}

export function hill(
  b: Brush,
  ground: Ground,
  colour: string,
  distance = 0,
  foot = HEIGHT,
): string {
  const edge = Array.from({ length: WIDTH / 8 + 1 }, (_, step): Point => [
    step * 8,
    Math.min(foot, ground(step * 8)),
  ]);
  const low =
    distance > 0.15 ? b.lit(colour, distance + 0.2) : shade(b.lit(colour, distance), 0.22);
  return polygon(
    [...edge, [WIDTH, foot], [0, foot]],
    b.gradient('linear', [[b.lit(colour, distance)], [low]]),
  );
}

/** One peak, with a face in the sun, a face in shade and perhaps snow. */
function peak(
  b: Brush,
  [x, top]: Point,
  foot: number,
  rock: string,
  distance: number,
  snow: number,
) {
  const height = foot - top;
  const ridge = (spread: number, wobble: number) =>
    Array.from({ length: 9 }, (_, step): Point => [
      x + (spread * height * step) / 8 + (step && b.between(-wobble, wobble) * height),
      top + (height * step) / 8,
    ]);
  const away = x < b.sunX ? -1 : 1;
  const [sunny, shaded, spine] = [
    ridge(-away * b.between(1, 1.4), 0.06),
    ridge(away * b.between(1, 1.4), 0.06),
    ridge(away * 0.1, 0.09),
  ];
  const fade = (colour: string) =>
    b.gradient('linear', [
      [b.lit(colour, distance)],
      [b.lit(colour, distance + 0.08)],
      [b.lit(colour, distance + 0.35)],
    ]);

  const [left = [x, top], right = [x, top]] = [sunny[snow], shaded[snow]];
  const hem = Array.from({ length: 7 }, (_, step): Point => [
    left[0] + ((right[0] - left[0]) * (step + 1)) / 8,
    left[1] + height * (step % 2 ? -0.05 : 0.06) * b.between(0.4, 1.4),
  ]);
  const cap = [...sunny.slice(0, snow + 1), ...hem, ...shaded.slice(0, snow + 1).reverse()];
  const shadow = b.gradient('linear', [
    [shade(b.light.zenith, 0.6), 0.42 - distance * 0.4],
    [shade(b.light.zenith, 0.6), 0.05],
  ]);
  return (
    polygon([...sunny, ...[...shaded].reverse()], fade(rock)) +
    (snow ? polygon(cap, mix(b.lit('#ffffff', distance * 0.5), b.light.horizon, 0.25)) : '') +
    polygon([...spine, ...[...shaded].reverse()], shadow)
  );
}

/** `snow` is how many eighths of each peak are white. */
export function range(
  b: Brush,
  foot: number,
  height: number,
  rock: string,
  distance: number,
  snow = 0,
) {
  const count = Math.round(b.between(3, 5));
  const summits = Array.from({ length: count }, (_, index): Point => [
    ((index + b.between(0.15, 0.85)) / count) * WIDTH,
    foot - height * b.between(0.55, 1),
  ]).sort((one, other) => one[1] - other[1]);
  return summits.map((summit) => peak(b, summit, foot, rock, distance, snow)).join('');
}

export function dune(b: Brush, level: number, colour: string, distance: number): string {
  const [x, rise] = [b.between(200, 1000), b.between(70, 130)];
  const top = level - rise;
  const lee = `C${x + 200} ${top + 25} ${x + 380} ${level + 10} 1500 ${level + 30}V${HEIGHT}`;
  const sand = b.lit(colour, distance);
  return (
    path(
      `M-300 ${level + 30}C${x - 420} ${level} ${x - 200} ${top + 10} ${x} ${top}${lee}H-300Z`,
      b.gradient('linear', [[sand], [mix(sand, '#a8502c', 0.25)]]),
    ) +
    path(
      `M${x} ${top}${lee}H${x + 160}C${x - 160} ${level + 130} ${x + 150} ${level - 10} ${x} ${top}Z`,
      mix(sand, '#5a2a3c', 0.34 - distance * 0.4),
    )
  );
}

export function mesas(b: Brush, foot: number, scale: number, distance: number): string {
  return repeat(3, (index) => {
    const [half, tall] = [b.between(35, 110), b.between(170, 250)];
    const rock = b.lit('#c65a34', distance);
    const side = (way: number) =>
      `L${way * half} ${-tall + 10}L${way * (half + 10)} -95L${way * (half + 60)} -55L${way * (half + 170)} 0`;
    const strata = repeat(3, (line) =>
      stroke(
        `M${-half - 12 - line * 34} ${-88 + line * 24}H${half + 12 + line * 34}`,
        shade(rock, 0.3),
        2,
        0.35,
      ),
    );
    const body = path(
      `M0 0V${-tall}H${-half + 12}${side(-1)}ZM0 0V${-tall}H${half - 12}${side(1)}Z`,
      rock,
    );
    const shadow = path(
      `M${half * 0.7} 0L${half * 0.35} -95L${half * 0.3} ${-tall}H${half - 12}${side(1)}Z`,
      shade(rock, 0.26 - distance * 0.25),
    );
    return placed(
      (index + b.between(0.2, 0.8)) * 400,
      foot,
      scale * b.between(0.7, 1.1),
      body + shadow + strata,
    );
  });
}

/** Water from `level` down, mirroring `shore` and catching the sun. */
export function water(b: Brush, level: number, colour: string, shore = ''): string {
  const deep = mix(b.lit(colour), b.light.zenith, 0.2);
  const surface = b.gradient('linear', [
    [mix(deep, b.light.horizon, 0.55)],
    [mix(deep, b.light.sky, 0.15)],
    [shade(deep, 0.25)],
  ]);
  const glint = (x: number, near: number, tint: string, opacity: number) =>
    oval(
      x,
      level + 4 + near * (HEIGHT - level),
      b.between(8, 30) + near * 55,
      0.9 + near * 1.6,
      tint,
      opacity,
    );
  return [
    box(0, level, WIDTH, HEIGHT - level, surface),
    shore &&
      `<g opacity="0.36" transform="translate(0 ${level * 1.75}) scale(1 -0.75)">${shore}</g>`,
    repeat(60, () => glint(b.between(0, WIDTH), b.between(0, 1) ** 1.5, b.light.horizon, 0.22)),
    repeat(46, () => {
      const near = b.between(0, 1) ** 1.6;
      return glint(
        b.sunX + b.between(-1, 1) * (24 + near * 110),
        near,
        b.light.sun,
        0.25 + b.light.castShare * 0.5,
      );
    }),
  ].join('');
}
