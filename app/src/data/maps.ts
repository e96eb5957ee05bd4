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
