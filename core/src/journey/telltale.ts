// The stops to check before strangers see a trail. Trips often start and end at the front door,
// and a stale fix is often from there.

import type { TelltaleStop } from '../api/homes';
import { placeKey } from '../api/models';
import { localDayOf } from './days';
import { isTimeGuessed, type JourneyPhoto } from './photo';
import { runsOf } from './runs';
import { cellKey, spotAround } from './spots';
import { stopsOf, type Stop } from './stops';

type Seen = Omit<JourneyPhoto, 'albumId' | 'width' | 'height' | 'color' | 'caption'>;
type Spot = [Stop<Seen>, ...Stop<Seen>[]];

const MOST_OTHERS = 20;

/** Shown stops are together when they are next door, and hidden ones when they share a town. */
function bySpot(stops: Stop<Seen>[]): Spot[] {
  const spots = new Map<number | string, Spot>();
  for (const stop of stops) {
    const { placeHidden, place } = stop.first;
    const cell = placeHidden || !stop.centre ? null : cellKey(stop.centre);
    const own = cell ?? (place ? placeKey(place) : '');
    const known = [own, ...(cell === null ? [] : spotAround(cell))].find((key) => spots.has(key));
    if (!spots.get(known ?? own)?.push(stop)) spots.set(own, [stop]);
  }
  return [...spots.values()];
}

/** Takes photos in capture order, as strangers would see them. */
export function telltaleStops(photos: readonly Seen[], ownerId: string): TelltaleStop[] {
  const placed = photos.filter(
    (photo) => photo.lat !== null || (photo.placeHidden && !photo.stalePin),
  );
  const stops = runsOf(placed, (photo, run) => photo.placeHidden !== run.last.placeHidden).flatMap(
    (run) => stopsOf(run.photos),
  );
  const dated = stops.filter((stop) => !stop.photos.every(isTimeGuessed));
  const route = dated.length > 0 ? dated : stops;

  const strays = photos.flatMap((photo) =>
    photo.stalePin ? stopsOf([{ ...photo, ...photo.stalePin }]) : [],
  );

  const all = bySpot([...stops, ...strays]).map((spot): TelltaleStop => {
    const [{ centre, first }] = spot;
    const there = spot.flatMap((stop) => stop.photos);
    const photoIds = there.filter((photo) => photo.uploaderId === ownerId).map(({ id }) => id);
    const applies = {
      first: spot.some((stop) => stop === route[0]),
      last: spot.some((stop) => stop === route.at(-1)),
      recurring: spot.some((stop) => localDayOf(stop.first) !== localDayOf(first)),
      offRoute: there.some((photo) => photo.stalePin),
    };
    return {
      reasons: (['first', 'last', 'offRoute', 'recurring'] as const).filter(
        (reason) => applies[reason],
      ),
      lat: centre?.lat ?? null,
      lng: centre?.lng ?? null,
      place: first.place,
      district: first.district,
      placeHidden: first.placeHidden,
      days: new Set(there.map(localDayOf)).size,
      photoIds,
      othersCount: there.length - photoIds.length,
    };
  });

  const startingWith = (reason: string) => all.filter(({ reasons }) => reasons[0] === reason);
  const recurring = startingWith('recurring').sort((a, b) => b.days - a.days);
  const others = [...startingWith('offRoute'), ...recurring];
  return [...startingWith('first'), ...startingWith('last'), ...others.slice(0, MOST_OTHERS)];
}
