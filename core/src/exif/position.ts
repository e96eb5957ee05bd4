// GPS tags to signed decimal degrees. Anything doubtful is no position: a hemisphere is never guessed.

import type { LatLng } from '../geo/sphere';
import { textOf, type Tags } from './tags';

const isNumber = (value: unknown) => typeof value === 'number';

export function rational(value: unknown): number {
  if (!Array.isArray(value)) return isNumber(value) ? value : NaN;
  return Number(value[0]) / Number(value[1]);
}

/** Degrees, minutes and seconds, as far as they are given. */
function partsOf(value: unknown): unknown[] {
  if (isNumber(value)) return [value];
  if (Array.isArray(value) && !value.some((part) => typeof part === 'string')) {
    // A lone rational arrives as one pair, not as a list of pairs.
    return value.length === 2 && value.every(isNumber) ? [value] : value;
  }
  const written = textOf(value).match(/\d+(\.\d+)?(\/\d+)?/g) ?? [];
  return written.map((part) => (part.includes('/') ? part.split('/').map(Number) : Number(part)));
}

function degreesOf(value: unknown): number {
  const [degrees, ...finer] = partsOf(value);
  // Cameras that give decimal minutes often fill the unused seconds with 0/0.
  const [minutes = 0, seconds = 0] = finer.map((part) =>
    Array.isArray(part) && part[0] === 0 ? 0 : Math.abs(rational(part)),
  );
  return Math.abs(rational(degrees)) + minutes / 60 + seconds / 3600;
}

function coordinate(value: unknown, reference: unknown, [plus, minus]: string, max: number) {
  // XMP has no reference tag: the letter ends the value, as in `48,53.32N`.
  const letter = (/[NSEW]$/i.exec(textOf(value))?.[0] ?? textOf(reference)[0])?.toUpperCase();
  const degrees = degreesOf(value);
  if (!(degrees <= max) || (letter !== plus && letter !== minus)) return null;
  return letter === minus && degrees > 0 ? -degrees : degrees;
}

export function gpsPosition(tags: Tags): LatLng | null {
  const lat = coordinate(tags.GPSLatitude, tags.GPSLatitudeRef, 'NS', 90);
  const lng = coordinate(tags.GPSLongitude, tags.GPSLongitudeRef, 'EW', 180);
  return lat === null || lng === null || (lat === 0 && lng === 0) ? null : { lat, lng };
}

/** Android hides a position by overwriting its tags with zeros, which leaves them in the file. */
export function isBlanked(tags: Tags): boolean {
  return (
    tags.GPSLatitude !== undefined && !degreesOf(tags.GPSLatitude) && !degreesOf(tags.GPSLongitude)
  );
}
