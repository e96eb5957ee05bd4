// What version 0.2.0 hid whenever a public trail was read. This file is never changed.

import { cellKey, livedInCells, spotAround } from './0011-spots';

export type Photo = {
  id: string;
  uploaderId: string;
  placerId: string;
  takenAt: number;
  utcOffsetMinutes: number;
  timeSource: string;
  localTime: string | null;
  lat: number;
  lng: number;
  region: string | null;
  townLat: number | null;
  townLng: number | null;
  placePrivacy: string;
};

/** Keys of a person and a cell. */
type Claims = Set<string>;
/** `home`: at the home of whoever gave its position. `near`: it might give a home away. */
type Rule = (photo: Photo) => 'home' | 'near' | null;

const RADIANS = Math.PI / 180;
/** How far from its centre a town's outskirts began, and how far they could reach. */
const OUTSKIRTS_METRES = { from: 9400, to: 35_600 };

export const dayOf = (photo: Photo) =>
  Math.floor((photo.takenAt + photo.utcOffsetMinutes * 60_000) / 86_400_000);
const claimOf = (photo: Photo, person = photo.placerId) => `${person} ${cellKey(photo)}`;

function metresToTown({ lat, lng }: Photo, { townLat, townLng }: Photo) {
  if (townLat === null || townLng === null) return Infinity;
  const chord =
    Math.sin(((townLat - lat) * RADIANS) / 2) ** 2 +
    Math.cos(lat * RADIANS) *
      Math.cos(townLat * RADIANS) *
      Math.sin(((townLng - lng) * RADIANS) / 2) ** 2;
  return 2 * 6_371_008.8 * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** That version asked its gazetteer about the town's edge. Without it, all that could be there is. */
function mayBeInTown(photo: Photo, home: Photo) {
  if (photo.townLat === home.townLat && photo.townLng === home.townLng) return true;
  if (metresToTown(photo, home) <= OUTSKIRTS_METRES.to) return true;
  const fromOwn = metresToTown(photo, photo);
  return home.region === null && fromOwn > OUTSKIRTS_METRES.from && fromOwn < OUTSKIRTS_METRES.to;
}

function concealing(photos: Photo[], counted: Claims): Rule {
  const marked = new Set(
    photos
      .filter((photo) => photo.placePrivacy === 'home')
      .flatMap((photo) => spotAround(photo).map((cell) => `${photo.placerId} ${cell}`)),
  );
  const towns = new Map<string, Photo>();
  const shown: Claims = new Set();
  for (const photo of photos) {
    const atHome = counted.has(claimOf(photo)) || marked.has(claimOf(photo));
    if (photo.placePrivacy !== 'shown' && atHome)
      towns.set(`${photo.placerId} ${photo.townLat} ${photo.townLng}`, photo);
    else if (photo.placePrivacy !== 'hidden') shown.add(claimOf(photo));
  }
  const homes = [...towns.values()];
  return (photo) => {
    if (counted.has(claimOf(photo))) return 'home';
    const isNear = (home: Photo) =>
      home.placerId !== photo.placerId &&
      !shown.has(claimOf(photo, home.placerId)) &&
      mayBeInTown(photo, home);
    return marked.has(claimOf(photo)) || homes.some(isNear) ? 'near' : null;
  };
}

export function ruleOf(photos: Photo[], ownerId: string): Rule {
  const likely = livedInCells(photos);
  const suspects = photos.filter((photo) => likely.has(cellKey(photo)));
  const people = new Set(suspects.map((photo) => photo.placerId));
  const counted: Claims = new Set();
  for (const person of people) {
    const theirs = suspects.filter(
      (photo) =>
        photo.placerId === person &&
        (photo.timeSource !== 'manual' || photo.uploaderId === ownerId),
    );
    for (const cell of livedInCells(theirs)) counted.add(`${person} ${cell}`);
  }
  const own = concealing(photos, counted);

  const open = suspects.filter(
    (photo) => photo.placePrivacy === 'shown' || (photo.placePrivacy === 'auto' && !own(photo)),
  );
  const shared = livedInCells(open);
  const found = open.filter((photo) => shared.has(cellKey(photo)));
  if (found.length === 0) return own;

  const returned = [...people].filter(
    (person) => new Set(found.filter((photo) => photo.placerId === person).map(dayOf)).size > 1,
  );
  for (const photo of found)
    if (returned.length === 0 || returned.includes(photo.placerId)) counted.add(claimOf(photo));
  const all = concealing(photos, counted);
  return (photo) => all(photo) ?? (shared.has(cellKey(photo)) ? 'near' : null);
}
