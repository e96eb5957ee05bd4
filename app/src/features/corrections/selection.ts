// The photos being corrected, as every step of a correction receives them.

import { isLocated, metresBetween, stopOf, type JourneyPhoto } from '@travel-memory/core';
import { least } from 'd3-array';

export type Step =
  | 'caption'
  | 'nameStop'
  | 'setTime'
  | 'shift'
  | 'zone'
  | 'matchClock'
  | 'setPlace'
  | 'suggestPlaces';

export type StepProps = {
  trailId: string;
  /** In capture order. */
  photos: [JourneyPhoto, ...JourneyPhoto[]];
  /** The whole trail. */
  journey: JourneyPhoto[];
  onClose: () => void;
};

/** A stop is wider than a house, and one stray fix should not decide where that is. */
export function midmost(photos: JourneyPhoto[]): JourneyPhoto {
  const { centre, first } = stopOf(photos);
  return (
    (centre && least(photos.filter(isLocated), (photo) => metresBetween(photo, centre))) ?? first
  );
}

export const idsOf = (photos: readonly { id: string }[]) => photos.map(({ id }) => id);
