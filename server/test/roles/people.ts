import { amongMembers, anyMember, unblocked, type RoleTable } from '../support/roles';

const request = ({ as }) => ({ id: as.owner.id });
/** For what is done to the owner, who cannot do it to themselves. */
const others = (outcomes: object) =>
  amongMembers((role) => ({ owner: 400, ...outcomes })[role] ?? 'ok');

export const table: RoleTable = {
  'GET /users/:id': { expect: unblocked, request },
  'GET /users/:id/trails': { expect: unblocked, request },
  'GET /users/:id/followers': { expect: unblocked, request },
  'GET /users/:id/following': { expect: unblocked, request },
  'PUT /users/:id/follow': { expect: others({ blocked: 404, blocker: 404 }), request },
  'DELETE /users/:id/follow': { expect: others({ blocked: 404, blocker: 404 }), request },
  'PUT /users/:id/block': { expect: others({ blocked: 404 }), request },
  'DELETE /users/:id/block': { expect: others({}), request },
  'GET /me/shared-trails': { expect: anyMember },
  'GET /me/blocked': { expect: anyMember },
};
