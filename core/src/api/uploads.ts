// Sending a photo, and reading its bytes back.

import * as z from 'zod';
import { limits } from '../limits';
import { endpoint } from './endpoint';
import { photoSchema, scopeKinds, type Scope } from './models';
import { captionField } from './photos';
import { clientIdField, textField } from './fields';

export type LayerKind = Scope['kind'];

const layerKindsField = z.array(z.enum(scopeKinds)).max(scopeKinds.length);
const sideField = z.int().min(1).max(limits.imageSide);

/** What the device read from the original. A date or position that makes no sense counts as absent. */
export const uploadMetaSchema = z.object({
  clientId: clientIdField,
  /** The camera's clock, like `2026-05-05T08:10:00.250`. It ends in `Z` when only the instant was recorded. */
  localTime: z.string().max(64).nullish(),
  offsetMinutes: z.number().nullish(),
  /** The GPS stamp, an instant. */
  gpsTime: z.string().max(64).nullish(),
  fileDate: z.string().max(64).nullish(),
  deviceZone: z.string().max(64).nullish(),
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  camera: textField(200).nullish(),
  /** Written in an editor, or in a sidecar file. */
  caption: captionField.nullish(),
  sha256: z
    .string()
    .regex(/^[0-9a-fA-F]{64}$/, 'Not a SHA-256 in hex')
    .toLowerCase()
    .nullish(),
  /** The date in the file's name, like `2026-05-05` or `2026-05-05T08:10:00`, to offer when the photo has none. */
  nameTime: z.string().max(64).nullish(),
  /** The file has GPS tags, but their values were wiped. */
  placeBlanked: z.boolean().nullish(),
  /** The exact place is hidden from the start, as by `hidePlace`. */
  hidePlace: z.boolean().nullish(),
  /** Makes the owner's photo the cover of these layers around it, where none has been chosen. */
  coverOf: layerKindsField.nullish(),
  /** The same for a cover that a proposal chose by itself. It stays automatic. */
  proposedCoverOf: layerKindsField.nullish(),
  /** With no `image` part: the size of the image, which is sent later. Until then the photo is `uploading`. */
  imageFollows: z.object({ width: sideField, height: sideField }).nullish(),
});
export type UploadMeta = z.infer<typeof uploadMetaSchema>;

/**
 * `repeat` says why no new photo was made: the same request again, the same original again, or
 * that original bringing the image that its photo still lacked.
 */
export const uploadedPhotoSchema = photoSchema.extend({
  repeat: z.enum(['retry', 'duplicate', 'completed']).optional(),
});

export const uploadsApi = {
  uploadPhoto: endpoint({
    method: 'POST',
    path: '/albums/:id/photos',
    summary: 'Add a photo to an album',
    multipart: { files: ['image', 'thumb'], meta: uploadMetaSchema },
    response: uploadedPhotoSchema,
  }),
  uploadImage: endpoint({
    method: 'PUT',
    path: '/photos/:id/image',
    summary: 'Send the image of your photo that is still `uploading`. A ready photo stays as it is',
    multipart: { files: ['image'] },
    response: photoSchema,
  }),
};
