// What each edit changes in a photo's row. Corrections pile up, so that each can be undone.

import {
  hidesPlace,
  isCaptureTime,
  isLocated,
  type LatLng,
  type ClockReading,
} from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import type { Row } from '../../foundation/db';
import { invalidField } from '../../foundation/errors';
import { placeColumns } from './naming';
import { correctionsOf } from './times';
import { listText, UNDO_STEPS, type Numbered } from './undo';

type Photo = Row<'photos'>;
export type Patch = Partial<Photo>;

/** A place that `by` replaced. */
type EarlierPlace = Pick<Photo, 'lat' | 'lng' | 'placeName' | 'placePrivacy'> &
  Partial<Pick<Photo, 'placeBlanked'>> &
  Numbered & { by: string };

const earlierPlacesOf = (photo: Photo) => JSON.parse(photo.earlierPlaces ?? '[]') as EarlierPlace[];
const history = (earlier: EarlierPlace[]): Patch => ({
  earlierPlaces: listText(earlier),
  placedBy: earlier.at(-1)?.by ?? null,
});

export function setTime(photo: Photo, reading: ClockReading, step: number): Patch {
  if (!isCaptureTime('clock' in reading ? reading.clock : reading.instant))
    throw invalidField('correction', 'This would date a photo before 1826 or after 2199.');
  const readings = [...correctionsOf(photo), { ...reading, step }];
  return { timeCorrections: listText(readings.slice(-UNDO_STEPS)) };
}

/** No move uncovers a photo. What was revealed, or shared with others, was the old position. */
const privacyOnceMoved = ({ placePrivacy }: Photo): Photo['placePrivacy'] =>
  placePrivacy === 'hidden' ? 'hidden' : hidesPlace(placePrivacy) ? 'home' : 'auto';

export function setPlace(
  photo: Photo,
  by: string,
  place: ReturnType<typeof placeColumns>,
  step: number,
): Patch {
  const { lat, lng, placePrivacy, placeBlanked } = photo;
  const placeName = photo.district ?? photo.placeName;
  const earlier = [
    ...earlierPlacesOf(photo),
    { lat, lng, placeName, placePrivacy, placeBlanked, by, step },
  ];
  // The first is the camera's own, and is kept however many follow.
  earlier.splice(1, earlier.length - UNDO_STEPS);
  return {
    ...place,
    placeBlanked: 0,
    placePrivacy: privacyOnceMoved(photo),
    ...history(earlier),
  };
}

/** Without a position nothing is hidden, and a stop's name says where it was. */
const NAMELESS: Patch = { stopName: null, earlierNames: null };

export const removePlace = (ctx: Context, photo: Photo): Patch => ({
  ...NAMELESS,
  ...placeColumns(ctx, null),
  placeBlanked: 0,
  placePrivacy: privacyOnceMoved(photo),
  ...history([]),
});

/** An uploader may have moved a photo to keep its place secret, so only they can take that back. */
export function undoablePlace(photo: Photo, userId: string): EarlierPlace | undefined {
  const last = earlierPlacesOf(photo).at(-1);
  return photo.uploaderId === userId || last?.by === userId ? last : undefined;
}

export function undoPlace(ctx: Context, photo: Photo, userId: string): Patch {
  const earlier = undoablePlace(photo, userId);
  if (!earlier) return {};
  const at: LatLng | null = isLocated(earlier) ? earlier : null;
  return {
    ...(!at && photo.placeHidden ? NAMELESS : {}),
    ...placeColumns(ctx, at, earlier.placeName),
    placeBlanked: earlier.placeBlanked ?? 0,
    // Revealing the newer place did not reveal this one.
    placePrivacy: hidesPlace(photo.placePrivacy) ? privacyOnceMoved(photo) : earlier.placePrivacy,
    ...history(earlierPlacesOf(photo).slice(0, -1)),
  };
}
