// Single photos, and changes to photos: edits, corrections and deletion.

import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import {
  correctionsApi,
  limits,
  photosApi,
  type Correction,
  type PhotoEdit,
  type Scope,
} from '@travel-memory/core';
import { call } from '../services/api';
import { useAction } from './action';
import { refreshContent } from './cache';
import { keyOf } from './keys';
import { useRead } from './read';

/** Waits for the screens to catch up, so that a closing sheet never uncovers the old state. */
export async function refreshed<Result>(write: Promise<Result>): Promise<Result> {
  const result = await write;
  await refreshContent();
  return result;
}

export const editPhoto = (id: string, body: PhotoEdit) =>
  refreshed(call(photosApi.editPhoto, { params: { id }, body }));

export const correctPhotos = (trailId: string, photoIds: string[], correction: Correction) =>
  refreshed(
    call(correctionsApi.correctPhotos, { params: { id: trailId }, body: { photoIds, correction } }),
  );

export const matchCameraClock = (id: string, referenceId: string) =>
  refreshed(call(correctionsApi.matchCameraClock, { params: { id }, body: { referenceId } }));

export const unmatchCameraClock = (id: string) =>
  refreshed(call(correctionsApi.unmatchCameraClock, { params: { id } }));

export const useDeletePhotos = () =>
  useAction({
    mutationFn: ({ trailId, photoIds }: { trailId: string; photoIds: string[] }) =>
      refreshed(
        call(photosApi.deletePhotos, {
          params: { id: trailId },
          body: { photoIds, skipMissing: true },
        }),
      ),
  });

export const photoQuery = (id: string) =>
  queryOptions({
    queryKey: keyOf({ kind: 'photo', id }, 'details'),
    queryFn: ({ signal }) => call(photosApi.getPhoto, { params: { id } }, { signal }),
  });

export const usePhoto = (id: string) => useRead(photoQuery(id));

export const useCamera = (id: string) =>
  useRead({
    queryKey: keyOf({ kind: 'photo', id }, 'camera'),
    queryFn: ({ signal }) => call(correctionsApi.getCamera, { params: { id } }, { signal }),
  });

export function usePhotoHints(trailId: string, { kind, id }: Scope) {
  const query = kind === 'trail' ? {} : { [`${kind}Id`]: id };
  return useRead({
    queryKey: keyOf({ kind, id }, 'photoHints'),
    queryFn: ({ signal }) =>
      call(correctionsApi.getPhotoHints, { params: { id: trailId }, query }, { signal }),
  });
}

/** The server gives the offsets, because a phone's `Intl` may not know every zone. */
export const useZoneSearch = (q: string, at: string) =>
  useRead({
    queryKey: ['zones', q, at],
    queryFn: ({ signal }) => call(correctionsApi.findZones, { query: { q, at } }, { signal }),
    enabled: q.length >= limits.searchMin,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
