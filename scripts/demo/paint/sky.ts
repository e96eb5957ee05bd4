// The sky, and what is in it.

import { box, oval, path, placed, repeat, stroke, WIDTH, type Brush } from './brush';
import { mix } from './light';

const CLOUD_PUFFS = [
  [26, -24],
  [44, -22],
  [58, 2],
  [38, 10],
  [24, 34],
] as const;

function cloud(b: Brush, horizon: number) {
  const colour = mix(
    mix('#ffffff', b.light.horizon, 0.2 + b.light.castShare),
    b.light.sky,
    b.light.dark * 0.7,
  );
  const puffs = CLOUD_PUFFS.map(([size, drop]) => {
    const radius = size * b.between(0.8, 1.2);
    return `a${radius} ${radius} 0 0 1 ${radius * 1.5} ${drop}`;
  });
  const fill = b.gradient('linear', [
    [colour, 0.95],
    [colour, 0.35],
  ]);
  const scale = b.between(0.45, 1.15);
  return placed(
    b.between(-100, WIDTH),
    b.between(110, horizon * 0.65),
    scale,
    path(`M-140 0${puffs.join('')}Z`, fill),
  );
}

function streak(b: Brush, horizon: number) {
  const [x, y, length] = [b.between(0, WIDTH), b.between(60, horizon * 0.8), b.between(120, 330)];
  const colour = mix(b.light.horizon, '#ffffff', 0.3 - b.light.dark * 0.3);
  return (
    oval(x, y, length, b.between(4, 11), colour, 0.35) +
    oval(x + 70, y + 14, length * 0.6, 4, colour, 0.3)
  );
}

function birds(b: Brush) {
  const [x, y] = [b.between(200, 1000), b.between(120, 260)];
  const wings = stroke('M-12 -4Q-5 -8 0 0Q5 -8 12 -4', b.lit('#2c3a55'), 2, 0.7);
  return repeat(b.between(3, 6), () =>
    placed(x + b.between(-90, 90), y + b.between(-40, 40), b.between(0.6, 1.2), wings),
  );
}

export function sky(b: Brush, horizon: number): string {
  const { zenith, sky: middle, horizon: low, sun, dark } = b.light;
  const isNight = dark > 0.7;
  const height = isNight ? 0.75 : Math.max(0, Math.sin(((b.hour - 5.2) / 14.8) * Math.PI));
  const y = horizon - 70 - height * (horizon - 230);
  const radius = isNight ? 28 : 62 - height * 26;
  const star = () => {
    const size = b.between(0.7, 2);
    return oval(
      b.between(0, WIDTH),
      b.between(0, horizon * 0.85),
      size,
      size,
      '#ffffff',
      b.between(0.2, 0.9),
    );
  };
  return [
    box(0, 0, WIDTH, horizon + 2, b.gradient('linear', [[zenith], [middle], [low]])),
    box(0, horizon, WIDTH, 800, low),
    isNight ? repeat(160 * dark, star) : '',
    oval(
      b.sunX,
      y,
      radius * 6,
      radius * 6,
      b.gradient('radial', [
        [sun, 0.75 - dark * 0.45],
        [sun, 0.16 - dark * 0.1],
        [sun, 0],
      ]),
    ),
    oval(b.sunX, y, radius, radius, sun),
    b.light.castShare < 0.2
      ? repeat(b.between(1, 4), () => cloud(b, horizon))
      : repeat(isNight ? 1 : 5, () => streak(b, horizon)),
    dark < 0.5 && b.chance(0.4) ? birds(b) : '',
  ].join('');
}

export function aurora(b: Brush): string {
  return repeat(3, (band) => {
    const colour = band === 1 ? '#7be0ff' : '#4dffb0';
    const fill = b.gradient('linear', [
      ['#a05cff', 0],
      [colour, 0.14],
      [colour, 0.5],
      [colour, 0],
    ]);
    const [base, phase, wave] = [b.between(200, 380), b.between(0, 6), b.between(130, 260)];
    return repeat(WIDTH / 6, (column) => {
      const x = column * 6;
      const tall = 200 + 60 * Math.sin(x / 47 + phase) + b.between(0, 26);
      return box(x, base + 75 * Math.sin(x / wave + phase) - tall * 0.72, 6, tall, fill);
    });
  });
}

export function balloons(b: Brush): string {
  return repeat(7, (index) => {
    const colour = b.lit(
      b.pick(['#e4572e', '#f3a712', '#2e86ab', '#d1495b', '#3fa67a']),
      0.4 - index * 0.06,
    );
    const envelope = (r: number) =>
      `M0 -50C${r * 1.4} -50 ${r * 1.3} 5 ${r * 0.2} 42H${-r * 0.2}C${-r * 1.3} 5 ${-r * 1.4} -50 0 -50Z`;
    const drawing =
      path(envelope(44), colour) +
      path(envelope(27), b.lit('#fff3da', 0.1)) +
      path(envelope(11), colour) +
      stroke('M-8 42L-5 54M8 42L5 54', b.lit('#5b3a29'), 1) +
      box(-6, 53, 12, 9, b.lit('#5b3a29'));
    return placed(
      ((index * 0.43 + b.between(0, 0.12)) % 1) * 1000 + 100,
      b.between(220, 460),
      0.4 + index * 0.22,
      drawing,
    );
  });
}

export function fireworks(b: Brush): string {
  return repeat(4, (index) => {
    const colour = b.pick(['#ffd166', '#ff7b9c', '#7bdff2', '#ffffff']);
    const rays = repeat(28, (ray) => {
      const [dx, dy] = [Math.cos(ray * 0.2244), Math.sin(ray * 0.2244)];
      const far = b.between(75, 105);
      return (
        stroke(`M${dx * 30} ${dy * 30}L${dx * far} ${dy * far}`, colour, 1.6, 0.7) +
        oval(dx * (far + 9), dy * (far + 9), 2.4, 2.4, colour)
      );
    });
    const glow = oval(
      0,
      0,
      150,
      150,
      b.gradient('radial', [
        [colour, 0.3],
        [colour, 0],
      ]),
    );
    return placed(
      200 + index * 260 + b.between(-60, 60),
      b.between(120, 280),
      b.between(0.6, 1.2),
      glow + rays,
    );
  });
}

export const snowfall = (b: Brush) =>
  repeat(140, () => {
    const size = b.between(1.2, 3.6);
    return oval(b.between(0, WIDTH), b.between(0, 800), size, size, '#ffffff', b.between(0.4, 0.9));
  });
