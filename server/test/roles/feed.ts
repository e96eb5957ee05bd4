import { amongViewers, anyMember, viewers, type RoleTable, type World } from '../support/roles';

const onTrail = (w: World) => ({ id: w.trail.id });
const body = { text: 'Lovely' };

export const table: RoleTable = {
  'GET /feed': { expect: anyMember },
  'POST /feed/changes': { expect: anyMember, request: () => ({ body: { held: [] } }) },
  'PUT /trails/:id/like': { expect: viewers, request: onTrail },
  'DELETE /trails/:id/like': { expect: viewers, request: onTrail },
  'GET /trails/:id/comments': { expect: viewers, request: onTrail },
  'POST /trails/:id/comments': { expect: viewers, request: (w) => ({ ...onTrail(w), body }) },
  'DELETE /comments/:id': {
    expect: amongViewers('owner', 'coEditor'),
    request: async (w) => ({
      id: (await w.as.coEditor.post(`/trails/${w.trail.id}/comments`, body)).id,
    }),
  },
};
