import { anyMember, ownerOnly, viewers, type RoleTable } from '../support/roles';

const body = { title: 'New' };

export const table: RoleTable = {
  'POST /trails': { expect: anyMember, request: () => ({ body }) },
  'POST /trails/:id/sub-trails': { expect: ownerOnly, request: (w) => ({ id: w.trail.id, body }) },
  'POST /sub-trails/:id/albums': {
    expect: ownerOnly,
    request: (w) => ({ id: w.subTrail.id, body }),
  },
  'GET /trails/:id': { expect: viewers, request: (w) => ({ id: w.trail.id }) },
  'GET /trails/:id/outline': { expect: viewers, request: (w) => ({ id: w.trail.id }) },
  'GET /sub-trails/:id': { expect: viewers, request: (w) => ({ id: w.subTrail.id }) },
  'GET /albums/:id': { expect: viewers, request: (w) => ({ id: w.album.id }) },
  'GET /trails/:id/contents': { expect: ownerOnly, request: (w) => ({ id: w.trail.id }) },
  'GET /sub-trails/:id/contents': { expect: ownerOnly, request: (w) => ({ id: w.subTrail.id }) },
  'GET /albums/:id/contents': { expect: ownerOnly, request: (w) => ({ id: w.album.id }) },
};
