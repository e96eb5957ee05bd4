// A journey as it travels: one column per field, with differences in place of times and positions
// and a table for repeated values. That compresses to about 25 bytes a photo.

import { group } from 'd3-array';
import * as z from 'zod';
import { placeKey, timeSources } from '../api/models';
import { placeNameSchema } from './digest';
import { markStale, pinOf, type JourneyPhoto, type PlaceName } from './photo';

/** Millionths of a degree: about 11 cm. */
const UNITS_PER_DEGREE = 1e6;

const integers = z.array(z.int());
const tabled = <Value extends z.ZodType>(value: Value) =>
  z.object({ values: z.array(value), indexes: integers });
const indexesOf = (what: string) =>
  integers.optional().describe(`The indexes of the photos ${what}`);
const degreeSteps = z
  .array(z.int().nullable())
  .describe('Millionths of a degree since the last located photo, or null');

export const packedJourneySchema = z.object({
  id: z.array(z.string()),
  albumId: tabled(z.string()),
  uploaderId: tabled(z.string()),
  takenAt: integers.describe('Milliseconds since the previous photo; since 1970 for the first'),
  utcOffsetMinutes: integers,
  timeSource: tabled(z.enum(timeSources)),
  lat: degreeSteps,
  lng: degreeSteps,
  place: tabled(placeNameSchema.nullable()),
  district: tabled(z.string().nullable()).optional().describe('Left out when no photo has one'),
  placeHidden: integers.describe('The indexes of the photos whose place is hidden'),
  width: integers,
  height: integers,
  color: z.array(z.string()),
  caption: z.array(z.string()),
  grade: integers.optional().describe('How good each photo looks, from 0 to 20'),
  starred: indexesOf('that have a star'),
  uploading: indexesOf('of which only the thumbnail has arrived'),
  placeStale: indexesOf('whose position is an old GPS fix, and no part of the route'),
  stacks: z.array(integers).optional().describe('The indexes of each set of near-identical shots'),
  stopName: tabled(z.string().nullable()).optional().describe('Left out when no photo has one'),
});
export type PackedJourney = z.infer<typeof packedJourneySchema>;

type Tabled<Value> = { values: Value[]; indexes: number[] };

function toTable<Value>(column: Value[], keyOf: (value: Value) => unknown = (value) => value) {
  const values: Value[] = [];
  const indexByKey = new Map<unknown, number>();
  let index = -1;
  const indexes = column.map((value, at) => {
    if (at > 0 && value === column[at - 1]) return index;
    const key = keyOf(value);
    index = indexByKey.get(key) ?? values.push(value) - 1;
    indexByKey.set(key, index);
    return index;
  });
  return { values, indexes };
}

function toSteps(degrees: (number | null)[]): (number | null)[] {
  let previous = 0;
  return degrees.map((value) => {
    if (value === null) return null;
    const step = Math.round(value * UNITS_PER_DEGREE) - previous;
    previous += step;
    return step;
  });
}

function fromSteps(steps: (number | null)[]): (number | null)[] {
  let total = 0;
  return steps.map((step) => (step === null ? null : (total += step) / UNITS_PER_DEGREE));
}

export function packJourney(photos: readonly JourneyPhoto[]): PackedJourney {
  const where = (has: (photo: JourneyPhoto) => unknown) => {
    const indexes: number[] = [];
    photos.forEach((photo, index) => has(photo) && indexes.push(index));
    return indexes;
  };
  const stacked = where((photo) => photo.stackId);
  const pins = photos.map(pinOf);
  return {
    id: photos.map((photo) => photo.id),
    albumId: toTable(photos.map((photo) => photo.albumId)),
    uploaderId: toTable(photos.map((photo) => photo.uploaderId)),
    takenAt: photos.map((photo, index) => photo.takenAt - (photos[index - 1]?.takenAt ?? 0)),
    utcOffsetMinutes: photos.map((photo) => photo.utcOffsetMinutes),
    timeSource: toTable(photos.map((photo) => photo.timeSource)),
    lat: toSteps(pins.map((pin) => pin && pin.lat)),
    lng: toSteps(pins.map((pin) => pin && pin.lng)),
    place: toTable(
      photos.map((photo) => photo.place),
      (place: PlaceName | null) => place && `${placeKey(place)}|${place.near ?? false}`,
    ),
    ...(photos.some((photo) => photo.district !== null) && {
      district: toTable(photos.map((photo) => photo.district)),
    }),
    placeHidden: where((photo) => photo.placeHidden),
    width: photos.map((photo) => photo.width),
    height: photos.map((photo) => photo.height),
    color: photos.map((photo) => photo.color),
    caption: photos.map((photo) => photo.caption),
    ...(photos.some((photo) => photo.grade !== undefined) && {
      grade: photos.map((photo) => photo.grade ?? 0),
    }),
    starred: where((photo) => photo.starred),
    uploading: where((photo) => photo.uploading),
    placeStale: where((photo) => photo.stalePin),
    stacks: [...group(stacked, (index) => photos[index]?.stackId).values()],
    ...(photos.some((photo) => photo.stopName) && {
      stopName: toTable(photos.map((photo) => photo.stopName ?? null)),
    }),
  };
}

function cell<Value>(column: readonly Value[], index: number): Value {
  const value = column[index];
  if (value === undefined) throw new RangeError('A column of the journey is too short');
  return value;
}

const lookUp = <Value>({ values, indexes }: Tabled<Value>, index: number) =>
  cell(values, cell(indexes, index));

export function unpackJourney(packed: PackedJourney): JourneyPhoto[] {
  const [lats, lngs] = [fromSteps(packed.lat), fromSteps(packed.lng)];
  const hidden = new Set(packed.placeHidden);
  let takenAt = 0;
  const photos = packed.id.map((id, index): JourneyPhoto => ({
    id,
    albumId: lookUp(packed.albumId, index),
    uploaderId: lookUp(packed.uploaderId, index),
    takenAt: (takenAt += cell(packed.takenAt, index)),
    utcOffsetMinutes: cell(packed.utcOffsetMinutes, index),
    timeSource: lookUp(packed.timeSource, index),
    lat: cell(lats, index),
    lng: cell(lngs, index),
    place: lookUp(packed.place, index),
    district: packed.district ? lookUp(packed.district, index) : null,
    placeHidden: hidden.has(index),
    width: cell(packed.width, index),
    height: cell(packed.height, index),
    color: cell(packed.color, index),
    caption: cell(packed.caption, index),
    grade: packed.grade && cell(packed.grade, index),
    stopName: (packed.stopName && lookUp(packed.stopName, index)) ?? undefined,
  }));
  const at = (indexes: number[] = []) => indexes.map((index) => cell(photos, index));
  for (const photo of at(packed.starred)) photo.starred = true;
  for (const photo of at(packed.uploading)) photo.uploading = true;
  for (const photo of at(packed.placeStale)) markStale(photo);
  for (const stack of (packed.stacks ?? []).map(at))
    for (const photo of stack) photo.stackId = stack[0]?.id;
  return photos;
}
