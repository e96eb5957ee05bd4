// What a Google Takeout or XMP file says about the photo beside it.

import { strFromU8 } from 'fflate';
import { isCaptureTime, parseClock } from '../capture/clock';
import { positionOf } from '../capture/clockReading';
import type { LatLng } from '../geo/sphere';
import { SECOND } from '../units';
import { xmpText } from './caption';
import { readClock } from './clock';
import { gpsPosition } from './position';
import { textOf } from './tags';
import { atInstant, clockTimeOf, type RecordedTime } from './time';
import { xmpTagsOf } from './xmp';

export type Sidecar = {
  time?: RecordedTime;
  /** It is only a day, or when the file was made or uploaded, and so corrects no other. */
  timeIsRough?: boolean;
  position?: LatLng;
  caption?: string;
  /** The photo's name when it was sent to Google. */
  title?: string;
  /** It is in Google Photos' bin or archive. */
  putAway?: boolean;
};

type Stamp = { timestamp?: string };
type Takeout = {
  title?: string;
  description?: string;
  photoTakenTime?: Stamp;
  creationTime?: Stamp;
  geoData?: { latitude?: number; longitude?: number };
  geoDataExif?: Takeout['geoData'];
  trashed?: boolean;
  archived?: boolean;
};

function fromTakeout(json: Takeout | null): Sidecar | null {
  // An album's file has a localised name, and is told by having no such time.
  if (!json?.photoTakenTime) return null;
  const taken = Number(json.photoTakenTime.timestamp) * SECOND;
  const position = [json.geoData, json.geoDataExif]
    .map((geo) => positionOf({ lat: geo?.latitude, lng: geo?.longitude }))
    .find((found) => found !== null);
  return {
    time: taken !== 0 && isCaptureTime(taken) ? atInstant(taken) : undefined,
    timeIsRough: json.photoTakenTime.timestamp === json.creationTime?.timestamp,
    position,
    caption: textOf(json.description) || undefined,
    title: textOf(json.title),
    putAway: json.trashed === true || json.archived === true,
  };
}

function fromXmp(bytes: Uint8Array): Sidecar | null {
  const xmp = xmpTagsOf(bytes);
  const time = clockTimeOf({ xmp }) ?? undefined;
  const captured = textOf(xmp.DateTimeOriginal ?? xmp.DateCreated);
  // A library that writes `Z` has converted to UTC, which says nothing of the photo's zone.
  const instant = captured.endsWith('Z') ? parseClock(time?.localTime) : null;
  const position = gpsPosition(xmp) ?? undefined;
  const caption = xmpText(xmp.description) || undefined;
  if (!time && !position && !caption) return null;
  return {
    time: instant === null ? time : atInstant(instant),
    timeIsRough: time && !readClock(captured)?.time,
    position,
    caption,
  };
}

/** Null for a file that says nothing about a photo. */
export function readSidecar(bytes: Uint8Array): Sidecar | null {
  const text = strFromU8(bytes).trimStart();
  if (!text.startsWith('{')) return fromXmp(bytes);
  try {
    return fromTakeout(JSON.parse(text) as Takeout | null);
  } catch {
    return null;
  }
}
