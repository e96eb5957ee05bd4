// Requests that are made from each route's OpenAPI schema and then spoiled.

import fc from 'fast-check';
import { callerFor } from './client';
import { plainJpeg } from './factories';
import { buildWorld } from './roles';

const jpeg = await plainJpeg();

const dice = fc.sample(fc.noBias(fc.nat()), { seed: 8, numRuns: 100_003 });
let thrown = 0;
const roll = (sides: number) => dice[thrown++ % dice.length] % sides;
const oneOf = <Choice>(choices: Choice[]) => choices[roll(choices.length)];

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '_',
  '\\',
  `'; drop table "users"; --`,
  '" OR *',
  '<script>',
  '../..',
  '😀'.repeat(90),
  'x'.repeat(3000),
  '-1',
  '1e309',
  'NaN',
  '0000-00-00T00:00:00Z',
  '9999-12-31T23:59:59+23:59',
  '0001-01-01T00:00:00Z',
  '2026-02-30T25:61:00',
  '999999999999999.x',
  '__proto__',
];
const ODD_VALUES = [
  ...ODD_TEXT,
  null,
  true,
  0,
  -1,
  0.5,
  2 ** 31,
  -(2 ** 53) + 1,
  2 ** 53 - 1,
  1e308,
  5e-324,
  [],
  {},
  [[]],
  [null],
  { length: 1 },
];

/** A value that fits the schema, but with one part in eight replaced by something odd. */
function valueFor(schema, ids: Record<string, string>, name = '') {
  if (roll(8) === 0) return oneOf(ODD_VALUES);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return valueFor(oneOf(choices), ids, name);
  if (schema.enum) return oneOf(schema.enum);
  if ('const' in schema) return schema.const;
  if (schema.type === 'null') return null;
  if (schema.type === 'boolean') return roll(2) === 0;
  if (schema.type === 'array')
    return Array.from({ length: roll(3) + (schema.minItems ?? 0) }, () =>
      valueFor(schema.items, ids, name),
    );
  if (schema.type === 'object')
    return Object.fromEntries(
      Object.entries(schema.properties ?? {})
        .filter(([key]) => schema.required?.includes(key) || roll(2) === 0)
        .map(([key, part]) => [key, valueFor(part, ids, key)]),
    );
  if (schema.type !== 'string') return oneOf([schema.minimum ?? 0, schema.maximum ?? 90, 1, 44]);
  if (/^(?!client).*Ids?$|^ids?$/.test(name)) {
    const fitting = Object.keys(ids).find((kind) =>
      name.toLowerCase().includes(kind.replace(/-|s$/g, '')),
    );
    return fitting && roll(4) > 0 ? ids[fitting] : oneOf(Object.values(ids));
  }
  if (/time|At$|date/i.test(name))
    return oneOf(['2026-05-05T08:10:00', '2026-05-05T08:10:00Z', '2026-05-05']);
  return `word ${roll(1000)}`;
}

function formFor({ properties }, ids) {
  const form = new FormData();
  for (const [name, part] of Object.entries(properties)) {
    if (name === 'meta')
      form.append(name, roll(8) > 0 ? JSON.stringify(valueFor(part, ids)) : oneOf(ODD_TEXT));
    else if (roll(8) > 0)
      form.append(
        name,
        new Blob([roll(3) > 0 ? jpeg : jpeg.subarray(0, roll(jpeg.length))]),
        'a.jpg',
      );
  }
  return form;
}

const inUrl = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

async function spoiledRequest(client, { method, pattern, operation }, ids) {
  const path = pattern.replace('/api', '').replace(/([\w-]*)\/\{(\w+)\}/g, (_, parent, name) => {
    const fitting = name === 'id' ? (ids[parent] ?? ids.trails) : String(roll(4));
    return `${parent}/${roll(8) > 0 ? fitting : oneOf([inUrl(oneOf(ODD_VALUES)), '%', '%ff'])}`;
  });
  const query = (operation.parameters ?? [])
    .filter((parameter) => parameter.in === 'query' && (parameter.required || roll(2) === 0))
    .map(({ name, schema }) => `${name}=${inUrl(valueFor(schema, ids, name))}`);
  const content = operation.requestBody?.content ?? {};
  const [form, json] = [content['multipart/form-data'], content['application/json']];
  const body =
    form && roll(8) > 0
      ? formFor(form.schema, ids)
      : (json ?? form) && valueFor((json ?? form).schema, ids);
  const headers =
    roll(20) > 0
      ? {}
      : {
          'content-type': oneOf([
            'text/plain',
            'multipart/form-data',
            'multipart/form-data; boundary=x',
            'application/json',
            ';',
          ]),
        };
  const answer = await client.send(
    method.toUpperCase(),
    `${path}?${query.join('&')}`,
    body,
    headers,
  );
  return {
    request: `${method} ${path.slice(0, 200)}?${query.join('&').slice(0, 300)} ${JSON.stringify(body)?.slice(0, 400)}`,
    ...answer,
  };
}

/** For each route, a way to prepare a world of its own, and then to send it one request at a time. */
export async function spoilersFor(
  server,
  clientOf: (client, token?: string) => unknown = (client) => client,
) {
  const { paths } = await server.anonymous.get('/openapi.json');
  return Object.entries(paths).flatMap(([pattern, methods]) =>
    Object.entries(methods).map(([method, operation]) => async () => {
      const { as, trail, subTrail, album, inviteId, photo } = await buildWorld(server, 'public');
      const ids = {
        'sub-trails': subTrail.id,
        trails: trail.id,
        albums: album.id,
        photos: (await photo()).id,
        invites: inviteId,
        users: as.friend.id,
        comments: (await as.owner.post(`/trails/${trail.id}/comments`, { text: 'Hi' })).id,
        conversations: (await as.owner.post('/conversations', { userId: as.friend.id })).id,
      };
      const sender = pattern.startsWith('/api/auth')
        ? clientOf(callerFor(server.url))
        : clientOf(as.owner, await server.ctx.tokens.sign('access', as.owner.id, 0));
      return () => spoiledRequest(sender, { method, pattern, operation }, ids);
    }),
  );
}
