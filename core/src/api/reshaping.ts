// Rearranging a trail. Nothing here reaches into another trail, or gives anyone new access.

import * as z from 'zod';
import { endpoint } from './endpoint';
import { idField } from './fields';
import { newLayerSchema } from './layers';
import { albumSchema } from './models';
import { photoIdsField } from './photos';

export const reshapingApi = {
  sortTrail: endpoint({
    method: 'POST',
    path: '/trails/:id/sort',
    summary: "Put a trail's sub-trails and albums in the order of their dates, empty ones last",
  }),
  movePhotos: endpoint({
    method: 'POST',
    path: '/albums/:id/photo-moves',
    summary: 'Move photos of the same trail into this album, all or none',
    body: z.object({ photoIds: photoIdsField }),
    response: albumSchema,
  }),
  splitAlbum: endpoint({
    method: 'POST',
    path: '/albums/:id/split',
    summary: "Move some of an album's photos to a new album after it, with the same co-editors",
    keyed: true,
    body: newLayerSchema.extend({ photoIds: photoIdsField }),
    response: albumSchema,
  }),
  mergeAlbum: endpoint({
    method: 'POST',
    path: '/albums/:id/merge',
    summary: 'Merge this album into another of the same trail, which keeps its own co-editors',
    keyed: true,
    body: z.object({ intoId: idField }),
    response: albumSchema,
  }),
};
