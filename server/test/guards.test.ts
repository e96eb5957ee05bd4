// What is refused before any work: ended sessions, guessed passwords, and oversized or empty input.

import { limits } from '@travel-memory/core';
import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, test, vi } from 'vitest';
import { networkOf } from '../src/features/accounts/guessing';
import { rateLimits } from '../src/foundation/throttle';
import { callerFor, createLayers, PASSWORD, uploadForm } from './support';
import { scratchServer } from './support/scratch';
import { connectSocket } from './support/sockets';
import { serverForFile } from './support/suite';

const server = await serverForFile();

describe('a session that ends', () => {
  const newPassword = 'another password';
  test.for([
    ['POST', '/me/password', '/trails'],
    ['DELETE', '/me', '/trails'],
    ['POST', '/me/password', '/user-lookups'],
  ])('by %s %s refuses a body for %s that comes later', async ([method, ending, path]) => {
    const mara = await server.signUp();
    const slow = request(`${server.url}/api${path}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${mara.accessToken}`, 'content-type': 'application/json' },
    });
    slow.flushHeaders();
    await mara.renew();
    await mara.send(method, ending, {
      currentPassword: PASSWORD,
      newPassword,
      handle: mara.handle,
    });
    slow.end(JSON.stringify({ title: 'Late', visibility: 'public', userIds: [] }));
    const [answer] = await once(slow, 'response');
    expect(answer.resume().statusCode).toBe(401);
    const trails = server.ctx.db.selectFrom('trails').where('ownerId', '=', mara.id);
    expect(await trails.select('id').execute()).toEqual([]);
  });

  test('while a message waits for its transaction refuses the message', async () => {
    const [mara, ken] = [await server.signUp(), await server.signUp()];
    const { id } = await mara.post('/conversations', { userId: ken.id });
    const { socket, send } = await connectSocket(server.url, mara.accessToken);
    vi.spyOn(server.ctx, 'throttle').mockImplementationOnce(async () => {
      await server.ctx.db.deleteFrom('sessions').where('userId', '=', mara.id).execute();
    });
    expect(await send({ conversationId: id, text: 'Late' })).toMatchObject({ status: 401 });
    socket.close();
    expect(await ken.all(`/conversations/${id}/messages`)).toEqual([]);
  });

  test('by deletion leaves no trail showing, however its writes interleave', async () => {
    const [mara, ken] = [await server.signUp(), await server.signUp()];
    const create = () => mara.send('POST', '/trails', { title: 'Racing', visibility: 'public' });
    const burst = () => Array.from({ length: 8 }, create);
    await Promise.all([...burst(), mara.delete('/me', { handle: mara.handle }), ...burst()]);
    expect((await ken.all('/feed')).filter(({ title }) => title === 'Racing')).toEqual([]);
  });

  test('by a new password takes along a sign-in that had already passed the old one', async () => {
    const mara = await server.signUp();
    const { db } = server.ctx;
    const begin = db.transaction.bind(db);
    vi.spyOn(db, 'transaction').mockReturnValueOnce({
      async execute(work) {
        await mara.post('/me/password', { currentPassword: PASSWORD, newPassword });
        return begin().execute(work);
      },
    } as never);
    await expect(mara.renew()).rejects.toThrow('401');
  });
});

describe('guessing a password from many addresses', () => {
  test('leaves each few tries, for members and others alike, and lets the owner in', async () => {
    const own = await scratchServer({ env: { RATE_LIMITS: 'on', TLS_PROXY: '127.0.0.1' } });
    const mara = await own.signUp();
    const from = async (address: string, email: string, password = 'wrong guess') => {
      const headers = { 'x-forwarded-for': address, 'x-forwarded-proto': 'https' };
      const body = { email, password };
      return (await callerFor(own.url).send('POST', '/auth/signin', body, headers)).status;
    };
    const times = (length: number, attempt: (n: number) => Promise<number>) =>
      Promise.all(Array.from({ length }, (_, n) => attempt(n)));

    await Promise.all(
      [mara.email, 'nobody@example.com'].map(async (email) => {
        const spread = await times(rateLimits.wrongPassword.points, (n) =>
          from(`192.0.2.${n}`, email),
        );
        expect(new Set(spread)).toEqual(new Set([401]));
        const burst = await times(5, (n) => from(`2001:db8::${n + 1}`, email));
        expect(burst.sort()).toEqual([401, 401, 401, 429, 429]);
      }),
    );
    expect(await times(3, () => from('198.51.100.7', mara.email, PASSWORD))).toEqual([
      200, 200, 200,
    ]);
    expect(await from('198.51.100.7', mara.email, PASSWORD)).toBe(200);
  });

  test.for([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
    ['::1', '0:0:0:0'],
    ['2001:DB8::5:6:7:8:9', '2001:db8:0:5'],
    ['2001:0db8:0:5:a:b:c:d', '2001:db8:0:5'],
  ])('%s counts as %s', ([address, network]) => expect(networkOf(address)).toBe(network));
});

const mara = await server.signUp();
const { trail, album } = await createLayers(mara);

describe('a required text', () => {
  const blanks = [
    '\u200b',
    '\u200d\u2060 \ufeff',
    '\u3164',
    '\u2800',
    '\u00ad',
    '\ufe0f',
    '\u202e',
    '\x07',
    '\u{e0041}',
  ];
  test.for(blanks)('of %j is empty', async (blank) => {
    for (const [method, path, field] of [
      ['PATCH', '/me', 'displayName'],
      ['POST', '/trails', 'title'],
      ['POST', `/trails/${trail.id}/comments`, 'text'],
    ])
      expect((await mara.send(method, path, { [field]: blank })).body.error.fields).toEqual({
        [field]: 'This cannot be empty',
      });
  });

  test.for(['👩‍👩‍👧', '❤️', 'می\u200cروم', 'कि', '.', '李'])('of %s is kept as typed', async (name) => {
    expect((await mara.patch('/me', { displayName: name })).displayName).toBe(name);
  });
});

describe('a list that is too long is refused without a look at its entries', () => {
  const empty = (length: number) => Array(length).fill({});
  const layers = `/trails/${trail.id}/layers`;
  const corrections = `/trails/${trail.id}/corrections`;
  test.for([
    ['subTrails', layers, { subTrails: empty(340_000) }],
    ['subTrails.2.albums', layers, { subTrails: Array(150).fill({ albums: empty(2000) }) }],
    ['photos', '/filing/preview', { photos: empty(340_000) }],
    ['correction.positions', corrections, { correction: { positions: empty(300_000) } }],
    ['photoIds', corrections, { photoIds: empty(limits.photosPerSelection + 1) }],
  ] as const)('%s', async ([field, path, body]) => {
    const answer = await mara.send('POST', path, body);
    expect([answer.status, answer.body.error.fields]).toEqual([
      400,
      { [field]: expect.stringContaining('Too many entries') },
    ]);
  });
});

test('a long list of bad entries is refused at the first', async () => {
  const body = { clientId: 'one', subTrails: Array(2000).fill({}) };
  const answer = await mara.send('POST', `/trails/${trail.id}/layers`, body);
  expect(Object.keys(answer.body.error.fields)).toEqual(['subTrails.0']);
});

test('an upload’s meta may be a file part, and has the same limit as a field', async () => {
  async function upload(meta: Blob | string) {
    const form = await uploadForm();
    form.set('meta', meta);
    const { status, body } = await mara.send('POST', `/albums/${album.id}/photos`, form);
    return [status, body.error?.message];
  }
  const list = (entries: number) => `{"clientId":"a","coverOf":[${'{},'.repeat(entries)}{}]}`;
  const refused = [413, 'meta is larger than 16 kB.'];
  expect(await upload(new Blob([list(8_000_000)]))).toEqual(refused);
  expect(await upload(list(10_000))).toEqual(refused);
  expect(await upload(new Blob(['{"clientId":"a"}']))).toEqual([200, undefined]);
});
