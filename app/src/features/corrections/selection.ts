// The photos being corrected, as every step of a correction receives them.

import type { JourneyPhoto } from '@travel-memory/core';

export type Step =
  'caption' | 'nameStop' | 'setTime' | 'shift' | 'zone' | 'matchClock' | 'setPlace' | 'suggestPlaces';

export type StepProps = {
  trailId: string;
  /** In capture order. */
  photos: [JourneyPhoto, ...JourneyPhoto[]];
  /** The whole trail. */
  journey: JourneyPhoto[];
  onClose: () => void;
};

export const idsOf = (photos: readonly { id: string }[]) => photos.map(({ id }) => id);
