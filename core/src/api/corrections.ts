// Correcting the time and place of many photos at once.

import * as z from 'zod';
import { EARLIEST_CAPTURE, isZone, LATEST_CAPTURE } from '../capture/clock';
import { limits } from '../limits';
import { endpoint, pageOf } from './endpoint';
import { idField, instantField, latField, lngField, textField, titleField } from './fields';
import { placeSchema } from './models';
import { localTimeField, photoIdsField } from './photos';

export const stopNameField = textField(limits.titleMax).refine(
  (name) => name === '' || titleField.safeParse(name).success,
  'Use letters, digits or signs',
);

const position = { lat: latField, lng: lngField };
const WIDEST_SHIFT = LATEST_CAPTURE - EARLIEST_CAPTURE;

/** From the answer to a correction. Undo is refused unless it is still the last of every photo. */
const stepField = z.int().optional();

const correctionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('setTime'), localTime: localTimeField }),
  z.object({
    action: z.literal('shift'),
    milliseconds: z.int().min(-WIDEST_SHIFT).max(WIDEST_SHIFT),
  }),
  z.object({
    action: z.literal('setZone'),
    zone: z.string().max(64).refine(isZone, 'Not a time zone'),
    keep: z.enum(['clock', 'instant']),
  }),
  /** Both touch only photos whose time is a guess. */
  z.object({ action: z.enum(['dateFromNames', 'dateFromAlbum']) }),
  z.object({
    action: z.literal('setPlace'),
    ...position,
    /** The town that was picked by name, so that a larger neighbour does not take its place. */
    name: textField(200).optional(),
  }),
  z.object({
    action: z.literal('setEachPlace'),
    /** One for each of `photoIds`, in the same order. */
    positions: z.array(z.object(position)).max(limits.photosPerSelection),
  }),
  z.object({ action: z.literal('removePlace') }),
  /** Empty or null removes the name. Neighbouring stops with one name are shown as one. */
  z.object({ action: z.literal('nameStop'), name: stopNameField.nullable() }),
  /** For the uploader alone. `undoReveal` hides photos again for the reason that they had. */
  z.object({ action: z.enum(['hidePlace', 'revealPlace', 'undoReveal']) }),
  /** Also for the uploader alone: a position that was taken for a stale fix is right. */
  z.object({ action: z.enum(['confirmPlace', 'undoConfirm']) }),
  z.object({ action: z.literal('undoTime'), step: stepField }),
  z.object({ action: z.literal('undoPlace'), step: stepField }),
  z.object({ action: z.literal('undoName'), step: stepField }),
]);
export type Correction = z.infer<typeof correctionSchema>;

const changedSchema = z.object({ photoIds: z.array(z.string()), step: z.int() });

const hintsSchema = z.object({
  /** Photos that arrived with their position wiped and still have none. */
  blankedIds: z.array(z.string()),
  /** Photos whose time is a guess, and how many of them have a date in their file's name. */
  undatedIds: z.array(z.string()),
  namedCount: z.int(),
  /** Cameras that record neither offset nor position, in a trail where another one does. */
  unzonedCameras: z.array(z.object({ camera: z.string(), photoId: z.string() })),
});

const cameraSchema = z.object({
  camera: z.string().nullable(),
  /** What the same person uploaded to this trail from this camera. */
  photoIds: z.array(z.string()),
  matched: z.boolean(),
});
export type CameraPhotos = z.infer<typeof cameraSchema>;

export const correctionsApi = {
  correctPhotos: endpoint({
    method: 'POST',
    path: '/trails/:id/corrections',
    summary: "Correct several of a trail's photos, all or none, and list those that changed",
    keyed: true,
    body: z
      .object({ photoIds: photoIdsField, correction: correctionSchema })
      .refine(
        ({ photoIds, correction }) =>
          correction.action !== 'setEachPlace' || correction.positions.length === photoIds.length,
        { path: ['correction'], error: 'Give one position for each photo' },
      ),
    response: changedSchema,
  }),
  getPhotoHints: endpoint({
    method: 'GET',
    path: '/trails/:id/photo-hints',
    summary: 'What may need correcting among the photos that you can edit',
    query: z.object({ subTrailId: idField.optional(), albumId: idField.optional() }),
    response: hintsSchema,
  }),
  findZones: endpoint({
    method: 'GET',
    path: '/time-zones',
    summary: 'Towns by name, each with its time zone and the offset at an instant',
    query: z.object({ q: textField(limits.searchMax, { required: true }), at: instantField }),
    response: pageOf(placeSchema.extend({ zone: z.string(), offsetMinutes: z.int() })),
  }),
  getCamera: endpoint({
    method: 'GET',
    path: '/photos/:id/camera',
    summary: 'All photos in the trail from the camera that took this one',
    response: cameraSchema,
  }),
  matchCameraClock: endpoint({
    method: 'PUT',
    path: '/photos/:id/camera/match',
    summary: "Set this camera's clock by another photo taken at the same moment",
    keyed: true,
    body: z.object({ referenceId: idField }),
    response: changedSchema,
  }),
  unmatchCameraClock: endpoint({
    method: 'DELETE',
    path: '/photos/:id/camera/match',
    summary: "Go back to this camera's own clock",
  }),
};
