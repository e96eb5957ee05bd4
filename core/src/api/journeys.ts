// Everything that timeline, map, grid and viewer need about a layer's photos, in one answer.

import { packedJourneySchema } from '../journey/wire';
import { endpoint } from './endpoint';

export const journeysApi = {
  getTrailJourney: endpoint({
    method: 'GET',
    path: '/trails/:id/journey',
    summary: 'All photos of a trail in capture order, as columns',
    response: packedJourneySchema,
  }),
  getSubTrailJourney: endpoint({
    method: 'GET',
    path: '/sub-trails/:id/journey',
    summary: 'All photos of a sub-trail in capture order, as columns',
    response: packedJourneySchema,
  }),
  getAlbumJourney: endpoint({
    method: 'GET',
    path: '/albums/:id/journey',
    summary: 'All photos of an album in capture order, as columns',
    response: packedJourneySchema,
  }),
};
