// Each reason for turning an image away, with a code of its own and words to show.

import { limits } from '@travel-memory/core';
import { HttpError } from '../../foundation/errors';

const refusals = {
  too_large: [413, `This file is larger than ${limits.fileBytes / 2 ** 20} MB.`],
  video: [415, 'This is a video. Only photos can be added.'],
  not_an_image: [415, 'This file is not a JPEG, PNG, WebP or AVIF image.'],
  unsupported_image: [415, 'The server cannot read HEIC. Send this photo as a JPEG.'],
  damaged_image: [422, 'This image is damaged or incomplete.'],
  too_many_pixels: [422, 'This image has too many pixels.'],
  storage_full: [403, 'Your storage is full. Delete some photos to make room.'],
} as const;

export const refusal = (code: keyof typeof refusals) =>
  new HttpError(refusals[code][0], code, refusals[code][1]);
