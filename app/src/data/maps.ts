// Place search, place names and what the base map covers.

import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { HOUR, mapsApi, type LatLng } from '@travel-memory/core';
import { call } from '../services/api';

export function useStreetMap() {
  return useQuery({
    queryKey: ['basemap'],
    queryFn: ({ signal }) => call(mapsApi.basemap, {}, { signal }),
    staleTime: HOUR,
  }).data?.streets;
}

/** Rests while `text` is empty. */
export const usePlaceSearch = (text: string) =>
  useQuery({
    queryKey: ['places', 'search', text],
    queryFn: text
      ? ({ signal }) => call(mapsApi.searchPlaces, { query: { q: text } }, { signal })
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: HOUR,
  });

export const usePlaceNear = (at: LatLng | undefined) =>
  useQuery({
    queryKey: ['places', 'near', at],
    queryFn: at ? ({ signal }) => call(mapsApi.placeNear, { body: at }, { signal }) : skipToken,
    staleTime: HOUR,
  });

/** Who may see a name can change at any time, so no answer is kept. */
const unkept = { staleTime: 0, gcTime: 0 };

export const useNameSuggestions = (photoId: string) =>
  useQuery({
    queryKey: ['places', 'suggested', photoId],
    queryFn: ({ signal }) => call(mapsApi.suggestNames, { params: { id: photoId } }, { signal }),
    ...unkept,
  });

/** Rests while `q` is empty. */
export const useSpotSearch = (q: string, near?: LatLng) =>
  useQuery({
    queryKey: ['places', 'named', q, near],
    queryFn: q
      ? ({ signal }) => call(mapsApi.searchSpots, { body: { q, near } }, { signal })
      : skipToken,
    placeholderData: keepPreviousData,
    ...unkept,
  });
