// Groups photos into pins, for the maps that do not come with clustering.

import type { Bounds, LatLng } from '@travel-memory/core';
import Supercluster from 'supercluster';
import { CLUSTER_PIXELS, MAX_ZOOM, type MapPhoto } from '../plot';

export type Pin = {
  /** The same for as long as the pin looks the same. */
  key: string;
  at: LatLng;
  first: MapPhoto;
  count: number;
  photos: () => MapPhoto[];
};

type Member = { first: number };

/** Gives the pins within some bounds, in capture order. */
export function pinFinder(photos: readonly MapPhoto[]): (bounds: Bounds, zoom: number) => Pin[] {
  const index = new Supercluster<Member, Member>({
    radius: CLUSTER_PIXELS,
    extent: 256,
    maxZoom: MAX_ZOOM,
    map: ({ first }) => ({ first }),
    reduce(cluster, member) {
      cluster.first = Math.min(cluster.first, member.first);
    },
  }).load(
    photos.map(({ lat, lng }, first) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { first },
    })),
  );
  const membersOf = (clusterId: number) =>
    index
      .getLeaves(clusterId, Infinity)
      .map((leaf) => leaf.properties.first)
      .sort((a, b) => a - b)
      .map((position) => photos[position]!);

  return ({ west, south, east, north }, zoom) =>
    index
      .getClusters([west, south, east, north], Math.round(zoom))
      .sort((a, b) => a.properties.first - b.properties.first)
      .map(({ properties, geometry }) => {
        const first = photos[properties.first]!;
        const cluster = 'cluster' in properties ? properties : null;
        const count = cluster?.point_count ?? 1;
        return {
          key: `${first.id} ${count}`,
          at: { lng: geometry.coordinates[0]!, lat: geometry.coordinates[1]! },
          first,
          count,
          photos: () => (cluster ? membersOf(cluster.cluster_id) : [first]),
        };
      });
}
