// Dates and UTC offsets, in the spellings that cameras and editors really write.

import { DateTime } from 'luxon';

export type ClockReading = {
  /** Like `2026-05-05`. */
  date: string;
  /** Like `08:10:00`; null when only the day was written. */
  time: string | null;
  /** The digits after the second's decimal point. */
  fraction: string | null;
  offsetMinutes: number | null;
};

const FIRST_PHOTO_YEAR = 1826;
const LAST_YEAR = 2199;
/** What a clock that counts from zero reads: Unix, QuickTime and FAT. */
const ZEROED = ['1970-01-01 00:00:00', '1904-01-01 00:00:00', '1980-01-01 00:00:00'];
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const YEAR_FIRST = /^(\d{4}) ?[-:/.] ?(\d{1,2}) ?[-:/.] ?(\d{1,2})(?!\d)(.*)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(.*)$/;
const YEAR_LAST = /^(\d{1,2})([-:/.])(\d{1,2})[-:/.](\d{4})(?!\d)(.*)$/;
const C_TIME = /^(?:[a-z]{3},? )?([a-z]{3}) (\d{1,2}) ([\d:]+)( \S+)? (\d{4})$/i;
const DAY_MONTH_NAME = /^(?:[a-z]{3},? )?(\d{1,2}) ([a-z]{3})[a-z]* (\d{4})(.*)$/i;
const TIME = /^[T_:, -]*(\d{1,2}) ?([:.-]) ?(\d{1,2})(?: ?\2 ?(\d{1,2})(?:[.,:](\d+))?)?(.*)$/i;
const COMPACT_TIME = /^[T_ -]?(\d\d)()(\d\d)(\d\d)(?:[.,](\d+))?(.*)$/i;
const HALF_OF_DAY = /^ ?(?:(a\.?m\.?|上午|午前)|(p\.?m\.?|下午|午後))/i;
const OFFSET = /^(?:UTC|GMT)? ?([-+−])? ?(\d{1,2})(?::? ?(\d\d))?(?::00)?$/i;

const two = (value: number) => String(value).padStart(2, '0');
const tidy = (text: string) => text.replace(/[\s\0]+/g, ' ').trim();
const monthNumber = (name = '') => String(MONTHS.indexOf(name.toLowerCase()) + 1);

/** Minutes east of UTC. */
export function readOffset(text: string): number | null {
  const written = tidy(text);
  if (/^(Z|UTC|GMT)$/i.test(written)) return 0;
  const match = OFFSET.exec(written);
  if (!match || (!match[1] && !written.includes(':'))) return null;
  const minutes = Number(match[3] ?? 0);
  const size = Number(match[2]) * 60 + minutes;
  const west = match[1] === '-' || match[1] === '−';
  if (minutes > 59 || size > (west ? 12 : 14) * 60) return null;
  return west && size > 0 ? -size : size;
}

/** Year, month, day and whatever follows them. */
function splitDate(text: string): (string | undefined)[] | null {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return yearFirst.slice(1);

  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, separator, second, year, rest] = yearLast;
    if (Number(second) > 12) return [year, first, second, rest];
    // 03/04/2020 could be March or April. Only the dotted form always puts the day first.
    const dayFirst = Number(first) > 12 || first === second || separator === '.';
    return dayFirst ? [year, second, first, rest] : null;
  }

  const c = C_TIME.exec(text);
  if (c) return [c[5], monthNumber(c[1]), c[2], `${c[3]}${c[4] ?? ''}`];
  const named = DAY_MONTH_NAME.exec(text);
  return named && [named[3], monthNumber(named[2]), named[1], named[4]];
}

function calendarDate(year: number, month: number, day: number): string | null {
  if (!(year >= FIRST_PHOTO_YEAR && year <= LAST_YEAR && month >= 1 && month <= 12)) return null;
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return day >= 1 && day <= daysInMonth ? `${year}-${two(month)}-${two(day)}` : null;
}

/** Null for a blank, zeroed or impossible date. */
export function readClock(text: string): ClockReading | null {
  const [year, month, day, rest = ''] = splitDate(tidy(text)) ?? [];
  const date = calendarDate(Number(year), Number(month), Number(day));
  if (!date) return null;

  const match = COMPACT_TIME.exec(rest) ?? TIME.exec(rest);
  if (!match) {
    return /\d/.test(rest) ? null : { date, time: null, fraction: null, offsetMinutes: null };
  }
  const [, hours, , minutes, seconds = '0', fraction = null, tail = ''] = match;
  if (Number(hours) > 24 || Number(minutes) > 59 || Number(seconds) > 60) return null;

  const half = HALF_OF_DAY.exec(tail);
  let hour = Number(hours) % 24;
  if (half && hour >= 1 && hour <= 12) hour = (hour % 12) + (half[2] ? 12 : 0);
  const time = [hour, Number(minutes), Math.min(Number(seconds), 59)].map(two).join(':');
  if (ZEROED.includes(`${date} ${time}`)) return null;
  return { date, time, fraction, offsetMinutes: readOffset(tail.slice(half?.[0].length)) };
}

/** Milliseconds since 1970, as Facebook and WeChat name what they save. */
const NAME_EPOCH = /^(?:FB_IMG_|mmexport|wx_camera_)?(1\d{12})(?!\w)/i;
/** A Telegram export puts the day first: `photo_12@05-05-2026_08-10-00.jpg`. */
const TELEGRAM_DATE = /^.*@(\d\d)-(\d\d)-(\d{4})_/;
const NAME_DATE = /(?:^|[^\d])((?:19|20)\d\d)([-_.]?)(\d\d)\2(\d\d)(.*)$/;
const NAME_TIME =
  /^(?:[-_ T]| [a-zà]{1,5} (?:las )?)?(\d\d|\d(?=[.:]))[-_.:h]?(\d\d)[-_.:m]?(\d\d)(?:\d{3})?(?!\d)(\s?[ap]m\b)?/i;

/** The date in a name like `IMG-20260505-WA0001.jpg`, with the time when the name has one. */
export function timeInName(name: string): string | null {
  const epoch = NAME_EPOCH.exec(name)?.[1];
  if (epoch) return DateTime.fromMillis(Number(epoch)).toISO()?.slice(0, 19) ?? null;
  const yearFirst = name.replace(TELEGRAM_DATE, '$3-$2-$1_');
  const [, year, , month, day, rest = ''] = NAME_DATE.exec(yearFirst) ?? [];
  const date = calendarDate(Number(year), Number(month), Number(day));
  if (!date) return null;
  const [, hour, minute, second, half = ''] = NAME_TIME.exec(rest) ?? [];
  const time = hour && readClock(`${date} ${hour}:${minute}:${second}${half}`)?.time;
  if (time) return `${date}T${time}`;
  // More digits straight after the day make it a serial number.
  return /^\d/.test(rest) ? null : date;
}
