import { randomUUID } from 'node:crypto';
import { editors, only, ownerOnly, viewers, type RoleTable, type World } from '../support/roles';

const body = () => ({ clientId: randomUUID(), text: 'Rain.', localTime: '2026-05-05T08:10:00' });
const onNote = async (w: World) => ({
  id: (await w.as.owner.post(`/albums/${w.album.id}/notes`, body())).id,
});

export const table: RoleTable = {
  'GET /trails/:id/notes': { expect: viewers, request: (w) => ({ id: w.trail.id }) },
  'POST /albums/:id/notes': { expect: editors, request: (w) => ({ id: w.album.id, body: body() }) },
  'GET /notes/:id': { expect: viewers, request: onNote },
  'PATCH /notes/:id': {
    expect: ownerOnly,
    request: async (w) => ({ ...(await onNote(w)), body: { text: 'Sun.', revision: 0 } }),
  },
  'DELETE /notes/:id': { expect: ownerOnly, request: onNote },
  'POST /notes/:id/restore': {
    expect: only('owner'),
    async request(w) {
      const { id } = await onNote(w);
      await w.as.owner.delete(`/notes/${id}`);
      return { id };
    },
  },
};
