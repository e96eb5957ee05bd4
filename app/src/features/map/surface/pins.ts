// Groups photos into pins, for the maps that do not come with clustering.

import { metresBetween, type Bounds, type LatLng } from '@travel-memory/core';
import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';
import { CLUSTER_PIXELS, MAX_ZOOM, type MapPhoto } from '../plot';

export type Pin = {
  /** The same for as long as the pin looks the same. */
  key: string;
  at: LatLng;
  first: MapPhoto;
  count: number;
  /** The name of the stop that all its photos are from. */
  name?: string;
  photos: () => MapPhoto[];
};

type Member = { first: number; name?: string };
type Node = ClusterFeature<Member> | PointFeature<Member>;

const positionOf = ({ geometry: { coordinates } }: Node): LatLng => ({
  lng: coordinates[0]!,
  lat: coordinates[1]!,
});

/** Gives the pins within some bounds, in capture order. */
export function pinFinder(photos: readonly MapPhoto[]): (bounds: Bounds, zoom: number) => Pin[] {
  const index = new Supercluster<Member, Member>({
    radius: CLUSTER_PIXELS,
    extent: 256,
    maxZoom: MAX_ZOOM,
    map: ({ first, name }) => ({ first, name }),
    reduce(cluster, member) {
      cluster.first = Math.min(cluster.first, member.first);
      if (cluster.name !== member.name) cluster.name = undefined;
    },
  }).load(
    photos.map(({ lat, lng, stopName }, first) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { first, name: stopName },
    })),
  );
  const membersOf = (clusterId: number) =>
    index
      .getLeaves(clusterId, Infinity)
      .map((leaf) => leaf.properties.first)
      .sort((a, b) => a - b)
      .map((position) => photos[position]!);

  /** A cluster's average can be out at sea, so its pin stands on a photo near that. */
  function footOf(node: Node, middle = positionOf(node)): LatLng {
    if (!('cluster' in node.properties)) return photos[node.properties.first]!;
    const away = (child: Node) => metresBetween(middle, positionOf(child));
    const nearest = index
      .getChildren(node.properties.cluster_id)
      .reduce((best, child) => (away(child) < away(best) ? child : best));
    return footOf(nearest, middle);
  }

  return ({ west, south, east, north }, zoom) =>
    index
      .getClusters([west, south, east, north], Math.round(zoom))
      .sort((a, b) => a.properties.first - b.properties.first)
      .map((node) => {
        const { properties } = node;
        const first = photos[properties.first]!;
        const cluster = 'cluster' in properties ? properties : null;
        const count = cluster?.point_count ?? 1;
        return {
          key: `${first.id} ${count} ${properties.name}`,
          name: properties.name,
          at: footOf(node),
          first,
          count,
          photos: () => (cluster ? membersOf(cluster.cluster_id) : [first]),
        };
      });
}
