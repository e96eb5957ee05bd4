// Puts another user's ids into each id field of each request body, one field at a time.

import { expect, test } from 'vitest';
import { tableNames } from '../src/foundation/db/tables';
import { buildWorld, members } from './support/roles';
import { roleTable } from './support/roleTable';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const { paths } = await server.anonymous.get('/openapi.json');
const ID_PATTERN = '^[\\w-]{12}$';

const victim = await buildWorld(server, 'private');
const { owner, friend } = victim.as;
await owner.patch(`/trails/${victim.trail.id}`, { title: 'Secret title' });
const conversation = await owner.post('/conversations', { userId: friend.id });
const foreign = {
  trail: victim.trail.id,
  subTrail: victim.subTrail.id,
  album: victim.album.id,
  photo: (await victim.photo()).id,
  message: (await owner.post(`/conversations/${conversation.id}/messages`, { text: 'Secret' })).id,
  notification: (await friend.get('/notifications')).items[0].id,
  user: owner.id,
};

/** Every row that mentions anything of the victim's, but for the blocks that the test adds. */
async function victimRows() {
  const mentions = new RegExp(Object.values(foreign).join('|'));
  const tables = tableNames.filter((table) => table !== 'blocks');
  const rows = await Promise.all(
    tables.map((table) => server.ctx.db.selectFrom(table).selectAll().execute()),
  );
  return rows
    .flat()
    .map((row) => JSON.stringify(row))
    .filter((row) => mentions.test(row))
    .sort();
}

/** The paths to every id in a schema, such as `['albums', 0, 'subTrailId']`. */
function idPaths(schema, path = []) {
  if (schema.pattern === ID_PATTERN) return [path];
  return [
    ...(schema.anyOf ?? schema.oneOf ?? []).flatMap((choice) => idPaths(choice, path)),
    ...(schema.items ? idPaths(schema.items, [...path, 0]) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, part]) =>
      idPaths(part, [...path, name]),
    ),
  ];
}

function withValue(body, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(key === 0 ? [...(body ?? [])] : { ...body }, {
    [key]: withValue(body?.[key], rest, value),
  });
}

const fields = Object.entries(roleTable).flatMap(([route, entry]) => {
  const [method, pattern] = route.split(' ');
  const operation = paths[`/api${pattern.replace(/:(\w+)/g, '{$1}')}`][method.toLowerCase()];
  const schema = operation.requestBody?.content['application/json']?.schema ?? {};
  return idPaths(schema).map((path) => ({
    name: `${route} ${path.join('.')}`,
    method,
    pattern,
    entry,
    path,
  }));
});

test('the id fields are found', () => {
  expect(fields.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'POST /albums/:id/invites toId',
      'PATCH /trails/:id coverPhotoId',
      'POST /trails allowedUserIds.0',
    ]),
  );
});

test.each(fields)(
  '$name neither changes nor reveals anything',
  async ({ method, pattern, entry, path }) => {
    const role = members.find((member) => entry.expect(member, 'public') === 'ok');
    const world = await buildWorld(server, 'public');
    await owner.put(`/users/${world.as[role].id}/block`);
    const { id, params, body } = await entry.request(world, role);
    const address = pattern.replace(/:(\w+)/g, (_, name) => ({ id, ...params })[name]);
    const before = await victimRows();

    for (const foreignId of Object.values(foreign)) {
      const answer = await world.as[role].send(method, address, withValue(body, path, foreignId));
      const unknown = await world.as[role].send(
        method,
        address,
        withValue(body, path, 'nothing_here'),
      );
      expect(answer.status).toBe(unknown.status);
      expect(answer.status).toBeLessThan(500);
      expect(JSON.stringify(answer.body)).not.toMatch(new RegExp(`Secret|${owner.handle}`));
    }
    expect(await victimRows()).toEqual(before);
  },
);
