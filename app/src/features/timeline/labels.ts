// The timeline's words, so that its components only lay out.

import {
  DAY,
  hasPhotos,
  isTimeGuessed,
  MINUTE,
  type JourneyPhoto,
  type StoryDay,
  type StoryStop,
} from '@travel-memory/core';
import humanizeDuration from 'humanize-duration';
import {
  formatDate,
  formatDay,
  formatDistance,
  formatDuration,
  formatTime,
  joined,
  localTime,
} from '../../services/format';
import { t } from '../../i18n';
import type { Units } from '../../services/units';
import { placeLabel, placeLabels } from '../../services/placeLabel';
import { hasMoved, type RowOf } from './rows';

const PARTS_OF_DAY = [
  [22, 'night'],
  [18, 'evening'],
  [14, 'afternoon'],
  [12, 'midday'],
  [5, 'morning'],
] as const;

const SEASONAL_GAP_DAYS = 14;

export function dayLabel({ number, first: { takenAt, utcOffsetMinutes } }: StoryDay): string {
  return number === null
    ? `${localTime(takenAt, utcOffsetMinutes).toFormat('ccc')} ${formatDate(takenAt, utcOffsetMinutes)}`
    : t('timeline.numberedDay', { number, date: formatDay(takenAt, utcOffsetMinutes) });
}

export const placesOn = (day: StoryDay) => placeLabels(day.entries.filter(hasPhotos)).join(', ');

export function timeLabel(photo: JourneyPhoto): string {
  const time = formatTime(photo.takenAt, photo.utcOffsetMinutes);
  return isTimeGuessed(photo) ? t('timeline.guessedTime', { time }) : time;
}

/** Without a place, a stop goes by its time of day. */
export function stopTitle({ place, district, first }: StoryStop): string {
  if (place) return district ?? placeLabel(place);
  const { hour } = localTime(first.takenAt, first.utcOffsetMinutes);
  return t(`timeline.partOfDay.${PARTS_OF_DAY.find(([from]) => hour >= from)?.[1] ?? 'night'}`);
}

export function stopDetail({ place, district, placeHidden, first, photos }: StoryStop) {
  const { timeSource } = first;
  const guess =
    (timeSource === 'file' || timeSource === 'upload') && t(`timeline.guessed.${timeSource}`);
  const around = [district ? place?.name : place?.region, place?.country];
  const where = joined(
    [...new Set(around)].filter((name) => name !== (district ?? place?.name)),
    ', ',
  );
  return joined([
    t('common.photos', { count: photos.length }),
    placeHidden && t('timeline.placeHidden'),
    guess || (!placeHidden && where),
  ]);
}

/** Like "18 days", "5 months" or "2 years, 3 months". */
const daysInWords = (days: number) =>
  humanizeDuration(days * DAY, { units: days < 60 ? ['d'] : ['y', 'mo'], round: true });

export function passageLabels({ from, to, daysSkipped }: RowOf<'passage'>, units: Units) {
  const { leg, clockChangeMinutes: change, first } = to;
  const exact = leg?.metres && hasMoved(to) && formatDistance(leg.metres, units);
  // A hidden place stands at the centre of its town.
  const rough = from.placeHidden || to.placeHidden;
  const distance = exact && rough ? t('timeline.roughDistance', { distance: exact }) : exact || '';
  const isGap = leg !== null && daysSkipped > 0;
  // Weeks later, an hour's difference is summer time, and not worth a line.
  const isSeasonal = daysSkipped > SEASONAL_GAP_DAYS && Math.abs(change) <= 60 && isGap;
  const duration = leg && leg.milliseconds >= MINUTE && formatDuration(leg.milliseconds);
  return {
    isGap,
    leg: isGap
      ? joined([t('timeline.later', { duration: daysInWords(daysSkipped + 1) }), distance])
      : joined([distance, duration]),
    clocks:
      change !== 0 &&
      !isSeasonal &&
      t(change > 0 ? 'timeline.clocksForward' : 'timeline.clocksBack', {
        duration: formatDuration(Math.abs(change) * MINUTE),
        zone: localTime(first.takenAt, first.utcOffsetMinutes).zoneName,
      }),
  };
}
