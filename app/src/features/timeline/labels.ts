// The timeline's words, so that its components only lay out.

import {
  DAY,
  hasPhotos,
  isTimeGuessed,
  MINUTE,
  type JourneyPhoto,
  type Leg,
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
import type { RowOf } from './rows';

const PARTS_OF_DAY = [
  [22, 'night'],
  [18, 'evening'],
  [14, 'afternoon'],
  [12, 'midday'],
  [5, 'morning'],
] as const;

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

function partOfDay({ takenAt, utcOffsetMinutes }: JourneyPhoto) {
  const { hour } = localTime(takenAt, utcOffsetMinutes);
  return t(`timeline.partOfDay.${PARTS_OF_DAY.find(([from]) => hour >= from)?.[1] ?? 'night'}`);
}

/** What a stop is called wherever it stands alone, as in a button's name. */
export function stopLabel({ name, kind, place, district, first }: StoryStop): string {
  if (name) return name;
  if (kind === 'ride') return t('timeline.ride');
  return district ?? (place ? placeLabel(place) : partOfDay(first));
}

export function legLabel({ metres, milliseconds, rough }: Leg, units: Units) {
  const distance = formatDistance(metres, units);
  return joined([
    rough ? t('timeline.roughDistance', { distance }) : distance,
    milliseconds !== null && milliseconds >= MINUTE && formatDuration(milliseconds),
  ]);
}

/** What the reader has not just been told of a stop's place. A name keeps its town beneath it. */
function newPlaces({ entry: { name, arrivesIn, place, district }, headings }: RowOf<'stop'>) {
  const told = new Set(name ? [name] : headings);
  const untold = (parts: (string | false | null)[]) =>
    parts.flatMap((part) => (part && !told.has(part) && told.add(part) ? part : []));
  if (!place) return { near: [], far: [] };
  const inTown = !!name || arrivesIn === 'country' || arrivesIn === 'town';
  return {
    near: untold([!name && arrivesIn && district, inTown && placeLabel(place)]),
    far: untold(arrivesIn === 'country' ? [!district && place.region, place.country] : []),
  };
}

/** A stop that is nowhere new goes by its time of day, and is `plain`. */
export function stopWords(row: RowOf<'stop'>, units: Units) {
  const { name, kind, covered, placeHidden, first, shown } = row.entry;
  const { near, far } = newPlaces(row);
  const place = name ? undefined : near.shift();
  const titles = {
    stop: place,
    walk: place ? t('timeline.walkIn', { place }) : t('timeline.walk'),
    ride: t('timeline.ride'),
  };
  const title = name ?? titles[kind];
  const { timeSource } = first;
  return {
    title: title ?? partOfDay(first),
    plain: !title || (kind === 'ride' && !name),
    detail: joined([
      covered && legLabel(covered, units),
      placeHidden ? t('timeline.placeHidden') : joined([...near, ...far], ', '),
      (timeSource === 'file' || timeSource === 'upload') && t(`timeline.guessed.${timeSource}`),
      row.open && t('common.photos', { count: shown.length }),
    ]),
  };
}

/** Like "18 days later", "5 months later" or "2 years, 3 months later". */
export const gapLabel = (days: number) =>
  t('timeline.later', {
    duration: humanizeDuration(days * DAY, { units: days < 60 ? ['d'] : ['y', 'mo'], round: true }),
  });

/** No other change of zone moves the clocks this far. */
const DATE_LINE_MINUTES = 16 * 60;

export function clocksLabel({ entry: { first }, clockChange: change }: RowOf<'passage'>) {
  return joined([
    Math.abs(change) >= DATE_LINE_MINUTES && t('timeline.dateLine'),
    t(change > 0 ? 'timeline.clocksForward' : 'timeline.clocksBack', {
      duration: formatDuration(Math.abs(change) * MINUTE),
      zone: localTime(first.takenAt, first.utcOffsetMinutes).zoneName,
    }),
  ]);
}
