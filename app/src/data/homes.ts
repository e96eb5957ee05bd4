// A person's homes, the questions about them, and how a trail would look to strangers.

import { useQuery } from '@tanstack/react-query';
import {
  homesApi,
  limits,
  unpackJourney,
  type BodyOf,
  type LatLng,
  type ProposalPhoto,
  type ResponseOf,
} from '@travel-memory/core';
import { call } from '../services/api';
import { keyOf, listKey } from './keys';
import { refreshed } from './photos';
import { useRead } from './read';

export const useHomes = () =>
  useRead({
    queryKey: listKey('homes'),
    queryFn: ({ signal }) => call(homesApi.listHomes, {}, { signal }),
  });

/** With a trail, only those about its photos, asked for again whenever it changes. */
export const useHomeQuestions = (trailId?: string) =>
  useRead({
    queryKey: trailId
      ? keyOf({ kind: 'trail', id: trailId }, 'homeQuestions')
      : listKey('homeQuestions'),
    queryFn: async ({ signal }) => {
      const { items } = await call(homesApi.listHomeQuestions, {}, { signal });
      return items.filter(({ trailIds }) => !trailId || trailIds.includes(trailId));
    },
  });

export const markHome = (body: BodyOf<typeof homesApi.markHome>) =>
  refreshed(call(homesApi.markHome, { body }));

export const removeHome = (id: string) => refreshed(call(homesApi.removeHome, { params: { id } }));

export const answerHomeQuestion = (id: string, isHome: boolean) =>
  refreshed(call(homesApi.answerHomeQuestion, { params: { id }, body: { isHome } }));

/** Never kept: someone is about to rely on it. */
export const usePublicPreview = (id: string) =>
  useQuery({
    queryKey: ['publicPreview', id],
    async queryFn({ signal }) {
      const preview = await call(homesApi.getPublicPreview, { params: { id } }, { signal });
      return { photos: unpackJourney(preview.journey), stops: preview.stops };
    },
    gcTime: 0,
  });

type Previewed = ResponseOf<typeof homesApi.previewPickedPlaces>['photos'][number];
type Picked = ProposalPhoto & LatLng;

/** The same for picked photos. While it is shown, they can only become more. */
export const usePickedPreview = (photos: Picked[]) =>
  useQuery({
    queryKey: ['publicPreview', 'picked', photos.length],
    async queryFn({ signal }) {
      const previewed: (Picked & Previewed)[] = [];
      for (let start = 0; start < photos.length; start += limits.photosPerPreview) {
        const part = photos.slice(start, start + limits.photosPerPreview);
        const facts = part.map(({ lat, lng, takenAt, utcOffsetMinutes, timeSource }) => {
          return { lat, lng, takenAt, utcOffsetMinutes, timeSource };
        });
        const answer = await call(
          homesApi.previewPickedPlaces,
          { body: { photos: facts } },
          { signal },
        );
        previewed.push(...part.map((photo, index) => ({ ...photo, ...answer.photos[index]! })));
      }
      return previewed;
    },
    staleTime: Infinity,
    gcTime: 0,
  });
