import { PASSWORD } from '../support';
import { anyAccount, anyone, type RoleTable } from '../support/roles';

export const table: RoleTable = {
  'GET /health': { expect: anyone },
  'GET /openapi.json': { expect: anyone },
  'GET /client-config': { expect: anyone },
  'POST /auth/signup': {
    expect: anyone,
    request: ({ as }) => {
      const handle = `n${as.owner.handle}`;
      return {
        body: { email: `${handle}@example.com`, password: PASSWORD, handle, displayName: 'New' },
      };
    },
  },
  'POST /auth/signin': {
    expect: anyone,
    request: ({ as }) => ({ body: { email: as.owner.email, password: PASSWORD } }),
  },
  // An access token is no substitute for the refresh token.
  'POST /auth/refresh': { expect: () => 401, request: () => ({ body: {} }) },
  'POST /auth/signout': { expect: anyAccount },
  'GET /me': { expect: anyAccount },
};
