// Houses, towers, boats and other made things.

import { box, oval, path, placed, repeat, shade, stroke, WIDTH } from './brush';
import type { Brush, Colours, Ground } from './brush';
import { mix } from './light';

const LAMP = '#ffd98a';

const pane = (b: Brush, wall: string) =>
  b.chance(b.light.dark * 0.65) ? LAMP : shade(wall, 0.42 - b.light.dark * 0.2);

/** A house 60 wide, standing on the origin. */
export function house(b: Brush, colour: string, floors: number, roof = '#a8482f'): string {
  const wall = b.lit(colour);
  const top = -floors * 24 - 8;
  return (
    box(-30, top, 60, -top + 6, wall) +
    box(18, top, 12, -top + 6, shade(wall, 0.18)) +
    path(
      `M-34 ${top + 1}L${floors > 1 ? -18 : -4} ${top - (floors > 1 ? 14 : 24)}H${floors > 1 ? 18 : 4}L34 ${top + 1}Z`,
      b.lit(roof),
    ) +
    repeat(floors * 2, (index) =>
      box(-21 + (index % 2) * 21, top + 9 + (index >> 1) * 24, 9, 13, pane(b, wall)),
    )
  );
}

export function belfry(b: Brush): string {
  const wall = b.lit('#f3dfb8');
  return (
    box(-17, -170, 34, 176, wall) +
    box(7, -170, 10, 176, shade(wall, 0.18)) +
    path('M-21 -169L0 -222L21 -169Z', b.lit('#3f8f83')) +
    path('M-9 -132v-18a6 6 0 0 1 12 0v18Z', pane(b, wall)) +
    oval(-3, -110, 7, 7, b.lit('#ffffff'))
  );
}

/** Rows of houses from the top of a slope down to `foot`. */
export function houses(b: Brush, ground: Ground, foot: number, colours: Colours): string {
  return repeat(6, (row) => {
    const y = foot - (5 - row) * 44;
    return repeat(WIDTH / 58, (column) => {
      const x = column * 58 + b.between(-8, 8) + (row % 2) * 26;
      if (ground(x) > y - 30 + row * 5 || b.chance(0.2)) return '';
      const drawing =
        row === 2 && b.chance(0.16) ? belfry(b) : house(b, b.pick(colours), b.pick([2, 3, 3]));
      return placed(x, y - b.between(4, 12), b.between(0.78, 0.98), drawing);
    });
  });
}

export function skyline(b: Brush, foot: number, height: number, distance: number): string {
  const centre = b.between(350, 850);
  let x = -20;
  return repeat(26, () => {
    const width = b.between(38, 78);
    const left = x;
    x += width + b.between(-6, 8);
    const tall =
      height * b.between(0.4, 1) * (0.4 + 0.7 * Math.exp(-(((left - centre) / 330) ** 2)));
    const wall = b.lit(b.pick(['#47688f', '#6c8db0', '#35507a', '#c9b9a6', '#5d9ab5']), distance);
    const glass = mix(wall, b.light.horizon, 0.35 - b.light.dark * 0.25);
    const columns = Math.floor((width - 14) / 11);
    const windows = repeat(distance > 0.4 ? 0 : columns * Math.floor((tall - 14) / 16), (index) =>
      box(
        left + 6 + (index % columns) * 11,
        foot - tall + 10 + Math.floor(index / columns) * 16,
        6,
        8,
        b.chance(b.light.dark * 0.5) ? LAMP : glass,
      ),
    );
    const crown = b.chance(0.3)
      ? box(left + width * 0.25, foot - tall - 18, width / 2, 19, wall) +
        box(left + width / 2 - 1.5, foot - tall - 60, 3, 44, wall)
      : '';
    return (
      box(left, foot - tall, width, tall, wall) +
      box(left + width - 9, foot - tall, 9, tall, shade(wall, 0.16)) +
      crown +
      windows
    );
  });
}

export function pagoda(b: Brush): string {
  const [wall, roof] = [b.lit('#d8432f'), b.lit('#2f3a4d')];
  return (
    box(-2, -330, 4, 80, b.lit('#d9a441')) +
    repeat(5, (floor) => {
      const [half, y] = [46 - floor * 5, -floor * 52];
      return (
        box(-half, y - 44, half * 2, 54 - Math.min(floor, 1) * 16, wall) +
        box(-half / 3, y - 30, half / 1.5, 18, b.light.dark > 0.3 ? LAMP : b.lit('#fbeedb')) +
        path(
          `M${-half - 40} ${y - 48}Q${-half} ${y - 46} ${-half + 14} ${y - 64}H${half - 14}Q${half} ${y - 46} ${half + 40} ${y - 48}Q${half + 26} ${y - 36} ${half} ${y - 37}H${-half}Q${-half - 26} ${y - 36} ${-half - 40} ${y - 48}Z`,
          roof,
        )
      );
    })
  );
}

export function lighthouse(b: Brush): string {
  const [white, red] = [b.lit('#ffffff'), b.lit('#d6453d')];
  return (
    oval(
      0,
      -142,
      90,
      90,
      b.gradient('radial', [
        [LAMP, b.light.dark * 0.8],
        [LAMP, 0],
      ]),
    ) +
    path('M-21 8L-13 -130H13L21 8Z', white) +
    path('M-19 -28L-17.5 -54H17.5L19 -28ZM-16 -80L-14.5 -106H14.5L16 -80Z', red) +
    box(-18, -134, 36, 5, red) +
    box(-10, -151, 20, 17, LAMP) +
    path('M-15 -151L0 -167L15 -151Z', red)
  );
}

export const sailboat = (b: Brush) =>
  path('M2 -14V-100Q36 -60 44 -14Z', b.lit('#ffffff')) +
  path('M-3 -14V-84L-36 -14Z', b.lit(b.pick(['#f2efe6', '#e8604c', '#f6c453']))) +
  path('M-44 -9H48L34 5H-32Z', b.lit('#27364f')) +
  oval(0, 9, 52, 3, b.light.horizon, 0.4);

export function stringLights(b: Brush): string {
  const glow = b.gradient('radial', [
    [LAMP, 0.25 + b.light.dark * 0.4],
    [LAMP, 0],
  ]);
  return repeat(3, () => {
    const [left, right, sag] = [b.between(0, 260), b.between(0, 260), b.between(140, 280)];
    const heightAt = (along: number) =>
      left + (right - left) * along + 2 * sag * along * (1 - along);
    const bulbs = repeat(15, (index) => {
      const along = (index + 0.5) / 15;
      return placed(
        along * WIDTH,
        heightAt(along) + 9,
        1,
        oval(0, 0, 36, 36, glow) + oval(0, 0, 6.5, 8.5, b.pick([LAMP, '#fff3cf', '#ffb38a'])),
      );
    });
    return (
      stroke(`M0 ${left}Q600 ${(left + right) / 2 + sag} ${WIDTH} ${right}`, '#1c1a33', 2) + bulbs
    );
  });
}
