// Reading, creating, editing and deleting trails, sub-trails and albums.

import * as z from 'zod';
import { limits } from '../limits';
import { endpoint } from './endpoint';
import { clientIdField, descriptionField, idField, titleField } from './fields';
import {
  albumSchema,
  outlineSchema,
  personSchema,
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
const repeatable = { clientId: clientIdField.optional() };
export type NewLayer = z.infer<typeof newLayerSchema>;
export type NewTrail = z.infer<typeof newTrailSchema>;

/** One of the layer's photos, or null for the automatic cover. Either replaces a picked picture. */
const coverPhotoId = idField.nullable();
/** The position among its siblings, from 0. Past the end means last. */
const order = z.int().min(0);

const layerEditSchema = newLayerSchema.extend({ coverPhotoId }).partial();
const trailEditSchema = newTrailSchema.extend({ coverPhotoId }).partial();
const albumEditSchema = layerEditSchema.extend({ order, subTrailId: idField }).partial();
export type LayerEdit = z.infer<typeof layerEditSchema>;
export type TrailEdit = z.infer<typeof trailEditSchema>;

const contentsSchema = z.object({
  subTrailCount: z.int(),
  albumCount: z.int(),
  photoCount: z.int(),
  /** Not in `photoCount`: those of people who are in a block with the owner, or are leaving. */
  withheldPhotoCount: z.int(),
  /** Withheld ones included. */
  noteCount: z.int(),
  /** Most photos first. */
  uploaders: z.array(z.object({ person: personSchema, photoCount: z.int() })),
});
export type Contents = z.infer<typeof contentsSchema>;

const contentsOf = <const Path extends string>(path: Path, layer: string) =>
  endpoint({
    method: 'GET',
    path,
    summary: `What deleting ${layer} would take with it, and whose`,
    response: contentsSchema,
  });

const coverOf = <const Path extends string, Response extends z.ZodType>(
  path: Path,
  layer: string,
  response: Response,
) =>
  endpoint({
    method: 'PUT',
    path,
    summary: `Give ${layer} a cover picture that does not count as a photo`,
    multipart: { files: ['image'] },
    response,
  });

const deletionOf = <const Path extends string>(path: Path, layer: string) =>
  endpoint({ method: 'DELETE', path, summary: `Delete ${layer} and everything in it` });

export const layersApi = {
  createTrail: endpoint({
    method: 'POST',
    path: '/trails',
    summary: 'Create a trail, private unless told otherwise',
    keyed: true,
    body: newTrailSchema.extend(repeatable),
    response: trailSchema,
  }),
  createSubTrail: endpoint({
    method: 'POST',
    path: '/trails/:id/sub-trails',
    summary: 'Add a sub-trail to a trail',
    keyed: true,
    body: newLayerSchema.extend(repeatable),
    response: subTrailSchema,
  }),
  createAlbum: endpoint({
    method: 'POST',
    path: '/sub-trails/:id/albums',
    summary: 'Add an album to a sub-trail',
    keyed: true,
    body: newLayerSchema.extend(repeatable),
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
  editTrail: endpoint({
    method: 'PATCH',
    path: '/trails/:id',
    summary: "Change a trail's words, cover or visibility",
    body: trailEditSchema,
    response: trailSchema,
  }),
  editSubTrail: endpoint({
    method: 'PATCH',
    path: '/sub-trails/:id',
    summary: "Change a sub-trail's words, cover or position",
    body: layerEditSchema.extend({ order }).partial(),
    response: subTrailSchema,
  }),
  editAlbum: endpoint({
    method: 'PATCH',
    path: '/albums/:id',
    summary: "Change an album's words, cover or position, or move it to another sub-trail",
    body: albumEditSchema,
    response: albumSchema,
  }),
  setTrailCover: coverOf('/trails/:id/cover', 'a trail', trailSchema),
  setSubTrailCover: coverOf('/sub-trails/:id/cover', 'a sub-trail', subTrailSchema),
  setAlbumCover: coverOf('/albums/:id/cover', 'an album', albumSchema),
  getTrailContents: contentsOf('/trails/:id/contents', 'a trail'),
  getSubTrailContents: contentsOf('/sub-trails/:id/contents', 'a sub-trail'),
  getAlbumContents: contentsOf('/albums/:id/contents', 'an album'),
  deleteTrail: deletionOf('/trails/:id', 'a trail'),
  deleteSubTrail: deletionOf('/sub-trails/:id', 'a sub-trail'),
  deleteAlbum: deletionOf('/albums/:id', 'an album'),
};
