// When, where and with what a photo was taken, and its caption, from its raw tags.

import { captionOf } from './caption';
import { isBlanked, gpsPosition } from './position';
import { textOf, type RawTags, type Tags } from './tags';
import { gpsStamp, timeOf } from './time';

export type Capture = {
  /** Ends in `Z` when only the instant was recorded. */
  localTime: string | null;
  offsetMinutes: number | null;
  lat: number | null;
  lng: number | null;
  /** When the position was found, as an ISO instant. Cameras often get it wrong. */
  gpsTime: string | null;
  camera: string | null;
  caption: string | null;
  placeBlanked: boolean;
};

const CAMERA_NAME_MAX = 100;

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
  const time = timeOf(raw);
  const position = raw.sidecar?.position ?? sources.map(gpsPosition).find(Boolean);
  const stamp = sources.map(gpsStamp).find(Boolean);
  return {
    localTime: time?.localTime ?? null,
    offsetMinutes: time?.offsetMinutes ?? null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    gpsTime: stamp ? new Date(stamp).toISOString() : null,
    camera: sources.map(cameraOf).find(Boolean) ?? null,
    caption: captionOf(raw),
    placeBlanked: !position && sources.some(isBlanked),
  };
}
