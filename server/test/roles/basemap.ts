import {
  amongMembers,
  anyMember,
  ownerOnly,
  viewers,
  type RoleTable,
  type World,
} from '../support/roles';

const tile = () => ({ params: { z: '6', x: '33', y: '23' } });
const withRoute = async (world: World) => (await world.photo(), { id: world.trail.id });

export const table: RoleTable = {
  'GET /basemap': { expect: anyMember },
  'GET /basemap/world/:z/:x/:y': { expect: anyMember, request: tile },
  // This server has no street map.
  'GET /basemap/streets/:z/:x/:y': { expect: amongMembers(() => 404), request: tile },
  'GET /places': { expect: anyMember, request: () => ({ query: 'q=vernazza' }) },
  'POST /places/near': {
    expect: anyMember,
    request: () => ({ body: { lat: 44.135, lng: 9.684 } }),
  },
  'POST /places/named': {
    expect: anyMember,
    request: () => ({ body: { q: 'harbour', near: { lat: 44.135, lng: 9.684 } } }),
  },
  'GET /photos/:id/name-suggestions': {
    expect: viewers,
    request: async (world) => ({ id: (await world.photo()).id }),
  },
  'GET /trails/:id/route-picture': { expect: viewers, request: withRoute },
  'GET /trails/:id/route.gpx': { expect: ownerOnly, request: withRoute },
};
