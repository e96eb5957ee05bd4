// A clock reading is a date and time with no zone, held as the milliseconds it would be in UTC.

import { DateTime, FixedOffsetZone, IANAZone, type Zone } from 'luxon';
import { DAY, MINUTE } from '../units';

/** Photography began after the first, and a date past the second is a broken clock. */
export const EARLIEST_CAPTURE = Date.UTC(1826, 0, 1);
export const LATEST_CAPTURE = Date.UTC(2200, 0, 1);
const WIDEST_OFFSET_MINUTES = 14 * 60;
const CLOCK = /^(\d{4})-(\d\d)-(\d\d)(?:T(\d\d):(\d\d)(?::(\d\d)(?:\.(\d+))?)?)?$/;

export const isCaptureTime = (time: number): boolean =>
  time >= EARLIEST_CAPTURE && time < LATEST_CAPTURE;

/** Reads `2026-05-05T08:10:00.250`. A zeroed or impossible date is null. */
export function parseClock(text: string | null | undefined): number | null {
  const parts = CLOCK.exec(text ?? '');
  if (!parts) return null;
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] = parts
    .slice(1, 7)
    .map((digits) => Number(digits ?? 0));
  const midnight = new Date(Date.UTC(year, month - 1, day));
  const exists = midnight.getUTCFullYear() === year && midnight.getUTCMonth() === month - 1;
  if (!exists || hour > 24 || minute > 59 || second > 60) return null;
  const milliseconds = Number((parts[7] ?? '').slice(0, 3).padEnd(3, '0'));
  // Some cameras call the first hour of a day 24.
  const clock = Date.UTC(year, month - 1, day, hour % 24, minute, second, milliseconds);
  return isCaptureTime(clock) ? clock : null;
}

export const formatClock = (clock: number): string => new Date(clock).toISOString().slice(0, -1);

/** Reads an ISO 8601 instant. Zero is what a file system gives when it has no date. */
export function parseInstant(text: string | null | undefined): number | null {
  const instant = text ? DateTime.fromISO(text, { zone: 'utc' }).toMillis() : NaN;
  return instant !== 0 && isCaptureTime(instant) ? instant : null;
}

/** A `localTime` that ends in `Z` is an instant, such as a GPS time, with no clock reading. */
export const parseRecordedInstant = (localTime: string | null | undefined): number | null =>
  localTime?.endsWith('Z') ? parseClock(localTime.slice(0, -1)) : null;

export function validOffset(minutes: number | null | undefined): number | null {
  const valid = typeof minutes === 'number' && Math.abs(minutes) <= WIDEST_OFFSET_MINUTES;
  return valid ? Math.round(minutes) + 0 : null;
}

/** What a clock showed where the photo was taken. */
export const shownClock = (time: { takenAt: number; utcOffsetMinutes: number }): number =>
  time.takenAt + time.utcOffsetMinutes * MINUTE;

/** The name of the zone that always has this offset, like `UTC+5:30`. */
export const fixedZone = (offsetMinutes: number): string =>
  FixedOffsetZone.instance(offsetMinutes).name;

/** Checking a name takes 0.1 ms, and tens of kilobytes that are freed only much later. */
const realZones = new Map<string, Zone>();

function zoneNamed(name: string): Zone | null {
  const fixed: FixedOffsetZone | null = FixedOffsetZone.parseSpecifier(name);
  if (fixed) return validOffset(fixed.offset(0)) === null ? null : fixed;
  const key = name.toLowerCase();
  // Checked first, because Luxon keeps every name that it is asked to create.
  if (!realZones.has(key) && IANAZone.isValidZone(name)) realZones.set(key, IANAZone.create(name));
  return realZones.get(key) ?? null;
}

/** An IANA name or a fixed zone. */
export const isZone = (name: string): boolean => zoneNamed(name) !== null;

export type ZoneRules = ReturnType<typeof zoneRules>;

/** Looks up offsets. Asking `Intl` is slow, so it is asked once per zone and day without a change. */
export function zoneRules() {
  const atMidnight = new Map<string, number>();

  function lookUp(name: string, instant: number): number {
    const zone = zoneNamed(name) ?? FixedOffsetZone.utcInstance;
    return Math.round(zone.offset(instant)) + 0;
  }

  function onDay(zone: string, day: number): number {
    const key = `${zone} ${day}`;
    const offset = atMidnight.get(key) ?? lookUp(zone, day * DAY);
    atMidnight.set(key, offset);
    return offset;
  }

  function atInstant(zone: string, instant: number): number {
    const day = Math.floor(instant / DAY);
    const offset = onDay(zone, day);
    return offset === onDay(zone, day + 1) ? offset : lookUp(zone, instant);
  }

  /** A reading that happened twice, or never, is taken as made before the clocks changed. */
  function atClock(zone: string, clock: number): number {
    const before = atInstant(zone, clock - DAY);
    const after = atInstant(zone, clock + DAY);
    const fits = (offset: number) => atInstant(zone, clock - offset * MINUTE) === offset;
    return before !== after && !fits(before) && fits(after) ? after : before;
  }

  return { atInstant, atClock };
}
