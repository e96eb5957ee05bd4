// Names for a spot, and spots by name: from the viewer's own stops, public ones and the street map.

import {
  foldText,
  mapsApi,
  metresBetween,
  spotSources,
  type LatLng,
  type NamedSpot,
} from '@travel-memory/core';
import { sort } from 'd3-array';
import { allow } from '../../foundation/access';
import type { Feature } from '../../foundation/http';
import { openLandmarks, type Landmark } from '../basemap';
import { namesAround, ownNames } from './givenNames';

const NEARBY_METRES = 400;
const SEARCHED_METRES = 50_000;
const SEARCHED_RINGS = 2;
const MOST_OF_A_SOURCE = 5;

const kinds = (list: string) => new Set(list.split(/\s+/));

/** Seen from afar. */
const SIGHTS = kinds(`attraction viewpoint museum gallery castle palace fort ruins monument
  archaeological_site landmark lighthouse tower bridge place_of_worship theatre casino marketplace
  zoo aquarium theme_park stadium university station aerodrome marina beach park garden
  national_park nature_reserve peak volcano waterfall cave_entrance glacier bay cape alpine_hut`);
/** Likely only at their door. Shops, banks and bus stops are never suggested. */
const HAUNTS = kinds(
  'restaurant cafe bar pub hotel hostel guest_house camp_site memorial fountain',
);
const DOORSTEP_METRES = 60;
/** A sight ranks with a café that is this many times nearer. */
const SIGHT_WEIGHT = 5;

const isWorthNaming = (landmark: Landmark, at: LatLng) =>
  SIGHTS.has(landmark.kind) ||
  (HAUNTS.has(landmark.kind) && metresBetween(landmark, at) <= DOORSTEP_METRES);

const spotOf = ({ name, lat, lng }: Landmark): NamedSpot => ({
  name,
  lat,
  lng,
  source: 'landmark',
});

/** Each name once: the first few of each source. */
function listOf(spots: NamedSpot[]) {
  const byName = new Map<string, NamedSpot>();
  for (const source of spotSources) {
    const full = byName.size + MOST_OF_A_SOURCE;
    for (const spot of spots.filter((each) => each.source === source)) {
      const key = foldText(spot.name);
      if (byName.size < full && !byName.has(key)) byName.set(key, spot);
    }
  }
  return { items: [...byName.values()], nextCursor: null };
}

export const spotRoutes: Feature = (route, { db, settings, throttle }) => {
  const streets = settings.basemapFile ? openLandmarks(settings.basemapFile) : null;

  /** Around `near` if the map covers it, and otherwise around the middle of the map. */
  function searchedLandmarks(near?: LatLng) {
    if (!streets) return [];
    const { west, south, east, north } = streets.bounds;
    const covered =
      near && near.lat >= south && near.lat <= north && near.lng >= west && near.lng <= east;
    const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
    return streets.around(covered ? near : middle, SEARCHED_RINGS);
  }

  route(mapsApi.suggestNames, allow.viewPhoto, async ({ viewer, userId, subject: { photo } }) => {
    await throttle('search', userId);
    const { shownLat: lat, shownLng: lng } = photo;
    if (photo.placeHidden || photo.placeStale || lat === null || lng === null)
      return { items: [], nextCursor: null };
    const at = { lat, lng };
    const away = (spot: LatLng) => metresBetween(spot, at);
    const landmarks = sort(
      ((await streets?.around(at, 1)) ?? []).filter((landmark) => isWorthNaming(landmark, at)),
      (landmark) => away(landmark) / (SIGHTS.has(landmark.kind) ? SIGHT_WEIGHT : 1),
    );
    const given = sort(await namesAround(db, viewer, at, NEARBY_METRES), away);
    return listOf(
      [...given, ...landmarks.map(spotOf)].filter((spot) => away(spot) <= NEARBY_METRES),
    );
  });

  route(mapsApi.searchSpots, allow.member, async ({ viewer, userId, body: { q, near } }) => {
    await throttle('search', userId);
    const spots = [
      ...(await ownNames(db, viewer)),
      ...(near ? await namesAround(db, viewer, near, SEARCHED_METRES) : []),
      ...(await searchedLandmarks(near)).map(spotOf),
    ];
    const words = foldText(q).split(' ');
    const found = spots.filter(({ name }) => {
      const folded = foldText(name);
      return words.every((word) => folded.includes(word));
    });
    return listOf(near ? sort(found, (spot) => metresBetween(spot, near)) : found);
  });
};
