// Reading, creating and editing trails, sub-trails and albums.

import * as z from 'zod';
import { limits } from '../limits';
import { endpoint } from './endpoint';
import { descriptionField, idField, titleField } from './fields';
import {
  albumSchema,
  outlineSchema,
  subTrailSchema,
  trailSchema,
  visibilitySchema,
} from './models';

export const newLayerSchema = z.object({
  title: titleField,
  description: descriptionField.optional(),
});

export const newTrailSchema = newLayerSchema.extend({
  visibility: visibilitySchema.optional(),
  allowedUserIds: z.array(idField).max(limits.allowedUsers).optional(),
});

export const layersApi = {
  createTrail: endpoint({
    method: 'POST',
    path: '/trails',
    summary: 'Create a trail, private unless told otherwise',
    body: newTrailSchema,
    response: trailSchema,
  }),
  createSubTrail: endpoint({
    method: 'POST',
    path: '/trails/:id/sub-trails',
    summary: 'Add a sub-trail to a trail',
    body: newLayerSchema,
    response: subTrailSchema,
  }),
  createAlbum: endpoint({
    method: 'POST',
    path: '/sub-trails/:id/albums',
    summary: 'Add an album to a sub-trail',
    body: newLayerSchema,
    response: albumSchema,
  }),
  getTrail: endpoint({
    method: 'GET',
    path: '/trails/:id',
    summary: 'A trail',
    response: trailSchema,
  }),
  getSubTrail: endpoint({
    method: 'GET',
    path: '/sub-trails/:id',
    summary: 'A sub-trail',
    response: subTrailSchema,
  }),
  getAlbum: endpoint({
    method: 'GET',
    path: '/albums/:id',
    summary: 'An album',
    response: albumSchema,
  }),
  getOutline: endpoint({
    method: 'GET',
    path: '/trails/:id/outline',
    summary: 'A trail with all its sub-trails, albums and contributors',
    response: outlineSchema,
  }),
};
