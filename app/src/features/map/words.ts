// How the map names photos, days and places.

import type { Day, JourneyPhoto, NamedSpot, PlaceName } from '@travel-memory/core';
import { formatCount, formatDate, formatDateTime, formatDay, joined } from '../../services/format';
import { spotLabel } from '../../services/placeLabel';
import { t } from '../../i18n';

/** Like "Tuscany, Italy", without repeating the town's own name. */
export const whereIs = ({ name, region, country }: PlaceName) =>
  joined(
    [...new Set([region, country])].filter((part) => part !== name),
    ', ',
  );

/** Like "Day 3 · Tue 5 May", or the full date in a trail that does not count its days. */
export const dayName = ({ number, first }: Day<JourneyPhoto>) =>
  number === null
    ? formatDate(first.takenAt, first.utcOffsetMinutes)
    : joined([t('map.day', { number }), formatDay(first.takenAt, first.utcOffsetMinutes)]);

/** For screen readers: one photo, or `count` photos of which this is the first. */
export function photoLabel(photo: JourneyPhoto, count = 1): string {
  const when = (count > 1 ? formatDate : formatDateTime)(photo.takenAt, photo.utcOffsetMinutes);
  const details = joined([spotLabel(photo), when, photo.placeHidden && t('map.hidden')], ', ');
  return count > 1
    ? t('map.cluster', { photos: t('common.photos', { count }), details })
    : t('map.photo', { details });
}

/** A pin is labelled only with a name that is true of all its photos. */
export const sharedName = (photos: readonly JourneyPhoto[]) =>
  photos.every(({ stopName }) => stopName === photos[0]!.stopName)
    ? photos[0]?.stopName
    : undefined;

export const spotIcons: Record<NamedSpot['source'], string> = {
  mine: 'history',
  public: 'earth',
  landmark: 'map-marker-star-outline',
};

/** Short enough for the corner of a pin. */
export const pinCount = (count: number) =>
  count < 10_000 ? formatCount(count) : `${Math.floor(count / 1000)}k`;
