import { limits } from '@travel-memory/core';
import { expect, test } from 'vitest';
import { rateLimits } from '../src/foundation/throttle';
import { createLayers, PASSWORD, uploadForm, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile({ env: { RATE_LIMITS: 'on' } });
const [mara, ken] = await Promise.all(['Mara', 'Ken'].map(server.signUp));
const { trail, album } = await createLayers(mara, { visibility: 'public' });

test('a 500-photo import and a fast scroll trip no limit', async () => {
  const importer = await server.signUp();
  const { id } = (await createLayers(importer)).album;
  const photos = [];
  while (photos.length < 500)
    photos.push(
      ...(await Promise.all(Array.from({ length: 10 }, () => uploadPhoto(importer, id)))),
    );
  const statuses = new Set();
  for (const photo of photos)
    statuses.add((await importer.send('GET', `/photos/${photo.id}/thumb`)).status);
  expect([...statuses]).toEqual([200]);
});

const conversation = await mara.post('/conversations', { userId: ken.id });
const wrongPassword = (email) =>
  server.anonymous.send('POST', '/auth/signin', { email, password: 'wrong guess' });

test.each([
  [
    'upload',
    mara.id,
    async () => mara.send('POST', `/albums/${album.id}/photos`, await uploadForm()),
  ],
  ['comment', mara.id, () => mara.send('POST', `/trails/${trail.id}/comments`, { text: 'Hi' })],
  [
    'message',
    mara.id,
    () => mara.send('POST', `/conversations/${conversation.id}/messages`, { text: 'Hi' }),
  ],
  ['search', mara.id, () => mara.send('GET', '/search?q=coast')],
  ['password', `127.0.0.1 ${mara.email}`, () => wrongPassword(mara.email)],
  ['signIn', '127.0.0.1', () => wrongPassword(ken.email)],
  [
    'signUp',
    '127.0.0.1',
    () =>
      server.anonymous.send('POST', '/auth/signup', {
        email: 'new@example.com',
        password: PASSWORD,
        handle: 'new',
        displayName: 'New',
      }),
  ],
] as const)('%s is refused past its limit, with the time to wait', async (action, who, attempt) => {
  expect((await attempt()).status).not.toBe(429);
  for (let count = 0; count < rateLimits[action].points; count++)
    await server.ctx.throttle(action, who).catch(() => undefined);

  const { status, headers, body } = await attempt();
  expect([status, body.error.code]).toEqual([429, 'rate_limited']);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test('one person’s limit is not another’s', async () => {
  expect((await ken.send('POST', `/trails/${trail.id}/comments`, { text: 'Hi' })).status).toBe(200);
});

test('a body or a list past its limit is refused', async () => {
  const large = await ken.send('POST', '/trails', { title: 'x'.repeat(limits.bodyBytes) });
  expect([large.status, large.body.error.code]).toEqual([413, 'too_large']);
  const allowedUserIds = Array(limits.allowedUsers + 1).fill(mara.id);
  const long = await ken.send('POST', '/trails', {
    title: 'Long',
    visibility: 'custom',
    allowedUserIds,
  });
  expect([long.status, Object.keys(long.body.error.fields)]).toEqual([400, ['allowedUserIds']]);
});
