import { pictureForm } from '../support/reshaping';
import { anyMember, editors, ownerOnly, viewers, type RoleTable } from '../support/roles';

const body = { title: 'New' };

function atEachLayer([path, kind]: string[]) {
  const request = (w) => ({ id: w[kind].id });
  return Object.entries({
    [`GET /${path}/:id`]: { expect: viewers, request },
    [`GET /${path}/:id/contents`]: { expect: ownerOnly, request },
    [`DELETE /${path}/:id`]: { expect: ownerOnly, request },
    [`PATCH /${path}/:id`]: { expect: ownerOnly, request: (w) => ({ ...request(w), body }) },
    [`PUT /${path}/:id/cover`]: {
      expect: ownerOnly,
      request: async (w) => ({ ...request(w), body: await pictureForm() }),
    },
  });
}

export const table: RoleTable = {
  ...Object.fromEntries(
    [
      ['trails', 'trail'],
      ['sub-trails', 'subTrail'],
      ['albums', 'album'],
    ].flatMap(atEachLayer),
  ),
  'POST /trails': { expect: anyMember, request: () => ({ body }) },
  'POST /trails/:id/sub-trails': { expect: ownerOnly, request: (w) => ({ id: w.trail.id, body }) },
  'POST /sub-trails/:id/albums': {
    expect: ownerOnly,
    request: (w) => ({ id: w.subTrail.id, body }),
  },
  'GET /trails/:id/outline': { expect: viewers, request: (w) => ({ id: w.trail.id }) },
  'POST /trails/:id/sort': { expect: ownerOnly, request: (w) => ({ id: w.trail.id }) },
  'POST /albums/:id/photo-moves': {
    expect: editors,
    request: async (w, role) => ({
      id: w.album.id,
      body: { photoIds: [(await w.photo(role === 'trailEditor' ? role : 'coEditor')).id] },
    }),
  },
  'POST /albums/:id/split': {
    expect: ownerOnly,
    request: async (w) => ({ id: w.album.id, body: { ...body, photoIds: [(await w.photo()).id] } }),
  },
  'POST /albums/:id/merge': {
    expect: ownerOnly,
    async request(w) {
      const into = await w.as.owner.post(`/sub-trails/${w.subTrail.id}/albums`, body);
      return { id: w.album.id, body: { intoId: into.id } };
    },
  },
};
