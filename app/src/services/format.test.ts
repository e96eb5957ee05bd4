import { DAY, HOUR, MINUTE } from '@travel-memory/core';
import {
  formatAge,
  formatDateRange,
  formatDay,
  formatDistance,
  formatDuration,
  formatTime,
} from './format';

const span = (startAt: string, endAt: string, startOffsetMinutes = 0, endOffsetMinutes = 0) => ({
  startAt,
  endAt,
  startOffsetMinutes,
  endOffsetMinutes,
});

test('a photo shows the time and day where it was taken', () => {
  expect(formatTime('2026-05-04T23:10:00Z', 540)).toBe('08:10');
  expect(formatDay('2026-05-04T23:10:00Z', 540)).toBe('Tue 5 May');
});

test.each([
  [span('2026-05-03T08:00Z', '2026-05-03T20:00Z'), '3 May 2026'],
  [span('2026-05-03T08:00Z', '2026-05-09T20:00Z'), '3–9 May 2026'],
  [span('2026-04-28T08:00Z', '2026-05-09T20:00Z'), '28 Apr – 9 May 2026'],
  [span('2025-12-31T08:00Z', '2025-12-31T23:30Z', 60, 60), '31 Dec 2025 – 1 Jan 2026'],
  [span('2026-05-03T13:00Z', '2026-05-03T20:00Z', 720, -600), '3–4 May 2026'],
  [span(null, null), ''],
  [
    {
      ...span('2026-05-03T08:00Z', '2026-11-01T08:00Z'),
      knownDates: span('2026-05-03T08:00Z', '2026-05-09T20:00Z'),
    },
    '3–9 May 2026',
  ],
])('a date range says no more than it must: %j', (layer, text) => {
  expect(formatDateRange(layer)).toBe(text);
});

test.each([
  [347, 'km', '350 m'],
  [998, 'km', '1 km'],
  [3449, 'km', '3.4 km'],
  [1_214_400, 'km', '1,214 km'],
  [100, 'mi', '330 ft'],
  [16_093, 'mi', '10 mi'],
])('%d metres in %s is %s', (metres, units, text) => {
  expect(formatDistance(metres, units)).toBe(text);
});

test('durations and ages are short', () => {
  const now = Date.parse('2026-05-20T12:00Z');
  expect(formatDuration(110 * MINUTE)).toBe('1 h 50 min');
  expect(
    [-MINUTE, 5.5 * MINUTE, 2.9 * HOUR, 6.5 * DAY, 8 * DAY].map((age) => formatAge(now - age, now)),
  ).toEqual(['Just now', '5 min', '2 h', '6 d', '12 May 2026']);
});
