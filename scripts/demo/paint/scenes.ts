// Each kind of view, put together from back to front.

import { placed, repeat, WIDTH, type Brush, type Colours, type Ground } from './brush';
import { house, houses, lighthouse, pagoda, sailboat, skyline, stringLights } from './buildings';
import { dune, hill, mesas, range, rolling, water } from './land';
import { broadleaf, cypress, flowers, palm, pine, trees } from './plants';
import { aurora, balloons, fireworks, sky, snowfall } from './sky';

const FIRS: Colours = ['#1f5c4a', '#2a6f52', '#184a42'];
const LEAVES: Colours = ['#4c9a4f', '#6bb153', '#37824d'];
const AUTUMN: Colours = ['#e2582d', '#f29b30', '#c63b2f', '#f4c542'];
const BLOSSOM: Colours = ['#f9b9cf', '#f59ab9', '#fdd9e4'];
const PAINTS: Colours = [
  '#f4b860',
  '#e8705a',
  '#f7e3b5',
  '#f19c99',
  '#7fb7be',
  '#f8d56b',
  '#fff6e8',
];

const standing = (
  b: Brush,
  ground: Ground,
  scale: number,
  drawing: string,
  x = b.between(330, 870),
) => placed(x, ground(x) + 10, scale, drawing);
const boats = (b: Brush, level: number) =>
  repeat(b.between(1, 3), (index) =>
    placed(b.between(200, 1000), level + 50 + index * 70, 0.45 + index * 0.3, sailboat(b)),
  );
const eitherWay = (b: Brush, slope: number) => (b.chance(0.5) ? slope : -slope);

function woods(b: Brush, tree: typeof pine, colours: Colours, floor: string, from = 0) {
  return repeat(4 - from, (index) => {
    const layer = index + from;
    const distance = 0.6 - layer * 0.2;
    const ground = rolling(b, 470 + layer * 95, 34, b.between(-130, 130));
    const stand = {
      tree,
      colours,
      distance,
      count: [60, 40, 20, 7][layer] ?? 0,
      size: 48 * 1.65 ** layer,
    };
    return hill(b, ground, floor, distance) + trees(b, ground, stand);
  });
}

function lake(b: Brush, above = '') {
  const bank = rolling(b, 520, 10);
  const shore =
    range(b, 540, 400, '#6f86ad', 0.3, 3) +
    range(b, 540, 220, '#3f6b78', 0.18) +
    hill(b, bank, '#2f6b4f', 0.1, 540) +
    trees(b, (x) => Math.min(528, bank(x)), {
      tree: pine,
      colours: FIRS,
      count: 70,
      size: 52,
      distance: 0.1,
    });
  const near = rolling(b, 830, 14, eitherWay(b, 260));
  const corner = near(0) < near(WIDTH) ? { to: 260 } : { from: 940 };
  return (
    sky(b, 540) +
    above +
    water(b, 540, b.pick(['#1c9bb0', '#1fb5a8', '#2a6fb0']), shore) +
    shore +
    hill(b, near, '#24523f') +
    trees(b, near, { tree: pine, colours: FIRS, count: 5, size: 300, ...corner })
  );
}

function city(b: Brush, above = '') {
  const towers = skyline(b, 590, 400, 0.55) + skyline(b, 590, 340, 0.05);
  return (
    sky(b, 590) +
    above +
    water(b, 590, '#1f6f9f', towers) +
    towers +
    (b.light.dark < 0.5 ? boats(b, 620) : '')
  );
}

function temple(b: Brush, colours: Colours) {
  const ground = rolling(b, 680, 18);
  return (
    sky(b, 560) +
    range(b, 600, 380, '#6d7fb3', 0.35, 3) +
    hill(b, rolling(b, 560, 30), '#4d7f6d', 0.4) +
    trees(b, ground, { tree: broadleaf, colours, count: 26, size: 130, distance: 0.18 }) +
    hill(b, ground, '#3d6b4b') +
    standing(b, ground, b.between(1.1, 1.4), pagoda(b)) +
    trees(b, () => 830, { tree: broadleaf, colours, count: 16, size: 190 })
  );
}

const canyon = (b: Brush) =>
  mesas(b, 580, 0.75, 0.5) +
  hill(b, rolling(b, 575, 5), '#dd9a62', 0.3) +
  mesas(b, 660, 1.25, 0.05) +
  hill(b, rolling(b, 665, 10), '#d9824a') +
  hill(b, rolling(b, 760, 22), '#9c4a2f');

export const scenes = {
  mountains: (b) =>
    sky(b, 560) +
    range(b, 600, 330, '#7d90b8', 0.55, 3) +
    range(b, 680, 500, b.pick(['#66779f', '#a08377', '#5d7f86']), 0.1, b.pick([2, 3])) +
    hill(b, rolling(b, 640, 16), '#3f7a63', 0.35) +
    woods(b, pine, FIRS, '#5d9a55', 2),
  lake: (b) => lake(b),
  aurora: (b) => lake(b, aurora(b)),
  forest: (b) => sky(b, 480) + range(b, 520, 260, '#5f88a0', 0.6) + woods(b, pine, FIRS, '#2c6650'),
  autumn: (b) =>
    sky(b, 480) + range(b, 520, 280, '#7a76a3', 0.55) + woods(b, broadleaf, AUTUMN, '#b5762f'),
  city: (b) => city(b),
  fireworks: (b) => city(b, fireworks(b)),
  temple: (b) => temple(b, AUTUMN),
  blossom: (b) => temple(b, BLOSSOM),
  canyon: (b) => sky(b, 580) + canyon(b),
  balloons: (b) =>
    sky(b, 580) + `<g transform="translate(0 320) scale(1 0.6)">${canyon(b)}</g>` + balloons(b),
  desert: (b) =>
    sky(b, 520) + repeat(4, (layer) => dune(b, 500 + layer * 85, '#f0a95c', 0.45 - layer * 0.15)),

  snow(b) {
    const ground = rolling(b, 690, 24, b.between(-90, 90));
    return (
      sky(b, 560) +
      range(b, 620, 440, '#8298c2', 0.2, 5) +
      hill(b, rolling(b, 600, 26), '#e3eefa', 0.16) +
      trees(b, ground, { tree: pine, colours: FIRS, count: 22, size: 150, distance: 0.12 }) +
      hill(b, ground, '#ffffff') +
      standing(b, (x) => ground(x) + 22, 2, house(b, '#b8372f', 1, '#5b6f92')) +
      snowfall(b)
    );
  },

  coast(b) {
    const way = eitherWay(b, 1);
    const cliff = (reach: number, top: number, foot: number): Ground => {
      const crest = rolling(b, top, 16);
      return (x) =>
        crest(x) + (foot - top + 60) / (1 + Math.exp((reach - (way > 0 ? x : WIDTH - x)) / 42));
    };
    const at = (x: number) => (way > 0 ? x : WIDTH - x);
    const head = cliff(560, 420, 640);
    return (
      sky(b, 470) +
      water(b, 470, '#0f8fb8') +
      hill(b, cliff(860, 370, 482), '#4f7f86', 0.45, 482) +
      boats(b, 490) +
      hill(b, head, '#4d8a55', 0.05, 640) +
      (b.chance(0.5)
        ? standing(b, head, 1, lighthouse(b), at(390))
        : trees(b, head, {
            tree: cypress,
            colours: FIRS,
            count: 5,
            size: 110,
            from: at(120),
            to: at(420),
          })) +
      standing(b, head, 0.9, house(b, '#ffffff', 1), at(320)) +
      hill(b, cliff(380, 600, 800), '#2c5a45')
    );
  },

  village(b) {
    const slope = rolling(b, 540, 20, eitherWay(b, 640));
    const town =
      hill(b, slope, '#47804f', 0.08, 620) +
      trees(b, (x) => (slope(x) < 560 ? slope(x) : 2000), {
        tree: cypress,
        colours: FIRS,
        count: 22,
        size: 70,
      }) +
      houses(b, slope, 620, PAINTS);
    return (
      sky(b, 540) +
      water(b, 540, '#0f9bb5') +
      hill(b, (x) => slope(x) * 0.7 + 60, '#5b8a8f', 0.5, 542) +
      `<g opacity="0.25" transform="translate(0 1023) scale(1 -0.65)">${town}</g>` +
      town +
      boats(b, 640)
    );
  },

  town(b) {
    const crest = rolling(b, 430, 26);
    const slope: Ground = (x) => crest(x) + ((x - 600) / 46) ** 2;
    return (
      sky(b, 520) +
      hill(b, rolling(b, 470, 40), '#6b8fa0', 0.55) +
      hill(b, slope, '#6f9a52', 0.1) +
      houses(b, slope, 700, PAINTS) +
      hill(b, rolling(b, 715, 12), '#4a7f47') +
      trees(b, () => 810, { tree: broadleaf, colours: LEAVES, count: 14, size: 130 })
    );
  },

  beach(b) {
    const sand = rolling(b, 700, 14, eitherWay(b, 150));
    return (
      sky(b, 480) +
      water(b, 480, '#10bfc4') +
      hill(b, rolling(b, 490, 48), '#3c8a78', 0.4, 482) +
      boats(b, 480) +
      hill(b, (x) => sand(x) - 16 + 5 * Math.sin(x / 38), '#ffffff') +
      hill(b, sand, '#f8dfa8') +
      trees(b, () => 730, {
        tree: palm,
        colours: LEAVES,
        count: 3,
        size: 520,
        ...(sand(0) < sand(WIDTH) ? { from: 80, to: 420 } : { from: 780, to: 1120 }),
      })
    );
  },

  fields: (b) =>
    sky(b, 480) +
    hill(b, rolling(b, 440, 30), '#6f8fae', 0.6) +
    repeat(4, (layer) => {
      const distance = 0.42 - layer * 0.14;
      const ground = rolling(b, 490 + layer * 78, 26, eitherWay(b, 110));
      const from = b.between(0, 800);
      return (
        hill(
          b,
          ground,
          b.pick(layer % 2 ? ['#e6bf52', '#b9c455', '#9b7fd0'] : ['#7fb04f', '#5d9c4b']),
          distance,
        ) +
        (layer === 1 ? standing(b, ground, 1.1, house(b, '#f7e3b5', 2)) : '') +
        trees(b, ground, {
          tree: cypress,
          colours: FIRS,
          count: 7 - layer,
          size: 55 + layer * 42,
          distance,
          from,
          to: from + 400,
        })
      );
    }),

  garden(b) {
    const lawn = rolling(b, 560, 10);
    const colours = b.pick<Colours>([
      ['#ff6b81', '#ffffff', '#ffb3c6'],
      ['#ffd23f', '#ff8c42', '#ffffff'],
      ['#9d7bea', '#ffffff', '#6fa8ff'],
    ]);
    return (
      sky(b, 540) +
      trees(b, lawn, { tree: broadleaf, colours: LEAVES, count: 12, size: 250, distance: 0.25 }) +
      hill(b, lawn, '#79b851') +
      standing(b, (x) => lawn(x) + 14, 2.6, house(b, '#5f9ea8', 1, '#4a4a5a')) +
      flowers(b, colours, 70, 20)
    );
  },

  party: (b) =>
    sky(b, 620) +
    skyline(b, 720, 330, 0.3) +
    hill(b, rolling(b, 720, 6), '#2c4a45') +
    trees(b, () => 800, { tree: broadleaf, colours: FIRS, count: 7, size: 250 }) +
    stringLights(b),
} satisfies Record<string, (b: Brush) => string>;

export type Scene = keyof typeof scenes;
