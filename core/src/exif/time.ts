// When a photo was taken, from every time that its file and its sidecar record.

import { formatClock, parseClock, parseRecordedInstant, validOffset } from '../capture/clock';
import { DAY, HOUR, MINUTE } from '../units';
import { readClock, readOffset, type ClockReading } from './clock';
import { gpsPosition, rational } from './position';
import { textOf, type RawTags, type Tags } from './tags';

/** As in an upload's `meta`: `localTime` ends in `Z` when only the instant was recorded. */
export type RecordedTime = { localTime: string; offsetMinutes: number | null };

/** A day with no time is put in its middle, where no change of zone moves it to another day. */
const MIDDAY = '12:00:00';
const WIDEST_ZONE = 14 * HOUR;
const ZONE_STEP = 15 * MINUTE;
/** A night shot or a panorama is saved this long after it began, at most. */
const SAME_SHOT = 2 * MINUTE;
const RESET_GAP = 360 * DAY;
/** Where a clock starts again after a flat battery. Other old dates are typed in, as for scans. */
const FACTORY_YEAR = /^(19[78]0|1999|2)/;
/** A receiver without a fix reports the start of its count of weeks: 1980 or 1999. */
const FIRST_GPS_PHOTO = Date.UTC(2000, 0, 2);

export const atInstant = (instant: number): RecordedTime => ({
  localTime: `${formatClock(instant)}Z`,
  offsetMinutes: null,
});

/** Null when the time has a clock reading and no offset. */
function instantOf({ localTime, offsetMinutes }: RecordedTime): number | null {
  const clock = parseClock(localTime);
  if (clock === null) return parseRecordedInstant(localTime);
  return offsetMinutes === null ? null : clock - offsetMinutes * MINUTE;
}

function exifClock(tags: Tags, kind: 'Original' | 'Digitized'): ClockReading | null {
  const clock = readClock(textOf(tags[`DateTime${kind}`]));
  if (!clock) return null;
  // iOS spells it Subsec.
  const fraction = textOf(tags[`SubSecTime${kind}`] ?? tags[`SubsecTime${kind}`]);
  return {
    ...clock,
    fraction: clock.fraction ?? /^\d+/.exec(fraction)?.[0] ?? null,
    offsetMinutes: readOffset(textOf(tags[`OffsetTime${kind}`])) ?? clock.offsetMinutes,
  };
}

/** `DateTime`, `ModifyDate` and `OffsetTime` describe edits, so they are never the capture's. */
const readingsOf = ({ exif = {}, xmp = {}, png = {}, picker = {} }: RawTags): ClockReading[] =>
  [
    exifClock(exif, 'Original'),
    exifClock(xmp, 'Original'),
    readClock(textOf(xmp.DateCreated)),
    exifClock(exif, 'Digitized'),
    readClock(textOf(xmp.CreateDate)),
    exifClock(xmp, 'Digitized'),
    exifClock(picker, 'Original'),
    exifClock(picker, 'Digitized'),
    readClock(textOf(png['exif:DateTimeOriginal'])),
    readClock(textOf(png['Creation Time'])),
  ].filter((reading) => reading !== null);

/**
 * The offset beside another copy of the same clock reading. An editor adds its computer's zone to
 * the dates that it copies into XMP, or just `Z`. A position is then the better guide.
 */
function offsetOfCopy({ date, time }: ClockReading, raw: RawTags): number | null {
  const { exif = {}, xmp = {} } = raw;
  const isSame = (other: ClockReading | null) => other?.date === date && other.time === time;
  const edit = readClock(textOf(xmp.MetadataDate ?? xmp.ModifyDate));
  const isEditors = ({ offsetMinutes }: ClockReading) =>
    !isSame(edit) && edit?.offsetMinutes === offsetMinutes && [exif, xmp].some(gpsPosition);
  const inXmp = [xmp.DateTimeOriginal, xmp.DateCreated, xmp.CreateDate, xmp.DateTimeDigitized]
    .map((value) => readClock(textOf(value).replace(/Z$/, '')))
    .filter((copy) => copy && !isEditors(copy));
  const copies = [exifClock(exif, 'Digitized'), ...inXmp];
  return copies.find((copy) => isSame(copy) && copy?.offsetMinutes !== null)?.offsetMinutes ?? null;
}

/** The camera's clock, or the date that an editor wrote. */
export function clockTimeOf(raw: RawTags): RecordedTime | null {
  const readings = readingsOf(raw);
  const reading = readings.find(({ date, time }) => time && date === readings[0]?.date);
  const { date, time, fraction, offsetMinutes } = reading ?? readings[0] ?? {};
  if (!date) return null;
  const milliseconds = fraction ? `.${fraction.slice(0, 3).padEnd(3, '0')}` : '';
  return {
    localTime: `${date}T${time ?? MIDDAY}${milliseconds}`,
    offsetMinutes: offsetMinutes ?? (reading ? offsetOfCopy(reading, raw) : null),
  };
}

/** The GPS stamp as written, in milliseconds since 1970. */
export function gpsStamp(tags: Tags): number | null {
  const stamp = tags.GPSTimeStamp;
  const [hours = 0, minutes = 0, seconds = 0] = Array.isArray(stamp) ? stamp.map(rational) : [];
  // EXIF has three fractions and a date of its own. XMP and the pickers have text.
  const time = Array.isArray(stamp) ? `${hours}:${minutes}:${Math.floor(seconds)}` : textOf(stamp);
  const read = readClock(time) ?? readClock(`${textOf(tags.GPSDateStamp)} ${time}`);
  if (!read?.time) return null;
  return Date.parse(`${read.date}T${read.time}Z`) - (read.offsetMinutes ?? 0) * MINUTE;
}

/** The stamp, if it belongs to a fix and could be true. */
function gpsInstant(tags: Tags = {}): number | null {
  const stamp = gpsStamp(tags);
  if (stamp === null || !gpsPosition(tags) || textOf(tags.GPSStatus) === 'V') return null;
  return stamp >= FIRST_GPS_PHOTO && stamp <= Date.now() + DAY ? stamp : null;
}

function offsetBetween(clock: number, instant: number): number | null {
  const offset = Math.round((clock - instant) / ZONE_STEP) * ZONE_STEP;
  return Math.abs(clock - instant - offset) <= SAME_SHOT ? validOffset(offset / MINUTE) : null;
}

function timeInFile(time: RecordedTime | null, raw: RawTags): RecordedTime | null {
  const { trailerInstant = null } = raw;
  const gps = gpsInstant(raw.exif) ?? gpsInstant(raw.xmp) ?? gpsInstant(raw.picker);
  const clock = parseClock(time?.localTime);
  if (!time || clock === null) {
    const instant = trailerInstant ?? gps;
    return instant === null ? null : atInstant(instant);
  }
  if (gps !== null && gps - clock > RESET_GAP && FACTORY_YEAR.test(time.localTime)) {
    return atInstant(gps);
  }
  if (time.offsetMinutes !== null || trailerInstant === null) return time;
  return { ...time, offsetMinutes: offsetBetween(clock, trailerInstant) };
}

/** Whether the sidecar tells of the same moment as the file, and so corrects nothing. */
function agree(own: RecordedTime, beside: RecordedTime): boolean {
  const near = (a: number | null, b: number | null, reach: number) =>
    a !== null && b !== null && Math.abs(a - b) <= reach;
  const [clock, otherClock] = [parseClock(own.localTime), parseClock(beside.localTime)];
  // Google guesses the zone of a clock reading, so a difference of hours proves nothing.
  if (otherClock === null) return near(clock, instantOf(beside), WIDEST_ZONE);
  return near(clock, otherClock, MINUTE) || near(instantOf(own), instantOf(beside), MINUTE);
}

/** A sidecar holds the date as corrected in a photo library, so it wins where the two differ. */
export function timeOf(raw: RawTags): RecordedTime | null {
  const written = clockTimeOf(raw);
  const own = timeInFile(written, raw);
  const { time: beside, timeIsRough } = raw.sidecar ?? {};
  if (!own || !beside || timeIsRough) return own ?? beside ?? null;
  if (!written || !agree(written, beside)) return beside;
  const lacksOffset = own.offsetMinutes === null && own.localTime === written.localTime;
  return lacksOffset ? { ...own, offsetMinutes: beside.offsetMinutes } : own;
}
