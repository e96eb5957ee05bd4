import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { along, propose, taken, TOWNS, undated, type Town } from '../../test/proposals';
import { DAY } from '../units';
import { findTrips, type ProposalPhoto } from '.';

/** Day 0 is 1 January 2025. */
const on = (day: number) =>
  new Date(Date.UTC(2025, 0, 1, 10) + day * DAY).toISOString().slice(0, 16);
const stay = (town: Town | null, first: number, days: number, perDay = 10) =>
  Array.from({ length: days }, (_, day) => taken(town, on(first + day), perDay)).flat();
const weekly = (town: Town, first: number, weeks: number) =>
  Array.from({ length: weeks }, (_, week) => taken(town, on(first + week * 7), 2)).flat();
const found = (...parts: ProposalPhoto[][]) =>
  findTrips(parts.flat()).map(
    ({ kind, photos }) => `${propose(photos, { kind }).title} (${photos.length})`,
  );

describe('a camera roll', () => {
  test('gives a trail for each time away, and one for the days at home', () => {
    const [italy, prague] = [
      [...stay('Genoa', 92, 2), ...stay('Rome', 94, 3)],
      stay('Prague', 226, 2),
    ];
    expect(found(weekly('Berlin', 0, 50), taken('Potsdam', on(30), 12), italy, prague)).toEqual([
      'Genoa and Rome, April 2025 (50)',
      'Prague, August 2025 (20)',
      'At home in Berlin, 2025 (112)',
    ]);
  });

  test('parts two weekends in a row, and keeps a stray photo from afar at home', () => {
    const home = [...weekly('Berlin', 0, 8), ...weekly('Berlin', 80, 8)];
    const trips = [...stay('Prague', 59, 2), ...stay('Ludlow', 66, 2)];
    expect(found(home, trips, taken('Tokyo', on(17)))).toEqual([
      'Prague, March 2025 (20)',
      'Ludlow, March 2025 (20)',
      'At home in Berlin, 2025 (33)',
    ]);
  });

  test('follows a move, and counts visits to the parents as trips', () => {
    const visits = [10, 45, 80, 115].flatMap((day) => stay('Prague', day, 2, 3));
    const kinds = findTrips([...weekly('Berlin', 0, 26), ...weekly('Vienna', 200, 26), ...visits]);
    expect(kinds.map(({ kind, photos }) => `${kind} ${photos.length}`)).toEqual([
      ...Array<string>(4).fill('trip 6'),
      'home 104',
    ]);
  });

  test('of holidays alone is parted by its pauses, also without positions', () => {
    expect(found(stay('Rome', 0, 3), stay(null, 100, 2), stay('Rome', 200, 3), undated(2))).toEqual(
      [
        'Rome, January 2025 (30)',
        '11 Apr–12 Apr 2025 (20)',
        'Rome, July 2025 (30)',
        'Undated photos (2)',
      ],
    );
  });

  test('gives an undated photo to the trip that its name points to', () => {
    const named = undated(1, { nameTime: '2025-01-02' });
    expect(found(stay('Rome', 0, 3), stay('Tokyo', 100, 2), named)[0]).toMatch('(31)');
  });

  test('loses no photo and repeats none, in any order', () => {
    const town = fc.option(fc.constantFrom(...(Object.keys(TOWNS) as Town[])));
    const stays = fc.array(fc.tuple(town, fc.nat(400), fc.nat(4), fc.nat(9)), { maxLength: 12 });
    fc.assert(
      fc.property(stays, (all) => {
        const photos = [...weekly('Berlin', 0, 20), ...all.flatMap((one) => stay(...one))];
        const trips = findTrips(photos);
        const ids = (trips.length > 0 ? trips.flatMap((trip) => trip.photos) : photos).map(
          (p) => p.id,
        );
        expect(ids.sort()).toEqual(photos.map(({ id }) => id).sort());
        expect(findTrips(photos.toReversed())).toEqual(trips);
      }),
      { seed: 16, numRuns: 60 },
    );
  });
});

describe('one trail stays one', () => {
  const hub = (['Kyoto', 'Hiroshima', 'Nagoya', 'Hobart'] as const).flatMap((town, index) => [
    ...stay('Tokyo', index * 20, 2),
    ...stay(town, index * 20 + 2, 18, 2),
  ]);
  test.each([
    ['a tour with a week unphotographed', [...stay('Rome', 0, 4), ...stay('Vienna', 11, 4)]],
    [
      'five weeks in one city',
      [...stay('Tokyo', 0, 20), ...stay('Kyoto', 20, 2), ...stay('Tokyo', 22, 13)],
    ],
    ['a year in a garden', weekly('Ludlow', 0, 52)],
    ['a tour that keeps passing through one city', hub],
  ])('%s', (_, photos) => {
    expect(findTrips(photos)).toEqual([]);
  });
});

describe('names and layers', () => {
  test('a tour is named for its countries, and the days at home for nothing', () => {
    const photos = [
      ...stay('Ludlow', 58, 2, 2),
      ...stay('Berlin', 60, 2, 7),
      ...stay('Potsdam', 62, 1, 7),
      ...stay('Prague', 63, 2, 7),
      ...stay('Vienna', 65, 3, 7),
    ];
    expect(propose(photos)).toMatchObject({
      title: 'Germany, Czechia and Austria, March 2025',
      lines: [
        'Before the trip: 28 Feb–1 Mar 2025 (4)',
        'Germany: Berlin (14); Potsdam (7)',
        'Czechia: Prague (14)',
        'Austria: Vienna (21)',
      ],
    });
  });

  test('a day over the border is no stage of its own', () => {
    const photos = [
      ...stay('Berlin', 0, 2, 4),
      ...stay('Prague', 2, 1, 4),
      ...stay('Berlin', 3, 1, 4),
    ];
    expect(propose(photos).lines).toEqual(['Berlin and Prague: Berlin (12); Prague (4)']);
  });

  test('a walk is one album whichever villages it passes, and a drive names nothing', () => {
    const walk = along('Vernazza', '2025-07-12T10:00', 16, 8, 500);
    const drive = along('Genoa', '2025-07-13T09:30', 24, 0.5, 600).slice(1);
    const photos = [...walk, ...taken('Genoa', '2025-07-13T09:00', 4, 9.9), ...drive];
    expect(propose(photos).subTrails[0].albums.map(({ title }) => title)).toEqual([
      'Vernazza to Village 3',
      'Genoa',
    ]);
  });

  test('no album is named only after a province or a country', () => {
    const far = (day: number, place: ProposalPhoto['place']) =>
      stay('Rome', day, 1, 4).map((photo) => ({ ...photo, lat: 42 + day, place }));
    const photos = [
      ...far(0, { name: 'Lazio', region: null, country: 'Italy' }),
      ...far(1, { name: 'Italy', region: null, country: null }),
    ];
    const albums = propose(photos).subTrails.flatMap((subTrail) => subTrail.albums);
    expect(albums.map(({ title }) => title)).toEqual(['Lazio, Wed 1 Jan', 'Thursday 2 January']);
  });

  test('a town without a region is a town', () => {
    const inTown = (day: number, place: ProposalPhoto['place']) =>
      stay('Tokyo', day, 1, 4).map((photo) => ({ ...photo, lat: day / 10, place }));
    const photos = [
      ...inTown(0, { name: 'Singapore', region: null, country: 'Singapore' }),
      ...inTown(1, { name: 'Woodlands', region: null, country: 'Singapore', isTown: true }),
    ];
    expect(propose(photos).lines).toEqual([
      'Singapore and Woodlands: Singapore (4); Woodlands (4)',
    ]);
  });
});
