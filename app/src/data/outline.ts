// The whole trail around any trail, sub-trail or album.

import { queryOptions } from '@tanstack/react-query';
import { layersApi, type Layer, type Outline, type Scope } from '@travel-memory/core';
import { t } from '../i18n';
import { ApiError, call } from '../services/api';
import { queryClient } from './client';
import { keyOf, nameIn } from './keys';
import { useRead } from './read';

const outlineKey = (scope: Scope) => keyOf(scope, 'outline');

export function layerOf(outline: Outline, { kind, id }: Scope): Layer | undefined {
  const layers = { trail: [outline.trail], subTrail: outline.subTrails, album: outline.albums };
  return layers[kind].find((layer) => layer.id === id);
}

/** The outline of the trail that holds this layer, whichever screen asked for it. */
const knownOutline = (scope: Scope) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['trail'], predicate: ({ queryKey }) => nameIn(queryKey) === 'outline' })
    .map(({ state }) => ({ ...state, data: state.data as Outline | undefined }))
    .find(({ data }) => data && layerOf(data, scope));

async function trailIdOf(scope: Scope, signal: AbortSignal) {
  if (scope.kind === 'trail') return scope.id;
  const known = knownOutline(scope)?.data;
  if (known) return known.trail.id;
  const endpoint = scope.kind === 'album' ? layersApi.getAlbum : layersApi.getSubTrail;
  return (await call(endpoint, { params: { id: scope.id } }, { signal })).trailId;
}

export const outlineQuery = (scope: Scope) =>
  queryOptions({
    queryKey: outlineKey(scope),
    async queryFn({ signal }) {
      const id = await trailIdOf(scope, signal);
      const outline = await call(layersApi.getOutline, { params: { id } }, { signal });
      if (scope.kind !== 'trail')
        queryClient.setQueryData(outlineKey({ kind: 'trail', id }), outline);
      if (layerOf(outline, scope)) return outline;
      throw new ApiError(404, 'not_found', t('common.notAvailable.title'));
    },
    initialData: () => knownOutline(scope)?.data,
    initialDataUpdatedAt() {
      const known = knownOutline(scope);
      return known?.isInvalidated ? 1 : known?.dataUpdatedAt;
    },
  });

export const useOutline = (scope: Scope) => useRead(outlineQuery(scope));
