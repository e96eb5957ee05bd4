import { anyMember, only, ownerOnly, type RoleTable, type World } from '../support/roles';

const onHome = async (w: World) => ({
  id: (await w.as.owner.post('/me/homes', { lat: 44.1, lng: 9.7 })).id,
});

export const table: RoleTable = {
  'GET /me/homes': { expect: anyMember },
  'POST /me/homes': {
    expect: ownerOnly,
    request: async (w) => ({ body: { photoId: (await w.photo()).id } }),
  },
  'DELETE /homes/:id': { expect: only('owner'), request: onHome },
  'GET /me/home-questions': { expect: anyMember },
  'PUT /homes/:id/answer': {
    expect: only('owner'),
    request: async (w) => ({ ...(await onHome(w)), body: { isHome: true } }),
  },
  'POST /me/public-preview': { expect: anyMember, request: () => ({ body: { photos: [] } }) },
  'GET /trails/:id/public-preview': { expect: ownerOnly, request: (w) => ({ id: w.trail.id }) },
};
