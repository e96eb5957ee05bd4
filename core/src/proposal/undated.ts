// Finds an album for each photo without a capture date, from whatever else is known about it.

import { shownClock } from '../capture';
import { isLocated, metresBetween } from '../geo/sphere';
import { DAY, HOUR } from '../units';
import { bucketsOf, cheapest } from './lists';
import { albumsInPlan } from './plan';
import type { PlanBuilder } from './planBuilder';
import { byCaptureTime, isDated } from './shots';
import type { FilingTarget, PlannedAlbum, ProposalPhoto } from './types';

const SAME_PLACE_METRES = 5000;

/** Matches a photo to an album by its position, the date in its name or its file's date. */
function matcherFor(builder: PlanBuilder) {
  const dated = albumsInPlan(builder.plan).flatMap(builder.photosIn).filter(isDated);
  const located = dated.filter(isLocated);
  const albumBy = (unit: number, timeOf: (photo: ProposalPhoto) => number) => {
    const spans = bucketsOf(dated, (photo) => Math.floor(timeOf(photo) / unit)).map((photos) => {
      const fullest = cheapest(bucketsOf(photos, builder.albumOf), (album) => -album.length);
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
    return match && builder.albumOf(match);
  };
}

export function fileUndated(
  builder: PlanBuilder,
  photos: readonly ProposalPhoto[],
  { mayAdd }: FilingTarget,
) {
  const waiting = photos.filter((photo) => !builder.albumOf(photo)).sort(byCaptureTime);
  if (waiting.length === 0) return;

  const match = matcherFor(builder);
  const albums = albumsInPlan(builder.plan);
  const isForUndated = (album: PlannedAlbum) =>
    builder.photosIn(album).length > 0 && !builder.photosIn(album).some(isDated);
  let rest = albums.find(isForUndated);
  if (albums.length === 1 || mayAdd === 'nothing') rest ??= albums.at(-1);
  const parent = mayAdd === 'albums' || albums.length === 0 ? builder.plan[0] : undefined;

  for (const photo of waiting) {
    const album =
      match(photo) ?? (rest ??= builder.addAlbum(parent ?? builder.addSubTrail(photo), photo));
    builder.put(album, photo);
  }
}
