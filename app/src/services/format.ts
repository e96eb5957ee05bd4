// Dates, times, distances and durations as people read them. Photos show the time where they were taken.

import { DAY, HOUR, MINUTE, type Dates } from '@travel-memory/core';
import { humanizer } from 'humanize-duration';
import { DateTime, FixedOffsetZone } from 'luxon';
import { t } from '../i18n';
import { isolated } from '../i18n/direction';
import type { Units } from './units';

/** Milliseconds since 1970, or ISO 8601. */
type Instant = number | string;
type Span = Dates & { knownDates?: Dates | null };

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

/** The parts that there are, like "Mara · 3–9 May". */
export const joined = (parts: (string | false | null | undefined)[], separator = ' · ') =>
  parts.flatMap((part) => (part ? isolated(part) : [])).join(separator);

/** Without an offset, in the device's own zone. */
export function localTime(at: Instant, offsetMinutes?: number) {
  const zone = offsetMinutes === undefined ? undefined : FixedOffsetZone.instance(offsetMinutes);
  return DateTime.fromMillis(new Date(at).getTime(), { zone, locale: 'en' });
}

const formatter = (pattern: string) => (at: Instant, offsetMinutes?: number) =>
  localTime(at, offsetMinutes).toFormat(pattern);

export const formatTime = formatter('HH:mm');
export const formatDay = formatter('ccc d LLL');
export const formatDate = formatter('d LLL yyyy');
export const formatDateTime = formatter('ccc d LLL yyyy, HH:mm');

/** Like "3–9 May 2026", and empty for a layer with no photos. */
export function formatDateRange(layer: Span, { year = true } = {}) {
  const span = layer.knownDates ?? layer;
  if (!span.startAt || !span.endAt) return '';
  const first = localTime(span.startAt, span.startOffsetMinutes);
  const last = localTime(span.endAt, span.endOffsetMinutes);
  // Across the date line a trip can end on an earlier date than it began.
  const [start, end] =
    first.toFormat('yyyyLLdd') <= last.toFormat('yyyyLLdd') ? [first, last] : [last, first];
  if (start.year !== end.year)
    return `${start.toFormat('d LLL yyyy')} – ${end.toFormat('d LLL yyyy')}`;
  const ending = end.toFormat(year ? 'd LLL yyyy' : 'd LLL');
  if (start.month !== end.month) return `${start.toFormat('d LLL')} – ${ending}`;
  return start.day === end.day ? ending : `${start.day}–${ending}`;
}

const shortDuration = humanizer({
  language: 'short',
  languages: { short: { d: () => 'd', h: () => 'h', m: () => 'min' } },
  units: ['d', 'h', 'm'],
  largest: 2,
  round: true,
  delimiter: ' ',
});

/** Like "1 h 50 min". */
export const formatDuration = (milliseconds: number) => shortDuration(milliseconds);

/** Like "5 min" or "2 d" for the last week, and the date before that. */
export function formatAge(at: Instant, now = Date.now()) {
  const age = now - new Date(at).getTime();
  if (age < MINUTE) return t('common.justNow');
  if (age >= 7 * DAY) return formatDate(at);
  const unit = [DAY, HOUR].find((span) => age >= span) ?? MINUTE;
  return shortDuration(age - (age % unit));
}

export const formatCount = (count: number) => count.toLocaleString('en');

/** Like "350 m", "3.4 km" or "1,214 km". */
export function formatDistance(metres: number, units: Units) {
  const short = Math.round((units === 'km' ? metres : metres / METRES_PER_FOOT) / 10) * 10;
  if (short < 1000) return `${short} ${units === 'km' ? 'm' : 'ft'}`;
  const long = metres / (units === 'km' ? 1000 : METRES_PER_MILE);
  return `${formatCount(long < 10 ? Math.round(long * 10) / 10 : Math.round(long))} ${units}`;
}
