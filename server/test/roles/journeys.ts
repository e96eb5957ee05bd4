import { viewers, type RoleTable } from '../support/roles';

export const table: RoleTable = {
  'GET /trails/:id/journey': { expect: viewers, request: (w) => ({ id: w.trail.id }) },
  'GET /sub-trails/:id/journey': { expect: viewers, request: (w) => ({ id: w.subTrail.id }) },
  'GET /albums/:id/journey': { expect: viewers, request: (w) => ({ id: w.album.id }) },
};
