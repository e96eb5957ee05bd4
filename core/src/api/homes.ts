// A person's homes, the question that finds them, and a trail as strangers would see it.

import * as z from 'zod';
import { placeNameSchema } from '../journey/digest';
import { packedJourneySchema } from '../journey/wire';
import { limits } from '../limits';
import { endpoint, pageOf } from './endpoint';
import { idField, latField, lngField } from './fields';
import { timeSchema, timeSources } from './models';

/** A home, or a spot that may be one. Only its person ever gets it. */
export const homeSchema = z.object({
  id: z.string(),
  /** To within about 100 m. */
  lat: z.number(),
  lng: z.number(),
  place: placeNameSchema.nullable(),
  district: z.string().nullable(),
  /** False when it was found from photos, and nobody has said yes. */
  confirmed: z.boolean(),
  createdAt: timeSchema,
});
export type Home = z.infer<typeof homeSchema>;

export const homeQuestionSchema = homeSchema.extend({
  /** The person's photos that are hidden there and that No would show, and one of them. */
  photoCount: z.int(),
  photoId: z.string(),
  /** The trails that hold them. */
  trailIds: z.array(z.string()),
});
export type HomeQuestion = z.infer<typeof homeQuestionSchema>;

/** A spot that could be someone's door. Stops at one spot are one entry. */
export const telltaleStopSchema = z.object({
  reasons: z.array(z.enum(['first', 'last', 'recurring', 'offRoute'])),
  /** As strangers would see it. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  place: placeNameSchema.nullable(),
  district: z.string().nullable(),
  placeHidden: z.boolean(),
  /** On how many days it was photographed. */
  days: z.int(),
  /** The owner's photos there. */
  photoIds: z.array(z.string()),
  /** Other people's photos there, which only they can hide. */
  othersCount: z.int(),
});
export type TelltaleStop = z.infer<typeof telltaleStopSchema>;

const pickedSchema = z.object({
  lat: latField,
  lng: lngField,
  /** Milliseconds since 1970. */
  takenAt: z.int(),
  utcOffsetMinutes: z.int(),
  timeSource: z.enum(timeSources),
});

export const homesApi = {
  listHomes: endpoint({
    method: 'GET',
    path: '/me/homes',
    summary: 'Your homes, marked or found',
    response: pageOf(homeSchema),
  }),
  markHome: endpoint({
    method: 'POST',
    path: '/me/homes',
    summary: 'Mark a home at a position, or where one of your photos was taken. Safe to repeat',
    body: z.union([z.object({ lat: latField, lng: lngField }), z.object({ photoId: idField })]),
    response: homeSchema,
  }),
  removeHome: endpoint({
    method: 'DELETE',
    path: '/homes/:id',
    summary: 'Stop hiding new photos at a home. Those that are hidden stay so',
  }),
  listHomeQuestions: endpoint({
    method: 'GET',
    path: '/me/home-questions',
    summary: 'Spots where your photos were hidden, and you have not said whether you live there',
    response: pageOf(homeQuestionSchema),
  }),
  answerHomeQuestion: endpoint({
    method: 'PUT',
    path: '/homes/:id/answer',
    summary: 'Say whether a spot is your home. No shows the photos that were hidden for it',
    body: z.object({ isHome: z.boolean() }),
  }),
  getPublicPreview: endpoint({
    method: 'GET',
    path: '/trails/:id/public-preview',
    summary: 'Your trail as strangers would see it, and the stops to check first. Changes nothing',
    response: z.object({ journey: packedJourneySchema, stops: z.array(telltaleStopSchema) }),
  }),
  previewPickedPlaces: endpoint({
    method: 'POST',
    path: '/me/public-preview',
    summary:
      'Which of these photos a new public trail would hide, in the same order. Stores nothing',
    body: z.object({ photos: z.array(pickedSchema).max(limits.photosPerPreview) }),
    response: z.object({
      photos: z.array(
        z.object({
          placeHidden: z.boolean(),
          /** Where it stands once hidden. */
          town: z.object({ lat: z.number(), lng: z.number() }).nullable(),
          district: z.string().nullable(),
        }),
      ),
    }),
  }),
};
