import { describe, expect, test } from 'vitest';
import { propose, taken, undated } from '../../test/proposals';
import { editPlan, type FilingTarget, type ProposalPhoto } from '.';

const into = (albumId: string, photos: ProposalPhoto[]) =>
  photos.map((photo) => ({ ...photo, albumId }));
const layer = (title: string) => ({ id: title, title });

const coast: FilingTarget = {
  mayAdd: 'subTrails',
  subTrails: [
    { ...layer('West'), albums: [layer('Old port'), layer('Boat trip')] },
    { ...layer('East'), albums: [layer('Cliff path')] },
  ],
  photos: [
    ...into('Old port', taken('Genoa', '2026-05-03T10:00', 6)),
    ...into('Boat trip', taken('Genoa', '2026-05-03T16:00', 6)),
    ...into('Cliff path', taken('Vernazza', '2026-05-05T09:00', 6)),
  ],
};

describe('adding to a trail', () => {
  test('files each photo beside those taken at the same time and place', () => {
    const photos = [
      ...taken('Genoa', '2026-05-03T11:30', 2),
      ...taken(null, '2026-05-03T15:30'),
      ...taken('Vernazza', '2026-05-05T18:00', 3),
    ];
    expect(propose(photos, { target: coast }).lines).toEqual([
      'West: Old port (2); Boat trip (1)',
      'East: Cliff path (3)',
    ]);
  });

  test('proposes new layers for the rest, in time order', () => {
    const photos = [
      ...taken('Manarola', '2026-05-05T14:00', 4),
      ...taken('Berlin', '2026-04-20T12:00', 3),
    ];
    const { lines, subTrails } = propose(photos, { target: coast });
    expect(lines).toEqual(['Germany: Berlin (3)', 'East: Manarola (4)']);
    expect(subTrails[2].albums.map(({ title }) => title)).toEqual(['Cliff path', 'Manarola']);
  });

  test('tells apart two people who were in different towns at once', () => {
    expect(propose(taken('Rome', '2026-05-05T09:05', 4), { target: coast }).lines).toEqual([
      'East: Rome (4)',
    ]);
  });

  test('puts a photo into an album that spans its date, unless it was taken elsewhere', () => {
    const target: FilingTarget = {
      mayAdd: 'subTrails',
      subTrails: [{ ...layer('Home'), albums: [layer('Roses')] }],
      photos: into('Roses', [
        ...taken('Ludlow', '2025-03-01T10:00'),
        ...taken('Ludlow', '2025-09-01T10:00'),
      ]),
    };
    expect(propose(taken('Ludlow', '2025-06-01T10:00'), { target }).lines).toEqual([
      'Home: Roses (1)',
    ]);
    expect(propose(taken('Rome', '2025-06-01T10:00'), { target }).lines[0]).not.toContain('Roses');
  });

  test('keeps to the sub-trail that it was asked to add to', () => {
    const target = { ...coast, mayAdd: 'albums' as const, subTrails: coast.subTrails.slice(1) };
    const photos = [...taken('Berlin', '2026-08-01T12:00', 3), ...undated(1)];
    expect(propose(photos, { target }).lines[0]).toMatch(/^East: Berlin \(3\)/);
    expect(propose(photos, { target }).subTrails).toHaveLength(1);
  });

  test('gives a co-editor the nearest of their albums, and no new one', () => {
    const photos = [...taken('Rome', '2026-05-09T12:00', 3), ...undated(1)];
    expect(propose(photos, { target: { ...coast, mayAdd: 'nothing' } }).lines).toEqual([
      'East: Cliff path (4)',
    ]);
  });

  test('fills albums that were made by hand and are still empty', () => {
    const byHand = (...titles: string[]): FilingTarget => ({
      mayAdd: 'subTrails',
      photos: [],
      subTrails: [{ ...layer('Day 1'), albums: titles.map(layer) }],
    });
    const genoa = taken('Genoa', '2026-05-03T10:00', 3);
    const rome = taken('Rome', '2026-05-04T10:00', 3);
    expect(propose(genoa, { target: byHand('Beach') }).lines).toEqual(['Day 1: Beach (3)']);
    expect(propose([...genoa, ...rome], { target: byHand('rome', 'genoa') }).lines).toEqual([
      'Day 1: rome (3); genoa (3)',
    ]);
  });

  test('files again the photos whose album was deleted meanwhile', () => {
    const photos = taken('Vernazza', '2026-05-05T18:00', 3);
    const kept = propose(photos, { target: coast }).plan;
    const target = {
      ...coast,
      subTrails: coast.subTrails.slice(0, 1),
      photos: coast.photos.slice(0, 12),
    };
    expect(propose(photos, { target, kept }).lines).toEqual(['West: Vernazza (3)']);
  });
});

describe('later photos', () => {
  const trailOf = (title: string, photos: ProposalPhoto[]): FilingTarget => ({
    mayAdd: 'subTrails',
    subTrails: [{ ...layer('Italy'), albums: [layer('Genoa'), layer(title)] }],
    photos: [...into('Genoa', taken('Genoa', '2026-05-15T10:00', 9)), ...into(title, photos)],
  });

  test('from later days of a stay get an album a day, however few they are', () => {
    const target = trailOf('Rome, Sun 17 May', taken('Rome', '2026-05-17T10:00', 9));
    const on = (...days: number[]) =>
      days.flatMap((day) => taken('Rome', `2026-05-${day}T15:00`, 2));
    expect(propose(on(17, 18, 19), { target }).lines).toEqual([
      'Italy: Rome, Sun 17 May (2); Rome, Mon 18 May (2); Rome, Tue 19 May (2)',
    ]);
    expect(propose(on(18), { target }).lines).toEqual(['Italy: Rome, Mon 18 May (2)']);
  });

  test('from far away start a sub-trail, unless that is named for their country', () => {
    const rome = taken('Rome', '2026-05-06T12:00', 3);
    expect(propose(rome, { target: coast }).lines).toEqual(['Rome: Rome (3)']);
    const target = trailOf('Portofino', taken('Portofino', '2026-05-16T10:00', 3));
    expect(propose(taken('Rome', '2026-05-17T12:00'), { target }).lines).toEqual([
      'Italy: Rome (1)',
    ]);
  });

  test('from the evening stay out of an album that we named after the morning', () => {
    const morning = into('Monday morning', taken('Rome', '2026-05-04T09:00', 6));
    const subTrails = [{ ...layer('Rome'), albums: [layer('Monday morning')] }];
    const photos = [...taken('Rome', '2026-05-04T11:00'), ...taken('Rome', '2026-05-04T19:00', 3)];
    expect(propose(photos, { target: { ...coast, subTrails, photos: morning } }).lines).toEqual([
      'Rome: Monday morning (1); Monday evening (3)',
    ]);
  });

  test('join their month in a trail of months', () => {
    const months = ['January', 'February', 'March'];
    const target: FilingTarget = {
      mayAdd: 'subTrails',
      subTrails: [{ ...layer('Garden'), albums: months.map(layer) }],
      photos: months.flatMap((id, index) =>
        into(id, taken('Ludlow', `2025-0${index + 1}-02T10:00`)),
      ),
    };
    expect(propose(taken('Ludlow', '2025-03-20T10:00'), { target }).lines).toEqual([
      'Garden: March (1)',
    ]);
  });
});

describe('editing', () => {
  const photos = [
    ...taken('Genoa', '2026-05-03T10:00', 4),
    ...taken('Portofino', '2026-05-04T10:00', 3),
    ...taken('Vernazza', '2026-05-05T10:00', 5),
  ];
  const { plan } = propose(photos);
  const [genoa, portofino, vernazza] = plan[0].albums;

  test('suggested names follow a merge or a move, and a chosen name stays', () => {
    let kept = editPlan(plan, {
      type: 'movePhotos',
      photoIds: portofino.photoIds,
      toKey: genoa.key,
    });
    kept = editPlan(kept, { type: 'rename', key: vernazza.key, title: ' Cliff path ' });
    kept = editPlan(kept, { type: 'moveAlbums', albumKeys: [vernazza.key] });
    expect(propose(photos, { kept }).lines).toEqual([
      'Genoa and Portofino: Genoa and Portofino (7)',
      'Vernazza: Cliff path (5)',
    ]);
  });

  test('another batch is filed around the edits', () => {
    let kept = editPlan(plan, {
      type: 'movePhotos',
      photoIds: portofino.photoIds,
      toKey: genoa.key,
    });
    kept = editPlan(kept, { type: 'rename', key: genoa.key, title: 'First days' });
    const more = [
      ...taken('Portofino', '2026-05-04T15:00', 2),
      ...taken('Rome', '2026-05-20T10:00', 3),
    ];
    expect(propose([...photos, ...more], { kept }).lines).toEqual([
      'Genoa to Vernazza: First days (9); Vernazza (5)',
      'Rome: Rome (3)',
    ]);
  });

  test('clearing a name brings the suggestion back', () => {
    const named = editPlan(plan, { type: 'rename', key: genoa.key, title: 'Mine' });
    expect(editPlan(named, { type: 'rename', key: genoa.key, title: '  ' })).toEqual(plan);
  });
});
