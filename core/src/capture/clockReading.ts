// What is known about when and where a photo was taken, and which part of that is in force.

import type { TimeSource } from '../api/models';
import type { LatLng } from '../geo/sphere';
import { parseClock, parseInstant, parseRecordedInstant, validOffset } from './clock';

export type PositionZone = { zone: string; onLand: boolean };

/** A clock reading with the offset recorded beside it, or an instant. */
export type ClockReading = (
  { clock: number; offsetMinutes: number | null } | { instant: number }
) & {
  /** A zone that a person chose. Nothing overrules it. */
  chosenZone?: string;
  /** Stands in for the device's zone. Only a matched camera's readings have it. */
  matchedZone?: string;
  /** Of a correction: the step that made it, for Undo. */
  step?: number;
};

/** An upload's `meta` with two more facts, and any correction. */
export type Capture = {
  localTime?: string | null;
  offsetMinutes?: number | null;
  fileDate?: string | null;
  deviceZone?: string | null;
  /** Milliseconds since 1970. */
  uploadedAt: number;
  /** Null when the photo has no position. */
  positionZone: PositionZone | null;
  correction?: ClockReading | null;
};

export function readingOf(capture: Capture): { reading: ClockReading; timeSource: TimeSource } {
  if (capture.correction) return { reading: capture.correction, timeSource: 'manual' };
  const clock = parseClock(capture.localTime);
  if (clock !== null) {
    const offsetMinutes = validOffset(capture.offsetMinutes);
    return { reading: { clock, offsetMinutes }, timeSource: 'exif' };
  }
  const instant = parseRecordedInstant(capture.localTime);
  if (instant !== null) return { reading: { instant }, timeSource: 'exif' };
  const fileDate = parseInstant(capture.fileDate);
  return fileDate === null
    ? { reading: { instant: capture.uploadedAt }, timeSource: 'upload' }
    : { reading: { instant: fileDate }, timeSource: 'file' };
}

/** Cameras without a fix write 0,0 or a huge number, and neither is a place. */
export function positionOf({
  lat,
  lng,
}: {
  lat?: number | null;
  lng?: number | null;
}): LatLng | null {
  if (typeof lat !== 'number' || typeof lng !== 'number' || (lat === 0 && lng === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
