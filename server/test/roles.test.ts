// Crosses every route with every role. Each feature lists its routes in a file under roles/.

import { describe, expect, test } from 'vitest';
import { buildWorld, members, type Role } from './support/roles';
import { roleTable as table } from './support/roleTable';
import { serverForFile } from './support/suite';

const roles: Role[] = ['signedOut', ...members];
const visibilities = ['public', 'friends', 'custom', 'private'];

const server = await serverForFile();

test('every route has an entry, and every entry a route', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) =>
        `${method.toUpperCase()} ${path.replace('/api', '').replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(Object.keys(table).sort()).toEqual(routes.sort());
});

describe.concurrent('each role gets its answer', () => {
  test.for(Object.keys(table))('%s', async (route, { expect }) => {
    const [method, pattern] = route.split(' ');
    const entry = table[route];
    const outcomes = (visibility: string) =>
      Object.fromEntries(roles.map((role) => [role, entry.expect(role, visibility)]));
    const variesByAudience =
      new Set(visibilities.map((each) => JSON.stringify(outcomes(each)))).size > 1;

    for (const visibility of variesByAudience ? visibilities : ['public']) {
      const actual = {};
      let world;
      for (const role of roles) {
        world ??= await buildWorld(server, visibility);
        const { id, params, query, body } = (await entry.request?.(world, role)) ?? {};
        const path = pattern.replace(/:(\w+)/g, (_, name) => ({ id, ...params })[name]);
        const { status } = await world.as[role].send(
          method,
          query ? `${path}?${query}` : path,
          body,
        );
        actual[role] = status < 300 ? 'ok' : status;
        // A write may have changed what the next role would meet.
        if (status < 300 && method !== 'GET') world = undefined;
      }
      expect(actual, `on a ${visibility} trail`).toEqual(outcomes(visibility));
    }
  });
});
