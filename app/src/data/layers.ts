// Every write to a trail, a sub-trail or an album. Each leaves the cached screens up to date.

import {
  layersApi,
  reshapingApi,
  type Layer,
  type LayerEdit,
  type NewLayer,
  type NewTrail,
  type Scope,
  type TrailEdit,
} from '@travel-memory/core';
import { call } from '../services/api';
import { refreshContent } from './cache';

const endpoints = {
  trail: {
    edit: layersApi.editTrail,
    cover: layersApi.setTrailCover,
    contents: layersApi.getTrailContents,
    remove: layersApi.deleteTrail,
  },
  subTrail: {
    edit: layersApi.editSubTrail,
    cover: layersApi.setSubTrailCover,
    contents: layersApi.getSubTrailContents,
    remove: layersApi.deleteSubTrail,
  },
  album: {
    edit: layersApi.editAlbum,
    cover: layersApi.setAlbumCover,
    contents: layersApi.getAlbumContents,
    remove: layersApi.deleteAlbum,
  },
};

/** Also after a refusal, which often means that someone else changed the trail first. */
export const refreshing = <Result>(write: Promise<Result>) =>
  write.finally(() => void refreshContent());

export function createLayer(kind: Scope['kind'], parentId: string, body: NewTrail): Promise<Layer> {
  if (kind === 'trail') return refreshing(call(layersApi.createTrail, { body }));
  const endpoint = kind === 'album' ? layersApi.createAlbum : layersApi.createSubTrail;
  return refreshing(call(endpoint, { params: { id: parentId }, body }));
}

type Placing = { order?: number; subTrailId?: string };

export const editLayer = ({ kind, id }: Scope, body: TrailEdit | (LayerEdit & Placing)) =>
  refreshing<Layer>(call(endpoints[kind].edit, { params: { id }, body }));

export const setCoverPicture = ({ kind, id }: Scope, body: FormData) =>
  refreshing<Layer>(call(endpoints[kind].cover, { params: { id }, body }));

export const fetchContents = ({ kind, id }: Scope) =>
  call(endpoints[kind].contents, { params: { id } });

export const deleteLayer = ({ kind, id }: Scope) =>
  refreshing(call(endpoints[kind].remove, { params: { id } }));

export const sortTrail = (id: string) =>
  refreshing(call(reshapingApi.sortTrail, { params: { id } }));

export const movePhotos = (id: string, photoIds: string[]) =>
  refreshing(call(reshapingApi.movePhotos, { params: { id }, body: { photoIds } }));

export const splitAlbum = (id: string, body: NewLayer & { photoIds: string[] }) =>
  refreshing(call(reshapingApi.splitAlbum, { params: { id }, body }));

export const mergeAlbum = (id: string, intoId: string) =>
  refreshing(call(reshapingApi.mergeAlbum, { params: { id }, body: { intoId } }));
