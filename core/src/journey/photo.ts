// A journey is a trail's photos in capture order: what timeline, map, grid and viewer draw from.

import type { Place, TimeSource } from '../api/models';

export type JourneyPhoto = {
  id: string;
  albumId: string;
  uploaderId: string;
  /** Milliseconds since 1970. */
  takenAt: number;
  utcOffsetMinutes: number;
  timeSource: TimeSource;
  /** The same for every viewer: the centre of the town when `placeHidden`. */
  lat: number | null;
  lng: number | null;
  place: Place | null;
  placeHidden: boolean;
  width: number;
  height: number;
  color: string;
  caption: string;
};
