import { anyMember, type RoleTable } from '../support/roles';

export const table: RoleTable = {
  'POST /trails/hidden': { expect: anyMember, request: (w) => ({ body: { ids: [w.trail.id] } }) },
};
