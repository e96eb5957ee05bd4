// The parts of a journey that the map can be narrowed to: a sub-trail, or a day.

import { daysOf, type JourneyPhoto, type Outline } from '@travel-memory/core';
import { dayName } from './words';

export type MapFilter = {
  key: string;
  kind: 'subTrails' | 'days';
  /** A function, since a trail of years has thousands of days and few are ever on screen. */
  name: () => string;
  photos: JourneyPhoto[];
};

/** A kind with a single choice would filter nothing, and is left out. */
export function filtersOf(photos: readonly JourneyPhoto[], outline: Outline): MapFilter[] {
  const subTrails = outline.subTrails.map(({ id, title }): MapFilter => ({
    key: id,
    kind: 'subTrails',
    name: () => title,
    photos: [],
  }));
  const byId = new Map(subTrails.map((filter) => [filter.key, filter]));
  const byAlbum = new Map(outline.albums.map((album) => [album.id, byId.get(album.subTrailId)]));
  for (const photo of photos) byAlbum.get(photo.albumId)?.photos.push(photo);

  const days = new Map<string, MapFilter>();
  for (const day of daysOf(photos)) {
    const before = days.get(day.date)?.photos ?? [];
    const all = [...before, ...day.photos];
    days.set(day.date, { key: day.date, kind: 'days', name: () => dayName(day), photos: all });
  }

  return [subTrails.filter((filter) => filter.photos.length > 0), [...days.values()]].flatMap(
    (choices) => (choices.length > 1 ? choices : []),
  );
}
