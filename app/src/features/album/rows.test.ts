import { dayRowsOf, gridRowsOf } from './rows';

const photo = (id: string, time: string) => ({
  id,
  uploaderId: 'mara',
  takenAt: Date.parse(time),
  utcOffsetMinutes: 120,
});

test('queued photos join their local day, or open one in its place', () => {
  const days = dayRowsOf([
    photo('a', '2026-05-05T08:00Z'),
    photo('b', '2026-05-05T21:00Z'),
    photo('c', '2026-05-05T23:00Z'),
  ]);
  const pending = [null, '2026-05-09', '2026-05-05', '2026-05-01', null].map((day, at) => ({
    id: `q${at}`,
    day,
  }));
  const rows = gridRowsOf(days, pending, 2);
  expect(
    rows.map((row) => (row.kind === 'day' ? row.date : row.tiles.map(({ id }) => id).join(' '))),
  ).toEqual([
    ...['2026-05-01', 'q3'],
    ...['2026-05-05', 'a b', 'q2'],
    ...['2026-05-06', 'c'],
    ...['2026-05-09', 'q1'],
    ...[null, 'q0 q4'],
  ]);
  expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
});
