// A journey is a trail's photos in capture order: what timeline, map, grid and viewer draw from.

import type { Place, TimeSource } from '../api/models';

/** A town or a region, by name alone. */
export type PlaceName = Pick<Place, 'name' | 'region' | 'country' | 'near'>;

export type JourneyPhoto = {
  id: string;
  albumId: string;
  uploaderId: string;
  /** Milliseconds since 1970. */
  takenAt: number;
  utcOffsetMinutes: number;
  timeSource: TimeSource;
  /** The same for every viewer. When `placeHidden`: the centre of the town, or null without one. */
  lat: number | null;
  lng: number | null;
  place: PlaceName | null;
  /** In a large city, like Shibuya in Tokyo. Null when `placeHidden`. */
  district: string | null;
  placeHidden: boolean;
  width: number;
  height: number;
  color: string;
  caption: string;
};

/** A file's date and the moment of upload only stand in for a capture time. */
export const isTimeGuessed = ({ timeSource }: { timeSource?: TimeSource }): boolean =>
  timeSource === 'file' || timeSource === 'upload';

/** One of each name, in order. A town stays a guess only if none of its visits is sure. */
export function distinctPlaces(places: readonly PlaceName[]): PlaceName[] {
  const byName = new Map<string, PlaceName>();
  for (const place of places)
    if (byName.get(place.name)?.near ?? !byName.has(place.name)) byName.set(place.name, place);
  return [...byName.values()];
}
