// Lays a journey out as a story: days, the entries within them, and what happened in between.

import { daysOf, localDayOf, type Day } from './days';
import { daysBetween, waysOf, type Leg, type Ways } from './legs';
import { isTimeGuessed, type JourneyPhoto, type PlaceName } from './photo';
import { runsOf } from './runs';
import { visitsOf, type Visit } from './visits';

export type { Leg };

/** A point in an album's time. A photo is one. */
export type Moment = Pick<JourneyPhoto, 'id' | 'albumId' | 'takenAt' | 'utcOffsetMinutes'>;

/** What stands between the photos by its time. It adds nothing to the dates or the route. */
export type Insert = Moment & { kind: 'note' | 'track'; authorId: string };

/** A stop, a walk or a ride. */
export type StoryStop = Visit &
  Ways & {
    /** Those of its photos that pass the filter. */
    shown: JourneyPhoto[];
    place: PlaceName | null;
    /** The one with most of its photos. */
    district: string | null;
    /** The widest part of its place that differs from the last one told. */
    arrivesIn: 'country' | 'town' | 'district' | null;
    placeHidden: boolean;
    /** Its album has no earlier photo in the story. */
    opensAlbum: boolean;
    /** The visit before it, if giving both one name would make them one. */
    joins: Visit | null;
    /** How far the clocks moved since the stop before. */
    clockChangeMinutes: number;
  };

export type Entry<I extends Insert = Insert> = StoryStop | I;

export type StoryDay<I extends Insert = Insert> = Pick<Day<Moment>, 'date' | 'number' | 'first'> & {
  /** Empty on a day with inserts alone. */
  photos: JourneyPhoto[];
  /** In order. An insert follows the stop during which it falls. */
  entries: Entry<I>[];
  /** Whole days with nothing to tell since the day before. */
  daysSkipped: number;
};

/** One person's part of a story, or its starred photos. */
export type StoryFilter = { personId: string } | 'starred';

export const hasPhotos = (entry: Entry): entry is StoryStop => 'photos' in entry;

export const startOf = (entry: Entry): Moment => (hasPhotos(entry) ? entry.first : entry);

const isInsert = <I extends Insert>(item: JourneyPhoto | I): item is I => 'kind' in item;

function passes(item: JourneyPhoto | Insert, filter: StoryFilter): boolean {
  if (filter === 'starred') return !isInsert(item) && !!item.starred;
  return (isInsert(item) ? item.authorId : item.uploaderId) === filter.personId;
}

/** `main` is in order already, and goes first among equals. */
const interleave = <T>(main: readonly T[], others: readonly T[], timeOf: (item: T) => number) =>
  others.length === 0 ? main : [...main, ...others].sort((a, b) => timeOf(a) - timeOf(b));

/** Whether one card could not tell the truth about both photos. */
function differ(a: JourneyPhoto, b: JourneyPhoto): boolean {
  return (
    localDayOf(a) !== localDayOf(b) ||
    a.utcOffsetMinutes !== b.utcOffsetMinutes ||
    a.placeHidden !== b.placeHidden ||
    isTimeGuessed(a) !== isTimeGuessed(b)
  );
}

/** A stop can straddle two districts, or even two towns. A tie goes to the one that got there first. */
function districtOf(photos: readonly JourneyPhoto[], town: PlaceName | null): string | null {
  const counts = new Map<string | null, number>();
  let best: string | null = null;
  for (const { district, place } of photos) {
    if (district === null || place?.name !== town?.name) continue;
    const count = (counts.get(district) ?? 0) + 1;
    if (count > (counts.get(best) ?? 0)) best = district;
    counts.set(district, count);
  }
  return best;
}

function albumOpeners(photos: readonly JourneyPhoto[]): Set<JourneyPhoto> {
  const firsts = new Map<string, JourneyPhoto>();
  for (const photo of photos) if (!firsts.has(photo.albumId)) firsts.set(photo.albumId, photo);
  return new Set(firsts.values());
}

type Whereabouts = Pick<StoryStop, 'place' | 'district'>;

function arrival({ place, district }: Whereabouts, told?: Whereabouts): StoryStop['arrivesIn'] {
  if (!place) return null;
  if (place.country !== told?.place?.country) return 'country';
  if (place.name !== told.place.name || place.region !== told.place.region) return 'town';
  if (told.place.near && !place.near) return 'town';
  return district !== null && district !== told.district ? 'district' : null;
}

/**
 * Visits are cut at midnight, and where an album begins, so that each heading stands at its own
 * photos. Albums that overlap in time share their stops from then on.
 */
function storyStops(photos: readonly JourneyPhoto[], filter?: StoryFilter): StoryStop[] {
  const openers = albumOpeners(photos);
  const runs = runsOf(photos, (photo, run) => openers.has(photo) || differ(photo, run.last));
  const runStarts = new Set(runs.map((run) => run.first));
  const visits = runs.flatMap((run) => visitsOf(run.photos));
  const ways = waysOf(visits);
  const opened = new Set<string>();
  let told: Whereabouts | undefined;
  let knownOffset: number | undefined;

  return visits.flatMap((visit, index) => {
    const { kind, name, first, last, centre } = visit;
    const shown = filter ? visit.photos.filter((photo) => passes(photo, filter)) : visit.photos;
    if (shown.length === 0) return [];
    // A guessed time carries the uploading device's zone, which says nothing about the trip.
    const offset = isTimeGuessed(first) ? knownOffset : first.utcOffsetMinutes;
    const clockChangeMinutes = (offset ?? 0) - (knownOffset ?? offset ?? 0);
    knownOffset = offset;
    const place = visit.photos.find((photo) => photo.place)?.place ?? null;
    const here = { place, district: districtOf(visit.photos, place) };
    // A ride only passes through.
    const arrivesIn = kind === 'ride' ? null : arrival(here, told);
    if (arrivesIn) told = here;
    const opensAlbum = !opened.has(first.albumId);
    opened.add(first.albumId);
    return {
      kind,
      name,
      photos: visit.photos,
      first,
      last,
      centre,
      place,
      district: here.district,
      shown,
      arrivesIn,
      opensAlbum,
      clockChangeMinutes,
      placeHidden: first.placeHidden,
      joins: runStarts.has(first) || first.placeHidden || filter ? null : visits[index - 1]!,
      // With stops left out, a leg would start from one that is not there.
      leg: filter ? null : ways[index]!.leg,
      covered: ways[index]!.covered,
    };
  });
}

const endOf = (entry: Entry): Moment => (hasPhotos(entry) ? entry.last : entry);

/** Takes photos in capture order. A filter changes neither the stops nor the numbers of the days. */
export function storyOf<I extends Insert = never>(
  photos: readonly JourneyPhoto[],
  inserts: readonly I[] = [],
  filter?: StoryFilter,
): StoryDay<I>[] {
  const entries = interleave<Entry<I>>(
    storyStops(photos, filter),
    filter ? inserts.filter((insert) => passes(insert, filter)) : inserts,
    (entry) => startOf(entry).takenAt,
  );
  const starts = entries.map((entry) => {
    const { takenAt, utcOffsetMinutes } = startOf(entry);
    return { takenAt, utcOffsetMinutes, entry };
  });
  return daysOf(starts, photos).map(({ date, number, first, ...day }, index, days) => {
    const before = days[index - 1]?.last.entry;
    const entries = day.photos.map(({ entry }) => entry);
    return {
      date,
      number,
      entries,
      first: startOf(first.entry),
      photos: entries.flatMap((entry) => (hasPhotos(entry) ? entry.shown : [])),
      daysSkipped: before ? daysBetween(endOf(before), first) : 0,
    };
  });
}
