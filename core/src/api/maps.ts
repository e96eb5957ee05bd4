// Routes for maps: the base map, place search, and a trail's route as a picture or a GPX file.

import * as z from 'zod';
import { mapThemes } from '../geo/look';
import { limits } from '../limits';
import { endpoint, pageOf } from './endpoint';
import { latField, lngField } from './fields';
import { placeSchema } from './models';
import { searchField } from './search';

const VECTOR_TILE = 'application/vnd.mapbox-vector-tile';

/** The deepest built-in tiles. A map enlarges these for the zooms beyond. */
export const BASEMAP_MAX_ZOOM = 11;

export const streetMapSchema = z.object({
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  minZoom: z.int(),
  maxZoom: z.int(),
});
export type StreetMap = z.infer<typeof streetMapSchema>;

/** In the order in which they are offered. */
export const spotSources = ['mine', 'public', 'landmark'] as const;

const position = z.object({ lat: latField, lng: lngField });

const namedSpotSchema = position.extend({ name: z.string(), source: z.enum(spotSources) });
export type NamedSpot = z.infer<typeof namedSpotSchema>;

export const mapsApi = {
  basemap: endpoint({
    method: 'GET',
    path: '/basemap',
    summary: 'What the street-level map covers, if the operator has supplied one',
    response: z.object({ streets: streetMapSchema.nullable() }),
  }),
  worldTile: endpoint({
    method: 'GET',
    path: '/basemap/world/:z/:x/:y',
    summary: 'A tile of the built-in map: land, lakes, rivers, borders and towns',
    produces: VECTOR_TILE,
  }),
  streetTile: endpoint({
    method: 'GET',
    path: '/basemap/streets/:z/:x/:y',
    summary: "A tile of the operator's street-level map",
    produces: VECTOR_TILE,
  }),
  searchPlaces: endpoint({
    method: 'GET',
    path: '/places',
    summary: 'Towns by the start of their name, such as "vernaz", "Firenze" or "Paris, Texas"',
    query: z.object({ q: z.string().max(limits.searchMax) }),
    response: pageOf(placeSchema),
  }),
  placeNear: endpoint({
    method: 'POST',
    path: '/places/near',
    summary: 'What a position is called. A POST, to keep positions out of logs',
    body: position,
    response: z.object({ place: placeSchema.nullable() }),
  }),
  suggestNames: endpoint({
    method: 'GET',
    path: '/photos/:id/name-suggestions',
    summary: "Names for this photo's stop: yours and public ones nearby, and landmarks",
    response: pageOf(namedSpotSchema),
  }),
  searchSpots: endpoint({
    method: 'POST',
    path: '/places/named',
    summary: 'Your named stops anywhere, and public ones and landmarks around `near`, by name',
    body: z.object({ q: searchField, near: position.optional() }),
    response: pageOf(namedSpotSchema),
  }),
  routePicture: endpoint({
    method: 'GET',
    path: '/trails/:id/route-picture',
    summary: "A small map of the trail's route. `v` is the trail's version, for caches",
    query: z.object({
      v: z.string().max(20).optional(),
      theme: z.enum(mapThemes).default('light'),
    }),
    produces: 'image/webp',
  }),
  routeGpx: endpoint({
    method: 'GET',
    path: '/trails/:id/route.gpx',
    summary: "The trail's route and stops as GPX, for its owner",
    produces: 'application/gpx+xml',
  }),
};
