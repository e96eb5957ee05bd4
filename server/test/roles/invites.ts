import {
  amongMembers,
  amongViewers,
  anyMember,
  only,
  ownerOnly,
  type RoleTable,
} from '../support/roles';

const answer = {
  expect: amongMembers((role) => (role === 'invitee' ? 'ok' : role === 'owner' ? 403 : 404)),
  request: (w) => ({ id: w.inviteId }),
};

export const table: RoleTable = {
  'POST /user-lookups': {
    expect: anyMember,
    request: (w) => ({ body: { userIds: [w.as.owner.id] } }),
  },
  'GET /trails/:id/co-editors': { expect: ownerOnly, request: (w) => ({ id: w.trail.id }) },
  'POST /albums/:id/invites': {
    expect: ownerOnly,
    request: (w) => ({ id: w.album.id, body: { toId: w.as.friend.id } }),
  },
  'POST /trails/:id/invites': {
    expect: ownerOnly,
    request: (w) => ({ id: w.trail.id, body: { toIds: [w.as.friend.id] } }),
  },
  'GET /invites/:id': { expect: only('owner', 'invitee'), request: (w) => ({ id: w.inviteId }) },
  'POST /invites/:id/accept': answer,
  'POST /invites/:id/decline': answer,
  'DELETE /albums/:id/co-editors/:userId': {
    expect: ownerOnly,
    request: (w) => ({ id: w.album.id, params: { userId: w.as.coEditor.id } }),
  },
  'DELETE /trails/:id/co-editors/:userId': {
    expect: ownerOnly,
    request: (w) => ({ id: w.trail.id, params: { userId: w.as.coEditor.id } }),
  },
  'POST /albums/:id/leave': {
    expect: amongViewers('coEditor', 'trailEditor'),
    request: (w) => ({ id: w.album.id, body: {} }),
  },
  'POST /trails/:id/leave': {
    expect: amongViewers('coEditor', 'trailEditor'),
    request: (w) => ({ id: w.trail.id, body: {} }),
  },
};
