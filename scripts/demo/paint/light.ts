// The colours of the sky and the cast of the light at each hour.

export type Light = {
  zenith: string;
  sky: string;
  horizon: string;
  sun: string;
  /** What the light tints the land with, and how strongly. */
  cast: string;
  castShare: number;
  /** 0 by day, 1 at night. */
  dark: number;
};

const light = (colours: string, castShare: number, dark: number): Light => {
  const [zenith = '', sky = '', horizon = '', sun = '', cast = ''] = colours.split(' ');
  return { zenith, sky, horizon, sun, cast, castShare, dark };
};

const NIGHT = light('#070d2b #14224f #31477f #f4f1dc #0d1636', 0.76, 1);
const HOURS: [number, Light][] = [
  [4, NIGHT],
  [6, light('#4a5fa8 #d895b3 #ffd6a0 #fff3d0 #5b4579', 0.36, 0.25)],
  [8, light('#4f9be0 #a9d5f0 #ffeccb #fffbe8 #ffd9a0', 0.08, 0)],
  [12, light('#2380d6 #6fbdf0 #d8f1fb #ffffff #ffffff', 0, 0)],
  [16, light('#3a8fd0 #93cde6 #fbf0d0 #fffbe6 #ffcf80', 0.08, 0)],
  [18, light('#5f8fc7 #f6c592 #ffdf8f #fff7d6 #c8663a', 0.24, 0)],
  [19.3, light('#51468f #ee7b77 #ffc46b #fff0b8 #53234f', 0.48, 0.4)],
  [20.5, light('#171f5c #55449a #f08d88 #ffe9d0 #221a4d', 0.64, 0.85)],
  [22, NIGHT],
];

export function mix(from: string, to: string, share: number): string {
  const channel = (at: number) => {
    const [a = 0, b = 0] = [from, to].map((colour) => parseInt(colour.slice(at, at + 2), 16));
    return Math.round(a + (b - a) * share)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${[1, 3, 5].map(channel).join('')}`;
}

export function lightAt(hour: number): Light {
  const index = HOURS.findIndex(([from]) => from > hour);
  const [before, after] = [HOURS[index - 1], HOURS[index]];
  if (!before || !after) return NIGHT;
  const share = (hour - before[0]) / (after[0] - before[0]);
  const colour = (key: 'zenith' | 'sky' | 'horizon' | 'sun' | 'cast') =>
    mix(before[1][key], after[1][key], share);
  const amount = (key: 'castShare' | 'dark') =>
    before[1][key] + (after[1][key] - before[1][key]) * share;
  return {
    zenith: colour('zenith'),
    sky: colour('sky'),
    horizon: colour('horizon'),
    sun: colour('sun'),
    cast: colour('cast'),
    castShare: amount('castShare'),
    dark: amount('dark'),
  };
}
