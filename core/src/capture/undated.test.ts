import { expect, test } from 'vitest';
import { formatClock } from './clock';
import { datesForUndated } from './undated';

const at = (local: string, nameTime: string | null = null) => ({
  takenAt: Date.parse(`${local}+02:00`),
  utcOffsetMinutes: 120,
  nameTime,
});
const dates = (...args: Parameters<typeof datesForUndated>) =>
  datesForUndated(...args).map((clock) => clock && formatClock(clock).slice(5, 19));
const party = [at('2026-05-04T09:00'), at('2026-05-05T20:00'), at('2026-05-05T22:30')];

test('a name gives its own time, or a turn after the last photo of its day', () => {
  const names = [
    '2026-05-05',
    '2026-05-05T19:01:02',
    null,
    '2026-05-05',
    '2026-05-07',
    '2026-13-45',
  ];
  const undated = names.map((name) => at('2026-05-11T08:00', name));
  expect(dates(undated, party, 'names')).toEqual([
    '05-05T22:30:01',
    '05-05T19:01:02',
    null,
    '05-05T22:30:02',
    '05-07T12:00:00',
    null,
  ]);
});

test("the album's day is its busiest, or else the day that the first photo arrived", () => {
  const undated = [at('2026-05-06T08:00'), at('2026-05-11T08:00')];
  expect(dates(undated, party, 'album')).toEqual(['05-05T22:30:01', '05-05T22:30:02']);
  expect(dates(undated, [], 'album')).toEqual(['05-06T12:00:00', '05-06T12:00:01']);
});

test('never spills into the next day', () => {
  expect(dates([at('2026-05-11T08:00')], [at('2026-05-05T23:59:59.500')], 'album')).toEqual([
    '05-05T23:59:59',
  ]);
});

test("an album of undated photos takes a day of the trip, so the trip's dates stay", () => {
  const ends = [at('2026-05-04T09:00'), at('2026-05-09T22:30')];
  const dayOf = (arrived: string) => dates([at(arrived)], [], 'album', ends)[0]?.slice(0, 5);
  expect(['2027-04-01T08:00', '2026-05-06T08:00', '2020-01-01T08:00'].map(dayOf)).toEqual([
    '05-09',
    '05-06',
    '05-04',
  ]);
});
