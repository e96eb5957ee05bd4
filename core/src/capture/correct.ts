// The reading that each kind of time correction puts in force.

import { DateTime } from 'luxon';
import { fixedZone, shownClock, validOffset } from './clock';
import { readingOf, type Capture, type ClockReading } from './clockReading';
import type { CaptureTime } from './resolve';

/** A photo as it stands before the correction. */
type Timed = Capture & CaptureTime;

export function shiftedReading(photo: Capture, milliseconds: number): ClockReading {
  const { reading } = readingOf(photo);
  return 'clock' in reading
    ? { ...reading, clock: reading.clock + milliseconds }
    : { ...reading, instant: reading.instant + milliseconds };
}

/** `clock` says the time shown was right and in another zone; `instant` shows that moment there. */
export function rezonedReading(
  photo: Timed,
  zone: string,
  keep: 'clock' | 'instant',
): ClockReading {
  return keep === 'clock'
    ? { clock: shownClock(photo), offsetMinutes: null, chosenZone: zone }
    : { instant: photo.takenAt, chosenZone: zone };
}

/** A zone that was chosen before, or an offset that only the photo's own tag knew. */
function keptZone(photo: Timed): string | undefined {
  const { reading } = readingOf(photo);
  const tagged = 'clock' in reading && reading.offsetMinutes !== null;
  const onlyTagKnows = tagged && !photo.positionZone?.onLand;
  return reading.chosenZone ?? (onlyTagKnows ? fixedZone(photo.utcOffsetMinutes) : undefined);
}

/** A local time that a person typed. It is shown as typed, whatever the neighbours say. */
export function typedReading(photo: Timed, clock: number): ClockReading {
  return { clock, offsetMinutes: null, chosenZone: keptZone(photo) };
}

/** An ISO 8601 instant. An offset written in it is the one to show; `Z` says nothing about that. */
export function instantReading(photo: Timed, iso: string): ClockReading {
  const offset = validOffset(DateTime.fromISO(iso, { setZone: true }).offset);
  const chosenZone = offset === null || iso.endsWith('Z') ? keptZone(photo) : fixedZone(offset);
  return { instant: Date.parse(iso), chosenZone };
}

/** How a camera's clock relates to true time, learnt from two photos taken together. */
export type ClockMatch = { aheadOfUtc: number; utcOffsetMinutes: number };

export function matchClock(cameraClock: number, reference: CaptureTime): ClockMatch {
  const { takenAt, utcOffsetMinutes } = reference;
  return { aheadOfUtc: cameraClock - takenAt, utcOffsetMinutes };
}

/** An instant, not a shifted clock, so that it stays right when the trip moves on to another zone. */
export function matchedReading(
  cameraClock: number,
  match: ClockMatch & Pick<ClockReading, 'step'>,
): ClockReading {
  return {
    instant: cameraClock - match.aheadOfUtc,
    matchedZone: fixedZone(match.utcOffsetMinutes),
    step: match.step,
  };
}
