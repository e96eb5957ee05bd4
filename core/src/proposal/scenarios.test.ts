import { describe, expect, test } from 'vitest';
import { propose, taken, undated, type Town } from '../../test/proposals';
import type { ProposalPhoto } from '.';

const may = (day: number, time = '10:00') => `2026-05-${String(day).padStart(2, '0')}T${time}`;

const TOUR = `Tokyo Tokyo Tokyo Hakone Hakone Kyoto Kyoto Nara Kyoto Osaka Hiroshima Hiroshima Tokyo Tokyo`;
const tour = (perDay: number) =>
  TOUR.split(' ').flatMap((town, day) => taken(town as Town, may(day + 1), perDay));

const garden = (town: Town | null, months = 12) =>
  Array.from({ length: months * 2 }, (_, index) => {
    const date = new Date(Date.UTC(2025, Math.floor(index / 2), index % 2 ? 17 : 3, 11));
    return taken(town, date.toISOString().slice(0, 16), 2);
  }).flat();

describe('a two-week tour', () => {
  test('has an album for each stay and a sub-trail for each stage', () => {
    const fromTheTrain = taken('Nagoya', may(6, '08:00'));
    expect(propose([...tour(4), ...fromTheTrain])).toMatchObject({
      grouping: 'place',
      title: 'Japan, May 2026',
      lines: [
        'Tokyo and Hakone: Tokyo (12); Hakone (8)',
        'Kyoto to Osaka: Kyoto (13); Nara (4); Osaka (4)',
        'Hiroshima: Hiroshima (8)',
        'Tokyo: Back in Tokyo (8)',
      ],
    });
  });

  test('gives each full day of a stay its own album', () => {
    expect(propose(tour(30)).lines[1]).toBe(
      'Kyoto to Osaka: Kyoto, Wed 6 May (30); Kyoto, Thu 7 May (30); Nara (30); Kyoto, Sat 9 May (30); Osaka (30)',
    );
  });

  test('can be grouped by day or by month instead', () => {
    const byDay = propose(tour(4), { grouping: 'day' });
    expect(byDay.subTrails.map(({ albums }) => albums.length)).toEqual([7, 7]);
    expect(byDay.subTrails[0].albums[3].title).toBe('Hakone, Mon 4 May');
    expect(propose(tour(4), { grouping: 'month' }).lines).toEqual(['May 2026: May (56)']);
  });
});

describe('a party', () => {
  test('is one album, past midnight, across the town border and with the chat photos', () => {
    const photos = [
      ...taken('Berlin', may(9, '20:00'), 16, 20),
      ...taken('Potsdam', may(10, '02:00'), 3, 90),
      ...undated(5),
    ];
    expect(propose(photos)).toMatchObject({
      title: 'An evening in Berlin, 9 May 2026',
      lines: ['Berlin: Saturday evening (24)'],
    });
  });

  test('ends before the next breakfast', () => {
    const photos = [...taken(null, may(9, '22:00'), 5, 45), ...taken(null, may(10, '09:00'), 2)];
    expect(propose(photos).subTrails[0].albums.map(({ title }) => title)).toEqual([
      'Saturday 9 May',
      'Sunday 10 May',
    ]);
  });

  test('is not what a start before sunrise continues', () => {
    const photos = [
      ...taken('Rome', may(9, '20:00'), 2),
      ...taken('Rome', may(10, '03:30'), 4, 60),
    ];
    expect(propose(photos).lines).toEqual(['Rome: Saturday 9 May (2); Sunday 10 May (4)']);
  });
});

describe('a year in one garden', () => {
  test('is months within seasons', () => {
    expect(propose(garden('Ludlow'))).toMatchObject({
      grouping: 'month',
      title: 'A year in Ludlow, 2025',
      lines: [
        'Winter 2024–25: January (4); February (4)',
        'Spring 2025: March (4); April (4); May (4)',
        'Summer 2025: June (4); July (4); August (4)',
        'Autumn 2025: September (4); October (4); November (4)',
        'Winter 2025–26: December (4)',
      ],
    });
  });

  test('follows the seasons of its hemisphere, and names none without a place', () => {
    expect(propose(garden('Hobart')).subTrails[2].title).toBe('Winter 2025');
    expect(propose(garden(null)).subTrails[2].title).toBe('June–August 2025');
  });

  test('stays a year at home with a holiday in it', () => {
    const holiday = taken('Rome', '2025-07-06T09:00', 200, 40);
    expect(propose([...garden('Ludlow'), ...holiday])).toMatchObject({
      grouping: 'month',
      title: 'A year in Ludlow, 2025',
    });
  });

  test('is gathered in years when it goes on', () => {
    const { title, subTrails } = propose(garden('Ludlow', 30));
    expect(title).toBe('Ludlow, 2025–2027');
    expect(subTrails.map((subTrail) => subTrail.title)).toEqual(['2025', '2026', '2027']);
  });
});

test('photos from a camera without GPS join the phone photos taken around them', () => {
  const photos = [
    ...taken('Vernazza', may(5, '08:00'), 5),
    ...taken(null, may(5, '08:05'), 4),
    ...taken('Manarola', may(5, '12:00'), 6),
    ...taken(null, may(5, '13:00'), 3),
  ];
  expect(propose(photos).lines).toEqual(['Vernazza and Manarola: Vernazza (9); Manarola (9)']);
});

describe('undated photos', () => {
  const trip = [...taken('Genoa', may(3), 4), ...taken('Portofino', may(4), 3)];

  test('get an album of their own, and leave the title alone', () => {
    expect(propose([...undated(2), ...trip])).toMatchObject({
      title: 'Genoa and Portofino, May 2026',
      lines: ['Genoa and Portofino: Genoa (4); Portofino (3)', 'More photos: Undated photos (2)'],
    });
  });

  test.each([
    ['the date in their name', { nameTime: '2026-05-04' }],
    ['their position', { lat: 44.301, lng: 9.211 }],
    ['a file date during the visit', { takenAt: trip[5].takenAt }],
  ])('follow %s', (_, clue) => {
    expect(propose([...trip, ...undated(2, clue)]).lines).toEqual([
      'Genoa and Portofino: Genoa (4); Portofino (5)',
    ]);
  });

  test('make a trail on their own', () => {
    expect(propose(undated(3))).toMatchObject({
      title: 'New trail',
      lines: ['Photos: Undated photos (3)'],
    });
  });
});

test('a single photo makes a whole trail', () => {
  expect(propose(taken('Rome', may(3)))).toMatchObject({
    title: 'Rome, 3 May 2026',
    lines: ['Rome: Sunday morning (1)'],
  });
});

test('a trail is named after the smallest area that holds it', () => {
  const titleOf = (...towns: Town[]) =>
    propose(towns.flatMap((town, day) => taken(town, may(day + 1), 3))).title;
  expect(titleOf('Rome', 'Rome')).toBe('Rome, May 2026');
  expect(titleOf('Genoa', 'Portofino', 'Vernazza')).toBe('Liguria, May 2026');
  expect(titleOf('Genoa', 'Portofino', 'Rome')).toBe('Italy, May 2026');
  expect(titleOf('Berlin', 'Potsdam', 'Prague')).toBe('Germany and Czechia, May 2026');
  expect(titleOf('Berlin', 'Prague', 'Vienna')).toBe('Germany, Czechia and Austria, May 2026');
});

test('a town names an album rather than the open country around it', () => {
  const inTheHills = (photo: ProposalPhoto) => ({
    ...photo,
    lat: 44.5,
    place: { name: 'Liguria', region: null, country: 'Italy' },
  });
  const photos = [
    ...taken('Genoa', may(3, '09:00')).map(inTheHills),
    ...taken('Genoa', may(3, '13:00')),
    ...taken('Vernazza', may(4), 2),
  ];
  expect(propose(photos)).toMatchObject({
    title: 'Liguria, May 2026',
    lines: ['Genoa and Vernazza: Genoa (2); Vernazza (2)'],
  });
});

test('stray photos from many years and countries are not called a journey', () => {
  const towns: Town[] = ['Rome', 'Tokyo', 'Berlin', 'Hobart', 'Prague', 'Vienna'];
  const photos = towns.flatMap((town, index) =>
    taken(town, `${2020 + (index >> 1)}-0${index + 1}-10T12:00`),
  );
  const { title, subTrails } = propose(photos);
  expect(title).toBe('Photos, 2020–2022');
  expect(subTrails.map(({ albums }) => albums.length)).toEqual([2, 2, 2]);
});

test('a walk that ends at five is an afternoon', () => {
  expect(propose(taken('Rome', may(6, '16:20'), 5)).lines).toEqual([
    'Rome: Wednesday afternoon (5)',
  ]);
});

test('one spot on the border of two towns has one name', () => {
  const [first, ...rest] = taken('Vernazza', may(5), 3);
  const across = { ...first, lng: first.lng + 0.001, place: { ...first.place, name: 'Corniglia' } };
  expect(propose([...rest, { ...across, takenAt: rest[1].takenAt + 1 }]).title).toBe(
    'Vernazza, 5 May 2026',
  );
});
