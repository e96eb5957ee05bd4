// Decides which photos are concealed for the sake of a home.
//
// Whether one person's photo is concealed never depends on the true position of another's concealed
// one, or anyone could find a home by trying positions. So a home hides a spot of its resident's
// photos, but the whole town of everyone else's: the town is shown anyway.

import type { TimeSource } from '../api/models';
import { isLocated, type LatLng } from '../geo/sphere';
import { localDayOf } from './days';
import { cellKey, livedInCells, spotAround } from './spots';

/** `hidden` and `shown` are choices. `home` marks an `auto` photo that was found to be at a home. */
export type PlacePrivacy = 'auto' | 'home' | 'hidden' | 'shown';

export type TownCentre = { townLat: number | null; townLng: number | null };

export type Concealable = TownCentre & {
  lat: number | null;
  lng: number | null;
  uploaderId: string;
  /** Who set the position by hand. */
  placedBy: string | null;
  placePrivacy: PlacePrivacy;
};

type Dated = Concealable & { takenAt: number; utcOffsetMinutes: number; timeSource: TimeSource };
type Located = Concealable & LatLng;

/** `home`: at the home of whoever gave its position. `near`: it might give a home away. */
export type Homes = (photo: Located) => 'home' | 'near' | null;
export const noHomes: Homes = () => null;

/** Whether a photo is so close to another town that it could show a house there. */
export type Adjoins = (photo: Located, town: TownCentre) => boolean;

/** Cells, by the person whose they are. */
type Claims = Map<string, Set<number>>;

/** A position belongs to the person who gave it, whoever's photo it is on. */
const placerOf = (photo: Concealable) => photo.placedBy ?? photo.uploaderId;
const townKey = (town: TownCentre) => `${town.townLat},${town.townLng}`;
const holds = (claims: Claims, photo: Located, person = placerOf(photo)) =>
  claims.get(person)?.has(cellKey(photo)) ?? false;

function byPlacer<Photo extends Concealable, Value>(
  photos: readonly Photo[],
  valueOf: (theirs: Photo[]) => Value,
): Map<string, Value> {
  const groups = new Map<string, Photo[]>();
  for (const photo of photos) {
    const group = groups.get(placerOf(photo));
    if (group) group.push(photo);
    else groups.set(placerOf(photo), [photo]);
  }
  return new Map([...groups].map(([person, theirs]) => [person, valueOf(theirs)]));
}

const cellsOf = (photos: readonly Located[]) => new Set(photos.map(cellKey));

/** What follows once it is known who lives where. */
function concealing(photos: readonly Located[], counted: Claims, adjoins: Adjoins): Homes {
  const marked = byPlacer(
    photos.filter((photo) => photo.placePrivacy === 'home'),
    (theirs) => new Set(theirs.flatMap(spotAround)),
  );
  if (marked.size === 0 && [...counted.values()].every((cells) => cells.size === 0)) return noHomes;

  const isAtHome = (photo: Located) => holds(counted, photo) || holds(marked, photo);
  const residents = byPlacer(photos, (theirs) => {
    const towns = new Map<string, TownCentre>();
    const shown = new Set<number>();
    for (const photo of theirs) {
      if (photo.placePrivacy !== 'shown' && isAtHome(photo)) towns.set(townKey(photo), photo);
      else if (photo.placePrivacy !== 'hidden') shown.add(cellKey(photo));
    }
    return { towns, shown };
  });

  return (photo) => {
    if (holds(counted, photo)) return 'home';
    if (holds(marked, photo)) return 'near';
    for (const [person, { towns, shown }] of residents) {
      if (towns.size === 0 || person === placerOf(photo) || shown.has(cellKey(photo))) continue;
      if (towns.has(townKey(photo)) || [...towns.values()].some((town) => adjoins(photo, town)))
        return 'near';
    }
    return null;
  };
}

/** Of the people who photographed a shared home, those who came back. Else all of them. */
function regularsAmong(photos: (Dated & LatLng)[]): Claims {
  const days = byPlacer(photos, (theirs) => new Set(theirs.map(localDayOf)).size);
  const regulars = photos.filter((photo) => days.get(placerOf(photo)) !== 1);
  return byPlacer(regulars.length > 0 ? regulars : photos, cellsOf);
}

/**
 * A home that takes several people's photos to find must be marked before the next change, or that
 * change could be a test of where it is.
 */
export function homesOf(photos: readonly Dated[], ownerId: string, adjoins: Adjoins): Homes {
  const located = photos.filter(isLocated);
  // Every search below is of some of the photos, so it finds nothing outside what all of them show.
  const likely = livedInCells(located);
  const suspects = likely.size > 0 ? located.filter((photo) => likely.has(cellKey(photo))) : [];
  // The owner can correct anyone's times, and so could make up the days that a hidden photo lacks.
  const counted = byPlacer(
    suspects.filter((photo) => photo.timeSource !== 'manual' || photo.uploaderId === ownerId),
    livedInCells,
  );
  const own = concealing(located, counted, adjoins);

  const open = suspects.filter((photo) => !isConcealed(photo, own));
  const shared = livedInCells(open);
  const found = open.filter((photo) => shared.has(cellKey(photo)));
  if (found.length === 0) return own;

  for (const [person, cells] of regularsAmong(found))
    counted.set(person, new Set([...(counted.get(person) ?? []), ...cells]));
  const all = concealing(located, counted, adjoins);
  return (photo) => all(photo) ?? (shared.has(cellKey(photo)) ? 'near' : null);
}

const isConcealed = (photo: Located, homes: Homes) =>
  photo.placePrivacy === 'auto' ? homes(photo) !== null : photo.placePrivacy !== 'shown';

export type ShownPosition = { lat: number | null; lng: number | null; placeHidden: boolean };

/** The position that anyone may be told. */
export function shownPosition(photo: Concealable, homes: Homes): ShownPosition {
  const placeHidden = isLocated(photo) && isConcealed(photo, homes);
  return placeHidden
    ? { lat: photo.townLat, lng: photo.townLng, placeHidden }
    : { lat: photo.lat, lng: photo.lng, placeHidden };
}
