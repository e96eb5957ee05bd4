// Asks the server when and where picked photos were taken, and makes the layers that they go into.

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  filingApi,
  limits,
  previewMetaSchema,
  type BodyOf,
  type ProposalPhoto,
  type UploadMeta,
} from '@travel-memory/core';
import { call } from '../services/api';

type Picked = { id: string; meta: UploadMeta };

export type LayersRequest =
  | { trailId: string; body: BodyOf<typeof filingApi.addLayers> }
  | { trailId?: undefined; body: BodyOf<typeof filingApi.createTrailWithLayers> };

async function preview(picked: Picked[], trailId: string | undefined, signal: AbortSignal) {
  // Neighbours in time lend each other their zones, so they travel in the same request.
  const clockOf = ({ meta }: Picked) => meta.localTime ?? '';
  const waiting = [...picked].sort((a, b) => (clockOf(a) < clockOf(b) ? -1 : 1));
  const placed: ProposalPhoto[] = [];
  while (waiting.length > 0) {
    const part = waiting.splice(0, limits.photosPerPreview);
    const body = { trailId, photos: part.map(({ meta }) => previewMetaSchema.parse(meta)) };
    const { photos } = await call(filingApi.previewPhotos, { body }, { signal });
    part.forEach(({ id, meta }, index) => {
      const photo = photos[index];
      if (photo)
        placed.push({ ...photo, id, takenAt: Date.parse(photo.takenAt), nameTime: meta.nameTime });
    });
  }
  return placed;
}

/** The last answer stays while the next batch is asked about. */
export const usePlacedPhotos = (picked: Picked[], trailId: string | undefined, enabled: boolean) =>
  useQuery({
    queryKey: ['filingPreview', trailId, picked.map(({ id }) => id).join()],
    queryFn: ({ signal }) => preview(picked, trailId, signal),
    enabled: enabled && picked.length > 0,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });

export const saveLayers = (request: LayersRequest) =>
  request.trailId === undefined
    ? call(filingApi.createTrailWithLayers, { body: request.body })
    : call(filingApi.addLayers, { params: { id: request.trailId }, body: request.body });
