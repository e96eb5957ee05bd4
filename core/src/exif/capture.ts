// When, where and with what a photo was taken, from its raw EXIF and XMP tags.

import { readClock, readOffset, type ClockReading } from './clock';
import { isBlanked, gpsPosition } from './position';
import { textOf, type Tags } from './tags';

export type Capture = {
  localTime: string | null;
  offsetMinutes: number | null;
  lat: number | null;
  lng: number | null;
  camera: string | null;
  placeBlanked: boolean;
};

export type RawTags = {
  exif?: Tags;
  xmp?: Tags;
  /** The `exif` of a phone's picker, for what the file itself does not give. */
  picker?: Tags;
};

const CAMERA_NAME_MAX = 100;
/** A day with no time is put in its middle, where no change of zone moves it to another day. */
const MIDDAY = '12:00:00';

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

/** `DateTime`, `ModifyDate` and `OffsetTime` describe edits, so they are never read. */
function clockOf({ exif = {}, xmp = {}, picker = {} }: RawTags): ClockReading | undefined {
  const readings = [
    exifClock(exif, 'Original'),
    exifClock(xmp, 'Original'),
    readClock(textOf(xmp.DateCreated)),
    exifClock(exif, 'Digitized'),
    readClock(textOf(xmp.CreateDate)),
    exifClock(xmp, 'Digitized'),
    exifClock(picker, 'Original'),
    exifClock(picker, 'Digitized'),
  ].filter((reading) => reading !== null);
  const [best] = readings;
  return readings.find(({ date, time }) => time && date === best?.date) ?? best;
}

function localTimeOf({ date, time, fraction }: ClockReading): string {
  const milliseconds = fraction ? `.${fraction.slice(0, 3).padEnd(3, '0')}` : '';
  return `${date}T${time ?? MIDDAY}${milliseconds}`;
}

/** "Apple iPhone X", but "NIKON D5000" and not "NIKON CORPORATION NIKON D5000". */
function cameraOf(tags: Tags): string | null {
  const [make = '', model = ''] = [tags.Make, tags.Model].map((value) =>
    textOf(value)
      .replace(/[\s\0-\x1f\ud800-\udfff]+/g, ' ')
      .trim(),
  );
  const brand = make.replace(/[ ,]+(corp|co\b|company|imaging|optical|electr|inc\b|ltd).*/i, '');
  const [firstWord = ''] = brand.toLowerCase().split(' ');
  const name = model.toLowerCase().startsWith(firstWord) ? model : `${brand} ${model}`;
  return name.slice(0, CAMERA_NAME_MAX).trim() || null;
}

export function captureOf(raw: RawTags): Capture {
  const sources = [raw.exif, raw.xmp, raw.picker].filter((tags) => tags !== undefined);
  const clock = clockOf(raw);
  const position = sources.map(gpsPosition).find(Boolean);
  return {
    localTime: clock ? localTimeOf(clock) : null,
    offsetMinutes: clock?.offsetMinutes ?? null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    camera: sources.map(cameraOf).find(Boolean) ?? null,
    placeBlanked: !position && sources.some(isBlanked),
  };
}
