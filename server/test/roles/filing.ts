import { amongViewers, anyMember, editors, type RoleTable } from '../support/roles';

const subTrails = [{ title: 'New', albums: [{ title: 'New' }] }];

export const table: RoleTable = {
  'POST /filing/preview': {
    expect: editors,
    request: (w) => ({ body: { trailId: w.trail.id, photos: [{}] } }),
  },
  'POST /filing/trails': {
    expect: anyMember,
    request: () => ({ body: { clientId: 'one', title: 'New', subTrails } }),
  },
  'POST /trails/:id/camera-clocks': {
    expect: editors,
    request: (w) => ({ id: w.trail.id, body: { clocks: [] } }),
  },
  'POST /trails/:id/regroup': {
    expect: amongViewers('owner'),
    request: (w) => ({ id: w.trail.id, body: { subTrails: [] } }),
  },
  'POST /cancellations': {
    expect: anyMember,
    request: () => ({ body: { clientIds: ['two'] } }),
  },
  'POST /trails/:id/layers/cancel': {
    expect: amongViewers('owner', 'trailEditor'),
    request: (w) => ({ id: w.trail.id, body: { clientId: 'two', subTrails } }),
  },
  'POST /trails/:id/layers': {
    expect: amongViewers('owner', 'trailEditor'),
    request: (w) => ({ id: w.trail.id, body: { clientId: 'one', subTrails } }),
  },
};
