// From picked photos to layers: what a batch would become, and making its layers in one step.

import * as z from 'zod';
import { EARLIEST_CAPTURE, LATEST_CAPTURE, validOffset } from '../capture/clock';
import { placeNameSchema } from '../journey/digest';
import { limits } from '../limits';
import { endpoint } from './endpoint';
import { clientIdField, idField, textField, titleField } from './fields';
import { newTrailSchema } from './layers';
import { photoSchema } from './models';
import { uploadMetaSchema } from './uploads';

const newAlbum = z.strictObject({ title: titleField });
const savedAlbum = z.strictObject({ id: idField });
const newSubTrail = z.strictObject({ title: titleField, albums: z.array(newAlbum) });
const savedSubTrail = z.strictObject({
  id: idField,
  albums: z.array(z.union([savedAlbum, newAlbum])),
});

const filedTrailSchema = z.object({
  trailId: z.string(),
  /** For each sub-trail of the request, the ids of its albums in the same order. */
  albumIds: z.array(z.array(z.string())),
});
export type FiledTrail = z.infer<typeof filedTrailSchema>;

/** A new layer goes right behind the one that it follows here. */
const layoutSchema = z.array(z.union([savedSubTrail, newSubTrail])).refine((subTrails) => {
  const ids = subTrails.flatMap((subTrail) => ('id' in subTrail ? subTrail.id : []));
  return new Set(ids).size === ids.length;
}, 'Name each sub-trail once');
export type Layout = z.infer<typeof layoutSchema>;

const addedLayersSchema = z.object({ clientId: clientIdField, subTrails: layoutSchema });

const regrouped = { id: idField.optional(), title: titleField };
const regroupingSchema = z
  .object({
    subTrails: z
      .array(
        z.object({
          ...regrouped,
          albums: z
            .array(z.object({ ...regrouped, photoIds: z.array(idField) }))
            .max(limits.albumsPerTrail),
        }),
      )
      .max(limits.subTrailsPerTrail),
    /** These go if they are left with no album, description or picture. */
    replacedSubTrailIds: z.array(idField).max(limits.subTrailsPerTrail).default([]),
  })
  .refine(({ subTrails }) => {
    const layers = [...subTrails, ...subTrails.flatMap(({ albums }) => albums)];
    const ids = layers.flatMap(({ id }) => id ?? []);
    return new Set(ids).size === ids.length;
  }, 'Name each layer once');
export type Regrouping = z.infer<typeof regroupingSchema>;

const previewMetaSchema = uploadMetaSchema.pick({
  localTime: true,
  offsetMinutes: true,
  fileDate: true,
  gpsTime: true,
  deviceZone: true,
  lat: true,
  lng: true,
  camera: true,
});

const previewedPlaceSchema = placeNameSchema.extend({
  isTown: z.boolean().optional().describe('Set for a town that lies in no region'),
});

const WIDEST_ERROR = LATEST_CAPTURE - EARLIEST_CAPTURE;

const cameraClockSchema = z.object({
  camera: textField(200, { required: true }),
  /** The camera's clock reading less the true instant, in milliseconds. */
  aheadOfUtc: z.int().min(-WIDEST_ERROR).max(WIDEST_ERROR),
  /** The offset to show where no other photo gives one. */
  utcOffsetMinutes: z.int().refine((minutes) => validOffset(minutes) !== null, 'Not an offset'),
});
export type CameraClock = z.infer<typeof cameraClockSchema>;

const clocksField = z.array(cameraClockSchema).max(limits.camerasPerRequest);

export const filingApi = {
  previewPhotos: endpoint({
    method: 'POST',
    path: '/filing/preview',
    summary: 'The time and place that each photo would get, in the same order. Stores nothing',
    body: z.object({
      trailId: idField.optional(),
      photos: z.array(previewMetaSchema).max(limits.photosPerPreview),
      clocks: clocksField.optional(),
      sha256s: z.array(z.string().max(64)).max(limits.photosPerPreview).optional(),
    }),
    response: z.object({
      uploaded: z
        .array(z.string())
        .describe('Those of `sha256s` that you added to the trail before'),
      photos: z.array(
        photoSchema
          .pick({ takenAt: true, utcOffsetMinutes: true, timeSource: true, lat: true, lng: true })
          .extend({
            place: previewedPlaceSchema.nullable(),
            stalePin: z
              .object({ lat: z.number(), lng: z.number() })
              .optional()
              .describe('A stale fix, in place of the position'),
          }),
      ),
    }),
  }),
  createTrailWithLayers: endpoint({
    method: 'POST',
    path: '/filing/trails',
    summary: 'Create a trail with its sub-trails and albums. Repeating it makes nothing twice',
    body: newTrailSchema.extend({
      clientId: clientIdField,
      subTrails: z.array(newSubTrail),
      clocks: clocksField.optional(),
    }),
    response: filedTrailSchema,
  }),
  setCameraClocks: endpoint({
    method: 'POST',
    path: '/trails/:id/camera-clocks',
    summary: 'Set the clocks of your cameras, for your photos in the trail and those to come',
    body: z.object({ clocks: clocksField }),
  }),
  addLayers: endpoint({
    method: 'POST',
    path: '/trails/:id/layers',
    summary: 'Add sub-trails and albums among the saved ones. Repeating it makes nothing twice',
    body: addedLayersSchema,
    response: filedTrailSchema,
  }),
  regroupTrail: endpoint({
    method: 'POST',
    path: '/trails/:id/regroup',
    summary:
      'File photos of the trail into these layers, new or saved. An unlisted album that gives photos is merged away, unless it has co-editors',
    keyed: true,
    body: regroupingSchema,
  }),
  cancelLayers: endpoint({
    method: 'POST',
    path: '/trails/:id/layers/cancel',
    summary: 'Take back that request, given again: its layers go if they are still empty',
    body: addedLayersSchema,
  }),
  cancelRequests: endpoint({
    method: 'POST',
    path: '/cancellations',
    summary:
      'Take back your uploads and new trails by `clientId`, whether they have arrived or arrive later. A trail that has been changed since stays',
    body: z.object({ clientIds: z.array(clientIdField).min(1).max(limits.photosPerPreview) }),
  }),
};
