// All photos of a trail, a sub-trail or an album, in capture order. The cache holds them packed,
// which is a fraction of the size to keep for offline use.

import { queryOptions } from '@tanstack/react-query';
import {
  journeysApi,
  packJourney,
  unpackJourney,
  type JourneyPhoto,
  type Outline,
  type PackedJourney,
  type Scope,
} from '@travel-memory/core';
import { call } from '../services/api';
import { queryClient } from './client';
import { outlineQuery } from './outline';
import { keyOf } from './keys';
import { useRead } from './read';

const endpoints = {
  trail: journeysApi.getTrailJourney,
  subTrail: journeysApi.getSubTrailJourney,
  album: journeysApi.getAlbumJourney,
};

const journeyKey = (scope: Scope) => keyOf(scope, 'journey');

export const albumsIn = (outline: Outline, { kind, id }: Scope) =>
  outline.albums.filter(
    (album) => ({ trail: album.trailId, subTrail: album.subTrailId, album: album.id })[kind] === id,
  );

/** Timeline, map and viewer share one unpacked copy. */
const unpacked = new WeakMap<PackedJourney, JourneyPhoto[]>();

function photosOf(packed: PackedJourney): JourneyPhoto[] {
  const photos = unpacked.get(packed) ?? unpackJourney(packed);
  unpacked.set(packed, photos);
  return photos;
}

/** An opened trail already holds all its parts, so they show at once, and offline too. */
function cutFromTrail(scope: Scope): PackedJourney | undefined {
  const { queryKey, initialData } = outlineQuery(scope);
  const outline =
    queryClient.getQueryData(queryKey) ??
    (typeof initialData === 'function' ? initialData() : undefined);
  if (!outline) return undefined;
  const whole = queryClient.getQueryState<PackedJourney>(
    journeyKey({ kind: 'trail', id: outline.trail.id }),
  );
  if (!whole?.data) return undefined;
  const albumIds = new Set(albumsIn(outline, scope).map((album) => album.id));
  return packJourney(photosOf(whole.data).filter((photo) => albumIds.has(photo.albumId)));
}

export const journeyQuery = (scope: Scope) =>
  queryOptions({
    queryKey: journeyKey(scope),
    queryFn: ({ signal }) => call(endpoints[scope.kind], { params: { id: scope.id } }, { signal }),
    initialData: () => cutFromTrail(scope),
    // As old as can be, so that the server is still asked.
    initialDataUpdatedAt: 1,
    select: photosOf,
  });

export const useJourney = (scope: Scope) => useRead(journeyQuery(scope));

export function cachedJourney(scope: Scope): JourneyPhoto[] | undefined {
  const packed = queryClient.getQueryData<PackedJourney>(journeyKey(scope));
  return packed && photosOf(packed);
}
