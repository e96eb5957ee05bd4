// Listing, reading, editing and deleting photos, and their bytes.

import * as z from 'zod';
import { isCaptureTime, parseClock } from '../capture/clock';
import { limits } from '../limits';
import { endpoint, pageOf, pageQuery } from './endpoint';
import { idField, instantField, latField, lngField, textField } from './fields';
import { photoSchema } from './models';

export const captionField = textField(limits.captionMax);
export const photoIdsField = z.array(idField).min(1).max(limits.photosPerSelection);

const NOT_A_CAPTURE_TIME = 'Use a real date between 1826 and 2199';

/** `canUndoPlace` is false for anyone who may not edit the photo. */
export const photoDetailSchema = photoSchema.extend({
  canUndoPlace: z.boolean(),
});
export type PhotoDetail = z.infer<typeof photoDetailSchema>;

/** The time on a local clock, like `2026-05-05T08:10:00`, leaving the zone to be worked out. */
export const localTimeField = z
  .string()
  .max(64)
  .refine((text) => parseClock(text) !== null, NOT_A_CAPTURE_TIME);

const photoEditSchema = z
  .object({
    caption: captionField,
    /** Puts the photo first for covers, highlights and its stack. */
    starred: z.boolean(),
    /** An instant. With an offset other than `Z`, the photo is also shown in that offset. */
    takenAt: instantField.refine((text) => isCaptureTime(Date.parse(text)), NOT_A_CAPTURE_TIME),
    localTime: localTimeField,
    /** Null for both removes the place, the camera's position included. */
    lat: latField.nullable(),
    lng: lngField.nullable(),
  })
  .partial()
  .refine(({ lat, lng }) => typeof lat === typeof lng, {
    path: ['lat'],
    error: 'Give lat and lng together',
  })
  .refine((edit) => edit.takenAt === undefined || edit.localTime === undefined, {
    path: ['takenAt'],
    error: 'Give takenAt or localTime, not both',
  });
export type PhotoEdit = z.infer<typeof photoEditSchema>;

const photoList = <const Path extends string>(path: Path, layer: string) =>
  endpoint({
    method: 'GET',
    path,
    summary: `The photos of ${layer}, in timeline order`,
    query: pageQuery,
    response: pageOf(photoSchema),
  });

const jpeg = <const Path extends string>(path: Path, summary: string) =>
  endpoint({ method: 'GET', path, summary, produces: 'image/jpeg' });

export const photosApi = {
  listTrailPhotos: photoList('/trails/:id/photos', 'a trail'),
  listSubTrailPhotos: photoList('/sub-trails/:id/photos', 'a sub-trail'),
  listAlbumPhotos: photoList('/albums/:id/photos', 'an album'),
  getPhoto: endpoint({
    method: 'GET',
    path: '/photos/:id',
    summary: 'A photo',
    response: photoDetailSchema,
  }),
  editPhoto: endpoint({
    method: 'PATCH',
    path: '/photos/:id',
    summary: "Change a photo's caption, star, time or place",
    keyed: true,
    body: photoEditSchema,
    response: photoDetailSchema,
  }),
  deletePhoto: endpoint({ method: 'DELETE', path: '/photos/:id', summary: 'Delete a photo' }),
  deletePhotos: endpoint({
    method: 'POST',
    path: '/trails/:id/photo-deletions',
    summary: "Delete several of a trail's photos, all or none",
    keyed: true,
    body: z.object({
      photoIds: photoIdsField,
      /** Passes over photos that are gone, in place of answering 404. */
      skipMissing: z.boolean().optional(),
    }),
  }),
  getPhotoImage: jpeg('/photos/:id/image', 'A photo at up to 2,048 px'),
  getPhotoCard: jpeg('/photos/:id/card', 'A photo at up to 1,080 px, for covers'),
  getPhotoThumb: jpeg('/photos/:id/thumb', 'A photo at up to 400 px'),
  getPictureImage: jpeg('/pictures/:id/image', 'A picked cover or avatar at up to 2,048 px'),
  getPictureCard: jpeg('/pictures/:id/card', 'A picked cover or avatar at up to 1,080 px'),
  getPictureThumb: jpeg('/pictures/:id/thumb', 'A picked cover or avatar at up to 400 px'),
};
