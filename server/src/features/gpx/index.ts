// A trail's route as a GPX file, for its owner.

import { mapsApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Feature } from '../../foundation/http';
import { loadJourney } from '../journeys';
import { gpxOf } from './document';

export const gpx: Feature = (route, ctx) => {
  route(mapsApi.routeGpx, allow.ownTrail, async ({ subject: { trail }, reply }) => {
    reply.header('content-disposition', 'attachment; filename="route.gpx"');
    return gpxOf(trail, await loadJourney(ctx, trail));
  });
};
