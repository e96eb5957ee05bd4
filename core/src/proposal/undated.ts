// Finds an album for each photo without a capture date, from whatever else is known about it.

import { shownClock } from '../capture';
import { isLocated, metresBetween } from '../geo/sphere';
import { DAY, HOUR } from '../units';
import { bucketsOf, cheapest } from './lists';
import { albumsInPlan } from './plan';
import type { Shelves } from './shelves';
import { byCaptureTime, isDated } from './shots';
import type { FilingTarget, PlannedAlbum, ProposalPhoto } from './types';

const SAME_PLACE_METRES = 5000;

/** Matches a photo to an album by its position, the date in its name or its file's date. */
function matcherFor(shelves: Shelves) {
  const dated = albumsInPlan(shelves.plan).flatMap(shelves.photosIn).filter(isDated);
  const located = dated.filter(isLocated);
  const albumBy = (unit: number, timeOf: (photo: ProposalPhoto) => number) => {
    const spans = bucketsOf(dated, (photo) => Math.floor(timeOf(photo) / unit)).map((photos) => {
      const fullest = cheapest(bucketsOf(photos, shelves.albumOf), (album) => -album.length);
      return [Math.floor(timeOf(photos[0]) / unit), (fullest ?? photos)[0]] as const;
    });
    const bySpan = new Map(spans);
    return (time: number) => bySpan.get(Math.floor(time / unit));
  };
  const onDay = albumBy(DAY, shownClock);
  const inHour = albumBy(HOUR, (photo) => photo.takenAt);

  return (photo: ProposalPhoto): PlannedAlbum | undefined => {
    const nearby = isLocated(photo)
      ? cheapest(located, (other) => {
          const metres = metresBetween(photo, other);
          return metres < SAME_PLACE_METRES ? metres : Infinity;
        })
      : undefined;
    const match =
      nearby ??
      onDay(Date.parse(photo.nameTime?.slice(0, 10) ?? '')) ??
      (photo.timeSource === 'file' ? inHour(photo.takenAt) : undefined);
    return match && shelves.albumOf(match);
  };
}

export function fileUndated(
  shelves: Shelves,
  photos: readonly ProposalPhoto[],
  { mayAdd }: FilingTarget,
) {
  const waiting = photos.filter((photo) => !shelves.albumOf(photo)).sort(byCaptureTime);
  if (waiting.length === 0) return;

  const match = matcherFor(shelves);
  const albums = albumsInPlan(shelves.plan);
  const isForUndated = (album: PlannedAlbum) =>
    shelves.photosIn(album).length > 0 && !shelves.photosIn(album).some(isDated);
  let rest = albums.find(isForUndated);
  if (albums.length === 1 || mayAdd === 'nothing') rest ??= albums.at(-1);
  const parent = mayAdd === 'albums' || albums.length === 0 ? shelves.plan[0] : undefined;

  for (const photo of waiting) {
    const album =
      match(photo) ?? (rest ??= shelves.addAlbum(parent ?? shelves.addSubTrail(photo), photo));
    shelves.put(album, photo);
  }
}
