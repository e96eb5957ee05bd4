// A trail as strangers would see it. It is made of shown positions alone.

import { homesApi, markStale, packJourney, telltaleStops } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Feature } from '../../foundation/http';
import { loadJourney } from '../journeys';
import { hiddenIfOpen } from './finding';
import { photosToHide } from './hiding';
import { shownColumns } from './shown';

export const previewRoute: Feature = (route, ctx) => {
  route(homesApi.getPublicPreview, allow.ownTrail, async ({ subject: { trail } }) => {
    const journey = await loadJourney(ctx, trail);
    const toHide = new Map((await photosToHide(ctx, ctx.db, trail.id)).map((row) => [row.id, row]));
    const photos = journey.map((photo) => {
      const row = toHide.get(photo.id);
      if (!row) return photo;
      const { shownLat, shownLng, shownDistrict } = shownColumns(row, trail.ownerId);
      const shown = { lat: shownLat, lng: shownLng, district: shownDistrict, placeHidden: true };
      const hidden = { ...photo, ...shown, stopName: undefined, stalePin: undefined };
      if (photo.stalePin) markStale(hidden);
      return hidden;
    });
    return { journey: packJourney(photos), stops: telltaleStops(photos, trail.ownerId) };
  });

  route(homesApi.previewPickedPlaces, allow.member, async ({ userId, body: { photos } }) => {
    const hidden = await hiddenIfOpen(ctx.db, userId, photos);
    return {
      photos: photos.map((photo, index) => {
        const { town, district } = ctx.places.name(photo);
        return { placeHidden: hidden[index]!, town, district };
      }),
    };
  });
};
