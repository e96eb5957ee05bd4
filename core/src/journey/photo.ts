// A journey is a trail's photos in capture order: what timeline, map, grid and viewer draw from.

import type { Place, TimeSource } from '../api/models';
import { isLocated, type LatLng } from '../geo/sphere';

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
  /** How good it looks: see `gradeOf`. */
  grade?: number;
  starred?: boolean;
  /** Shared by near-identical shots taken within moments. */
  stackId?: string;
  /** Only its thumbnail has arrived. */
  uploading?: boolean;
  /** Never when `placeHidden`. */
  stopName?: string;
  /** Where a stale fix puts it. It then has no `lat`, `lng`, `place` or `district`. */
  stalePin?: LatLng;
};

/** A score out of 1,000 as one out of 20, which costs half a byte on the wire. */
export const gradeOf = (score: number) => Math.round(score / 50);

/** A file's date and the moment of upload only stand in for a capture time. */
export const isTimeGuessed = ({ timeSource }: { timeSource?: TimeSource }): boolean =>
  timeSource === 'file' || timeSource === 'upload';

/** Takes the photo's position out of everything but its pin. */
export function markStale(photo: JourneyPhoto) {
  photo.stalePin = isLocated(photo) ? { lat: photo.lat, lng: photo.lng } : undefined;
  photo.lat = photo.lng = photo.place = photo.district = null;
}

/** Where a map marks the photo, on the route or off it. */
export const pinOf = (photo: Pick<JourneyPhoto, 'lat' | 'lng' | 'stalePin'>): LatLng | null =>
  isLocated(photo) ? photo : (photo.stalePin ?? null);

/** The photos that the route joins. */
export function onRoute<P extends { timeSource?: TimeSource } & Pick<JourneyPhoto, 'lat' | 'lng'>>(
  photos: readonly P[],
): (P & LatLng)[] {
  return withKnownTimes(photos).filter(isLocated);
}

/** Leaves out guessed times, unless every time is a guess. */
export const withKnownTimes = <P extends { timeSource?: TimeSource }>(photos: readonly P[]) =>
  photos.every(isTimeGuessed) ? photos : photos.filter((photo) => !isTimeGuessed(photo));

/** One of each name, in order. A town stays a guess only if none of its visits is sure. */
export function distinctPlaces(places: readonly PlaceName[]): PlaceName[] {
  const byName = new Map<string, PlaceName>();
  for (const place of places)
    if (byName.get(place.name)?.near ?? !byName.has(place.name)) byName.set(place.name, place);
  return [...byName.values()];
}
