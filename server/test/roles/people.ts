import { PASSWORD, uploadForm } from '../support';
import {
  amongMembers,
  anyAccount,
  anyMember,
  only,
  unblocked,
  type RoleTable,
} from '../support/roles';

const request = ({ as }) => ({ id: as.owner.id });
/** For what is done to the owner, who cannot do it to themselves. */
const others = (outcomes: object) =>
  amongMembers((role) => ({ owner: 400, ...outcomes })[role] ?? 'ok');

const search = () => ({ query: 'q=coast' });
const members = only('owner', 'friend');

async function inConversation({ as }, body: (messageId: string) => unknown = () => undefined) {
  const { id } = await as.owner.post('/conversations', { userId: as.friend.id });
  const message = await as.owner.post(`/conversations/${id}/messages`, { text: 'hi' });
  return { id, body: body(message.id) };
}

export const table: RoleTable = {
  'GET /users/:id': { expect: unblocked, request },
  'GET /users/:id/trails': { expect: unblocked, request },
  'GET /users/:id/followers': { expect: unblocked, request },
  'GET /users/:id/following': { expect: unblocked, request },
  'PUT /users/:id/follow': { expect: others({ blocked: 404, blocker: 404 }), request },
  'DELETE /users/:id/follow': { expect: others({ blocked: 404, blocker: 404 }), request },
  'PUT /users/:id/block': { expect: others({}), request },
  'POST /me/blocked': {
    expect: others({}),
    request: ({ as }) => ({ body: { handle: as.owner.handle } }),
  },
  'DELETE /users/:id/block': { expect: others({}), request },
  'GET /me/shared-trails': { expect: anyMember },
  'GET /me/blocked': { expect: anyMember },

  'PATCH /me': { expect: anyMember, request: () => ({ body: { bio: 'New' } }) },
  'PUT /me/avatar': { expect: anyMember, request: async () => ({ body: await uploadForm() }) },
  'DELETE /me/avatar': { expect: anyMember },
  'POST /me/password': {
    expect: anyMember,
    request: () => ({ body: { currentPassword: PASSWORD, newPassword: 'another password' } }),
  },
  'DELETE /me': {
    expect: anyMember,
    request: ({ as }, role) => ({ body: { handle: as[role].handle } }),
  },
  'POST /me/cancel-deletion': { expect: anyAccount },

  'GET /search': { expect: anyMember, request: search },
  'GET /search/users': { expect: anyMember, request: search },
  'GET /search/trails': { expect: anyMember, request: search },
  'GET /search/memories': { expect: anyMember, request: search },
  'GET /search/recent': { expect: anyMember },
  'POST /search/recent': { expect: anyMember, request: () => ({ body: { query: 'coast' } }) },
  'DELETE /search/recent': { expect: anyMember },

  'GET /conversations': { expect: anyMember },
  'POST /conversations': {
    expect: others({ blocked: 404, blocker: 404 }),
    request: ({ as }) => ({ body: { userId: as.owner.id } }),
  },
  'GET /conversations/:id': { expect: members, request: (world) => inConversation(world) },
  'GET /conversations/:id/messages': { expect: members, request: (world) => inConversation(world) },
  'POST /conversations/:id/messages': {
    expect: members,
    request: (world) => inConversation(world, () => ({ text: 'hello' })),
  },
  'POST /conversations/:id/read': {
    expect: members,
    request: (world) => inConversation(world, (messageId) => ({ messageId })),
  },

  'GET /notifications': { expect: anyMember },
  'POST /notifications/read': {
    expect: anyMember,
    request: () => ({ body: { until: '2026-05-05T08:00:00Z' } }),
  },
  'GET /me/unread': { expect: anyMember },
};
