// Lays a journey out as a story: days, the stops within them, and what happened in between.

import { daysOf, localDayOf, type Day } from './days';
import { isTimeGuessed, type JourneyPhoto, type PlaceName } from './photo';
import { runsOf } from './runs';
import { legBetween, stopsOf, type Leg, type Stop } from './stops';

/** A point in an album's time. A photo is one. */
export type Moment = Pick<JourneyPhoto, 'id' | 'albumId' | 'takenAt' | 'utcOffsetMinutes'>;

/** What stands between the photos by its time. It adds nothing to the dates or the route. */
export type Insert = Moment & { kind: 'note' | 'track'; authorId: string };

export type StoryStop = Stop<JourneyPhoto> & {
  kind: 'stop';
  place: PlaceName | null;
  /** The one with most of its photos. */
  district: string | null;
  placeHidden: boolean;
  /** Its album has no earlier photo. */
  opensAlbum: boolean;
  /** How it was reached from the stop before. Null at the start, and next to a guessed time. */
  leg: Leg | null;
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

export const hasPhotos = (entry: Entry): entry is StoryStop => 'photos' in entry;

export const startOf = (entry: Entry): Moment => (hasPhotos(entry) ? entry.first : entry);

/** `main` is in order already, and goes first among equals. */
const interleave = <T>(main: readonly T[], others: readonly T[], timeOf: (item: T) => number) =>
  others.length === 0 ? main : [...main, ...others].sort((a, b) => timeOf(a) - timeOf(b));

/** Whether one card could not tell the truth about both photos. */
function differ(a: JourneyPhoto, b: JourneyPhoto): boolean {
  return (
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

/**
 * Stops are cut further at midnight, and where an album begins, so that each heading stands at its
 * own photos. Albums that overlap in time share their stops from then on.
 */
export function storyOf<I extends Insert = never>(
  photos: readonly JourneyPhoto[],
  inserts: readonly I[] = [],
): StoryDay<I>[] {
  const openers = albumOpeners(photos);
  let previous: Stop<JourneyPhoto> | undefined;
  let knownOffset: number | undefined;

  const tell = (stop: Stop<JourneyPhoto>): StoryStop => {
    const { first } = stop;
    const from = previous;
    const sure = !isTimeGuessed(first);
    // A guessed time carries the uploading device's zone, which says nothing about the trip.
    const offset = sure ? first.utcOffsetMinutes : knownOffset;
    const clockChangeMinutes = (offset ?? 0) - (knownOffset ?? offset ?? 0);
    knownOffset = offset;
    previous = stop;
    const place = stop.photos.find((photo) => photo.place)?.place ?? null;
    return {
      kind: 'stop',
      photos: stop.photos,
      first,
      last: stop.last,
      centre: stop.centre,
      place,
      district: districtOf(stop.photos, place),
      placeHidden: first.placeHidden,
      opensAlbum: openers.has(first),
      leg: from && sure && !isTimeGuessed(from.last) ? legBetween(from, stop) : null,
      clockChangeMinutes,
    };
  };

  const isInsert = (item: JourneyPhoto | I): item is I => 'kind' in item;
  const moments = interleave<JourneyPhoto | I>(photos, inserts, ({ takenAt }) => takenAt);
  return daysOf(moments, photos).map((day, index, days) => {
    const dayBefore = days[index - 1] ?? day;
    const taken = day.photos.filter((item): item is JourneyPhoto => !isInsert(item));
    const stops = runsOf(taken, (photo, run) => openers.has(photo) || differ(photo, run.last))
      .flatMap((run) => stopsOf(run.photos))
      .map(tell);
    return {
      date: day.date,
      number: day.number,
      first: day.first,
      photos: taken,
      daysSkipped: Math.max(0, localDayOf(day.first) - localDayOf(dayBefore.first) - 1),
      entries: [
        ...interleave<Entry<I>>(
          stops,
          day.photos.filter(isInsert),
          (entry) => startOf(entry).takenAt,
        ),
      ],
    };
  });
}
