// Asks the server when and where picked photos were taken, and makes the layers that they go into.

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  filingApi,
  limits,
  previewMetaOf,
  proposalPhotoOf,
  type BodyOf,
  type CameraClock,
  type FiledTrail,
  type ProposalPhoto,
  type Regrouping,
  type UploadMeta,
} from '@travel-memory/core';
import { call } from '../services/api';
import { refreshing } from './layers';

type Picked = { id: string; meta: UploadMeta };
type Setting = Omit<BodyOf<typeof filingApi.previewPhotos>, 'photos' | 'sha256s'>;

export type LayersRequest =
  | { trailId: string; body: BodyOf<typeof filingApi.addLayers>; clocks?: CameraClock[] }
  | { trailId?: undefined; body: BodyOf<typeof filingApi.createTrailWithLayers> };

async function preview(picked: Picked[], setting: Setting, signal: AbortSignal) {
  // Neighbours in time lend each other their zones, so they travel in the same request.
  const clockOf = ({ meta }: Picked) => meta.localTime ?? '';
  const waiting = [...picked].sort((a, b) => (clockOf(a) < clockOf(b) ? -1 : 1));
  const placed: ProposalPhoto[] = [];
  const uploadedIds = new Set<string>();
  while (waiting.length > 0) {
    const part = waiting.splice(0, limits.photosPerPreview);
    const sha256s = setting.trailId ? part.flatMap(({ meta }) => meta.sha256 ?? []) : undefined;
    const body = { ...setting, sha256s, photos: part.map(({ meta }) => previewMetaOf(meta)) };
    const { photos, uploaded } = await call(filingApi.previewPhotos, { body }, { signal });
    const known = new Set(uploaded);
    part.forEach(({ id, meta }, index) => {
      const photo = photos[index];
      if (known.has(meta.sha256 ?? '')) uploadedIds.add(id);
      else if (photo) placed.push(proposalPhotoOf(id, meta, photo));
    });
  }
  return { photos: placed, uploadedIds, clocks: setting.clocks };
}

/** Stands for thousands of ids in a query key. Each begins with 32 random bits. */
const fingerprintOf = (picked: Picked[]) =>
  picked.reduce((sum, { id }) => sum + parseInt(id.slice(0, 8), 16), 0);

/** The last answer stays while the next batch is asked about. */
export const usePlacedPhotos = (picked: Picked[], setting: Setting, enabled: boolean) =>
  useQuery({
    queryKey: ['filingPreview', setting, fingerprintOf(picked)],
    queryFn: ({ signal }) => preview(picked, setting, signal),
    enabled: enabled && picked.length > 0,
    placeholderData: keepPreviousData,
    networkMode: 'online',
    staleTime: Infinity,
    gcTime: 0,
  });

export async function saveLayers(request: LayersRequest): Promise<FiledTrail> {
  if (request.trailId === undefined)
    return call(filingApi.createTrailWithLayers, { body: request.body });
  const { trailId, body, clocks = [] } = request;
  if (clocks.length > 0)
    await call(filingApi.setCameraClocks, { params: { id: trailId }, body: { clocks } });
  const albums = body.subTrails.map((subTrail) => subTrail.albums);
  if (albums.flat().some((album) => 'title' in album)) {
    return call(filingApi.addLayers, { params: { id: trailId }, body });
  }
  // With nothing to make there is nothing to ask, which is always so for a co-editor.
  return {
    trailId,
    albumIds: albums.map((list) => list.flatMap((album) => ('id' in album ? album.id : []))),
  };
}

export const saveRegrouping = (id: string, body: Regrouping) =>
  refreshing(call(filingApi.regroupTrail, { params: { id }, body }));
